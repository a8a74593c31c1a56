import { centroidOf } from '@/lib/geometry/centroid';
import { convexHull } from '@/lib/geometry/frame';
import type { Point } from '@/lib/geometry/point';
import { clockwise, signedArea, type Polygon } from '@/lib/geometry/polygon';
import { TOLERANCE } from '@/lib/geometry/scalar';
import { subtract } from '@/lib/geometry/subtract';

/** All that depends on the boundary and the exclusions, but not on north. */
export type Floor = {
  /** The boundary's convex hull, to which the rectangle is fitted. */
  hull: Polygon;
  /** The boundary less its exclusions: outlines clockwise, holes anticlockwise. */
  rings: Polygon[];
  centre: Point;
  areaPx: number;
  /** The exclusions cover too much to be used, so the rest describes the raw boundary. */
  covered: boolean;
};

const COVERED_FROM = 0.95 - TOLERANCE;

const areaOf = (rings: Polygon[]): number => rings.reduce((sum, ring) => sum + signedArea(ring), 0);

/** `points` must be a valid polygon. */
export function floorOf(points: Polygon, exclusions: readonly { points: Polygon }[]): Floor {
  const holes = exclusions.map((exclusion) => exclusion.points);
  const left = subtract(points, holes);
  const [wholeArea, areaLeft] = [Math.abs(signedArea(points)), areaOf(left)];
  const covered = areaLeft <= wholeArea * (1 - COVERED_FROM);
  const rings = covered ? [clockwise(points)] : left;
  return {
    hull: convexHull(points),
    rings,
    centre: centroidOf(rings),
    areaPx: covered ? wholeArea : areaLeft,
    covered,
  };
}
