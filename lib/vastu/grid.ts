import {
  bearingOf,
  imageAngle,
  pointAtAngle,
  RADIANS_PER_DEGREE,
  type Bearing,
  type ImageAngle,
} from '@/lib/geometry/angle';
import { cornersOf, type Box } from '@/lib/geometry/box';
import type { Fan } from '@/lib/geometry/fan';
import { frameFitter, outOfFrame, type Frame } from '@/lib/geometry/frame';
import { between, type Point } from '@/lib/geometry/point';
import { edgeAt, type Polygon } from '@/lib/geometry/polygon';
import { TOLERANCE } from '@/lib/geometry/scalar';

import type { Floor } from './floor';
import { DIRECTIONS, PADA_CODES, PADAS_PER_SIDE, type Direction, type PadaCode } from './names';

export type Grid = {
  northDeg: ImageAngle;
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

export const DIRECTION_DEG = 360 / DIRECTIONS.length;
const CHAKRA_PADA_DEG = 360 / PADA_CODES.length;
const CHAKRA_START: Bearing = 315;

export function middleThird({ x, y, width, height }: Box): Box {
  return { x: x + width / 3, y: y + height / 3, width: width / 3, height: height / 3 };
}

export function gridOf({ hull, centre }: Floor, northDeg: ImageAngle): Grid {
  const frame = frameFitter(hull, centre)(northDeg);
  const onPlan = (box: Box): Polygon => cornersOf(box).map((corner) => outOfFrame(frame, corner));
  const rectangle = onPlan(frame.box);
  const marks = PADA_CODES.map((_, pada) => {
    const side = edgeAt(rectangle, Math.floor(pada / PADAS_PER_SIDE));
    return between(side[0], side[1], (pada % PADAS_PER_SIDE) / PADAS_PER_SIDE);
  });
  return { northDeg, centre, hull, rectangle, marks, brahmasthan: onPlan(middleThird(frame.box)), frame };
}

/** The centre has no direction of its own. Where one is needed, it counts as due north. */
export function isCentre(centre: Point, { x, y }: Point): boolean {
  return Math.abs(x - centre.x) <= TOLERANCE && Math.abs(y - centre.y) <= TOLERANCE;
}

/** A place on a line, or short of it only by rounding, belongs to the clockwise side. */
function wholePart(place: number, count: number): number {
  return Math.floor(place + count + TOLERANCE) % count;
}

/** Where the ray through the point meets the rectangle, in padas clockwise from its NW corner. */
function placeOnRing({ origin, sin, cos, box }: Frame, point: Point): number {
  const dx = point.x - origin.x;
  const dy = point.y - origin.y;
  const atCentre = isCentre(origin, point);
  const east = atCentre ? 0 : dx * cos + dy * sin;
  const south = atCentre ? -1 : dy * cos - dx * sin;
  const toEastOrWest = Math.abs((east > 0 ? box.x + box.width : box.x) / east);
  const toNorthOrSouth = Math.abs((south > 0 ? box.y + box.height : box.y) / south);
  if (toNorthOrSouth <= toEastOrWest) {
    const fromWest = (east * toNorthOrSouth - box.x) / box.width;
    return PADAS_PER_SIDE * (south > 0 ? 3 - fromWest : fromWest);
  }
  const fromNorth = (south * toEastOrWest - box.y) / box.height;
  return PADAS_PER_SIDE * (east > 0 ? 1 + fromNorth : 4 - fromNorth);
}

export function padaIndexAt(frame: Frame, point: Point): number {
  return wholePart(placeOnRing(frame, point), PADA_CODES.length);
}

export function padaAt(grid: Grid, point: Point): PadaCode {
  return PADA_CODES[padaIndexAt(grid.frame, point)];
}

/** True when the point lies on the line at which its pada starts. */
export function isOnPadaLine(grid: Grid, point: Point): boolean {
  const place = placeOnRing(grid.frame, point);
  return !isCentre(grid.centre, point) && Math.abs(place - Math.round(place)) <= TOLERANCE;
}

export function bearingAt({ centre, northDeg }: Grid, point: Point): Bearing {
  return isCentre(centre, point) ? 0 : bearingOf(imageAngle(centre, point), northDeg);
}

export function directionOf(bearing: Bearing): Direction {
  return DIRECTIONS[wholePart(bearing / DIRECTION_DEG + 0.5, DIRECTIONS.length)];
}

export function directionAt(grid: Grid, point: Point): Direction {
  return directionOf(bearingAt(grid, point));
}

/** The pada by the equal-angle method, which ignores the plan's shape. */
export function chakraPadaAt(grid: Grid, point: Point): PadaCode {
  return PADA_CODES[wholePart((bearingAt(grid, point) - CHAKRA_START) / CHAKRA_PADA_DEG, PADA_CODES.length)];
}

export function padaFan({ centre, marks, frame }: Grid): Fan {
  return { centre, through: marks, wedgeAt: (point) => padaIndexAt(frame, point) };
}

export function directionFan({ centre, northDeg, frame }: Grid): Fan {
  const start = northDeg - DIRECTION_DEG / 2;
  const reach = frame.box.width + frame.box.height;
  const count = DIRECTIONS.length;
  return {
    centre,
    through: DIRECTIONS.map((_, index) => pointAtAngle(centre, start + index * DIRECTION_DEG, reach)),
    wedgeAt: ({ x, y }) =>
      wholePart((Math.atan2(x - centre.x, centre.y - y) / RADIANS_PER_DEGREE - start) / DIRECTION_DEG + count, count),
  };
}
