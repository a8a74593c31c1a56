import { imageAngle, turnedBy, type ImageAngle } from '@/lib/geometry/angle';
import { clipSegment } from '@/lib/geometry/clip';
import { pathBetween, pathLength } from '@/lib/geometry/path';
import { heading, leftOf, type ScreenPoint } from '@/lib/geometry/point';
import { segmentsAlong } from '@/lib/geometry/segment';

import type { Area } from './paths';

/** A point of a wall, and the way out from it as a unit vector and as an angle. */
type WallSpot = { at: ScreenPoint; outwards: ScreenPoint; outwardAngle: ImageAngle };

/** What shows of a clockwise path: its length, and its spots by fractions of that. */
export type SeenPath = { length: number; spotAt(fraction: number): WallSpot };

export function seenPath(path: readonly ScreenPoint[], screen: Area): SeenPath | null {
  const pieces = segmentsAlong(path).flatMap((segment) => clipSegment(segment, screen) ?? []);
  const length = pathLength(pieces);
  if (!length) return null;
  return {
    length,
    spotAt(fraction) {
      const [at, next] = pathBetween(pieces, fraction * length, length);
      return { at, outwards: leftOf(heading(at, next)), outwardAngle: turnedBy(imageAngle(at, next), -90) };
    },
  };
}
