import { freshLabel, putItem, refuseIfFull, selectedIn, withItem, type Item } from '@/lib/editor/items';
import { addCorner, gripOutline, reshaped, type Outline } from '@/lib/editor/outline';
import { nearest, nearestPoint, REACH, SAME_SPOT, tappedPoint } from '@/lib/editor/reach';
import {
  isRefused,
  sketchOf,
  type Grip,
  type Outcome,
  type Tool,
  type ToolContext,
  type Work,
} from '@/lib/editor/work';
import { boundingBox } from '@/lib/geometry/box';
import { distance, type Point } from '@/lib/geometry/point';
import { containsPoint, signedArea } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';
import type { Detail } from '@/types/project';

type AreaTool = 'exclusion' | 'room';
type AreaList = 'exclusions' | 'details';

const LIST_OF: Record<AreaTool, AreaList> = { exclusion: 'exclusions', room: 'details' };

const without = (points: Point[], index: number): Point[] => points.filter((_, i) => i !== index);

/** A detail exists only once its category is chosen. */
function askAboutDetail(context: ToolContext, kind: Detail['kind'], points: Point[]): Outcome {
  const detail: Detail = { id: context.newId(), kind, points, label: '', category: 'other', number: 1 };
  return { question: { about: 'detail', detail } };
}

export function saveDetail(work: Work, detail: Detail): Outcome {
  const others = work.drawing.details.filter(({ id, category }) => id !== detail.id && category === detail.category);
  const taken = others.map(({ number }) => number);
  const number = taken.includes(detail.number) ? Math.max(...taken) + 1 : detail.number;
  return putItem(detail.kind === 'room' ? { ...work, sketch: null } : work, 'details', { ...detail, number });
}

function sketchOutline(context: ToolContext, tool: AreaTool): Outline {
  const points = sketchOf(context.work, tool);
  const reshape = (next: Point[]): Work => ({ ...context.work, sketch: next.length ? { tool, points: next } : null });
  return {
    points,
    closed: false,
    reshape,
    remove: (index) => ({ work: reshape(without(points, index)), message: { kind: 'point-deleted', doorsDropped: 0 } }),
    close: () =>
      tool === 'room'
        ? askAboutDetail(context, 'room', points)
        : putItem(reshape([]), 'exclusions', {
            id: context.newId(),
            points,
            label: freshLabel(context.work, 'exclusion'),
          }),
  };
}

function itemOutline(work: Work, list: AreaList, item: Item<AreaList>): Outline {
  const outline: Outline = {
    points: item.points,
    closed: true,
    reshape: (points) => withItem(work, list, { ...item, points }),
    remove(index) {
      const outcome = reshaped(outline, without(item.points, index));
      return isRefused(outcome) ? outcome : { ...outcome, message: { kind: 'point-deleted', doorsDropped: 0 } };
    },
  };
  return outline;
}

/** The outline that has handles: the one being drawn, or else the selected one. */
export function areaOutline(context: ToolContext, tool: AreaTool): Outline {
  const sketch = sketchOutline(context, tool);
  const item = selectedIn(context.work.drawing, LIST_OF[tool], context.selection);
  return !sketch.points.length && item && item.points.length > 1
    ? itemOutline(context.work, LIST_OF[tool], item)
    : sketch;
}

/** Moves a whole item, as far as the page allows. */
function gripWhole(
  { work, page }: ToolContext,
  list: AreaList,
  item: Item<AreaList>,
  anchor: Point,
  tapped: Outcome,
): Grip {
  const box = boundingBox(item.points);
  return {
    anchor,
    tap: () => tapped,
    drag(to) {
      const dx = clamp(to.x - anchor.x, -box.x, page.width - box.x - box.width);
      const dy = clamp(to.y - anchor.y, -box.y, page.height - box.y - box.height);
      const shift = ({ x, y }: Point): Point => ({ x: x + dx, y: y + dy });
      return { focus: shift(anchor), ...putItem(work, list, { ...item, points: item.points.map(shift) }) };
    },
  };
}

function gripPin(context: ToolContext, at: Point): Grip | null {
  const pins = context.work.drawing.details.filter(({ kind }) => kind === 'pin');
  const pin = nearest(pins, ({ points }) => distance(points[0], at), REACH / context.zoom);
  return pin ? gripWhole(context, 'details', pin, pin.points[0], { selection: { list: 'details', id: pin.id } }) : null;
}

/** The smallest area round the point. A tap on a corner is none: it starts a neighbour that shares that corner. */
function areaAt({ work, zoom }: ToolContext, list: AreaList, at: Point): Item<AreaList> | undefined {
  const items: Item<AreaList>[] = work.drawing[list];
  const around = items.filter(({ points }) => containsPoint(points, at) && !nearestPoint(points, at, SAME_SPOT / zoom));
  return nearest(around, ({ points }) => Math.abs(signedArea(points)), Infinity);
}

export function areaTool(tool: AreaTool): Tool {
  const list = LIST_OF[tool];
  return {
    grip(context, at) {
      const outline = areaOutline(context, tool);
      const handle = gripOutline(outline, context, at);
      if (handle || sketchOf(context.work, tool).length) return handle;
      const pin = tool === 'room' ? gripPin(context, at) : null;
      const item = selectedIn(context.work.drawing, list, context.selection);
      return (
        pin ??
        (item && item === areaAt(context, list, at) ? gripWhole(context, list, item, at, { selection: null }) : null)
      );
    },
    tap(context, at) {
      const sketch = sketchOutline(context, tool);
      if (sketch.points.length) return addCorner(sketch, context, at);
      const item = areaAt(context, list, at);
      if (item) return { selection: { list, id: item.id } };
      return refuseIfFull(context.work, list) ?? { ...addCorner(sketch, context, at), selection: null };
    },
  };
}

export const pinTool: Tool = {
  grip: gripPin,
  tap(context, at) {
    const point = tappedPoint(at, context);
    if (!point) return { selection: null };
    return refuseIfFull(context.work, 'details') ?? askAboutDetail(context, 'pin', [point]);
  },
};
