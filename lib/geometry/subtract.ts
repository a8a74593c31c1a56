import { difference, FillRule } from 'clipper2-ts';

import { boundingBox, centreOf } from './box';
import { clockwise, type Polygon } from './polygon';

/** Clipper works in whole numbers. */
const STEPS_PER_PIXEL = 1000;

/** What is left of `polygon` without the union of `holes`: outlines clockwise, their holes anticlockwise. */
export function subtract(polygon: Polygon, holes: readonly Polygon[]): Polygon[] {
  // Rounding about the middle keeps a symmetrical shape symmetrical.
  const origin = centreOf(boundingBox(polygon));
  const toSteps = (ring: Polygon): { x: number; y: number }[] =>
    clockwise(ring).map(({ x, y }) => ({
      x: Math.round((x - origin.x) * STEPS_PER_PIXEL),
      y: Math.round((y - origin.y) * STEPS_PER_PIXEL),
    }));
  return difference([toSteps(polygon)], holes.map(toSteps), FillRule.NonZero).map((ring) =>
    ring.map(({ x, y }) => ({ x: origin.x + x / STEPS_PER_PIXEL, y: origin.y + y / STEPS_PER_PIXEL })),
  );
}
