import * as fc from 'fast-check';

import { shrinkSteps } from './working-size';

test('a small image is not resized', () => {
  expect(shrinkSteps({ width: 1024, height: 768 })).toEqual([]);
});

test('a large one ends at 1024 px, in its own proportions, by steps of at most 2:1', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1025, max: 20000 }), fc.integer({ min: 100, max: 1025 }), (width, height) => {
      const sizes = [{ width, height }, ...shrinkSteps({ width, height })];
      sizes.slice(1).forEach((size, i) => {
        expect(Math.max(sizes[i].width / size.width, sizes[i].height / size.height)).toBeLessThanOrEqual(2);
      });
      expect(sizes.at(-1).width).toBe(1024);
      expect(Math.abs(sizes.at(-1).height - (height * 1024) / width)).toBeLessThanOrEqual(1);
    }),
    { seed: 6 },
  );
});
