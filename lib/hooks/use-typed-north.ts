import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { keepNorth } from '@/lib/editor/editor-state';

import { useEditorState, useWorkspace } from './use-workspace';

/** Sets the north that `typed` gives, if any, when its control goes or is covered. A phone's buttons do not blur a field. */
export function useTypedNorth(typed: () => number | null): void {
  const { editor } = useWorkspace();
  const history = useEditorState((state) => state.history);
  const keep = useEffectEvent(() => {
    const northDeg = typed();
    // A control that Undo has closed must not add a step.
    if (northDeg !== null && editor.getState().history === history)
      editor.setState((state) => keepNorth(state, northDeg));
  });
  const inFront = useIsFocused();
  useEffect(() => () => keep(), [inFront]);
}
