import type { Box } from './box';
import { between, distance, turn, type Point, type Space } from './point';
import { clamp, TOLERANCE } from './scalar';

export type Segment<S extends Space = 'plan'> = readonly [Point<S>, Point<S>];

export function segmentsAlong<S extends Space>(path: readonly Point<S>[]): Segment<S>[] {
  return path.slice(1).map((point, i) => [path[i], point]);
}

export function boundsOf<S extends Space>(segment: Segment<S>): Box<S> {
  const a = segment[0];
  const b = segment[1];
  return { x: Math.min(a.x, b.x), y: Math.min(a.y, b.y), width: Math.abs(b.x - a.x), height: Math.abs(b.y - a.y) };
}

/** Where `point` falls along the segment's line: 0 at its start, 1 at its end, beyond them outside. */
export function fractionAlong<S extends Space>(segment: Segment<S>, point: Point<S>): number {
  const a = segment[0];
  const b = segment[1];
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const lengthSquared = dx * dx + dy * dy;
  return lengthSquared === 0 ? 0 : ((point.x - a.x) * dx + (point.y - a.y) * dy) / lengthSquared;
}

export function distanceToSegment<S extends Space>(segment: Segment<S>, point: Point<S>): number {
  return distance(point, between(segment[0], segment[1], clamp(fractionAlong(segment, point), 0, 1)));
}

export function touchesSegment<S extends Space>(segment: Segment<S>, point: Point<S>): boolean {
  const a = segment[0];
  const b = segment[1];
  // Nearly every point is well off the segment's line, which takes no square root to see.
  const isOffLine = turn(a, b, point) ** 2 > TOLERANCE * ((b.x - a.x) ** 2 + (b.y - a.y) ** 2);
  return !isOffLine && distanceToSegment(segment, point) <= TOLERANCE;
}

/** True when the segments cross or merely touch. */
export function segmentsMeet<S extends Space>(first: Segment<S>, second: Segment<S>): boolean {
  const a = first[0];
  const b = first[1];
  const c = second[0];
  const d = second[1];
  const apart =
    Math.max(a.x, b.x) < Math.min(c.x, d.x) ||
    Math.max(c.x, d.x) < Math.min(a.x, b.x) ||
    Math.max(a.y, b.y) < Math.min(c.y, d.y) ||
    Math.max(c.y, d.y) < Math.min(a.y, b.y);
  if (apart) return false;
  if (turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0) return true;
  return touchesSegment(first, c) || touchesSegment(first, d) || touchesSegment(second, a) || touchesSegment(second, b);
}
