import { pointAtAngle, turnedBy } from '@/lib/geometry/angle';
import { chordsOf } from '@/lib/geometry/chords';
import { moved, type ScreenPoint } from '@/lib/geometry/point';
import type { Polygon } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import { DIRECTION_DEG, type Grid } from '@/lib/vastu/grid';

/** The unit vector so many directions clockwise from north; halves are the lines between directions. */
export function wayOf({ northDeg }: Grid, directions: number): ScreenPoint {
  return pointAtAngle<'screen'>({ x: 0, y: 0 }, turnedBy(northDeg, directions * DIRECTION_DEG), 1);
}

/** The parts of a ray that lie inside the outline, nearest first, beginning `from` its start. */
export function rayWithin(
  outline: Polygon<'screen'>,
  start: ScreenPoint,
  way: ScreenPoint,
  from = 0,
): Segment<'screen'>[] {
  const isBeyond = ({ x, y }: ScreenPoint): boolean => (x - start.x) * way.x + (y - start.y) * way.y > from;
  return chordsOf(outline, start, way)
    .filter((chord) => isBeyond(chord[1]))
    .map((chord) => (isBeyond(chord[0]) ? chord : [moved(start, way, from), chord[1]]));
}
