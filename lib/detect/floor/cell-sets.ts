import type { Anatomy } from '@/lib/detect/anatomy/anatomy';
import { noSpots, type SpotSet } from '@/lib/detect/anatomy/lattice';
import type { Point } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';

/** 1 for each cell that belongs, else 0. The last is for the world beyond the cells. */
export type CellSet = Uint8Array;

// These three work on sets of spots as well.

export function without(set: Uint8Array, other: Uint8Array): Uint8Array {
  const rest = set.slice();
  for (let i = 0; i < rest.length; i++) if (other[i]) rest[i] = 0;
  return rest;
}

export function joined(set: Uint8Array, other: Uint8Array): Uint8Array {
  const both = set.slice();
  for (let i = 0; i < both.length; i++) if (other[i]) both[i] = 1;
  return both;
}

export function allBut(set: Uint8Array): Uint8Array {
  return without(new Uint8Array(set.length).fill(1), set);
}

export function areaOf({ cells }: Anatomy, set: CellSet): number {
  let area = 0;
  for (let cell = 0; cell < cells.length; cell++) if (set[cell]) area += cells[cell].area;
  return area;
}

/** -1 beyond the cells. */
export function cellAt({ cells }: Anatomy, at: Point): number {
  return cells.findIndex(({ corners }) => containsPoint(corners, at));
}

/** The spots that lie in no cell of the set. */
export function spotsOutside({ lattice, spots }: Anatomy, set: CellSet): SpotSet {
  const outside = noSpots(lattice).fill(1);
  for (let cell = 0; cell < spots.length; cell++) {
    if (set[cell]) for (let i = 0, own = spots[cell]; i < own.length; i++) outside[own[i]] = 0;
  }
  return outside;
}

/** Takes the cells that hang together with `seed` out of the set, and lists them. */
function takePart({ arcs: { first, next, head } }: Anatomy, set: CellSet, seed: number): number[] {
  const members = set[seed] ? [seed] : [];
  set[seed] = 0;
  for (let i = 0; i < members.length; i++) {
    for (let arc = first[members[i]]; arc >= 0; arc = next[arc]) {
      if (!set[head[arc]]) continue;
      set[head[arc]] = 0;
      members.push(head[arc]);
    }
  }
  return members;
}

/** The cells of a set that hang together with this one; none when it is not in the set. */
export function partHolding(anatomy: Anatomy, set: CellSet, cell: number): CellSet {
  const rest = set.slice();
  takePart(anatomy, rest, cell);
  return without(set, rest);
}

/** The parts of a set that are larger than `leastArea`, the largest first. */
export function partsOf(anatomy: Anatomy, set: CellSet, leastArea: number): CellSet[] {
  const rest = set.slice();
  const parts: { part: CellSet; area: number }[] = [];
  for (let seed = rest.indexOf(1); seed >= 0; seed = rest.indexOf(1, seed)) {
    const members = takePart(anatomy, rest, seed);
    const area = members.reduce((sum, cell) => sum + anatomy.cells[cell].area, 0);
    if (area <= leastArea) continue;
    const part = new Uint8Array(set.length);
    for (let i = 0; i < members.length; i++) part[members[i]] = 1;
    parts.push({ part, area });
  }
  return parts.sort((a, b) => b.area - a.area).map(({ part }) => part);
}

/** One part of a set, with all that it surrounds: the part that holds `cell`, or else the largest. */
export function bodyOf(anatomy: Anatomy, set: CellSet, cell = -1): CellSet {
  const body = set[cell] ? partHolding(anatomy, set, cell) : (partsOf(anatomy, set, 0)[0] ?? set);
  const holes = allBut(body);
  takePart(anatomy, holes, anatomy.cells.length);
  return joined(body, holes);
}

/** A floor with as much of these sets as hangs together with it. */
export function joinedTo(anatomy: Anatomy, floor: CellSet, sets: CellSet[]): CellSet {
  return bodyOf(anatomy, sets.reduce(joined, floor), floor.indexOf(1));
}

/** The arcs that lead out of a set; with `into`, only those that lead into that one. */
export function arcsLeaving({ seams }: Anatomy, set: CellSet, into?: CellSet): number[] {
  const leaving: number[] = [];
  for (let i = 0; i < seams.length; i++) {
    const { left, right } = seams[i];
    if (set[left] !== set[right] && (!into || into[set[left] ? right : left])) leaving.push(2 * i + set[left]);
  }
  return leaving;
}

export function lengthOf({ seams }: Anatomy, arcs: number[]): number {
  return arcs.reduce((sum, arc) => sum + seams[arc >> 1].length, 0);
}

/** What a pixel of these arcs costs as a rim: little along walls, and 1 or more across blank paper. */
export function priceOf(anatomy: Anatomy, arcs: number[], costs: Float64Array): number {
  return arcs.reduce((sum, arc) => sum + costs[arc], 0) / lengthOf(anatomy, arcs);
}

/** How much of the drawing's heavy walls lies on the spots that are not `beyond`. */
export function wallsWithin({ heavy }: Anatomy, beyond: SpotSet): number {
  const { right, left, down, up } = heavy.facing;
  let weight = 0;
  for (let spot = 0; spot < beyond.length; spot++)
    if (!beyond[spot]) weight += right[spot] + left[spot] + down[spot] + up[spot];
  return weight;
}
