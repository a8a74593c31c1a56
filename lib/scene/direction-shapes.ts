import { runsByWedge } from '@/lib/geometry/fan';
import type { ScreenPoint } from '@/lib/geometry/point';
import { directionFan } from '@/lib/vastu/grid';
import { DIRECTIONS, type Direction } from '@/lib/vastu/names';
import type { Shape } from '@/types/scene';

import { onScreen, type GridCanvas } from './canvas';
import { fillsPath, linesPath } from './paths';
import { rayWithin, wayOf } from './rays';
import { rankOf, shapesOf, type ZoneRank } from './styles';

/** The tints' opacity while another layer is forward too. */
const SHARED_TINT = 0.2;

/** Each run of the boundary that lies in one direction. */
export function directionRuns({ plan, grid, camera }: GridCanvas): { direction: Direction; path: ScreenPoint[] }[] {
  return runsByWedge(directionFan(grid), [...plan.points, plan.points[0]]).map(({ wedge, path }) => ({
    direction: DIRECTIONS[wedge],
    path: onScreen(camera, path),
  }));
}

export function directionShapes(canvas: GridCanvas): Shape[] {
  const { grid, centre, rim, area, forward, presentation, moving } = canvas;
  const runs = directionRuns(canvas);
  const zones = (...ranks: ZoneRank[]): string =>
    fillsPath(
      runs.filter(({ direction }) => ranks.includes(rankOf(direction))).map(({ path }) => [centre, ...path]),
      area,
    );
  if (!forward.directions) return shapesOf({ quietZones: zones('quarter', 'corner') });
  const lines = linesPath(
    DIRECTIONS.flatMap((_, i) => rayWithin(rim.outline, centre, wayOf(grid, i - 0.5))),
    area,
  );
  const casing = !moving && lines;
  if (presentation?.highlight?.kind === 'direction')
    return shapesOf({ quietZones: zones('quarter', 'corner'), directionCasing: casing, direction: lines });
  const tints = shapesOf({ quarters: zones('quarter'), corners: zones('corner') });
  const isAlone = !forward.padas && !forward.brahmasthan;
  return [
    ...(isAlone ? tints : tints.map((tint) => ({ ...tint, fillOpacity: SHARED_TINT }))),
    ...shapesOf({ directionCasing: casing, direction: lines }),
  ];
}
