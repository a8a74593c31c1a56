import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION } from '@/lib/theme/measures';

// Only the start is given. The end is the view's own style, so it shows even if the animation is lost.
const CONTENT = {
  animationName: { from: { opacity: 0, transform: [{ translateY: MOTION.entranceRise }] } },
  animationDuration: MOTION.entranceMs,
};
const SHEET = {
  animationName: { from: { opacity: 0, transform: [{ translateY: MOTION.sheetRise }] } },
  animationDuration: 220,
};

/** Fades in while rising, once. `sheet` comes faster, from further down. */
export function RiseIn({ sheet, style, ...rest }: ViewProps & { sheet?: boolean }): ReactElement {
  const still = useReducedMotion();
  return <Animated.View style={[style, !still && (sheet ? SHEET : CONTENT)]} {...rest} />;
}
