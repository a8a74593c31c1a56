import { between, distance, leftOf, moved, type Point } from '@/lib/geometry/point';

import type { InkAlong } from './ink';
import { SURROUNDINGS, type Tap } from './taps';

/** A place where ink begins, seen from outside. `weight`, up to 1, is how much it looks like a wall's outer face. */
export type Onset = { scan: number; along: number; out: number; weight: number };

/** The onsets on scans across a tapped wall, measured from its `middle`: along `way`, and outwards. */
export type Strip = {
  middle: Point;
  way: Point;
  length: number;
  reach: number;
  /** The scans lie `spacing` apart, as many before the middle as after. */
  scans: number;
  spacing: number;
  onsets: Onset[];
};

const SCAN_SPACING = 2;
const FAINTEST = 0.03;
const HALF_CONTRAST = 0.1;
const WALL_DEPTH = 4;
const SOLID_SHARE = 0.3;
const SHADE = 0.7;
const SHADE_LENGTH = 12;

function onsetsIn(ink: Float32Array, grain: number, found: (depth: number, weight: number) => void): void {
  const wallDepth = Math.ceil(WALL_DEPTH * grain);
  let [shade, shadeDepth] = [0, 0];
  for (let i = 1; i < ink.length; i++) {
    if (ink[i] <= ink[i - 1]) continue;
    const foot = i - 1;
    let moment = 0;
    let squares = 0;
    for (; i < ink.length && ink[i] > ink[i - 1]; i++) {
      const rise = (ink[i] - ink[i - 1]) ** 2;
      moment += rise * (i - 0.5);
      squares += rise;
    }
    const contrast = ink[i - 1] - ink[foot];
    if (contrast < FAINTEST) continue;
    const depth = moment / squares;
    let behind = 0;
    const first = Math.ceil(depth);
    for (let j = first; j < first + wallDepth && j < ink.length; j++) behind += ink[j] - ink[foot];
    const strength =
      (contrast / (contrast + HALF_CONTRAST)) * (1 - SOLID_SHARE) + (SOLID_SHARE * Math.max(0, behind)) / wallDepth;
    shade *= Math.exp((shadeDepth - depth) / (SHADE_LENGTH * grain));
    found(depth, strength * (1 - shade));
    shade += (1 - shade) * Math.min(1, (SHADE * strength) / (1 - SOLID_SHARE));
    shadeDepth = depth;
  }
}

/** Scans across the wall from `a` to `b`, supposing that it runs along `way`. */
export function stripAlong(inkAlong: InkAlong, grain: number, [a, b]: [Tap, Tap], way: Point): Strip {
  const [middle, length, reach] = [between(a.at, b.at, 0.5), distance(a.at, b.at), Math.max(a.reach, b.reach)];
  const spacing = SCAN_SPACING * grain;
  const scans = 2 * Math.ceil((length + reach) / 2 / spacing) + 1;
  const outwards = leftOf(way);
  const inwards = { x: -outwards.x, y: -outwards.y };
  const outermost = reach + SURROUNDINGS * grain;
  const count = Math.ceil(outermost + reach + WALL_DEPTH * grain) + 2;
  const onsets: Onset[] = [];
  for (let scan = 0; scan < scans; scan++) {
    const along = (scan - (scans - 1) / 2) * spacing;
    const ink = inkAlong(moved(moved(middle, way, along), outwards, outermost), inwards, count);
    onsetsIn(ink, grain, (depth, weight) => {
      const out = outermost - depth;
      if (Math.abs(out) <= reach) onsets.push({ scan, along, out, weight });
    });
  }
  return { middle, way, length, reach, scans, spacing, onsets };
}
