import { convertIndexedToRgb, decode } from 'fast-png';

import type { Pixels } from '@/types/pixels';

/** A phone's encoder writes grey or colour, with or without alpha, and on iOS at 16 bits for wide colour. */
export function decodePng(bytes: Uint8Array): Pixels {
  const png = decode(bytes);
  const { width, height, palette } = png;
  const samples = palette ? convertIndexedToRgb(png) : png.data;
  const channels = palette ? palette[0].length : png.channels;
  if (channels === 4 && !(samples instanceof Uint16Array)) return { width, height, data: samples };

  const shift = png.depth === 16 ? 8 : 0;
  const toNextColour = channels >= 3 ? 1 : 0;
  const hasAlpha = channels % 2 === 0;
  const data = new Uint8Array(width * height * 4);
  for (let to = 0, from = 0; to < data.length; to += 4, from += channels) {
    data[to] = samples[from] >> shift;
    data[to + 1] = samples[from + toNextColour] >> shift;
    data[to + 2] = samples[from + 2 * toNextColour] >> shift;
    data[to + 3] = hasAlpha ? samples[from + channels - 1] >> shift : 255;
  }
  return { width, height, data };
}
