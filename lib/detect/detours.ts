import { between, distance, turn, type Point } from '@/lib/geometry/point';
import { distanceToSegment, fractionAlong, segmentsAlong, type Segment } from '@/lib/geometry/segment';

/** Where an outline strays between two of its walls: `path`, the `shortcut` past it, and the `outline` that this leaves. */
export type Detour = { path: Point[]; shortcut: Point[]; outline: Point[] };

/** Walls count as parallel while the sine of the angle between them is under this. */
const PARALLEL = 0.2;
/** A shortcut leaves at least this share of the wall that it joins. */
const LEAST_LEFT = 0.2;

export function footOn(line: Segment, point: Point): Point {
  return between(line[0], line[1], fractionAlong(line, point));
}

export function legsOf(path: readonly Point[]): Segment[] {
  return segmentsAlong(path).filter((leg) => distance(...leg) > 0.5);
}

export function lengthOf(path: readonly Point[]): number {
  return legsOf(path).reduce((sum, [from, to]) => sum + distance(from, to), 0);
}

/** How far each point lies outside a stretch of clockwise outline; negative inside it. */
export function heightsOver(path: readonly Point[], points: readonly Point[]): number[] {
  const legs = legsOf(path);
  if (!legs.length) return points.map((point) => distance(path[0], point));
  return points.map((point) => {
    const gaps = legs.map((leg) => distanceToSegment(leg, point));
    const gap = Math.min(...gaps);
    return turn(...legs[gaps.indexOf(gap)], point) > 0 ? -gap : gap;
  });
}

/**
 * The detour between the first wall of a clockwise outline and the wall `corners` further on, if the two can be joined:
 * where they cross, as one wall when they are within `jog` of a line, or else by a single step.
 */
export function detourOf(outline: readonly Point[], corners: number, jog: number): Detour | null {
  const [start, leave] = outline;
  const [rejoin, end, ...rest] = outline.slice(corners);
  const path = outline.slice(1, corners + 1);
  const before: Segment = [start, leave];
  const after: Segment = [end, rejoin];

  const cross = turn(start, leave, end) - turn(start, leave, rejoin);
  if (Math.abs(cross) > PARALLEL * distance(...before) * distance(...after)) {
    const corner = between(rejoin, end, -turn(start, leave, rejoin) / cross);
    const [alongBefore, alongAfter] = [fractionAlong(before, corner), fractionAlong(after, corner)];
    if (corners === 1 || Math.min(alongBefore, alongAfter) < LEAST_LEFT) return null;
    const [from, to] = [alongBefore > 1 ? leave : corner, alongAfter > 1 ? rejoin : corner];
    return { path: [from, ...path, to], shortcut: [from, corner, to], outline: [start, corner, end, ...rest] };
  }

  if (fractionAlong(before, end) < 1 || fractionAlong(after, start) < 1) return null;
  const offsetFrom = (line: Segment): number =>
    Math.max(...[...before, ...after].map((point) => distance(point, footOn(line, point))));
  const longer = distance(...before) > distance(...after) ? before : after;
  const shortcut = [leave, rejoin];
  if (offsetFrom(longer) < jog)
    return { path, shortcut, outline: [footOn(longer, start), footOn(longer, end), ...rest] };
  if (offsetFrom([start, end]) < jog / 2) return { path, shortcut, outline: [start, end, ...rest] };

  if (corners < 3 || distance(leave, footOn(before, rejoin)) < jog) return null;
  const step = turn(start, leave, rejoin) > 0 ? [leave, footOn(after, leave)] : [footOn(before, rejoin), rejoin];
  return { path, shortcut: [leave, ...step, rejoin], outline: [start, ...step, end, ...rest] };
}
