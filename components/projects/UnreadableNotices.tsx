import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useRecoverProjects } from '@/lib/hooks/use-projects';
import type { UnreadableRecord } from '@/lib/storage/project-store';
import { showToast } from '@/lib/stores/toast';

import { DamagedPlans } from './DamagedPlans';
import { LostPlans } from './LostPlans';

/** A plan from a newer release cannot be deleted here: an update will open it. */
export function UnreadableNotices({ records }: { records: UnreadableRecord[] }): ReactElement {
  const { t } = useTranslation();
  const { mutate: recover, isPending, data: brokenIds } = useRecoverProjects();
  const isLost = ({ id, planFileUri }: UnreadableRecord): boolean => !!planFileUri && !brokenIds?.includes(id);
  const lost = records.filter(isLost);
  const damaged = records.filter((record) => record.reason !== 'too-new' && !isLost(record));
  const tooNewCount = records.length - lost.length - damaged.length;
  const recoverLost = (): void =>
    recover(lost, { onError: ({ fault }) => showToast({ tone: 'danger', message: t(`projects.fault.${fault}`) }) });
  return (
    <>
      {lost.length > 0 && <LostPlans records={lost} isBusy={isPending} onRecover={recoverLost} />}
      {damaged.length > 0 && <DamagedPlans records={damaged} />}
      {tooNewCount > 0 && <Notice tone="info" message={t('projects.unreadable.tooNew', { count: tooNewCount })} />}
    </>
  );
}
