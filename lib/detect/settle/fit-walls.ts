import { distance, type Point } from '@/lib/geometry/point';
import { signedArea } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';
import type { Pixels } from '@/types/pixels';

import { facesByWall } from './faces';
import { isAsTapped, jointsByTap } from './joints';
import { likeliestRing } from './likeliest-ring';
import { areAllFixed, grainOf, tapsOf, type TappedCorner } from './taps';
import { thumbBehind, USUAL_THUMB } from './thumb';
import { untangled } from './untangle';

/** In pixels: a move that nobody could see, and that is not worth an undo step. */
const UNSEEN_MOVE = 0.25;

function fitClockwise(pixels: Pixels, corners: TappedCorner[]): Point[] | null {
  const [taps, grain, tapped] = [tapsOf(corners), grainOf(corners), corners.map(({ at }) => at)];
  const joints = jointsByTap(taps, facesByWall(pixels, taps, grain), grain);
  // A first fit shows how this person taps, which then decides the doubtful walls.
  const meant = likeliestRing(taps, joints, USUAL_THUMB, grain).map(({ at }) => at);
  const settled = likeliestRing(taps, joints, thumbBehind(taps, meant), grain).map((joint, i) =>
    taps[i].fixed || isAsTapped(joint)
      ? tapped[i]
      : { x: clamp(joint.at.x, 0, pixels.width), y: clamp(joint.at.y, 0, pixels.height) },
  );
  const ring = untangled(tapped, settled);
  return ring?.some((point, i) => distance(point, tapped[i]) > UNSEEN_MOVE) ? ring : null;
}

/** `settleWalls` for pixels already read, which the corners and zooms refer to. An unmoved corner is its own `at`. */
export function fitWalls(pixels: Pixels, corners: TappedCorner[]): Point[] | null {
  if (areAllFixed(corners)) return null;
  if (signedArea(corners.map(({ at }) => at)) > 0) return fitClockwise(pixels, corners);
  return fitClockwise(pixels, [...corners].reverse())?.reverse() ?? null;
}
