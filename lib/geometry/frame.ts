import { toRadians, type ImageAngle } from './angle';
import type { Box } from './box';
import { turn, type Point } from './point';
import type { Polygon } from './polygon';
import { TOLERANCE } from './scalar';

/** The page turned about `origin` so that some image angle points up, and a box that is upright on the turned page. */
export type Frame = { origin: Point; sin: number; cos: number; box: Box };

export function intoFrame({ origin, sin, cos }: Frame, point: Point): Point {
  const dx = point.x - origin.x;
  const dy = point.y - origin.y;
  return { x: dx * cos + dy * sin, y: dy * cos - dx * sin };
}

export function outOfFrame({ origin, sin, cos }: Frame, { x, y }: Point): Point {
  return { x: origin.x + x * cos - y * sin, y: origin.y + x * sin + y * cos };
}

/** Of points in order from one end of a hull to the other, the corners that it has on their left, less the last. */
function halfHull(sorted: Point[]): Point[] {
  const chain: Point[] = [];
  let count = 0;
  for (let i = 0; i < sorted.length; i++) {
    while (count > 1 && turn(chain[count - 2], chain[count - 1], sorted[i]) <= 0) count--;
    chain[count++] = sorted[i];
  }
  return chain.slice(0, count - 1);
}

export function convexHull(points: readonly Point[]): Polygon {
  const sorted = [...points].sort((a, b) => a.x - b.x || a.y - b.y);
  return [...halfHull(sorted), ...halfHull(sorted.reverse())];
}

/** Measures how far a convex polygon reaches in a direction, walking on from the corner that reached furthest last. */
function caliper(hull: Polygon, origin: Point): (dx: number, dy: number) => number {
  const count = hull.length;
  let corner = 0;
  return (dx, dy) => {
    let furthest = (hull[corner].x - origin.x) * dx + (hull[corner].y - origin.y) * dy;
    for (let way = 1; way >= -1; way -= 2) {
      for (let step = 1, at = corner; step < count; step++) {
        at = (at + way + count) % count;
        const reach = (hull[at].x - origin.x) * dx + (hull[at].y - origin.y) * dy;
        // Corners that are level but for rounding must not end the walk.
        if (reach < furthest - TOLERANCE) break;
        if (reach > furthest) {
          furthest = reach;
          corner = at;
        }
      }
    }
    return furthest;
  };
}

/** Gives the smallest box round a convex hull at any angle. An angle near the last costs almost nothing. */
export function frameFitter(hull: Polygon, origin: Point): (up: ImageAngle) => Frame {
  const [left, top, right, bottom] = Array.from({ length: 4 }, () => caliper(hull, origin));
  return (up) => {
    const sin = Math.sin(toRadians(up));
    const cos = Math.cos(toRadians(up));
    const x = -left(-cos, -sin);
    const y = -top(sin, -cos);
    return { origin, sin, cos, box: { x, y, width: right(cos, sin) - x, height: bottom(-sin, cos) - y } };
  };
}
