import { between } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';
import type { Pixels } from '@/types/pixels';

import { SAMPLED, type Flank } from './flanks';
import { PADDING } from './tones';

/** A bit for each of red, green and blue in which ink is nearly the same as its paper. Black and grey have none. */
export type Colour = number;
export type ColouredFlank = Flank & { colour: Colour };
export const NO_COLOUR: Colour = 0;

// In pixels from the flank.
const INK_DEPTH = 1;
const PAPER_DEPTH = -3;
/** A channel counts as unchanged while it moves by less than this share of the one that moves most. */
const UNCHANGED = 0.65;

/** A flank's colour, if it is the same all along. One that changes may be a wall's face that a dimension line carries on. */
export function colourOf({ from, to, length }: Flank, { width, height, data }: Pixels): Colour {
  const [dx, dy] = [(from.y - to.y) / length, (to.x - from.x) / length];
  const [first, ...rest] = SAMPLED.map((share) => {
    const { x, y } = between(from, to, share);
    const [ink, paper] = [INK_DEPTH, PAPER_DEPTH].map((depth) => {
      const row = clamp((y + dy * depth - PADDING) | 0, 0, height - 1);
      return 4 * (row * width + clamp((x + dx * depth - PADDING) | 0, 0, width - 1));
    });
    const changes = [0, 1, 2].map((channel) => Math.abs(data[ink + channel] - data[paper + channel]));
    const most = Math.max(...changes);
    return changes.reduce(
      (colour, change, channel) => colour | (change < UNCHANGED * most ? 1 << channel : 0),
      NO_COLOUR,
    );
  });
  return rest.every((colour) => colour === first) ? first : NO_COLOUR;
}
