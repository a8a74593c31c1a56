import { areaOf, intersect, shareIn, sidesOf, sizeOf, subtract, union, type Mask } from './mask';
import { fillNarrowGaps, grow, shedThinParts, thinOut } from './morphology';
import { fillHoles, keepPieces } from './regions';

// Shares of the plan's size.
const DOOR_RADIUS = 0.06;
const GATE_RADIUS = 0.13;
const DEEPEST_REVEAL = 0.035;

/** Fills the dents that window reveals and inward door swings leave. A recess, being square or walled, stays. */
export function* fillDoorways(floor: Mask, ink: Mask, axis: number): Generator<void, Mask> {
  const size = sizeOf(floor);
  const walls = grow(thinOut(ink, Math.max(3, size * 0.01)), 3);
  let filled = floor;
  for (const radius of [DOOR_RADIUS, GATE_RADIUS]) {
    yield;
    const smooth = fillNarrowGaps(filled, size * radius, axis);
    const dents = keepPieces(shedThinParts(subtract(smooth, filled), 1), 20, (dent) => {
      const [long, short] = sidesOf(dent, axis);
      if (radius === DOOR_RADIUS && short < size * DEEPEST_REVEAL && long > 1.5 * short) return true;
      return areaOf(dent) < 0.78 * long * short && shareIn(intersect(grow(dent, 3), floor), walls) < 0.5;
    });
    filled = fillHoles(union(filled, intersect(grow(dents, 2), smooth)));
  }
  return filled;
}
