import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/lib/hooks/use-palette';
import { RADIUS } from '@/lib/theme/measures';
import type { Tone } from '@/lib/theme/palette';

import { Text } from './Text';

export function Chip({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: usePalette().tint[tone] }]}>
      <Text variant="chip" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ chip: { borderRadius: RADIUS.pill, paddingHorizontal: 8, paddingVertical: 2 } });
