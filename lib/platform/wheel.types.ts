import type { View } from 'react-native';

import type { ScreenPoint } from '@/lib/geometry/point';

/** Reports each turn of a wheel over the view as a zoom about a point. Returns the way to stop. */
export type ListenForWheel = (
  view: View,
  onZoom: (factor: number, at: ScreenPoint) => void,
) => (() => void) | undefined;
