import {
  asImageAngle,
  degreesOf,
  imageAngle,
  PAGE_UP,
  pointAtAngle,
  toRadians,
  turnedBy,
  wrapDegrees,
  type ImageAngle,
} from './angle';
import { distance, type Point } from './point';
import type { Segment } from './segment';

/** Drawings lie square on their page far more often than a hair off it. */
const PAGE_SQUARE_DEG = 0.5;

/** How far clockwise `angle` is from the nearest of the four directions that are square with `square`: −45 to 45. */
export function offSquare(angle: ImageAngle, square: ImageAngle): number {
  return (wrapDegrees(angle - square + 45) % 90) - 45;
}

/** The direction that most of the segments' length runs along or across. A few slanted ones do not turn it. */
export function squareAngle(segments: readonly Segment[]): ImageAngle {
  const runs = segments.map(([from, to]) => ({ angle: imageAngle(from, to), length: distance(from, to) }));
  const sum = (part: (radians: number) => number): number =>
    runs.reduce((total, { angle, length }) => total + length * part(4 * toRadians(angle)), 0);
  const mean = asImageAngle(degreesOf(sum(Math.sin), sum(Math.cos)) / 4);
  runs.sort((a, b) => offSquare(a.angle, mean) - offSquare(b.angle, mean));
  let toMiddle = sum(() => 0.5);
  const median = runs.find(({ length }) => (toMiddle -= length) <= 0)?.angle ?? PAGE_UP;
  return Math.abs(offSquare(median, PAGE_UP)) <= PAGE_SQUARE_DEG ? PAGE_UP : median;
}

/** The unit vectors along `square` and across it. */
export function squareWays(square: ImageAngle): Point[] {
  return [square, turnedBy(square, 90)].map((angle) => pointAtAngle({ x: 0, y: 0 }, angle, 1));
}

/** How far `to` lies beyond `from` along the unit vector `way`. */
export function runAlong(way: Point, from: Point, to: Point): number {
  return (to.x - from.x) * way.x + (to.y - from.y) * way.y;
}
