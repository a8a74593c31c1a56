import * as fc from 'fast-check';

import { boxContains } from '@/lib/geometry/box';
import { polygonFault } from '@/lib/geometry/polygon';

import { correctProposal, proposeBoundary } from './proposal';
import { drawnPlan, ringOf, wallsInside } from './testing/drawn-plan';
import {
  BALCONY_EDGE,
  carryOn,
  chains,
  DOOR_SWING,
  fill,
  HOLLOW_HOUSE,
  HOUSE,
  line,
  OPEN_DOORS,
  partitions,
  propose,
  repeated,
  SHEET_BORDER,
  SOLID_HOUSE,
  TILED_BALCONY,
  tilted,
  tiltedRing,
  WITH_BALCONY,
  writing,
  wrongCorners,
} from './testing/sheets';

const proposalFor = async (...sheet) => propose(await drawnPlan(...sheet));
const floorIn = (colour) => fill('M220 160H460V270H580V440H220Z', colour);

test.each([0, 3, 17.5, 45, 71])('finds the corners of a house turned by %d° within a border', async (tilt) => {
  expect(wrongCorners(await proposalFor(SHEET_BORDER + tilted(SOLID_HOUSE, tilt)), tiltedRing(HOUSE, tilt))).toEqual(
    [],
  );
});

describe.each([0, 23])('on a plan turned by %d°', (tilt) => {
  const wrongOn = async (shapes, corners = HOUSE) =>
    wrongCorners(await proposalFor(tilted(shapes, tilt)), tiltedRing(corners, tilt));

  test.each([
    ['open doorways', OPEN_DOORS],
    ['a door that swings out', DOOR_SWING],
    ['a door that swings in', line('M480 436h35', 12, 'white') + line('M480 440v-35a35 35 0 0 1 35 35')],
    ['a door that swings in at a corner', line('M576 395v37', 12, 'white') + line('M580 432h-37a37 37 0 0 1 37 -37')],
    ['a bold door that stands ajar', line('M480 436h38', 12, 'white') + line('M480 436l27 -27', 5, '#111')],
    ['dimension chains', chains()],
    ['a roof line', line('M222 162L200 140H480V250H600V460H200V140')],
    [
      'a north arrow against a wall',
      line('M189 240a15 15 0 1 1 0 .1', 1.5, '#111') + fill('M204 225l8 27l-8 -6l-8 6z', '#111'),
    ],
    ['a label on a leader line', line('M560 340l40 -10h30', 1.2, '#111') + writing(586, 312, 14, 3)],
    ['a caption as long as the wall', writing(215, 448, 18, 23)],
    ['a key plan close by', line('M595 400h90v80h-90zM640 400v80M595 440h90', 3, '#111')],
    ['a banner', fill('M130 60h540v60h-540z', '#14468c')],
  ])('keeps to the walls with %s', async (_, extra) => expect(await wrongOn(SOLID_HOUSE + extra)).toEqual([]));

  test.each([
    ['black', '#111'],
    ['red', '#d22'],
  ])('tells hollow walls from %s chains, grid lines and a schedule', async (_, colour) => {
    const grid = line('M130 304H660M343 70V520', 1, colour);
    const schedule = line(
      `M610 300v120M650 300v120M730 300v120${repeated(300, 420, 15, (y) => `M610 ${y}h120`)}`,
      1,
      colour,
    );
    expect(await wrongOn(HOLLOW_HOUSE + chains(colour) + grid + schedule)).toEqual([]);
  });

  test.each([
    ['a single line', line(BALCONY_EDGE)],
    ['tiles', TILED_BALCONY],
    ['a tint', fill(BALCONY_EDGE, '#dcb')],
    ['a railing, on a sheet with dimensions', line(`${BALCONY_EDGE}M304 440V496H446V440`) + chains()],
  ])('takes in a balcony drawn with %s', async (_, balcony) => {
    expect(await wrongOn(balcony + SOLID_HOUSE, WITH_BALCONY)).toEqual([]);
  });

  test('leaves out a terrace on a sheet with dimensions', async () => {
    expect(await wrongOn(TILED_BALCONY + SOLID_HOUSE + chains())).toEqual([]);
  });

  test.each([
    [
      'a recess between two wings',
      ringOf(200, 150, 350, 150, 350, 280, 430, 280, 430, 150, 600, 150, 600, 450, 200, 450),
    ],
    ['a small bay', [...HOUSE.slice(0, -1), ...ringOf(360, 440, 360, 462, 300, 462, 300, 440, 220, 440)]],
    ['a small recess', [...HOUSE.slice(0, -1), ...ringOf(520, 440, 520, 410, 480, 410, 480, 440, 220, 440)]],
    ['a cut corner', [...HOUSE.slice(0, -1), ...ringOf(247, 440, 220, 413)]],
    ['walls a few degrees out of square', ringOf(215, 175, 580, 140, 580, 440, 224, 440)],
  ])('keeps %s', async (_, corners) => {
    expect(await wrongOn(wallsInside(corners, 8) + line('M225 330H575', 5, '#111'), corners)).toEqual([]);
  });
});

