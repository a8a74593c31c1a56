import type { Anatomy } from '@/lib/detect/anatomy/anatomy';
import type { Evidence } from '@/lib/detect/anatomy/evidence';
import type { SpotSet } from '@/lib/detect/anatomy/lattice';
import { shelterOf } from '@/lib/detect/anatomy/shelter';
import type { Steps } from '@/lib/detect/steps';

import { areaOf, joined, spotsOutside, type CellSet } from './cell-sets';
import { cutterOf } from './min-cut';

/** A spot that is sheltered on this many sides is as likely a recess as a room with an open door. */
const NEUTRAL_SIDES = 3;
/** What a spot loses when it is sheltered on one side fewer, or on none; in the units of a gain. */
const LOSS = 15;
/** A gain that no rim can outweigh. */
export const CERTAIN = 1e9;
const MOST_ROUNDS = 4;
/** A floor that keeps this share of its area in a round is settled. */
const SETTLED = 0.997;

/** What each cell adds to a floor, from what each spot is worth. The world beyond the cells is never floor. */
export function gainsOf({ cells, spots, size }: Anatomy, worth: Float32Array): Float64Array {
  const gains = new Float64Array(cells.length + 1).fill(-CERTAIN);
  for (let cell = 0; cell < cells.length; cell++) {
    const own = spots[cell];
    let sum = 0;
    for (let i = 0; i < own.length; i++) sum += worth[own[i]];
    gains[cell] = ((sum / own.length) * cells[cell].area) / size;
  }
  return gains;
}

function worthOf({ lattice }: Anatomy, { facing, gain }: Evidence, outdoors: SpotSet, neutral: number): Float32Array {
  const worth = shelterOf(lattice, facing, outdoors);
  for (let spot = 0; spot < worth.length; spot++) {
    const over = worth[spot] - neutral;
    worth[spot] = over > 0 ? over * gain : over < -1 ? -LOSS : over * LOSS;
  }
  return worth;
}

/**
 * The most sheltered floor with the cheapest rim. What one round leaves outdoors shelters nothing in the next,
 * so a caption or a dimension line cannot vouch for the ground between it and the house.
 */
export function* enclosed(
  anatomy: Anatomy,
  evidence: Evidence,
  knownOutdoors: SpotSet,
  neutral = NEUTRAL_SIDES,
): Steps<CellSet> {
  const cut = cutterOf(anatomy.arcs, evidence.costs);
  for (let round = 1, outdoors = knownOutdoors, before = Infinity; ; round++) {
    yield;
    const floor = yield* cut(gainsOf(anatomy, worthOf(anatomy, evidence, outdoors, neutral)));
    const area = areaOf(anatomy, floor);
    if (round >= MOST_ROUNDS || area >= SETTLED * before) return floor;
    [outdoors, before] = [joined(outdoors, spotsOutside(anatomy, floor)), area];
  }
}
