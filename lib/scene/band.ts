import { boxContains, growBox, reachOf, type Size } from '@/lib/geometry/box';
import { toScreen, type Camera } from '@/lib/geometry/camera';
import { between, distance, leftOf, moved, type ScreenPoint } from '@/lib/geometry/point';
import type { Polygon } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import type { Grid } from '@/lib/vastu/grid';
import { PADAS_PER_SIDE, SIDES } from '@/lib/vastu/names';

import type { Area } from './paths';

export const BAND_THICKNESS = 24;
/** What a direction's label needs beyond the band. */
export const DIRECTION_ROOM: Size = { width: 42, height: 20 };

const NAMES_FROM_CELL_LENGTH = 60;
const NAME_PADDING = 3;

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

/** NW, NE, SE, SW. */
export function outerCorners(band: Band): ScreenPoint[] {
  return band.map(({ edge, outwards, thickness }, side) => {
    const before = band[(side || band.length) - 1];
    return moved(moved(edge[0], outwards, thickness), before.outwards, before.thickness);
  });
}

function withNames(side: BandSide, name: Size): BandSide {
  const along = leftOf(side.outwards);
  const apart = side.cellLength * Math.abs(along.x) > name.width || side.cellLength * Math.abs(along.y) > name.height;
  if (!apart || side.cellLength < NAMES_FROM_CELL_LENGTH) return side;
  return { ...side, named: true, thickness: 2 * (reachOf(name, side.outwards) + NAME_PADDING) };
}

/** Widens the sides whose cells can hold a name of this size, unless that would push a framed grid off the screen. */
export function widenedForNames(plain: Band, name: Size, screen: Area): Band {
  const liesIn = (band: Band, area: Area): boolean => outerCorners(band).every((corner) => boxContains(area, corner));
  const wide = plain.map((side) => withNames(side, name));
  return !liesIn(plain, screen) || liesIn(wide, growBox(screen, -DIRECTION_ROOM.width)) ? wide : plain;
}

export function sideOfPada(band: Band, pada: number): BandSide {
  return band[Math.floor(pada / PADAS_PER_SIDE)];
}

/** A line along the pada's cell: on the rectangle at depth 0, on the band's outer edge at 1. */
export function cellLine(band: Band, pada: number, depth: number): Segment<'screen'> {
  const { edge, outwards, thickness } = sideOfPada(band, pada);
  const at = (mark: number): ScreenPoint =>
    moved(between(edge[0], edge[1], mark / PADAS_PER_SIDE), outwards, thickness * depth);
  return [at(pada % PADAS_PER_SIDE), at((pada % PADAS_PER_SIDE) + 1)];
}

/** Each pada's cell: its start and end on the rectangle, then its end and start on the outer edge. */
export function cellsOf(band: Band): Polygon<'screen'>[] {
  const corners = outerCorners(band);
  const cells: Polygon<'screen'>[] = [];
  band.forEach(({ edge, outwards, thickness }, side) => {
    let inner = edge[0];
    let outer = corners[side];
    for (let mark = 1; mark <= PADAS_PER_SIDE; mark++) {
      const nextInner = between(edge[0], edge[1], mark / PADAS_PER_SIDE);
      const nextOuter =
        mark < PADAS_PER_SIDE ? moved(nextInner, outwards, thickness) : corners[(side + 1) % corners.length];
      cells.push([inner, nextInner, nextOuter, outer]);
      inner = nextInner;
      outer = nextOuter;
    }
  });
  return cells;
}
