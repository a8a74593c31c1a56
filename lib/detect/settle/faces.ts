import { heading, leftOf, moved, type Point } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';

import type { Onset, Strip } from './strip';

/** A straight line that a wall may settle on. `drawn` adds up the weight of its onsets, as a length, up to a point. */
export type Face = { through: Point; way: Point; drawn(upTo: Point): number; square: boolean };

/** A line in a strip: how far out it is at the middle, and how that grows along the strip. */
type Course = { out: number; slope: number };

const LINE_WIDTH = 0.8;
const STEEPEST = 0.5;
const FREE_FACES = 4;
const SQUARE_FACES = 4;
const LEAST_DRAWN = 0.08;
const TOLERANCE_WIDTHS = 1.5;

function closeness({ along, out }: Onset, course: Course, width: number): number {
  const gap = (out - course.out - course.slope * along) / (TOLERANCE_WIDTHS * width);
  return gap > -1 && gap < 1 ? 1 - gap * gap : 0;
}

/** Weighted least squares over the onsets near the course. */
function refined(course: Course, onsets: Onset[], width: number, turns: boolean): Course {
  let [total, sumAlong, sumOut, sumSquares, sumProducts] = [0, 0, 0, 0, 0];
  for (const onset of onsets) {
    const weight = onset.weight * closeness(onset, course, width);
    if (weight === 0) continue;
    total += weight;
    sumAlong += weight * onset.along;
    sumOut += weight * onset.out;
    sumSquares += weight * onset.along * onset.along;
    sumProducts += weight * onset.along * onset.out;
  }
  if (total === 0) return course;
  const variance = sumSquares - (sumAlong * sumAlong) / total;
  const slope = turns && variance > total ? (sumProducts - (sumAlong * sumOut) / total) / variance : course.slope;
  return { out: (sumOut - slope * sumAlong) / total, slope };
}

function faceOn(strip: Strip, course: Course, width: number, square: boolean): Face {
  const { middle, way, scans, spacing } = strip;
  const sums = new Float32Array(scans + 1);
  for (const onset of strip.onsets) sums[onset.scan + 1] += onset.weight * closeness(onset, course, width) * spacing;
  for (let scan = 0; scan < scans; scan++) sums[scan + 1] += sums[scan];
  const through = moved(middle, leftOf(way), course.out);
  return {
    through,
    way: heading(through, moved(moved(through, way, 1), leftOf(way), course.slope)),
    square,
    drawn({ x, y }) {
      const place = clamp(((x - middle.x) * way.x + (y - middle.y) * way.y) / spacing + scans / 2, 0, scans);
      const scan = Math.min(scans - 1, Math.floor(place));
      return sums[scan] + (sums[scan + 1] - sums[scan]) * (place - scan);
    },
  };
}

/** A Hough transform: onsets vote for the courses through them, and those of each winner are then withdrawn. */
function strongestCourses(strip: Strip, slopes: number[], width: number, most: number): Course[] {
  const half = Math.ceil(strip.reach / width) + 1;
  const columns = 2 * half + 1;
  const votes = new Float32Array(slopes.length * columns);
  const vote = ({ along, out, weight }: Onset, sign: number): void => {
    for (let row = 0; row < slopes.length; row++) {
      const place = (out - slopes[row] * along) / width + half;
      if (place < 0 || place >= columns - 1) continue;
      const column = place | 0;
      votes[row * columns + column] += sign * weight * (column + 1 - place);
      votes[row * columns + column + 1] += sign * weight * (place - column);
    }
  };
  const span = Math.max(strip.length, strip.reach);
  let voters = strip.onsets.filter(({ along }) => Math.abs(along) <= span / 2);
  for (const onset of voters) vote(onset, 1);
  const courses: Course[] = [];
  while (courses.length < most) {
    let best = 0;
    for (let cell = 1; cell < votes.length; cell++) if (votes[cell] > votes[best]) best = cell;
    if (votes[best] * strip.spacing < LEAST_DRAWN * span) break;
    let course = { out: ((best % columns) - half) * width, slope: slopes[Math.floor(best / columns)] };
    for (let round = 0; round < 2; round++) course = refined(course, voters, width, slopes.length > 1);
    courses.push(course);
    voters = voters.filter((onset) => closeness(onset, course, width) === 0 || void vote(onset, -1));
  }
  return courses;
}

const lineWidth = (grain: number): number => Math.max(0.8, LINE_WIDTH * grain);

/** The best drawn lines in a strip, at any slant, strongest first. */
export function freeFaces(strip: Strip, grain: number): Face[] {
  const width = lineWidth(grain);
  const span = Math.max(strip.length, strip.reach);
  const step = (2 * width) / span;
  const steps = Math.ceil(Math.min(STEEPEST, (1.5 * strip.reach) / span) / step);
  const slopes = Array.from({ length: 2 * steps + 1 }, (_, i) => (i - steps) * step);
  return strongestCourses(strip, slopes, width, FREE_FACES).map((course) => faceOn(strip, course, width, false));
}

/** The best drawn lines in a strip that run along `axis`. */
export function squareFaces(strip: Strip, grain: number, axis: Point): Face[] {
  const { way } = strip;
  const slope = (axis.x * way.y - axis.y * way.x) / (axis.x * way.x + axis.y * way.y);
  const width = lineWidth(grain);
  return strongestCourses(strip, [slope], width, SQUARE_FACES).map((course) => faceOn(strip, course, width, true));
}
