import { asBearing, wrapDegrees, type Bearing } from '@/lib/geometry/angle';
import { wedgeAreas } from '@/lib/geometry/fan';
import type { Exclusion } from '@/types/project';

import { areaInBrahmasthan, overlapsBrahmasthan } from './brahmasthan';
import { detailHit, type DetailHit } from './detail-hit';
import { doorHits, type DoorHit } from './door-hit';
import { floorOf, type Floor } from './floor';
import { bearingAt, DIRECTION_DEG, directionFan, gridOf, padaFan, type Grid } from './grid';
import type { MarkedPlan } from './marked-plan';
import { DIRECTIONS, PADA_CODES, type Direction, type PadaCode } from './names';
import { perimeterOf, type Perimeter, type Stretch } from './perimeter';
import { warningsOf, type Warning } from './warnings';

export type Zone = { start: Bearing; end: Bearing; areaPx: number };
type DirectionZone = Zone & { code: Direction };
type PadaZone = Zone & { code: PadaCode; stretches: Stretch[] };

export type Analysis = {
  floor: Floor;
  grid: Grid;
  perimeter: Perimeter;
  directions: DirectionZone[];
  padas: PadaZone[];
  /** The floor that lies in it, and the exclusions that overlap it. */
  brahmasthan: { areaPx: number; exclusions: Exclusion[] };
  doors: DoorHit[];
  details: DetailHit[];
  warnings: Warning[];
};

function directionZones(floor: Floor, grid: Grid): DirectionZone[] {
  return wedgeAreas(directionFan(grid), floor.rings).map((areaPx, i) => ({
    code: DIRECTIONS[i],
    start: asBearing(wrapDegrees((i - 0.5) * DIRECTION_DEG)),
    end: asBearing((i + 0.5) * DIRECTION_DEG),
    areaPx,
  }));
}

function padaZones(floor: Floor, grid: Grid, { stretches }: Perimeter): PadaZone[] {
  const starts = grid.marks.map((mark) => bearingAt(grid, mark));
  return wedgeAreas(padaFan(grid), floor.rings).map((areaPx, i) => ({
    code: PADA_CODES[i],
    start: starts[i],
    end: starts[(i + 1) % starts.length],
    areaPx,
    stretches: stretches.filter(({ pada }) => pada === PADA_CODES[i]),
  }));
}

/** Every reading of a plan whose boundary is closed. Meant for the end of a gesture; `gridOf` is for every frame. */
export function analysePlan(plan: MarkedPlan): Analysis {
  const floor = floorOf(plan.points, plan.exclusions);
  const grid = gridOf(floor, plan.northDeg, plan.padaMethod);
  const perimeter = perimeterOf(plan.points, plan.doors, grid);
  const brahmasthan = {
    areaPx: Math.abs(floor.rings.reduce((sum, ring) => sum + areaInBrahmasthan(grid, ring), 0)),
    exclusions: plan.exclusions.filter(({ points }) => overlapsBrahmasthan(grid, points)),
  };
  const details = plan.details.map((detail) => detailHit(detail, grid));
  return {
    floor,
    grid,
    perimeter,
    directions: directionZones(floor, grid),
    padas: padaZones(floor, grid, perimeter),
    brahmasthan,
    doors: doorHits(plan.points, perimeter.doors, grid),
    details,
    warnings: warningsOf(plan, floor, [
      ...brahmasthan.exclusions,
      ...details.filter(({ inBrahmasthan }) => inBrahmasthan).map(({ detail }) => detail),
    ]),
  };
}
