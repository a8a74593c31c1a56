import { imageAngle } from '@/lib/geometry/angle';
import { boxContains, boxesMeet, growBox } from '@/lib/geometry/box';
import { toScreen } from '@/lib/geometry/camera';
import { between, type ScreenPoint } from '@/lib/geometry/point';
import { containsPoint, signedArea } from '@/lib/geometry/polygon';
import { nameOf } from '@/lib/readings/wording';
import { CAPTION_PADDING, captionFont, captionOf, numberCaption, type Caption } from '@/lib/text/caption';
import { shortened, wrapText } from '@/lib/text/wrap';
import type { Detail, Exclusion } from '@/types/project';

import { onScreen, type Canvas } from './canvas';
import { beside, clearOf, keepClear, place, placeOnMark, type Suits, type Tag } from './label-layout';
import { placeWithLeader } from './leaders';
import { doorsOnScreen, pinsOnScreen } from './mark-shapes';
import { holds, liesOver, middleOf, regionOf, spotsIn, type Region } from './regions';
import { COLOUR } from './styles';

export type MarkedRegion = Region & { item: Detail | Exclusion };

/** A name is cut beyond this, unless its room holds more. */
const WIDEST_NAME = 96;
/** A name that is cut shorter than this says too little. */
const NARROWEST_CUT = 64;
/** A name that hid more of its room than this would hide the zones there. */
const MOST_COVERED = 0.42;
const DOOR_RADIUS = 5;
/** On a longer leader, a door's name would lie among the rooms' own. */
const DOOR_LEADER = 42;
/** Room for a pin's number to stand in its place. */
const PIN_ROOM = 8;
const ROUND_A_PIN: ScreenPoint[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];

const oneLine = (name: string, most = WIDEST_NAME): Caption => captionOf([shortened(name, captionFont(false), most)]);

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
  for (const { segment } of doorsOnScreen(canvas)) keepClear(layout, between(...segment, 0.5), DOOR_RADIUS - 2);
}

/** How one room, pin or exclusion is labelled. It has a number where a list explains that, and it is not highlighted. */
type Labelling = { name: string; colour: string; named(caption: Caption): Tag; numbered: Tag | null };

function labellingOf({ plan, words, presentation }: Canvas, item: Detail | Exclusion): Labelling {
  const isDetail = 'category' in item;
  const highlight = presentation?.highlight;
  const isPicked = isDetail && highlight?.kind === 'detail' && highlight.id === item.id;
  const key = `${isDetail ? 'detail' : 'exclusion'}-${item.id}`;
  const colour = isPicked ? COLOUR.selected : isDetail ? COLOUR.detail : COLOUR.exclusion;
  const filled = { key, colour: COLOUR.paper, background: colour };
  const number = isDetail && presentation && !isPicked && plan.details.indexOf(item) + 1;
  return {
    name: nameOf(item, words),
    colour,
    named: (caption) => (isPicked ? { ...filled, caption } : { key, caption, colour, background: COLOUR.paper }),
    numbered: number ? { ...filled, caption: numberCaption(number) } : null,
  };
}

/** On one line, on two, or cut: whichever a region of this width could hold. */
function captionsWithin(name: string, width: number): Caption[] {
  const lines = wrapText(name.replace(/\s+/g, ' '), captionFont(false), width);
  if (lines.length === 1) return [captionOf(lines)];
  const breaksAtSpace = lines.length === 2 && name.includes(`${lines[0]} `);
  return [
    ...(breaksAtSpace ? [captionOf(lines)] : []),
    ...(width >= NARROWEST_CUT ? [oneLine(name, width - CAPTION_PADDING)] : []),
  ];
}

function placeOnLeader({ layout }: Canvas, tag: Tag, target: ScreenPoint, colour: string, regions: Region[]): boolean {
  const suits: Suits = (box) => !regions.some((region) => liesOver(region, box));
  return placeWithLeader(layout, tag, target, { colour, suits }) || placeWithLeader(layout, tag, target, { colour });
}

/** Wholly inside its own region, and off any smaller one there. Says whether it found such a place. */
function placeInRegion(canvas: Canvas, region: MarkedRegion, smaller: Region[]): boolean {
  const { name, named, numbered } = labellingOf(canvas, region.item);
  const nested = smaller.filter(({ bounds }) => boxesMeet(bounds, region.bounds));
  const suits: Suits = (box) => holds(region, box) && !nested.some((other) => liesOver(other, box));
  const spots = spotsIn(region);
  const names = captionsWithin(name, region.bounds.width).filter(
    ({ width, height }) => width * height <= MOST_COVERED * region.size,
  );
  const tags = [...names.map(named), ...(numbered ? [numbered] : [])];
  const { width, height } = growBox(region.bounds, CAPTION_PADDING);
  return tags.some((tag) => tag.caption.width <= width && tag.caption.height <= height && place(canvas.layout, tag, spots, suits));
}

/** By the pin, and in no room but the pin's own; or else its number in place of the pin, or a label on a leader. */
function placePinLabel(canvas: Canvas, pin: Detail, regions: Region[]): void {
  const { layout, camera } = canvas;
  const at = toScreen(camera, pin.points[0]);
  if (!boxContains(layout.screen, at)) return;
  const { name, colour, named, numbered } = labellingOf(canvas, pin);
  const others = regions.filter(({ outline }) => !containsPoint(outline, at));
  const suits: Suits = (box) => !others.some((region) => liesOver(region, box));
  const tag = named(oneLine(name));
  const spots = ROUND_A_PIN.map((way) => beside(at, way, PIN_ROOM + 0.1, tag.caption));
  if (place(layout, tag, spots, suits) || (numbered && placeOnMark(layout, numbered, at))) return;
  placeOnLeader(canvas, numbered ?? tag, at, colour, others);
}

/** Inside the wall if it can be, since the pada's code goes outside, and always on a leader. */
function placeDoorLabels(canvas: Canvas): void {
  const { layout, outline, walls, words } = canvas;
  const inwards = signedArea(outline) < 0 ? -90 : 90;
  const suits = clearOf(walls, DOOR_RADIUS - 1);
  for (const { door, segment } of doorsOnScreen(canvas)) {
    const middle = between(...segment, 0.5);
    if (!boxContains(layout.screen, middle)) continue;
    const caption = oneLine(nameOf(door, words));
    const tag = { key: `door-${door.id}`, caption, colour: COLOUR.paper, background: COLOUR.door };
    const along = imageAngle(...segment);
    [along + inwards, along - inwards].some((towards) =>
      placeWithLeader(layout, tag, middle, { towards, colour: COLOUR.door, walls, longest: DOOR_LEADER, suits }),
    );
  }
}

export function placeMarkLabels(canvas: Canvas, regions: MarkedRegion[]): void {
  placeDoorLabels(canvas);
  const homeless = regions.filter((region, i) => !placeInRegion(canvas, region, regions.slice(0, i)));
  for (const detail of canvas.plan.details) if (detail.kind === 'pin') placePinLabel(canvas, detail, regions);
  for (const region of homeless) {
    const { name, colour, named, numbered } = labellingOf(canvas, region.item);
    placeOnLeader(canvas, numbered ?? named(oneLine(name)), middleOf(region), colour, regions);
  }
}
