import type { ImageAngle } from '@/lib/geometry/angle';
import { boundingBox, cornersOf, growBox, type Box, type Size } from '@/lib/geometry/box';
import { fitCamera, type Camera } from '@/lib/geometry/camera';
import type { Point } from '@/lib/geometry/point';
import { frameGrid, GRID_MARGIN } from '@/lib/scene/framing';
import { floorOf } from '@/lib/vastu/floor';
import { gridOf } from '@/lib/vastu/grid';

/** Room for a handle on the page's very edge. */
const PAGE_MARGIN = 14;

/** What the Editor fits on screen: the page, or the grid of `outline`, or both, as the page may show where north is. */
export function editorFrame(
  page: Size,
  outline: Point[] | null,
  northDeg: ImageAngle,
  withPage: boolean,
): (viewport: Size) => Camera {
  const pageBox: Box = { x: 0, y: 0, ...page };
  if (!outline) return (viewport) => fitCamera(pageBox, viewport, PAGE_MARGIN);
  const grid = gridOf(floorOf(outline, []), northDeg);
  if (!withPage) return (viewport) => frameGrid(grid, viewport);
  return (viewport) => {
    const withLabels = growBox(boundingBox(grid.rectangle), GRID_MARGIN / frameGrid(grid, viewport).zoom);
    return fitCamera(boundingBox([...cornersOf(pageBox), ...cornersOf(withLabels)]), viewport, 0);
  };
}
