import type { Box } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';

/** Evenly spaced spots over a box, numbered row by row. */
export type Lattice = { box: Box; pitch: number; columns: number; rows: number };
/** 1 for each spot of a lattice that belongs, else 0. */
export type SpotSet = Uint8Array;

const SPOTS_ALONG = 115;
/** More moves than any lattice is wide, where it matters. */
const FURTHEST = 250;

export function latticeOver(box: Box): Lattice {
  const pitch = Math.sqrt(box.width * box.height) / SPOTS_ALONG;
  return { box, pitch, columns: Math.ceil(box.width / pitch), rows: Math.ceil(box.height / pitch) };
}

export function noSpots({ columns, rows }: Lattice): SpotSet {
  return new Uint8Array(columns * rows);
}

export function spotAt({ box, pitch, columns }: Lattice, x: number, y: number): number {
  return (((y - box.y) / pitch) | 0) * columns + (((x - box.x) / pitch) | 0);
}

/** The square of spots within `reach` pixels of one. */
export function spotsRound(lattice: Lattice, spot: number, reach: number): SpotSet {
  const [round, most] = [noSpots(lattice), Math.round(reach / lattice.pitch)];
  for (let middle = spot - most * lattice.columns; middle <= spot + most * lattice.columns; middle += lattice.columns) {
    if (middle >= most) round.fill(1, middle - most, middle + most + 1);
  }
  return round;
}

/** The spots in a clockwise convex shape; for one too thin to hold any, the spot nearest its middle. */
export function spotsIn(lattice: Lattice, corners: Point[]): number[] {
  const { box, pitch, columns } = lattice;
  let top = Infinity;
  let bottom = -Infinity;
  let sumX = 0;
  for (let i = 0; i < corners.length; i++) {
    const { x, y } = corners[i];
    if (y < top) top = y;
    if (y > bottom) bottom = y;
    sumX += x;
  }
  const spots: number[] = [];
  for (let row = Math.ceil((top - box.y) / pitch - 0.5); box.y + (row + 0.5) * pitch < bottom; row++) {
    const y = box.y + (row + 0.5) * pitch;
    let left = 0;
    let right = 0;
    for (let i = 0, a = corners[corners.length - 1]; i < corners.length; a = corners[i++]) {
      const b = corners[i];
      if (a.y > y === b.y > y) continue;
      const column = (a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x) - box.x) / pitch - 0.5;
      if (b.y > a.y) right = column;
      else left = column;
    }
    for (let column = Math.ceil(left); column < right; column++) spots.push(row * columns + column);
  }
  return spots.length ? spots : [spotAt(lattice, sumX / corners.length, (top + bottom) / 2)];
}

/** How many king's moves each spot is from the nearest in the set. */
export function movesFrom({ columns }: Lattice, set: SpotSet): Uint8Array {
  const moves = new Uint8Array(set.length);
  for (let spot = 0; spot < set.length; spot++) if (!set[spot]) moves[spot] = FURTHEST;
  for (const way of [1, -1]) {
    const row = way * columns;
    for (let left = set.length - columns - 1, spot = way > 0 ? columns + 1 : left - 1; left-- > 0; spot += way) {
      if (!moves[spot]) continue;
      let nearest = moves[spot - way];
      if (moves[spot - row] < nearest) nearest = moves[spot - row];
      if (moves[spot - row - 1] < nearest) nearest = moves[spot - row - 1];
      if (moves[spot - row + 1] < nearest) nearest = moves[spot - row + 1];
      if (nearest + 1 < moves[spot]) moves[spot] = nearest + 1;
    }
  }
  return moves;
}

/** The set, and the spots within `reach` pixels of it. */
export function widened(lattice: Lattice, set: SpotSet, reach: number): SpotSet {
  const most = Math.max(1, Math.round(reach / lattice.pitch));
  const near = movesFrom(lattice, set);
  for (let spot = 0; spot < near.length; spot++) near[spot] = near[spot] > most ? 0 : 1;
  return near;
}
