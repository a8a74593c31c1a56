import { detectBoundary, type CutSides } from '@/lib/detect/detect-boundary';
import { distance, type Point } from '@/lib/geometry/point';

import { runToEnd } from './run-to-end';
import { FLAT, Sheet, type Corners } from './sheet';

export function detect(sheet: Sheet, cut?: CutSides): Point[] | null {
  return runToEnd(detectBoundary(sheet.pixels, cut));
}

export function drawn(...steps: ((sheet: Sheet) => void)[]): Sheet {
  const sheet = new Sheet();
  steps.forEach((step) => step(sheet));
  return sheet;
}

/** The corners that the outline misses, then those that it adds. Within 5 pixels is a match. */
export function wrongCorners(sheet: Sheet, corners: Corners = FLAT, cut?: CutSides): Point[] {
  const found = detect(sheet, cut) ?? [];
  const wanted = sheet.place(corners);
  const near = (points: Point[], corner: Point): number => points.filter((point) => distance(point, corner) < 5).length;
  return [...wanted.filter((corner) => near(found, corner) !== 1), ...found.filter((point) => !near(wanted, point))];
}
