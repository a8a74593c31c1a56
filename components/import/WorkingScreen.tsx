import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LiveText } from '@/components/ui/LiveText';
import { Screen } from '@/components/ui/Screen';
import { usePalette } from '@/lib/hooks/use-palette';
import type { WorkingStep } from '@/lib/import/import-flow';
import { SPACE } from '@/lib/theme/measures';

type Props = { step: WorkingStep; onCancel: () => void };

export function WorkingScreen({ step: { file, task, page = 1 }, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const progress = t(`import.working.${task}`, { page });
  return (
    <Screen back title={t('import.source.title')} caption={file.name}>
      <Card style={styles.card}>
        <ActivityIndicator size="large" color={palette.primary} aria-label={progress} />
        <LiveText variant="cardTitle">{progress}</LiveText>
        <Button kind="plain" label={t('common.cancel')} onPress={onCancel} style={styles.cancel} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.gutter, paddingVertical: 28 },
  cancel: { minWidth: 140 },
});
