import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { analysePlan } from './analyse';
import { analysisJson } from './analysis-json';
import { DIRECTIONS, PADA_CODES } from './names';

// The expected values were computed independently, with GEOS.
const cases = ['rectangle', 'equal-angle'].flatMap((padaMethod) =>
  readFileSync(join(__dirname, `fixtures/${padaMethod}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map((each) => ({ ...each, plan: { ...each.plan, padaMethod } })),
);

const worstGap = (got, wanted) => Math.max(...wanted.map((value, i) => Math.abs(got[i] - value)));
const worstTurn = (got, wanted) =>
  Math.max(...wanted.map((value, i) => Math.abs(((got[i] - value + 900) % 360) - 180)));
const pluck = (items, field) => items.map((item) => item[field]);
const coordinates = (points) => points.flatMap(({ x, y }) => [x, y]);
const codeOf = ({ side, index }) => side + index;

test.each(cases)('$name, by $plan.padaMethod', ({ plan, expected }) => {
  const got = analysisJson(analysePlan(plan));
  const areaSlack = pluck(expected.padas, 'area').reduce((sum, area) => sum + area) * 1e-4;

  expect(worstGap(coordinates([got.centre]), expected.centre)).toBeLessThan(0.01);
  expect(worstGap(coordinates(got.brahmasthan), expected.brahmasthan.flat())).toBeLessThan(0.01);
  expect([...got.warningCodes].sort()).toEqual(expected.warnings);
  expect(got.warnings).toHaveLength(expected.warnings.length);

  const edges = (offset) => DIRECTIONS.map((_, i) => plan.northDeg + 22.5 * i + offset);
  expect(pluck(got.sectors16, 'name')).toEqual(DIRECTIONS);
  expect(worstTurn(pluck(got.sectors16, 'startDeg'), edges(-11.25))).toBeLessThan(0.01);
  expect(worstTurn(pluck(got.sectors16, 'endDeg'), edges(11.25))).toBeLessThan(0.01);
  expect(worstGap(pluck(got.sectors16, 'areaPx'), expected.sectorAreas)).toBeLessThan(areaSlack);

  const wedges = expected.marks.flatMap((mark, i) => [...expected.centre, ...mark, ...expected.marks[(i + 1) % 32]]);
  expect(got.padas32.map(codeOf)).toEqual(PADA_CODES);
  expect(
    worstGap(coordinates(got.padas32.flatMap(({ polygon }) => [polygon[0], polygon[1], polygon.at(-1)])), wedges),
  ).toBeLessThan(0.01);
  expect(worstTurn(pluck(got.padas32, 'startBearingDeg'), pluck(expected.padas, 'start'))).toBeLessThan(0.01);
  expect(worstGap(pluck(got.padas32, 'areaPx'), pluck(expected.padas, 'area'))).toBeLessThan(areaSlack);
  expect(worstGap(pluck(got.padas32, 'wallPx'), pluck(expected.padas, 'wall'))).toBeLessThan(0.5);

  expect(Object.fromEntries(got.detailHits.map((hit) => [hit.detailId, hit.direction]))).toEqual(expected.details);
  for (const [id, { directions, brahmasthan }] of Object.entries(expected.rooms)) {
    const { shares, brahmasthanShare } = got.detailHits.find(({ detailId }) => detailId === id);
    const gotShares = DIRECTIONS.map((name) => shares.find(({ direction }) => direction === name)?.share ?? 0);
    const wanted = DIRECTIONS.map((name) => directions[name] ?? 0);
    expect(worstGap([brahmasthanShare, ...gotShares], [brahmasthan, ...wanted])).toBeLessThan(0.001);
  }
  expected.doors.forEach(({ id, direction, pada, chakra, rectangle, slack, shares }, i) => {
    const hit = got.doorHits[i];
    expect([hit.doorId, hit.direction, hit.padaSide + hit.padaIndex]).toEqual([id, direction, pada]);
    expect([hit.chakraPada, hit.rectanglePada].map(codeOf)).toEqual([chakra, rectangle]);
    expect([hit.northSlackDeg.anticlockwise, hit.northSlackDeg.clockwise]).toEqual(slack);
    const gotShares = PADA_CODES.map((code) => hit.shares.find((part) => codeOf(part) === code)?.share ?? 0);
    const wanted = PADA_CODES.map((code) => shares[code] ?? 0);
    expect(worstGap(gotShares, wanted)).toBeLessThan(0.001);
  });
});
