import { boxContains, type Size } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import { polygonFault } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';

import { noSpots, spotAt } from './anatomy/lattice';
import { shelterOf } from './anatomy/shelter';
import { withBalconies, withWings } from './floor/annexes';
import type { CellSet } from './floor/cell-sets';
import { outlineOf, rimOf } from './floor/outline';
import { shrinkageOf } from './page/survey';
import { intoAnatomy, outOfAnatomy, type Sighting } from './sighting';
import type { Steps } from './steps';

/** A sighting with the `floor` that is proposed, the `inner` floors that a tap may fall back to, and all that is `lined` round it. */
export type Dwelling = Sighting & { floor: CellSet; inner: CellSet[]; lined: CellSet };

/** Ground with less shelter than this is open on one side at least. */
const ALL_ROUND = 3.5;

export function* dwellingOf(sighting: Sighting): Steps<Dwelling> {
  const { anatomy, core, island, outdoors } = sighting;
  const walled = yield* withWings(anatomy, core, outdoors);
  return { ...sighting, ...(yield* withBalconies(anatomy, walled, outdoors)), inner: island ? [core, island] : [core] };
}

/** True for a point of the page within a dwelling's drawing that lines do not surround, so that no other is there. */
export function isOpenGround(dwelling: Dwelling, onPage: Point): boolean {
  const { lattice, lines, frame } = dwelling.anatomy;
  const at = intoAnatomy(dwelling, onPage);
  return (
    boxContains(frame.box, at) &&
    shelterOf(lattice, lines.facing, noSpots(lattice))[spotAt(lattice, at.x, at.y)] < ALL_ROUND
  );
}

/** A dwelling's floor as a simple polygon on the page, or null. */
export function* outlineOnPage(dwelling: Dwelling, page: Size): Steps<Point[] | null> {
  const { anatomy, survey, floor } = dwelling;
  const rim = rimOf(anatomy, floor).map((corner) => outOfAnatomy(dwelling, corner));
  const corners = yield* outlineOf(rim, anatomy.size * shrinkageOf(survey).x);
  const outline = corners?.map(({ x, y }) => ({ x: clamp(x, 0, page.width), y: clamp(y, 0, page.height) }));
  return outline && !polygonFault(outline) ? outline : null;
}
