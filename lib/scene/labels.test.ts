import { assert, boolean, constantFrom, oneof, option, property, record } from 'fast-check';

import { boxesMeet, centreOf } from '@/lib/geometry/box';
import { toPlan, toScreen } from '@/lib/geometry/camera';
import { meetsBox } from '@/lib/geometry/clip';
import { distance } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';
import { distanceToSegment, segmentsAlong } from '@/lib/geometry/segment';
import { directionAt, padaAt } from '@/lib/vastu/grid';
import { DIRECTIONS, PADA_CODES } from '@/lib/vastu/names';
import {
  anyBetween,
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
import { linesIn, NO_LAYERS, PHONE, sceneOf, SMALL_PHONE, UNZOOMED } from '@/testing/scenes';

import { pickedAt } from './picked-at';

const RUNS = { seed: 32, numRuns: 150 };
const PLOT = rectangle(0, 0, 600, 1200);
const SUMMARY = { forward: ['directions', 'brahmasthan'] };

const anyHighlight = oneof(
  constantFrom(...PADA_CODES).map((code) => ({ kind: 'pada', code })),
  constantFrom(...DIRECTIONS).map((code) => ({ kind: 'direction', code })),
);
const anyShown = record({
  forward: constantFrom(['padas'], ['directions'], ['directions', 'padas', 'brahmasthan']),
  highlight: option(anyHighlight),
  wallNumbers: boolean(),
});
const anyView = record({
  viewport: constantFrom(SMALL_PHONE, PHONE, { width: 540, height: 620 }),
  language: constantFrom('en', 'hi'),
  zoom: constantFrom(0.2, 1, 1, 1.3, 2, 4, 40),
  u: anyBetween(0, 1),
  v: anyBetween(0, 1),
  layers: record({ directions: boolean(), padas: boolean(), brahmasthan: boolean() }),
  shown: option(anyShown, { nil: undefined }),
});

/** Where the label's leader starts, if it has one. */
function leaderStart({ shapes }, { box }) {
  const leaders = shapes.filter(({ key }) => key.startsWith('leader')).flatMap(({ d }) => linesIn(d));
  return leaders.find(([, end]) => distance(end, centreOf(box)) < 0.1)?.[0];
}

const linesOf = ({ camera }, { path }) => segmentsAlong(path.map((point) => toScreen(camera, point)));
const gapTo = (scene, parts, point) =>
  Math.min(...parts.flatMap((part) => linesOf(scene, part)).map((line) => distanceToSegment(line, point)));

test('labels are on screen and clear of each other and of buttons; keys are unique; paths are finite and near', () => {
  const check = (plan, view, wholeRectangle) => {
    const { width, height } = view.viewport;
    const reserved = [{ x: width - 52, y: height - 52, width: 44, height: 44 }];
    const shown = view.shown && { ...view.shown, wholeRectangle };
    const { labels, shapes } = sceneOf(plan, { ...view, shown, reserved, overdraw: 100 });
    const boxes = labels.map(({ box }) => box);
    const onScreen = (box) => box.x >= 0 && box.y >= 0 && box.x + box.width <= width && box.y + box.height <= height;
    expect(labels.filter(({ box, fontSize }) => !onScreen(box) || fontSize < 12)).toEqual([]);
    expect(
      boxes.filter((box, i) => [...reserved, ...boxes.slice(0, i)].some((other) => boxesMeet(box, other))),
    ).toEqual([]);
    for (const items of [labels, shapes]) expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
    const data = shapes.map(({ d }) => d).join('');
    expect(data).not.toMatch(/NaN|Infinity|undefined/);
    expect(data.match(/-?[\d.]+/g)?.filter((number) => Math.abs(number) > 750) ?? []).toEqual([]);
  };
  assert(property(anyPlan, anyView, boolean(), check), RUNS);
});

test('a label stands in or by what it names, or has a leader from there', () => {
  const check = (plan, view) => {
    const scene = sceneOf(plan, view);
    const { grid, perimeter } = scene.analysis;
    const onPlan = (point) => toPlan(scene.camera, point);
    for (const { key, box } of scene.labelsOf('direction'))
      expect(`direction-${directionAt(grid, onPlan(centreOf(box)))}`).toBe(key);

    for (const label of scene.labelsOf('pada')) {
      const own = perimeter.stretches.filter(({ pada }) => pada === label.lines[0]);
      const [start, middle] = [leaderStart(scene, label), centreOf(label.box)];
      const isByItsWall = gapTo(scene, own, middle) < 6 + Math.hypot(label.box.width, label.box.height) / 2;
      if (start) expect(gapTo(scene, own, start)).toBeLessThan(0.1);
      else if (!isByItsWall) expect(padaAt(grid, onPlan(middle))).toBe(label.lines[0]);
    }

    for (const label of scene.labelsOf('wall')) {
      const from = leaderStart(scene, label) ?? centreOf(label.box);
      const own = gapTo(scene, [perimeter.walls[label.lines[0] - 1]], from);
      expect(own).toBeLessThan(gapTo(scene, perimeter.walls, from) + 0.1);
      const lines = perimeter.walls.flatMap((wall) => linesOf(scene, wall));
      expect(lines.filter((line) => meetsBox(line, label.box))).toEqual([]);
    }

    for (const { id, points } of plan.details.filter(({ kind }) => kind === 'room')) {
      const label = scene.label(`detail-${id}`);
      if (label) expect(containsPoint(points, onPlan(leaderStart(scene, label) ?? centreOf(label.box)))).toBe(true);
    }
  };
  assert(property(anyPlan, anyView, check), RUNS);
});

test('a framed floor always labels its doors’ padas and the highlighted one', () => {
  const check = (plan, code) => {
    const scene = sceneOf(plan, { shown: { highlight: { kind: 'pada', code } } });
    const wanted = [...scene.presentation.setOut.map(({ stretch }) => stretch), ...scene.analysis.doors];
    expect(wanted.filter(({ pada }) => !scene.label(`pada-${pada}`))).toEqual([]);
  };
  assert(property(anyPlan, constantFrom(...PADA_CODES), check), { ...RUNS, numRuns: 80 });
});

test.each([
  ['square', SQUARE],
  ['L', L_SHAPE],
  ['30×60 plot', PLOT],
])(
  'a %s names all 16 directions on the smallest screen, and all 32 padas on a usual one, at any north',
  (_, points) => {
    for (let northDeg = 0; northDeg < 360; northDeg += 17.5) {
      const missing = (scene, kind, codes) => codes.filter((code) => !scene.label(`${kind}-${code}`));
      const directions = ['en', 'hi'].flatMap((language) => {
        const scene = sceneOf(planOf(points, { northDeg }), { viewport: SMALL_PHONE, language, shown: SUMMARY });
        return missing(scene, 'direction', DIRECTIONS);
      });
      const padas = ['rectangle', 'equal-angle'].flatMap((padaMethod) =>
        missing(sceneOf(planOf(points, { northDeg, padaMethod }), { shown: {} }), 'pada', PADA_CODES),
      );
      expect({ northDeg, missing: [...directions, ...padas] }).toEqual({ northDeg, missing: [] });
    }
  },
);

test.each([
  ['en', 'Bhallata'],
  ['hi', 'भल्लाट'],
])('zooming in adds the names (%s)', (language, name) => {
  expect(sceneOf(planOf(SQUARE), { language, zoom: 3, v: 0.05 }).label('pada-N4').lines).toEqual(['N4', name]);
});

test('with the wall out of view, each wedge carries its own code', () => {
  const scene = sceneOf(planOf(SQUARE, { northDeg: 17.5 }), { zoom: 6 });
  const codes = scene.labelsOf('pada').map(({ box }) => padaAt(scene.grid, toPlan(scene.camera, centreOf(box))));
  expect(codes).toEqual(PADA_CODES);
  expect(scene.label('north')).toBeDefined();
});

test('the whole rectangle labels the padas that have no wall too', () => {
  expect(sceneOf(planOf(U_SHAPE), { shown: {} }).label('pada-N4')).toBeUndefined();
  const whole = sceneOf(planOf(U_SHAPE), { shown: { wholeRectangle: true } });
  expect([whole.labelsOf('pada').length, linesIn(whole.path('rectangle')).length > 0]).toEqual([32, true]);
});

test('a room too small for its name shows its number, unless it is highlighted, walls are numbered, or no list is near', () => {
  const details = [detailOf('bedroom', rectangle(0, 0, 500, 400)), detailOf('toilet', rectangle(150, 150, 90, 120))];
  const said = (shown) => {
    const scene = sceneOf(planOf(SQUARE, { details }), { shown });
    return details
      .map(({ id }) => scene.label(`detail-${id}`))
      .map((each) => [...each.lines, !!leaderStart(scene, each)]);
  };
  const bedroom = ['Bedroom 1', false];
  expect(said(SUMMARY)).toEqual([bedroom, ['2', false]]);
  expect(said({ ...SUMMARY, highlight: { kind: 'detail', id: details[1].id } })).toEqual([bedroom, ['Toilet 1', true]]);
  const { label } = sceneOf(planOf(SQUARE, { details }), { shown: { highlight: { kind: 'pada', code: 'N4' } } });
  expect([label('wall-1').lines, label(`detail-${details[1].id}`)]).toEqual([['1'], undefined]);
  expect(said(undefined)).toEqual([bedroom, ['Toilet 1', true]]);
});

test('details read as their category when unlabelled, and long labels are cut', () => {
  const details = [detailOf('toilet', ring(100, 100)), detailOf('other', ring(700, 700), 'Very long '.repeat(6))];
  const plan = planOf(SQUARE, { details, exclusions: [exclusionOf(rectangle(600, 100, 200, 200))] });
  const scene = sceneOf(plan, { ...UNZOOMED, language: 'hi', layers: NO_LAYERS });
  expect(scene.labelsOf('detail').map(({ lines }) => lines[0])).toEqual(['शौचालय 1', 'Very long Very…']);
  expect(scene.label('exclusion-Shaft').lines).toEqual(['Shaft']);
});

test('the Brahmasthan’s label keeps off a room, or has a leader from its cross', () => {
  const placed = (room) => {
    const scene = sceneOf(planOf(SQUARE, { details: [detailOf('other', room)] }), { ...UNZOOMED, shown: SUMMARY });
    const label = scene.label('brahmasthan');
    return leaderStart(scene, label) ?? containsPoint(room, centreOf(label.box));
  };
  expect(placed(rectangle(300, 400, 300, 200))).toBe(false);
  expect(placed(rectangle(100, 100, 700, 600))).toEqual({ x: 450, y: 450 });
});

test('a tap picks what a label names, or else the first kind that lies under it', () => {
  const room = detailOf('kitchen', rectangle(600, 0, 300, 300));
  const scene = sceneOf(planOf(L_SHAPE, { northDeg: 17.5, doors: [doorOn(4, 0.4, 0.5)], details: [room] }), {
    shown: {},
  });
  const pick = (at, ...kinds) => pickedAt(at, scene, scene.analysis, kinds);
  for (const { box, lines } of scene.labelsOf('pada'))
    expect(pick(toPlan(scene.camera, centreOf(box)), 'direction', 'pada')).toEqual({ kind: 'pada', code: lines[0] });
  expect(pick({ x: 620, y: 20 }, 'detail', 'direction')).toEqual({ kind: 'detail', id: room.id });
  expect(pick({ x: 150, y: 530 }, 'detail', 'direction')).toEqual({ kind: 'direction', code: 'WSW' });
  expect(pick({ x: 150, y: 530 }, 'detail')).toBeNull();
});
