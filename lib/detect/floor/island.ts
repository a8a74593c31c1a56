import type { Anatomy } from '@/lib/detect/anatomy/anatomy';
import { spotAt, widened, type SpotSet } from '@/lib/detect/anatomy/lattice';
import type { Steps } from '@/lib/detect/steps';
import { convexHull } from '@/lib/geometry/frame';
import { signedArea } from '@/lib/geometry/polygon';

import {
  arcsLeaving,
  areaOf,
  bodyOf,
  joined,
  lengthOf,
  priceOf,
  spotsOutside,
  wallsWithin,
  type CellSet,
} from './cell-sets';
import { enclosed } from './enclose';
import { rimOf } from './outline';

/**
 * A `floor` that stands on its own inside another's rim, and what is `outdoors` if it is the dwelling.
 * Its `standing` is by how much its share of the walls in there exceeds its share of the area.
 */
type Island = { floor: CellSet; outdoors: SpotSet; standing: number };

/** A plot or a sheet fills at least this share of its convex hull. */
const CONVEX = 0.85;
/** How much of a floor's edge is its outer wall, as a share of the drawing's size. */
const OUTER_WALL = 0.025;
/** An island's rim costs less than this, and runs beside that wall for less than this share of its length. */
const DEAREST_SHORE = 0.33;
const MOST_ATTACHED = 0.4;

/** The spots outside a floor and in its outer wall, if it is shaped like a plot or a sheet; else null. */
export function beyondYard(anatomy: Anatomy, around: CellSet): SpotSet | null {
  const { lattice, size } = anatomy;
  const rim = rimOf(anatomy, around);
  if (signedArea(rim) < CONVEX * signedArea(convexHull(rim))) return null;
  return widened(lattice, spotsOutside(anatomy, around), OUTER_WALL * size + lattice.pitch);
}

/** What still stands when a floor's outer wall is taken away: the house within a plot's wall or a sheet's border. */
export function* islandIn(anatomy: Anatomy, around: CellSet): Steps<Island | null> {
  const { lattice, size, seams, heavy } = anatomy;
  const outdoors = beyondYard(anatomy, around);
  if (!outdoors) return null;
  const floor = bodyOf(anatomy, yield* enclosed(anatomy, heavy, outdoors));
  const shore = arcsLeaving(anatomy, floor);
  if (!shore.length || priceOf(anatomy, shore, heavy.costs) > DEAREST_SHORE) return null;

  yield;
  const besideWall = widened(lattice, outdoors, OUTER_WALL * size);
  const attached = shore.filter((arc) => besideWall[spotAt(lattice, seams[arc >> 1].from.x, seams[arc >> 1].from.y)]);
  if (lengthOf(anatomy, attached) > MOST_ATTACHED * lengthOf(anatomy, shore)) return null;
  const wallShare =
    wallsWithin(anatomy, joined(outdoors, spotsOutside(anatomy, floor))) / wallsWithin(anatomy, outdoors);
  return { floor, outdoors, standing: wallShare - areaOf(anatomy, floor) / areaOf(anatomy, around) };
}
