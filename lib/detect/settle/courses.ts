import type { Spot, Strip } from './strip';

/** A straight line in a strip: how far out it is at the middle, and how that grows along the strip. */
export type Course = { out: number; slope: number };

/** In grains, though never under a pixel: how finely lines are told apart. */
const FINENESS = 1;
/** A spot further from a line than this many times the fineness is no part of it. */
const STRAY = 1.5;
/** The most that a wall may turn within one strip, as a slope. */
const STEEPEST = 0.5;
/** How far a wall's ends may differ in how far out they lie, in reaches. */
const MOST_SKEW = 1.5;
/** A line needs this much weight for each scan that crosses it. */
const LEAST_DRAWN = 0.04;

const finenessFor = (grain: number): number => Math.max(1, FINENESS * grain);

/** A short wall's true ends are too uncertain to go by its tapped length. */
const spanOf = ({ length, reach }: Strip): number => Math.max(length, reach);

/** The spots that lie on a course, each weighing less the further it strays. */
export function spotsOn(course: Course, spots: Spot[], grain: number): Spot[] {
  const furthest = STRAY * finenessFor(grain);
  const near: Spot[] = [];
  for (let i = 0; i < spots.length; i++) {
    const { scan, along, out, weight } = spots[i];
    const gap = (out - course.out - course.slope * along) / furthest;
    if (gap > -1 && gap < 1) near.push({ scan, along, out, weight: weight * (1 - gap * gap) });
  }
  return near;
}

/** Weighted least squares. The slope is kept when it may not turn, or the spots are too bunched to give one. */
function fittedTo(spots: Spot[], course: Course, mayTurn: boolean): Course {
  let [total, sumAlong, sumOut, sumSquares, sumProducts] = [0, 0, 0, 0, 0];
  for (const { along, out, weight } of spots) {
    total += weight;
    sumAlong += weight * along;
    sumOut += weight * out;
    sumSquares += weight * along * along;
    sumProducts += weight * along * out;
  }
  if (total === 0) return course;
  const scatter = sumSquares - (sumAlong * sumAlong) / total;
  const slope = mayTurn && scatter > total ? (sumProducts - (sumAlong * sumOut) / total) / scatter : course.slope;
  return { out: (sumOut - slope * sumAlong) / total, slope };
}

/** Every slope that a strip's wall may have, so closely spaced that no line falls between two. */
export function slopesFor(strip: Strip, grain: number): number[] {
  const step = (2 * finenessFor(grain)) / spanOf(strip);
  const steps = Math.ceil(Math.min(STEEPEST, (MOST_SKEW * strip.reach) / spanOf(strip)) / step);
  return Array.from({ length: 2 * steps + 1 }, (_, i) => (i - steps) * step);
}

/** A Hough transform: spots vote for the courses through them, and each winner's spots then withdraw. Best first. */
export function strongestCourses(strip: Strip, slopes: number[], most: number, grain: number): Course[] {
  const fineness = finenessFor(grain);
  const span = spanOf(strip);
  const centre = Math.ceil(strip.reach / fineness) + 1;
  const columns = 2 * centre + 1;
  const votes = new Float32Array(slopes.length * columns);
  const vote = ({ along, out, weight }: Spot, sign: number): void => {
    const signed = sign * weight;
    for (let row = 0, rows = slopes.length; row < rows; row++) {
      const place = (out - slopes[row] * along) / fineness + centre;
      if (place < 0 || place >= columns - 1) continue;
      const cell = row * columns + (place | 0);
      const share = signed * (place - (place | 0));
      votes[cell] += signed - share;
      votes[cell + 1] += share;
    }
  };
  let voters = strip.spots.filter(({ along }) => Math.abs(along) <= span / 2);
  for (const spot of voters) vote(spot, 1);

  const courses: Course[] = [];
  while (courses.length < most) {
    let best = 0;
    for (let cell = 1, cells = votes.length; cell < cells; cell++) if (votes[cell] > votes[best]) best = cell;
    if (votes[best] * strip.spacing < LEAST_DRAWN * span) break;
    const refit = (rough: Course): Course => fittedTo(spotsOn(rough, voters, grain), rough, slopes.length > 1);
    const course = refit(
      refit({ out: ((best % columns) - centre) * fineness, slope: slopes[Math.floor(best / columns)] }),
    );
    courses.push(course);
    const isSpent = ({ along, out }: Spot): boolean =>
      Math.abs(out - course.out - course.slope * along) < STRAY * fineness;
    for (const spot of voters.filter(isSpent)) vote(spot, -1);
    voters = voters.filter((spot) => !isSpent(spot));
  }
  return courses;
}
