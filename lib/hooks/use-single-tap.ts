import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { landTap } from '@/lib/stores/last-tap';

/** Gives `onPress`, deaf to a double tap that began on another control. Controls that share a `tapGroup` count as one. */
export function useSingleTap(
  onPress: (() => void) | undefined,
  label: string,
  tapGroup?: string,
): (event?: GestureResponderEvent) => void {
  const id = useId();
  return (event) => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // A press by a key or a screen reader has no place.
    if ((x || y) && !landTap({ at: { x, y }, target: tapGroup ?? id + label })()) return;
    onPress?.();
  };
}
