import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useSingleTap } from '@/lib/hooks/use-single-tap';
import { MOTION, TOUCH_TARGET } from '@/lib/theme/measures';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  label: string;
  onPress: () => void;
  /** Names a control that may be tapped again at once, on whichever screen it then is. */
  tapGroup?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Whatever can be tapped: labelled, thumb-sized, seen to be pressed, and safe from a double tap. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  tapGroup,
  ...rest
}: Props): ReactElement {
  const press = useSingleTap(onPress, label, tapGroup);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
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
