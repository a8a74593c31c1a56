import type { Steps } from '@/lib/detect/steps';
import type { Size } from '@/lib/geometry/box';

import { angleOf, type Flank } from './flanks';

/** Flanks that pass through the same square of this many pixels touch. */
const TOUCH = 6;
const TOUCH_STEP = 4;
/** A flank reaches across a doorway to the next in line: by this share of its length, up to a share of the page. */
const REACH = 0.5;
const LONGEST_REACH = 0.05;
const DIRECTIONS = 8;
const FLANKS_AT_A_TIME = 300;

/** The flanks in groups that touch, or that face each other end to end across a doorway. */
export function* touchingGroups(flanks: Flank[], { width, height }: Size): Steps<Flank[][]> {
  const [columns, rows] = [Math.ceil(width / TOUCH), Math.ceil(height / TOUCH)];
  // Layer 0 holds the flanks; each of the others holds their reaches in one direction.
  const owners = new Int32Array((DIRECTIONS + 1) * columns * rows).fill(-1);
  const parents = Int32Array.from(flanks, (_, i) => i);
  const rootOf = (i: number): number => {
    while (parents[i] !== i) i = parents[i] = parents[parents[i]];
    return i;
  };
  const claim = (i: number, layer: number, start: number, end: number): void => {
    const { from, to, length } = flanks[i];
    for (let along = start; along <= end; along += TOUCH_STEP) {
      const x = (from.x + ((to.x - from.x) * along) / length) / TOUCH;
      const y = (from.y + ((to.y - from.y) * along) / length) / TOUCH;
      if (x < 0 || y < 0 || x >= columns || y >= rows) continue;
      const at = (layer * rows + (y | 0)) * columns + (x | 0);
      if (owners[at] >= 0 && owners[at] !== i) parents[rootOf(owners[at])] = rootOf(i);
      owners[at] = i;
    }
  };
  for (let i = 0; i < flanks.length; i++) {
    if (i % FLANKS_AT_A_TIME === 0) yield;
    const { length } = flanks[i];
    const reach = Math.min(REACH * length, LONGEST_REACH * Math.max(width, height));
    const layer = 1 + (Math.round((angleOf(flanks[i]) / Math.PI + 1) * DIRECTIONS) % DIRECTIONS);
    claim(i, 0, -TOUCH, length + TOUCH);
    claim(i, layer, -reach, 0);
    claim(i, layer, length, length + reach);
  }
  const groups = new Map<number, Flank[]>();
  flanks.forEach((flank, i) => {
    if (!groups.get(rootOf(i))?.push(flank)) groups.set(rootOf(i), [flank]);
  });
  return [...groups.values()];
}
