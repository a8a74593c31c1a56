// Plans that the Vastu and scene tests, and their benchmark, draw for themselves.
import { array, constantFrom, double, integer, oneof, record, tuple } from 'fast-check';

import { pointAtAngle } from '@/lib/geometry/angle';
import { polygonFault } from '@/lib/geometry/polygon';
import { PADA_METHODS } from '@/lib/validations/project';
import type { MarkedPlan } from '@/lib/vastu/marked-plan';
import type { Detail, Door } from '@/types/project';

/** ring(x0, y0, x1, y1, ...) */
export const ring = (...numbers: number[]) => numbers.flatMap((x, i) => (i % 2 ? [] : [{ x, y: numbers[i + 1] }]));

export const rectangle = (x: number, y: number, width: number, height: number) =>
  ring(x, y, x + width, y, x + width, y + height, x, y + height);

export const SQUARE = rectangle(0, 0, 900, 900);
export const L_SHAPE = ring(0, 0, 500, 0, 500, 400, 1000, 400, 1000, 900, 0, 900);
export const U_SHAPE = ring(0, 0, 200, 0, 200, 700, 800, 700, 800, 0, 1000, 0, 1000, 900, 0, 900);
const NARROW = rectangle(0, 0, 200, 1000);

export const planOf = (points: MarkedPlan['points'], rest: Partial<MarkedPlan> = {}): MarkedPlan => ({
  northDeg: 0,
  padaMethod: 'rectangle',
  points,
  doors: [],
  exclusions: [],
  details: [],
  ...rest,
});

export const doorOn = (edgeIndex: number, t0: number, t1: number, number = 1): Door => ({
  id: `door-${number}`,
  label: `Door ${number}`,
  edgeIndex,
  t0,
  t1,
});

export const exclusionOf = (points: MarkedPlan['points'], label = 'Shaft') => ({ id: label, label, points });

export const detailOf = (
  category: Detail['category'],
  points: MarkedPlan['points'],
  label = '',
  number = 1,
): Detail => ({
  id: `${category}-${label}`,
  kind: points.length === 1 ? 'pin' : 'room',
  category,
  label,
  number,
  points,
});

/** Corners at equal angles round (2000, 2000), so never crossing. */
export const starOf = (radii: number[]) =>
  radii.map((radius, i) => pointAtAngle({ x: 2000, y: 2000 }, (360 * i) / radii.length, radius));

/** Columns of whole cells. Their walls run along rays and through the centre, and their corners lie on lines. */
const blocky = array(tuple(integer({ min: 0, max: 4 }), integer({ min: 1, max: 5 })), { minLength: 1, maxLength: 5 })
  .map((columns) => {
    const tops = columns.flatMap(([top], i) => ring(i, top, i + 1, top));
    const bottoms = columns.flatMap(([top, height], i) => ring(i, top + height, i + 1, top + height));
    return [...tops, ...bottoms.reverse()]
      .filter((point, i, all) => i === 0 || point.x !== all[i - 1].x || point.y !== all[i - 1].y)
      .map(({ x, y }) => ({ x: 1600 + 200 * x, y: 1600 + 200 * y }));
  })
  .filter((points) => polygonFault(points) === null);

const outline = oneof(
  blocky,
  array(integer({ min: 150, max: 1500 }), { minLength: 3, maxLength: 24 }).map(starOf),
  constantFrom(SQUARE, L_SHAPE, U_SHAPE, NARROW).map((points) =>
    points.map(({ x, y }) => ({ x: x + 1500, y: y + 1500 })),
  ),
);
const place = integer({ min: 14, max: 26 }).map((cell) => cell * 100);
const side = integer({ min: 1, max: 6 }).map((cells) => cells * 100);
const patch = tuple(place, place, side, side).map((box) => rectangle(...box));
const pin = tuple(place, place).map((point) => ring(...point));

const anyNorth = oneof(
  constantFrom(0, 45, 90, 180, 315),
  integer({ min: 0, max: 3599 }).map((tenths) => tenths / 10),
);

export const anyBetween = (min: number, max: number) => double({ min, max, noNaN: true });

export const anyPlan = record({
  northDeg: anyNorth,
  padaMethod: constantFrom(...PADA_METHODS),
  points: outline,
  doors: array(tuple(integer({ min: 0, max: 99 }), integer({ min: 0, max: 6 }), integer({ min: 1, max: 4 })), {
    maxLength: 5,
  }),
  exclusions: array(patch, { maxLength: 3 }),
  details: array(tuple(constantFrom('toilet', 'stairs', 'kitchen'), oneof(pin, patch)), { maxLength: 4 }),
}).map(({ points, doors, exclusions, details, ...rest }) =>
  planOf(points, {
    ...rest,
    doors: doors.map(([edge, from, width], i) => doorOn(edge % points.length, from / 10, (from + width) / 10, i + 1)),
    exclusions: exclusions.map((corners, i) => exclusionOf(corners, `Shaft ${i + 1}`)),
    details: details.map(([category, corners], i) => detailOf(category, corners, `Detail ${i + 1}`)),
  }),
);
