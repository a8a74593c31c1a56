import type { Point } from '@/lib/geometry/point';

import type { Tap } from './taps';

/** How a person taps, in spreads: where their taps land on average from the corner meant, and how widely about that. */
export type Thumb = { bias: Point; scatter: number };

export const USUAL_THUMB: Thumb = { bias: { x: 0, y: 0 }, scatter: 1 };

/** The usual thumb counts as this many taps, so that a few corners do not prove a bias or great care. */
const BIAS_DOUBT = 4;
const SCATTER_DOUBT = 1;

function missOf({ at, spread }: Tap, meant: Point): Point {
  return { x: (at.x - meant.x) / spread, y: (at.y - meant.y) / spread };
}

/** How unlikely this thumb is to have tapped there for that corner, as a negative logarithm. */
export function missCost({ bias, scatter }: Thumb, tap: Tap, meant: Point): number {
  const { x, y } = missOf(tap, meant);
  return tap.fixed ? (x * x + y * y) / 2 : ((x - bias.x) ** 2 + (y - bias.y) ** 2) / (2 * scatter * scatter);
}

/** The thumb that made these taps, supposing that it meant these corners. */
export function thumbBehind(taps: Tap[], meant: Point[]): Thumb {
  const misses = taps.flatMap((tap, i) => (tap.fixed ? [] : missOf(tap, meant[i])));
  const total = (part: (miss: Point) => number): number => misses.reduce((sum, miss) => sum + part(miss), 0);
  const bias = {
    x: total(({ x }) => x) / (misses.length + BIAS_DOUBT),
    y: total(({ y }) => y) / (misses.length + BIAS_DOUBT),
  };
  const squares = total(({ x, y }) => (x - bias.x) ** 2 + (y - bias.y) ** 2) / 2;
  return { bias, scatter: Math.sqrt((squares + SCATTER_DOUBT) / (misses.length + SCATTER_DOUBT)) };
}
