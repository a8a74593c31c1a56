import type { Point } from '@/lib/geometry/point';
import type { Pixels } from '@/types/pixels';

import type { Paper } from './paper';

/** How unlike the paper each pixel on a line is, in levels of 255. They lie `first` along it, and then `step` apart. */
export type Scan = { ink: Uint8Array; first: number; step: number };

/** One pixel from each row, or each column, that the line crosses. Beyond the page all is paper. */
export function scanInk(pixels: Pixels, paper: Paper, start: Point, way: Point, length: number): Scan {
  const { width, height, data } = pixels;
  const { red, green, blue } = paper;
  const [from, pace] = Math.abs(way.x) > Math.abs(way.y) ? [start.x, way.x] : [start.y, way.y];
  const first = (Math.floor(from) + 0.5 - from) / pace;
  const step = 1 / Math.abs(pace);
  const count = Math.ceil(length / step) + 1;
  const ink = new Uint8Array(count);
  const stepX = way.x * step;
  const stepY = way.y * step;
  for (let i = 0, x = start.x + way.x * first, y = start.y + way.y * first; i < count; i++, x += stepX, y += stepY) {
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const at = ((y | 0) * width + (x | 0)) * 4;
    const r = data[at] - red;
    const g = data[at + 1] - green;
    const b = data[at + 2] - blue;
    // Green counts twice, as it nearly does for the eye. Math.abs is a call, and slow without a JIT.
    ink[i] = ((r < 0 ? -r : r) + 2 * (g < 0 ? -g : g) + (b < 0 ? -b : b)) >> 2;
  }
  return { ink, first, step };
}
