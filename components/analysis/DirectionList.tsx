import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/lib/hooks/use-palette';
import { useLabelWords } from '@/lib/hooks/use-workspace';
import type { DirectionReading } from '@/lib/readings/readings';
import { SEPARATOR, spoken } from '@/lib/readings/wording';
import { rankOf, ZONE_COLOURS } from '@/lib/scene/styles';

import { CodeTile } from './CodeTile';
import { Contents } from './Contents';
import { PickableRow, type Picking } from './PickableRow';
import { ReadingList, type ListProps } from './ReadingList';

type RowProps = Picking & { zone: DirectionReading; meanBar: number };

const DirectionRow = memo(function DirectionRow({ zone, meanBar, ...picking }: RowProps): ReactElement {
  const styles = useStyles();
  const { code, name, area, share, extent, bearings, bar, contents } = zone;
  const paint = ZONE_COLOURS[rankOf(code)];
  return (
    <PickableRow
      {...picking}
      label={spoken(`${code} ${name}`, extent, bearings, ...contents)}
      picks={{ kind: 'direction', code }}
    >
      <View style={styles.row}>
        <CodeTile code={code} paint={paint} />
        <View style={styles.fill}>
          <View style={styles.row}>
            <Text style={styles.fill}>{name}</Text>
            <Text variant="strong">{area ?? share}</Text>
          </View>
          <View style={styles.track}>
            <View testID="area-bar" style={[styles.bar, { width: `${100 * bar}%`, backgroundColor: paint.wash }]} />
            <View testID="mean-mark" style={[styles.mean, styles.onTrack, { left: `${100 * meanBar}%` }]} />
          </View>
        </View>
      </View>
      {picking.pickedRef && (
        <View style={styles.opened}>
          <Text>{extent + SEPARATOR + bearings}</Text>
          <Contents names={contents} />
        </View>
      )}
    </PickableRow>
  );
});

/** A bar chart of area, whose highlighted row opens. */
export function DirectionList({ readings: { directions, mean }, highlight, onPick }: ListProps): ReactElement {
  const styles = useStyles();
  const words = useLabelWords();
  const row = useRef<View>(null);
  return (
    <ReadingList highlight={highlight} rowRef={row}>
      <View style={[styles.row, styles.key]}>
        <Text variant="caption" ink="mutedText" style={styles.fill}>
          {words('floorArea')}
        </Text>
        <View style={styles.mean} />
        <Text variant="caption" ink="mutedText">
          {mean.text}
        </Text>
      </View>
      <Card flush>
        {directions.map((zone) => (
          <DirectionRow
            key={zone.code}
            zone={zone}
            meanBar={mean.bar}
            pickedRef={highlight?.kind === 'direction' && highlight.code === zone.code ? row : null}
            onPick={onPick}
          />
        ))}
      </Card>
    </ReadingList>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  key: { gap: 6, paddingHorizontal: 4 },
  fill: { flex: 1 },
  track: { height: 6, marginTop: 5, marginBottom: 3, borderRadius: 3, backgroundColor: palette.fill },
  bar: { height: 6, borderRadius: 3 },
  mean: { width: 2, height: 12, borderRadius: 1, backgroundColor: palette.text },
  onTrack: { position: 'absolute', top: -3, marginLeft: -1 },
  opened: { marginTop: 6 },
}));
