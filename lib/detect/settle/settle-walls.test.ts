import * as fc from 'fast-check';

import { imageAngle, pointAtAngle } from '@/lib/geometry/angle';
import { boxContains } from '@/lib/geometry/box';
import { distance } from '@/lib/geometry/point';
import { polygonFault } from '@/lib/geometry/polygon';

import { settleWalls } from './settle-walls';
import { drawnPlan, FLAT, FLAT_ZOOM, ringOf, wallsInside } from '@/lib/detect/testing/drawn-plan';

/** In screen points. */
const REACH = 20;
const SLIPS = ringOf(5, -3, -4, 4, 2, 6, -6, -2, 3, -5, -2, 3, 4, 4, -5, 1);

const tapped = (ring, zoom = FLAT_ZOOM) => ring.map((at) => ({ at, zoom }));
const thumbed = (ring, zoom = FLAT_ZOOM) =>
  tapped(
    ring.map(({ x, y }, i) => ({ x: x + SLIPS[i % SLIPS.length].x / zoom, y: y + SLIPS[i % SLIPS.length].y / zoom })),
    zoom,
  );
const worstMiss = (found, ring) => Math.max(...ring.map((corner, i) => distance(corner, found[i])));
const turned = (ring, degrees, about = { x: 400, y: 300 }) =>
  ring.map((point) => pointAtAngle(about, imageAngle(about, point) + degrees, distance(about, point)));
/** The flat's corners, each moved inwards from both of its walls. */
const flatInset = (by) => {
  const inwards = ringOf(1, 1, -1, 1, -1, 1, -1, 1, -1, -1, 1, -1);
  return FLAT.map(({ x, y }, i) => ({ x: x + inwards[i].x * by, y: y + inwards[i].y * by }));
};
const hollowWalls = wallsInside(FLAT, 1.5) + wallsInside(flatInset(10), 1.5);

describe('rough taps settle on the outer face', () => {
  const dimming = `<linearGradient id="light"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.5"/></linearGradient>
    <rect width="800" height="600" fill="url(#light)"/>`;
  const openings = '<path d="M200 106h120M300 494h200M136 200v90" stroke="white" stroke-width="16"/>';

  test.each([
    ['of filled walls', wallsInside(FLAT), 'white'],
    ['of hollow walls', hollowWalls, 'white'],
    ['of a single faint line', wallsInside(FLAT, 1.5, '#ccc'), 'white'],
    ['of light walls on a dark page', wallsInside(FLAT, 12, '#eee'), '#223'],
    ['of white walls on a tinted page', wallsInside(FLAT, 60, '#a86') + wallsInside(FLAT, 10, 'white'), '#e8d8c0'],
    ['in uneven light', hollowWalls + dimming, 'white'],
    ['across doors and windows', wallsInside(FLAT) + openings, 'white'],
    ['inside a roof line', wallsInside(FLAT) + wallsInside(flatInset(-9), 1, '#555'), 'white'],
    ['inside dimension lines', hollowWalls + wallsInside(flatInset(-22), 1.5), 'white'],
  ])('%s', async (_, shapes, paper) => {
    expect(worstMiss(await settleWalls(await drawnPlan(shapes, paper), thumbed(FLAT)), FLAT)).toBeLessThan(1.5);
  });

  test('when they run anticlockwise', async () => {
    const ring = [...FLAT].reverse();
    expect(worstMiss(await settleWalls(await drawnPlan(hollowWalls), thumbed(ring)), ring)).toBeLessThan(1.5);
  });

  test('when they aim at the middle of a thick wall', async () => {
    const found = await settleWalls(await drawnPlan(wallsInside(FLAT, 20)), thumbed(flatInset(10)));
    expect(worstMiss(found, FLAT)).toBeLessThan(1.5);
  });

  test('when they all land low and to the right', async () => {
    const plan = await drawnPlan(hollowWalls + wallsInside(flatInset(-22), 1.5));
    const low = FLAT.map(({ x, y }) => ({ x: x + 8, y: y + 12 }));
    expect(worstMiss(await settleWalls(plan, tapped(low)), FLAT)).toBeLessThan(1.5);
  });

  test('of a step in a wall that is hardly longer than a slip of the thumb', async () => {
    const ring = ringOf(130, 100, 400, 100, 400, 116, 680, 116, 680, 500, 130, 500);
    expect(worstMiss(await settleWalls(await drawnPlan(wallsInside(ring)), thumbed(ring)), ring)).toBeLessThan(1.5);
  });

  test('of a wall that the page cuts off', async () => {
    const ring = ringOf(0, 0, 600, 0, 600, 450, 0, 450);
    const found = await settleWalls(await drawnPlan(wallsInside(ring)), tapped(ringOf(6, 3, 605, 8, 596, 455, 2, 444)));
    expect(worstMiss(found, ring)).toBeLessThan(1.5);
  });

  test('of a small dwelling on a large page, which is read once and only there', async () => {
    const ring = FLAT.map(({ x, y }) => ({ x: x + 3000, y: y + 900 }));
    const plan = await drawnPlan(wallsInside(ring), 'white', { width: 4096, height: 2000 });
    const read = jest.spyOn(plan, 'read');
    expect(worstMiss(await settleWalls(plan, thumbed(ring)), ring)).toBeLessThan(1);
    expect(read).toHaveBeenCalledTimes(1);
    expect(read.mock.calls[0][0].width).toBeLessThan(700);
  });

  test('of a dwelling that is shrunk to be read', async () => {
    const ring = FLAT.map(({ x, y }) => ({ x: x * 3, y: y * 3 }));
    const plan = await drawnPlan(wallsInside(ring, 36), 'white', { width: 2400, height: 1800 });
    expect(worstMiss(await settleWalls(plan, thumbed(ring, FLAT_ZOOM / 3)), ring)).toBeLessThan(1.5);
  });
});

