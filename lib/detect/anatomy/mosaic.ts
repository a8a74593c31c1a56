import type { Steps } from '@/lib/detect/steps';
import type { Point } from '@/lib/geometry/point';
import { signedArea } from '@/lib/geometry/polygon';
import { TOLERANCE } from '@/lib/geometry/scalar';

import { NEAR, rightOf, type Divide, type Line, type Piece } from './partition';

export type Cell = { corners: Point[]; area: number };
/** How many pixels of a seam are drawn: at all, as the face of a wall, and as the face of a heavy one. */
export type Drawn = { line: number; wall: number; heavy: number };
/** Where two cells meet. `forward` is drawn by flanks that run from `from` to `to`, and so have the `right` cell behind them. */
export type Seam = {
  from: Point;
  to: Point;
  length: number;
  left: number;
  right: number;
  forward: Drawn;
  backward: Drawn;
};
/** Convex cells that fill a box. The world beyond it counts as one more, numbered after the last. */
export type Mosaic = { cells: Cell[]; seams: Seam[] };

type Span = { start: number; end: number; cell: number };
/** The stretches of a divide that each cell to its left and right lies along. */
type Banks = { left: Span[]; right: Span[] };

const PIECES_AT_A_TIME = 2000;
const DIVIDES_AT_A_TIME = 400;

function alongOf({ at, way }: Line, { x, y }: Point): number {
  return (x - at.x) * way.x + (y - at.y) * way.y;
}

function seamOf(divide: Divide, start: number, end: number, left: number, right: number): Seam {
  const { at, way, flanks } = divide;
  const forward = { line: 0, wall: 0, heavy: 0 };
  const backward = { line: 0, wall: 0, heavy: 0 };
  for (let i = 0; i < flanks.length; i++) {
    const { from, to, wall, heavy } = flanks[i];
    const first = alongOf(divide, from);
    const step = (alongOf(divide, to) - first) / wall.length;
    const low = Math.max(0, ((step > 0 ? start : end) - first) / step);
    const high = Math.min(wall.length, ((step > 0 ? end : start) - first) / step);
    if (low >= high) continue;
    const drawn = step > 0 ? forward : backward;
    const offset = rightOf(divide, from) / NEAR;
    const drift = (rightOf(divide, to) / NEAR - offset) / wall.length;
    for (let k = low | 0; k < high; k++) {
      const apart = offset + drift * (k + 0.5);
      if (apart > 1 || apart < -1) continue;
      const share =
        ((high < k + 1 ? high : k + 1) - (low > k ? low : k)) * (1 - apart * apart * (apart > 0 ? apart : -apart));
      const pixels = share * (step > 0 ? step : -step);
      drawn.line += pixels;
      drawn.wall += pixels * wall[k];
      drawn.heavy += pixels * heavy[k];
    }
  }
  const from = { x: at.x + way.x * start, y: at.y + way.y * start };
  const to = { x: at.x + way.x * end, y: at.y + way.y * end };
  return { from, to, length: end - start, left, right, forward, backward };
}

const byStart = (a: Span, b: Span): number => a.start - b.start;

function addSeams(divide: Divide, { left, right }: Banks, seams: Seam[]): void {
  left.sort(byStart);
  right.sort(byStart);
  for (let i = 0, j = 0; i < left.length && j < right.length;) {
    const start = Math.max(left[i].start, right[j].start);
    const end = Math.min(left[i].end, right[j].end);
    if (end - start > TOLERANCE) seams.push(seamOf(divide, start, end, left[i].cell, right[j].cell));
    if (left[i].end < right[j].end) i++;
    else j++;
  }
}

/** The pieces that are split no further, and the seams between them. */
export function* mosaicOf(whole: Piece): Steps<Mosaic> {
  const cells: Cell[] = [];
  const banks = new Map<Divide, Banks>(whole.sides.map((side) => [side, { left: [], right: [] }]));
  const pieces = [whole];
  for (let next = 0; next < pieces.length; next++) {
    if (next % PIECES_AT_A_TIME === 0) yield;
    const { corners, sides, split } = pieces[next];
    if (split) {
      banks.set(split.divide, { left: [], right: [] });
      pieces.push(split.left, split.right);
      continue;
    }
    for (let i = 0; i < corners.length; i++) {
      const start = alongOf(sides[i], corners[i]);
      const end = alongOf(sides[i], corners[(i + 1) % corners.length]);
      if (start < end) banks.get(sides[i])?.right.push({ start, end, cell: cells.length });
      else banks.get(sides[i])?.left.push({ start: end, end: start, cell: cells.length });
    }
    cells.push({ corners, area: signedArea(corners) });
  }
  for (const side of whole.sides) banks.get(side)?.left.push({ start: -Infinity, end: Infinity, cell: cells.length });

  const seams: Seam[] = [];
  let done = 0;
  for (const [divide, own] of banks) {
    if (done++ % DIVIDES_AT_A_TIME === 0) yield;
    addSeams(divide, own, seams);
  }
  return { cells, seams };
}

/** How far a seam strays from the nearer of the drawing's axes, in pixels. */
export function slantOf({ from, to }: Seam): number {
  return Math.min(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
}
