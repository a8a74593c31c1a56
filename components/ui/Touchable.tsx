import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MOTION, TOUCH_TARGET } from '@/lib/theme/measures';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Whatever can be tapped: labelled, thumb-sized, and seen to be pressed. */
export function Touchable({ label, role = 'button', style, disabled, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { transform: [{ scale: MOTION.pressedScale }], opacity: 0.85 },
  disabled: { opacity: 0.45 },
});
