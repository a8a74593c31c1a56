import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Shows text that changes in every frame, without React. An input is the one view whose text is a native prop. */
export function LiveInput({ text, ...input }: TextInputProps & { text: SharedValue<string> }): ReactElement {
  const shown = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return <AnimatedInput {...input} readOnly animatedProps={shown} />;
}
