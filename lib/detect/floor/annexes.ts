import type { Anatomy } from '@/lib/detect/anatomy/anatomy';
import { widened, type SpotSet } from '@/lib/detect/anatomy/lattice';
import type { Steps } from '@/lib/detect/steps';

import { isAnnotated } from './annotation';
import {
  allBut,
  arcsLeaving,
  areaOf,
  joinedTo,
  lengthOf,
  partsOf,
  priceOf,
  spotsOutside,
  without,
  type CellSet,
} from './cell-sets';
import { enclosed } from './enclose';

/** A part beside a floor: the floor's arcs that it lies `against`, and its own arcs that would be the new `rim`. */
type Annex = { part: CellSet; against: number[]; rim: number[]; isBroad: boolean; isCompact: boolean };

// Shares of the drawing's size.
const SMALLEST_ANNEX = 0.022;
const STRIP_HALF_WIDTH = 0.025;
/** A part that runs along more than this share of the floor's rim is a margin, a band of dimensions or a lawn. */
export const WRAPPING = 0.4;
/** A balcony is at most this many times as long as it is deep. */
const LONGEST_BALCONY = 12;
// Prices of a rim: by how much a lighter wall is dearer; one that is hardly a wall; the dearest along railings, and along lines.
const LIGHTER = 0.06;
const WEAK_RIM = 0.4;
const WALLED_RIM = 0.33;
const LINED_RIM = 0.45;

/** The cells of a set that are more than a narrow strip. */
export function broadCells(anatomy: Anatomy, set: CellSet): CellSet {
  const { lattice, size, spots } = anatomy;
  const middles = allBut(widened(lattice, spotsOutside(anatomy, set), STRIP_HALF_WIDTH * size));
  const broad = widened(lattice, middles, STRIP_HALF_WIDTH * size + lattice.pitch);
  return set.map((belongs, cell) =>
    belongs && 2 * spots[cell].filter((spot) => broad[spot]).length > spots[cell].length ? 1 : 0,
  );
}

function* annexesOf(anatomy: Anatomy, floor: CellSet, wider: CellSet): Steps<Annex[]> {
  const { size } = anatomy;
  const extra = without(wider, floor);
  const broad = broadCells(anatomy, extra);
  const floorRim = arcsLeaving(anatomy, floor);
  const perimeter = lengthOf(anatomy, floorRim);
  const annexes: Annex[] = [];
  for (const cells of [broad, without(extra, broad)]) {
    for (const part of partsOf(anatomy, cells, (SMALLEST_ANNEX * size) ** 2)) {
      yield;
      const against = floorRim.filter((arc) => part[anatomy.arcs.head[arc]]);
      const rim = arcsLeaving(anatomy, part).filter((arc) => !floor[anatomy.arcs.head[arc]]);
      const contact = lengthOf(anatomy, against);
      const isCompact = contact < WRAPPING * perimeter;
      if (contact) annexes.push({ part, against, rim, isBroad: cells === broad, isCompact });
    }
  }
  return annexes;
}

/** The outer wall is the heaviest, so a part behind a lighter one belongs only if it is shaped like a balcony or a garage. */
function isWalledIn(anatomy: Anatomy, { against, rim, isBroad, isCompact }: Annex): boolean {
  const { heavy, walls } = anatomy;
  const inner = priceOf(anatomy, against, heavy.costs);
  if (inner > WEAK_RIM || priceOf(anatomy, rim, heavy.costs) < inner + LIGHTER) return true;
  const price = priceOf(anatomy, rim, walls.costs);
  return isBroad ? isCompact && price < WALLED_RIM : price < priceOf(anatomy, against, walls.costs);
}

function isBalcony(anatomy: Anatomy, { part, against, rim, isCompact }: Annex): boolean {
  return (
    isCompact &&
    areaOf(anatomy, part) * LONGEST_BALCONY > lengthOf(anatomy, against) ** 2 &&
    priceOf(anatomy, rim, anatomy.lines.costs) < LINED_RIM
  );
}

/** The core with what is walled or railed in beside it. */
export function* withWings(anatomy: Anatomy, core: CellSet, outdoors: SpotSet): Steps<CellSet> {
  const wider = joinedTo(anatomy, core, [yield* enclosed(anatomy, anatomy.walls, outdoors)]);
  const wings = yield* annexesOf(anatomy, core, wider);
  return joinedTo(
    anatomy,
    core,
    wings.filter((annex) => isWalledIn(anatomy, annex)).map(({ part }) => part),
  );
}

/**
 * On a sales plan a single line makes a balcony. On a working drawing it is a terrace, a roof or a dimension.
 * `lined` is all that any line encloses.
 */
export function* withBalconies(
  anatomy: Anatomy,
  walled: CellSet,
  outdoors: SpotSet,
): Steps<{ floor: CellSet; lined: CellSet }> {
  const lined = joinedTo(anatomy, walled, [yield* enclosed(anatomy, anatomy.lines, outdoors)]);
  const balconies = (yield* annexesOf(anatomy, walled, lined)).filter((annex) => isBalcony(anatomy, annex));
  const floor = joinedTo(
    anatomy,
    walled,
    balconies.map(({ part }) => part),
  );
  yield;
  return { floor: balconies.length && isAnnotated(anatomy, floor) ? walled : floor, lined };
}
