import { boxContains, boxesMeet, growBox } from '@/lib/geometry/box';
import { toScreen } from '@/lib/geometry/camera';
import { between, type ScreenPoint } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';
import { nameOf } from '@/lib/readings/wording';
import { CAPTION_PADDING, captionWithin, nameCaption, numberCaption, type Caption } from '@/lib/text/caption';
import type { Detail, Exclusion } from '@/types/project';

import { onScreen, type Canvas } from './canvas';
import { placeDoorLabels } from './door-labels';
import { beside, clearOf, keepClear, place, placeOnMark, type Suits, type Tag } from './label-layout';
import { placeWithLeader } from './leaders';
import { doorsOnScreen, pinsOnScreen } from './mark-shapes';
import { holds, liesOver, middleOf, regionOf, labelSpotsIn, type Region } from './regions';
import { COLOUR } from './styles';

type MarkedRegion = Region & { item: Detail | Exclusion };

/** A name that hid more of its room than this would hide the zones there. */
const MOST_COVERED = 0.55;
const DOOR_ROOM = 3;
/** Enough for a pin's number to stand in its place. */
const PIN_ROOM = 8;
const ROUND_A_PIN: ScreenPoint[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];

/** Rooms and exclusions, the smallest first: it has the fewest places for its label. */
export function markedRegions({ plan, camera, layout }: Canvas): MarkedRegion[] {
  return [...plan.details.filter(({ kind }) => kind === 'room'), ...plan.exclusions]
    .flatMap((item) => {
      const region = regionOf(onScreen(camera, item.points), layout.screen);
      return region ? [{ ...region, item }] : [];
    })
    .sort((a, b) => a.size - b.size);
}

/** Keeps every label off the pins, the doors and the handles. */
export function keepMarksClear(canvas: Canvas): void {
  const { layout, camera, inHand = [] } = canvas;
  for (const mark of [...pinsOnScreen(canvas), ...onScreen(camera, inHand)]) keepClear(layout, mark, PIN_ROOM);
  for (const { segment } of doorsOnScreen(canvas)) keepClear(layout, between(...segment, 0.5), DOOR_ROOM);
}

/** How one room, pin or exclusion is labelled. */
type Labelling = {
  name: string;
  colour: string;
  named(caption: Caption): Tag;
  /** Stands for a name that does not fit, where a list explains it and the thing is not highlighted. */
  numbered: Tag | null;
};

/** Rooms' numbers and leaders would be taken for those of the walls. */
const showsWallNumbers = ({ presentation }: Canvas): boolean => !!presentation?.setOut?.length;

function labellingOf(canvas: Canvas, item: Detail | Exclusion): Labelling {
  const { plan, words, presentation } = canvas;
  const isDetail = 'category' in item;
  const highlight = presentation?.highlight;
  const isPicked = isDetail && highlight?.kind === 'detail' && highlight.id === item.id;
  const key = `${isDetail ? 'detail' : 'exclusion'}-${item.id}`;
  const colour = isPicked ? COLOUR.selected : isDetail ? COLOUR.detail : COLOUR.exclusion;
  const filled = { key, colour: COLOUR.paper, background: colour };
  const isNumbered = isDetail && presentation && !isPicked && !showsWallNumbers(canvas);
  return {
    name: nameOf(item, words),
    colour,
    named: (caption) => (isPicked ? { ...filled, caption } : { key, caption, colour, background: COLOUR.paper }),
    numbered: isNumbered ? { ...filled, caption: numberCaption(plan.details.indexOf(item) + 1) } : null,
  };
}

/** Off the wall, and off the `others` if it can be. */
function placeOnLeader(canvas: Canvas, labelling: Labelling, target: ScreenPoint, others: Region[]): void {
  if (showsWallNumbers(canvas)) return;
  const { name, colour, named, numbered } = labelling;
  const tag = numbered ?? named(nameCaption(name));
  const isOffRooms: Suits = (box) => !others.some((region) => liesOver(region, box));
  placeWithLeader(canvas.layout, tag, target, { colour, suits: clearOf(canvas.walls, 2), prefers: isOffRooms });
}

/** Wholly inside its own region, and off any smaller one there. Says whether it found such a place. */
function placeInRegion(canvas: Canvas, region: MarkedRegion, smaller: Region[]): boolean {
  const { name, named, numbered } = labellingOf(canvas, region.item);
  const nested = smaller.filter(({ bounds }) => boxesMeet(bounds, region.bounds));
  const suits: Suits = (box) => holds(region, box) && !nested.some((other) => liesOver(other, box));
  const { width, height } = growBox(region.bounds, CAPTION_PADDING);
  const fits = (tag: Tag | null): boolean =>
    !!tag &&
    tag.caption.width <= width &&
    tag.caption.height <= height &&
    place(canvas.layout, tag, labelSpotsIn(region), suits);
  const caption = captionWithin(name, region.bounds.width);
  const hidesLittle = caption && caption.width * caption.height <= MOST_COVERED * region.size;
  return fits(hidesLittle ? named(caption) : null) || fits(numbered);
}

/** By the pin, and in no room but the pin's own; or else its number in place of the pin, or a label on a leader. */
function placePinLabel(canvas: Canvas, pin: Detail, regions: Region[]): void {
  const { layout, camera } = canvas;
  const at = toScreen(camera, pin.points[0]);
  if (!boxContains(layout.screen, at)) return;
  const labelling = labellingOf(canvas, pin);
  const { name, named, numbered } = labelling;
  const others = regions.filter(({ outline }) => !containsPoint(outline, at));
  const tag = named(nameCaption(name));
  const spots = ROUND_A_PIN.map((way) => beside(at, way, PIN_ROOM + 0.1, tag.caption));
  if (place(layout, tag, spots, (box) => !others.some((region) => liesOver(region, box)))) return;
  if (!numbered || !placeOnMark(layout, numbered, at)) placeOnLeader(canvas, labelling, at, others);
}

export function placeMarkLabels(canvas: Canvas, regions: MarkedRegion[]): void {
  placeDoorLabels(canvas, regions);
  const homeless = regions.filter((region, i) => !placeInRegion(canvas, region, regions.slice(0, i)));
  for (const detail of canvas.plan.details) if (detail.kind === 'pin') placePinLabel(canvas, detail, regions);
  for (const region of homeless) placeOnLeader(canvas, labellingOf(canvas, region.item), middleOf(region), regions);
}
