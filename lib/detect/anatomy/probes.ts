import type { Flank } from '@/lib/detect/page/flanks';
import type { Tones } from '@/lib/detect/page/tones';
import type { Steps } from '@/lib/detect/steps';
import { heading, type Point } from '@/lib/geometry/point';

/**
 * What lies behind one place on a flank, in pixels: the `stroke` that it is the side of, the `depth` of that stroke with
 * any line that pairs with it, the blank `gap` between such a pair, and the amount of `ink` in that depth.
 */
export type Probe = { stroke: number; depth: number; gap: number; ink: number };

/** `map` holds, for each pixel, one more than the number of the flank on it. */
type FlankMap = { tones: Tones; size: number; flanks: Flank[]; ways: Point[]; map: Uint16Array };
/** The way inwards from a flank, along a row or a column: its `stride`, and how much depth each step gains. */
type Inwards = { own: number; way: Point; stride: number; pace: number };

// Shares of the drawing's size.
const PROBE_EVERY = 0.01;
const WIDEST_LINE = 0.006;
const BOLDEST_PAIRED_LINE = 0.009;
const THICKEST_HOLLOW_WALL = 0.06;
const NARROWEST_PATTERN = 0.05;
const DEEPEST_INK = 0.015;
/** In pixels: a hairline measures up to this, and any width is uncertain by `SLACK`. */
const HAIRLINE = 3;
const SLACK = 1.5;
/** The cosine of the widest angle between parallel flanks. */
const PARALLEL = 0.995;
/** A fill, however pale, differs from the paper by this share of its flank's contrast. */
const FILL_SHARE = 0.15;
/** Above 1, so that a thin black wall outweighs a broad tint. */
const INK_POWER = 1.5;
const FLANKS_AT_A_TIME = 100;

/** The width of a stroke that is still only a line. */
export function widestLineOf(size: number): number {
  return Math.max(HAIRLINE, WIDEST_LINE * size);
}

function mapOf(flanks: Flank[], { width, height }: Tones): Uint16Array {
  const map = new Uint16Array(width * height);
  flanks.forEach(({ from, to }, i) => {
    const isSteep = Math.abs(to.y - from.y) > Math.abs(to.x - from.x);
    const [u0, v0, u1, v1] = isSteep ? [from.y, from.x, to.y, to.x] : [from.x, from.y, to.x, to.y];
    const [along, across] = isSteep ? [width, 1] : [1, width];
    const slope = (v1 - v0) / (u1 - u0);
    for (let u = Math.min(u0, u1) | 0, end = Math.max(u0, u1); u < end; u++) {
      map[u * along + ((v0 + (u + 0.5 - u0) * slope) | 0) * across] = i + 1;
    }
  });
  return map;
}

/** True among three or more evenly spaced lines that span more than a wall: hatching, tiles, steps or dimension chains. */
function isPattern(
  { map, ways, size }: FlankMap,
  { way, stride, pace }: Inwards,
  start: number,
  period: number,
): boolean {
  let gaps = 0;
  for (let step = stride, sides = 0; sides < 2; sides++, step = -step) {
    for (let at = start, shift = 0; shift <= 1; gaps += shift <= 1 ? 1 : 0) {
      if (gaps >= 2 && gaps * period * pace > NARROWEST_PATTERN * size) return true;
      at += (period + shift) * step;
      for (shift = -1; shift <= 1; shift++) {
        const other = map[at + shift * step];
        if (other && way.x * ways[other - 1].x + way.y * ways[other - 1].y > PARALLEL) break;
      }
    }
  }
  return false;
}

/** Walks inwards across the parallel flanks, to the far side of this stroke or of the line that pairs with it. */
function pairAt(flankMap: FlankMap, inwards: Inwards, x: number, y: number, widestLine: number): Probe {
  const { tones, flanks, ways, map, size } = flankMap;
  const { own, way, stride, pace } = inwards;
  const start = (y | 0) * tones.width + (x | 0);
  let stroke = 0;
  let depth = 0;
  let left = 0;
  let entered = 0;
  let period = 0;
  for (
    let step = 1, at = start + stride, last = (THICKEST_HOLLOW_WALL * size) / pace;
    step <= last;
    step++, at += stride
  ) {
    if (!map[at] || map[at] - 1 === own) continue;
    const other = ways[map[at] - 1];
    const alignment = way.x * other.x + way.y * other.y;
    if (alignment > PARALLEL) {
      entered = step;
      period ||= step;
    } else if (alignment < -PARALLEL) {
      // A roof line does not pair with the solid wall behind it.
      const boldest = Math.max(stroke + SLACK, widestLine + SLACK, BOLDEST_PAIRED_LINE * size);
      if (stroke && entered && (step - entered) * pace > boldest) break;
      const { from } = flanks[map[at] - 1];
      depth = Math.abs((from.y - y) * other.x - (from.x - x) * other.y);
      stroke ||= depth;
      if (depth > widestLine + 1) break;
      left = step;
    }
  }
  const gap = left && entered > left && depth > stroke ? (entered - left) * pace : 0;
  const isPaired = gap > 0 && !(period > 2 && isPattern(flankMap, inwards, start, period));
  return { stroke, depth: gap && !isPaired ? stroke : depth, gap, ink: 0 };
}

function probesAlong(flankMap: FlankMap, own: number): Probe[] {
  const { tones, flanks, ways, size } = flankMap;
  const { width, data, faintest } = tones;
  const { from, length, contrast } = flanks[own];
  const way = ways[own];
  const stride = Math.abs(way.y) > Math.abs(way.x) ? -Math.sign(way.y) : Math.sign(way.x) * width;
  const pace = Math.max(Math.abs(way.x), Math.abs(way.y));
  const inwards = { own, way, stride, pace };
  const count = Math.ceil(length / Math.max(HAIRLINE, PROBE_EVERY * size));
  const widestLine = widestLineOf(size);
  const deepest = Math.max(2 * HAIRLINE, DEEPEST_INK * size) / pace;
  const unlikePaper = Math.max(faintest, FILL_SHARE * contrast);
  const probes: Probe[] = [];
  for (let k = 0; k < count; k++) {
    const x = from.x + (way.x * length * (k + 0.5)) / count;
    const y = from.y + (way.y * length * (k + 0.5)) / count;
    const probe = pairAt(flankMap, inwards, x, y, widestLine);
    const start = (y | 0) * width + (x | 0);
    const paper = Math.max(data[start - stride], data[start - 2 * stride]);
    let filled = 1;
    while (filled < deepest && paper - data[start + filled * stride] > unlikePaper) filled++;
    for (let step = 0, last = Math.min(deepest, Math.max(filled, probe.depth / pace + 1)); step < last; step++) {
      const tone = data[start + step * stride];
      if (tone < paper) probe.ink += pace * (1 - tone / paper) ** INK_POWER;
    }
    const solid = (filled - SLACK) * pace;
    if (solid > probe.depth) probe.depth = solid;
    if (solid > widestLine + 1) probe.gap = 0;
    probes.push(probe);
  }
  return probes;
}

/** For each flank, what lies behind it at even steps along it. */
export function* probesOf(flanks: Flank[], tones: Tones, size: number): Steps<Probe[][]> {
  const flankMap = {
    tones,
    size,
    flanks,
    ways: flanks.map(({ from, to }) => heading(from, to)),
    map: mapOf(flanks, tones),
  };
  const probes: Probe[][] = [];
  for (let i = 0; i < flanks.length; i++) {
    if (i % FLANKS_AT_A_TIME === 0) yield;
    probes.push(probesAlong(flankMap, i));
  }
  return probes;
}
