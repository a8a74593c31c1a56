import type { Point } from '@/lib/geometry/point';

import type { Face } from './faces';
import type { Tap } from './taps';
import { acrossWay, alongWay, vectorBetween } from './way';

/** A place for a corner: where a face of the wall before it meets a face of the wall after it. */
export type Joint = {
  before: Face;
  after: Face;
  at: Point;
  /** The cost of lying off the two faces, which happens when they are nearly in line but do not meet. */
  strain: number;
  drawnBefore: number;
  drawnAfter: number;
};

/** In grains: how far off a face is likely to be. */
const FACE_SPREAD = 0.8;

/** Least squares over both faces and the tap. The tap pulls only as far as the faces are in line, and so meet vaguely. */
function jointOf(before: Face, after: Face, tap: Tap, grain: number): Joint | null {
  const faceSpread = FACE_SPREAD * grain;
  const cosine = alongWay(before.way, after.way);
  const slack = ((cosine * faceSpread) / tap.spread) ** 2;
  const gapBefore = acrossWay(vectorBetween(tap.at, before.through), before.way);
  const gapAfter = acrossWay(vectorBetween(tap.at, after.through), after.way);
  const determinant = (1 + slack) ** 2 - cosine ** 2;
  const outBefore = ((1 + slack) * gapBefore - cosine * gapAfter) / determinant;
  const outAfter = ((1 + slack) * gapAfter - cosine * gapBefore) / determinant;
  const x = outBefore * before.way.y + outAfter * after.way.y;
  const y = -outBefore * before.way.x - outAfter * after.way.x;
  if (x * x + y * y > tap.reach ** 2) return null;
  const at = { x: tap.at.x + x, y: tap.at.y + y };
  const strain = ((outBefore ** 2 + outAfter ** 2) * (slack / faceSpread) ** 2) / 2;
  return { before, after, at, strain, drawnBefore: before.drawnUpTo(at), drawnAfter: after.drawnUpTo(at) };
}

export function isAsTapped({ before, after }: Joint): boolean {
  return before.kind === 'tapped' && after.kind === 'tapped';
}

/** The joints within reach of each tap. Wall `i` runs from tap `i` to the next. */
export function jointsByTap(taps: Tap[], faces: Face[][], grain: number): Joint[][] {
  return taps.map((tap, i) =>
    faces[(i || taps.length) - 1].flatMap((before) =>
      faces[i].flatMap((after) => jointOf(before, after, tap, grain) ?? []),
    ),
  );
}
