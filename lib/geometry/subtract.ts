import { difference, FillRule } from 'clipper2-ts';

import { boundingBox, boxesMeet, cornersOf, growBox } from './box';
import { meetsBox } from './clip';
import { clockwise, containsPoint, edgesOf, type Polygon } from './polygon';
import { TOLERANCE } from './scalar';

/** Clipper works in whole numbers. Steps finer than TOLERANCE cannot move the centre enough to take a point off a line. */
const STEPS_PER_PIXEL = 1e8;

function clipAway(polygon: Polygon, holes: readonly Polygon[]): Polygon[] {
  const toSteps = (ring: Polygon): { x: number; y: number }[] =>
    clockwise(ring).map(({ x, y }) => ({
      x: Math.round(x * STEPS_PER_PIXEL),
      y: Math.round(y * STEPS_PER_PIXEL),
    }));
  return difference([toSteps(polygon)], holes.map(toSteps), FillRule.NonZero).map((ring) =>
    ring.map(({ x, y }) => ({ x: x / STEPS_PER_PIXEL, y: y / STEPS_PER_PIXEL })),
  );
}

/** What is left of `polygon` without the union of `holes`: outlines clockwise, their holes anticlockwise. */
export function subtract(polygon: Polygon, holes: readonly Polygon[]): Polygon[] {
  if (!holes.length) return [clockwise(polygon)];
  // This runs in every frame of a drag, and a shaft that touches nothing needs no clipping.
  const boxes = holes.map((hole) => growBox(boundingBox(hole), TOLERANCE));
  const aroundAll = boundingBox(boxes.flatMap(cornersOf));
  const nearEdges = edgesOf(polygon).filter((edge) => meetsBox(edge, aroundAll));
  const isApart = boxes.map(
    (box) =>
      !nearEdges.some((edge) => meetsBox(edge, box)) && !boxes.some((other) => other !== box && boxesMeet(box, other)),
  );
  const touching = holes.filter((_, index) => !isApart[index]);
  const areAllInside = !nearEdges.length && containsPoint(polygon, holes[0][0]);
  const within = holes.filter((hole, index) => isApart[index] && (areAllInside || containsPoint(polygon, hole[0])));
  return [
    ...(touching.length ? clipAway(polygon, touching) : [clockwise(polygon)]),
    ...within.map((hole) => [...clockwise(hole)].reverse()),
  ];
}
