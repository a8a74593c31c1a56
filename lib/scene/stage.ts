import { growBox, type Box, type Size } from '@/lib/geometry/box';
import { toScreen, type Camera } from '@/lib/geometry/camera';
import type { ScreenPoint } from '@/lib/geometry/point';
import type { Polygon } from '@/lib/geometry/polygon';
import type { Words } from '@/lib/i18n';
import { doorMidpoint } from '@/lib/vastu/door';
import { padaIndexAt, type Grid } from '@/lib/vastu/grid';
import { PADA_CODES, type PadaCode } from '@/lib/vastu/names';
import type { Layers, Plan } from '@/types/project';

import { cornerArcs, plainBand, widenedForNames, type Band } from './band';
import { gridCaptions, type GridCaptions } from './captions';
import { roseOf, type Rose } from './compass-rose';
import { emptyLayout, type LabelLayout } from './label-layout';
import type { Area } from './paths';

export type SceneInput = {
  plan: Plan;
  closed: boolean;
  /** Null while the boundary is open. */
  grid: Grid | null;
  layers: Layers;
  words: Words;
  camera: Camera;
  viewport: Size;
  /** Shapes reach this far beyond the viewport, so that a pan shows no edge before the next redraw. */
  overdraw?: number;
  selectedPada?: PadaCode | null;
  /** The numbers of the walls on which to mark its stretches; all, unless given. */
  selectedWalls?: number[];
  /** The page beyond the grid is not faded, and shows through the band. */
  wholePage?: boolean;
  /** A finger is moving the grid. Only the four quarters and the doors' padas are labelled, which halves a frame's work. */
  moving?: boolean;
  /** Corners with handles, which the labels on the plan keep off. */
  inHand?: Polygon;
  /** No label goes beneath these. */
  reserved?: Box<'screen'>[];
};

/** What every part of one scene is drawn from. */
export type Stage = SceneInput & { area: Area; layout: LabelLayout; outline: Polygon<'screen'> };

/** The same with the grid on screen. Padas are counted from N1 = 0. */
export type GridStage = Stage & {
  grid: Grid;
  centre: ScreenPoint;
  band: Band;
  arcs: ScreenPoint[][];
  marks: ScreenPoint[];
  rose: Rose;
  captions: GridCaptions;
  selected: number | null;
  doorPadas: number[];
};

/** Wider than any line or mark, so that none is cut where it shows. */
const BLEED = 12;

export function onScreen(camera: Camera, points: Polygon): ScreenPoint[] {
  return points.map((point) => toScreen(camera, point));
}

/** Where the pada starts and ends on the rectangle. */
export function marksOf({ marks }: GridStage, pada: number): [ScreenPoint, ScreenPoint] {
  return [marks[pada], marks[(pada + 1) % marks.length]];
}

export function stageOf(input: SceneInput): Stage {
  const { plan, camera, viewport, overdraw = 0, reserved = [] } = input;
  return {
    ...input,
    area: growBox<'screen'>({ x: 0, y: 0, ...viewport }, overdraw + BLEED),
    layout: emptyLayout(viewport, reserved),
    outline: onScreen(camera, plan.points),
  };
}

export function gridStageOf(stage: Stage, grid: Grid): GridStage {
  const { plan, camera, layers, layout, selectedPada } = stage;
  const captions = gridCaptions(stage.words);
  const centre = toScreen(camera, grid.centre);
  const plain = plainBand(grid, camera);
  const band = layers.padas ? widenedForNames(plain, captions.largestNamed, layout.screen) : plain;
  const arcs = cornerArcs(band);
  const rim = layers.padas ? arcs.flat() : onScreen(camera, grid.hull);
  const selected = selectedPada ? PADA_CODES.indexOf(selectedPada) : null;
  const withDoors = new Set(plan.doors.map((door) => padaIndexAt(grid, doorMidpoint(plan.points, door))));
  const doorPadas = [...withDoors].filter((pada) => pada !== selected);
  const rose = roseOf(centre, grid.northDeg, rim);
  return {
    ...stage,
    grid,
    centre,
    band,
    arcs,
    marks: onScreen(camera, grid.marks),
    rose,
    captions,
    selected,
    doorPadas,
  };
}
