import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Runs when the component goes or its screen is covered. A phone's buttons do not blur a field, so this must keep its text. */
export function useOnLeaving(action: () => void): void {
  const onLeave = useEffectEvent(action);
  const inFront = useIsFocused();
  useEffect(() => () => onLeave(), [inFront]);
}
