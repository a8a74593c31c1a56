import type { Point } from '@/lib/geometry/point';

/** Where a row's runs start and end, in order: start, end (exclusive), start, end… */
export type Runs = readonly number[];
/**
 * A set of pixels on an endless page, as runs from row `top` down.
 * Work on it costs by the length of its outline, not by its area, which is what makes it quick without a JIT.
 */
export type Mask = { top: number; rows: readonly Runs[] };

const NO_RUNS: Runs = [];
export const EMPTY: Mask = { top: 0, rows: [] };

// Truth tables: bit 1 is "only in the first", bit 2 "only in the second", bit 3 "in both".
const EITHER = 0b1110;
const BOTH = 0b1000;
const FIRST_ONLY = 0b0010;

function combineRuns(first: Runs, second: Runs, dx: number, table: number): Runs {
  const firstCount = first.length;
  const secondCount = second.length;
  if (secondCount === 0) return table === BOTH ? NO_RUNS : first;
  const runs: number[] = [];
  let count = 0;
  let i = 0;
  let j = 0;
  while (i < firstCount && j < secondCount) {
    const a = first[i];
    const b = second[j] + dx;
    if (a <= b) i++;
    if (b <= a) j++;
    if (((table >> ((i & 1) | ((j & 1) << 1))) ^ count) & 1) runs[count++] = a < b ? a : b;
  }
  if (table !== BOTH) while (i < firstCount) runs[count++] = first[i++];
  if (table === EITHER) while (j < secondCount) runs[count++] = second[j++] + dx;
  return runs;
}

function combine(first: Mask, second: Mask, dx: number, dy: number, table: number): Mask {
  const secondTop = second.top + dy;
  let top = first.top;
  let bottom = top + first.rows.length;
  if (table !== FIRST_ONLY) {
    const [upper, lower] = table === EITHER ? [Math.min, Math.max] : [Math.max, Math.min];
    top = upper(top, secondTop);
    bottom = lower(bottom, secondTop + second.rows.length);
  }
  const rows: Runs[] = [];
  const { rows: firstRows, top: firstTop } = first;
  const secondRows = second.rows;
  let [lastOne, lastOther, last] = [NO_RUNS, NO_RUNS, NO_RUNS];
  for (let y = top; y < bottom; y++) {
    const one = y < firstTop ? NO_RUNS : (firstRows[y - firstTop] ?? NO_RUNS);
    const other = y < secondTop ? NO_RUNS : (secondRows[y - secondTop] ?? NO_RUNS);
    // Along a straight wall rows repeat. Equal rows share one array, so that later work sees this at a glance.
    if (one !== lastOne || other !== lastOther) {
      const runs = combineRuns(one, other, dx, table);
      let same = runs.length === last.length ? runs.length : -1;
      while (same > 0 && runs[same - 1] === last[same - 1]) same--;
      if (same !== 0) last = runs;
      lastOne = one;
      lastOther = other;
    }
    rows[y - top] = last;
  }
  return { top, rows };
}

/** `dx` and `dy` move the second mask first. */
export function union(first: Mask, second: Mask, dx = 0, dy = 0): Mask {
  return combine(first, second, dx, dy, EITHER);
}

export function intersect(first: Mask, second: Mask, dx = 0, dy = 0): Mask {
  return combine(first, second, dx, dy, BOTH);
}

export function subtract(first: Mask, second: Mask): Mask {
  return combine(first, second, 0, 0, FIRST_ONLY);
}

export function unionOf(masks: readonly Mask[]): Mask {
  if (masks.length < 2) return masks[0] ?? EMPTY;
  const half = masks.length >> 1;
  return union(unionOf(masks.slice(0, half)), unionOf(masks.slice(half)));
}

export function areaOf({ rows }: Mask): number {
  let area = 0;
  for (let y = 0; y < rows.length; y++) {
    const runs = rows[y];
    for (let i = 0; i < runs.length; i += 2) area += runs[i + 1] - runs[i];
  }
  return area;
}

/** The side of a square of the same area: the unit in which a drawing's walls, doors and margins are judged. */
export function sizeOf(mask: Mask): number {
  return Math.sqrt(areaOf(mask));
}

export function covers({ top, rows }: Mask, { x, y }: Point): boolean {
  const runs = rows[Math.floor(y) - top] ?? NO_RUNS;
  let passed = 0;
  while (passed < runs.length && runs[passed] <= x) passed++;
  return (passed & 1) === 1;
}

/** The extent of a mask along a direction `angle` radians from the x axis, and across it. */
type Extent = { from: number; to: number; near: number; far: number };

export function extentOf({ top, rows }: Mask, angle = 0): Extent {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [from, to, near, far] = [Infinity, -Infinity, Infinity, -Infinity];
  for (let row = 0; row < rows.length; row++) {
    const runs = rows[row];
    const y = top + row + 0.5;
    for (let i = 0; i < runs.length; i += runs.length - 1) {
      const along = runs[i] * cos + y * sin;
      const across = y * cos - runs[i] * sin;
      if (along < from) from = along;
      if (along > to) to = along;
      if (across < near) near = across;
      if (across > far) far = across;
    }
  }
  return { from, to, near, far };
}

export function liesWithin(inner: Extent, outer: Extent, slack: number): boolean {
  return (
    Math.min(inner.from - outer.from, outer.to - inner.to, inner.near - outer.near, outer.far - inner.far) > -slack
  );
}

export function boxAreaOf(mask: Mask, angle = 0): number {
  const [long, short] = sidesOf(mask, angle);
  return long * short;
}

/** The share of `mask` that lies in `region`; 0 for an empty mask. */
export function shareIn(mask: Mask, region: Mask): number {
  return areaOf(intersect(mask, region)) / (areaOf(mask) || 1);
}

/** The longer and the shorter side of the box round a mask. */
export function sidesOf(mask: Mask, angle = 0): [long: number, short: number] {
  const { from, to, near, far } = extentOf(mask, angle);
  return [Math.max(to - from, far - near), Math.min(to - from, far - near)];
}

/** The centres of about `count` of a mask's pixels, spread evenly through it. */
export function samplePoints(mask: Mask, count: number): Point[] {
  const every = Math.ceil(areaOf(mask) / count) | 1;
  const points: Point[] = [];
  let skip = every >> 1;
  mask.rows.forEach((runs, row) => {
    for (let i = 0; i < runs.length; i += 2) {
      let x = runs[i] + skip;
      for (; x < runs[i + 1]; x += every) points.push({ x: x + 0.5, y: mask.top + row + 0.5 });
      skip = x - runs[i + 1];
    }
  });
  return points;
}
