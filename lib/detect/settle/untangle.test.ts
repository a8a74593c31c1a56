import { polygonFault } from '@/lib/geometry/polygon';

import { ringOf } from '@/lib/detect/testing/drawn-plan';
import { untangled } from './untangle';

const NOTCHED = ringOf(0, 0, 40, 0, 40, 50, 50, 50, 50, 0, 100, 0, 100, 100, 0, 100);

test('only the corners of walls that cross go back towards their taps', () => {
  const settled = ringOf(1, 1, 46, 1, 40, 50, 50, 50, 45, 1, 99, 1, 99, 99, 1, 99);
  const ring = untangled(NOTCHED, settled);
  expect(polygonFault(ring)).toBeNull();
  expect(ring.slice(6)).toEqual(settled.slice(6));
  expect(ring[1].x).toBeGreaterThan(40);
});

test('a triangle that has settled onto one line is given up', () => {
  expect(untangled(ringOf(0, 0, 100, 0, 50, 5), ringOf(0, 0, 100, 0, 50, 0))).toBeNull();
});

test('two corners that have settled on one spot are parted', () => {
  const tapped = ringOf(0, 0, 46, 3, 54, -3, 100, 0, 100, 100, 0, 100);
  const ring = untangled(tapped, ringOf(0, 0, 50, 0, 50.01, 0, 100, 0, 100, 100, 0, 100));
  expect(ring[2].x - ring[1].x).toBeGreaterThan(1);
});
