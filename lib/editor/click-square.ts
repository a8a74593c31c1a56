import type { ImageAngle } from '@/lib/geometry/angle';
import { moved, type Point } from '@/lib/geometry/point';
import { runAlong, squareWays } from '@/lib/geometry/square';

import { nearest } from './reach';

/** In screen units, so zooming in allows as slight a slant as is wanted. */
const PULL = 4;

/** The corner, brought into line with each neighbour that it is nearly square with. Null if there is none. */
export function clickSquare(corner: Point, neighbours: Point[], square: ImageAngle, zoom: number): Point | null {
  let clicked: Point | null = null;
  for (const way of squareWays(square)) {
    const shift = nearest(
      neighbours.map((neighbour) => runAlong(way, corner, neighbour)),
      Math.abs,
      PULL / zoom,
    );
    if (shift !== undefined) clicked = moved(clicked ?? corner, way, shift);
  }
  return clicked;
}
