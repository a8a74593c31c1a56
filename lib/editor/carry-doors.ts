import { imageAngle, toRadians, turnedBy, type ImageAngle } from '@/lib/geometry/angle';
import { boundingBox } from '@/lib/geometry/box';
import { between, distance, type Point } from '@/lib/geometry/point';
import { edgeAt, edgesOf } from '@/lib/geometry/polygon';
import { distanceToSegment, type Segment } from '@/lib/geometry/segment';
import { offSquare, runAlong, squareAngle, squareWays } from '@/lib/geometry/square';
import { doorSegment } from '@/lib/vastu/door';
import type { Door, Drawing } from '@/types/project';

import { nearest } from './reach';

/** A door's middle and width, and the unit vector along its wall. It moves only across that. */
type Place = { middle: Point; width: number; along: Point };

/** Where each carried door was first. Carried on from there, a wall that goes and comes back leaves it unmoved. */
const firstPlaces = new WeakMap<Door, Place>();

/** An edge runs under a door if it is within this share of the outline's diagonal: about a wall's thickness. */
const UNDER = 0.025;
/** A wall that turns further than this is another wall. */
const LEAST_ALIGNMENT = Math.cos(toRadians(60));
/** A wall within this of square counts as a square one that has been tilted, perhaps before the plan was opened. */
const TILT_DEG = 30;
/** In plan pixels: what rounding a corner can take from its wall. */
const ROUNDING = 0.02;

function placeOf(ends: Segment, square: ImageAngle): Place {
  const angle = imageAngle(...ends);
  const tilt = offSquare(angle, square);
  const [along] = squareWays(Math.abs(tilt) <= TILT_DEG ? turnedBy(angle, -tilt) : angle);
  return { middle: between(...ends, 0.5), width: distance(...ends), along };
}

/** The door's span on this edge, moved only sideways and at its full width. Null if the edge cannot hold it. */
function spanOn(edge: Segment, { middle, width, along }: Place): Pick<Door, 't0' | 't1'> | null {
  const [length, run] = [distance(...edge), runAlong(along, ...edge)];
  if (Math.abs(run) <= LEAST_ALIGNMENT * length) return null;
  const [t, half] = [runAlong(along, edge[0], middle) / run, width / length / 2];
  if (Math.abs(t - 0.5) + half > 0.5 + ROUNDING / length) return null;
  return { t0: Math.max(0, t - half), t1: Math.min(1, t + half) };
}

/** What has become of a wall that was moved, or split by a new corner. */
function isHeir(before: Point[], after: Point[], wall: number, edgeIndex: number): boolean {
  if (after.length === before.length) return edgeIndex === wall;
  const [ends, oldEnds] = [edgeAt(after, edgeIndex), edgeAt(before, wall)];
  return ends.some((end) => oldEnds.includes(end)) && ends.some((end) => !before.includes(end));
}

/**
 * The doors on the boundary's new points. Each goes to the edge that runs under it or, if `wallsMoved`, sideways with
 * its wall. One that no edge can hold is left out. An open boundary's closing edge holds doors too, until it closes.
 */
export function carryDoors(before: Pick<Drawing, 'points' | 'doors'>, after: Point[], wallsMoved: boolean): Door[] {
  if (!before.doors.length || after.length < 2) return [];
  const edges = edgesOf(after);
  const { width, height } = boundingBox(before.points);
  const reach = UNDER * Math.hypot(width, height);

  return before.doors.flatMap((door) => {
    const [from, to] = edgeAt(before.points, door.edgeIndex);
    const sameEdge = edges.findIndex((edge) => edge[0] === from && edge[1] === to);
    if (sameEdge === door.edgeIndex) return [door];

    const ends = doorSegment(before.points, door);
    const place = firstPlaces.get(door) ?? placeOf(ends, squareAngle(edgesOf(before.points)));
    firstPlaces.set(door, place);
    const remember = (carried: Door): Door[] => {
      firstPlaces.set(carried, place);
      return [carried];
    };
    if (sameEdge >= 0) return remember({ ...door, edgeIndex: sameEdge });

    const gapTo = (edge: Segment): number => Math.max(...ends.map((end) => distanceToSegment(edge, end)));
    const seats = edges.flatMap((edge, edgeIndex) => {
      const mayHold = gapTo(edge) <= reach || (wallsMoved && isHeir(before.points, after, door.edgeIndex, edgeIndex));
      const span = mayHold && spanOn(edge, place);
      return span ? [{ ...door, edgeIndex, ...span }] : [];
    });
    const seat = nearest(seats, ({ edgeIndex }) => gapTo(edges[edgeIndex]), Infinity);
    return seat ? remember(seat) : [];
  });
}
