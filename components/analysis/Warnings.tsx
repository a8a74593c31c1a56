import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/lib/hooks/use-palette';
import type { Readings } from '@/lib/readings/readings';
import { RADIUS, SPACE } from '@/lib/theme/measures';

/** In one block, so that several still show at once under the plan. */
export function Warnings({ warnings, ref }: { warnings: Readings['warnings']; ref: Ref<View> }): ReactElement {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.block}>
      {warnings.map((warning) => (
        <View key={warning} style={styles.row}>
          <Icon name="alert-outline" size={16} ink="warning" />
          <Text ink="warning" style={styles.fill}>
            {warning}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  block: {
    gap: 4,
    paddingHorizontal: SPACE.between,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tint.warning,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
}));
