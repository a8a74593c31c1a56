import { pointAtAngle, type ImageAngle } from '@/lib/geometry/angle';
import { boxAround, boxContains, centreOf, growBox, reachOf, type Size } from '@/lib/geometry/box';
import { meetsBox } from '@/lib/geometry/clip';
import { distance, moved, type ScreenPoint } from '@/lib/geometry/point';
import { TOLERANCE } from '@/lib/geometry/scalar';
import { segmentsMeet, type Segment } from '@/lib/geometry/segment';
import type { Caption } from '@/lib/text/caption';
import type { Label, Shape } from '@/types/scene';

import { linesPath, type Area } from './paths';
import { LEADER } from './styles';

/** A label that has no place yet. */
export type Tag = Pick<Label, 'key' | 'colour' | 'background'> & { caption: Caption };

/** Labels are placed first come, first served: each takes a box that is on screen and that nothing else has. */
export type LabelLayout = {
  screen: Area;
  taken: Area[];
  /** No label lies on these. */
  lines: Segment<'screen'>[];
  labels: Label[];
  /** From a thing to its label, where that could not stand by it. */
  leaders: { line: Segment<'screen'>; colour: string }[];
};

/** Whether a label may have this box, besides its being free. */
export type Suits = (box: Area) => boolean;

const SCREEN_MARGIN = 1;
const LEADER_LENGTHS = [8, 14, 21, 30, 42, 56];
/** In degrees from the way that a leader would rather go. */
const TURNS = [0, 45, -45, 90, -90, 135, -135, 180];
const TURNS_FROM_A_WALL = [0, 20, -20, 40, -40, 60, -60, 180, 155, -155, 130, -130];

export function emptyLayout(viewport: Size, reserved: readonly Area[]): LabelLayout {
  const screen = growBox<'screen'>({ x: 0, y: 0, ...viewport }, -SCREEN_MARGIN);
  return { screen, taken: [...reserved], lines: [], labels: [], leaders: [] };
}

export function isFree({ screen, taken, lines }: LabelLayout, box: Area): boolean {
  const { x: left, y: top } = box;
  const right = left + box.width;
  const bottom = top + box.height;
  // A centre that was clipped to the screen's edge may have rounded past it.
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
  return !lines.some((line) => meetsBox(line, box));
}

export function keepClear(layout: LabelLayout, centre: ScreenPoint, radius: number): void {
  if (boxContains(layout.screen, centre))
    layout.taken.push(boxAround(centre, { width: 2 * radius, height: 2 * radius }));
}

/** Suits a box that comes no nearer than `gap` to any of the lines. */
export function clearOf(lines: readonly Segment<'screen'>[], gap: number): Suits {
  return (box) => {
    const grown = growBox(box, gap);
    return !lines.some((line) => meetsBox(line, grown));
  };
}

/** The centre of a box of this size that stands `gap` from a point, along the unit vector `way`. */
export function beside(point: ScreenPoint, way: ScreenPoint, gap: number, size: Size): ScreenPoint {
  return moved(point, way, gap + reachOf(size, way));
}

/** Puts the label at the first of `centres` that is free and suits, and returns that; with none, it is left out. */
export function place(
  layout: LabelLayout,
  { caption, ...tag }: Tag,
  centres: readonly ScreenPoint[],
  suits?: Suits,
): ScreenPoint | undefined {
  for (const centre of centres) {
    const box = boxAround(centre, caption);
    if (!isFree(layout, box) || (suits && !suits(box))) continue;
    layout.taken.push(box);
    layout.labels.push({ ...tag, lines: caption.lines, fontSize: caption.fontSize, bold: caption.bold, box });
    return centre;
  }
  return undefined;
}

/** Puts the label on a mark that was kept clear, if nothing else is in the way. */
export function placeOnMark(layout: LabelLayout, tag: Tag, mark: ScreenPoint): boolean {
  const own = layout.taken.findIndex((box) => distance(centreOf(box), mark) < TOLERANCE);
  const taken = layout.taken.filter((_, i) => i !== own);
  if (!place({ ...layout, taken }, tag, [mark])) return false;
  layout.taken = taken;
  return true;
}

type Leading = {
  colour: string;
  /** The way that the leader would rather go. */
  towards?: ImageAngle;
  /** It starts on one of these, and neither runs along that nor crosses another. */
  walls?: readonly Segment<'screen'>[];
  longest?: number;
  suits?: Suits;
};

/** Puts the label as near to `target` as it can, with a leader that passes under no other label. */
export function placeWithLeader(layout: LabelLayout, tag: Tag, target: ScreenPoint, leading: Leading): boolean {
  const { colour, towards = 0, walls, longest = Infinity, suits } = leading;
  const turns = walls ? TURNS_FROM_A_WALL : TURNS;
  const ways = turns.map((turn) => pointAtAngle<'screen'>({ x: 0, y: 0 }, towards + turn, 1));
  for (const length of LEADER_LENGTHS.filter((each) => each <= longest)) {
    for (const way of ways) {
      const end = beside(target, way, length, tag.caption);
      const isClear = (): boolean => {
        const line = [moved(target, way, 1), end] as const;
        return (
          !layout.labels.some(({ box }) => meetsBox(line, box)) && !walls?.some((wall) => segmentsMeet(wall, line))
        );
      };
      if (!place(layout, tag, [end], (box) => (suits?.(box) ?? true) && isClear())) continue;
      layout.lines.push([target, end]);
      layout.leaders.push({ line: [target, end], colour });
      return true;
    }
  }
  return false;
}

export function leaderShapes({ leaders }: LabelLayout, area: Area): Shape[] {
  return [...new Set(leaders.map(({ colour }) => colour))].map((stroke) => {
    const lines = leaders.filter(({ colour }) => colour === stroke).map(({ line }) => line);
    return { key: `leader${stroke}`, d: linesPath(lines, area), ...LEADER, stroke };
  });
}
