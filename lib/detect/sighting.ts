import { boundingBox, type Box } from '@/lib/geometry/box';
import { intoFrame, outOfFrame } from '@/lib/geometry/frame';
import type { Point } from '@/lib/geometry/point';

import { anatomyOf, type Anatomy } from './anatomy/anatomy';
import { noSpots, type SpotSet } from './anatomy/lattice';
import { annotationColourOf } from './floor/annotation';
import { cellAt, type CellSet } from './floor/cell-sets';
import { coreOf } from './floor/core';
import { islandIn } from './floor/island';
import { rimOf } from './floor/outline';
import { sizeOf, type Cluster } from './page/clusters';
import { NO_COLOUR, type Colour } from './page/colours';
import { fromPage, toPage, type Survey } from './page/survey';
import type { Steps } from './steps';

/**
 * A drawing taken apart, with the `core` that its main walls enclose, the `box` round that, and what is known to be `outdoors`.
 * An `island` is a floor within the core that may be the real dwelling.
 */
export type Sighting = {
  survey: Survey;
  cluster: Cluster;
  anatomy: Anatomy;
  core: CellSet;
  box: Box;
  outdoors: SpotSet;
  island?: CellSet;
};

/** What a look at a drawing starts from. Where that holds several dwellings, the one at `near` is taken, or else the largest. */
type Assumptions = { size: number; annotation: Colour; outdoors?: SpotSet; near?: Point };

/** An island of this standing is offered to a tap, and one of the higher standing is taken unasked. */
const LIKELY_STANDING = 0.12;
const SURE_STANDING = 0.34;
/** A core under this share of the size that was assumed is looked at again at its own size, within a limit. */
const OVERSIZED = 0.92;
const LEAST_RESIZED = 0.45;

export function intoAnatomy({ survey, anatomy }: Pick<Sighting, 'survey' | 'anatomy'>, onPage: Point): Point {
  return intoFrame(anatomy.frame, fromPage(survey, onPage));
}

export function outOfAnatomy({ survey, anatomy }: Sighting, point: Point): Point {
  return toPage(survey, outOfFrame(anatomy.frame, point));
}

function* look(
  survey: Survey,
  cluster: Cluster,
  { size, annotation, near, outdoors: known }: Assumptions,
): Steps<Sighting | null> {
  const anatomy = yield* anatomyOf(survey, cluster, size, annotation);
  const cell = near ? cellAt(anatomy, intoAnatomy({ survey, anatomy }, near)) : -1;
  const outdoors = known ?? noSpots(anatomy.lattice);
  const core = yield* coreOf(anatomy, outdoors, cell);
  if (!core.includes(1)) return null;
  const seen = (floor: CellSet): Sighting => ({
    survey,
    cluster,
    anatomy,
    core: floor,
    box: boundingBox(rimOf(anatomy, floor)),
    outdoors,
  });

  const island = outdoors.includes(1) ? null : yield* islandIn(anatomy, core);
  if (!(island && island.standing > LIKELY_STANDING)) return seen(core);
  const isSure = island.standing > SURE_STANDING && island.floor[cell] !== 0;
  return isSure ? { ...seen(island.floor), outdoors: island.outdoors } : { ...seen(core), island: island.floor };
}

export function firstLook(survey: Survey, cluster: Cluster, near?: Point): Steps<Sighting | null> {
  return look(survey, cluster, { size: sizeOf(cluster.frame.box), annotation: NO_COLOUR, near });
}

/** Dimension lines, a plot or a border make a drawing seem larger than its dwelling, and may have passed for its walls. */
export function* secondLook(first: Sighting, near?: Point): Steps<Sighting> {
  const { survey, cluster, anatomy, core, box, outdoors } = first;
  const share = sizeOf(box) / anatomy.size;
  const annotation = annotationColourOf(anatomy, core);
  if (share > OVERSIZED && annotation === NO_COLOUR) return first;
  const size = Math.max(share, LEAST_RESIZED) * anatomy.size;
  return (yield* look(survey, cluster, { size, annotation, outdoors, near })) ?? first;
}
