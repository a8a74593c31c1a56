import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { usePalette } from '@/lib/hooks/use-palette';
import { RADIUS } from '@/lib/theme/measures';

export function Skeleton({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  return <View style={{ width, height, borderRadius: RADIUS.segment, backgroundColor: usePalette().fill }} />;
}
