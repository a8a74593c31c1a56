import { boxAround, centreOf, centresIn, cornersOf } from '@/lib/geometry/box';
import { distance, leftOf, moved, type ScreenPoint } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';
import { captionOf } from '@/lib/text/caption';
import type { Shape } from '@/types/scene';

import type { GridCanvas } from './canvas';
import { clearOf, isFree, keepClear, place } from './label-layout';
import { discsPath, fillsPath, type Area } from './paths';
import { rayWithin, wayOf } from './rays';
import { COLOUR, shapesOf } from './styles';

const HEAD_LENGTH = 15;
const COMPASS_RADIUS = 17;
const COMPASS_SIZE = { width: 2 * COMPASS_RADIUS + 4, height: 2 * COMPASS_RADIUS + 4 };
const LETTER = { ...captionOf(['N'], true), width: 12, height: 13 };
const SHAFT_WIDTH = 3;

/** A point so far along an arrow from its tip, and so far to its side. */
const along =
  (tip: ScreenPoint, way: ScreenPoint) =>
  (back: number, aside: number): ScreenPoint =>
    moved(moved(tip, way, -back), leftOf(way), aside);

/** An arrow from the centre to the north wall, which leaves the page beyond uncovered. */
export function northNeedleShapes({ grid, centre, outline, area }: GridCanvas): Shape[] {
  const way = wayOf(grid, 0);
  const exit = rayWithin(outline, centre, way).pop()?.[1] ?? centre;
  const length = Math.max(distance(centre, exit) - SHAFT_WIDTH, 2 * HEAD_LENGTH);
  const at = along(moved(centre, way, length), way);
  const half = (side: number): ScreenPoint[] => [
    at(HEAD_LENGTH, side * HEAD_LENGTH * 0.5),
    at(HEAD_LENGTH * 0.8, (side * SHAFT_WIDTH) / 2),
    at(length, (side * SHAFT_WIDTH) / 2),
  ];
  return shapesOf({ northArrow: fillsPath([[at(0, 0), ...half(1), ...half(-1).reverse()]], area) });
}

/** A small compass in a free corner of the screen, off the floor if it can be. */
export function compassShapes({ grid, rim, layout, area }: GridCanvas): Shape[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornersOf(centresIn(layout.screen, COMPASS_SIZE));
  const free = [topRight, topLeft, bottomLeft, bottomRight]
    .map((corner) => boxAround(corner, COMPASS_SIZE))
    .filter((box) => isFree(layout, box));
  const isOffFloor =
    (gap: number) =>
    (box: Area): boolean =>
      clearOf(rim.walls, gap)(box) && !containsPoint(rim.outline, centreOf(box));
  const box = free.find(isOffFloor(COMPASS_RADIUS)) ?? free.find(isOffFloor(0)) ?? free[0];
  if (!box) return [];
  const middle = centreOf(box);
  const way = wayOf(grid, 0);
  const at = along(moved(middle, way, 1), way);
  place(layout, { key: 'north', caption: LETTER, colour: COLOUR.ink }, [at(-7.5, 0)]);
  keepClear(layout, middle, COMPASS_RADIUS);
  const head = [at(0, 0), at(HEAD_LENGTH, 6.5), at(HEAD_LENGTH * 0.75, 0), at(HEAD_LENGTH, -6.5)];
  return shapesOf({ compass: discsPath([middle], COMPASS_RADIUS, area), northArrow: fillsPath([head], area) });
}
