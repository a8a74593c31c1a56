import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { usePalette } from '@/lib/hooks/use-palette';
import { COLOUR, SIDE_TINTS } from '@/lib/scene/styles';
import { RADIUS } from '@/lib/theme/measures';
import type { Side } from '@/lib/vastu/names';

/** A pada's code has its side's tint, as on the plan. A direction's is grey. */
export function CodeTile({ code, side }: { code: string; side?: Side }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: side ? SIDE_TINTS[side][0] : palette.fill }]}>
      <Text variant="strong" style={side && styles.onTint}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 36,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  onTint: { color: COLOUR.ink },
});
