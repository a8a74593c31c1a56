import { centroidOf } from '@/lib/geometry/centroid';
import type { Point } from '@/lib/geometry/point';
import type { Detail } from '@/types/project';

/** The point that decides a detail's direction and pada: a pin's own, or a room's area centroid. */
export function detailPoint({ kind, points }: Detail): Point {
  return kind === 'pin' ? points[0] : centroidOf([points]);
}
