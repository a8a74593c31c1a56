import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/lib/hooks/use-palette';
import { useLabelWords } from '@/lib/hooks/use-workspace';
import type { PadaReading } from '@/lib/readings/readings';
import { SPACE } from '@/lib/theme/measures';
import { padaAfter, type PadaCode } from '@/lib/vastu/names';

import { Figures } from './Figures';

type Props = { pada: PadaReading; onSelect: (pada: PadaCode | null) => void };

export function PadaCard({ pada, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useLabelWords();
  const title = `${pada.code} ${pada.name}`;
  const listed = (names: string[]): string => names.join(', ') || t('analysis.none');
  const figures = [
    { name: words('bearings'), value: pada.bearings },
    { name: words('floorArea'), value: pada.area ? `${pada.area} · ${pada.share}` : pada.share },
    { name: words('doors'), value: listed(pada.doors) },
    { name: words('details'), value: listed(pada.details) },
  ];
  return (
    <Card flush role="region" aria-label={title} style={styles.card}>
      <View style={styles.head}>
        <LiveText variant="heading" ink="info" role="heading" style={styles.title}>
          {title}
        </LiveText>
        <IconButton
          icon="chevron-left"
          label={t('analysis.previous')}
          onPress={() => onSelect(padaAfter(pada.code, -1))}
        />
        <IconButton icon="chevron-right" label={t('analysis.next')} onPress={() => onSelect(padaAfter(pada.code, 1))} />
        <IconButton icon="close" label={t('analysis.closeCard')} onPress={() => onSelect(null)} />
      </View>
      <View style={styles.walls}>
        {pada.stretches.map(({ wall, span }, index) => (
          <View key={index} accessible>
            <Text variant="caption" ink="mutedText">
              {wall}
            </Text>
            <Text variant="cardTitle">{span}</Text>
          </View>
        ))}
        {!pada.stretches.length && <Text ink="mutedText">{words('reading.noWall')}</Text>}
      </View>
      <Figures figures={figures} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderColor: palette.info },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 6,
    paddingLeft: SPACE.card,
    backgroundColor: palette.tint.info,
  },
  title: { flex: 1 },
  walls: { gap: 8, paddingHorizontal: SPACE.card, paddingVertical: 10 },
}));
