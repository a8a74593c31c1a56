import { growBox } from '@/lib/geometry/box';
import { bucketsOver } from '@/lib/geometry/buckets';
import { toScreen, type Camera } from '@/lib/geometry/camera';
import type { ScreenPoint } from '@/lib/geometry/point';
import { edgesOf, type Polygon } from '@/lib/geometry/polygon';
import { segmentsAlong, type Segment } from '@/lib/geometry/segment';
import type { Grid } from '@/lib/vastu/grid';
import type { PadaCode } from '@/lib/vastu/names';
import { perimeterOf, type Perimeter } from '@/lib/vastu/perimeter';
import type { Layers } from '@/types/project';

import { addLines, emptyLayout, type LabelLayout, type Lines } from './label-layout';
import type { Area } from './paths';
import type { SceneInput } from './scene-input';

/** What every part of one scene is drawn from. */
export type Canvas = SceneInput & {
  area: Area;
  layout: LabelLayout;
  outline: Polygon<'screen'>;
  edges: Segment<'screen'>[];
  /** The same edges, for labels to keep off. */
  walls: Lines;
};

/** A stretch on screen, clockwise. */
export type PadaRun = { pada: PadaCode; path: ScreenPoint[] };

/** The line that the grid is drawn out to and labelled along. */
type Rim = Pick<Canvas, 'outline' | 'edges' | 'walls'> & { runs: PadaRun[] };

export type GridCanvas = Canvas & {
  grid: Grid;
  perimeter: Perimeter;
  centre: ScreenPoint;
  /** The boundary's own runs. */
  runs: PadaRun[];
  rim: Rim;
  /** The layers that are on and not quiet. */
  forward: Layers;
};

/** Wider than any line or mark, so that none is cut where it shows. */
const BLEED = 12;

export function onScreen(camera: Camera, points: Polygon): ScreenPoint[] {
  return points.map((point) => toScreen(camera, point));
}

function linesOf(outline: Polygon<'screen'>, closed: boolean, { screen }: LabelLayout): Omit<Rim, 'runs'> {
  const edges = closed ? edgesOf(outline) : segmentsAlong(outline);
  return { outline, edges, walls: addLines(bucketsOver(screen), edges) };
}

export function canvasOf(input: SceneInput): Canvas {
  const { plan, closed, camera, viewport, overdraw = 0, reserved = [] } = input;
  const layout = emptyLayout(viewport, reserved);
  const area = growBox<'screen'>({ x: 0, y: 0, ...viewport }, overdraw + BLEED);
  return { ...input, area, layout, ...linesOf(onScreen(camera, plan.points), closed, layout) };
}

/** Directions and padas share the room round the wall. With the one that was asked for off, the other takes it. */
function forwardLayers({ layers, presentation }: Canvas): Layers {
  const asked = presentation?.forward ?? ['padas'];
  return {
    directions: layers.directions && (asked.includes('directions') || !layers.padas),
    padas: layers.padas && (asked.includes('padas') || !layers.directions),
    brahmasthan: layers.brahmasthan && asked.includes('brahmasthan'),
  };
}

export function gridCanvasOf(canvas: Canvas, grid: Grid): GridCanvas {
  const { plan, camera, outline, edges, walls, layout, presentation } = canvas;
  const runsOf = ({ stretches }: Perimeter): PadaRun[] =>
    stretches.map(({ pada, path }) => ({ pada, path: onScreen(camera, path) }));
  const perimeter = presentation?.perimeter ?? perimeterOf(plan.points, plan.doors, grid);
  const runs = runsOf(perimeter);
  const rim = presentation?.wholeRectangle
    ? {
        ...linesOf(onScreen(camera, grid.rectangle), true, layout),
        runs: runsOf(perimeterOf(grid.rectangle, [], grid)),
      }
    : { outline, edges, walls, runs };
  return {
    ...canvas,
    grid,
    perimeter,
    centre: toScreen(camera, grid.centre),
    runs,
    rim,
    forward: forwardLayers(canvas),
  };
}
