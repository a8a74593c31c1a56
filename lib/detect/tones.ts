import type { Size } from '@/lib/geometry/box';
import type { Pixels } from '@/types/pixels';

/** One byte a pixel: 0 is black, 255 white. */
export type Tones = Size & { data: Uint8Array };

/** Pixels handled between two chances for the screen to answer. */
export const PIXELS_AT_A_TIME = 100_000;
/** Colour darkens a tone by up to this much, which sets a white wall apart from a beige page of equal brightness. */
const MOST_FOR_COLOUR = 25;
const DARK_PAGE = 90;

function convert(rgba: Pixels['data'], tones: Uint8Array, from: number, to: number): void {
  for (let i = from, at = from * 4; i < to; i++, at += 4) {
    const red = rgba[at];
    const blue = rgba[at + 2];
    const colour = (red > blue ? red - blue : blue - red) >> 1;
    const grey = (((red + rgba[at + 1] + blue) * 683) >> 11) - (colour < MOST_FOR_COLOUR ? colour : MOST_FOR_COLOUR);
    const alpha = rgba[at + 3];
    tones[i] = alpha === 255 ? grey : 255 - ((255 - grey) * alpha) / 255;
  }
}

/**
 * Greys the pixels, over white. A dark page is turned into its negative, so that ink is always the darker.
 * `light` is 1 for a drawing or a scan, whatever the colour of its paper, and less for a dim photo.
 */
export function* readTones({ width, height, data: rgba }: Pixels): Generator<void, { tones: Tones; light: number }> {
  const data = new Uint8Array(width * height);
  for (let from = 0; from < data.length; from += PIXELS_AT_A_TIME) {
    convert(rgba, data, from, Math.min(data.length, from + PIXELS_AT_A_TIME));
    yield;
  }
  const samples: number[] = [];
  const brightest: number[] = [];
  for (let i = 0; i < data.length; i += 499) {
    samples.push(data[i]);
    brightest.push(Math.max(data[i], rgba[4 * i], rgba[4 * i + 1], rgba[4 * i + 2]));
  }
  const isDark = quantile(samples, 0.6) < DARK_PAGE;
  if (isDark) for (let i = 0; i < data.length; i++) data[i] = 255 - data[i];
  return { tones: { width, height, data }, light: isDark ? 1 : quantile(brightest, 0.25) / 255 };
}

/** The tone of the pixel that holds the point; beyond the image, of the nearest one. */
export function toneAt({ width, height, data }: Tones, x: number, y: number): number {
  const column = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
  return data[(y < 0 ? 0 : y >= height ? height - 1 : y | 0) * width + column];
}

export function quantile(values: ArrayLike<number>, share: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * share)] ?? 0;
}
