import { between, distance, heading, leftOf, moved } from '@/lib/geometry/point';
import type { Pixels } from '@/types/pixels';

import { WALL_DEPTH, type Tap } from './taps';

/** What lies outside a wall: its colour, and how much it differs between nearby pixels, in levels of 255. */
export type Paper = { red: number; green: number; blue: number; noise: number };

/** In grains: how often paper is sampled along the boundary. */
const SAMPLE_STEP = 9;
/** How many of its neighbours' samples a wall takes at each end, since a short one has too few of its own. */
const BORROWED = 60;
/** Noise is compared this many pixels apart, since resizing and compression make neighbours alike. */
const NOISE_GAP = 3;

/** The paper for each wall of a clockwise boundary. Each has its own, since a photo is lit unevenly. */
export function paperByWall({ width, height, data }: Pixels, taps: Tap[], grain: number): Paper[] {
  const samples: number[] = [];
  const spans = taps.map(({ at: a, reach: ownReach }, i) => {
    const { at: b, reach: nextReach } = taps[(i + 1) % taps.length];
    const reach = Math.max(ownReach, nextReach);
    // Well out, or taps in the middle of a thick wall would take the wall for paper.
    const gaps = [reach / 2, reach, reach + WALL_DEPTH * grain];
    const [first, outwards, length] = [samples.length, leftOf(heading(a, b)), distance(a, b)];
    for (let along = 0; along < length; along += SAMPLE_STEP * grain) {
      for (const gap of gaps) {
        const { x, y } = moved(between(a, b, along / length), outwards, gap);
        const onPage = x >= 0 && y >= 0 && x + NOISE_GAP < width && y < height;
        if (onPage) samples.push((Math.floor(y) * width + Math.floor(x)) * 4);
      }
    }
    return [first, samples.length];
  });
  const borrowed = Math.min(BORROWED, samples.length);
  const wrapped = [...samples.slice(-borrowed), ...samples, ...samples.slice(0, borrowed)];
  return spans.map(([first, end]) => {
    const near = wrapped.slice(first, end + 2 * borrowed);
    if (!near.length) return { red: 255, green: 255, blue: 255, noise: 0 };
    const median = (level: (at: number) => number): number => new Uint8Array(near.map(level)).sort()[near.length >> 1];
    return {
      red: median((at) => data[at]),
      green: median((at) => data[at + 1]),
      blue: median((at) => data[at + 2]),
      noise: median((at) => Math.abs(data[at + 1] - data[at + 1 + NOISE_GAP * 4])),
    };
  });
}
