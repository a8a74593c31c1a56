import { wedgeAreas } from '@/lib/geometry/fan';
import { clockwise, signedArea } from '@/lib/geometry/polygon';
import { TOLERANCE } from '@/lib/geometry/scalar';
import type { Detail } from '@/types/project';

import { areaInBrahmasthan, overlapsBrahmasthan } from './brahmasthan';
import { detailPoint } from './detail';
import { directionAt, directionFan, isCentre, padaAt, type Grid } from './grid';
import { DIRECTIONS, type Direction, type PadaCode } from './names';

/** Fractions of a room's own area, whatever the boundary and the exclusions. The largest direction is first. */
export type RoomShares = { shares: { direction: Direction; share: number }[]; brahmasthanShare: number };

export type DetailHit = {
  detail: Detail;
  direction: Direction;
  pada: PadaCode;
  /** It lies where all the zones meet, so its direction and pada say nothing. */
  atCentre: boolean;
  inBrahmasthan: boolean;
  /** Null for a pin. */
  room: RoomShares | null;
};

function roomShares({ points }: Detail, grid: Grid): RoomShares {
  const ring = clockwise<'plan'>(points);
  const area = signedArea(ring);
  const shares = wedgeAreas(directionFan(grid), [ring])
    .map((part, i) => ({ direction: DIRECTIONS[i], share: part / area }))
    .filter(({ share }) => share > TOLERANCE)
    // Shares that differ only by rounding stay in their clockwise order.
    .sort((a, b) => Math.round((b.share - a.share) / TOLERANCE));
  return { shares, brahmasthanShare: areaInBrahmasthan(grid, ring) / area };
}

export function detailHit(detail: Detail, grid: Grid): DetailHit {
  const point = detailPoint(detail);
  return {
    detail,
    direction: directionAt(grid, point),
    pada: padaAt(grid, point),
    atCentre: isCentre(grid.centre, point),
    inBrahmasthan: overlapsBrahmasthan(grid, detail.points),
    room: detail.kind === 'room' ? roomShares(detail, grid) : null,
  };
}
