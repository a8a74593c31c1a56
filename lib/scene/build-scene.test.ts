import { assert, property } from 'fast-check';

import { boundingBox, cornersOf } from '@/lib/geometry/box';
import { toPlan } from '@/lib/geometry/camera';
import { between } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';
import { wordsFor } from '@/lib/i18n';
import { directionAt } from '@/lib/vastu/grid';
import {
  anyPlan,
  detailOf,
  doorOn,
  exclusionOf,
  L_SHAPE,
  planOf,
  rectangle,
  ring,
  SQUARE,
  U_SHAPE,
} from '@/testing/sample-plans';
import { ALL_LAYERS, linesIn, NO_LAYERS, sceneOf, UNZOOMED } from '@/testing/scenes';

import { buildScene } from './build-scene';
import { legendOf } from './legend';
import { rankOf } from './styles';

const FURNISHED = planOf(SQUARE, {
  doors: [doorOn(0, 0.28, 0.34)],
  exclusions: [exclusionOf(rectangle(0, 800, 100, 100))],
  details: [detailOf('toilet', rectangle(20, 20, 90, 90)), detailOf('water', ring(880, 880))],
});

const keysOf = (items) => items.map(({ key }) => key);
const polygonsIn = (d = '') =>
  d
    .split('M')
    .slice(1)
    .map((each) => ring(...each.match(/-?[\d.]+/g).map(Number)));

test("a square's Brahmasthan is drawn as its middle third", () => {
  expect(sceneOf(planOf(SQUARE), UNZOOMED).path('brahmasthan')).toMatch(/^M300 300L600 300L600 600L300 600Z/);
});

test('a point of the floor has its own direction’s tint, and one in a recess has none', () => {
  const check = (plan) => {
    const scene = sceneOf(plan, { shown: { forward: ['directions'] } });
    const isTinted = (key, at) => polygonsIn(scene.path(key)).filter((fan) => containsPoint(fan, at)).length % 2 === 1;
    const spots = Array.from({ length: 100 }, (_, i) => ({
      x: 13.7 + 38.3 * (i % 10),
      y: 9.1 + 41.7 * Math.floor(i / 10),
    }));
    const wrong = spots.filter((at) => {
      const point = toPlan(scene.camera, at);
      const rank = containsPoint(plan.points, point) && rankOf(directionAt(scene.grid, point));
      return isTinted('quarters', at) !== (rank === 'quarter') || isTinted('corners', at) !== (rank === 'corner');
    });
    // Paths are rounded to a tenth of a pixel, which can carry a line past a spot.
    expect(wrong.length).toBeLessThan(3);
  };
  assert(property(anyPlan, check), { seed: 32, numRuns: 40 });
});

test('rays stop at the boundary, also across a recess', () => {
  for (const [layer, key] of [
    ['directions', 'direction'],
    ['padas', 'padaRay'],
  ]) {
    const rays = linesIn(sceneOf(planOf(U_SHAPE), { ...UNZOOMED, shown: { forward: [layer] } }).path(key));
    expect(rays.length).toBeGreaterThan(8);
    expect(rays.filter(([a, b]) => !containsPoint(U_SHAPE, between(a, b, 0.5)))).toEqual([]);
  }
});

test.each([
  ['rectangle', [0, 112.5, 225, 337.5, 450]],
  ['equal-angle', [0, 149.3, 263.6, 360.5, 450]],
])('the wall is ticked where each pada starts, by the %s', (padaMethod, starts) => {
  const ticks = linesIn(sceneOf(planOf(SQUARE, { padaMethod }), UNZOOMED).path('padaTick'));
  expect([ticks.length, ticks.slice(0, 5).map(([{ x }]) => x)]).toEqual([32, starts]);
});

