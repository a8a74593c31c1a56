import type { Arcs } from '@/lib/detect/anatomy/anatomy';
import type { Steps } from '@/lib/detect/steps';
import { TOLERANCE } from '@/lib/geometry/scalar';

import type { CellSet } from './cell-sets';

/** Trapped gains would rise for ever, so the levels are found afresh after this many turns for each cell. */
const TURNS_A_CELL = 0.5;

/** Gives the set of cells with the most gains, less the costs of the arcs that leave it: a minimum cut. */
export type Cutter = (gains: Float64Array) => Steps<CellSet>;

/** Levels each cell by its steps from a loss, counting from 1, or 0 where none can be reached. Lists those with gains to pass on. */
function levelled({ first, next, head }: Arcs, gains: Float64Array, costs: Float64Array, level: Int32Array): number[] {
  const queue = new Int32Array(gains.length);
  const gaining: number[] = [];
  let queued = 0;
  level.fill(0);
  for (let cell = 0; cell < gains.length; cell++) if (gains[cell] < -TOLERANCE) level[(queue[queued++] = cell)] = 1;
  for (let i = 0; i < queued; i++) {
    const cell = queue[i];
    if (gains[cell] > TOLERANCE) gaining.push(cell);
    for (let arc = first[cell]; arc >= 0; arc = next[arc]) {
      const other = head[arc];
      if (level[other] === 0 && costs[arc ^ 1] > TOLERANCE) level[(queue[queued++] = other)] = level[cell] + 1;
    }
  }
  return gaining.reverse();
}

/** Each waiting cell pushes its gain to lower neighbours, and rises when they can take no more. */
function flow(
  { first, next, head }: Arcs,
  gains: Float64Array,
  costs: Float64Array,
  level: Int32Array,
  waiting: number[],
): void {
  const mostTurns = waiting.length + TURNS_A_CELL * gains.length;
  for (let i = 0; i < waiting.length && i < mostTurns; i++) {
    const cell = waiting[i];
    let lowest = 0;
    for (let arc = first[cell]; arc >= 0 && gains[cell] > TOLERANCE; arc = next[arc]) {
      const other = head[arc];
      if (costs[arc] <= TOLERANCE || level[other] === 0) continue;
      if (level[other] >= level[cell]) {
        if (lowest === 0 || level[other] < lowest) lowest = level[other];
        continue;
      }
      const amount = gains[cell] < costs[arc] ? gains[cell] : costs[arc];
      if (gains[other] <= TOLERANCE && gains[other] + amount > TOLERANCE) waiting.push(other);
      gains[cell] -= amount;
      gains[other] += amount;
      costs[arc] -= amount;
      costs[arc ^ 1] += amount;
    }
    if (gains[cell] <= TOLERANCE) continue;
    level[cell] = lowest && lowest + 1;
    if (lowest) waiting.push(cell);
  }
}

/** Gains flow towards losses until none can, by push and relabel. The cells that can then reach no loss are the set. */
function* drain(arcs: Arcs, gains: Float64Array, costs: Float64Array): Steps<CellSet> {
  const level = new Int32Array(gains.length);
  for (;;) {
    yield;
    const waiting = levelled(arcs, gains, costs, level);
    if (!waiting.length) break;
    flow(arcs, gains, costs, level, waiting);
  }
  const set = new Uint8Array(gains.length);
  for (let cell = 0; cell < set.length; cell++) if (!level[cell]) set[cell] = 1;
  return set;
}

/** Each cut starts from the flow that the last one left, so a small change of gains is little work. */
export function cutterOf(arcs: Arcs, costs: Float64Array): Cutter {
  const [gainsLeft, costsLeft] = [new Float64Array(arcs.first.length), costs.slice()];
  let before: Float64Array = gainsLeft.slice();
  return (gains) => {
    for (let cell = 0; cell < gains.length; cell++) gainsLeft[cell] += gains[cell] - before[cell];
    before = gains;
    return drain(arcs, gainsLeft, costsLeft);
  };
}
