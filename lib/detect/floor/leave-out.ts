import type { Anatomy } from '@/lib/detect/anatomy/anatomy';
import { movesFrom, spotAt, spotsRound, type SpotSet } from '@/lib/detect/anatomy/lattice';
import type { Steps } from '@/lib/detect/steps';
import type { Point } from '@/lib/geometry/point';

import {
  arcsLeaving,
  areaOf,
  bodyOf,
  cellAt,
  joined,
  lengthOf,
  partHolding,
  priceOf,
  spotsOutside,
  wallsWithin,
  without,
  type CellSet,
} from './cell-sets';
import { CERTAIN, enclosed, gainsOf } from './enclose';
import { beyondYard } from './island';
import { cutterOf, type Cutter } from './min-cut';
import { barriersOf, furnitureIn, openSpaceAround } from './open-space';

/**
 * A floor that is being tapped: the spots `outside` it, the `depth` of each spot within it in king's moves,
 * and the weight of its `innerWalls`, in which its outer wall and its furniture are `uncounted`.
 */
type Tapped = { floor: CellSet; outside: SpotSet; depth: Uint8Array; uncounted: SpotSet; innerWalls: number };

// What a spot is worth, in the units of a gain: under the thumb or on its way out, in the space round it, and elsewhere.
const THUMB_WORTH = -150;
const SPACE_WORTH = -10;
const FLOOR_WORTH = 4;
// Shares of the drawing's size.
const THUMB_REACH = 0.03;
const DOOR = 0.1;
const THICKEST_RIM = 0.15;
const LARGEST_FURNITURE = 0.3;
// How much a part is doubted for the share of its edge that was not the floor's, and for the walls that go with it.
const NOTCH_DOUBT = 1.8;
const BURIED_DOUBT = 2;
/** A yard runs round this share of what is left, and holds less than this share of the walls that its area would. */
const YARD_ROUND = 0.7;
const YARD_WALLS = 0.55;
/** A wall this many spots or fewer from the outside is the part's own. */
const OWN_WALL = 3;
/** A tap leaves at least this share of the floor. */
const LEAST_LEFT = 0.01;

/** The floor that stays when the thumb's place is opened to the outside and the space round it is shunned. */
function* pushedOut(
  anatomy: Anatomy,
  { floor, outside, depth }: Tapped,
  cut: Cutter,
  thumb: SpotSet,
  space: SpotSet,
): Steps<CellSet> {
  const { lattice, size } = anatomy;
  let nearest = Infinity;
  for (let spot = 0; spot < space.length; spot++) if (space[spot] && depth[spot] < nearest) nearest = depth[spot];
  if (nearest * lattice.pitch > THICKEST_RIM * size) return floor;
  const fromSpace = movesFrom(lattice, space);
  const worth = new Float32Array(space.length);
  for (let spot = 0; spot < worth.length; spot++) {
    if (outside[spot]) continue;
    if (space[spot]) worth[spot] = thumb[spot] ? THUMB_WORTH : SPACE_WORTH;
    else worth[spot] = depth[spot] + fromSpace[spot] <= nearest ? THUMB_WORTH : FLOOR_WORTH;
  }
  const gains = gainsOf(anatomy, worth);
  for (let cell = 0; cell < gains.length; cell++) if (!floor[cell]) gains[cell] = -CERTAIN;
  return yield* cut(gains);
}

/** Low for a part that sticks out, is parted from the rest by heavy walls, and holds none of its own but a yard's cars and trees. */
function doubtOf(anatomy: Anatomy, { floor, uncounted, innerWalls }: Tapped, rest: CellSet): number {
  const part = without(floor, rest);
  const newRim = arcsLeaving(anatomy, rest, part);
  const shareOfRim = (cells: CellSet): number =>
    lengthOf(anatomy, newRim) / lengthOf(anatomy, arcsLeaving(anatomy, cells));
  const buried = wallsWithin(anatomy, joined(uncounted, spotsOutside(anatomy, part))) / innerWalls;
  const isYard =
    shareOfRim(rest) > YARD_ROUND && buried < (YARD_WALLS * areaOf(anatomy, part)) / areaOf(anatomy, floor);
  return (
    priceOf(anatomy, newRim, anatomy.heavy.costs) +
    NOTCH_DOUBT * shareOfRim(part) +
    (isYard ? 0 : BURIED_DOUBT * buried)
  );
}

/**
 * The floor without the part that is tapped, up to the walls; null in a room with floor all round it.
 * The part is the least doubtful of what lies beyond each of the `inner` floors, what the spaces round the tap give, and a yard.
 */
export function* leftOut(anatomy: Anatomy, floor: CellSet, inner: CellSet[], at: Point): Steps<CellSet | null> {
  const { lattice, size, arcs, walls, heavy } = anatomy;
  const [cell, spot] = [cellAt(anatomy, at), spotAt(lattice, at.x, at.y)];
  const outside = spotsOutside(anatomy, floor);
  const depth = movesFrom(lattice, outside);
  const thumb = spotsRound(lattice, spot, THUMB_REACH * size);
  const [light, strong] = [walls, heavy].map(({ facing }) => barriersOf(facing, outside));
  const furniture = [light, strong].map((barriers) =>
    furnitureIn(lattice, barriers, outside, LARGEST_FURNITURE * size),
  );
  const uncounted = joined(
    furniture[1],
    depth.map((moves) => (moves > OWN_WALL ? 0 : 1)),
  );
  const tapped = { floor, outside, depth, uncounted, innerWalls: wallsWithin(anatomy, uncounted) || 1 };
  const cut = cutterOf(arcs, heavy.costs);
  const smaller = [...inner, yield* pushedOut(anatomy, tapped, cut, thumb, thumb)];
  for (const barriers of [without(light, furniture[0]), without(strong, furniture[1])]) {
    yield;
    const space = joined(thumb, openSpaceAround(lattice, barriers, spot, DOOR * size));
    smaller.push(yield* pushedOut(anatomy, tapped, cut, thumb, space));
  }

  // A house may have lighter walls than its plot.
  const outdoors = beyondYard(anatomy, floor);
  if (outdoors) smaller.push(bodyOf(anatomy, yield* enclosed(anatomy, walls, outdoors)));

  let best: { rest: CellSet | null; doubt: number } = { rest: null, doubt: Infinity };
  for (const kept of smaller.filter((cells) => floor[cell] && !cells[cell])) {
    yield;
    const rest = bodyOf(anatomy, without(floor, partHolding(anatomy, without(floor, kept), cell)));
    if (rest[cell] || areaOf(anatomy, rest) < LEAST_LEFT * areaOf(anatomy, floor)) continue;
    const doubt = doubtOf(anatomy, tapped, rest);
    if (doubt < best.doubt) best = { rest, doubt };
  }
  return best.rest;
}
