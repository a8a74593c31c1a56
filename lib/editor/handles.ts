import { pointAtAngle } from '@/lib/geometry/angle';
import { growBox } from '@/lib/geometry/box';
import { toScreen } from '@/lib/geometry/camera';
import { between, type Point, type ScreenPoint } from '@/lib/geometry/point';
import { edgeAt, edgesOf } from '@/lib/geometry/polygon';
import { segmentsAlong } from '@/lib/geometry/segment';
import { crossPath, discsPath, fillsPath, linesPath, type Area } from '@/lib/scene/paths';
import { COLOUR, type Paint } from '@/lib/scene/styles';
import { LIGHT } from '@/lib/theme/palette';
import { doorSegment } from '@/lib/vastu/door';
import { outwardAngle } from '@/lib/vastu/facing';
import type { PlanView } from '@/types/plan-touch';
import type { Shape } from '@/types/scene';

import { shownWork, type EditorState } from './editor-state';
import { selectedIn } from './items';
import { insertHandles, type Outline } from './outline';
import { areaOutline } from './tools/areas';
import { boundaryOutline } from './tools/boundary';
import { isRefused, sketchOf, type ToolContext } from './work';

// What shows a tool's hold on the plan. It lies over the scene, and is in no report.

const CORNER_RADIUS = 7;
const ARROW_LENGTH = 52;
const TOOL_COLOURS = { boundary: COLOUR.boundary, exclusion: COLOUR.exclusion, room: COLOUR.detail };

type Pen = {
  place(point: Point): ScreenPoint;
  area: Area;
  discs(key: string, points: Point[], radius: number, paint: Paint): Shape;
  line(key: string, points: readonly Point[], closed: boolean, paint: Paint): Shape;
};

function penFor({ camera, viewport }: PlanView, overdraw: number): Pen {
  const area = growBox<'screen'>({ x: 0, y: 0, ...viewport }, overdraw);
  const place = (point: Point): ScreenPoint => toScreen(camera, point);
  return {
    place,
    area,
    discs: (key, points, radius, paint) => ({ key, d: discsPath(points.map(place), radius, area), ...paint }),
    line: (key, points, closed, paint) => ({
      key,
      d: linesPath((closed ? edgesOf : segmentsAlong)(points.map(place)), area),
      ...paint,
    }),
  };
}

const ring = (stroke: string): Paint => ({ fill: COLOUR.paper, fillOpacity: 0.9, stroke, strokeWidth: 2 });
const bold = (stroke: string, strokeWidth = 2.5): Paint => ({ stroke, strokeWidth, strokeLinecap: 'round' });

function casedLine(pen: Pen, points: readonly Point[], closed: boolean, paint: Paint): Shape[] {
  const casing = bold(COLOUR.paper, (paint.strokeWidth ?? 0) + 3);
  return [pen.line('held-casing', points, closed, casing), pen.line('held-line', points, closed, paint)];
}

function outlineHandles(
  pen: Pen,
  outline: Outline,
  colour: string,
  { live, tool }: EditorState,
  zoom: number,
): Shape[] {
  const { points, closed } = outline;
  const refused = live !== null && isRefused(live);
  // The scene has drawn the boundary already, beneath its doors.
  const inScene = tool === 'boundary';
  const inserts = live?.work ? [] : insertHandles(outline, zoom).map(({ point }) => point);
  const closable = !closed && points.length >= 3 ? points.slice(0, 1) : [];
  const plusses = inserts.map((point) => crossPath(pen.place(point), 3, pen.area)).join('');
  return [
    ...(refused || !inScene ? casedLine(pen, points, closed, bold(refused ? LIGHT.danger : colour)) : []),
    pen.discs('inserts', inserts, 6, { fill: colour, stroke: COLOUR.paper, strokeWidth: 1 }),
    { key: 'plusses', d: plusses, stroke: COLOUR.paper, strokeWidth: 1.5 },
    pen.discs('closable', closable, 16, { fill: colour, fillOpacity: 0.25, stroke: colour, strokeWidth: 1 }),
    pen.discs('corners', points, CORNER_RADIUS, ring(colour)),
    pen.discs('last-corner', closed ? [] : points.slice(-1), 3, { fill: colour }),
    pen.discs('doomed', live?.deleting && live.focus ? [live.focus] : [], 30, {
      fill: LIGHT.danger,
      fillOpacity: 0.35,
    }),
  ];
}

