import { assert, constantFrom, property } from 'fast-check';

import { pathBetween } from '@/lib/geometry/path';
import { between } from '@/lib/geometry/point';
import { wordsFor } from '@/lib/i18n';
import { analysePlan } from '@/lib/vastu/analyse';
import { padaAt } from '@/lib/vastu/grid';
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

import { readingsOf } from './readings';
import { unparted } from './shares';

/** Makes the 900 px square 30 ft wide. */
const THIRTY_FEET = (30 * 0.3048) / 900;

function read(plan, { language = 'en', unit = 'feet', scale = null, northSet = true, facing = null } = {}) {
  const project = { northSet, northFacingDeg: facing, scaleMetresPerPx: scale };
  return readingsOf({ project, analysis: analysePlan(plan), words: wordsFor(language), unit });
}

const padaOf = (readings, wanted) => readings.padas.find(({ code }) => code === wanted);

test('no stretch is so short that its two ends read the same, and the longest comes first', () => {
  const check = (plan) => {
    for (const { stretches } of read(plan).padas) {
      for (const { range } of stretches) expect(range).toMatch(/^\S+ to \S+ of the wall$/);
      const lengths = stretches.map(({ stretch }) => stretch.toPx - stretch.fromPx);
      expect(lengths).toEqual([...lengths].sort((a, b) => b - a));
    }
  };
  assert(property(anyPlan, check), { seed: 7, numRuns: 60 });
});

describe('a door', () => {
  test('on a line says so, with its shares, its place in its wall and how far north may move', () => {
    expect(read(planOf(SQUARE, { doors: [doorOn(0, 0.45, 0.55)] }), { scale: THIRTY_FEET }).doors[0]).toMatchObject({
      label: 'Door 1',
      headline: 'N5 Soma',
      zone: ['North (N) zone', 'side N, pada 5'],
      shares: { text: 'N4 50%, N5 50%' },
      facing: 'Its wall faces North (0.0°)',
      place: `Width 3'0", starting 13'6" from the left end, looking out`,
      closeTo: 'Close to N4',
      certainty: ['N5 for north 346.0° to 0.0°', 'On the N4/N5 line'],
    });
  });

  test('in a west-facing wall says so, though its pada is a northern one', () => {
    const points = ring(500, 0, 1000, 0, 1000, 900, 0, 900, 0, 400, 500, 400);
    const { pada, facing, place } = read(planOf(points, { doors: [doorOn(5, 0.7, 0.9)] })).doors[0];
    expect([pada, facing]).toEqual(['N4', 'Its wall faces West (270.0°)']);
    expect(place).toBe('Width 20% of the wall, starting 70% from the left end, looking out');
  });

  test('gives the other method’s pada only where it differs, and “close to” only under 3°', () => {
    const plot = planOf(rectangle(0, 0, 300, 600), { doors: [doorOn(0, 0.05, 0.15)] });
    const said = (plan) => read(plan).doors.flatMap(({ pada, certainty }) => [pada, ...certainty.slice(1)]);
    expect(said(plot)).toEqual(['N1', 'By the equal-angle chakra: N3']);
    expect(said({ ...plot, padaMethod: 'equal-angle' })).toEqual(['N3', 'By the rectangle: N1']);
    expect(read(planOf(SQUARE, { northDeg: 45, doors: [doorOn(0, 0.2, 0.3)] })).doors[0]).toMatchObject({
      certainty: ['W6 for north 36.9° to 49.3°'],
      closeTo: null,
    });
  });

  test('whose middle is the very centre has no pada', () => {
    const points = ring(0, 0, 100, 0, 100, 200, 700, 200, 700, 0, 800, 0, 800, 400, 0, 400);
    const plan = planOf(points, {
      exclusions: [exclusionOf(rectangle(100, 200, 600, 200))],
      doors: [doorOn(2, 0.4, 0.6)],
    });
    expect(read(plan).doors[0]).toMatchObject({ pada: null, headline: 'At the centre', certainty: [] });
  });
});

