import { nearestPoint, ontoPage, REACH, SAME_SPOT, tappedPoint } from '@/lib/editor/reach';
import {
  isRefused,
  redraw,
  refuse,
  sketchOf,
  type Outcome,
  type Tool,
  type ToolContext,
  type Work,
} from '@/lib/editor/work';
import { distance, type Point } from '@/lib/geometry/point';

/** Most known lengths run between corners, so an end that lands on one takes its exact place. */
function snapped({ work, zoom }: ToolContext, point: Point): Point {
  return nearestPoint(work.drawing.points, point, SAME_SPOT / zoom) ?? point;
}

function withEnds({ work, zoom }: ToolContext, points: Point[]): Outcome {
  const coincide = points.length === 2 && distance(points[0], points[1]) * zoom < SAME_SPOT;
  return { work: { ...work, sketch: { tool: 'scale', points } }, ...(coincide && refuse('same-point')) };
}

function addEnd(context: ToolContext, at: Point): Outcome {
  const point = tappedPoint(at, context);
  if (!point) return {};
  const ends = sketchOf(context.work, 'scale');
  if (ends.length !== 1) return withEnds(context, [snapped(context, point)]);
  const outcome = withEnds(context, [ends[0], snapped(context, point)]);
  return isRefused(outcome) ? outcome : { ...outcome, question: { about: 'length' } };
}

export function setScale(work: Work, metres: number): Outcome {
  const [from, to] = sketchOf(work, 'scale');
  return { work: redraw({ ...work, sketch: null }, { scaleMetresPerPx: metres / distance(from, to) }) };
}

export const scaleTool: Tool = {
  grip(context, at) {
    const ends = sketchOf(context.work, 'scale');
    const end = nearestPoint(ends, at, REACH / context.zoom);
    if (!end) return null;
    return {
      anchor: end,
      tap: () => (ends.length === 1 ? addEnd(context, at) : {}),
      drag(to) {
        const focus = ontoPage(to, context.page);
        return {
          focus,
          ...withEnds(
            context,
            ends.map((each) => (each === end ? focus : each)),
          ),
        };
      },
    };
  },
  tap: addEnd,
};
