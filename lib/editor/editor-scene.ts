import type { Point } from '@/lib/geometry/point';
import { buildScene } from '@/lib/scene/build-scene';
import type { SceneInput } from '@/lib/scene/scene-input';
import { COLOUR } from '@/lib/scene/styles';
import { LIGHT } from '@/lib/theme/palette';
import type { PlanView, SceneView } from '@/types/plan-touch';
import type { Layers } from '@/types/project';
import type { Label, Scene, Shape } from '@/types/scene';

import { drawingGrid } from './drawing-grid';
import { contextAfter, type EditorState } from './editor-state';
import { hairlinePainter, handlePainter, ring, type HandlePainter } from './handle-painter';
import { selectedIn } from './items';
import { isRefused, type ItemRef, type Preview, type ToolContext } from './tool';
import { TOOL_NAMES, toolNamed } from './toolbox';

// What the Editor draws over the plan: the scene that reports draw too, then open shapes, then the tool's handles.

export type EditorSight = { state: EditorState; context: ToolContext; view: SceneView; layers: Layers };

const NO_LAYERS = { directions: false, padas: false, brahmasthan: false };
const NOTHING: Scene = { shapes: [], labels: [] };
const DOOMED_RADIUS = 30;

const sceneOf = (parts: (Shape | Label)[]): Scene => ({
  shapes: parts.filter((part) => 'd' in part).filter(({ d }) => d),
  labels: parts.filter((part) => 'lines' in part),
});

const over = (under: Scene, top: Scene): Scene => ({
  shapes: [...under.shapes, ...top.shapes],
  labels: [...under.labels, ...top.labels],
});

function openShapes({ state, context }: EditorSight, paint: HandlePainter): Shape[] {
  return TOOL_NAMES.filter((name) => name !== state.tool).flatMap((name) => {
    const open = toolNamed(name).openShape?.(context.drawing);
    if (!open) return [];
    const dashed = { stroke: open.colour, strokeWidth: 2, strokeDasharray: '6 4' };
    return [
      ...paint.casedLine(`open-${name}`, open.points, false, dashed),
      paint.discs(`open-${name}-corners`, open.points, 3.5, ring(open.colour)),
    ];
  });
}

/** `gridFrom` differs from the sight's context while a drag has left the plan with no floor. */
type MarksOptions = Pick<SceneInput, 'moving' | 'inHand'> & { gridFrom?: ToolContext };

function marks(sight: EditorSight, { gridFrom = sight.context, ...options }: MarksOptions = {}): Scene {
  const { state, context, view, layers } = sight;
  const { shows } = toolNamed(state.tool);
  const open = sceneOf(openShapes(sight, handlePainter(view, view.overdraw)));
  if (shows === 'nothing') return open;
  const { drawing, words } = context;
  const scene = buildScene({
    ...view,
    words,
    ...options,
    plan: drawing,
    closed: drawing.boundary.closed,
    grid: shows === 'lines' ? null : drawingGrid(gridFrom),
    layers: state.gridShown ? { ...layers, padas: true } : NO_LAYERS,
    wholePage: shows !== 'grid',
  });
  return over(scene, open);
}

function handles({ state, context, view }: EditorSight, preview: Preview = {}): Scene {
  const paint = handlePainter(view, view.overdraw);
  const doomed = preview.deleting && preview.focus ? [preview.focus] : [];
  const scene = sceneOf([
    ...(toolNamed(state.tool).handles?.(context, paint) ?? []),
    paint.discs('doomed', doomed, DOOMED_RADIUS, { fill: LIGHT.danger, fillOpacity: 0.35 }),
  ]);
  const alarmed = (shape: Shape): Shape =>
    shape.stroke && shape.stroke !== COLOUR.paper ? { ...shape, stroke: LIGHT.danger } : shape;
  return isRefused(preview) ? { ...scene, shapes: scene.shapes.map(alarmed) } : scene;
}

/** Labels lie over shapes, so they must keep off these. */
function handlePlaces({ state, context, view }: EditorSight): Point[] {
  const paint = handlePainter(view, 0);
  const places: Point[] = [];
  const discs: HandlePainter['discs'] = (key, points) => {
    places.push(...points);
    return { key, d: '' };
  };
  toolNamed(state.tool).handles?.(context, { ...paint, discs });
  return places;
}

/** What a finger has hold of: all the marks if it moves the grid, or else the handles and any item that they draw. */
type Held = { part: 'nothing' | 'handles' | 'marks' } & Partial<ItemRef>;

export function heldBy(preview: Preview | null): Held {
  if (!preview?.changes && !preview?.focus) return { part: 'nothing' };
  const { changes = {}, selected } = preview;
  if ('points' in changes || 'exclusions' in changes || 'northDeg' in changes) return { part: 'marks' };
  return { part: 'handles', ...selected };
}

/** All that stands still while a finger holds that. */
export function stillScene(sight: EditorSight, { part, list, id }: Held): Scene {
  if (part === 'marks') return NOTHING;
  // At rest the marks label every item, and a tool's own label would cover one of theirs.
  if (part === 'nothing') return over(marks(sight, { inHand: handlePlaces(sight) }), { ...handles(sight), labels: [] });
  const { context } = sight;
  const rest = list && { [list]: context.drawing[list].filter((item) => item.id !== id) };
  return marks({ ...sight, context: contextAfter(context, { changes: rest }) });
}

/** The rest, for each frame of the drag. */
export function movingScene(sight: EditorSight, preview: Preview): Scene {
  const moved = { ...sight, context: contextAfter(sight.context, preview) };
  const gridFrom = isRefused(preview) ? sight.context : moved.context;
  const grid = heldBy(preview).part === 'marks' && marks(moved, { moving: true, gridFrom });
  return over(grid || NOTHING, handles(moved, preview));
}

export function magnifiedScene({ state, context }: EditorSight, preview: Preview, lens: PlanView): Scene {
  const paint = hairlinePainter(lens);
  const tool = toolNamed(state.tool);
  const moved = { ...contextAfter(context, preview), zoom: lens.camera.zoom };
  const { points, boundary } = moved.drawing;
  return sceneOf([
    paint.line('boundary', tool.shows === 'nothing' ? [] : points, boundary.closed, { stroke: LIGHT.success }),
    paint.line('exclusion', selectedIn(moved, 'exclusions')?.points ?? [], true, { stroke: COLOUR.exclusion }),
    ...(tool.handles?.(moved, paint) ?? []),
  ]);
}
