import type { Anatomy } from '@/lib/detect/anatomy/anatomy';
import { noSpots, spotAt, widened, type SpotSet } from '@/lib/detect/anatomy/lattice';
import { shelterOf } from '@/lib/detect/anatomy/shelter';
import type { Steps } from '@/lib/detect/steps';
import type { Point } from '@/lib/geometry/point';

import { broadCells, WRAPPING } from './annexes';
import {
  allBut,
  arcsLeaving,
  cellAt,
  joinedTo,
  lengthOf,
  partHolding,
  spotsOutside,
  without,
  type CellSet,
} from './cell-sets';
import { CERTAIN, gainsOf } from './enclose';
import { cutterOf } from './min-cut';
import { barriersOf, openSpaceAround } from './open-space';

// What a spot is worth, in the units of a gain: in the tapped space, in the walls round it, and anywhere else.
const SPACE_WORTH = 40;
const WALL_WORTH = 8;
const OTHER_WORTH = -3;
// Shares of the drawing's size.
const SPACE_WALL = 0.04;
const GATE = 0.2;
/** Ground that lines shelter on fewer sides than this is open country. */
const FEWEST_SIDES = 2.5;

/** The floor with a space and its walls added, as far as the cheapest rim round them. */
function* pulledIn(anatomy: Anatomy, floor: CellSet, inside: SpotSet, space: SpotSet): Steps<CellSet> {
  const { lattice, size, arcs, lines } = anatomy;
  const [nearSpace, nearFloor] = [space, inside].map((spots) => widened(lattice, spots, SPACE_WALL * size));
  const worth = new Float32Array(space.length).fill(OTHER_WORTH);
  for (let spot = 0; spot < worth.length; spot++) {
    // The wall between the two must come too, or they would not join.
    if (nearSpace[spot]) worth[spot] = space[spot] || nearFloor[spot] ? SPACE_WORTH : WALL_WORTH;
  }
  const gains = gainsOf(anatomy, worth).map((gain, cell) => (floor[cell] ? CERTAIN : gain));
  return yield* cutterOf(arcs, lines.costs)(gains);
}

/** The floor with the tapped part beside it; null where nothing bounds that part, or it stands apart. */
export function* takenIn(anatomy: Anatomy, floor: CellSet, lined: CellSet, at: Point): Steps<CellSet | null> {
  const { lattice, size, lines, walls } = anatomy;
  const [cell, spot] = [cellAt(anatomy, at), spotAt(lattice, at.x, at.y)];
  if (cell < 0) return null;
  const grownBy = (cells: CellSet): CellSet =>
    joinedTo(anatomy, floor, [partHolding(anatomy, without(cells, floor), cell)]);

  // All that lines enclose there goes as one part, tiles and all. Only a strip, such as the rest of a wall, may run round the house.
  const perimeter = lengthOf(anatomy, arcsLeaving(anatomy, floor));
  const broad = broadCells(anatomy, without(lined, floor));
  for (const cells of broad[cell] ? [lined, broad] : [without(lined, broad), lined]) {
    yield;
    const grown = grownBy(cells);
    const mayWrap = !broad[cell] && cells !== lined;
    if (grown[cell] && (mayWrap || lengthOf(anatomy, arcsLeaving(anatomy, floor, grown)) < WRAPPING * perimeter))
      return grown;
  }

  const shelter = shelterOf(lattice, lines.facing, noSpots(lattice));
  if (shelter[spot] >= FEWEST_SIDES) {
    const inside = allBut(spotsOutside(anatomy, floor));
    const beyond = inside.map((isInside, i) => (isInside || shelter[i] < FEWEST_SIDES ? 1 : 0));
    for (const { facing } of [lines, walls]) {
      yield;
      const space = openSpaceAround(lattice, barriersOf(facing, beyond), spot, GATE * size);
      const grown = grownBy(yield* pulledIn(anatomy, floor, inside, space));
      if (grown[cell]) return grown;
    }
  }
  return lined[cell] ? grownBy(lined) : null;
}
