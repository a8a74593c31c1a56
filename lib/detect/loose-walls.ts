import { straightness } from './lettering';
import { areaOf, boxAreaOf, extentOf, intersect, liesWithin, shareIn, sidesOf, unionOf, type Mask } from './mask';
import { grow, strokeWidth } from './morphology';
import { fillHoles, largestPiece } from './regions';
import type { Tones } from './tones';

/** Wall pieces this far apart, as a share of the drawing's size, can still be one building. */
const WIDEST_GAP = 0.12;
const MOST_ROUNDS = 4;
/** A piece must be this heavy beside the main one; at `WALL_HEFT` it is heavy enough beside anything. */
const LEAST_HEFT = 0.6;
const WALL_HEFT = 10;

function heftOf(piece: Mask, ink: Mask): number {
  return strokeWidth(piece) * (0.3 + shareIn(piece, ink));
}

/** A corner, a solid bar or straight lines; lettering is none of them. */
function isWallShaped(piece: Mask, ink: Mask, tones: Tones, axis: number): boolean {
  const fill = areaOf(piece) / boxAreaOf(piece, axis);
  if (fill < 0.35) return true;
  const unbroken = sidesOf(largestPiece(intersect(piece, ink)), axis)[0] / sidesOf(piece, axis)[0];
  const isBar = fill > 0.75 && unbroken > 0.6 && shareIn(piece, ink) > 0.5;
  return isBar || straightness(piece, tones, axis) > 0.75;
}

/** The seed, and the pieces of wall that open doors and windows have cut off from it. */
export function* withLooseWalls(
  seed: Mask,
  pieces: Mask[],
  ink: Mask,
  tones: Tones,
  axis: number,
): Generator<void, Mask[]> {
  const group = new Set([seed]);
  const leastHeft = Math.min(heftOf(seed, ink) * LEAST_HEFT, WALL_HEFT);
  for (let round = 0, before = 0; round < MOST_ROUNDS && group.size > before; round++) {
    yield;
    before = group.size;
    const solid = fillHoles(unionOf([...group]));
    const box = extentOf(solid, axis);
    const size = Math.sqrt(boxAreaOf(solid, axis));
    const touch = grow(solid, Math.max(1, size * 0.005));
    const reach = grow(solid, size * WIDEST_GAP, axis);
    const belongs = (piece: Mask): boolean => {
      if (shareIn(piece, touch) > 0) return true;
      if (!liesWithin(extentOf(piece, axis), box, 0.03 * size)) {
        if (shareIn(piece, reach) === 0) return false;
        const [long, short] = sidesOf(piece, axis);
        const isDrawingOfItsOwn = short > size * 0.06 && areaOf(fillHoles(piece)) > 0.6 * long * short;
        if (isDrawingOfItsOwn) return false;
      }
      return heftOf(piece, ink) >= leastHeft && isWallShaped(piece, ink, tones, axis);
    };
    for (let i = 0; i < pieces.length; i++) {
      if (i % 25 === 0) yield;
      if (!group.has(pieces[i]) && belongs(pieces[i])) group.add(pieces[i]);
    }
  }
  return [...group];
}
