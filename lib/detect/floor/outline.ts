import type { Anatomy } from '@/lib/detect/anatomy/anatomy';
import type { Steps } from '@/lib/detect/steps';
import { between, distance, turn, type Point } from '@/lib/geometry/point';
import { polygonFault, signedArea } from '@/lib/geometry/polygon';
import { fractionAlong, type Segment } from '@/lib/geometry/segment';

import { arcsLeaving, type CellSet } from './cell-sets';

/** A way to drop corners: how many, the `corner` that takes their place, if any, and its `cost`, of which 1 is too much. */
type Shortcut = { dropped: number; corner: Point | null; cost: number };

/** Corners nearer than this many pixels to each other, or to the line between their neighbours, are none. */
const HAIR = 0.005;
// Shares of the drawing's size: the side of a square notch, and the depth of a long step, that are worth their corners.
const DETAIL = 0.018;
const SLIGHTEST_STEP = 0.002;
// Also shares of its size.
const LONGEST_SPIKE = 0.16;
const DEEPEST_DOORWAY = 0.04;
const WIDEST_DOORWAY = 0.16;
/** A doorway's dent is closed this many times as readily as another jog. */
const DOORWAY_EASE = 7;
/** Cutting a corner off tilts a wall, so it costs this many times as much as carrying walls on. */
const TILTING = 3;
const MOST_DROPPED = 3;
const SHORTCUTS_AT_A_TIME = 40;

/** Takes one closed ring of sides out of the list, and gives where each starts. */
function takeRing(sides: Segment[]): Point[] {
  const ring: Point[] = [];
  for (let next = sides.length - 1; next >= 0;) {
    const [[from, to]] = sides.splice(next, 1);
    ring.push(from);
    next = -1;
    for (let i = 0, gap = Math.abs(ring[0].x - to.x) + Math.abs(ring[0].y - to.y); i < sides.length; i++) {
      const start = sides[i][0];
      if (start.x - to.x > gap || to.x - start.x > gap) continue;
      const apart = Math.abs(start.x - to.x) + Math.abs(start.y - to.y);
      if (apart < gap) [next, gap] = [i, apart];
    }
  }
  return ring;
}

/** The rim of a floor, clockwise, with a corner wherever it turns. */
export function rimOf(anatomy: Anatomy, floor: CellSet): Point[] {
  const sides = arcsLeaving(anatomy, floor).map((arc): Segment => {
    const { from, to } = anatomy.seams[arc >> 1];
    return arc & 1 ? [to, from] : [from, to];
  });
  let largest: Point[] = [];
  while (sides.length) {
    const ring = takeRing(sides);
    if (signedArea(ring) > signedArea(largest)) largest = ring;
  }
  const apart = largest.filter((point, i) => distance(point, largest[(i + 1) % largest.length]) > HAIR);
  return apart.filter((point, i) => {
    const [before, after] = [apart[(i || apart.length) - 1], apart[(i + 1) % apart.length]];
    return Math.abs(turn(before, point, after)) > HAIR * distance(before, after);
  });
}

/** The cheapest way to drop the corners after corner `i`: cut one off, or carry two walls on until they meet. */
function shortcutAfter(ring: Point[], i: number, size: number): Shortcut {
  const at = (k: number): Point => ring[(i + k) % ring.length];
  const [start, leave] = [at(0), at(1)];
  const costOf = (area: number, span: number): number => area / ((DETAIL * size) ** 2 + SLIGHTEST_STEP * size * span);
  const cutOff = costOf(Math.abs(turn(start, leave, at(2))) / 2, distance(start, at(2)));
  let best: Shortcut = { dropped: 1, corner: null, cost: TILTING * cutOff };
  for (let dropped = 2; dropped <= MOST_DROPPED && ring.length - dropped >= 3; dropped++) {
    const [rejoin, end] = [at(dropped), at(dropped + 1)];
    const crossing = turn(start, leave, rejoin) / (turn(start, leave, rejoin) - turn(start, leave, end));
    const corner = between(rejoin, end, crossing);
    const [near, far] = [distance(corner, leave), distance(corner, rejoin)].sort((a, b) => a - b);
    const isDoorway =
      dropped === MOST_DROPPED &&
      turn(start, leave, at(2)) > 0 &&
      near < DEEPEST_DOORWAY * size &&
      far < WIDEST_DOORWAY * size;
    const overshoot = isDoorway ? SLIGHTEST_STEP * size : 0;
    if (!((crossing - 1) * distance(rejoin, end) < overshoot && fractionAlong([start, leave], corner) > 0)) continue;
    let area = 0;
    for (let k = 1; k < dropped; k++) area += Math.abs(turn(corner, at(k), at(k + 1))) / 2;
    const cost = Math.max(
      costOf(isDoorway ? area / DOORWAY_EASE : area, distance(leave, rejoin)),
      near / (LONGEST_SPIKE * size),
    );
    if (cost < best.cost) best = { dropped, corner, cost };
  }
  return best;
}

/** The corners that a person would tap: a rim without its small jogs, its long sides unmoved. Simple, or else null. */
export function* outlineOf(rim: Point[], size: number): Steps<Point[] | null> {
  const ring = [...rim];
  const shortcuts = ring.map((_, i) => shortcutAfter(ring, i, size));
  for (let taken = 0; ring.length > 3; taken++) {
    if (taken % SHORTCUTS_AT_A_TIME === 0) yield;
    const cheapest = shortcuts.reduce((best, { cost }, i) => (cost < shortcuts[best].cost ? i : best), 0);
    const { dropped, corner, cost } = shortcuts[cheapest];
    if (cost > 1 && !polygonFault(ring)) return ring;
    ring.push(...ring.splice(0, cheapest));
    shortcuts.push(...shortcuts.splice(0, cheapest));
    ring.splice(1, dropped, ...(corner ? [corner] : []));
    shortcuts.splice(1, corner ? dropped - 1 : dropped);
    for (let k = -MOST_DROPPED - 1; k <= 1; k++) {
      const i = (k + 2 * ring.length) % ring.length;
      shortcuts[i] = shortcutAfter(ring, i, size);
    }
  }
  return polygonFault(ring) ? null : ring;
}
