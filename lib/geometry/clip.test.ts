import * as fc from 'fast-check';

import { boxContains, growBox } from './box';
import { clipSegment } from './clip';
import { between } from './point';
import { TOLERANCE } from './scalar';
import { touchesSegment } from './segment';

test('a clipped segment lies on the segment and in the box, and has all of it that is inside', () => {
  // Whole numbers, so that many segments are level, upright or on the box's edge.
  const place = fc.integer({ min: 0, max: 8 });
  const point = fc.record({ x: place, y: place });
  const box = { x: 2, y: 3, width: 4, height: 3 };
  fc.assert(
    fc.property(point, point, (a, b) => {
      const seen = clipSegment([a, b], box);
      for (const end of seen ?? []) {
        expect(touchesSegment([a, b], end) && boxContains(growBox(box, TOLERANCE), end)).toBe(true);
      }
      const inside = Array.from({ length: 21 }, (_, i) => between(a, b, i / 20)).filter((at) =>
        boxContains(growBox(box, -TOLERANCE), at),
      );
      expect(inside.filter((at) => !seen || !touchesSegment(seen, at))).toEqual([]);
    }),
    { seed: 7, numRuns: 500 },
  );
});
