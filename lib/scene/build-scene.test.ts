import { assert, boolean, constantFrom, option, property, record } from 'fast-check';

import { centreOf } from '@/lib/geometry/box';
import { toPlan } from '@/lib/geometry/camera';
import { wordsFor } from '@/lib/i18n';
import { doorMidpoint } from '@/lib/vastu/door';
import { floorOf } from '@/lib/vastu/floor';
import { directionAt, gridOf, padaAt } from '@/lib/vastu/grid';
import { DIRECTIONS, PADA_CODES } from '@/lib/vastu/names';
import {
  anyBetween,
  anyPlan,
  detailOf,
  doorOn,
  exclusionOf,
  planOf,
  rectangle,
  ring,
  L_SHAPE,
  NARROW,
  SQUARE,
  U_SHAPE,
} from '@/testing/sample-plans';

import { buildScene } from './build-scene';
import { frameGrid } from './framing';
import { legendOf } from './legend';

const RUNS = { seed: 32, numRuns: 200 };
const ALL = { directions: true, padas: true, brahmasthan: true };
const NONE = { directions: false, padas: false, brahmasthan: false };
const SMALL = { width: 320, height: 260 };
const PHONE = { width: 390, height: 400 };
const REPORT = { width: 540, height: 620 };

/** Framed on the grid, then zoomed by `zoom` about a point that is given in fractions of the viewport. */
function sceneOf(plan, { viewport = PHONE, language = 'en', zoom = 1, u = 0.5, v = 0.5, ...rest } = {}) {
  const grid = gridOf(floorOf(plan.points, plan.exclusions), plan.northDeg, plan.padaMethod);
  const framed = frameGrid(grid, viewport);
  const [x, y] = [u * viewport.width, v * viewport.height];
  const camera = { zoom: framed.zoom * zoom, x: x + (framed.x - x) * zoom, y: y + (framed.y - y) * zoom };
  const input = { plan, closed: true, grid, layers: ALL, words: wordsFor(language), camera, viewport, ...rest };
  const scene = buildScene(input);
  const label = (key) => scene.labels.find((each) => each.key === key);
  const path = (key) => scene.shapes.find((each) => each.key === key)?.d;
  return { ...scene, ...input, label, path };
}

const overlap = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
const shown = ({ labels }, kind) => labels.filter(({ key }) => key.startsWith(`${kind}-`));
const PAGE = { camera: { zoom: 1, x: 0, y: 0 }, viewport: { width: 900, height: 900 } };

const anyView = record({
  viewport: constantFrom(SMALL, PHONE, REPORT),
  language: constantFrom('en', 'hi'),
  selectedPada: option(constantFrom(...PADA_CODES)),
});
const anyZoom = record({
  zoom: constantFrom(0.2, 1, 1.3, 2, 4, 40),
  u: anyBetween(0, 1),
  v: anyBetween(0, 1),
  layers: record({ directions: boolean(), padas: boolean(), brahmasthan: boolean() }),
});

test('labels are on screen and clear of each other and of buttons; keys are unique; paths are finite and near', () => {
  const check = (plan, view, zoom) => {
    const { width, height } = view.viewport;
    const reserved = [{ x: width - 52, y: height - 52, width: 44, height: 44 }];
    const { labels, shapes } = sceneOf(plan, { ...view, ...zoom, reserved, overdraw: 100 });
    const boxes = labels.map(({ box }) => box);
    const onScreen = (box) => box.x >= 0 && box.y >= 0 && box.x + box.width <= width && box.y + box.height <= height;
    expect(labels.filter(({ box, fontSize }) => !onScreen(box) || fontSize < 12)).toEqual([]);
    expect(boxes.filter((box, i) => [...reserved, ...boxes.slice(0, i)].some((other) => overlap(box, other)))).toEqual(
      [],
    );
    for (const items of [labels, shapes]) expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
    const data = shapes.map(({ d }) => d).join('');
    expect(data).not.toMatch(/NaN|Infinity|undefined/);
    expect(data.match(/-?[\d.]+/g)?.filter((number) => Math.abs(number) > 750) ?? []).toEqual([]);
  };
  assert(property(anyPlan, anyView, anyZoom, check), RUNS);
});

