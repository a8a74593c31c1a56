import { EMPTY, intersect, shareIn, sizeOf, subtract, unionOf, type Mask } from './mask';
import { grow, shedThinParts, shrink } from './morphology';
import { fillHoles, largestPiece, piecesOf } from './regions';

// Half the widths of the gaps to bridge, as shares of the drawing's size.
const DOOR_RADII = [0.008, 0.02, 0.04, 0.06];
const GATE_RADII = [0.08, 0.1, 0.125, 0.155, 0.19];
/** Gates are bridged only while less than this share of the linework is enclosed. */
const ENCLOSED = 0.92;
const SPUR_RADIUS = 0.02;

/** Bridges the gaps that lead into a room wider than themselves, so a doorway is closed and a recess is left open. */
function closeGaps(solid: Mask, share: number, size: number, axis: number): Mask {
  const radius = Math.max(1, Math.round(size * share));
  const grown = grow(solid, radius, axis);
  const sealed = fillHoles(grown);
  const middles = piecesOf(subtract(sealed, grown), (0.6 * Math.min(radius, 0.05 * size)) ** 2 + 4);
  if (!middles.length) return solid;
  const rooms = grow(unionOf(middles), radius + 2, axis);
  const doorways = intersect(shrink(sealed, radius, axis), grow(rooms, radius, axis));
  return fillHoles(unionOf([solid, rooms, doorways]));
}

/** The main body of a shape, without the lines and lettering that stick out of it. */
export function withoutSpurs(solid: Mask, axis: number): Mask {
  return largestPiece(shedThinParts(solid, Math.max(4, sizeOf(solid) * SPUR_RADIUS), axis));
}

/** The floor that these lines enclose. */
export function* enclose(lines: Mask, size: number, axis: number): Generator<void, Mask> {
  let solid = fillHoles(lines);
  for (const share of DOOR_RADII) {
    yield;
    solid = closeGaps(solid, share, size, axis);
  }
  let floor = EMPTY;
  let checked = EMPTY;
  for (const share of GATE_RADII) {
    yield;
    if (solid !== checked) {
      [checked, floor] = [solid, withoutSpurs(solid, axis)];
      if (shareIn(lines, grow(floor, 3)) > ENCLOSED) return floor;
    }
    solid = closeGaps(solid, share, size, axis);
  }
  return solid === checked ? floor : withoutSpurs(solid, axis);
}