function facingArrow(pen: Pen, points: Point[], wall: number): Shape[] {
  const edge = edgeAt(points, wall);
  const angle = outwardAngle(points, wall);
  const middle = pen.place(between(...edge, 0.5));
  // It crosses the wall from inside, so it shows even where the wall is at the edge of the view.
  const [tail, tip] = [-0.5, 0.5].map((part) => pointAtAngle(middle, angle, part * ARROW_LENGTH));
  const barbs = [145, -145].map((turn) => [pointAtAngle(tip, angle + turn, 13), tip] as const);
  const d = linesPath([[tail, tip], ...barbs], pen.area);
  return [
    ...casedLine(pen, edge, false, bold(LIGHT.info, 5)),
    { key: 'arrow-casing', d, ...bold(COLOUR.paper, 7) },
    { key: 'arrow', d, ...bold(LIGHT.info, 3.5) },
  ];
}

function outlineOf(tool: keyof typeof TOOL_COLOURS, context: ToolContext): Outline {
  return tool === 'boundary' ? boundaryOutline(context.work) : areaOutline(context, tool);
}

function toolShapes(pen: Pen, state: EditorState, context: ToolContext): Shape[] {
  const { tool, detection, facingWall } = state;
  const { drawing } = context.work;
  const selection = state.live?.selection ?? state.selection;
  const detail = selectedIn(drawing, 'details', selection);
  const pinRing = pen.discs('pin-ring', detail?.kind === 'pin' ? detail.points : [], 13, {
    stroke: COLOUR.detail,
    strokeWidth: 2,
  });
  switch (tool) {
    case 'boundary':
    case 'exclusion':
    case 'room':
      return [...outlineHandles(pen, outlineOf(tool, context), TOOL_COLOURS[tool], state, context.zoom), pinRing];
    case 'pin':
      return [pinRing];
    case 'door': {
      const door = selectedIn(drawing, 'doors', selection);
      return [pen.discs('ends', door ? [...doorSegment(drawing.points, door)] : [], 6, ring(COLOUR.door))];
    }
    case 'scale': {
      const ends = sketchOf(context.work, tool);
      return [
        ...casedLine(pen, ends, false, bold(LIGHT.info)),
        pen.discs('ends', ends, CORNER_RADIUS, ring(LIGHT.info)),
      ];
    }
    case 'detect': {
      const proposal = detection && 'proposal' in detection ? detection.proposal : [];
      const wash = {
        key: 'proposal',
        d: fillsPath([proposal.map(pen.place)], pen.area),
        fill: LIGHT.info,
        fillOpacity: 0.16,
      };
      return [wash, ...casedLine(pen, proposal, true, { stroke: LIGHT.info, strokeWidth: 3, strokeDasharray: '8 4' })];
    }
    case 'facing':
      return facingWall === null ? [] : facingArrow(pen, drawing.points, facingWall);
    case 'look':
    case 'north':
      return [];
  }
}

export function handleShapes(state: EditorState, context: ToolContext, view: PlanView & { overdraw: number }): Shape[] {
  return toolShapes(penFor(view, view.overdraw), state, context).filter(({ d }) => d);
}

/** The corners that have handles. */
export function cornersInHand({ tool }: EditorState, context: ToolContext): Point[] {
  return tool === 'boundary' || tool === 'exclusion' || tool === 'room' ? outlineOf(tool, context).points : [];
}

/** Hairlines only, so that the plan's own lines show: the boundary, a crosshair and the rim. */
export function magnifierShapes(state: EditorState, lens: PlanView): Shape[] {
  const pen = penFor(lens, 0);
  const { points, boundary } = shownWork(state).drawing;
  const radius = lens.viewport.width / 2;
  const middle: ScreenPoint = { x: radius, y: radius };
  const crosshair = crossPath(middle, 12, pen.area);
  return [
    pen.line('boundary', points, boundary.closed, { stroke: LIGHT.success, strokeWidth: 1.5 }),
    { key: 'crosshair-casing', d: crosshair, stroke: COLOUR.paper, strokeWidth: 3 },
    { key: 'crosshair', d: crosshair, stroke: LIGHT.danger, strokeWidth: 1 },
    { key: 'rim', d: discsPath([middle], radius, pen.area), stroke: COLOUR.paper, strokeWidth: 6 },
  ].filter(({ d }) => d);
}
