import { centroidOf } from '@/lib/geometry/centroid';
import { clipPolygon, clipSegment } from '@/lib/geometry/clip';
import { between, distance, type ScreenPoint } from '@/lib/geometry/point';

import type { Area } from './paths';

const STEP = 12;
const MOST_STEPS = 12;
/** Nearer to the centre than this, a label would lie across many wedges and hide the centre. */
const HUB_RADIUS = 40;

/**
 * Places inside the wedge from `centre` to `start` and `end`, for a label whose usual place is out of view: along the
 * wedge's middle from the edge of `room` inwards, then the middle of whatever part of the wedge is in `room`.
 */
export function wedgeSpots(centre: ScreenPoint, start: ScreenPoint, end: ScreenPoint, room: Area): ScreenPoint[] {
  const spots: ScreenPoint[] = [];
  const middle = clipSegment([centre, between(start, end, 0.5)], room);
  if (middle) {
    const length = distance(middle[0], middle[1]);
    for (let step = 0; step < MOST_STEPS && step * STEP < length; step++) {
      spots.push(between(middle[1], middle[0], (step * STEP) / length));
    }
  }
  const seen = spots.length < MOST_STEPS ? clipPolygon([centre, start, end], room) : [];
  if (seen.length > 2) spots.push(centroidOf([seen]));
  return spots.filter((spot) => distance(centre, spot) >= HUB_RADIUS);
}