test('a framed grid always labels north, the selected pada and those with doors', () => {
  const check = (plan, view) => {
    const { label, path, grid } = sceneOf(plan, view);
    const withDoors = plan.doors.map((door) => padaAt(grid, doorMidpoint(plan.points, door)));
    expect([...withDoors, view.selectedPada].filter((code) => code && !label(`pada-${code}`))).toEqual([]);
    expect(path('northArrow')).toBeDefined();
  };
  assert(property(anyPlan, anyView, check), RUNS);
});

test("a direction's label lies in that direction, at any zoom", () => {
  const check = (plan, view, zoom) => {
    const scene = sceneOf(plan, { ...view, ...zoom, layers: { ...zoom.layers, directions: true } });
    for (const { key, box } of shown(scene, 'direction')) {
      expect(`direction-${directionAt(scene.grid, toPlan(scene.camera, centreOf(box)))}`).toBe(key);
    }
  };
  assert(property(anyPlan, anyView, anyZoom, check), RUNS);
});

test.each([
  ['square', SQUARE],
  ['L', L_SHAPE],
  ['U', U_SHAPE],
  ['1:5 plot', NARROW],
])('a framed %s names all 16 directions and the Brahmasthan at any north, on the smallest screen', (_, points) => {
  for (let northDeg = 0; northDeg < 360; northDeg += 8.75) {
    for (const language of ['en', 'hi']) {
      const scene = sceneOf(planOf(points, { northDeg }), { viewport: SMALL, language });
      const missing = [...DIRECTIONS.map((code) => `direction-${code}`), 'brahmasthan'].filter(
        (key) => !scene.label(key),
      );
      expect({ northDeg, language, missing }).toEqual({ northDeg, language, missing: [] });
    }
  }
});

test('all 32 codes show where they fit, and are thinned evenly where they do not', () => {
  expect(shown(sceneOf(planOf(SQUARE)), 'pada').map(({ lines }) => lines[0])).toEqual(PADA_CODES);
  const codes = shown(sceneOf(planOf(NARROW)), 'pada').map(({ lines }) => lines[0]);
  expect(codes.filter((code) => code[0] === 'N')).toEqual(['N1', 'N5']);
  expect(codes.filter((code) => code[0] === 'E')).toHaveLength(8);
});

test('a door in each of eight crowded padas keeps all eight codes', () => {
  const doors = [0, 1, 2, 3, 4, 5, 6, 7].map((i) => doorOn(0, i / 8 + 0.02, i / 8 + 0.1, i));
  const scene = sceneOf(planOf(NARROW, { doors }), { viewport: SMALL });
  expect(PADA_CODES.slice(0, 8).filter((code) => !scene.label(`pada-${code}`))).toEqual([]);
  expect(scene.path('doorLeader')).toBeDefined();
});

test.each([
  ['en', 'Bhallata'],
  ['hi', 'भल्लाट'],
])('zooming in adds the names (%s)', (language, name) => {
  expect(sceneOf(planOf(SQUARE), { language, zoom: 3, v: 0.15 }).label('pada-N4').lines).toEqual(['N4', name]);
});

test('with the band out of view, each wedge carries its own code', () => {
  const scene = sceneOf(planOf(SQUARE, { northDeg: 17.5 }), { zoom: 6 });
  expect(scene.path('band-N')).toBeUndefined();
  const codes = shown(scene, 'pada').map(({ box }) => padaAt(scene.grid, toPlan(scene.camera, centreOf(box))));
  expect(codes).toEqual(PADA_CODES);
  expect(scene.label('north')).toBeDefined();
});

test("a square's Brahmasthan is drawn as its middle third", () => {
  expect(sceneOf(planOf(SQUARE), PAGE).path('brahmasthanWash')).toBe('M300 300L600 300L600 600L300 600Z');
});

test('the direction rays stop at the boundary, also across a recess', () => {
  const scene = sceneOf(planOf(U_SHAPE), {
    ...PAGE,
    viewport: { width: 1000, height: 900 },
    layers: { ...NONE, directions: true },
  });
  const rays = [...scene.path('boldDirection').matchAll(/M(\S+) (\S+?)L(\S+) ([^M]+)/g)].map((ray) =>
    ray.slice(1).map(Number),
  );
  expect(rays.length).toBeGreaterThan(8);
  const inRecess = ([x0, y0, x1, y1]) => Math.abs((x0 + x1) / 2 - 500) < 300 && (y0 + y1) / 2 < 700;
  expect(rays.filter(inRecess)).toEqual([]);
});

