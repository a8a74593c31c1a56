import { boxContains, centreOf, growBox } from '@/lib/geometry/box';
import { clipPolygon } from '@/lib/geometry/clip';
import { intoFrame } from '@/lib/geometry/frame';
import { signedArea, type Polygon } from '@/lib/geometry/polygon';
import { TOLERANCE } from '@/lib/geometry/scalar';

import { middleThird, type Grid } from './grid';

/** Signed as the ring's own area is. Shrunk by a hair, so that touching its edge is no overlap. */
export function areaInBrahmasthan({ frame }: Grid, ring: Polygon): number {
  const upright = ring.map((point) => intoFrame(frame, point));
  return signedArea(clipPolygon(upright, growBox(middleThird(frame.box), -TOLERANCE)));
}

/** It takes some area, or a pin inside. */
export function overlapsBrahmasthan(grid: Grid, points: Polygon): boolean {
  const { frame } = grid;
  const inner = growBox(middleThird(frame.box), -TOLERANCE);
  const hasPointInside = points.some((point) => boxContains(inner, intoFrame(frame, point)));
  return hasPointInside || Math.abs(areaInBrahmasthan(grid, points)) > TOLERANCE;
}

/** How far the Brahmasthan's middle lies from the floor's centre, as a fraction of the rectangle's diagonal. */
export function brahmasthanOffset({ frame: { box } }: Grid): number {
  const { x, y } = centreOf(box);
  return Math.hypot(x, y) / Math.hypot(box.width, box.height);
}
