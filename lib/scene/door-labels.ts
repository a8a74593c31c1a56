import { imageAngle, turnedBy } from '@/lib/geometry/angle';
import { boxAround, boxContains, boxesMeet } from '@/lib/geometry/box';
import { between } from '@/lib/geometry/point';
import { signedArea } from '@/lib/geometry/polygon';
import { nameOf } from '@/lib/readings/wording';
import { nameCaption } from '@/lib/text/caption';

import type { Canvas } from './canvas';
import { clearOf, type Suits } from './label-layout';
import { placeWithLeader } from './leaders';
import { doorsOnScreen } from './mark-shapes';
import { middleOf, type Region } from './regions';
import { COLOUR, TILES } from './styles';

const WALL_GAP = 4;
/** On a longer leader, a door's name would lie among the rooms' own. */
const LONGEST_LEADER = 42;

/** A room's label needs this much of it, round its middle. */
const ROOM_KEPT = { width: 16, height: 16 };

/** Inside the wall if it can be, since the pada's code goes outside, and always on a leader. */
export function placeDoorLabels(canvas: Canvas, regions: Region[]): void {
  const { layout, outline, walls, words } = canvas;
  const inwards = signedArea(outline) < 0 ? -90 : 90;
  const middles = regions.map((region) => boxAround(middleOf(region), ROOM_KEPT));
  const leavesRoomsTheirs: Suits = (box) => !middles.some((middle) => boxesMeet(middle, box));
  const leading = { colour: COLOUR.door, walls, longest: LONGEST_LEADER, suits: clearOf(walls, WALL_GAP) };
  for (const { door, segment } of doorsOnScreen(canvas)) {
    const middle = between(...segment, 0.5);
    if (!boxContains(layout.screen, middle)) continue;
    const caption = nameCaption(nameOf(door, words));
    const tag = { key: `door-${door.id}`, caption, ...TILES.door };
    const along = imageAngle(...segment);
    const towards = [inwards, -inwards].map((turn) => turnedBy(along, turn));
    placeWithLeader(layout, tag, middle, { ...leading, towards, prefers: leavesRoomsTheirs });
  }
}
