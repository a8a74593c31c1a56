import { correctProposal } from './proposal';
import { drawnPlan, ringOf, wallsInside } from './testing/drawn-plan';
import {
  BALCONY_EDGE,
  carryOn,
  chains,
  fill,
  HOLLOW_HOUSE,
  HOUSE,
  line,
  propose,
  repeated,
  SOLID_HOUSE,
  TILED_BALCONY,
  tilted,
  tiltedRing,
  WITH_BALCONY,
  writing,
  wrongCorners,
} from './testing/sheets';

const ON_BALCONY = { x: 380, y: 472 };
const SMALL_HOUSE = `<g transform="translate(520 -20) scale(0.45)">${SOLID_HOUSE}</g>`;
const SMALL_CORNERS = HOUSE.map(({ x, y }) => ({ x: 520 + 0.45 * x, y: 0.45 * y - 20 }));

const tap = (proposal, at) => correctProposal(proposal, at, carryOn);
const proposalFor = async (shapes) => propose(await drawnPlan(shapes));

describe.each([0, 23])('on a plan turned by %d°', (tilt) => {
  /** Checks the proposal before the taps and after each one of them alone. */
  async function expectEachTap(shapes, before, taps, change, after) {
    const proposal = await proposalFor(tilted(shapes, tilt));
    expect(wrongCorners(proposal, tiltedRing(before, tilt))).toEqual([]);
    for (const at of tiltedRing(taps, tilt)) {
      const correction = await tap(proposal, at);
      expect({ at, change: correction?.change }).toEqual({ at, change });
      expect(wrongCorners(correction.proposal, tiltedRing(after, tilt))).toEqual([]);
    }
  }
  // On a tile, on a line between tiles, on a label and in a corner.
  const balconyTaps = ringOf(322, 462, 345, 470, 398, 474, 444, 494);
  const labelled = TILED_BALCONY + writing(380, 468, 10, 5);

  test('leaves out a tiled terrace as one part, wherever it is tapped', () =>
    expectEachTap(labelled + SOLID_HOUSE, WITH_BALCONY, balconyTaps, 'left-out', HOUSE));

  test('takes in a tiled balcony as one part, wherever it is tapped', () =>
    expectEachTap(labelled + SOLID_HOUSE + chains(), HOUSE, balconyTaps, 'taken-in', WITH_BALCONY));

  test('leaves out a walled garage with its walls, also when its car is tapped', () => {
    const garage = wallsInside(ringOf(452, 160, 580, 160, 580, 278, 452, 278), 8);
    const car = `<rect x="495" y="185" width="34" height="66" rx="8" fill="#a22"/>`;
    const whole = ringOf(220, 160, 580, 160, 580, 440, 220, 440);
    return expectEachTap(garage + car + SOLID_HOUSE, whole, ringOf(550, 200, 512, 220), 'left-out', HOUSE);
  });

  test('takes in a porch that is open on one side', () => {
    const recessed = [...HOUSE.slice(0, -1), ...ringOf(540, 440, 540, 385, 470, 385, 470, 440, 220, 440)];
    return expectEachTap(
      wallsInside(recessed, 8) + line('M225 330H575', 5, '#111'),
      recessed,
      ringOf(505, 410),
      'taken-in',
      HOUSE,
    );
  });
});

test('takes in a lawn up to the plot’s wall, and leaves it out again as one part', async () => {
  const plot = ringOf(107, 107, 643, 107, 643, 503, 107, 503);
  const first = await proposalFor(wallsInside(plot, 6) + SOLID_HOUSE);
  const { proposal: whole } = await tap(first, { x: 160, y: 300 });
  expect(wrongCorners(whole, plot)).toEqual([]);
  expect(wrongCorners((await tap({ ...whole, last: undefined }, { x: 540, y: 200 })).proposal, HOUSE)).toEqual([]);
});

test('one tap leaves out a whole yard, with its car and trees, round a house that has lighter walls than its plot', async () => {
  const plot = ringOf(90, 120, 620, 120, 620, 480, 90, 480);
  const car = fill('M115 320h50v120h-50z', '#a22');
  const trees = repeated(120, 200, 40, (x) => `<circle cx="${x}" cy="150" r="16" fill="#275d1e"/>`);
  const first = await proposalFor(wallsInside(plot, 9) + car + trees + HOLLOW_HOUSE);
  expect(wrongCorners(first, plot)).toEqual([]);
  for (const at of ringOf(150, 260, 540, 200)) expect(wrongCorners((await tap(first, at)).proposal, HOUSE)).toEqual([]);
});

test('a second tap, in the same place or elsewhere on the part, gives back the proposal before', async () => {
  const first = await proposalFor(TILED_BALCONY + SOLID_HOUSE);
  const { proposal } = await tap(first, ON_BALCONY);
  for (const at of [ON_BALCONY, { x: 310, y: 490 }]) {
    const correction = await tap(proposal, at);
    expect(correction.change).toBe('taken-back');
    expect(correction.proposal).toBe(first);
  }
  expect(wrongCorners(first, WITH_BALCONY)).toEqual([]);
});

test('an earlier part comes back without undoing a later one', async () => {
  const first = await proposalFor(line(`${BALCONY_EDGE}M220 220H165V340H220`) + SOLID_HOUSE);
  let proposal = first;
  for (const at of [ON_BALCONY, { x: 190, y: 280 }, ON_BALCONY]) ({ proposal } = await tap(proposal, at));
  expect(wrongCorners(proposal, WITH_BALCONY)).toEqual([]);
});

test.each([
  ['blank paper', { x: 80, y: 540 }],
  ['the blank corner of an L', { x: 530, y: 210 }],
  ['a room with floor all round it', { x: 300, y: 370 }],
  ['a place off the page', { x: -20, y: 300 }],
])('a tap on %s can do nothing', async (_, at) => {
  const innerRoom = line('M270 340h60v50h-60z', 5, '#111');
  expect(await tap(await proposalFor(SOLID_HOUSE + innerRoom), at)).toBeNull();
});

describe('another drawing is proposed', () => {
  const ON_SMALL = { x: 660, y: 140 };

  test.each([
    ['beside the first', undefined],
    ['beyond the view', { x: 185, y: 125, width: 420, height: 340 }],
  ])('when it is tapped %s, and the first when that is', async (_, seen) => {
    const { proposal, change } = await tap(await propose(await drawnPlan(SOLID_HOUSE + SMALL_HOUSE), seen), ON_SMALL);
    expect(change).toBe('other-drawing');
    expect(wrongCorners(proposal, SMALL_CORNERS)).toEqual([]);
    expect(wrongCorners((await tap(proposal, { x: 300, y: 350 })).proposal, HOUSE)).toEqual([]);
  });

  test('when a grid line joins it to the first', async () => {
    const first = await proposalFor(SOLID_HOUSE + SMALL_HOUSE + line('M200 168H790'));
    expect(wrongCorners(first, HOUSE)).toEqual([]);
    expect(wrongCorners((await tap(first, ON_SMALL)).proposal, SMALL_CORNERS, 5)).toEqual([]);
  });

  test('when nothing was found', async () => {
    const nothing = await propose(await drawnPlan(SOLID_HOUSE), { x: 0, y: 450, width: 200, height: 150 });
    expect(nothing.outline).toBeNull();
    expect(wrongCorners((await tap(nothing, { x: 300, y: 350 })).proposal, HOUSE)).toEqual([]);
  });
});
