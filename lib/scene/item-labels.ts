import { boundingBox, boxContains, reachOf } from '@/lib/geometry/box';
import { toScreen } from '@/lib/geometry/camera';
import { centroidOf } from '@/lib/geometry/centroid';
import { chordsOf } from '@/lib/geometry/chords';
import { clipPolygon } from '@/lib/geometry/clip';
import { between, distance, heading, leftOf, moved, type ScreenPoint } from '@/lib/geometry/point';
import { containsPoint, signedArea, type Polygon } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';
import { nameOf } from '@/lib/readings/wording';
import type { Detail, Exclusion } from '@/types/project';

import { beside, keepClear, place, type LabelStyle } from './label-layout';
import { doorsOnScreen, pinsOnScreen } from './plan-shapes';
import { onScreen, type Stage } from './stage';
import { COLOUR, MARK_RADIUS } from './styles';
import { captionOf, shortened, type Caption } from '@/lib/text/text-size';

const WIDEST_LABEL = 96;
/** A wide region's label may be as wide as the region, up to this. */
const WIDEST_IN_REGION = 200;
const DOOR_ROOM = 6;

const chip = (colour: string): LabelStyle => ({ bold: false, colour, background: COLOUR.paper });
const userCaption = (text: string, most = WIDEST_LABEL): Caption => captionOf(shortened(text, most));

/** The middle of what shows of a region; for one that bends round its own middle, that of its widest part there. */
function middleOf(seen: Polygon<'screen'>): ScreenPoint {
  const centroid = centroidOf([seen]);
  if (containsPoint(seen, centroid)) return centroid;
  const chords = chordsOf(seen, centroid, { x: 1, y: 0 }).sort((a, b) => distance(...b) - distance(...a));
  return chords.length ? between(...chords[0], 0.5) : centroid;
}

function placeRegionLabel(
  { camera, layout, words }: Stage,
  key: string,
  item: Exclusion | Detail,
  colour: string,
): void {
  const seen = clipPolygon(onScreen(camera, item.points), layout.screen);
  if (seen.length < 3) return;
  const middle = middleOf(seen);
  const { width, height } = boundingBox(seen);
  const caption = userCaption(nameOf(item, words), clamp(width, WIDEST_LABEL, WIDEST_IN_REGION));
  // A label that would hide a small region goes beside it.
  const small = width < caption.width && height < 2 * caption.height;
  const aside = beside(middle, (small ? height : caption.height) / 2, caption).slice(0, 2);
  const shifted = [-0.25, 0.25, -0.5, 0.5].map((shift) => ({ x: middle.x + shift * caption.width, y: middle.y }));
  const spots = small ? [...aside, middle, ...shifted] : [middle, ...aside, ...shifted];
  place(layout, key, caption, chip(colour), spots);
}

function placeDoorLabels(stage: Stage): void {
  const { layout, outline, words } = stage;
  const inside = signedArea(outline) < 0 ? 1 : -1;
  for (const { door, segment } of doorsOnScreen(stage)) {
    const middle = between(segment[0], segment[1], 0.5);
    if (!boxContains(layout.screen, middle)) continue;
    const caption = userCaption(nameOf(door, words));
    const across = leftOf(heading(segment[0], segment[1]));
    const gap = inside * (reachOf(caption, across) + DOOR_ROOM);
    const spots = [-gap, gap].map((offset) => moved(middle, across, offset));
    place(layout, `door-${door.id}`, caption, chip(COLOUR.door), spots);
  }
}

/** Keeps labels that are placed from now on off the pins, the doors and the handles. */
export function keepMarksClear(stage: Stage): void {
  const doors = doorsOnScreen(stage).map(({ segment }) => between(segment[0], segment[1], 0.5));
  for (const mark of [...doors, ...pinsOnScreen(stage), ...onScreen(stage.camera, stage.inHand ?? [])]) {
    if (boxContains(stage.layout.screen, mark)) keepClear(stage.layout, mark, MARK_RADIUS.pin - 1);
  }
}

export function placeItemLabels(stage: Stage): void {
  const { plan, camera, layout, words } = stage;
  placeDoorLabels(stage);
  for (const detail of plan.details) {
    const key = `detail-${detail.id}`;
    const pin = toScreen(camera, detail.points[0]);
    if (detail.kind === 'room') placeRegionLabel(stage, key, detail, COLOUR.detail);
    else if (boxContains(layout.screen, pin)) {
      const caption = userCaption(nameOf(detail, words));
      place(layout, key, caption, chip(COLOUR.detail), beside(pin, MARK_RADIUS.pin, caption));
    }
  }
  for (const exclusion of plan.exclusions)
    placeRegionLabel(stage, `exclusion-${exclusion.id}`, exclusion, COLOUR.exclusion);
}
