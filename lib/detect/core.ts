import type { Drawing } from './drawings';
import { areaOf, extentOf, intersect, liesWithin, sidesOf, sizeOf, union, unionOf, type Mask } from './mask';
import { fillNarrowGaps, grow, shedThinParts, smear, thinOut } from './morphology';
import { fillHoles, piecesOf } from './regions';

/** A drawing's walls, and the floor with a wall in at least three directions (`likely`) or in all four (`certain`). */
export type Core = { walls: Mask; likely: Mask; certain: Mask };

// Lengths are shares of the drawing's size.
const THINNEST_WALL = 0.007;
const SHORT_WALL = 0.06;
const LONG_WALL = 0.16;

/** Short strokes count only among the long ones: further out they are the figures of a dimension line. */
function wallsAmong(strokes: Mask, size: number, axis: number): Mask {
  const pieces = piecesOf(strokes, size * 0.05).filter((piece) => sidesOf(piece)[0] > size * SHORT_WALL);
  const box = extentOf(unionOf(pieces.filter((piece) => sidesOf(piece)[0] > size * LONG_WALL)), axis);
  return unionOf(pieces.filter((piece) => liesWithin(extentOf(piece, axis), box, size * 0.03)));
}

function* walledIn(strokes: Mask, { floor, axis }: Drawing): Generator<void, Core> {
  const size = sizeOf(floor);
  const [long] = sidesOf(floor, axis);
  yield;
  const walls = wallsAmong(strokes, size, axis);
  yield;
  const [east, south, west, north] = [0, 1, 2, 3].map((turns) => smear(walls, long, axis + (turns * Math.PI) / 2));
  const across = intersect(east, west);
  const down = intersect(north, south);
  const threeSides = union(intersect(across, union(north, south)), intersect(down, union(east, west)));
  yield;
  const rooms = shedThinParts(intersect(floor, fillHoles(fillNarrowGaps(threeSides, 2, axis))), size * 0.03, axis);
  const walled = union(rooms, intersect(walls, grow(rooms, size * 0.04, axis)));
  // Windows that face each other leave a stripe through a room.
  const likely = intersect(floor, fillHoles(fillNarrowGaps(walled, size * 0.07, axis)));
  return { walls, likely, certain: intersect(across, down) };
}

/** Solid walls where they account for the plan, otherwise double lines; a drawing with neither is all core. */
export function* findCore(drawing: Drawing, ink: Mask): Generator<void, Core> {
  const { lines, floor, axis } = drawing;
  const size = sizeOf(floor);
  const ownInk = intersect(ink, floor);
  // Beside heavy walls, a line two pixels wide is still only a line.
  const leastWidth = areaOf(thinOut(ownInk, 6)) > 0.5 * areaOf(ownInk) ? 3 : 2;
  const solid = yield* walledIn(thinOut(ownInk, Math.max(leastWidth, size * THINNEST_WALL)), drawing);
  if (areaOf(solid.likely) > 0.7 * areaOf(floor)) return solid;
  yield;
  const paired = fillNarrowGaps(intersect(lines, floor), size * 0.01, axis);
  yield;
  const hollow = yield* walledIn(shedThinParts(paired, Math.max(3, size * THINNEST_WALL), axis), drawing);
  const core = areaOf(solid.likely) > 0.6 * areaOf(hollow.likely) ? solid : hollow;
  return areaOf(core.likely) > 0.2 * areaOf(floor) ? core : { ...core, likely: floor, certain: floor };
}
