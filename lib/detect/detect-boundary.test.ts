import * as fc from 'fast-check';

import { distance } from '@/lib/geometry/point';
import { polygonFault } from '@/lib/geometry/polygon';

import { detectBoundary } from './detect-boundary';
import { runToEnd } from './testing/run-to-end';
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
const detect = (sheet, cut?) => runToEnd(detectBoundary(sheet.pixels, cut));

function drawn(...steps) {
  const sheet = new Sheet();
  steps.forEach((step) => step(sheet));
  return sheet;
}

function expectCorners(sheet, corners = FLAT, cut?) {
  const outline = detect(sheet, cut);
  expect(outline).toHaveLength(corners.length);
  const misses = sheet.place(corners).map((corner) => Math.min(...outline.map((point) => distance(point, corner))));
  expect(Math.max(...misses)).toBeLessThan(5);
}

describe('finds the corners of a flat', () => {
  test.each([0, 3, 17.5, 45, 71])('turned by %d° on a framed sheet', (tilt) => {
    expectCorners(drawn((sheet) => (sheet.tilt = tilt), drawFrame, drawFlat));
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
  ])('with %s', (_, extra) => expectCorners(drawn(drawFlat, extra)));

  test.each([
    ['a dark page', [30, 36, 44], WHITE, undefined],
    ['yellow paper', [240, 230, 20], BLACK, undefined],
    ['a beige page, with white walls', [245, 225, 200], WHITE, [150, 110, 70]],
    ['a transparent page', [0, 0, 0, 0], BLACK, undefined],
  ])('on %s', (_, paper, wall, floor) => {
    const sheet = new Sheet(paper);
    drawFlat(sheet, wall, floor);
    expectCorners(sheet);
  });

  test('on an unevenly lit photo', () => {
    const sheet = drawn(drawFlat);
    const { data, width } = sheet.pixels;
    for (let at = 0; at < data.length; at++) if (at % 4 < 3) data[at] *= 0.95 - (0.5 * ((at >> 2) % width)) / width;
    expectCorners(sheet);
  });
});

test('keeps a recess between two wings', () => {
  const wings = path(200, 150, 350, 150, 350, 280, 430, 280, 430, 150, 600, 150, 600, 450, 200, 450);
  const sheet = drawn((page) => page.fill(wings, BLACK));
  sheet.fill(path(208, 158, 342, 158, 342, 288, 438, 288, 438, 158, 592, 158, 592, 442, 208, 442), WHITE);
  expectCorners(sheet, wings);
});

test('takes in a balcony that has only a thin railing', () => {
  const sheet = drawn(drawFlat, (page) => page.line(path(300, 440, 300, 500, 450, 500, 450, 440)));
  expectCorners(sheet, [...FLAT, ...path(300, 440, 300, 500, 450, 500, 450, 440)]);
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
    expectCorners(sheet, FLAT, ZOOMED);
  });

  test('lets a grid line run out of view', () => {
    expectCorners(
      drawn(drawFlat, (page) => page.line(path(0, 350, 800, 350))),
      FLAT,
      ZOOMED,
    );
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