describe('a pada’s card', () => {
  const movesOf = (door, code, options = { scale: THIRTY_FEET }) =>
    padaOf(read(planOf(SQUARE, { doors: [door] }), options), code).stretches.flatMap(({ moves }) => moves);

  test.each([
    [doorOn(0, 0.3, 0.375), 'N4', `Door 1 fits if moved 2'3" to 3'9" to the right`],
    [doorOn(0, 0.3, 0.375), 'N1', `Door 1 fits if moved 7'6" to 9'0" to the left`],
    [doorOn(0, 0.3, 0.375), 'N3', 'Door 1 lies wholly in this stretch'],
    [doorOn(2, 0.3, 0.5), 'S1', 'Door 1 is wider than this stretch'],
    [doorOn(0, 0.25, 0.375), 'N4', `Door 1 fits if moved 3'9" to the right`],
    [doorOn(0, 0.2505, 0.3754), 'N4', 'Door 1 is as wide as this stretch, with nothing to spare'],
  ])('says what would put a door in it: %#', (door, code, text) => {
    expect(movesOf(door, code)).toEqual([text]);
  });

  test('speaks only of doors in its own walls, and in shares of the wall without a scale', () => {
    expect(movesOf(doorOn(0, 0.3, 0.375), 'E4')).toEqual([]);
    expect(movesOf(doorOn(0, 0.3, 0.375), 'N4', {})).toEqual([
      'Door 1 fits if moved 7.5% to 12.5% of the wall to the right',
    ]);
  });

  test('a door that is moved as it says, by either end of the range, lies wholly in that pada', () => {
    const METRES_PER_PX = 0.0113;
    const pxIn = (text, wall) =>
      [...text.matchAll(/(\d+)'([\d.]+)"|([\d.]+) m\b|([\d.]+)%/g)].map(([, feet, inches, metres, percent]) =>
        percent ? (percent / 100) * wall.lengthPx : (metres ?? (12 * feet + +inches) * 0.0254) / METRES_PER_PX,
      );
    let checked = 0;
    const check = (wide, [unit, scale]) => {
      const plan = { ...wide, doors: wide.doors.map((door) => ({ ...door, t1: door.t0 + (door.t1 - door.t0) / 5 })) };
      const { grid, perimeter } = analysePlan(plan);
      for (const { code, stretches } of read(plan, { unit, scale }).padas) {
        for (const move of stretches.flatMap(({ moves }) => moves)) {
          const [, label, range, way] = /^(Door \d) fits if moved (.*) to the (left|right)$/.exec(move) ?? [];
          if (!label) continue;
          const { wall, fromPx, toPx } = perimeter.doors.find(({ door }) => door.label === label);
          for (const px of pxIn(range, wall).map((each) => (way === 'left' ? -each : each))) {
            expect([fromPx + px > -1e-3, toPx + px < wall.lengthPx + 1e-3]).toEqual([true, true]);
            const door = pathBetween(wall.path, fromPx + px, toPx + px);
            const ends = [between(door[0], door[1], 1e-3), between(door.at(-1), door.at(-2), 1e-3)];
            expect(ends.map((end) => padaAt(grid, end))).toEqual([code, code]);
            checked++;
          }
        }
      }
    };
    const tape = constantFrom(['feet', METRES_PER_PX], ['metres', METRES_PER_PX], ['feet', null]);
    assert(property(anyPlan, tape, check), { seed: 14, numRuns: 80 });
    expect(checked).toBeGreaterThan(500);
  });

  test('reads in feet, in metres, or in shares without a scale', () => {
    const plan = planOf(SQUARE, { doors: [doorOn(0, 0.3, 0.4)], details: [detailOf('kitchen', ring(400, 100))] });
    expect(padaOf(read(plan, { scale: THIRTY_FEET }), 'N4')).toMatchObject({
      name: 'Bhallata',
      bearings: '346.0° to 0.0°',
      area: '28.1 sq ft',
      share: '3.1%',
      doors: ['Door 1 (25%)'],
      details: ['Kitchen 1'],
      stretches: [{ wall: 'Wall 1, facing N', span: `11'3" to 15'0" from the left end, looking out` }],
    });
    expect(padaOf(read(plan, { scale: 0.01, unit: 'metres' }), 'S3')).toMatchObject({
      area: '2.53 sq m',
      stretches: [{ wall: 'Wall 3, facing S', range: '2.25 m to 3.38 m' }],
    });
    expect(padaOf(read(plan), 'N4')).toMatchObject({ area: null, stretches: [{ range: '37.5% to 50% of the wall' }] });
    expect([read(plan, { scale: THIRTY_FEET }).floorArea, read(plan).floorArea]).toEqual(['900 sq ft', null]);
    expect(padaOf(read({ ...plan, padaMethod: 'equal-angle' }), 'N4').bearings).toBe('348.75° to 0.00°');
  });
});

test('a room reads by its shares, whatever its category, and each direction lists what lies in it', () => {
  const details = [detailOf('bedroom', rectangle(500, 300, 400, 100), 'Guest room'), detailOf('water', ring(450, 400))];
  const readings = read(planOf(SQUARE, { details }), { scale: THIRTY_FEET });
  expect(readings.details).toMatchObject([
    { number: 1, kind: 'Bedroom', place: 'ENE 65%, NE 20%, E 10%, NNE 5%', brahmasthan: '25% in the Brahmasthan' },
    { number: 2, kind: null, place: 'North (N), N5 Soma', brahmasthan: 'In the Brahmasthan' },
  ]);
  expect(readings.directions.slice(0, 3).map(({ contents }) => contents)).toEqual([
    ['Water 1'],
    ['Guest room (5%)'],
    ['Guest room (20%)'],
  ]);
  expect(padaOf(readings, 'E3').details).toEqual(['Guest room (its middle)']);
  expect(readings.centre).toMatchObject({
    extent: '100 sq ft · 11.1% of the floor',
    contents: ['Guest room (25%)', 'Water 1'],
    remark: null,
  });
  expect(readings.mean.text).toBe('Mean 56.3 sq ft');
});

test.each([
  ['a tilted square', planOf(SQUARE, { northDeg: 45 }), '22.2%', /^It is more than a ninth/],
  ['an L', planOf(L_SHAPE), '11.9%', /more than a ninth of it, and its cross is off/],
  ['a U', planOf(U_SHAPE), '0%', /^Its cross is the rectangle’s middle/],
])('the centre of %s gives its share, and says why it is not the plain middle ninth', (_, plan, share, remark) => {
  expect(read(plan).centre).toMatchObject({ share, remark: expect.stringMatching(remark) });
});

test('a line of shares can break only after a comma', () => {
  expect(unparted('पू-उ-पू 62%, NE 38%')).toBe('पू-\u2060उ-\u2060पू\u00a062%, NE\u00a038%');
});

test('north reads as an angle only once it is set', () => {
  const plan = planOf(SQUARE, { northDeg: 17.5 });
  expect(read(plan)).toMatchObject({ northAngle: '17.5°', north: expect.stringContaining('17.5°') });
  expect(read(plan, { northSet: false })).toMatchObject({
    northAngle: null,
    north: 'North not set: top of the page assumed',
  });
  expect(read(plan, { facing: 342.5 }).north).toMatch(/17.5° .*, from a wall that faces 342.5°$/);
  expect(read(plan).directions[0]).toMatchObject({ code: 'N', name: 'North', bearings: '348.75° to 11.25°' });
});

test("warnings name their causes, and leave users' text as it was typed", () => {
  const plan = planOf(L_SHAPE, {
    exclusions: [exclusionOf(rectangle(400, 450, 50, 50), '{{more}} $t(doors) <b>')],
    details: [1, 2, 3, 4, 5, 6, 7].map((i) => detailOf('toilet', ring(400 + i, 500), i > 1 ? `WC ${i}` : '')),
  });
  expect(read(plan).warnings).toEqual([
    'An exclusion overlaps the Brahmasthan: {{more}} $t(doors) <b>',
    'A toilet overlaps the Brahmasthan: Toilet 1, WC 2, WC 3, WC 4, WC 5 and 2 more',
    'Irregular shape: grid is fitted to bounding rectangle',
  ]);
});

test('a pin at the very centre is in no zone', () => {
  const readings = read(planOf(SQUARE, { details: [detailOf('other', ring(450, 450), 'Hall')] }));
  expect(readings.details[0]).toMatchObject({ direction: null, pada: null, place: 'At the centre' });
  expect(readings.padas.flatMap(({ details }) => details)).toEqual([]);
});

test('Devanagari keeps the Latin codes and digits', () => {
  const readings = read(planOf(SQUARE, { doors: [doorOn(2, 0.4, 0.45)] }), { language: 'hi', scale: THIRTY_FEET });
  expect(readings.doors[0]).toMatchObject({ headline: 'S4 गृहक्षत', zone: ['दक्षिण (S) क्षेत्र', 'भुजा S, पद 4'] });
  expect(padaOf(readings, 'W8')).toMatchObject({ name: 'पापयक्ष्मा', area: '28.1 वर्ग फ़ुट' });
});

test("shares sum to 100%, and no reading has a gap, a pixel or a glyph that the reports' font lacks", () => {
  const check = (plan, language, scale) => {
    const readings = read(plan, { language, scale });
    for (const { shares } of [...readings.doors, ...readings.details].filter(({ shares }) => shares))
      expect(shares.parts.reduce((sum, { percent }) => sum + percent, 0)).toBe(100);
    expect(JSON.stringify(readings)).not.toMatch(/NaN|undefined|\{\{|px|[^ -~°·’\u0900-\u097f]/);
  };
  assert(property(anyPlan, constantFrom('en', 'hi'), constantFrom(null, 0.01), check), { seed: 32, numRuns: 40 });
});
