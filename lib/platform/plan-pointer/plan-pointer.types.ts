import type { View } from 'react-native';

import type { ScreenPoint } from '@/lib/geometry/point';

/** Makes a tap on the view count only there, and reports a wheel as a zoom about a point. Returns the way to stop. */
export type TakePointer = (view: View, onZoom: (factor: number, at: ScreenPoint) => void) => (() => void) | undefined;