test('the layer that is forward is labelled and the other is quiet, until the first is switched off', () => {
  const counts = (forward, layers = ALL_LAYERS) => {
    const scene = sceneOf(planOf(SQUARE), { layers, shown: { forward: [forward] } });
    return [scene.labelsOf('direction').length, scene.labelsOf('pada').length];
  };
  expect([counts('directions'), counts('padas')]).toEqual([
    [16, 0],
    [0, 32],
  ]);
  expect(counts('directions', { ...ALL_LAYERS, directions: false })).toEqual([0, 32]);
  expect(counts('padas', NO_LAYERS)).toEqual([0, 0]);
});

test('a highlighted pada shows its stretch, its wall’s left end and a door’s new place, even with its layer off', () => {
  const plan = planOf([...SQUARE].reverse(), { doors: [doorOn(1, 0.1, 0.2)] });
  const shown = { highlight: { kind: 'pada', code: 'E3' } };
  const { path, label } = sceneOf(plan, { ...UNZOOMED, layers: NO_LAYERS, shown });
  expect(path('stretch')).toBe('M900 225L900 337.5');
  expect(path('leftEnd')).toMatch(/^M900 0m/);
  expect(label('wall-2').lines).toEqual(['2']);
  const place = boundingBox(polygonsIn(path('movedDoor'))[0]);
  expect([place.y, place.height].map(Math.round)).toEqual([236, 90]);
});

test('an open boundary is a line with no grid, and no door on the missing edge', () => {
  const plan = planOf(SQUARE, { doors: [doorOn(0, 0.1, 0.2), doorOn(3, 0.1, 0.2, 2)] });
  const { path } = sceneOf(plan, { ...UNZOOMED, closed: false, grid: null });
  expect(path('boundary')).toBe('M0 0L900 0L900 900L0 900');
  expect(path('door')).toBe('M90 0L180 0');
  const empty = { ...UNZOOMED, plan: planOf([]), closed: false, grid: null, layers: ALL_LAYERS, words: wordsFor('en') };
  expect(buildScene(empty)).toEqual({ shapes: [], labels: [] });
});

test('a moving grid has a dozen shapes, painted as at rest, and labels only the quarters and the doors’ padas', () => {
  const [resting, moving] = [sceneOf(FURNISHED), sceneOf(FURNISHED, { moving: true })];
  expect(keysOf(moving.labels)).toEqual(['pada-N3', 'direction-N', 'direction-E', 'direction-S', 'direction-W']);
  expect(moving.shapes.length).toBeLessThanOrEqual(12);
  expect(resting.shapes).toEqual(expect.arrayContaining(moving.shapes));
  expect(keysOf(sceneOf({ ...FURNISHED, northDeg: 133 }, { moving: true }).shapes)).toEqual(keysOf(moving.shapes));
});

test('only a presented plan is faded, and the whole page has nothing beyond the walls', () => {
  expect([sceneOf(FURNISHED, { shown: {} }).path('veil'), sceneOf(FURNISHED).path('veil')]).toEqual([
    expect.any(String),
    undefined,
  ]);
  const scene = sceneOf({ ...FURNISHED, northDeg: 32 }, { wholePage: true, zoom: 0.5 });
  const corners = [...scene.labels.flatMap(({ box }) => cornersOf(box)), ...polygonsIn(scene.path('northArrow'))[0]];
  expect(corners.filter((corner) => !containsPoint(SQUARE, toPlan(scene.camera, corner)))).toEqual([]);
  expect([keysOf(scene.labels), scene.path('padaTick')]).toEqual([['pada-W8'], undefined]);
});

test('the legend explains only what is drawn, and tells the two centres apart', () => {
  const plan = planOf(L_SHAPE, { doors: [doorOn(0, 0.1, 0.2)] });
  const legend = legendOf({ plan, layers: { ...NO_LAYERS, brahmasthan: true }, words: wordsFor('en') });
  expect(legend.map(({ text }) => text)).toEqual([
    'Boundary',
    'Centre of the floor area',
    'Brahmasthan, at the rectangle’s centre',
    'Door',
  ]);
  expect(legend.every(({ shapes }) => shapes.length > 0)).toBe(true);
});
