import { PAGE_UP, type ImageAngle } from '@/lib/geometry/angle';
import { edgesOf } from '@/lib/geometry/polygon';
import { squareAngle } from '@/lib/geometry/square';
import { rememberLast } from '@/lib/utils/remember-last';
import { floorOf, type Floor } from '@/lib/vastu/floor';
import { gridOf, type Grid } from '@/lib/vastu/grid';
import type { Drawing } from '@/types/project';

import type { ToolContext } from './tool';

// Turning the dial or dragging a door leaves the floor as it is, so its exclusions are not subtracted again.
const floorFor = rememberLast(floorOf);
const gridFor = rememberLast(gridOf);

export function drawingFloor({ boundary, points, exclusions }: Drawing): Floor | null {
  return boundary.closed ? floorFor(points, exclusions) : null;
}

export function drawingGrid({ drawing, padaMethod }: Pick<ToolContext, 'drawing' | 'padaMethod'>): Grid | null {
  const floor = drawingFloor(drawing);
  return floor && gridFor(floor, drawing.northDeg, padaMethod);
}

/** The way that the plan's walls run or, until there are any, the page's. */
export function wallsAngle({ boundary, points }: Drawing): ImageAngle {
  return boundary.closed ? squareAngle(edgesOf(points)) : PAGE_UP;
}
