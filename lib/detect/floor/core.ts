import type { Anatomy } from '@/lib/detect/anatomy/anatomy';
import type { SpotSet } from '@/lib/detect/anatomy/lattice';
import type { Steps } from '@/lib/detect/steps';

import { areaOf, bodyOf, spotsOutside, wallsWithin, type CellSet } from './cell-sets';
import { enclosed } from './enclose';

/** Walls that enclose less than this share of the drawing are not its main walls. */
const LEAST_ENCLOSED = 0.1;
/** A core with less than this share of the walls is sought again, as if shelter on `GLAZED_SIDES` were neutral. */
const MOST_WALLS = 0.5;
const GLAZED_SIDES = 2.5;
/** What that finds is taken when it has this many times the walls and the area. */
const MUCH_MORE = 2;

/** A house with much glass is sheltered on fewer sides, which shows in how much of its walls the core leaves out. */
function* withGlazed(anatomy: Anatomy, core: CellSet, outdoors: SpotSet, cell: number): Steps<CellSet> {
  const wallsOf = (floor: CellSet): number => wallsWithin(anatomy, spotsOutside(anatomy, floor));
  if (wallsOf(core) >= MOST_WALLS * wallsWithin(anatomy, outdoors)) return core;
  const glazed = bodyOf(anatomy, yield* enclosed(anatomy, anatomy.heavy, outdoors, GLAZED_SIDES), cell);
  const isMuchMore =
    wallsOf(glazed) > MUCH_MORE * wallsOf(core) && areaOf(anatomy, glazed) > MUCH_MORE * areaOf(anatomy, core);
  return isMuchMore ? glazed : core;
}

/**
 * What the drawing's heaviest walls enclose; failing those any walls, and failing those its lines.
 * Where it holds several floors that stand apart, this is the one with `cell` in it, or else the largest.
 */
export function* coreOf(anatomy: Anatomy, outdoors: SpotSet, cell: number): Steps<CellSet> {
  let best: CellSet = new Uint8Array(anatomy.cells.length + 1);
  const isEnough = (): boolean => areaOf(anatomy, best) > LEAST_ENCLOSED * anatomy.size ** 2;
  for (const evidence of [anatomy.heavy, anatomy.walls, anatomy.lines]) {
    const core = bodyOf(anatomy, yield* enclosed(anatomy, evidence, outdoors), cell);
    if (isEnough() && core[cell] && !core[best.indexOf(1)]) return core;
    if (!isEnough() && areaOf(anatomy, core) > areaOf(anatomy, best)) best = core;
    if (isEnough() && best[cell] !== 0) break;
  }
  return yield* withGlazed(anatomy, best, outdoors, cell);
}
