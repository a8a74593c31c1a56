import { rememberLast } from '@/lib/utils/remember-last';
import { floorOf, type Floor } from '@/lib/vastu/floor';
import { gridOf, type Grid } from '@/lib/vastu/grid';

import { shownWork, type EditorState } from './editor-state';
import { isRefused } from './work';

// Turning the dial or dragging a door leaves the floor as it is, so its exclusions are not subtracted again.
const floorFor = rememberLast(floorOf);
const gridFor = rememberLast(gridOf);

/** The floor under the finger. A drag that has crossed the boundary has none of its own, and keeps the last good one. */
export function shownFloor(state: EditorState): Floor | null {
  const { drawing } = state.live && isRefused(state.live) ? state.history.present : shownWork(state);
  return drawing.boundary.closed ? floorFor(drawing.points, drawing.exclusions) : null;
}

export function shownGrid(state: EditorState): Grid | null {
  const floor = shownFloor(state);
  return floor && gridFor(floor, shownWork(state).drawing.northDeg);
}

export function gridIsMoving(state: EditorState): boolean {
  const [shown, resting] = [shownWork(state).drawing, state.history.present.drawing];
  return (['points', 'exclusions', 'northDeg'] as const).some((part) => shown[part] !== resting[part]);
}
