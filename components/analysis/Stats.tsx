import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/lib/hooks/use-palette';
import { SPACE } from '@/lib/theme/measures';

type Stat = { name: string; value: string; onPress?: () => void };

/** Named values in a row cut by rules. They go under the head of a flush card. */
export function Stats({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ name, value, onPress }, index) => {
        const style = [styles.cell, index > 0 && styles.ruled];
        const content = (
          <>
            <Text variant="caption" ink="mutedText">
              {name}
            </Text>
            <View style={styles.value}>
              <Text variant="cardTitle" style={styles.shrinking}>
                {value}
              </Text>
              {onPress && <Icon name="chevron-down" size={16} ink="mutedText" />}
            </View>
          </>
        );
        return onPress ? (
          <Touchable key={name} label={`${name} ${value}`} onPress={onPress} style={style}>
            {content}
          </Touchable>
        ) : (
          <View key={name} accessible style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.border },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: SPACE.card,
    paddingRight: 4,
    paddingVertical: 8,
    borderColor: palette.border,
  },
  ruled: { borderLeftWidth: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrinking: { flexShrink: 1 },
}));
