import { Clipper, FillRule, intersect } from 'clipper2-ts';
import { assert, constantFrom, integer, property } from 'fast-check';

import { rounded, toRadians } from '@/lib/geometry/angle';
import { between, distance } from '@/lib/geometry/point';
import { edgesOf } from '@/lib/geometry/polygon';
import { anyPlan } from '@/testing/sample-plans';

import { analysePlan } from './analyse';
import { analysisJson } from './analysis-json';
import { doorMidpoint } from './door';
import { gridOf, padaAt, padaWedge } from './grid';

const RUNS = { seed: 32, numRuns: 150 };
const sum = (values) => values.reduce((total, value) => total + value, 0);

const moveAll = (plan, move) => ({
  ...plan,
  points: plan.points.map(move),
  exclusions: plan.exclusions.map((each) => ({ ...each, points: each.points.map(move) })),
  details: plan.details.map((each) => ({ ...each, points: each.points.map(move) })),
});

/** The names that a plan gives, and its figures as fractions, which no turn or scale may change. */
function readings(plan) {
  const { floor, padas, directions, doors, details, warnings } = analysePlan(plan);
  const stretches = padas.flatMap((pada) => pada.stretches);
  const rooms = details.flatMap(({ room }) => room ?? []);
  const shares = doors.flatMap((door) => [...door.shares].sort((a, b) => a.pada.localeCompare(b.pada)));
  return {
    names: {
      doors: doors.map(({ door: _door, shares: _shares, fromPx, toPx, wall, ...hit }) => ({
        ...hit,
        wall: wall.number,
      })),
      shares: shares.map(({ pada }) => pada),
      details: details.map(({ detail: _detail, room, ...hit }) => [
        hit,
        room?.shares.map(({ direction }) => direction),
      ]),
      warnings: warnings.map(({ code }) => code),
      walls: padas.map((pada) => pada.stretches.map(({ wall }) => wall.number)),
    },
    figures: [
      ...[...padas, ...directions].map(({ areaPx }) => areaPx / floor.areaPx),
      ...[...stretches, ...doors].flatMap(({ wall, fromPx, toPx }) => [fromPx / wall.lengthPx, toPx / wall.lengthPx]),
      ...shares.map(({ share }) => share),
      ...rooms.flatMap((room) => [room.brahmasthanShare, ...room.shares.map(({ share }) => share)]),
    ],
  };
}

function expectSameReadings(plan, other) {
  const [first, second] = [plan, other].map(readings);
  expect(second.names).toEqual(first.names);
  expect(Math.max(...first.figures.map((value, i) => Math.abs(value - second.figures[i])))).toBeLessThan(1e-6);
}

test('areas sum to the floor, stretches to the perimeter and a door’s or a room’s shares to 1, and nothing is NaN', () => {
  const check = (plan) => {
    const analysis = analysePlan(plan);
    const { floor, padas, directions, doors, details } = analysis;
    for (const zones of [padas, directions])
      expect(sum(zones.map(({ areaPx }) => areaPx))).toBeCloseTo(floor.areaPx, 3);
    const lengths = padas.flatMap(({ stretches }) => stretches.map(({ fromPx, toPx }) => toPx - fromPx));
    expect(sum(lengths)).toBeCloseTo(sum(edgesOf(plan.points).map((edge) => distance(...edge))), 2);
    for (const { shares } of [...doors, ...details.flatMap(({ room }) => room ?? [])])
      expect(sum(shares.map(({ share }) => share))).toBeCloseTo(1, 6);
    // JSON writes NaN and Infinity as null.
    expect(JSON.stringify(analysisJson(analysis))).not.toContain('null');
  };
  assert(property(anyPlan, check), RUNS);
});

test("a pada's area is that of its wedge cut from the floor, and its stretches lie in it", () => {
  const whole = (ring) => ring.map(({ x, y }) => ({ x: Math.round(x * 1000), y: Math.round(y * 1000) }));
  const check = (plan) => {
    const { floor, grid, padas } = analysePlan(plan);
    padas.forEach(({ code, areaPx, stretches }, i) => {
      const wedge = whole(padaWedge(grid, i));
      const cut = Clipper.areaPaths(intersect(floor.rings.map(whole), [wedge], FillRule.NonZero)) / 1e6;
      expect(Math.abs(areaPx - cut)).toBeLessThan(5);
      for (const { path } of stretches) expect(padaAt(grid, between(path[0], path[1], 0.5))).toBe(code);
    });
  };
  assert(property(anyPlan, check), RUNS);
});

test('a door keeps its pada to the end of its slack, and loses it one step further', () => {
  const check = (plan) => {
    const { floor, doors } = analysePlan(plan);
    for (const { door, pada, northSlack } of doors) {
      const padaWhenTurned = (by) =>
        padaAt(gridOf(floor, plan.northDeg + by, plan.padaMethod), doorMidpoint(plan.points, door));
      const { clockwise, anticlockwise } = northSlack;
      expect([clockwise.degrees, -anticlockwise.degrees].map(padaWhenTurned)).toEqual([pada, pada]);
      const beyond = [clockwise.degrees + 0.1, -anticlockwise.degrees - 0.1].map(padaWhenTurned);
      expect(beyond).toEqual([clockwise.next, anticlockwise.next]);
    }
  };
  assert(property(anyPlan, check), RUNS);
});

test('turning the plan and north together changes no reading', () => {
  const check = (plan, tenths) => {
    const [sin, cos] = [Math.sin, Math.cos].map((ratio) => ratio(toRadians(tenths / 10)));
    const turned = moveAll(plan, ({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
    expectSameReadings(plan, { ...turned, northDeg: rounded(plan.northDeg + tenths / 10) });
  };
  assert(property(anyPlan, integer({ min: 1, max: 3599 }), check), RUNS);
});

test('scaling changes no reading', () => {
  const check = (plan, scale) => {
    const scaled = moveAll(plan, ({ x, y }) => ({ x: x * scale, y: y * scale }));
    expectSameReadings(plan, scaled);
  };
  assert(property(anyPlan, constantFrom(0.1, 1 / 3, Math.SQRT2, 2), check), RUNS);
});

test('marking the points the other way round changes no reading', () => {
  const check = (plan) => {
    const count = plan.points.length;
    const reversed = (each) => ({ ...each, points: [...each.points].reverse() });
    expectSameReadings(plan, {
      ...reversed(plan),
      exclusions: plan.exclusions.map((each, i) => (i % 2 ? each : reversed(each))),
      details: plan.details.map(reversed),
      doors: plan.doors.map((door) => ({
        ...door,
        edgeIndex: (2 * count - 2 - door.edgeIndex) % count,
        t0: 1 - door.t1,
        t1: 1 - door.t0,
      })),
    });
  };
  assert(property(anyPlan, check), RUNS);
});
