import { boxContains, centresIn, reachOf, type Size } from '@/lib/geometry/box';
import { toScreen, type Camera } from '@/lib/geometry/camera';
import { clipSegment } from '@/lib/geometry/clip';
import { between, distance, leftOf, moved, type ScreenPoint } from '@/lib/geometry/point';
import type { Polygon } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import type { Grid } from '@/lib/vastu/grid';
import { PADAS_PER_SIDE, SIDES } from '@/lib/vastu/names';

import type { Area } from './paths';

export const BAND_THICKNESS = 24;
/** What a direction's label needs beyond the band. */
export const DIRECTION_ROOM: Size = { width: 42, height: 20 };

const CODE_ROOM: Size = { width: 20, height: 14 };
/** From this length on screen a pada has room to spare: for its name, bolder lines, and a choice of places. */
export const ROOMY_CELL = 60;
const NAME_PADDING = 3;
const ARC_MIDDLE = 3;
const QUARTER_CIRCLE = Array.from({ length: 2 * ARC_MIDDLE + 1 }, (_, step) => {
  const angle = (step * Math.PI) / (4 * ARC_MIDDLE);
  return { sin: Math.sin(angle), cos: Math.cos(angle) };
});

export type BandSide = {
  /** On the rectangle, clockwise. */
  edge: Segment<'screen'>;
  outwards: ScreenPoint;
  cellLength: number;
  thickness: number;
  /** Its cells are large enough for the devatas' names. */
  named: boolean;
};

/** The labelled strip round the pada rectangle, on screen: N, E, S, W. */
export type Band = BandSide[];

export function plainBand({ rectangle, frame }: Grid, camera: Camera): Band {
  const corners = rectangle.map((corner) => toScreen(camera, corner));
  let outwards: ScreenPoint = { x: -frame.cos, y: -frame.sin };
  return SIDES.map((_, side) => {
    const edge = [corners[side], corners[(side + 1) % SIDES.length]] as const;
    outwards = { x: -outwards.y, y: outwards.x };
    return { edge, outwards, cellLength: distance(...edge) / PADAS_PER_SIDE, thickness: BAND_THICKNESS, named: false };
  });
}

/** The band's rounded outer corners, NW first: each runs clockwise from one side's outer edge to the next's. */
export function cornerArcs(band: Band): ScreenPoint[][] {
  return band.map(({ edge, outwards, thickness }, side) => {
    const before = band[(side || band.length) - 1];
    const radius = Math.min(thickness, before.thickness);
    const centre = moved(moved(edge[0], outwards, thickness - radius), before.outwards, before.thickness - radius);
    return QUARTER_CIRCLE.map(({ sin, cos }) =>
      moved(moved(centre, outwards, radius * sin), before.outwards, radius * cos),
    );
  });
}

/** True when a label of this size, centred here, would lie over the band. */
export function coversBand(band: Band, { x, y }: ScreenPoint, size: Size): boolean {
  let reachesIn = false;
  for (const { edge, outwards, thickness } of band) {
    const beyond = (x - edge[0].x) * outwards.x + (y - edge[0].y) * outwards.y;
    const reach = reachOf(size, outwards);
    if (beyond - reach >= thickness) return false;
    reachesIn ||= beyond + reach > 0;
  }
  return reachesIn;
}

/** How much of the side's middle line is far enough inside the screen to carry a label of this size. */
function lengthInView({ edge, outwards, thickness }: BandSide, screen: Area, size: Size): number {
  const [start, end] = edge.map((corner) => moved(corner, outwards, thickness / 2));
  const seen = clipSegment([start, end], centresIn(screen, size));
  return seen ? distance(...seen) : 0;
}

function withNames(side: BandSide, name: Size, screen: Area): BandSide {
  const along = leftOf(side.outwards);
  const apart = side.cellLength * Math.abs(along.x) > name.width || side.cellLength * Math.abs(along.y) > name.height;
  if (!apart || side.cellLength < ROOMY_CELL) return side;
  const wide = { ...side, named: true, thickness: 2 * (reachOf(name, side.outwards) + NAME_PADDING) };
  // At the screen's edge, codes that can be read are better than names that cannot.
  return 2 * lengthInView(wide, screen, name) > lengthInView(side, screen, CODE_ROOM) ? wide : side;
}

/** Widens the sides whose cells can hold a name of this size, unless that would push a framed grid off the screen. */
export function widenedForNames(plain: Band, name: Size, screen: Area): Band {
  const liesIn = (band: Band, area: Area): boolean =>
    cornerArcs(band).every((arc) => arc.every((point) => boxContains(area, point)));
  const wide = plain.map((side) => withNames(side, name, screen));
  if (!wide.some(({ named }) => named)) return plain;
  const withinDirections = centresIn(screen, { width: 2 * DIRECTION_ROOM.width, height: 2 * DIRECTION_ROOM.height });
  return !liesIn(plain, screen) || liesIn(wide, withinDirections) ? wide : plain;
}

export function sideOfPada(band: Band, pada: number): BandSide {
  return band[Math.floor(pada / PADAS_PER_SIDE)];
}

/** The line along the middle of the pada's cell. */
export function cellAxis(band: Band, pada: number): Segment<'screen'> {
  const { edge, outwards, thickness } = sideOfPada(band, pada);
  const at = (mark: number): ScreenPoint =>
    moved(between(edge[0], edge[1], mark / PADAS_PER_SIDE), outwards, thickness / 2);
  return [at(pada % PADAS_PER_SIDE), at((pada % PADAS_PER_SIDE) + 1)];
}

/** The part of the band that holds `count` padas of one side, from `first`. */
export function cellsFrom(band: Band, arcs: ScreenPoint[][], first: number, count: number): Polygon<'screen'> {
  const side = Math.floor(first / PADAS_PER_SIDE);
  const { edge, outwards, thickness } = band[side];
  const from = first % PADAS_PER_SIDE;
  const to = from + count;
  const start = between(edge[0], edge[1], from / PADAS_PER_SIDE);
  const end = between(edge[0], edge[1], to / PADAS_PER_SIDE);
  const next = arcs[(side + 1) % arcs.length];
  const outerStart = from === 0 ? arcs[side].slice(ARC_MIDDLE) : [moved(start, outwards, thickness)];
  const outerEnd = to === PADAS_PER_SIDE ? next.slice(0, ARC_MIDDLE + 1) : [moved(end, outwards, thickness)];
  return [start, ...outerStart, ...outerEnd, end];
}
