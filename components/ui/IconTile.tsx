import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/lib/hooks/use-palette';
import { RADIUS } from '@/lib/theme/measures';
import type { Tone } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';

/** Grey when it has no tone. */
export function IconTile({ icon, tone, size = 32 }: { icon: IconName; tone?: Tone; size?: number }): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: tone ? palette.tint[tone] : palette.fill }]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} ink={tone ?? 'mutedText'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.input, alignItems: 'center', justifyContent: 'center' },
});