describe('whatever the paper', () => {
  const shade = `<linearGradient id="shade"><stop stop-opacity="0.05"/><stop offset="1" stop-opacity="0.5"/></linearGradient>
    <rect width="800" height="600" fill="url(#shade)"/>`;
  const squares = line(
    repeated(0, 800, 14, (at) => `M${at} 0V600M0 ${at}H800`),
    1,
    '#d5d5d5',
  );
  const waves = line(
    repeated(0, 600, 7, (y) => `M0 ${y}q20 -6 40 0${'t40 0'.repeat(19)}`),
    1.5,
    'white',
  );

  test.each([
    ['a dark page', wallsInside(HOUSE, 8, 'white') + partitions(5, 'white'), '#1e242c'],
    ['yellow paper', SOLID_HOUSE, '#f0e614'],
    [
      'a beige page, with white walls',
      floorIn('#966e46') + wallsInside(HOUSE, 8, 'white') + partitions(5, 'white'),
      '#f5e1c8',
    ],
    ['a tinted sheet that lies askew', tilted(fill('M150 90H660V500H150Z', '#fb5'), 6) + SOLID_HOUSE, 'white'],
    ['a sheet on a table', tilted(fill('M25 25H775V575H25Z', '#ebebeb'), 3) + HOLLOW_HOUSE, '#5a3c28'],
    ['a page in uneven light', SOLID_HOUSE + shade, 'white'],
    ['graph paper', squares + SOLID_HOUSE, 'white'],
    ['a patterned page', waves + floorIn('white') + SOLID_HOUSE, '#e8e4d8'],
    ['a sketch in single lines', wallsInside(HOUSE, 1.5, '#777') + partitions(1.5, '#777') + OPEN_DOORS, 'white'],
  ])('finds the house on %s', async (_, shapes, paper) => {
    expect(wrongCorners(await proposalFor(shapes, paper), HOUSE)).toEqual([]);
  });

  test('keeps the walls of a plan that is cropped to them', async () => {
    const cropped = `<g transform="translate(-220 -160)">${SOLID_HOUSE}</g>`;
    const corners = HOUSE.map(({ x, y }) => ({ x: x - 220, y: y - 160 }));
    expect(wrongCorners(await proposalFor(cropped, 'white', { width: 360, height: 280 }), corners)).toEqual([]);
  });
});

test.each([
  [
    'a plot’s wall',
    fill('M110 110H640V500H110Z', '#cfe8b0') + line('M110 110H640V500H110Z', 6, '#111') + floorIn('white'),
  ],
  ['a heavy border that a grid line joins to it', line('M15 15H785V585H15Z', 7, '#111') + line('M15 304H785')],
])('finds the house within %s', async (_, around) => {
  expect(wrongCorners(await proposalFor(around + SOLID_HOUSE), HOUSE)).toEqual([]);
});

test.each([
  ['solid', line('M208 108H592V492H208Z', 16, '#111')],
  ['hollow', line('M201 101H599V499H201ZM215 115H585V485H215Z', 2, '#111')],
])('keeps the outer face of a thick %s wall that no door or window breaks', async (_, wall) => {
  const rooms = line('M215 270H350M390 270H585M370 115V270M470 485V370H585M215 380H330V440', 5, '#111');
  const corners = ringOf(200, 100, 600, 100, 600, 500, 200, 500);
  expect(wrongCorners(await proposalFor(wall + rooms), corners)).toEqual([]);
});

