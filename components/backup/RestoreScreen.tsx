import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useBackup } from '@/lib/hooks/use-backup';
import type { PickedFile } from '@/lib/platform/pickers/pickers.types';
import { restoreFile } from '@/lib/stores/backup-tasks';

import { BackupStatus } from './BackupStatus';

type Props = { file: PickedFile; onAnotherFile: () => void };

/** Where Import leads when the file is a backup. It asks nothing first, since a restore only adds. */
export function RestoreScreen({ file, onAnotherFile }: Props): ReactElement {
  const { t } = useTranslation();
  const { job, start, cancel } = useBackup();
  const restore = useEffectEvent(() => start('restore', (watcher) => restoreFile(file.uri, watcher)));
  useEffect(() => restore(), []);

  const footer =
    job?.verdict?.tone === 'danger' ? (
      <Button kind="plain" label={t('import.pages.anotherFile')} onPress={onAnotherFile} />
    ) : (
      <Button label={t('common.backToPlans')} onPress={() => router.dismissTo('/')} />
    );
  return (
    <Screen back title={t('backup.restore.title')} caption={file.name} footer={(!job || job.verdict) && footer}>
      {job && (
        <Card>
          <BackupStatus job={job} onCancel={cancel} />
        </Card>
      )}
    </Screen>
  );
}
