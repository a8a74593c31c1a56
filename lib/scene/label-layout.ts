import { boxAround, boxContains, boxesMeet, centreOf, growBox, reachOf, type Size } from '@/lib/geometry/box';
import { bucketsOver, type Buckets } from '@/lib/geometry/buckets';
import { meetsBox } from '@/lib/geometry/clip';
import { distance, moved, type ScreenPoint } from '@/lib/geometry/point';
import { TOLERANCE } from '@/lib/geometry/scalar';
import { boundsOf, type Segment } from '@/lib/geometry/segment';
import type { Caption } from '@/lib/text/caption';
import type { Label } from '@/types/scene';

import type { Area } from './paths';

/** A label that has no place yet. */
export type Tag = Pick<Label, 'key' | 'colour' | 'background'> & { caption: Caption };

export type Lines = Buckets<Segment<'screen'>>;

/** Labels are placed first come, first served: each takes a box that is on screen and that nothing else has. */
export type LabelLayout = {
  screen: Area;
  labels: Label[];
  /** Labels' boxes, and the buttons over the plan. */
  covered: Buckets<Area>;
  /** No label lies on these marks and lines, though a leader may. */
  marks: Buckets<Area>;
  lines: Lines;
  /** From a thing to its label, where that could not stand by it. */
  leaders: { line: Segment<'screen'>; colour: string }[];
};

/** Whether a label may have this box, besides its being free. */
export type Suits = (box: Area) => boolean;

const SCREEN_MARGIN = 1;

export function addLines(lines: Lines, segments: readonly Segment<'screen'>[]): Lines {
  for (const segment of segments) lines.add(segment, boundsOf(segment));
  return lines;
}

export function emptyLayout(viewport: Size, reserved: readonly Area[]): LabelLayout {
  const screen = growBox<'screen'>({ x: 0, y: 0, ...viewport }, -SCREEN_MARGIN);
  const covered = bucketsOver<Area>(screen);
  for (const box of reserved) covered.add(box, box);
  return { screen, labels: [], covered, marks: bucketsOver(screen), lines: bucketsOver(screen), leaders: [] };
}

function isOnScreen(screen: Area, { x, y, width, height }: Area): boolean {
  const overhang = Math.max(
    screen.x - x,
    screen.y - y,
    x + width - screen.x - screen.width,
    y + height - screen.y - screen.height,
  );
  // A centre that was clipped to the screen's edge may have rounded past it.
  return overhang <= SCREEN_MARGIN / 2;
}

/** The mark at `own`, if any, is no obstacle. */
export function isFree({ screen, covered, marks, lines }: LabelLayout, box: Area, own?: ScreenPoint): boolean {
  return (
    isOnScreen(screen, box) &&
    !covered.someNear(box, (other) => boxesMeet(box, other)) &&
    !marks.someNear(box, (mark) => boxesMeet(box, mark) && !(own && distance(centreOf(mark), own) < TOLERANCE)) &&
    !lines.someNear(box, (line) => meetsBox(line, box))
  );
}

export function keepClear({ screen, marks }: LabelLayout, centre: ScreenPoint, radius: number): void {
  const box = boxAround(centre, { width: 2 * radius, height: 2 * radius });
  if (boxContains(screen, centre)) marks.add(box, box);
}

/** Suits a box that comes no nearer than `gap` to any of the lines. */
export function clearOf(lines: Lines, gap: number): Suits {
  return (box) => {
    const grown = growBox(box, gap);
    return !lines.someNear(grown, (line) => meetsBox(line, grown));
  };
}

/** The centre of a box of this size that stands `gap` from a point, along the unit vector `way`. */
export function beside(point: ScreenPoint, way: ScreenPoint, gap: number, size: Size): ScreenPoint {
  return moved(point, way, gap + reachOf(size, way));
}

export function put(layout: LabelLayout, { key, colour, background, caption }: Tag, box: Area): void {
  const { lines, fontSize, bold } = caption;
  layout.covered.add(box, box);
  layout.labels.push({ key, lines, box, fontSize, bold, colour, background });
}

/** Puts the label at the first of `centres` that is free and suits. With none, it is left out. */
export function place(layout: LabelLayout, tag: Tag, centres: readonly ScreenPoint[], suits?: Suits): boolean {
  for (const centre of centres) {
    const box = boxAround(centre, tag.caption);
    if (!isFree(layout, box) || (suits && !suits(box))) continue;
    put(layout, tag, box);
    return true;
  }
  return false;
}

/** Puts the label on a mark that was kept clear, if nothing else is in the way. */
export function placeOnMark(layout: LabelLayout, tag: Tag, mark: ScreenPoint): boolean {
  const box = boxAround(mark, tag.caption);
  const isPlaced = isFree(layout, box, mark);
  if (isPlaced) put(layout, tag, box);
  return isPlaced;
}
