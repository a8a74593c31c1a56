import type { Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';

/** One method's 32 rays. Points and the rectangle are as seen from the centre with north up: x east, y south. */
export type PadaRays = {
  /** A point of the ray on which a pada starts. Padas are counted from N1 = 0. */
  startOf(rectangle: Box, pada: number): Point;
  /** Where the ray through a point falls, in padas clockwise from the start of N1. */
  placeOf(rectangle: Box, point: Point): number;
};
