import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { TilePaint } from '@/lib/scene/styles';
import { RADIUS } from '@/lib/theme/measures';

type Props = { code: string; paint: TilePaint; small?: boolean };

/** A code or a number in the colours that it has on the plan, whatever the theme. */
export function CodeTile({ code, paint: { colour, background }, small }: Props): ReactElement {
  return (
    <View style={[styles.tile, small && styles.small, { backgroundColor: background }]}>
      <Text variant={small ? 'chip' : 'strong'} style={{ color: colour }}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 32,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  small: { minWidth: 20, minHeight: 20, borderRadius: 5 },
});
