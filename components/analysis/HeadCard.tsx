import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLabelWords } from '@/lib/hooks/use-workspace';
import { present, SEPARATOR } from '@/lib/readings/wording';
import { SPACE } from '@/lib/theme/measures';

import type { ListProps } from './ReadingList';
import { Stats } from './Stats';

type Props = Omit<ListProps, 'highlight'> & { onWarnings(): void };

/** The first door's pada, over the plan's own figures. */
export function HeadCard({ readings, onPick, onWarnings }: Props): ReactElement {
  const words = useLabelWords();
  const { doors, northAngle, floorArea, warnings } = readings;
  const [door] = doors;
  const stats = [
    ...(northAngle ? [{ name: words('north'), value: northAngle }] : []),
    ...(floorArea ? [{ name: words('floorArea'), value: floorArea }] : []),
    { name: words('warnings'), value: String(warnings.length), onPress: warnings.length ? onWarnings : undefined },
  ];
  return (
    <Card flush>
      {door && (
        <Touchable
          label={`${door.label}: ${door.headline}`}
          onPress={() => onPick({ kind: 'pada', code: door.pada ?? door.shares.parts[0].code })}
          style={styles.door}
        >
          <View style={styles.fill}>
            <Text variant="caption" ink="mutedText">
              {present(door.label, door.zone[0]).join(SEPARATOR)}
            </Text>
            <Text variant="hero">{door.headline}</Text>
          </View>
          <Icon name="chevron-right" size={18} ink="mutedText" />
        </Touchable>
      )}
      <View style={!door && styles.withoutHead}>
        <Stats stats={stats} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  door: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.card, paddingTop: 10, paddingBottom: 6 },
  fill: { flex: 1 },
  // The card's own border stands in for the first rule.
  withoutHead: { marginTop: -1 },
});
