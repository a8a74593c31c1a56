import { wrapDegrees, type Bearing } from '@/lib/geometry/angle';
import { piecesOf, wedgeAreas } from '@/lib/geometry/fan';
import type { Detail, Door, Plan } from '@/types/project';

import { detailPoint } from './detail';
import { doorMidpoint, doorSegment } from './door';
import { floorOf, type Floor } from './floor';
import {
  bearingAt,
  chakraPadaAt,
  DIRECTION_DEG,
  directionAt,
  directionFan,
  gridOf,
  isCentre,
  isOnPadaLine,
  padaAt,
  padaFan,
  type Grid,
} from './grid';
import { DIRECTIONS, PADA_CODES, type Direction, type PadaCode } from './names';
import { northSlackFinder, type NorthSlack } from './north-slack';
import { stretchesByPada, type Stretch } from './walls';
import { warningsOf, type Warning } from './warnings';

export type Zone = { start: Bearing; end: Bearing; areaPx: number };
export type DirectionZone = Zone & { code: Direction };
export type PadaZone = Zone & { code: PadaCode; stretches: Stretch[] };

export type DoorHit = {
  door: Door;
  direction: Direction;
  pada: PadaCode;
  /** The midpoint lies on the line between `pada` and the one before it. */
  onLine: boolean;
  /** Fractions of the door's width, clockwise round the centre. */
  shares: { pada: PadaCode; share: number }[];
  northSlack: NorthSlack;
  chakraPada: PadaCode;
};

/** `atCentre`: it lies where all the zones meet, so its direction and pada say nothing. */
export type DetailHit = { detail: Detail; direction: Direction; pada: PadaCode; atCentre: boolean };

export type Analysis = {
  floor: Floor;
  grid: Grid;
  directions: DirectionZone[];
  padas: PadaZone[];
  doors: DoorHit[];
  details: DetailHit[];
  warnings: Warning[];
};

function directionZones(floor: Floor, grid: Grid): DirectionZone[] {
  return wedgeAreas(directionFan(grid), floor.rings).map((areaPx, i) => ({
    code: DIRECTIONS[i],
    start: wrapDegrees((i - 0.5) * DIRECTION_DEG),
    end: (i + 0.5) * DIRECTION_DEG,
    areaPx,
  }));
}

function padaZones({ points }: Plan, floor: Floor, grid: Grid): PadaZone[] {
  const starts = grid.marks.map((mark) => bearingAt(grid, mark));
  const stretches = stretchesByPada(points, grid);
  return wedgeAreas(padaFan(grid), floor.rings).map((areaPx, i) => ({
    code: PADA_CODES[i],
    start: starts[i],
    end: starts[(i + 1) % starts.length],
    areaPx,
    stretches: stretches[i],
  }));
}

function doorHits({ points, doors }: Plan, floor: Floor, grid: Grid): DoorHit[] {
  const fan = padaFan(grid);
  const slackAt = northSlackFinder(floor, grid.northDeg);
  return doors.map((door) => {
    const [a, b] = doorSegment(points, door);
    const runsClockwise = wrapDegrees(bearingAt(grid, b) - bearingAt(grid, a)) < 180;
    const pieces = piecesOf(fan, runsClockwise ? [a, b] : [b, a]);
    const midpoint = doorMidpoint(points, door);
    return {
      door,
      direction: directionAt(grid, midpoint),
      pada: padaAt(grid, midpoint),
      onLine: isOnPadaLine(grid, midpoint),
      shares: pieces.map(({ wedge, t0, t1 }) => ({ pada: PADA_CODES[wedge], share: t1 - t0 })),
      northSlack: slackAt(midpoint),
      chakraPada: chakraPadaAt(grid, midpoint),
    };
  });
}

function detailHit(detail: Detail, grid: Grid): DetailHit {
  const point = detailPoint(detail);
  return {
    detail,
    direction: directionAt(grid, point),
    pada: padaAt(grid, point),
    atCentre: isCentre(grid.centre, point),
  };
}

/** Every reading of a plan whose boundary is closed. Meant for the end of a gesture; `gridOf` is for every frame. */
export function analysePlan(plan: Plan): Analysis {
  const floor = floorOf(plan.points, plan.exclusions);
  const grid = gridOf(floor, plan.northDeg);
  return {
    floor,
    grid,
    directions: directionZones(floor, grid),
    padas: padaZones(plan, floor, grid),
    doors: doorHits(plan, floor, grid),
    details: plan.details.map((detail) => detailHit(detail, grid)),
    warnings: warningsOf(plan, floor, grid),
  };
}
