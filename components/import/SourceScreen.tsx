import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/lib/hooks/use-palette';
import type { SourceStep } from '@/lib/import/import-flow';
import type { PickSource } from '@/lib/platform/pickers/pickers.types';
import { SPACE } from '@/lib/theme/measures';

import { RefusalNotice } from './RefusalNotice';
import { STATED_LIMITS } from './stated-limits';

const SOURCES = [
  { source: 'photos', icon: 'image-outline', tone: 'primary' },
  { source: 'files', icon: 'folder-outline', tone: 'info' },
] as const;

type Props = { step: SourceStep; onPick: (source: PickSource) => void };

export function SourceScreen({ step: { picking, refusal }, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Screen back title={t('import.source.title')} caption={t('import.source.caption')}>
      {refusal && <RefusalNotice refusal={refusal} />}
      {SOURCES.map(({ source, icon, tone }) => (
        <Touchable
          key={source}
          label={t(`import.source.${source}.label`)}
          accessibilityHint={t(`import.source.${source}.description`)}
          aria-busy={picking === source}
          onPress={() => onPick(source)}
        >
          <Card style={styles.option}>
            <IconTile icon={icon} tone={tone} size={44} />
            <View style={styles.words}>
              <Text variant="button">{t(`import.source.${source}.label`)}</Text>
              <Text ink="mutedText">{t(`import.source.${source}.description`)}</Text>
            </View>
            {picking === source ? (
              <ActivityIndicator color={palette.primary} aria-hidden />
            ) : (
              <Icon name="chevron-right" ink="mutedText" />
            )}
          </Card>
        </Touchable>
      ))}
      <Text variant="caption" ink="mutedText" style={styles.advice}>
        {t('import.source.advice', STATED_LIMITS)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
  words: { flex: 1, gap: 2 },
  advice: { paddingHorizontal: 2 },
});
