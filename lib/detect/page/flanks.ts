import type { Point } from '@/lib/geometry/point';

import type { Steps } from '@/lib/detect/steps';
import type { Tones } from './tones';

/** One straight side of something drawn, with the darker tone on its right: it runs clockwise round a wall. */
export type Flank = { from: Point; to: Point; length: number; contrast: number };

/** The image read down its columns or along its rows: the strides, and how many pixels there are, each way. */
type Sweep = { tones: Tones; along: number; across: number; length: number; breadth: number; taken: Uint8Array };

/** The shares of a flank's length at which it is looked at, where a few places stand for all of it. */
export const SAMPLED = [0.15, 0.5, 0.85];

// In pixels.
const SCAN_EVERY = 6;
const STRIDE = 2;
const SHORTEST = 10;
const MOST_STRAY = 0.9;
const LONGEST_BREAK = 6;
const EDGE = 3;
/** A flank that leans further than this belongs to the other sweep. */
const STEEPEST = 1.1;
/** How firmly the slope seen at the starting pixel holds, until the points that follow outweigh it. */
const FIRST_SLOPE_WEIGHT = 6;
/** A flank goes on while its contrast stays above this share of what it has been. */
const FADE = 0.4;
const LEAST_UNBROKEN = 0.7;
const SCANS_AT_A_TIME = 8;

/** Follows a step in tone both ways from a pixel, for as long as it keeps to one straight line. */
function follow(sweep: Sweep, row: number, column: number, sign: number, firstSlope: number): Flank | null {
  const { tones, along, across, length, breadth, taken } = sweep;
  const { data, faintest } = tones;
  const ahead = sign * across;
  const ends = [0, 0];
  let [count, sumU, sumV, sumUU, sumUV, sumStep] = [0, 0, 0, 0, 0, 0];
  let [slope, offset, least] = [firstSlope, 0, 0];
  for (let end = 0; end < 2; end++) {
    const stride = end ? STRIDE : -STRIDE;
    for (let u = end ? STRIDE : 0, missed = 0; missed <= LONGEST_BREAK && missed <= count * STRIDE; u += stride) {
      const expected = offset + slope * u;
      let x = (column + expected + 0.5) | 0;
      if (row + u < 1 || row + u >= length - 1 || x < EDGE || x >= breadth - EDGE) break;
      let at = (row + u) * along + x * across;
      let step = data[at + ahead] - data[at - ahead];
      let before = sign * (data[at] - data[at - 2 * across]);
      let after = sign * (data[at + 2 * across] - data[at]);
      if (before > step && before >= after) {
        x--;
        at -= across;
        after = step;
        step = before;
        before = sign * (data[at] - data[at - 2 * across]);
      } else if (after > step) {
        x++;
        at += across;
        before = step;
        step = after;
        after = sign * (data[at + 2 * across] - data[at]);
      }
      const bend = 2 * step - before - after;
      const v = x - column + (bend > 0 ? (after - before) / (2 * bend) : 0);
      const stray = v - expected;
      if (step < least || taken[at] || (count > 1 && (stray > MOST_STRAY || stray < -MOST_STRAY))) {
        missed += STRIDE;
        continue;
      }
      taken[at] = taken[at + along] = 1;
      missed = 0;
      ends[end] = u;
      count++;
      sumU += u;
      sumV += v;
      sumUU += u * u;
      sumUV += u * v;
      sumStep += step;
      slope =
        (sumUV - (sumU * sumV) / count + FIRST_SLOPE_WEIGHT * firstSlope) /
        (sumUU - (sumU * sumU) / count + FIRST_SLOPE_WEIGHT);
      offset = (sumV - slope * sumU) / count;
      least = (FADE * sumStep) / count;
      if (least < faintest * FADE) least = faintest * FADE;
    }
  }
  const span = ends[1] - ends[0] + STRIDE;
  const [reach, contrast] = [span * Math.hypot(1, slope), sumStep / count];
  if (reach < SHORTEST || Math.abs(slope) > STEEPEST || count * STRIDE < LEAST_UNBROKEN * span) return null;
  if (contrast < faintest) return null;
  const [first, last] = [ends[0] - STRIDE / 2, ends[1] + STRIDE / 2].map((u) => {
    const [down, over] = [row + u + 0.5, column + offset + slope * u + 0.5];
    return across === 1 ? { x: over, y: down } : { x: down, y: over };
  });
  const [from, to] = sign > 0 === (across === 1) ? [first, last] : [last, first];
  return { from, to, length: reach, contrast };
}

function scan(sweep: Sweep, row: number, flanks: Flank[]): void {
  const { tones, along, across, breadth, taken } = sweep;
  const { data, faintest } = tones;
  let at = row * along + EDGE * across;
  for (let column = EDGE; column < breadth - EDGE; column++, at += across) {
    const step = data[at + across] - data[at - across];
    if ((step < faintest && step > -faintest) || taken[at]) continue;
    const sign = step > 0 ? 1 : -1;
    if (sign * (data[at] - data[at - 2 * across] - step) > 0) continue;
    if (sign * (data[at + 2 * across] - data[at] - step) >= 0) continue;
    const rising = data[at + along + across] - data[at - along - across];
    const falling = data[at - along + across] - data[at + along - across];
    const slope = -(rising - falling + 2 * (data[at + along] - data[at - along])) / (rising + falling + 2 * step);
    const flank = Math.abs(slope) <= STEEPEST && follow(sweep, row, column, sign, slope);
    if (flank) flanks.push(flank);
  }
}

/** The straight sides of all that is drawn. Small lettering, specks and grain have none. */
export function* findFlanks(tones: Tones): Steps<Flank[]> {
  const { width, height, data } = tones;
  const flanks: Flank[] = [];
  for (const way of [
    { along: width, across: 1, length: height, breadth: width },
    { along: 1, across: width, length: width, breadth: height },
  ]) {
    const sweep = { ...way, tones, taken: new Uint8Array(data.length) };
    for (let row = EDGE, scans = 0; row < way.length - EDGE; row += SCAN_EVERY) {
      if (scans++ % SCANS_AT_A_TIME === 0) yield;
      scan(sweep, row, flanks);
    }
  }
  return flanks;
}

export function angleOf({ from, to }: Flank): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}
