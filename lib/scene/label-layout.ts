import { boxAround, boxContains, boxesOverlap, growBox, type Size } from '@/lib/geometry/box';
import type { ScreenPoint } from '@/lib/geometry/point';
import type { Label } from '@/types/scene';

import type { Area } from './paths';
import { LABEL_FONT_SIZE, type Caption } from './text-size';

export type LabelStyle = Pick<Label, 'bold' | 'colour' | 'background'>;

/** Labels are placed first come, first served: each takes a box that is on screen and that nothing else has. */
export type LabelLayout = { screen: Area; taken: Area[]; labels: Label[] };

const SCREEN_MARGIN = 2;
const SEARCH_STEP = 8;

export function emptyLayout(viewport: Size, reserved: readonly Area[]): LabelLayout {
  return { screen: growBox<'screen'>({ x: 0, y: 0, ...viewport }, -SCREEN_MARGIN), taken: [...reserved], labels: [] };
}

/** Where the centre of a box of this size may lie, for the box to be on screen. */
export function roomFor({ screen }: LabelLayout, { width, height }: Size): Area {
  return {
    x: screen.x + width / 2,
    y: screen.y + height / 2,
    width: screen.width - width,
    height: screen.height - height,
  };
}

export function isFree(layout: LabelLayout, centre: ScreenPoint, size: Size): boolean {
  // A centre that was clipped to the room's edge may have rounded past it.
  if (!boxContains(growBox(roomFor(layout, size), SCREEN_MARGIN / 2), centre)) return false;
  const box = boxAround(centre, size);
  const { taken } = layout;
  for (let i = taken.length - 1; i >= 0; i--) if (boxesOverlap(box, taken[i])) return false;
  return true;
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

/** The free place nearest to `target`, as a list of one or none, for a label that must not be left out. */
export function nearestFree(layout: LabelLayout, target: ScreenPoint, size: Size): ScreenPoint[] {
  const furthest = Math.max(layout.screen.width, layout.screen.height);
  for (let radius = SEARCH_STEP; radius < furthest; radius += SEARCH_STEP) {
    for (let spoke = 0; spoke < 16; spoke++) {
      const angle = (spoke * Math.PI) / 8;
      const centre = { x: target.x + Math.sin(angle) * radius, y: target.y - Math.cos(angle) * radius };
      if (isFree(layout, centre, size)) return [centre];
    }
  }
  return [];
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
