import { imageAngle, RADIANS_PER_DEGREE, type ImageAngle } from '@/lib/geometry/angle';
import { boundingBox } from '@/lib/geometry/box';
import { between, distance, heading, type Point } from '@/lib/geometry/point';
import { edgeAt, edgesOf } from '@/lib/geometry/polygon';
import { distanceToSegment, type Segment } from '@/lib/geometry/segment';
import { offSquare, runAlong, squareAngle } from '@/lib/geometry/square';
import { doorSegment } from '@/lib/vastu/door';
import type { Door, Drawing } from '@/types/project';

import { nearest } from './reach';

/** Where each door was before a run of edits. Carried from there, a wall that goes and comes back leaves it unmoved. */
export type DoorPlaces = { places: Map<string, Segment>; square: ImageAngle };

/** An edge runs under a door if it is within this share of the outline's diagonal: about a wall's thickness. */
const UNDER = 0.025;
/** A wall that turns further than this is another wall. */
const LEAST_ALIGNMENT = Math.cos(60 * RADIANS_PER_DEGREE);
const SQUARE_DEG = 2;
/** In plan pixels: what rounding a corner can take from its wall. */
const ROUNDING = 0.02;

export function doorPlacesOf({ points, doors }: Pick<Drawing, 'points' | 'doors'>): DoorPlaces {
  return {
    places: new Map(doors.map((door) => [door.id, doorSegment(points, door)])),
    square: squareAngle(edgesOf(points)),
  };
}

/** The door's span on this edge, moved only sideways and at its full width. Null if the edge cannot hold it. */
function spanOn(edge: Segment, place: Segment, square: ImageAngle): Pick<Door, 't0' | 't1'> | null {
  const length = distance(...edge);
  if (Math.abs(runAlong(heading(...place), ...edge)) <= LEAST_ALIGNMENT * length) return null;
  // Sideways from the wall as it was, unless it is being straightened: that must undo its tilting.
  const isSquare = (segment: Segment): boolean => Math.abs(offSquare(imageAngle(...segment), square)) <= SQUARE_DEG;
  const along = heading(...(isSquare(edge) && !isSquare(place) ? edge : place));
  const middle = runAlong(along, edge[0], between(...place, 0.5)) / runAlong(along, ...edge);
  const half = distance(...place) / length / 2;
  if (Math.abs(middle - 0.5) + half > 0.5 + ROUNDING / length) return null;
  return { t0: Math.max(0, middle - half), t1: Math.min(1, middle + half) };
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
export function carryDoors(
  before: Pick<Drawing, 'points' | 'doors'>,
  after: Point[],
  { places, square }: DoorPlaces,
  wallsMoved: boolean,
): Door[] {
  if (!before.doors.length || after.length < 2) return [];
  const edges = edgesOf(after);
  const { width, height } = boundingBox(before.points);
  const reach = UNDER * Math.hypot(width, height);

  return before.doors.flatMap((door) => {
    const [from, to] = edgeAt(before.points, door.edgeIndex);
    const sameEdge = edges.findIndex((edge) => edge[0] === from && edge[1] === to);
    if (sameEdge >= 0) return [sameEdge === door.edgeIndex ? door : { ...door, edgeIndex: sameEdge }];

    const ends = doorSegment(before.points, door);
    const gapTo = (edge: Segment): number => Math.max(...ends.map((end) => distanceToSegment(edge, end)));
    const seats = edges.flatMap((edge, edgeIndex) => {
      const mayHold = gapTo(edge) <= reach || (wallsMoved && isHeir(before.points, after, door.edgeIndex, edgeIndex));
      const span = mayHold && spanOn(edge, places.get(door.id) ?? ends, square);
      return span ? [{ ...door, edgeIndex, ...span }] : [];
    });
    return nearest(seats, ({ edgeIndex }) => gapTo(edges[edgeIndex]), Infinity) ?? [];
  });
}
