import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { RefusalReason } from '@/lib/utils/refusal';

import { STATED_LIMITS } from './stated-limits';

export function RefusalNotice({ reason }: { reason: RefusalReason }): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="danger" message={t(`import.refusal.${reason}`, STATED_LIMITS)} />;
}
