import type { Scan } from './scan';
import { WALL_DEPTH } from './taps';

/** Where ink begins on a scan that runs inwards. `weight`, about 1 at best, is how much it looks like an outer face. */
type Onset = { depth: number; weight: number };

/** In levels of 255: the least rise that counts on clean paper, and the rise that counts half as much as black. */
const FAINTEST = 5;
const HALF_CONTRAST = 10;
/** A rise must also stand this many times above the paper's noise. */
const ABOVE_NOISE = 3;
/** In grains: ink that ends within this depth is a line, and not a filled wall. */
const LINE_DEPTH = 2;
/** The share of its weight that a line loses with bare paper behind it, as dimension and roof lines have. */
const LONE_LOSS = 0.5;
/** A filled wall this dark, in levels of 255, is surely a wall: it gains this share, and nothing hides it. */
const SOLID_CONTRAST = 140;
const SOLID_GAIN = 0.5;
/** A line takes this share of the weight of others behind it, which are likely to be hatching or the inner face. */
const SHADE = 0.7;
/** In grains: where that shade fades. */
const SHADE_DEPTH = 12;

/** The least and the most ink from one sample up to another. */
function inkRange(ink: Uint8Array, from: number, to: number): { least: number; most: number } {
  let least = 255;
  let most = 0;
  for (let i = Math.ceil(from), last = Math.min(ink.length - 1, Math.max(i, to)); i <= last; i++) {
    if (ink[i] < least) least = ink[i];
    if (ink[i] > most) most = ink[i];
  }
  return { least, most };
}

export function onsetsOn({ ink, first, step }: Scan, noise: number, grain: number): Onset[] {
  const faintest = FAINTEST + ABOVE_NOISE * noise;
  const samplesPerGrain = grain / step;
  const onsets: (Onset & { shade: number })[] = [];
  for (let i = 1, count = ink.length; i < count; i++) {
    if (ink[i] <= ink[i - 1]) continue;
    const foot = ink[i - 1];
    let steepness = 0;
    let moment = 0;
    for (; i < count && ink[i] > ink[i - 1]; i++) {
      const rise = ink[i] - ink[i - 1];
      steepness += rise * rise;
      moment += rise * rise * (i - 0.5);
    }
    const contrast = ink[i - 1] - foot;
    if (contrast < faintest) continue;

    const place = moment / steepness;
    const depth = first + place * step;
    const lineEnd = place + 1 + LINE_DEPTH * samplesPerGrain;
    const body = Math.min(contrast, inkRange(ink, place + 0.5, lineEnd).least - foot);
    const backing = inkRange(ink, lineEnd, place + WALL_DEPTH * samplesPerGrain).most - foot;
    const solid = body > 0 ? Math.min(1, body / SOLID_CONTRAST) ** 2 : 0;
    const lone = backing > 0 ? Math.max(0, 1 - backing / contrast) : 1;
    const clarity = contrast / (contrast + HALF_CONTRAST);
    let lit = 1;
    for (let outer = onsets.length - 1; outer >= 0; outer--) {
      const gap = (depth - onsets[outer].depth) / (SHADE_DEPTH * grain);
      if (gap > 1.5) break;
      lit *= 1 - onsets[outer].shade * Math.exp(-gap * gap * gap);
    }
    const weight = clarity * (1 - LONE_LOSS * lone) * (1 + SOLID_GAIN * solid) * (lit + (1 - lit) * solid);
    onsets.push({ depth, weight, shade: SHADE * clarity });
  }
  return onsets;
}
