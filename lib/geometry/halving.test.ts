import * as fc from 'fast-check';

import { halvingSteps } from './halving';

it('reaches the long side exactly, in shape, and never by more than 2:1', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  const check = (width: number, height: number, maxSide: number) => {
    const sizes = [{ width, height }, ...halvingSteps({ width, height }, maxSide)];
    const last = sizes[sizes.length - 1];
    const scale = Math.min(1, maxSide / Math.max(width, height));
    expect(Math.max(last.width, last.height)).toBe(Math.min(maxSide, Math.max(width, height)));
    expect(Math.abs(last.width - width * scale)).toBeLessThan(1);
    expect(Math.abs(last.height - height * scale)).toBeLessThan(1);
    sizes.slice(1).forEach((size, at) => {
      expect(Math.max(sizes[at].width / size.width, sizes[at].height / size.height)).toBeLessThanOrEqual(2);
    });
  };
  fc.assert(fc.property(side, side, fc.constantFrom(300, 1024, 2000, 4096), check), { seed: 1, numRuns: 300 });
});