describe('what is drawn out of square stays so', () => {
  test.each([
    ['a slanted wall', ringOf(130, 100, 520, 100, 680, 330, 680, 500, 130, 500)],
    ['a plot two degrees out', ringOf(130, 100, 680, 100, 666, 500, 130, 500)],
    ['a plot three degrees out', ringOf(130, 100, 659, 100, 680, 500, 151, 500)],
    ['a page tilted by 1.5°', turned(FLAT, 1.5)],
    ['a page tilted by 17°', turned(FLAT, 17)],
  ])('%s', async (_, ring) => {
    const found = await settleWalls(await drawnPlan(wallsInside(ring)), thumbed(ring));
    expect(worstMiss(found, ring)).toBeLessThan(1);
    ring.forEach((corner, i) => {
      const next = (i + 1) % ring.length;
      const turn = imageAngle(found[i], found[next]) - imageAngle(corner, ring[next]);
      expect(Math.abs(((turn + 540) % 360) - 180)).toBeLessThan(0.2);
    });
  });
});

test('a tap part way along a straight wall goes onto it, and no further along', async () => {
  const corners = thumbed(FLAT).toSpliced(5, 0, { at: { x: 400, y: 509 }, zoom: FLAT_ZOOM });
  const found = await settleWalls(await drawnPlan(wallsInside(FLAT)), corners);
  expect(worstMiss(found, FLAT.toSpliced(5, 0, { x: 400, y: 500 }))).toBeLessThan(1);
});

describe('nothing moves', () => {
  const grainy = `<filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.6"/></filter>
    <rect width="800" height="600" filter="url(#grain)" opacity="0.5"/>`;

  test.each([
    ['on a blank page', ''],
    ['on grainy paper', grainy],
    ['with the walls out of reach', wallsInside(flatInset(50))],
    ['for a speck and a line that crosses', '<circle cx="300" cy="92" r="3"/><path d="M0 380H800" stroke="black"/>'],
  ])('%s', async (_, shapes) => {
    expect(await settleWalls(await drawnPlan(shapes), thumbed(FLAT))).toBeNull();
  });

  test('when the taps are on the outer face already', async () => {
    expect(await settleWalls(await drawnPlan(wallsInside(FLAT)), tapped(FLAT))).toBeNull();
  });

  test('and nothing is read, when every corner was placed under the magnifier', async () => {
    const plan = { page: { width: 800, height: 600 }, read: jest.fn() };
    expect(await settleWalls(plan, tapped(FLAT, null))).toBeNull();
    expect(plan.read).not.toHaveBeenCalled();
  });
});