test('a selected pada shows its stretch, and the numbered corner that it is measured from', () => {
  const { path, label } = sceneOf(planOf([...SQUARE].reverse()), { ...PAGE, layers: NONE, selectedPada: 'E3' });
  expect(path('stretch')).toBe('M900 225L900 337.5');
  expect(path('corner')).toMatch(/^M900 0m/);
  expect(label('wall-2').lines).toEqual(['2']);
});

test('an open boundary is a line with no grid, and no door on the missing edge', () => {
  const plan = planOf(SQUARE, { doors: [doorOn(0, 0.1, 0.2), doorOn(3, 0.1, 0.2, 2)] });
  const { path, shapes } = sceneOf(plan, { ...PAGE, closed: false, grid: null });
  expect(path('boundary')).toBe('M0 0L900 0L900 900L0 900');
  expect(path('door')).toBe('M90 0L180 0');
  expect(shapes.map(({ key }) => key)).toEqual(['boundaryCasing', 'boundary', 'doorCasing', 'door']);
  const empty = { ...PAGE, plan: planOf([]), closed: false, grid: null, layers: ALL, words: wordsFor('en') };
  expect(buildScene(empty)).toEqual({ shapes: [], labels: [] });
});

test('details read as their category when unlabelled, and long labels are cut', () => {
  const details = [detailOf('toilet', ring(100, 100)), detailOf('other', ring(700, 700), 'Very long '.repeat(6))];
  const plan = planOf(SQUARE, { details, exclusions: [exclusionOf(rectangle(600, 100, 200, 200))] });
  const scene = sceneOf(plan, { ...PAGE, language: 'hi', layers: NONE });
  expect(shown(scene, 'detail').map(({ lines }) => lines[0])).toEqual(['शौचालय 1', 'Very long Ve…']);
  expect(scene.label('exclusion-Shaft').lines).toEqual(['Shaft']);
  expect(scene.path('exclusionHatch')).toBeDefined();
});

test('the legend explains only what is drawn, and tells the two centres apart', () => {
  const plan = planOf(L_SHAPE, { doors: [doorOn(0, 0.1, 0.2)] });
  const legend = legendOf({ plan, layers: { ...NONE, brahmasthan: true }, words: wordsFor('en') });
  expect(legend.map(({ text }) => text)).toEqual([
    'Boundary',
    'Centre of the floor area',
    'Brahmasthan, at the rectangle’s centre',
    'Door',
  ]);
  expect(legend.every(({ shapes }) => shapes.length > 0)).toBe(true);
});

test('a grid that is being moved keeps its lines, its four quarters and its doors’ padas', () => {
  const plan = planOf(SQUARE, { doors: [doorOn(0, 0.28, 0.34)] });
  const [resting, moving] = [sceneOf(plan), sceneOf(plan, { moving: true })];
  const keys = (kind) => shown(moving, kind).map(({ key }) => key);
  expect(keys('pada')).toEqual(['pada-N3']);
  expect(keys('direction')).toEqual(['direction-N', 'direction-E', 'direction-S', 'direction-W']);
  expect(moving.shapes).toEqual(resting.shapes);
});

test('the page beyond the grid is faded, unless the whole page is asked for', () => {
  expect(sceneOf(planOf(SQUARE)).path('veil')).toBeDefined();
  expect(sceneOf(planOf(SQUARE), { wholePage: true }).path('veil')).toBeUndefined();
});

test('the Brahmasthan’s label keeps off a room where it can', () => {
  const middleOfLabel = (...details) => centreOf(sceneOf(planOf(SQUARE, { details }), PAGE).label('brahmasthan').box).y;
  expect(middleOfLabel()).toBeGreaterThan(450);
  expect(middleOfLabel(detailOf('toilet', rectangle(400, 460, 100, 120), 'WC'))).toBeLessThan(450);
});
