import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/lib/hooks/use-palette';
import type { DoorReading } from '@/lib/readings/readings';

/** Which pada the door is in, and how sure that is. A tap opens that pada. */
export function DoorCard({ door, onPress }: { door: DoorReading; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const pada = `${door.pada} ${door.padaName}`;
  const place = `${door.directionName} (${door.direction}) · ${door.sideName}`;
  const notes = [door.northRange, door.onLine, door.chakra].filter((note) => note !== null);
  return (
    <Touchable
      label={[door.label, pada, place, door.shares, door.closeTo, ...notes].filter(Boolean).join('. ')}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="strong" ink="mutedText" style={styles.fill}>
            {door.label}
          </Text>
          {door.closeTo && <Chip label={door.closeTo} tone="info" />}
          <Icon name="chevron-right" size={18} ink="mutedText" />
        </View>
        <Text variant="hero">{pada}</Text>
        <Text>{place}</Text>
        <View style={styles.bar}>
          {door.shareParts.map((part) => (
            <View
              key={part.pada}
              style={[styles.part, part.pada === door.pada && styles.ownPart, { flex: part.percent }]}
            />
          ))}
        </View>
        <Text variant="strong">{door.shares}</Text>
        {notes.map((note) => (
          <Text key={note} ink="mutedText">
            {note}
          </Text>
        ))}
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', gap: 2, height: 6, marginTop: 8, marginBottom: 4 },
  part: { borderRadius: 3, backgroundColor: palette.border },
  ownPart: { backgroundColor: palette.primary },
}));
