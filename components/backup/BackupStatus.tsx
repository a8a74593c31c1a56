import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { BackupJob } from '@/lib/hooks/use-backup';
import { themedStyles } from '@/lib/hooks/use-palette';
import { SPACE } from '@/lib/theme/measures';

type Props = { job: BackupJob; onCancel: () => void };

/** How far a backup or restore has come, and then how it ended. */
export function BackupStatus({ job: { task, progress, verdict }, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (verdict) return <Notice {...verdict} />;

  const working = t(`backup.${task}.working`);
  const percent = progress ? Math.round((100 * progress.done) / progress.total) : 0;
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="strong">
          {progress ? t('backup.progress', { task: working, plan: progress.done + 1, total: progress.total }) : working}
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label={working}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
  progress: { flex: 1, gap: 8 },
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: palette.border },
  bar: { flex: 1, backgroundColor: palette.primary },
}));
