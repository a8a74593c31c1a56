import { boundingBox, boxAround, centreOf, cornersOf, type Size } from '@/lib/geometry/box';
import { fitCamera, toScreen, type Camera } from '@/lib/geometry/camera';
import type { Grid } from '@/lib/vastu/grid';
import { DIRECTIONS } from '@/lib/vastu/names';

import { BAND_THICKNESS, cornerArcs, DIRECTION_ROOM, plainBand } from './band';
import { labelSpot, roseOf } from './compass-rose';
import type { Area } from './paths';

const EDGE_MARGIN = 3;
const BISECTIONS = 14;

/** The screen px that the band and the direction labels need round the rectangle. */
export const GRID_MARGIN = BAND_THICKNESS + DIRECTION_ROOM.width + 2 * EDGE_MARGIN;

/** What the band and the labels cover at this zoom, with the plan's origin at the screen's. */
function extentAt(grid: Grid, zoom: number): Area {
  const camera = { zoom, x: 0, y: 0 };
  const rim = cornerArcs(plainBand(grid, camera)).flat();
  const rose = roseOf(toScreen(camera, grid.centre), grid.northDeg, rim);
  const labels = DIRECTIONS.map((_, direction) =>
    boxAround(labelSpot(rose, direction, DIRECTION_ROOM), DIRECTION_ROOM),
  );
  return boundingBox([...rim, ...labels.flatMap(cornersOf)]);
}

/** The camera that shows the whole grid, with its band and labels, as large as possible. */
export function frameGrid(grid: Grid, viewport: Size): Camera {
  let tooLarge = fitCamera(boundingBox(grid.rectangle), viewport, 0).zoom;
  // In a viewport too small for the labels alone, the plan still gets a quarter of it.
  let zoom = tooLarge / 4;
  for (let i = 0; i < BISECTIONS; i++) {
    const middle = (zoom + tooLarge) / 2;
    const { width, height } = extentAt(grid, middle);
    if (width + 2 * EDGE_MARGIN <= viewport.width && height + 2 * EDGE_MARGIN <= viewport.height) zoom = middle;
    else tooLarge = middle;
  }
  const { x, y } = centreOf(extentAt(grid, zoom));
  return { zoom, x: viewport.width / 2 - x, y: viewport.height / 2 - y };
}
