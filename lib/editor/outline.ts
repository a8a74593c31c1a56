import { LIMITS } from '@/lib/constants/limits';
import { between, distance, type Point } from '@/lib/geometry/point';
import { edgesOf, polygonFault } from '@/lib/geometry/polygon';
import { segmentsAlong, type Segment } from '@/lib/geometry/segment';
import { squareAngle } from '@/lib/geometry/square';
import { COLOUR } from '@/lib/scene/styles';
import type { Shape } from '@/types/scene';

import { clickSquare } from './click-square';
import { tapCloses } from './closing-tap';
import { CORNER_RADIUS, ring, type HandlePainter } from './handle-painter';
import { nearest, nearestPoint, ontoPage, REACH, SAME_SPOT, tappedPoint } from './reach';
import { freeSpans, type Span } from './spans';
import { refuse, type Grip, type Outcome, type ToolContext } from './tool';

/** A polygon under the finger: the boundary, an exclusion or a room. All share the gestures below. */
export type Outline<State = never> = {
  points: Point[];
  closed: boolean;
  /** Where no insert handle may sit. */
  blocked?: (Span & { edgeIndex: number })[];
  /** `tapped` is the corner that a tap has just added. */
  reshape(points: Point[], tapped?: Point): Outcome<State>;
  /** Without one, the corner is just left out. */
  remove?(index: number): Outcome<State>;
  close?(): Outcome<State>;
};

type InsertHandle = { edgeIndex: number; point: Point };

/** In screen units. On less wall than this, a handle would crowd its neighbours. */
const ROOM_FOR_HANDLE = 56;

const edgesOfOutline = ({ points, closed }: Outline<unknown>): Segment[] =>
  closed ? edgesOf(points) : segmentsAlong(points);

/** One handle an edge, in the middle of its longest stretch that has no door. */
export function insertHandles(outline: Outline<unknown>, zoom: number): InsertHandle[] {
  return edgesOfOutline(outline).flatMap(([from, to], edgeIndex) => {
    const length = distance(from, to) * zoom;
    if (length < ROOM_FOR_HANDLE) return [];
    const free = freeSpans(outline.blocked?.filter((span) => span.edgeIndex === edgeIndex) ?? []);
    const widest = nearest(free, ({ t0, t1 }) => (t0 - t1) * length, -ROOM_FOR_HANDLE);
    return widest ? [{ edgeIndex, point: between(from, to, (widest.t0 + widest.t1) / 2) }] : [];
  });
}

/** A closed outline must stay a polygon; an open one is judged when it closes. */
function reshaped<State>(outline: Outline<State>, { t }: ToolContext, points: Point[], tapped?: Point): Outcome<State> {
  if (points.length > LIMITS.polygonPoints) return refuse(t('editor.outline.too-many-points', LIMITS));
  const fault = outline.closed ? polygonFault(points) : null;
  return { ...outline.reshape(points, tapped), ...(fault && refuse(t(`editor.outline.${fault}`))) };
}

/** Closes an open outline, or gives it another corner. */
export function tapOutline<State>(outline: Outline<State>, context: ToolContext, at: Point): Outcome<State> {
  const { points, closed } = outline;
  const { t, zoom } = context;
  const point = tappedPoint(at, context);
  if (closed || !point) return {};
  if (points.length && tapCloses(points, at, zoom)) {
    const fault = polygonFault(points);
    return fault ? refuse(t(`editor.outline.${fault}`)) : (outline.close?.() ?? {});
  }
  if (nearestPoint(points, point, SAME_SPOT / zoom)) return refuse(t('editor.outline.tooClose'));
  return reshaped(outline, context, [...points, point], point);
}

/** Drags the corner at `index` of these points, which clicks square with its neighbours. */
function dragCorner<State>(
  outline: Outline<State>,
  context: ToolContext,
  points: Point[],
  index: number,
): Grip<State>['drag'] {
  const { page, zoom } = context;
  const corner = points[index];
  const edges = edgesOfOutline({ ...outline, points });
  const neighbours = edges.filter((edge) => edge.includes(corner)).map(([from, to]) => (from === corner ? to : from));
  const square = squareAngle(edges.filter((edge) => !edge.includes(corner)));
  return (to) => {
    const clicked = clickSquare(to, neighbours, square, zoom);
    const focus = ontoPage(clicked ?? to, page);
    const next = points.map((point) => (point === corner ? focus : point));
    return { focus, clickedSquare: clicked !== null, ...reshaped(outline, context, next) };
  };
}

function removeCorner<State>(outline: Outline<State>, context: ToolContext, index: number): Outcome<State> {
  if (outline.remove) return outline.remove(index);
  const rest = outline.points.filter((_, i) => i !== index);
  return {
    notice: { kind: 'undoable', text: context.t('editor.outline.pointDeleted') },
    ...reshaped(outline, context, rest),
  };
}

export function gripOutline<State>(outline: Outline<State>, context: ToolContext, at: Point): Grip<State> | null {
  const { points, closed } = outline;
  const { zoom } = context;
  const corner = nearestPoint(points, at, REACH / zoom);
  if (corner) {
    const index = points.indexOf(corner);
    return {
      anchor: corner,
      drag: dragCorner(outline, context, points, index),
      tap: closed ? undefined : () => tapOutline(outline, context, at),
      hold: () => removeCorner(outline, context, index),
    };
  }
  // While corners are still being tapped, a handle must not swallow one that falls near it.
  const reach = (closed ? REACH : SAME_SPOT) / zoom;
  const handle = nearest(insertHandles(outline, zoom), ({ point }) => distance(point, at), reach);
  if (!handle) return null;
  const after = handle.edgeIndex + 1;
  const split = [...points.slice(0, after), handle.point, ...points.slice(after)];
  return {
    anchor: handle.point,
    drag: dragCorner(outline, context, split, after),
    tap: () => reshaped(outline, context, split),
  };
}

export function outlineHandles(outline: Outline<unknown>, colour: string, zoom: number, paint: HandlePainter): Shape[] {
  const { points, closed } = outline;
  const inserts = insertHandles(outline, zoom).map(({ point }) => point);
  const closable = !closed && points.length >= 3 ? points.slice(0, 1) : [];
  return [
    paint.discs('inserts', inserts, 6, { fill: colour, stroke: COLOUR.paper, strokeWidth: 1 }),
    paint.crosses('plusses', inserts, 3, { stroke: COLOUR.paper, strokeWidth: 1.5 }),
    paint.discs('closable', closable, 12, { fill: colour, fillOpacity: 0.3, stroke: colour, strokeWidth: 1 }),
    paint.discs('corners', points, CORNER_RADIUS, ring(colour)),
    paint.discs('last-corner', closed ? [] : points.slice(-1), 3, { fill: colour }),
  ];
}
