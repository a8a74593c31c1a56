import { between, heading, leftOf, moved, type Point } from '@/lib/geometry/point';
import { edgesOf, type Polygon } from '@/lib/geometry/polygon';
import { distance } from '@/lib/geometry/point';
import type { Pixels } from '@/types/pixels';

/** How unlike the paper it is, from 0 to 1, at `count` places a pixel apart from `start` along the unit vector `way`. */
export type InkAlong = (start: Point, way: Point, count: number) => Float32Array;

const PAPER_NEAR = 4;
const PAPER_FAR = 12;
const PAPER_STEP = 6;

/** The median colour just outside a clockwise outline. */
function paperAround({ width, height, data }: Pixels, outline: Polygon, grain: number): number[] {
  const places: number[] = [];
  for (const [a, b] of edgesOf(outline)) {
    const [outwards, length] = [leftOf(heading(a, b)), distance(a, b)];
    for (let along = 0; along < length; along += PAPER_STEP * grain) {
      for (const gap of [PAPER_NEAR, PAPER_FAR]) {
        const { x, y } = moved(between(a, b, along / length), outwards, gap * grain);
        if (x >= 0 && y >= 0 && x < width && y < height) places.push((Math.floor(y) * width + Math.floor(x)) * 4);
      }
    }
  }
  return [0, 1, 2].map(
    (channel) => Uint8Array.from(places, (at) => data[at + channel]).sort()[places.length >> 1] ?? 255,
  );
}

export function inkOf(pixels: Pixels, outline: Polygon, grain: number): InkAlong {
  const { width, height, data } = pixels;
  const paper = paperAround(pixels, outline, grain);
  const [red, green, blue] = [0.3, 0.59, 0.11].map((weight, channel) =>
    Float32Array.from({ length: 256 }, (_, value) => (weight * Math.abs(value - paper[channel])) / 255),
  );
  const inkAt = (column: number, row: number): number => {
    if (column < 0 || row < 0 || column >= width || row >= height) return 0;
    const at = (row * width + column) * 4;
    return red[data[at]] + green[data[at + 1]] + blue[data[at + 2]];
  };
  return (start, way, count) => {
    const ink = new Float32Array(count);
    for (let i = 0, x = start.x - 0.5, y = start.y - 0.5; i < count; i++, x += way.x, y += way.y) {
      const column = Math.floor(x);
      const row = Math.floor(y);
      const right = x - column;
      const upper = inkAt(column, row) * (1 - right) + inkAt(column + 1, row) * right;
      const lower = inkAt(column, row + 1) * (1 - right) + inkAt(column + 1, row + 1) * right;
      ink[i] = upper + (lower - upper) * (y - row);
    }
    return ink;
  };
}
