import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ImportRefusal } from '@/lib/validations/import-refusal';

import { STATED_LIMITS } from './stated-limits';

export function RefusalNotice({ refusal: { reason, details } }: { refusal: ImportRefusal }): ReactElement {
  const { t } = useTranslation();
  const refusal = t(`import.refusal.${reason}`, { ...STATED_LIMITS, format: details.format ?? '' });
  return <Notice tone="danger" message={details.needsRestart ? t('import.restartFirst', { refusal }) : refusal} />;
}
