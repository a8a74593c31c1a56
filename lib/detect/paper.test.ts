import { drawn, wrongCorners } from './testing/detect-sheet';
import { box, drawFlat, FLAT, path, Sheet } from './testing/sheet';

const BALCONY = path(300, 440, 300, 500, 450, 500, 450, 440);
const grey = (tone) => [tone, tone, tone];

/** `lightAt` is given the share of the way across the page. */
const lit = (lightAt) => (sheet) => {
  const { data, width } = sheet.pixels;
  for (let at = 0; at < data.length; at++) if (at % 4 < 3) data[at] *= lightAt(((at >> 2) % width) / width);
};
const unevenLight = lit((across) => 0.95 - 0.5 * across);

describe('in a photo', () => {
  test('finds a flat under uneven light', () => expect(wrongCorners(drawn(drawFlat, unevenLight))).toEqual([]));

  test('does not take the shaded side of a roof line for a coloured floor', () => {
    const drawRoof = (sheet) => sheet.line(path(222, 162, 195, 135, 605, 135, 605, 465, 195, 465, 195, 135));
    expect(wrongCorners(drawn(drawFlat, drawRoof, unevenLight))).toEqual([]);
  });

  test('sees a soft, faint railing in dim light', () => {
    const drawRailing = (sheet) => sheet.line(BALCONY, 3, grey(238));
    const dimLight = lit(() => 0.6);
    expect(wrongCorners(drawn(drawRailing, drawFlat, dimLight), [...FLAT, ...BALCONY])).toEqual([]);
  });

  test('does not take the table round the page for walls', () => {
    const walls = box(300, 200, 730, 530);
    const sheet = new Sheet([90, 60, 40]);
    sheet.tilt = 3;
    sheet.fill(box(25, 25, 775, 575), grey(235));
    for (const line of [walls, path(300, 330, 730, 330), path(500, 200, 500, 530)]) sheet.line(line, 3, grey(20));
    expect(wrongCorners(sheet, walls.slice(1))).toEqual([]);
  });
});

test.each([0, 6])('on graph paper turned by %d°, sees a railing that is a little darker than the squares', (tilt) => {
  const drawSquares = (sheet) => {
    sheet.tilt = tilt;
    for (let at = -100; at < 900; at += 14) {
      sheet.line(path(at, -100, at, 700), 1, grey(205));
      sheet.line(path(-100, at, 900, at), 1, grey(205));
    }
  };
  const drawRailing = (sheet) => sheet.line(BALCONY, 1.5, grey(170));
  expect(wrongCorners(drawn(drawSquares, drawRailing, drawFlat), [...FLAT, ...BALCONY])).toEqual([]);
});

test('keeps the walls of a plan that is cropped to them', () => {
  const corners = path(0, 0, 800, 0, 800, 550, 500, 550, 500, 600, 0, 600);
  const sheet = drawn((page) => page.fill(corners, grey(20)));
  sheet.fill(path(20, 20, 780, 20, 780, 530, 480, 530, 480, 580, 20, 580), grey(255));
  sheet.line(path(0, 546, 500, 546), 8, grey(20));
  sheet.line(path(400, 0, 400, 540), 8, grey(20));
  sheet.line(path(0, 270, 800, 270), 8, grey(20));
  expect(wrongCorners(sheet, corners)).toEqual([]);
});
