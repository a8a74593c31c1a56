import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupStatus } from '@/components/backup/BackupStatus';
import { useBackup, type BackupTask } from '@/lib/hooks/use-backup';
import { backUp, pickAndRestore } from '@/lib/stores/backup-tasks';
import { usePreferences } from '@/lib/stores/preferences';

import { Topic } from './Topic';
import { TopicGroup } from './TopicGroup';

const moments = new Intl.DateTimeFormat('en-IN', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export function BackupTopics(): ReactElement {
  const { t } = useTranslation();
  const lastBackupAt = usePreferences((preferences) => preferences.lastBackupAt);
  const { job, start, cancel } = useBackup();
  const statusOf = (task: BackupTask): ReactElement | null =>
    job?.task === task ? <BackupStatus job={job} onCancel={cancel} /> : null;

  return (
    <TopicGroup title={t('backup.title')}>
      <Topic
        icon="archive-arrow-up-outline"
        tone="primary"
        title={t('backup.backUp.title')}
        description={
          lastBackupAt
            ? t('backup.backUp.last', { when: moments.format(new Date(lastBackupAt)) })
            : t('backup.backUp.never')
        }
        onPress={() => start('backUp', backUp)}
      >
        {statusOf('backUp')}
      </Topic>
      <Topic
        icon="backup-restore"
        tone="info"
        title={t('backup.restore.title')}
        description={t('backup.restore.description')}
        onPress={() => start('restore', pickAndRestore)}
      >
        {statusOf('restore')}
      </Topic>
    </TopicGroup>
  );
}
