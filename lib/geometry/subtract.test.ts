import * as fc from 'fast-check';

import { rectangle, ring } from '@/testing/sample-plans';

import { containsPoint, signedArea } from './polygon';
import { subtract } from './subtract';

test('what is left holds just the squares that no hole covers, whether holes stand apart, touch or lie outside', () => {
  const outline = ring(2, 2, 18, 2, 18, 10, 10, 10, 10, 18, 2, 18);
  const middles = Array.from({ length: 400 }, (_, i) => ({ x: (i % 20) + 0.5, y: Math.floor(i / 20) + 0.5 }));
  const [place, side] = [fc.integer({ min: 0, max: 18 }), fc.integer({ min: 1, max: 5 })];
  const hole = fc.tuple(place, place, side, side, fc.boolean()).map(([x, y, width, height, reversed]) => {
    const corners = rectangle(x, y, width, height);
    return reversed ? [...corners].reverse() : corners;
  });
  fc.assert(
    fc.property(fc.array(hole, { maxLength: 8 }), (holes) => {
      const rings = subtract(outline, holes);
      const windingAt = (at) =>
        rings.reduce((sum, each) => sum + (containsPoint(each, at) ? Math.sign(signedArea(each)) : 0), 0);
      const isFloor = (at) => containsPoint(outline, at) && !holes.some((each) => containsPoint(each, at));
      expect(middles.map(windingAt)).toEqual(middles.map((at) => Number(isFloor(at))));
    }),
    { seed: 7, numRuns: 200 },
  );
});
