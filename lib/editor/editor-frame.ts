import type { ImageAngle } from '@/lib/geometry/angle';
import { boundingBox, cornersOf, growBox, type Box, type Size } from '@/lib/geometry/box';
import { fitCamera, type Camera } from '@/lib/geometry/camera';
import type { Point } from '@/lib/geometry/point';
import { BAND_THICKNESS } from '@/lib/scene/band';
import { frameGrid, GRID_MARGIN } from '@/lib/scene/framing';
import { floorOf } from '@/lib/vastu/floor';
import { gridOf } from '@/lib/vastu/grid';

import type { EditorState } from './editor-state';
import type { ToolName } from './work';

/** Room for a handle on the page's very edge. */
const PAGE_MARGIN = 14;
const FLOOR_MARGIN = BAND_THICKNESS + 4;

/** What a tool needs to see. A plan's own north arrow lies out on the page; marking needs the floor as large as it goes. */
type Interest = 'page' | 'grid' | 'floor';

export const INTEREST: Record<ToolName, Interest> = {
  north: 'page',
  look: 'grid',
  boundary: 'grid',
  detect: 'grid',
  facing: 'floor',
  scale: 'floor',
  door: 'floor',
  exclusion: 'floor',
  pin: 'floor',
  room: 'floor',
};

/** The outline that the view fits, or null for the page alone. */
export function framedOutline({ tool, framed, history }: EditorState): Point[] | null {
  const { points, boundary } = history.present.drawing;
  return INTEREST[tool] === 'floor' && boundary.closed ? points : framed;
}

export function editorFrame(
  page: Size,
  outline: Point[] | null,
  northDeg: ImageAngle,
  interest: Interest,
): (viewport: Size) => Camera {
  const pageBox: Box = { x: 0, y: 0, ...page };
  if (!outline) return (viewport) => fitCamera(pageBox, viewport, PAGE_MARGIN);
  if (interest === 'floor') return (viewport) => fitCamera(boundingBox(outline), viewport, FLOOR_MARGIN);
  const grid = gridOf(floorOf(outline, []), northDeg);
  if (interest === 'grid') return (viewport) => frameGrid(grid, viewport);
  return (viewport) => {
    const withLabels = growBox(boundingBox(grid.rectangle), GRID_MARGIN / frameGrid(grid, viewport).zoom);
    return fitCamera(boundingBox([...cornersOf(pageBox), ...cornersOf(withLabels)]), viewport, 0);
  };
}
