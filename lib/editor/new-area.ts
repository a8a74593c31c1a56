import { centreOf, boundingBox } from '@/lib/geometry/box';
import { distance, moved, type Point } from '@/lib/geometry/point';
import { runAlong, squareWays } from '@/lib/geometry/square';
import { nameOf } from '@/lib/readings/wording';
import type { Drawing } from '@/types/project';

import { wallsAngle } from './drawing-grid';
import { areaAt, refuseIfFull, selectedIn } from './items';
import { directionText } from './item-controls';
import { gripOutline, tapOutline, type Outline } from './outline';
import { ontoPage, tappedPoint } from './reach';
import { refuse, type Grip, type Hint, type Outcome, type ToolButton, type ToolContext } from './tool';

// Drawing a room or an exclusion: one drag for a rectangle, or a tap a corner. No item that is there gets in the way.

type AreaKind = keyof Drawing['openShapes'];

/** `finish` is given the corners once they are closed. */
export type NewArea<State> = { kind: AreaKind; finish(points: Point[], by: 'taps' | 'drag'): Outcome<State> };

const LIST_OF = { exclusion: 'exclusions', room: 'details' } as const;
/** In screen units: anything narrower is a slip of the finger. */
const NARROWEST = 6;
/** In screen units: how far a thumb may roll in a tap. */
const ROLL = 16;

export function withOpenShape({ openShapes }: Drawing, kind: AreaKind, points: Point[]): Pick<Drawing, 'openShapes'> {
  return { openShapes: { ...openShapes, [kind]: points } };
}

export function openOutline<State>({ drawing }: ToolContext, { kind, finish }: NewArea<State>): Outline<State> {
  const points = drawing.openShapes[kind];
  return {
    points,
    closed: false,
    reshape: (next) => ({ changes: withOpenShape(drawing, kind, next), selected: null }),
    close: () => finish(points, 'taps'),
  };
}

export function tapNewArea<State>(context: ToolContext, area: NewArea<State>, at: Point): Outcome<State> {
  return refuseIfFull(context, LIST_OF[area.kind]) ?? tapOutline(openOutline(context, area), context, at);
}

/** A rectangle from here to the finger, square with the plan's walls. */
export function gripRectangle<State>(context: ToolContext, area: NewArea<State>, at: Point): Grip<State> | null {
  const { drawing, page, zoom, t } = context;
  const anchor = tappedPoint(at, context);
  const ways = squareWays(wallsAngle(drawing));
  if (!anchor) return null;
  return {
    anchor,
    drag(to) {
      const focus = ontoPage(to, page);
      const sides = ways.map((way) => runAlong(way, anchor, focus));
      const [down, across] = ways.map((way, i) => ontoPage(moved(anchor, way, sides[i]), page));
      const tooNarrow = sides.some((side) => Math.abs(side) * zoom < NARROWEST);
      const refusal = tooNarrow ? refuse(t('editor.outline.dragFurther')) : refuseIfFull(context, LIST_OF[area.kind]);
      return { focus, ...(refusal ?? area.finish([anchor, across, focus, down], 'drag')) };
    },
  };
}

export function gripNewArea<State>(context: ToolContext, area: NewArea<State>, at: Point): Grip<State> | null {
  const outline = openOutline(context, area);
  // After one tap, which may have been a stray one, a drag still draws. After two, it pans.
  const rectangle = outline.points.length < 2 ? gripRectangle(context, area, at) : null;
  const corner = gripOutline(outline, context, at);
  if (corner || !rectangle) return corner;
  const tap = (): Outcome<State> => tapNewArea(context, area, at);
  const hasOnlyRolled = (to: Point): boolean => distance(rectangle.anchor, to) * context.zoom < ROLL;
  return { ...rectangle, tap, drag: (to) => (hasOnlyRolled(to) ? { focus: at, ...tap() } : rectangle.drag(to)) };
}

export function openShapeHint(context: ToolContext, kind: AreaKind): Hint {
  const { drawing, t } = context;
  const points = drawing.openShapes[kind];
  const direction = kind === 'room' && directionText(context, centreOf(boundingBox(points)));
  return {
    text: t(points.length < 3 ? 'editor.outline.nextCorner' : 'editor.outline.close'),
    aside: direction ? t('editor.items.liesIn', { direction }) : undefined,
  };
}

/** A first corner inside another area may have been meant to select it, so that is offered. */
export function openShapeButtons(context: ToolContext, kind: AreaKind): ToolButton[] {
  const { drawing, t, words } = context;
  const points = drawing.openShapes[kind];
  const changes = withOpenShape(drawing, kind, []);
  const discard: ToolButton = { icon: 'close', label: t('editor.discard'), press: () => ({ changes }) };
  const selected = points.length === 1 ? areaAt(context, points[0], [LIST_OF[kind]]) : undefined;
  const item = selected && selectedIn({ drawing, selected }, selected.list);
  if (!item) return [discard];
  const label = t('editor.items.select', { label: nameOf(item, words) });
  return [{ icon: 'pencil-outline', label, press: () => ({ changes, next: 'look', selected }) }, discard];
}
