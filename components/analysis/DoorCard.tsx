import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/lib/hooks/use-palette';
import type { DoorReading } from '@/lib/readings/door-reading';
import { SEPARATOR, spoken } from '@/lib/readings/wording';
import { SPACE } from '@/lib/theme/measures';

import { ShareBar } from './ShareBar';
import type { OnPick } from './use-analysis-view';

/** Which pada the door is in, where on its wall, and how sure that is. A tap opens that pada. */
export const DoorCard = memo(function DoorCard({ door, onPick }: { door: DoorReading; onPick: OnPick }): ReactElement {
  const styles = useStyles();
  const { label, headline, zone, shares, facing, place, closeTo, certainty, pada } = door;
  return (
    <Touchable
      label={spoken(label, headline, ...zone, shares.text, facing, place, closeTo, ...certainty)}
      onPress={() => onPick({ kind: 'pada', code: pada ?? shares.parts[0].code })}
    >
      <Card flush>
        <View style={styles.part}>
          <View style={styles.row}>
            <Text variant="strong" ink="mutedText" style={styles.fill}>
              {label}
            </Text>
            {closeTo && <Chip label={closeTo} tone="info" />}
            <Icon name="chevron-right" size={18} ink="mutedText" />
          </View>
          <Text variant="heading">{headline}</Text>
          <Text>{zone.join(SEPARATOR)}</Text>
          <ShareBar shares={shares} main={pada} />
          <Text variant="strong">{shares.text}</Text>
          {certainty.map((line) => (
            <Text key={line} ink="mutedText">
              {line}
            </Text>
          ))}
        </View>
        <View style={[styles.part, styles.ruled]}>
          <Text variant="strong">{facing}</Text>
          <Text ink="mutedText">{place}</Text>
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  part: { gap: 2, paddingHorizontal: SPACE.card, paddingVertical: 10 },
  ruled: { borderTopWidth: 1, borderColor: palette.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
}));
