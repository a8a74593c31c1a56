import { movesFrom, noSpots, type Lattice, type SpotSet } from '@/lib/detect/anatomy/lattice';
import type { Facing } from '@/lib/detect/anatomy/shelter';
import { boundingBox } from '@/lib/geometry/box';

import { without } from './cell-sets';

/** A passage narrower than this share of a space's own width leads out of it. */
const NECK = 0.7;
const BARRIER = 0.45;
/** A thumb lands on lines and labels too, so a space is sought up to this many spots from it. */
const MOST_ASTRAY = 3;

/** From a spot to each of its neighbours: first the four beside it. */
function kingsMoves(columns: number): number[] {
  return [1, -1, columns, -columns, columns + 1, columns - 1, 1 - columns, -1 - columns];
}

/** The spots in `beyond`, and those behind a flank that weighs enough to stop an open space. */
export function barriersOf({ right, left, down, up }: Facing, beyond: SpotSet): SpotSet {
  const barriers = beyond.slice();
  for (let spot = 0; spot < barriers.length; spot++) {
    if (barriers[spot]) continue;
    if (right[spot] > BARRIER || left[spot] > BARRIER || down[spot] > BARRIER || up[spot] > BARRIER) barriers[spot] = 1;
  }
  return barriers;
}

/** The barriers that stand on their own and span less than `largest` pixels. */
export function furnitureIn(lattice: Lattice, barriers: SpotSet, outside: SpotSet, largest: number): SpotSet {
  const { columns, pitch } = lattice;
  const [furniture, waiting] = [noSpots(lattice), without(barriers, outside)];
  const moves = kingsMoves(columns);
  for (let seed = waiting.indexOf(1); seed >= 0; seed = waiting.indexOf(1, seed)) {
    const spots = [seed];
    let isFree = true;
    waiting[seed] = 0;
    for (let i = 0; i < spots.length; i++) {
      for (let k = 0; k < moves.length; k++) {
        const next = spots[i] + moves[k];
        if (outside[next]) isFree = false;
        else if (waiting[next]) waiting[(spots[spots.length] = next)] = 0;
      }
    }
    if (!isFree) continue;
    const { width, height } = boundingBox(spots.map((spot) => ({ x: spot % columns, y: Math.floor(spot / columns) })));
    if (Math.max(width, height) * pitch < largest) for (const spot of spots) furniture[spot] = 1;
  }
  return furniture;
}

/** The most open spot that can be reached from the tapped one by moving away from the barriers. */
function middleNear(clearance: Uint8Array, tapped: number, moves: number[]): number {
  let middle = tapped;
  for (let ring = 1; ring <= MOST_ASTRAY && !clearance[middle]; ring++) {
    for (const move of moves) if (clearance[tapped + ring * move] > clearance[middle]) middle = tapped + ring * move;
  }
  for (let uphill: number | undefined = 0; uphill !== undefined;) {
    middle += uphill;
    uphill = moves.find((move) => clearance[middle + move] > clearance[middle]);
  }
  return middle;
}

/** The open space round a spot, up to the barriers and to any doorway between them that is at most `door` pixels wide. */
export function openSpaceAround(lattice: Lattice, barriers: SpotSet, tapped: number, door: number): SpotSet {
  const { columns, pitch } = lattice;
  const clearance = movesFrom(lattice, barriers);
  const moves = kingsMoves(columns);
  const middle = middleNear(clearance, tapped, moves);
  const space = noSpots(lattice);
  if (!clearance[middle]) return space;

  const neck = Math.max(1, Math.min(Math.round(door / 2 / pitch), Math.floor(NECK * clearance[middle])));
  const queue = [middle];
  space[middle] = 1;
  for (let i = 0; i < queue.length; i++) {
    for (let k = 0; k < 4; k++) {
      const next = queue[i] + moves[k];
      if (space[next] === 0 && clearance[next] >= neck) space[(queue[queue.length] = next)] = 1;
    }
  }
  return without(
    movesFrom(lattice, space).map((apart) => (apart <= neck ? 1 : 0)),
    barriers,
  );
}
