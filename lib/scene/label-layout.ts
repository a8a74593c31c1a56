import { pointAtAngle } from '@/lib/geometry/angle';
import { boxAround, centresIn, cornersOf, growBox, type Size } from '@/lib/geometry/box';
import { distance, moved, type ScreenPoint } from '@/lib/geometry/point';
import type { Label } from '@/types/scene';

import { coversBand, type Band } from './band';
import type { Area } from './paths';
import { LABEL_FONT_SIZE, type Caption } from '@/lib/text/text-size';

export type LabelStyle = Pick<Label, 'bold' | 'colour' | 'background'>;

/** Labels are placed first come, first served: each takes a box that is on screen and that nothing else has. */
export type LabelLayout = {
  screen: Area;
  taken: Area[];
  labels: Label[];
  /** Once its own labels are placed, the band is closed to others. */
  band?: Band;
};

const SCREEN_MARGIN = 2;
const SEARCH_STEP = 12;
const SEARCH_WAYS = Array.from({ length: 24 }, (_, i) => pointAtAngle<'screen'>({ x: 0, y: 0 }, i * 15, 1));

export function emptyLayout(viewport: Size, reserved: readonly Area[]): LabelLayout {
  return { screen: growBox<'screen'>({ x: 0, y: 0, ...viewport }, -SCREEN_MARGIN), taken: [...reserved], labels: [] };
}

export function isFree(layout: LabelLayout, centre: ScreenPoint, size: Size): boolean {
  const { screen, taken, band } = layout;
  const left = centre.x - size.width / 2;
  const top = centre.y - size.height / 2;
  const right = left + size.width;
  const bottom = top + size.height;
  // A centre that was clipped to the room's edge may have rounded past it.
  const overhang = Math.max(
    screen.x - left,
    screen.y - top,
    right - screen.x - screen.width,
    bottom - screen.y - screen.height,
  );
  if (!(overhang <= SCREEN_MARGIN / 2)) return false;
  // Spelt out, because this loop is where a scene with many labels spends its time.
  for (let i = taken.length - 1; i >= 0; i--) {
    const other = taken[i];
    if (other.x < right && other.y < bottom && left < other.x + other.width && top < other.y + other.height)
      return false;
  }
  return !band || !coversBand(band, centre, size);
}

export function keepClear(layout: LabelLayout, centre: ScreenPoint, radius: number): void {
  layout.taken.push(boxAround(centre, { width: 2 * radius, height: 2 * radius }));
}

/** Puts the label at the first free one of `centres`, and returns that; with none free, it is left out. */
export function place(
  layout: LabelLayout,
  key: string,
  caption: Caption,
  style: LabelStyle,
  centres: readonly ScreenPoint[],
): ScreenPoint | undefined {
  const centre = centres.find((each) => isFree(layout, each, caption));
  if (centre) {
    const box = boxAround(centre, caption);
    layout.taken.push(box);
    layout.labels.push({ key, lines: caption.lines, box, fontSize: LABEL_FONT_SIZE, ...style });
  }
  return centre;
}

/** For a label that must not be left out: the free place nearest to `target`, as a list of one or none. */
export function nearestFree(layout: LabelLayout, target: ScreenPoint, size: Size): ScreenPoint[] {
  const furthest = Math.max(layout.screen.width, layout.screen.height);
  for (let radius = SEARCH_STEP; radius < furthest; radius += SEARCH_STEP) {
    const centre = SEARCH_WAYS.map((way) => moved(target, way, radius)).find((each) => isFree(layout, each, size));
    if (centre) return [centre];
  }
  return [];
}

/** The centre of a box of this size in a free corner of the screen: the one furthest from `awayFrom`. */
export function freeCorner(layout: LabelLayout, size: Size, awayFrom: ScreenPoint): ScreenPoint | undefined {
  return cornersOf(centresIn(layout.screen, size))
    .sort((a, b) => Math.round(distance(awayFrom, b) - distance(awayFrom, a)))
    .find((corner) => isFree(layout, corner, size));
}

/** Places beside a mark of this radius: below, above, right and left. */
export function beside({ x, y }: ScreenPoint, radius: number, { width, height }: Size): ScreenPoint[] {
  const across = radius + width / 2 + 1;
  const down = radius + height / 2 + 1;
  return [
    { x, y: y + down },
    { x, y: y - down },
    { x: x + across, y },
    { x: x - across, y },
  ];
}