test('a corner placed under the magnifier stays, and its neighbours settle', async () => {
  const corners = thumbed(FLAT);
  corners[3].zoom = null;
  const found = await settleWalls(await drawnPlan(wallsInside(FLAT)), corners);
  expect(found[3]).toEqual(corners[3].at);
  expect(worstMiss(found.toSpliced(3, 1), FLAT.toSpliced(3, 1))).toBeLessThan(1.5);
});

test('an open side stays on its tapped line while the others settle', async () => {
  const plan = await drawnPlan('<path d="M136 100V494H674V100" fill="none" stroke="black" stroke-width="12"/>');
  const found = await settleWalls(plan, tapped(ringOf(136, 180, 673, 180, 686, 506, 124, 493)));
  expect(worstMiss(found, ringOf(130, 180, 680, 180, 680, 500, 130, 500))).toBeLessThan(1);
});

test('reach is set by the zoom of each tap', async () => {
  const plan = await drawnPlan(wallsInside(FLAT));
  expect(worstMiss(await settleWalls(plan, tapped(flatInset(-10))), FLAT)).toBeLessThan(1);
  expect(await settleWalls(plan, tapped(flatInset(-10), 4))).toBeNull();
});

// Taps closer together than a thumb can place them have too little wall between them to settle exactly.
test.each([
  [60, 0.5],
  [500, 2.5],
])('%i corners, 5 px inside a round wall, end within %f px of it on average', async (corners, within) => {
  const centre = { x: 400, y: 300 };
  const circle = (radius, count) =>
    Array.from({ length: count }, (_, i) => pointAtAngle(centre, (i * 360) / count, radius));
  const found = await settleWalls(await drawnPlan(wallsInside(circle(250, 360))), tapped(circle(245, corners)));
  expect(polygonFault(found)).toBeNull();
  expect(found.reduce((sum, point) => sum + Math.abs(distance(centre, point) - 250), 0) / corners).toBeLessThan(within);
});

test('any boundary on a busy page stays simple, on the page and within reach', async () => {
  const tiles = `<pattern id="tiles" width="23" height="17" patternUnits="userSpaceOnUse" patternTransform="rotate(20)">
    <path d="M0 3H23M3 0V17" fill="none" stroke="black" stroke-width="5"/></pattern><rect width="800" height="600" fill="url(#tiles)"/>`;
  const plan = await drawnPlan(tiles + hollowWalls + wallsInside(ringOf(0, 0, 800, 0, 800, 600, 0, 600)));
  const corner = fc.record({
    angle: fc.integer({ min: 0, max: 359 }),
    radius: fc.integer({ min: 20, max: 480 }),
    zoom: fc.constantFrom(null, 0.2, 0.6, 0.6, 3),
  });
  let moves = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(corner, { minLength: 3, maxLength: 14, size: 'max' }),
      fc.boolean(),
      fc.constantFrom(0.05, 1, 1),
      async (star, reversed, scale) => {
        const corners = star
          .sort((a, b) => (a.angle - b.angle) * (reversed ? -1 : 1))
          .map(({ angle, radius, zoom }) => {
            const { x, y } = pointAtAngle({ x: 400, y: 300 }, angle, radius * scale);
            return { at: { x: Math.min(800, Math.max(0, x)), y: Math.min(600, Math.max(0, y)) }, zoom };
          });
        fc.pre(!polygonFault(corners.map(({ at }) => at)));
        const found = await settleWalls(plan, corners);
        if (!found) return;
        moves++;
        expect(found).toHaveLength(corners.length);
        expect(polygonFault(found)).toBeNull();
        corners.forEach(({ at, zoom }, i) => {
          expect(boxContains({ x: 0, y: 0, ...plan.page }, found[i])).toBe(true);
          expect(distance(at, found[i])).toBeLessThanOrEqual(zoom ? REACH / zoom : 0);
        });
      },
    ),
    { seed: 13, numRuns: 40 },
  );
  expect(moves).toBeGreaterThan(20);
});
