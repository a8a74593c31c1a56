import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/lib/hooks/use-palette';
import { SPACE } from '@/lib/theme/measures';

type Figure = { name: string; value: string };

type Props = { figures: Figure[]; columns?: number; style?: ViewStyle };

/** Named values in a grid cut by rules. They go under the head of a flush card. */
export function Figures({ figures, columns = 2, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.grid, style]}>
      {figures.map(({ name, value }, index) => (
        <View
          key={name}
          accessible
          style={[styles.cell, { width: `${Math.floor(100 / columns)}%` }, index % columns > 0 && styles.ruled]}
        >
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
    paddingHorizontal: SPACE.card,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  ruled: { borderLeftWidth: 1 },
}));
