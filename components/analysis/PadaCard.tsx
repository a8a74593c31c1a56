import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/lib/hooks/use-palette';
import { useLabelWords } from '@/lib/hooks/use-workspace';
import type { PadaReading } from '@/lib/readings/readings';
import { present, SEPARATOR } from '@/lib/readings/wording';
import { TILES } from '@/lib/scene/styles';
import { SPACE } from '@/lib/theme/measures';
import { padaAfter } from '@/lib/vastu/names';

import { CodeTile } from './CodeTile';
import { Contents } from './Contents';
import { Stats } from './Stats';
import type { OnPick } from './use-analysis-view';

export function PadaCard({ pada, onPick }: { pada: PadaReading; onPick: OnPick }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useLabelWords();
  const title = `${pada.code} ${pada.name}`;
  const step = (by: number): void => onPick({ kind: 'pada', code: padaAfter(pada.code, by) });
  const contents = [...pada.doors, ...pada.details];
  const stats = [
    { name: words('bearings'), value: pada.bearings },
    { name: words('floorArea'), value: present(pada.area, pada.share).join(SEPARATOR) },
  ];
  return (
    <Card flush role="region" aria-label={title} style={styles.card}>
      <View style={styles.head}>
        <LiveText variant="heading" ink="info" role="heading" style={styles.fill}>
          {title}
        </LiveText>
        <IconButton icon="chevron-left" label={t('analysis.previous')} onPress={() => step(-1)} />
        <IconButton icon="chevron-right" label={t('analysis.next')} onPress={() => step(1)} />
        <IconButton icon="close" label={t('analysis.closeCard')} onPress={() => onPick(null)} />
      </View>
      <View style={styles.walls}>
        {pada.stretches.map(({ stretch, wall, span, moves }, index) => (
          <View key={index} accessible style={styles.stretch}>
            <View style={styles.line}>
              <CodeTile small code={String(stretch.wall.number)} paint={TILES.wall} />
              <Text variant="caption" ink="mutedText" style={styles.fill}>
                {wall}
              </Text>
            </View>
            <Text variant="cardTitle">{span}</Text>
            {moves.map((move, door) => (
              <View key={door} style={styles.line}>
                <Icon name="door" size={16} ink="mutedText" />
                <Text style={styles.fill}>{move}</Text>
              </View>
            ))}
          </View>
        ))}
        {!pada.stretches.length && <Text ink="mutedText">{words('reading.noWall')}</Text>}
      </View>
      <Stats stats={stats} />
      {contents.length > 0 && (
        <View style={styles.contents}>
          <Contents names={contents} />
        </View>
      )}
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
  fill: { flex: 1 },
  walls: { gap: 10, paddingHorizontal: SPACE.card, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stretch: { gap: 3 },
  contents: {
    paddingHorizontal: SPACE.card,
    paddingTop: 4,
    paddingBottom: 8,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
