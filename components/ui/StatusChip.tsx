import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProjectStatus } from '@/types/project';

import { Chip } from './Chip';

export function StatusChip({ status }: { status: ProjectStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`common.${status}`)} tone={status === 'ready' ? 'success' : 'warning'} />;
}
