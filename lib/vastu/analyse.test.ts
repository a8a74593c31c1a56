import {
  detailOf,
  doorOn,
  exclusionOf,
  planOf,
  rectangle,
  ring,
  starOf,
  L_SHAPE,
  SQUARE,
  U_SHAPE,
} from '@/testing/sample-plans';

import { analysePlan } from './analyse';
import { analysisJson } from './analysis-json';
import { northFromFacing, outwardAngle } from './facing';
import { directionAt } from './grid';
import { padaAfter } from './names';

const codesOf = (plan) => analysePlan(plan).warnings.map(({ code }) => code);
const stretchesOf = (plan, wanted) =>
  analysePlan(plan)
    .padas.find(({ code }) => code === wanted)
    .stretches.map(({ wall, fromPx, toPx }) => [wall.number, ...[fromPx, toPx].map((px) => Number(px.toFixed(3)))]);

test('the Brahmasthan of a 900 px square is its central 300 px', () => {
  expect(analysePlan(planOf(SQUARE)).grid.brahmasthan).toEqual(rectangle(300, 300, 300, 300));
});

test('with north at 90, N is centred on the right-hand edge', () => {
  const analysis = analysePlan(planOf(SQUARE, { northDeg: 90 }));
  expect(directionAt(analysis.grid, { x: 900, y: 450 })).toBe('N');
  expect(analysisJson(analysis).sectors16[0]).toMatchObject({ name: 'N', startDeg: 78.75, endDeg: 101.25 });
});

test('a door on a line belongs to the clockwise pada, whatever the rounding', () => {
  const doors = [0, 1, 2, 3].map((edge) => doorOn(edge, 0.3, 0.7, edge));
  const hits = analysePlan(planOf(rectangle(0.1, 0.7, 333.3, 777.7), { doors })).doors;
  expect(hits.map(({ pada, onLine }) => onLine && pada)).toEqual(['N5', 'E5', 'S5', 'W5']);
});

test('a wall that runs along a ray lies in the clockwise pada alone', () => {
  const plan = planOf(ring(0, 0, 450, 0, 450, 100, 900, 100, 900, 900, 450, 900, 450, 800, 0, 800));
  expect(stretchesOf(plan, 'N4')).toEqual([[1, 337.5, 450]]);
  expect(stretchesOf(plan, 'N5')).toEqual([
    [2, 0, 100],
    [3, 0, 87.5],
  ]);
});

test('a centre on a wall is not outside, and divides that wall between two padas', () => {
  const points = ring(0, 0, 100, 0, 100, 200, 700, 200, 700, 0, 800, 0, 800, 400, 0, 400);
  const exclusions = [exclusionOf(rectangle(100, 200, 600, 200))];
  const plan = planOf(points, { exclusions, doors: [doorOn(2, 0.25, 0.5), doorOn(2, 0.4, 0.8, 2)] });
  const { grid, doors } = analysePlan(plan);
  expect([grid.centre.x, grid.centre.y]).toEqual([400, 200]);
  expect(codesOf(plan)).not.toContain('centre-outside');
  expect(stretchesOf(plan, 'W5')).toContainEqual([3, 0, 300]);
  expect(stretchesOf(plan, 'E5')).toContainEqual([3, 300, 600]);
  expect(doors[0].shares).toEqual([{ pada: 'W5', share: 1 }]);
  expect(Object.fromEntries(doors[1].shares.map(({ pada, share }) => [pada, share.toFixed(2)]))).toEqual({
    W5: '0.25',
    E5: '0.75',
  });
});

test('a pada may cover several walls, or none', () => {
  expect(stretchesOf(planOf(U_SHAPE), 'E2').map(([wall]) => wall)).toEqual([4, 6]);
  expect(stretchesOf(planOf(U_SHAPE), 'N4')).toEqual([]);
});

test('a point in the middle of a wall is no corner to measure from', () => {
  expect(stretchesOf(planOf(ring(300, 0, 600, 0, 900, 0, 900, 900, 0, 900, 0, 0)), 'N3')).toEqual([[1, 225, 337.5]]);
});

test('a round boundary, which has no corners, still has all its wall', () => {
  const { padas32 } = analysisJson(analysePlan(planOf(starOf(Array(500).fill(1000)))));
  expect(padas32.reduce((sum, { wallPx }) => sum + wallPx, 0)).toBeCloseTo(2000 * Math.PI, 0);
});

test.each([
  ['a wall that bows in by under 2% of the diagonal', ring(0, 0, 450, 24, 900, 0, 900, 900, 0, 900), []],
  ['a wall that bows in by more', ring(0, 0, 450, 27, 900, 0, 900, 900, 0, 900), ['irregular-shape']],
  ['a thin strip', rectangle(0, 0, 2000, 20), []],
  ['an L', L_SHAPE, ['irregular-shape']],
])('the warnings of %s', (_, points, codes) => {
  expect(codesOf(planOf(points))).toEqual(codes);
});

test('a pin or a room that only touches the Brahmasthan gives no warning, and one round it does', () => {
  const touching = [detailOf('toilet', ring(300, 400)), detailOf('stairs', rectangle(600, 600, 50, 50))];
  expect(codesOf(planOf(SQUARE, { details: touching }))).toEqual([]);
  expect(codesOf(planOf(SQUARE, { details: [detailOf('stairs', SQUARE)] }))).toEqual(['brahmasthan-stairs']);
});

test('a top wall facing 73° puts north at 287°, whichever way the points run', () => {
  expect(northFromFacing(SQUARE, 0, 73)).toBe(287);
  expect(northFromFacing([...SQUARE].reverse(), 2, 73)).toBe(287);
  expect(L_SHAPE.map((_, edge) => outwardAngle(L_SHAPE, edge))).toEqual([0, 90, 0, 90, 180, 270]);
});

test('the padas make a ring', () => {
  expect([padaAfter('N1', -1), padaAfter('W8', 1), padaAfter('N8', 1)]).toEqual(['W8', 'N1', 'E1']);
});
