import { bearingOf, imageAngle, wrapDegrees, type Bearing } from '@/lib/geometry/angle';
import { piecesOf } from '@/lib/geometry/fan';
import { intoFrame } from '@/lib/geometry/frame';
import { between, distance, type Point } from '@/lib/geometry/point';
import { clockwise, type Polygon } from '@/lib/geometry/polygon';
import { TOLERANCE } from '@/lib/geometry/scalar';

import { padaFan, type Grid } from './grid';
import { PADA_CODES } from './names';

/** The boundary from one real corner to the next. */
export type Wall = {
  /** From 1, clockwise from the corner nearest to the rectangle's north-west. */
  number: number;
  /** Clockwise, so the first is the wall's anticlockwise corner: its left end, looking out from inside. */
  path: Point[];
  lengthPx: number;
  facing: Bearing;
};

/** The part of a wall that lies in one pada, measured along it from its anticlockwise corner. */
export type Stretch = { wall: Wall; fromPx: number; toPx: number; path: Point[] };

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

function wallsOf(points: Polygon, grid: Grid): Wall[] {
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
    let lengthPx = 0;
    for (let i = 1; i < path.length; i++) lengthPx += distance(path[i - 1], path[i]);
    const facing = bearingOf(imageAngle(ring[start], ring[end]) - 90, grid.northDeg);
    return { number: order + 1, path, lengthPx, facing };
  });
}

/** Each pada's stretches of the boundary, N1 first. A pada may have several, or none. */
export function stretchesByPada(points: Polygon, grid: Grid): Stretch[][] {
  const fan = padaFan(grid);
  const byPada = PADA_CODES.map((): Stretch[] => []);
  for (const wall of wallsOf(points, grid)) {
    let walked = 0;
    let lastWedge = -1;
    for (let i = 1; i < wall.path.length; i++) {
      const a = wall.path[i - 1];
      const b = wall.path[i];
      const length = distance(a, b);
      for (const { wedge, t0, t1 } of piecesOf(fan, [a, b])) {
        const stretches = byPada[wedge];
        if (wedge !== lastWedge)
          stretches.push({ wall, fromPx: walked + t0 * length, toPx: 0, path: [between(a, b, t0)] });
        const stretch = stretches[stretches.length - 1];
        stretch.toPx = walked + t1 * length;
        stretch.path.push(between(a, b, t1));
        lastWedge = wedge;
      }
      walked += length;
    }
  }
  return byPada;
}
