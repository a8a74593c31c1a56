import { boxContains, growBox } from '@/lib/geometry/box';
import { clipPolygon } from '@/lib/geometry/clip';
import { intoFrame } from '@/lib/geometry/frame';
import type { Point } from '@/lib/geometry/point';
import { containsPoint, edgesOf, signedArea, type Polygon } from '@/lib/geometry/polygon';
import { isRectangular } from '@/lib/geometry/rectangular';
import { TOLERANCE } from '@/lib/geometry/scalar';
import { touchesSegment } from '@/lib/geometry/segment';
import type { Detail, DetailCategory, Exclusion, Plan } from '@/types/project';

import type { Floor } from './floor';
import { middleThird, type Grid } from './grid';

export type WarningCode =
  | 'irregular-shape'
  | 'centre-outside'
  | 'exclusions-cover-plan'
  | 'brahmasthan-exclusion'
  | 'brahmasthan-toilet'
  | 'brahmasthan-stairs';

/** `causes` are the exclusions or details that the warning is about, if it is about any. */
export type Warning = { code: WarningCode; causes: (Exclusion | Detail)[] };

const RECTANGULAR_WITHIN = 0.02;

function isOutside(polygon: Polygon, point: Point): boolean {
  return !containsPoint(polygon, point) && !edgesOf(polygon).some((edge) => touchesSegment(edge, point));
}

/** It takes some area, or a pin inside: touching the edge is no overlap. */
function overlapsBrahmasthan({ frame }: Grid, points: Polygon): boolean {
  const inner = growBox(middleThird(frame.box), -TOLERANCE);
  const upright = points.map((point) => intoFrame(frame, point));
  if (upright.some((point) => boxContains(inner, point))) return true;
  return Math.abs(signedArea(clipPolygon(upright, inner))) > TOLERANCE;
}

export function warningsOf({ points, exclusions, details }: Plan, floor: Floor, grid: Grid): Warning[] {
  const when = (applies: boolean, code: WarningCode, causes: Warning['causes'] = []): Warning[] =>
    applies ? [{ code, causes }] : [];
  const overlapping = (code: WarningCode, items: Warning['causes']): Warning[] => {
    const causes = items.filter((item) => overlapsBrahmasthan(grid, item.points));
    return when(causes.length > 0, code, causes);
  };
  const detailsOf = (wanted: DetailCategory): Detail[] => details.filter(({ category }) => category === wanted);
  return [
    ...when(!isRectangular(points, RECTANGULAR_WITHIN), 'irregular-shape'),
    ...when(isOutside(points, floor.centre), 'centre-outside'),
    ...when(floor.covered, 'exclusions-cover-plan', exclusions),
    ...overlapping('brahmasthan-exclusion', exclusions),
    ...overlapping('brahmasthan-toilet', detailsOf('toilet')),
    ...overlapping('brahmasthan-stairs', detailsOf('stairs')),
  ];
}
