import * as fc from 'fast-check';

import { arcsOf } from '@/lib/detect/anatomy/anatomy';
import { pacedBy } from '@/lib/detect/steps';

import { cutterOf } from './min-cut';

const CELLS = 8;
const cell = fc.nat(CELLS - 1);
const seam = fc.record({ left: cell, right: cell, costs: fc.tuple(fc.nat(9), fc.nat(9)) });
const gains = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: CELLS, maxLength: CELLS });
const EVERY_SET = Array.from({ length: 2 ** CELLS }, (_, bits) =>
  Array.from({ length: CELLS }, (_, i) => (bits >> i) & 1),
);

function worthOf(set, gains, seams) {
  const rim = seams.map(({ left, right, costs }) => (set[left] === set[right] ? 0 : costs[set[left]]));
  return gains.reduce((sum, gain, i) => sum + gain * set[i], 0) - rim.reduce((sum, cost) => sum + cost, 0);
}

test('each cut is as good as the best of all sets, whatever was cut before', async () => {
  const run = pacedBy(async () => {}, 1);
  const isBest = async (seams, rounds) => {
    const cut = cutterOf(arcsOf(CELLS - 1, seams), Float64Array.from(seams.flatMap(({ costs }) => costs)));
    for (const round of rounds) {
      const best = Math.max(...EVERY_SET.map((set) => worthOf(set, round, seams)));
      expect(worthOf(await run(cut(Float64Array.from(round))), round, seams)).toBe(best);
    }
  };
  const graph = fc.array(seam, { minLength: 6, maxLength: 20 });
  await fc.assert(fc.asyncProperty(graph, fc.array(gains, { minLength: 3, maxLength: 3 }), isBest), {
    seed: 3,
    numRuns: 150,
  });
});
