import { LIMITS } from '@/lib/constants/limits';
import { between, distance, type Point } from '@/lib/geometry/point';
import { edgesOf, polygonFault } from '@/lib/geometry/polygon';

import { nearest, nearestPoint, ontoPage, REACH, SAME_SPOT, tappedPoint } from './reach';
import { refuse, type Grip, type Outcome, type ToolContext, type Work } from './work';

/** Part of an edge, as fractions of its length. */
export type Span = { edgeIndex: number; t0: number; t1: number };

/** A polygon under the finger: the boundary, an exclusion or a room. All share the gestures below. */
export type Outline = {
  points: Point[];
  closed: boolean;
  /** Where no insert handle may sit. */
  blocked?: Span[];
  /** The work with these points instead; `splitEdge` has gained a corner at its handle. */
  reshape(points: Point[], splitEdge?: InsertHandle): Work;
  remove(index: number): Outcome;
  close?(): Outcome;
};

export type InsertHandle = { edgeIndex: number; t: number; point: Point };

/** In screen units. On less wall than this, a handle would crowd its neighbours. */
const ROOM_FOR_HANDLE = 56;

function widestGap(blocked: Span[]): { t0: number; t1: number } {
  let widest = { t0: 0, t1: 0 };
  let freeFrom = 0;
  for (const { t0, t1 } of [...blocked.sort((a, b) => a.t0 - b.t0), { t0: 1, t1: 1 }]) {
    if (t0 - freeFrom > widest.t1 - widest.t0) widest = { t0: freeFrom, t1: t0 };
    freeFrom = Math.max(freeFrom, t1);
  }
  return widest;
}

/** One handle an edge, in the middle of its longest stretch that has no door. */
export function insertHandles({ points, closed, blocked = [] }: Outline, zoom: number): InsertHandle[] {
  const edges = closed ? edgesOf(points) : edgesOf(points).slice(0, -1);
  return edges.flatMap(([from, to], edgeIndex) => {
    const length = distance(from, to) * zoom;
    if (length < ROOM_FOR_HANDLE) return [];
    const { t0, t1 } = widestGap(blocked.filter((span) => span.edgeIndex === edgeIndex));
    const t = (t0 + t1) / 2;
    return (t1 - t0) * length < ROOM_FOR_HANDLE ? [] : [{ edgeIndex, t, point: between(from, to, t) }];
  });
}

/** A closed outline must stay a polygon; an open one is judged when it closes. */
export function reshaped(outline: Outline, points: Point[], splitEdge?: InsertHandle): Outcome {
  if (points.length > LIMITS.polygonPoints) return refuse('too-many-points');
  const fault = outline.closed ? polygonFault(points) : null;
  return { work: outline.reshape(points, splitEdge), ...(fault && refuse(fault)) };
}

function closeOutline(outline: Outline): Outcome {
  const fault = polygonFault(outline.points);
  return fault ? refuse(fault) : (outline.close?.() ?? {});
}

export function addCorner(outline: Outline, context: ToolContext, at: Point): Outcome {
  const point = tappedPoint(at, context);
  if (outline.closed || !point) return {};
  if (nearestPoint(outline.points, point, SAME_SPOT / context.zoom)) return refuse('too-close');
  return reshaped(outline, [...outline.points, point]);
}

function gripCorner(outline: Outline, context: ToolContext, at: Point, index: number): Grip {
  const { points, closed } = outline;
  return {
    anchor: points[index],
    drag(to) {
      const focus = ontoPage(to, context.page);
      return {
        focus,
        ...reshaped(
          outline,
          points.map((point, i) => (i === index ? focus : point)),
        ),
      };
    },
    tap() {
      const onTheSpot = distance(points[0], at) * context.zoom <= SAME_SPOT;
      const closing = index === 0 && !closed && (points.length >= 3 || onTheSpot);
      return closing ? closeOutline(outline) : addCorner(outline, context, at);
    },
    hold: () => outline.remove(index),
  };
}

function gripInsertHandle(outline: Outline, context: ToolContext, handle: InsertHandle): Grip {
  const after = handle.edgeIndex + 1;
  const insert = (point: Point): Outcome =>
    reshaped(outline, [...outline.points.slice(0, after), point, ...outline.points.slice(after)], handle);
  return {
    anchor: handle.point,
    drag(to) {
      const focus = ontoPage(to, context.page);
      return { focus, ...insert(focus) };
    },
    tap: () => insert(handle.point),
  };
}

export function gripOutline(outline: Outline, context: ToolContext, at: Point): Grip | null {
  const { zoom } = context;
  const corner = nearestPoint(outline.points, at, REACH / zoom);
  if (corner) return gripCorner(outline, context, at, outline.points.indexOf(corner));
  // While corners are still being tapped, a handle must not swallow one that falls near it.
  const reach = (outline.closed ? REACH : SAME_SPOT) / zoom;
  const handle = nearest(insertHandles(outline, zoom), ({ point }) => distance(point, at), reach);
  return handle ? gripInsertHandle(outline, context, handle) : null;
}
