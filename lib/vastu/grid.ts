import {
  asBearing,
  asImageAngle,
  bearingOf,
  degreesOf,
  imageAngle,
  pointAtAngle,
  type Bearing,
  type ImageAngle,
} from '@/lib/geometry/angle';
import { cornersOf, exitFrom, type Box } from '@/lib/geometry/box';
import type { Fan } from '@/lib/geometry/fan';
import { frameFitter, intoFrame, outOfFrame, type Frame } from '@/lib/geometry/frame';
import { between, distance, turn, type Point } from '@/lib/geometry/point';
import { edgeAt, type Polygon } from '@/lib/geometry/polygon';
import { TOLERANCE } from '@/lib/geometry/scalar';
import type { PadaMethod } from '@/types/project';

import type { Floor } from './floor';
import { PADA_RAYS } from './methods';
import { DIRECTIONS, PADA_CODES, type Direction, type PadaCode } from './names';

export type Grid = {
  northDeg: ImageAngle;
  method: PadaMethod;
  /** The floor's centroid, where every ray starts. */
  centre: Point;
  /** The boundary's convex hull, clockwise. */
  hull: Polygon;
  /** NW, NE, SE, SW. */
  rectangle: Polygon;
  /** Where each pada starts on the rectangle, N1 first. */
  marks: Point[];
  /** NW, NE, SE, SW. It sits at the rectangle's centre, which need not be `centre`. */
  brahmasthan: Polygon;
  /** The rectangle as seen from the centre with north up. */
  frame: Frame;
};

/** All that decides a point's pada. */
type PadaFrame = Pick<Grid, 'frame' | 'method'>;

export const DIRECTION_DEG = 360 / DIRECTIONS.length;
const DUE_NORTH: Point = { x: 0, y: -1 };

export function middleThird({ x, y, width, height }: Box): Box {
  return { x: x + width / 3, y: y + height / 3, width: width / 3, height: height / 3 };
}

export function gridOf({ hull, centre }: Floor, northDeg: ImageAngle, method: PadaMethod): Grid {
  const frame = frameFitter(hull, centre)(northDeg);
  const onPlan = (box: Box): Polygon => cornersOf(box).map((corner) => outOfFrame(frame, corner));
  const rectangle = onPlan(frame.box);
  const marks = PADA_CODES.map((_, pada) => {
    const { side, along } = exitFrom(frame.box, PADA_RAYS[method].startOf(frame.box, pada));
    const edge = edgeAt(rectangle, side);
    return between(edge[0], edge[1], along);
  });
  return { northDeg, method, centre, hull, rectangle, marks, brahmasthan: onPlan(middleThird(frame.box)), frame };
}

/** The centre has no direction of its own. Where one is needed, it counts as due north. */
export function isCentre(centre: Point, { x, y }: Point): boolean {
  return Math.abs(x - centre.x) <= TOLERANCE && Math.abs(y - centre.y) <= TOLERANCE;
}

/** A place on a line, or short of it only by rounding, belongs to the clockwise side. */
function wholePart(place: number, count: number): number {
  return Math.floor(place + count + TOLERANCE) % count;
}

function placeAmongPadas({ frame, method }: PadaFrame, point: Point): number {
  return PADA_RAYS[method].placeOf(frame.box, isCentre(frame.origin, point) ? DUE_NORTH : intoFrame(frame, point));
}

export function padaIndexAt(grid: PadaFrame, point: Point): number {
  return wholePart(placeAmongPadas(grid, point), PADA_CODES.length);
}

export function padaAt(grid: PadaFrame, point: Point): PadaCode {
  return PADA_CODES[padaIndexAt(grid, point)];
}

/** True when the point lies on the line at which its pada starts. */
export function isOnPadaLine(grid: Grid, point: Point): boolean {
  const place = placeAmongPadas(grid, point);
  return !isCentre(grid.centre, point) && Math.abs(place - Math.round(place)) <= TOLERANCE;
}

export function bearingAt({ centre, northDeg }: Grid, point: Point): Bearing {
  return isCentre(centre, point) ? asBearing(0) : bearingOf(imageAngle(centre, point), northDeg);
}

export function directionOf(bearing: Bearing): Direction {
  return DIRECTIONS[wholePart(bearing / DIRECTION_DEG + 0.5, DIRECTIONS.length)];
}

export function directionAt(grid: Grid, point: Point): Direction {
  return directionOf(bearingAt(grid, point));
}

export function padaFan(grid: Grid): Fan {
  return { centre: grid.centre, through: grid.marks, wedgeAt: (point) => padaIndexAt(grid, point) };
}

export function directionFan({ centre, northDeg, frame }: Grid): Fan {
  const start = northDeg - DIRECTION_DEG / 2;
  const reach = frame.box.width + frame.box.height;
  const count = DIRECTIONS.length;
  return {
    centre,
    through: DIRECTIONS.map((_, index) => pointAtAngle(centre, asImageAngle(start + index * DIRECTION_DEG), reach)),
    wedgeAt: ({ x, y }) => wholePart((degreesOf(x - centre.x, centre.y - y) - start) / DIRECTION_DEG + count, count),
  };
}

/** The pada's part of the rectangle: the centre, its start, any corner that it goes round, and its end. */
export function padaWedge({ centre, marks, rectangle }: Grid, pada: number): Polygon {
  const [start, end] = [marks[pada], marks[(pada + 1) % marks.length]];
  const isPast = (mark: Point, point: Point): boolean => turn(centre, mark, point) > TOLERANCE * distance(centre, mark);
  const corners = rectangle.filter((corner) => isPast(start, corner) && isPast(corner, end));
  return [centre, start, ...corners.sort((a, b) => turn(centre, b, a)), end];
}
