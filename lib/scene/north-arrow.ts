import { reachOf } from '@/lib/geometry/box';
import { leftOf, moved, type ScreenPoint } from '@/lib/geometry/point';
import type { Shape } from '@/types/scene';

import { ARROW_LENGTH, labelSpot, wayOf } from './compass-rose';
import { DIRECTION_STYLE } from './direction-labels';
import { freeCorner, isFree, keepClear, place } from './label-layout';
import { discsPath, fillsPath, type Area } from './paths';
import type { GridStage } from './stage';
import { COLOUR, shapesOf } from './styles';
import { captionOf } from '@/lib/text/text-size';

const NORTH_STYLE = { ...DIRECTION_STYLE, colour: COLOUR.ink };
const COMPASS_RADIUS = 22;
const COMPASS_LETTER = captionOf('N');

function arrowPath(tip: ScreenPoint, way: ScreenPoint, area: Area): string {
  const tail = moved(tip, way, -ARROW_LENGTH);
  const wing = (side: number): ScreenPoint => moved(tail, leftOf(way), side * ARROW_LENGTH * 0.42);
  return fillsPath([[tip, wing(-1), moved(tail, way, ARROW_LENGTH * 0.28), wing(1)]], area);
}

/** The arrow on the north ray, pointing at north's label; null where there is no room for them. */
export function northArrowOnRay({ rose, captions, layout, area }: GridStage): Shape[] | null {
  const caption = captions.directions[0];
  const way = wayOf(rose, 0);
  const spot = labelSpot(rose, 0, caption);
  const toLabelEdge = Math.min(caption.width / 2 / Math.abs(way.x), caption.height / 2 / Math.abs(way.y));
  const tip = moved(spot, way, -toLabelEdge - 1);
  const middle = moved(tip, way, -ARROW_LENGTH / 2);
  if (!isFree(layout, middle, { width: ARROW_LENGTH / 2, height: ARROW_LENGTH / 2 })) return null;
  if (!place(layout, 'direction-N', caption, NORTH_STYLE, [spot])) return null;
  keepClear(layout, middle, ARROW_LENGTH / 3);
  return shapesOf({ northArrow: arrowPath(tip, way, area) });
}

/** The arrow on a disc, in the free corner of the screen that is furthest from the centre. */
export function northArrowInCorner({ rose, centre, layout, area }: GridStage): Shape[] {
  const size = { width: 2 * COMPASS_RADIUS + 4, height: 2 * COMPASS_RADIUS + 4 };
  const spot = freeCorner(layout, size, centre);
  if (!spot) return [];
  const way = wayOf(rose, 0);
  const letter = moved(spot, way, reachOf(COMPASS_LETTER, way));
  place(layout, 'north', COMPASS_LETTER, { bold: true, colour: COLOUR.ink }, [letter]);
  keepClear(layout, spot, COMPASS_RADIUS);
  return shapesOf({
    compass: discsPath([spot], COMPASS_RADIUS, area),
    northArrow: arrowPath(moved(spot, way, -1), way, area),
  });
}
