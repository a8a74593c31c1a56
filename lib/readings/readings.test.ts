import { assert, constantFrom, property } from 'fast-check';

import { wordsFor } from '@/lib/i18n';
import { analysePlan } from '@/lib/vastu/analyse';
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
} from '@/testing/sample-plans';

import { readingsOf } from './readings';

/** Makes the 900 px square 30 ft wide. */
const THIRTY_FEET = (30 * 0.3048) / 900;

function read(plan, { language = 'en', unit = 'feet', scale = null, northSet = true } = {}) {
  const project = { northSet, scaleMetresPerPx: scale };
  return readingsOf({ project, analysis: analysePlan(plan), words: wordsFor(language), unit });
}

const padaOf = (readings, wanted) => readings.padas.find(({ code }) => code === wanted);

test('no stretch of wall is so short that its two ends read the same', () => {
  const noStretchIsEmpty = property(anyPlan, (plan) => {
    for (const { span } of read(plan).padas.flatMap(({ stretches }) => stretches))
      expect(span).not.toMatch(/^(\S+) to \1 /);
  });
  assert(noStretchIsEmpty, { seed: 7, numRuns: 100 });
});

test('a door on a line says so, with its shares and how far north may move', () => {
  expect(read(planOf(SQUARE, { doors: [doorOn(0, 0.45, 0.55)] })).doors[0]).toMatchObject({
    label: 'Door 1',
    directionName: 'North',
    sideName: 'North side',
    pada: 'N5',
    padaName: 'Soma',
    onLine: 'On the N4/N5 line',
    shares: 'N4 50%, N5 50%',
    northRange: 'N5 for north 346.0° to 0.0°',
    closeTo: 'Close to N4',
    chakra: null,
  });
});

test("the chakra's pada is given only where it differs, and 'close to' only under 3°", () => {
  const plot = planOf(rectangle(0, 0, 300, 600), { doors: [doorOn(0, 0.05, 0.15)] });
  expect(read(plot).doors[0]).toMatchObject({ pada: 'N1', chakra: 'Equal-angle chakra: N3', onLine: null });
  expect(read(planOf(SQUARE, { northDeg: 45, doors: [doorOn(0, 0.2, 0.3)] })).doors[0]).toMatchObject({
    shares: 'W6 100%',
    northRange: 'W6 for north 36.9° to 49.3°',
    closeTo: null,
  });
});

test('a pada reads in feet, in metres, or in shares without a scale', () => {
  const plan = planOf(SQUARE, { doors: [doorOn(0, 0.3, 0.4)], details: [detailOf('kitchen', ring(400, 100))] });
  expect(padaOf(read(plan, { scale: THIRTY_FEET }), 'N4')).toMatchObject({
    name: 'Bhallata',
    bearings: '346.0° to 0.0°',
    area: '28.1 sq ft',
    share: '3.1%',
    doors: ['Door 1 (25%)'],
    details: ['Kitchen 1'],
    stretches: [{ wall: 'Wall 1, facing N', span: `11'3" to 15'0" from its W corner` }],
  });
  expect(padaOf(read(plan, { scale: 0.01, unit: 'metres' }), 'S3')).toMatchObject({
    area: '2.53 sq m',
    stretches: [{ wall: 'Wall 3, facing S', span: '2.25 m to 3.38 m from its E corner' }],
  });
  expect(padaOf(read(plan), 'N4')).toMatchObject({
    area: null,
    stretches: [{ span: '37.5% to 50% of its length from its W corner' }],
  });
  expect([read(plan, { scale: THIRTY_FEET }).floorArea, read(plan).floorArea]).toEqual(['900 sq ft', null]);
});

test('north reads as an angle only once it is set', () => {
  const plan = planOf(SQUARE, { northDeg: 17.5 });
  expect(read(plan)).toMatchObject({ northAngle: '17.5°', north: expect.stringContaining('17.5°') });
  expect(read(plan, { northSet: false })).toMatchObject({
    northAngle: null,
    north: 'North not set: top of the page assumed',
  });
  expect(read(plan).directions[0]).toMatchObject({ code: 'N', name: 'North', bearings: '348.75° to 11.25°' });
});

test("warnings name their causes, and leave users' text as it was typed", () => {
  const plan = planOf(L_SHAPE, {
    exclusions: [exclusionOf(rectangle(400, 450, 50, 50), '{{more}} $t(doors) <b>')],
    details: [1, 2, 3, 4, 5, 6, 7].map((i) => detailOf('toilet', ring(400 + i, 500), i > 1 ? `WC ${i}` : '')),
  });
  expect(read(plan).warnings).toEqual([
    'Irregular shape: grid is fitted to bounding rectangle',
    'An exclusion overlaps the Brahmasthan: {{more}} $t(doors) <b>',
    'A toilet overlaps the Brahmasthan: Toilet 1, WC 2, WC 3, WC 4, WC 5 and 2 more',
  ]);
});

test('a detail at the very centre is in no zone', () => {
  const readings = read(planOf(SQUARE, { details: [detailOf('other', rectangle(400, 400, 100, 100), 'Hall')] }));
  expect(readings.details[0]).toMatchObject({ direction: null, pada: null, directionName: 'At the centre' });
  expect(readings.padas.flatMap(({ details }) => details)).toEqual([]);
});

test('Devanagari keeps the Latin codes and digits', () => {
  const readings = read(planOf(SQUARE, { doors: [doorOn(2, 0.4, 0.45)] }), { language: 'hi', scale: THIRTY_FEET });
  expect(readings.doors[0]).toMatchObject({ pada: 'S4', padaName: 'गृहक्षत', directionName: 'दक्षिण' });
  expect(padaOf(readings, 'W8')).toMatchObject({ name: 'पापयक्ष्मा', area: '28.1 वर्ग फ़ुट' });
});

test("shares sum to 100%, and no reading has a gap, a pixel or a glyph that the reports' font lacks", () => {
  const check = (plan, language, scale) => {
    const readings = read(plan, { language, scale });
    for (const { shareParts } of readings.doors)
      expect(shareParts.reduce((sum, { percent }) => sum + percent, 0)).toBe(100);
    expect(JSON.stringify(readings)).not.toMatch(/NaN|undefined|\{\{|px|[^ -~°\u0900-\u097f]/);
  };
  assert(property(anyPlan, constantFrom('en', 'hi'), constantFrom(null, 0.01), check), { seed: 32, numRuns: 40 });
});
