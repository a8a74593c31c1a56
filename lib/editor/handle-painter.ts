import { boxAround, cornersOf, growBox } from '@/lib/geometry/box';
import { toScreen } from '@/lib/geometry/camera';
import type { Point, ScreenPoint } from '@/lib/geometry/point';
import { edgesOf, type Polygon } from '@/lib/geometry/polygon';
import { segmentsAlong } from '@/lib/geometry/segment';
import { crossPath, discsPath, fillsPath, linesPath } from '@/lib/scene/paths';
import { COLOUR, type Paint } from '@/lib/scene/styles';
import type { PlanView } from '@/types/plan-touch';
import type { Label, Shape } from '@/types/scene';

/** Draws what shows a tool's hold on the plan. That lies over the scene, and is in no report. Sizes are on screen. */
export type HandlePainter = {
  discs(key: string, points: Polygon, radius: number, paint: Paint): Shape;
  crosses(key: string, points: Polygon, radius: number, paint: Paint): Shape;
  line(key: string, points: Polygon, closed: boolean, paint: Paint): Shape;
  /** A line over a pale one, which keeps it in sight on black walls. */
  casedLine(key: string, points: Polygon, closed: boolean, paint: Paint): Shape[];
  outside(key: string, polygon: Polygon, paint: Paint): Shape;
  /** A pada's code, which shows during a drag. */
  code(key: string, text: string, at: Point, background: string): Label | Shape;
};

export const CORNER_RADIUS = 7;
const CODE_SIZE = { width: 28, height: 18 };

export const ring = (stroke: string): Paint => ({ fill: COLOUR.paper, fillOpacity: 0.9, stroke, strokeWidth: 2 });
export const bold = (stroke: string, strokeWidth = 2.5): Paint => ({ stroke, strokeWidth, strokeLinecap: 'round' });

export function handlePainter({ camera, viewport }: PlanView, overdraw: number): HandlePainter {
  const area = growBox<'screen'>({ x: 0, y: 0, ...viewport }, overdraw);
  const place = (point: Point): ScreenPoint => toScreen(camera, point);
  const line: HandlePainter['line'] = (key, points, closed, paint) => ({
    key,
    d: linesPath((closed ? edgesOf : segmentsAlong)(points.map(place)), area),
    ...paint,
  });
  return {
    line,
    discs: (key, points, radius, paint) => ({ key, d: discsPath(points.map(place), radius, area), ...paint }),
    crosses: (key, points, radius, paint) => ({
      key,
      d: points.map((point) => crossPath(place(point), radius, area)).join(''),
      ...paint,
    }),
    casedLine(key, points, closed, paint) {
      const top = line(key, points, closed, paint);
      return [{ key: `${key}-casing`, d: top.d, ...bold(COLOUR.paper, (paint.strokeWidth ?? 0) + 3) }, top];
    },
    outside: (key, polygon, paint) => ({
      key,
      d: fillsPath([cornersOf(area), polygon.map(place)], area),
      fillRule: 'evenodd',
      ...paint,
    }),
    code: (key, text, at, background) => ({
      key,
      lines: [text],
      box: boxAround(place(at), CODE_SIZE),
      fontSize: 12,
      bold: true,
      colour: COLOUR.paper,
      background,
    }),
  };
}

/** For the magnifier: lines only, and thin, so that the plan's own lines show. */
export function hairlinePainter(lens: PlanView): HandlePainter {
  const paint = handlePainter(lens, 0);
  const nothing = (key: string): Shape => ({ key, d: '' });
  const line: HandlePainter['line'] = (key, points, closed, { stroke }) =>
    paint.line(key, points, closed, { stroke, strokeWidth: 1.5 });
  return {
    line,
    casedLine: (...args) => [line(...args)],
    discs: nothing,
    crosses: nothing,
    outside: nothing,
    code: nothing,
  };
}
