import { cutByRays } from '@/lib/geometry/fan';
import { turn } from '@/lib/geometry/point';
import type { Polygon } from '@/lib/geometry/polygon';
import type { PadaMethod } from '@/types/project';

import { doorMidpoint, doorSegment } from './door';
import { directionAt, isCentre, isOnPadaLine, padaAt, padaFan, type Grid } from './grid';
import { PADA_CODES, type Direction, type PadaCode } from './names';
import { northSlackFinder, type NorthSlack } from './north-slack';
import type { DoorSpan } from './perimeter';

export type DoorHit = DoorSpan & {
  direction: Direction;
  /** Its midpoint lies where all the zones meet, so its direction and pada say nothing. */
  atCentre: boolean;
  /** The midpoint lies on the line between `pada` and the one before it. */
  onLine: boolean;
  /** Fractions of the door's width, clockwise round the centre. */
  shares: { pada: PadaCode; share: number }[];
  northSlack: NorthSlack;
  padaBy: Record<PadaMethod, PadaCode>;
};

export function doorHits(points: Polygon, spans: DoorSpan[], grid: Grid): DoorHit[] {
  const fan = padaFan(grid);
  const slackAt = northSlackFinder(grid);
  return spans.map((span) => {
    const [a, b] = doorSegment(points, span.door);
    const pieces = cutByRays(fan, turn(grid.centre, a, b) >= 0 ? [a, b] : [b, a]);
    const midpoint = doorMidpoint(points, span.door);
    const by = (method: PadaMethod): PadaCode => padaAt({ frame: grid.frame, method }, midpoint);
    return {
      ...span,
      direction: directionAt(grid, midpoint),
      atCentre: isCentre(grid.centre, midpoint),
      onLine: isOnPadaLine(grid, midpoint),
      shares: pieces.map(({ wedge, t0, t1 }) => ({ pada: PADA_CODES[wedge], share: t1 - t0 })),
      northSlack: slackAt(midpoint),
      padaBy: { rectangle: by('rectangle'), 'equal-angle': by('equal-angle') },
    };
  });
}
