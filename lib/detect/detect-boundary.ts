import type { Point } from '@/lib/geometry/point';
import { polygonFault } from '@/lib/geometry/polygon';
import type { Pixels } from '@/types/pixels';

/** Which sides of the pixels are the edge of a zoomed view, rather than the edge of the page. */
export type CutSides = { top: boolean; right: boolean; bottom: boolean; left: boolean };

const WHOLE_PAGE: CutSides = { top: false, right: false, bottom: false, left: false };

/** Yields its progress from 0 to 1, then returns the plan's outline in the pixels' coordinates, or null. */
export function* detectBoundary(pixels: Pixels, cut: CutSides = WHOLE_PAGE): Generator<number, Point[] | null> {
  const { width, height, data } = pixels;
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    if (y % 128 === 0) yield y / height;
    for (let x = 0; x < width; x++) {
      const at = (y * width + x) * 4;
      if (data[at + 1] > 128 || data[at + 3] < 128) continue;
      [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x + 1), y + 1];
    }
  }
  const isCut =
    (cut.left && left === 0) ||
    (cut.top && top === 0) ||
    (cut.right && right === width) ||
    (cut.bottom && bottom === height);
  const box = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return isCut || right <= left || polygonFault(box) ? null : box;
}
