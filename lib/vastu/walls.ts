import { bearingOf, imageAngle, turnedBy, wrapDegrees, type Bearing } from '@/lib/geometry/angle';
import { intoFrame } from '@/lib/geometry/frame';
import { pathLength } from '@/lib/geometry/path';
import { distance, type Point } from '@/lib/geometry/point';
import { clockwise, type Polygon } from '@/lib/geometry/polygon';
import { TOLERANCE } from '@/lib/geometry/scalar';

import type { Grid } from './grid';

/** The boundary from one real corner to the next. */
export type Wall = {
  /** From 1, clockwise from the corner nearest to the rectangle's north-west. */
  number: number;
  /** The boundary's own points, clockwise. So the first is the wall's left end, looking out from inside. */
  path: Point[];
  lengthPx: number;
  facing: Bearing;
};

/** A part of a wall, measured along it from its left end. */
export type WallSpan = { wall: Wall; fromPx: number; toPx: number };

/** A point at which the boundary bends less than this is no corner that a tape could be held to. */
const CORNER_FROM_DEG = 3;

function cornerIndices(ring: Polygon): number[] {
  const headings = ring.map((point, i) => imageAngle(point, ring[(i + 1) % ring.length]));
  const all = ring.map((_, i) => i);
  const bend = (i: number): number => 180 - Math.abs(wrapDegrees(headings[i] - headings[(i || ring.length) - 1]) - 180);
  const corners = all.filter((i) => bend(i) >= CORNER_FROM_DEG);
  return corners.length > 1 ? corners : all;
}

/** Of two corners equally near, the one further north is first. */
function firstCorner(corners: Point[], grid: Grid): number {
  const lead = (a: Point, b: Point): number => {
    const nearer = distance(b, grid.rectangle[0]) - distance(a, grid.rectangle[0]);
    return Math.abs(nearer) > TOLERANCE ? nearer : intoFrame(grid.frame, b).y - intoFrame(grid.frame, a).y;
  };
  return corners.reduce((best, corner, i) => (lead(corner, corners[best]) > 0 ? i : best), 0);
}

export function wallsOf(points: Polygon, grid: Grid): Wall[] {
  const ring = clockwise(points);
  const corners = cornerIndices(ring);
  const first = firstCorner(
    corners.map((i) => ring[i]),
    grid,
  );
  return corners.map((_, order) => {
    const start = corners[(first + order) % corners.length];
    const end = corners[(first + order + 1) % corners.length];
    const path = start < end ? ring.slice(start, end + 1) : [...ring.slice(start), ...ring.slice(0, end + 1)];
    const facing = bearingOf(turnedBy(imageAngle(ring[start], ring[end]), -90), grid.northDeg);
    return { number: order + 1, path, lengthPx: pathLength(path), facing };
  });
}
