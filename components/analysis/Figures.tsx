import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/lib/hooks/use-palette';
import { SPACE } from '@/lib/theme/measures';

type Figure = { name: string; value: string };

/** Named values, two to a row, cut by rules. They go under the head of a flush card. */
export function Figures({ figures, style }: { figures: Figure[]; style?: ViewStyle }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.grid, style]}>
      {figures.map(({ name, value }, index) => (
        <View key={name} accessible style={[styles.cell, index % 2 === 1 && styles.second]}>
          <Text variant="caption" ink="mutedText">
            {name}
          </Text>
          <Text variant="cardTitle">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexGrow: 1,
    width: '50%',
    paddingHorizontal: SPACE.card,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  second: { borderLeftWidth: 1 },
}));
