import { heading, leftOf, moved, type Point } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';
import type { Pixels } from '@/types/pixels';

import { axesOf } from './axes';
import { slopesFor, spotsOn, strongestCourses, type Course } from './courses';
import { paperByWall } from './paper';
import { stripAlong, type Strip } from './strip';
import type { Tap } from './taps';
import { acrossWay, alongWay, vectorBetween } from './way';

/** A straight line that a wall may settle on: a drawn one at its own slant or square with the plan, or the tapped one. */
export type Face = {
  kind: 'slanted' | 'square' | 'tapped';
  through: Point;
  way: Point;
  /** A running total of the length that is drawn as an outer face, so that any stretch's is a difference of two. */
  drawnUpTo(point: Point): number;
};

/** How many lines a wall is offered at any slant, and along each axis. */
const SLANTED_FACES = 2;
const SQUARE_FACES = 4;
/** A wall may run along an axis when its taps lie less than this many reaches apart across that axis. */
const AXIS_SKEW = 1;
/** The cosine of the widest angle at which a strip's scans still serve an axis. */
const SAME_STRIP = 0.94;
/** The tapped line counts as drawn for this share of its length, so that stray lettering does not attract it. */
const TAPPED_SHARE = 0.05;

function faceOn(strip: Strip, course: Course, kind: Face['kind'], grain: number): Face {
  const { middle, way, scans, spacing } = strip;
  const totals = new Float32Array(scans + 1);
  for (const { scan, weight } of spotsOn(course, strip.spots, grain)) totals[scan + 1] += weight * spacing;
  for (let scan = 0; scan < scans; scan++) totals[scan + 1] += totals[scan];
  const through = moved(middle, leftOf(way), course.out);
  return {
    kind,
    through,
    way: heading(through, moved(moved(through, way, 1), leftOf(way), course.slope)),
    drawnUpTo(point) {
      const place = clamp(alongWay(vectorBetween(middle, point), way) / spacing + scans / 2, 0, scans);
      const scan = Math.min(scans - 1, Math.floor(place));
      return totals[scan] + (totals[scan + 1] - totals[scan]) * (place - scan);
    },
  };
}

function tappedFace({ middle, way }: Strip): Face {
  return { kind: 'tapped', through: middle, way, drawnUpTo: (point) => TAPPED_SHARE * alongWay(point, way) };
}

function slantedFaces(strip: Strip, grain: number): Face[] {
  const courses = strongestCourses(strip, slopesFor(strip, grain), SLANTED_FACES, grain);
  return courses.map((course) => faceOn(strip, course, 'slanted', grain));
}

function squareFaces(strip: Strip, axis: Point, grain: number): Face[] {
  const slope = acrossWay(axis, strip.way) / alongWay(axis, strip.way);
  return strongestCourses(strip, [slope], SQUARE_FACES, grain).map((course) => faceOn(strip, course, 'square', grain));
}

/** The faces on offer for each wall of a clockwise boundary. Two rough taps say little of a short wall's direction. */
export function facesByWall(pixels: Pixels, taps: Tap[], grain: number): Face[][] {
  const walls = paperByWall(pixels, taps, grain).map((paper, i) => {
    const wall = { from: taps[i], to: taps[(i + 1) % taps.length], paper };
    const strip = stripAlong(pixels, grain, wall, heading(wall.from.at, wall.to.at));
    return { wall, strip, slanted: slantedFaces(strip, grain) };
  });
  const axes = axesOf(
    walls.flatMap(({ wall, slanted: [best] }) =>
      best ? [{ way: best.way, drawn: best.drawnUpTo(wall.to.at) - best.drawnUpTo(wall.from.at) }] : [],
    ),
  );
  return walls.map(({ wall, strip, slanted }) => {
    const square = axes.flatMap((axis) => {
      const cosine = alongWay(strip.way, axis);
      if (cosine <= 0 || Math.abs(acrossWay(strip.way, axis)) * strip.length > AXIS_SKEW * strip.reach) return [];
      return squareFaces(cosine > SAME_STRIP ? strip : stripAlong(pixels, grain, wall, axis), axis, grain);
    });
    return [tappedFace(strip), ...slanted, ...square];
  });
}
