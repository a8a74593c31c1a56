import { boxContains, centreOf, growBox } from '@/lib/geometry/box';
import { toScreen, type Camera } from '@/lib/geometry/camera';
import { distance, type Point } from '@/lib/geometry/point';
import { containsPoint, signedArea } from '@/lib/geometry/polygon';
import type { Analysis } from '@/lib/vastu/analyse';
import { directionAt, padaAt } from '@/lib/vastu/grid';
import { DIRECTIONS, PADA_CODES } from '@/lib/vastu/names';
import type { Label } from '@/types/scene';

import type { Highlight } from './scene-input';

/** A thumb that lands this near to a label or a pin means it. */
const REACH = 8;

export type LabelledView = { camera: Camera; labels: Label[] };

function namedBy({ key }: Label, { doors, details }: Analysis): Highlight | null {
  const pada =
    PADA_CODES.find((code) => key.startsWith(`pada-${code}`)) ??
    doors.find(({ door }) => key === `door-${door.id}`)?.pada;
  if (pada) return { kind: 'pada', code: pada };
  const direction = DIRECTIONS.find((code) => key === `direction-${code}`);
  if (direction) return { kind: 'direction', code: direction };
  const hit = details.find(({ detail }) => key === `detail-${detail.id}`);
  if (hit) return { kind: 'detail', id: hit.detail.id };
  return key === 'brahmasthan' ? { kind: 'brahmasthan' } : null;
}

/** A pin within reach, or else the smallest room there. */
function detailAt({ details }: Analysis, at: Point, zoom: number): Highlight | null {
  const [smallest] = details
    .map(({ detail }) => detail)
    .filter(({ kind, points }) =>
      kind === 'pin' ? distance<'plan'>(points[0], at) * zoom <= 2 * REACH : containsPoint<'plan'>(points, at),
    )
    .sort((a, b) => Math.abs(signedArea(a.points)) - Math.abs(signedArea(b.points)));
  return smallest ? { kind: 'detail', id: smallest.id } : null;
}

/** What a tap picks, of the kinds given in order: whatever a label there names, or else what lies under the finger. */
export function pickedAt(
  at: Point,
  { camera, labels }: LabelledView,
  analysis: Analysis,
  kinds: Highlight['kind'][],
): Highlight | null {
  const finger = toScreen(camera, at);
  const named = labels
    .filter(({ box }) => boxContains(growBox(box, REACH), finger))
    .sort((a, b) => distance(centreOf(a.box), finger) - distance(centreOf(b.box), finger))
    .map((label) => namedBy(label, analysis));
  const beneath: Record<Highlight['kind'], Highlight | null> = {
    detail: detailAt(analysis, at, camera.zoom),
    brahmasthan: containsPoint(analysis.grid.brahmasthan, at) ? { kind: 'brahmasthan' } : null,
    direction: { kind: 'direction', code: directionAt(analysis.grid, at) },
    pada: { kind: 'pada', code: padaAt(analysis.grid, at) },
  };
  return [...named, ...kinds.map((kind) => beneath[kind])].find((each) => each && kinds.includes(each.kind)) ?? null;
}
