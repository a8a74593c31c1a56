import * as fc from 'fast-check';

import { polygonFault } from '@/lib/geometry/polygon';

import { detectBoundary } from './detect-boundary';
import { detect, drawn, wrongCorners } from './testing/detect-sheet';
import {
  BLACK,
  box,
  drawDimensions,
  drawDoorSwing,
  drawFlat,
  drawFrame,
  drawOpenDoors,
  FLAT,
  path,
  Sheet,
  WHITE,
} from './testing/sheet';

const ZOOMED = { top: true, right: true, bottom: true, left: true };

describe('finds the corners of a flat', () => {
  test.each([0, 3, 17.5, 45, 71])('turned by %d° on a framed sheet', (tilt) => {
    expect(wrongCorners(drawn((sheet) => (sheet.tilt = tilt), drawFrame, drawFlat))).toEqual([]);
  });

  test.each([
    ['open doorways', drawOpenDoors],
    ['a door that swings out', drawDoorSwing],
    ['dimension lines that touch the walls', drawDimensions],
    [
      'a roof line',
      (sheet) => sheet.line(path(200, 140, 480, 140, 480, 250, 600, 250, 600, 460, 200, 460, 200, 140, 222, 162)),
    ],
    ['a banner', (sheet) => sheet.fill(box(30, 20, 770, 100), [20, 70, 140])],
    ['a key plan', (sheet) => sheet.line(box(650, 470, 760, 560), 4, BLACK)],
  ])('with %s', (_, extra) => expect(wrongCorners(drawn(drawFlat, extra))).toEqual([]));

  test.each([
    ['a dark page', [30, 36, 44], WHITE, undefined],
    ['yellow paper', [240, 230, 20], BLACK, undefined],
    ['a beige page, with white walls', [245, 225, 200], WHITE, [150, 110, 70]],
    ['a transparent page', [0, 0, 0, 0], BLACK, undefined],
  ])('on %s', (_, paper, wall, floor) => {
    const sheet = new Sheet(paper);
    drawFlat(sheet, wall, floor);
    expect(wrongCorners(sheet)).toEqual([]);
  });
});

test('keeps a recess between two wings', () => {
  const wings = path(200, 150, 350, 150, 350, 280, 430, 280, 430, 150, 600, 150, 600, 450, 200, 450);
  const sheet = drawn((page) => page.fill(wings, BLACK));
  sheet.fill(path(208, 158, 342, 158, 342, 288, 438, 288, 438, 158, 592, 158, 592, 442, 208, 442), WHITE);
  expect(wrongCorners(sheet, wings)).toEqual([]);
});

test('takes in a balcony that has only a thin railing', () => {
  const sheet = drawn(drawFlat, (page) => page.line(path(300, 440, 300, 500, 450, 500, 450, 440)));
  expect(wrongCorners(sheet, [...FLAT, ...path(300, 440, 300, 500, 450, 500, 450, 440)])).toEqual([]);
});

test.each([
  ['a blank page', () => {}],
  ['an empty frame', drawFrame],
  ['walls that enclose nothing', (sheet) => sheet.line(path(200, 100, 200, 450, 650, 450), 6, BLACK)],
])('finds nothing on %s', (_, draw) => expect(detect(drawn(draw))).toBeNull());

describe('in a zoomed view', () => {
  test('refuses a plan that the view cuts, though some rooms are whole', () => {
    const sheet = drawn((page) => {
      page.line(box(300, 150, 900, 450), 8, BLACK);
      page.line(path(550, 150, 550, 450), 8, BLACK);
    });
    expect(detect(sheet, ZOOMED)).toBeNull();
    expect(detect(sheet, { ...ZOOMED, right: false })).not.toBeNull();
  });

  test('ignores a larger neighbour that the view cuts', () => {
    const sheet = drawn(drawFlat, (page) => page.line(box(-50, -50, 150, 650), 24, BLACK));
    expect(wrongCorners(sheet, FLAT, ZOOMED)).toEqual([]);
  });

  test('lets a grid line run out of view', () => {
    expect(
      wrongCorners(
        drawn(drawFlat, (page) => page.line(path(0, 350, 800, 350))),
        FLAT,
        ZOOMED,
      ),
    ).toEqual([]);
  });
});

test('reports progress that only rises, within 0 to 1', () => {
  const steps = [...detectBoundary(drawn(drawFlat).pixels)];
  expect(steps.length).toBeGreaterThan(20);
  expect([0, ...steps, 1]).toEqual([0, ...steps, 1].sort((a, b) => a - b));
});

test('any scribble, on a page of any shape, gives a simple polygon or nothing', () => {
  const corner = fc.tuple(fc.integer({ min: -50, max: 850 }), fc.integer({ min: -50, max: 650 }));
  const side = fc.integer({ min: 1, max: 300 });
  const scribble = fc.uniqueArray(corner, { minLength: 2, maxLength: 12, selector: String });
  fc.assert(
    fc.property(side, side, scribble, (width, height, corners) => {
      const sheet = new Sheet(WHITE, { width, height });
      sheet.line(corners, 12, BLACK);
      const outline = detect(sheet);
      expect(outline && polygonFault(outline)).toBeNull();
    }),
    { seed: 6, numRuns: 30 },
  );
});
