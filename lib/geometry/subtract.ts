import { difference, FillRule } from 'clipper2-ts';

import { clockwise, type Polygon } from './polygon';

/** Clipper works in whole numbers. Steps finer than TOLERANCE cannot move the centre enough to take a point off a line. */
const STEPS_PER_PIXEL = 1e8;

/** What is left of `polygon` without the union of `holes`: outlines clockwise, their holes anticlockwise. */
export function subtract(polygon: Polygon, holes: readonly Polygon[]): Polygon[] {
  const toSteps = (ring: Polygon): { x: number; y: number }[] =>
    clockwise(ring).map(({ x, y }) => ({
      x: Math.round(x * STEPS_PER_PIXEL),
      y: Math.round(y * STEPS_PER_PIXEL),
    }));
  return difference([toSteps(polygon)], holes.map(toSteps), FillRule.NonZero).map((ring) =>
    ring.map(({ x, y }) => ({ x: x / STEPS_PER_PIXEL, y: y / STEPS_PER_PIXEL })),
  );
}
