import type { Point } from '@/lib/geometry/point';
import { containsPoint, edgesOf, type Polygon } from '@/lib/geometry/polygon';
import { isRectangular } from '@/lib/geometry/rectangular';
import { touchesSegment } from '@/lib/geometry/segment';
import type { Detail, Exclusion } from '@/types/project';

import type { Floor } from './floor';
import type { MarkedPlan } from './marked-plan';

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

/** `central` is all that overlaps the Brahmasthan. */
export function warningsOf({ points, exclusions }: MarkedPlan, floor: Floor, central: Warning['causes']): Warning[] {
  const when = (applies: boolean, code: WarningCode, causes: Warning['causes'] = []): Warning[] =>
    applies ? [{ code, causes }] : [];
  const overlapping = (kind: 'exclusion' | 'toilet' | 'stairs'): Warning[] => {
    const causes = central.filter((item) => ('category' in item ? item.category : 'exclusion') === kind);
    return when(causes.length > 0, `brahmasthan-${kind}`, causes);
  };
  return [
    ...when(!isRectangular(points, RECTANGULAR_WITHIN), 'irregular-shape'),
    ...when(isOutside(points, floor.centre), 'centre-outside'),
    ...when(floor.covered, 'exclusions-cover-plan', exclusions),
    ...overlapping('exclusion'),
    ...overlapping('toilet'),
    ...overlapping('stairs'),
  ];
}
