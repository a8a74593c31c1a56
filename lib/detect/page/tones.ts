import { quantile } from '@/lib/detect/quantile';
import type { Steps } from '@/lib/detect/steps';
import type { Size } from '@/lib/geometry/box';
import { clamp } from '@/lib/geometry/scalar';
import type { Pixels } from '@/types/pixels';

/** One byte a pixel, with ink the darker. `faintest` is the least step in tone that is more than the paper's grain. */
export type Tones = Size & { data: Uint8Array; faintest: number };

/** Pixels of paper put round the image, so that a wall which is cropped to its edge has an outer face. */
export const PADDING = 6;
/** Ink is darker than this share of its paper's tone. */
export const INK_SHARE = 0.6;
/** Most of a page is paper, so the tone at this quantile is the paper's. */
const PAPER_QUANTILE = 0.6;
/** Ink at the edge that is still there at each of these shares of the image's short side is a table or a backdrop, not a wall. */
const WALL_DEPTHS = [0.015, 0.03, 0.05];
const DARK_PAGE = 90;
const LEAST_STEP = 10;
/** Grain is measured on runs this many pixels long, of which at least `BLANK_QUANTILE` lie on blank paper. */
const GRAIN_RUN = 16;
const BLANK_QUANTILE = 0.25;
const OVER_GRAIN = 1.5;
const SAMPLES_ALONG = 40;
const ROWS_AT_A_TIME = 100;

/** The weaker of red and blue counts most, so that colour darkens: a white wall then stands out from a beige page. */
function greyRow(rgba: Pixels['data'], at: number, tones: Uint8Array, from: number, to: number): void {
  for (let i = from; i < to; i++, at += 4) {
    const red = rgba[at];
    const blue = rgba[at + 2];
    const grey = ((red < blue ? 9 * red + 3 * blue : 9 * blue + 3 * red) + 4 * rgba[at + 1]) >> 4;
    const alpha = rgba[at + 3];
    tones[i] = alpha === 255 ? grey : 255 - ((255 - grey) * alpha) / 255;
  }
}

/** Carries each edge of the image outwards, but for its walls. */
function pad(data: Uint8Array, { width, height }: Size, paper: number): void {
  const carry = (from: number, stride: number): void => {
    const isWall =
      data[from] < INK_SHARE * paper &&
      !WALL_DEPTHS.every(
        (share) => data[from - Math.round(share * Math.min(width, height)) * stride] < INK_SHARE * paper,
      );
    const tone = isWall ? paper : data[from];
    for (let i = 1; i <= PADDING; i++) data[from + i * stride] = tone;
  };
  for (let y = PADDING; y < height - PADDING; y++) {
    carry(y * width + PADDING, -1);
    carry((y + 1) * width - PADDING - 1, 1);
  }
  for (let x = 0; x < width; x++) {
    carry(PADDING * width + x, -width);
    carry((height - PADDING - 1) * width + x, width);
  }
}

/** Evenly spread places in the image, each with room for a run of grain below it and to its right. */
function samplePlaces({ width, height }: Size): number[] {
  const spread = (side: number): number[] => {
    const room = Math.max(0, side - 2 * PADDING - GRAIN_RUN);
    return Array.from({ length: SAMPLES_ALONG }, (_, i) => PADDING + Math.floor((room * i) / SAMPLES_ALONG));
  };
  const columns = spread(width);
  return spread(height).flatMap((y) => columns.map((x) => y * width + x));
}

/** The largest step that blank paper shows along a short diagonal: its noise, pattern or printed squares. */
function grainOf(data: Uint8Array, diagonal: number, places: number[]): number {
  const steps = places.map((from) => {
    let largest = 0;
    for (let i = 0, at = from; i < GRAIN_RUN; i++, at += diagonal) {
      const step = data[at + 2 * diagonal] - data[at];
      if (step > largest) largest = step;
    }
    return largest;
  });
  return quantile(steps, BLANK_QUANTILE);
}

/** 1 for a drawing or a scan, whatever the colour of its paper, and less for a dim photo. */
function lightOf({ width, height, data }: Pixels): number {
  const brightest = Array.from({ length: SAMPLES_ALONG ** 2 }, (_, i) => {
    const at = 4 * Math.floor((width * height * i) / (SAMPLES_ALONG ** 2 + 1));
    return Math.max(data[at], data[at + 1], data[at + 2], 255 - data[at + 3]);
  });
  return quantile(brightest, PAPER_QUANTILE) / 255;
}

/** Greys the pixels, over white, and pads them. A dark page is turned into its negative. */
export function* readTones(pixels: Pixels): Steps<Tones> {
  const size = { width: pixels.width + 2 * PADDING, height: pixels.height + 2 * PADDING };
  const data = new Uint8Array(size.width * size.height);
  for (let y = 0; y < pixels.height; y++) {
    if (y % ROWS_AT_A_TIME === 0) yield;
    const start = (y + PADDING) * size.width + PADDING;
    greyRow(pixels.data, y * pixels.width * 4, data, start, start + pixels.width);
  }
  yield;
  const places = samplePlaces(size);
  const paper = (): number =>
    quantile(
      places.map((at) => data[at]),
      PAPER_QUANTILE,
    );
  const isDark = paper() < DARK_PAGE;
  if (isDark) for (let i = 0; i < data.length; i++) data[i] = 255 - data[i];
  pad(data, size, paper());
  return {
    ...size,
    data,
    faintest: Math.max(LEAST_STEP * (isDark ? 1 : lightOf(pixels)), OVER_GRAIN * grainOf(data, size.width + 1, places)),
  };
}

/** The tone of the pixel that holds the point; beyond the image, of the nearest one. */
export function toneAt({ width, height, data }: Tones, x: number, y: number): number {
  return data[clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1)];
}
