import { rememberLast } from '@/lib/utils/remember-last';
import { floorOf } from '@/lib/vastu/floor';
import { gridOf, type Grid } from '@/lib/vastu/grid';

import { shownWork, type EditorState } from './editor-state';
import { isRefused } from './work';

// Turning the dial or dragging a door leaves the floor as it is, so its exclusions are not subtracted again.
const floorFor = rememberLast(floorOf);
const gridFor = rememberLast(gridOf);

/** The grid under the finger. A drag that has crossed the boundary has none of its own, and keeps the last good one. */
export function shownGrid(state: EditorState): Grid | null {
  const { drawing } = state.live && isRefused(state.live) ? state.history.present : shownWork(state);
  return drawing.boundary.closed ? gridFor(floorFor(drawing.points, drawing.exclusions), drawing.northDeg) : null;
}

export function gridIsMoving(state: EditorState): boolean {
  const [shown, resting] = [shownWork(state).drawing, state.history.present.drawing];
  return (['points', 'exclusions', 'northDeg'] as const).some((part) => shown[part] !== resting[part]);
}
