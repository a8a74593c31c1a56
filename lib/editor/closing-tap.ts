import { distance, type Point } from '@/lib/geometry/point';
import { segmentsAlong } from '@/lib/geometry/segment';
import { runAlong, squareAngle, squareWays } from '@/lib/geometry/square';

import { REACH } from './reach';

// In screen units.
/** On the point's own handle, or as good as square. */
const ON_THE_SPOT = 7;
const NEAR_MISS = 12;

/**
 * Whether a tap near the first point means that point, or a last corner beside it, as on a narrow shaft or at a small
 * jog. It means a corner if closing would leave a slanted wall where the tap makes a square one.
 */
export function tapCloses(points: Point[], at: Point, zoom: number): boolean {
  const gap = distance(points[0], at) * zoom;
  if (gap <= ON_THE_SPOT) return true;
  if (points.length < 3 || gap > REACH) return false;
  const ways = squareWays(squareAngle(segmentsAlong(points)));
  const last = points[points.length - 1];
  const slant = (to: Point): number => Math.min(...ways.map((way) => Math.abs(runAlong(way, last, to)))) * zoom;
  return slant(points[0]) <= ON_THE_SPOT || (gap <= NEAR_MISS && slant(at) >= slant(points[0]) / 2);
}
