import { spotAt, type Lattice, type SpotSet } from './lattice';
import type { WeighedFlank } from './weights';

/** For each spot, the weight of a flank just beyond it that faces right, left, down or up. */
export type Facing = Record<'right' | 'left' | 'down' | 'up', Float32Array>;

/** A flank faces a way when it is at least this square to it, as a sine. */
const GLANCING = 0.3;
const SAMPLES_A_SPOT = 1.2;

/** `weightOf` is given a flank and the number of a step along it. */
export function facingOf(
  lattice: Lattice,
  flanks: WeighedFlank[],
  weightOf: (flank: WeighedFlank, step: number) => number,
): Facing {
  const { pitch, columns, rows } = lattice;
  const [right, left, down, up] = Array.from({ length: 4 }, () => new Float32Array(columns * rows));
  for (const flank of flanks) {
    const { from, to, length, wall } = flank;
    const dx = (to.x - from.x) / length;
    const dy = (to.y - from.y) / length;
    const sideways = dy > GLANCING ? right : dy < -GLANCING ? left : null;
    const endways = dx > GLANCING ? up : dx < -GLANCING ? down : null;
    const count = Math.ceil((SAMPLES_A_SPOT * length) / pitch);
    for (let k = 0; k < count; k++) {
      const share = (k + 0.5) / count;
      const weight = weightOf(flank, (share * wall.length) | 0);
      if (!weight) continue;
      const spot = spotAt(
        lattice,
        from.x + dx * length * share - (dy * pitch) / 2,
        from.y + dy * length * share + (dx * pitch) / 2,
      );
      if (sideways && sideways[spot] < weight) sideways[spot] = weight;
      if (endways && endways[spot] < weight) endways[spot] = weight;
    }
  }
  return { right, left, down, up };
}

/** For each spot, from 0 to 4: on how many sides a flank faces away from it, with nothing `outdoors` between them. */
export function shelterOf(
  { columns, rows }: Lattice,
  { right, left, down, up }: Facing,
  outdoors: SpotSet,
): Float32Array {
  const shelter = new Float32Array(columns * rows);
  const cast = (weights: Float32Array, start: number, stride: number, count: number): void => {
    for (let spot = start, best = 0; count-- > 0; spot += stride) {
      if (outdoors[spot]) {
        // A flank on the very edge of what is outdoors may have fallen on the wrong side of it.
        best = outdoors[spot + stride] ? 0 : weights[spot];
      } else if (weights[spot] > best) best = weights[spot];
      if (best) shelter[spot] += best;
    }
  };
  for (let row = 0; row < rows; row++) {
    cast(left, row * columns, 1, columns);
    cast(right, (row + 1) * columns - 1, -1, columns);
  }
  for (let column = 0; column < columns; column++) {
    cast(up, column, columns, rows);
    cast(down, (rows - 1) * columns + column, -columns, rows);
  }
  return shelter;
}
