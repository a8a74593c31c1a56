import { between, distance, heading, leftOf, type Point } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';

import { legsOf, lengthOf } from './detours';
import { toneAt, type Tones } from './tones';

const SAMPLES = 16;
/** A line is sought this many pixels to each side, as a change of at least `LEAST_STEP` in tone. */
const REACH = 4;
const LEAST_STEP = 10;

/** The share of a leg along which the tone changes the same way at the same distance from it. */
function straightShare([from, to]: Segment, tones: Tones): number {
  const { x: dx, y: dy } = leftOf(heading(from, to));
  const lighter = new Array<number>(2 * REACH + 1).fill(0);
  const darker = [...lighter];
  for (let i = 0; i < SAMPLES; i++) {
    const { x, y } = between(from, to, (i + 0.5) / SAMPLES);
    // A plan cropped to its walls shows no change of tone there.
    const isCropped = Math.min(x, y, tones.width - x, tones.height - y) < REACH;
    const across: number[] = [];
    for (let out = -REACH - 2.5; out < REACH + 1; out++) across.push(toneAt(tones, x + dx * out, y + dy * out));
    for (let at = 0; at < lighter.length; at++) {
      const inner = across[at + 2] - across[at];
      const outer = across[at + 3] - across[at + 1];
      if (isCropped || inner > LEAST_STEP || outer > LEAST_STEP) lighter[at]++;
      if (inner < -LEAST_STEP || outer < -LEAST_STEP) darker[at]++;
    }
  }
  return Math.max(...lighter, ...darker) / SAMPLES;
}

/** The share of a path that follows straight lines on the page: high along walls, low round lettering, arcs and gaps. */
export function drawnShare(path: readonly Point[], tones: Tones): number {
  return legsOf(path).reduce((sum, leg) => sum + distance(...leg) * straightShare(leg, tones), 0) / lengthOf(path);
}
