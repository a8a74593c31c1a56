import { drawn, wrongCorners } from './testing/detect-sheet';
import { arc, BLACK, box, drawDimensions, drawFlat, FLAT, path, WHITE } from './testing/sheet';

const LETTERS = [
  [path(0, 0, 0, 1), path(1, 0, 1, 1), path(0, 0.5, 1, 0.5)],
  [path(0.5, 0, 0, 0.3, 0, 0.7, 0.5, 1, 1, 0.7, 1, 0.3, 0.5, 0)],
  [path(0, 1, 0, 0, 1, 1, 1, 0)],
  [path(0, 1, 0.5, 0, 1, 1), path(0.2, 0.7, 0.8, 0.7)],
  [path(1, 0, 0, 0, 0, 1, 1, 1), path(0, 0.5, 0.8, 0.5)],
];

function write(sheet, left, top, height, count) {
  for (let i = 0; i < count; i++) {
    for (const stroke of LETTERS[i % LETTERS.length]) {
      const placed = stroke.map(([x, y]) => [left + (0.9 * i + 0.6 * x) * height, top + y * height]);
      sheet.line(placed, height / 7, BLACK);
    }
  }
}

function drawNorthArrow(sheet) {
  sheet.line(arc(204, 240, 15, 0, 360), 1.5, BLACK);
  sheet.fill(path(204, 225, 212, 252, 204, 246, 196, 252), BLACK);
}

function drawLeader(sheet) {
  sheet.line(path(560, 340, 600, 330, 630, 330), 1.2, BLACK);
  write(sheet, 584, 312, 14, 3);
}

function drawUnderlinedCaption(sheet) {
  write(sheet, 300, 443, 18, 12);
  sheet.line(path(298, 464, 495, 464), 2, BLACK);
}

function drawChains(sheet) {
  const stops = [220, 268, 324, 376, 426, 486, 530, 580];
  for (const x of stops) sheet.line(path(x, 440, x, 510), 1.4, BLACK);
  for (const y of [462, 484, 506]) {
    sheet.line(path(214, y, 586, y), 1.4, BLACK);
    for (const x of stops.slice(0, -1)) write(sheet, x + 12, y - 10, 7, 4);
  }
}

describe.each([0, 23])('on a plan turned by %d°', (tilt) => {
  const flatWith = (...extras) => drawn((sheet) => (sheet.tilt = tilt), drawFlat, ...extras);

  test.each([
    ['a small door that swings out', (sheet) => sheet.line([...arc(300, 440, 24, 90, 180), [300, 440]], 2.5, BLACK)],
    ['a north arrow against a wall', drawNorthArrow],
    ['a label on a leader line', drawLeader],
    ['a caption close under a wall', (sheet) => write(sheet, 300, 443, 18, 12)],
    ['a caption as long as the wall', (sheet) => write(sheet, 215, 443, 18, 23)],
    ['an underlined caption', drawUnderlinedCaption],
    ['three dimension chains with figures', drawChains],
  ])('leaves out %s', (_, extra) => expect(wrongCorners(flatWith(extra))).toEqual([]));

  test('closes a doorway whose door swings in', () => {
    const drawDoor = (sheet) => {
      sheet.fill(box(480, 430, 515, 442), WHITE);
      sheet.line([[480, 440], ...arc(480, 440, 35, 0, 90)]);
    };
    expect(wrongCorners(flatWith(drawDoor))).toEqual([]);
  });

  test('keeps a small walled bay', () => {
    const bay = path(300, 440, 300, 462, 360, 462, 360, 440);
    const drawBay = (sheet) => {
      sheet.fill(bay, BLACK);
      sheet.fill(box(308, 430, 352, 454), WHITE);
    };
    expect(wrongCorners(flatWith(drawBay), [...FLAT, ...bay])).toEqual([]);
  });

  test('keeps a small walled recess', () => {
    const recess = path(480, 440, 480, 410, 520, 410, 520, 440);
    const drawRecess = (sheet) => {
      sheet.fill(box(472, 402, 528, 440), BLACK);
      sheet.fill(box(480, 410, 520, 442), WHITE);
    };
    expect(wrongCorners(flatWith(drawRecess), [...FLAT, ...recess])).toEqual([]);
  });

  test('keeps a cut corner', () => {
    const drawCut = (sheet) => {
      sheet.line(path(226, 412, 248, 434), 10, BLACK);
      sheet.fill(path(215, 408, 252, 445, 215, 445), WHITE);
    };
    expect(wrongCorners(flatWith(drawCut), [...FLAT.slice(0, -1), ...path(247, 440, 220, 413)])).toEqual([]);
  });

  test('keeps a tiled balcony on a sheet with dimension lines', () => {
    const drawTiles = (sheet) => {
      for (let x = 300; x < 450; x += 25) for (const y of [440, 465]) sheet.line(box(x, y, x + 25, y + 25));
    };
    expect(
      wrongCorners(flatWith(drawDimensions, drawTiles), [...FLAT, ...path(300, 440, 300, 490, 450, 490, 450, 440)]),
    ).toEqual([]);
  });
});
