import { NO_COLOUR, type Colour, type ColouredFlank } from '@/lib/detect/page/colours';
import { isPaleWall } from '@/lib/detect/page/tone-changes';
import type { Tones } from '@/lib/detect/page/tones';
import { quantile } from '@/lib/detect/quantile';
import type { Steps } from '@/lib/detect/steps';
import { clamp } from '@/lib/geometry/scalar';

import { probesOf, widestLineOf, type Probe } from './probes';

/**
 * A flank, with two weights from 0 to 1 at even steps along it. `wall`: more than a single line lies behind it, be that
 * solid, hatched, double or tinted. `heavy`: that holds as much ink as this drawing's main walls.
 */
export type WeighedFlank = ColouredFlank & { wall: Float32Array; heavy: Float32Array; meanWall: number };

// Shares of the drawing's size. A weight rises or falls evenly between each pair of limits.
const SHORTEST_WALL = 0.05;
const LINE_TO_WALL = 0.005;
const SURE_GAP = 0.03;
const WIDEST_GAP = 0.05;
const SURE_HEAVY_GAP = 0.02;
const WIDEST_HEAVY_GAP = 0.035;
// Shares of the ink in the main walls.
const LIGHT_INK = 0.25;
const HEAVY_INK = 0.55;
// A stroke too thin to measure is a wall by its ink: from this many times a line's, and fully at this many times that.
const BOLDER = 2.5;
const BOLD_RAMP = 1.6;
// The drawing's own lines are among its thinnest strokes, and its main walls among its inkiest.
const LINE_QUANTILE = 0.25;
const HEAVY_QUANTILE = 0.75;
/** The share of a weight that is carried across a window, between two stretches of one flank. */
const WINDOW = 0.4;
// In pixels.
const LEAST_LINE_INK = 1.5;
const LINE_SLACK = 0.7;
const LEAST_LINE_TO_WALL = 2;

/** 0 at `none`, 1 at `full`, and even between. */
function ramp(value: number, none: number, full: number): number {
  return clamp((value - none) / (full - none), 0, 1);
}

/** The weights without single strays, and with some of them carried across each dip. */
function evened(raw: number[]): Float32Array {
  const count = raw.length;
  const even = new Float32Array(count);
  const bestBefore = new Float32Array(count);
  for (let k = 0, best = 0; k < count; k++) {
    const before = raw[k > 0 ? k - 1 : k];
    const after = raw[k + 1 < count ? k + 1 : k];
    even[k] = before < after ? clamp(raw[k], before, after) : clamp(raw[k], after, before);
    bestBefore[k] = best = even[k] > best ? even[k] : best;
  }
  for (let k = count - 1, best = 0; k >= 0; k--) {
    if (even[k] > best) best = even[k];
    even[k] = Math.max(even[k], WINDOW * Math.min(best, bestBefore[k]));
  }
  return even;
}

/** How deep this drawing's lines and its thinnest walls are, and how much ink its boldest lines and its main walls hold. */
function gaugesOf(probes: Probe[], size: number): { line: number; wall: number; lineInk: number; ink: number } {
  const strokes = probes.map(({ stroke }) => stroke).filter(Boolean);
  const line = Math.min(widestLineOf(size), quantile(strokes, LINE_QUANTILE)) + LINE_SLACK;
  const wall = line + Math.max(LEAST_LINE_TO_WALL, LINE_TO_WALL * size);
  const inks = probes.filter(({ depth }) => depth > (line + wall) / 2).map(({ ink }) => ink);
  const lineInk = Math.max(
    LEAST_LINE_INK,
    BOLDER *
      quantile(
        probes.map(({ ink }) => ink),
        LINE_QUANTILE,
      ),
  );
  return { line, wall, lineInk, ink: quantile(inks, HEAVY_QUANTILE) || 1 };
}

export function* weighFlanks(
  found: ColouredFlank[],
  tones: Tones,
  size: number,
  annotation: Colour,
): Steps<WeighedFlank[]> {
  const isPale = found.map((flank) => isPaleWall(flank, tones, size));
  yield;
  // A pale wall lies on the light side of its flank.
  const flanks = found.map((flank, i) => (isPale[i] ? { ...flank, from: flank.to, to: flank.from } : flank));
  const probes = yield* probesOf(flanks, tones, size);
  yield;
  const gauges = gaugesOf(probes.filter((_, i) => flanks[i].length > SHORTEST_WALL * size).flat(), size);
  yield;
  return flanks.map((flank, i) => {
    const own = isPale[i] ? probes[i].fill({ stroke: 0, depth: gauges.wall, gap: 0, ink: gauges.ink }) : probes[i];
    const isAnnotation = annotation !== NO_COLOUR && flank.colour === annotation;
    const credit = ramp(flank.length, 0, SHORTEST_WALL * size);
    const walls = own.map(({ stroke, depth, gap, ink }) => {
      // A dimension line pairs with nothing, but may run on along a solid wall's face.
      if (isAnnotation) return credit * ramp(stroke, gauges.line, gauges.wall);
      const body = Math.max(
        ramp(depth, gauges.line, gauges.wall),
        ramp(ink, gauges.lineInk, BOLD_RAMP * gauges.lineInk),
      );
      return credit * body * ramp(gap / size, WIDEST_GAP, SURE_GAP);
    });
    const heavies = own.map(
      ({ ink, gap }, k) =>
        walls[k] * ramp(ink / gauges.ink, LIGHT_INK, HEAVY_INK) * ramp(gap / size, WIDEST_HEAVY_GAP, SURE_HEAVY_GAP),
    );
    const wall = evened(walls);
    const heavy = evened(heavies);
    return { ...flank, wall, heavy, meanWall: wall.reduce((sum, weight) => sum + weight, 0) / wall.length };
  });
}
