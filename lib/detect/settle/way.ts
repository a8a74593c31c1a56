import type { Point } from '@/lib/geometry/point';

/** How far `vector` goes along the unit vector `way`. */
export function alongWay(vector: Point, way: Point): number {
  return vector.x * way.x + vector.y * way.y;
}

/** How far `vector` goes to the left of the unit vector `way`: outwards, along a boundary that runs clockwise. */
export function acrossWay(vector: Point, way: Point): number {
  return vector.x * way.y - vector.y * way.x;
}

export function vectorBetween(from: Point, to: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}
