import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { MOTION } from '@/lib/theme/measures';

/** Fades in while rising, once. `sheet` springs up from further down. */
export function RiseIn({ sheet, style, ...rest }: ViewProps & { sheet?: boolean }): ReactElement {
  const shown = useSharedValue(0);
  const rise = sheet ? MOTION.sheetRise : MOTION.entranceRise;
  useEffect(() => {
    shown.set(
      sheet ? withSpring(1, { duration: 260, dampingRatio: 1 }) : withTiming(1, { duration: MOTION.entranceMs }),
    );
  }, [sheet, shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));
  return <Animated.View style={[style, motion]} {...rest} />;
}