test('reads a drawing that is small on its page again, at full size', async () => {
  const small = `<g transform="translate(2000 1500)">${HOLLOW_HOUSE + chains('#d22')}</g>`;
  const plan = await drawnPlan(small, 'white', { width: 3200, height: 2400 });
  const read = jest.fn(plan.read);
  const corners = HOUSE.map(({ x, y }) => ({ x: x + 2000, y: y + 1500 }));
  expect(wrongCorners(await propose({ ...plan, read }), corners, 2)).toEqual([]);
  expect(read).toHaveBeenCalledTimes(2);
});

test.each([
  ['a blank page', ''],
  ['an empty border', SHEET_BORDER],
  ['a page of writing', repeated(80, 500, 30, (top) => writing(80, top, 14, 50))],
  ['walls that enclose nothing', line('M200 100V450H650', 6, '#111')],
])('finds nothing on %s', async (_, shapes) => expect((await proposalFor(shapes)).outline).toBeNull());

describe('in a zoomed view', () => {
  const ROUND_HOUSE = { x: 185, y: 125, width: 420, height: 340 };

  test.each([
    ['its dimension chains', chains()],
    ['its lawn', fill('M110 60H700V540H110Z', '#9c7') + floorIn('white')],
    ['a larger neighbour', line('M-50 -50H190V650H-50Z', 12, '#111')],
  ])('finds a house when the view cuts %s', async (_, extra) => {
    expect(wrongCorners(await propose(await drawnPlan(extra + SOLID_HOUSE), ROUND_HOUSE), HOUSE)).toEqual([]);
  });

  test.each([
    ['one end of it', { ...ROUND_HOUSE, width: 330 }],
    ['all of its rooms', { x: 280, y: 220, width: 150, height: 140 }],
  ])('finds the whole house when the view cuts %s', async (_, seen) => {
    expect(wrongCorners(await propose(await drawnPlan(SOLID_HOUSE), seen), HOUSE)).toEqual([]);
  });

  test('keeps to one flat of a block, when the view is framed on it', async () => {
    const flats = repeated(
      30,
      530,
      250,
      (x) => line(`M${x} 150h250v300h-250z`, 8, '#111') + line(`M${x + 120} 150v180h-60`, 5, '#111'),
    );
    const proposal = await propose(await drawnPlan(flats), { x: 250, y: 110, width: 310, height: 380 });
    expect(wrongCorners(proposal, ringOf(276, 146, 534, 146, 534, 454, 276, 454))).toEqual([]);
  });
});

test('reports progress that only rises, within 0 to 1, and stops when a pause rejects', async () => {
  const plan = await drawnPlan(SOLID_HOUSE);
  const seen = { x: 0, y: 0, ...plan.page };
  const steps = [];
  await proposeBoundary(plan, seen, async (progress) => void steps.push(progress));
  expect(steps.length).toBeGreaterThan(50);
  expect([0, ...steps, 1]).toEqual([0, ...steps, 1].sort((a, b) => a - b));

  const cancel = jest.fn().mockRejectedValue(new Error('cancelled'));
  await expect(proposeBoundary(plan, seen, cancel)).rejects.toThrow('cancelled');
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('any scribble, on a page of any shape and after any taps, gives a simple polygon on the page or nothing', async () => {
  const tenths = fc.integer({ min: -1, max: 11 }).map((value) => value / 10);
  const places = (length) => fc.array(fc.tuple(tenths, tenths), { minLength: length, maxLength: 3 * length });
  const side = fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 100, max: 400 }), fc.constant(300));
  const isSound = async (width, height, corners, taps) => {
    const onPage = ([x, y]) => ({ x: x * width, y: y * height });
    const scribble = corners.map(onPage).map(({ x, y }) => `${x} ${y}`);
    let proposal = await proposalFor(line(`M${scribble.join('L')}Z`, 5, '#111'), 'white', { width, height });
    for (const tap of taps) {
      const outline = proposal.outline ?? [];
      expect(proposal.outline && polygonFault(outline)).toBeNull();
      expect(outline.filter((corner) => !boxContains({ x: 0, y: 0, width, height }, corner))).toEqual([]);
      proposal = (await correctProposal(proposal, onPage(tap), carryOn))?.proposal ?? proposal;
    }
  };
  await fc.assert(fc.asyncProperty(side, side, places(4), places(2), isSound), { seed: 6, numRuns: 25 });
});
