import { settleWalls } from '@/lib/detect/settle/settle-walls';
import { carryDoors } from '@/lib/editor/carry-doors';
import { frameFloorOrPage } from '@/lib/editor/framing';
import { putDownButton } from '@/lib/editor/item-controls';
import { gripOutline, outlineHandles, tapOutline, type Outline } from '@/lib/editor/outline';
import type { Notice, Outcome, Task, Tool, ToolButton, ToolContext } from '@/lib/editor/tool';
import type { Point } from '@/lib/geometry/point';
import { COLOUR } from '@/lib/scene/styles';
import type { Door, Drawing } from '@/types/project';

/** `tapZooms` has the corners that may settle: those that were tapped, and have not been dragged or reopened since. */
type State = { tapZooms: Map<Point, number> };
type Context = ToolContext<State>;

declare module '@/lib/editor/tool' {
  interface ToolStates {
    boundary: State;
  }
}

const OPEN = { closed: false, source: 'manual' } as const;

/** Says what was done, and counts any doors that went with it. */
export function boundaryNotice({ t }: ToolContext, done: string, before: Door[], kept: Door[]): Notice | undefined {
  const count = before.length - kept.length;
  const text = count ? `${done} ${t('editor.boundary.doorsDropped', { count })}`.trim() : done;
  return text ? { kind: 'undoable', text } : undefined;
}

/** A forgotten north makes every reading wrong, so it is asked for next. */
export function afterClosing({ northSet }: Drawing): Outcome {
  return { ...(!northSet && { next: 'north' }), refit: true };
}

/** A closed boundary opens at the gap: its points then start after the deleted one and end before it. */
function removeCorner(context: Context, index: number): Outcome<State> {
  const { drawing, state, t } = context;
  const { closed } = drawing.boundary;
  const [head, tail] = [drawing.points.slice(0, index), drawing.points.slice(index + 1)];
  const points = closed ? [...tail, ...head] : [...head, ...tail];
  const doors = carryDoors(drawing, points, false);
  const closable = closed && points.length >= 3 && doors.length === drawing.doors.length;
  const done = t(closable ? 'editor.boundary.opened' : 'editor.outline.pointDeleted');
  return {
    changes: { points, doors, boundary: OPEN },
    state: closed ? { tapZooms: new Map() } : state,
    notice: boundaryNotice(context, done, drawing.doors, doors),
  };
}

/** Moves the tapped walls onto the drawn ones, as a step of its own, unless the boundary has changed meanwhile. */
function settling(context: Context): Task<State> | undefined {
  const { points: tapped } = context.drawing;
  const corners = tapped.map((at) => ({ at, zoom: context.state.tapZooms.get(at) ?? null }));
  if (corners.every(({ zoom }) => zoom === null)) return undefined;
  return {
    isWanted: ({ points, boundary }) => points === tapped && boundary.closed,
    failure: {},
    async run(plan) {
      const points = await settleWalls(plan, corners);
      return (drawing) => {
        if (!points) return {};
        const doors = carryDoors(drawing, points, true);
        const done = context.t('editor.boundary.settled');
        return { changes: { points, doors }, notice: boundaryNotice(context, done, drawing.doors, doors) };
      };
    },
  };
}

function outlineOf(context: Context): Outline<State> {
  const { drawing, state, zoom } = context;
  return {
    points: drawing.points,
    closed: drawing.boundary.closed,
    blocked: drawing.doors,
    reshape(points, tapped) {
      const doors = carryDoors(drawing, points, true);
      return {
        // Once adjusted by hand, a detected boundary is the user's work and is not replaced unasked.
        changes: { points, doors, boundary: { ...drawing.boundary, source: 'manual' } },
        state: tapped && { tapZooms: new Map(state.tapZooms).set(tapped, zoom) },
        notice: boundaryNotice(context, '', drawing.doors, doors),
      };
    },
    remove: (index) => removeCorner(context, index),
    close: () => ({
      changes: { boundary: { closed: true, source: 'manual' } },
      task: settling(context),
      ...afterClosing(drawing),
    }),
  };
}

function clearButton(context: Context): ToolButton {
  const { drawing, t } = context;
  const confirmed: Outcome = {
    changes: { points: [], doors: [], boundary: OPEN },
    notice: boundaryNotice(context, t('editor.boundary.cleared'), drawing.doors, []),
    refit: true,
  };
  const wording = {
    title: t('editor.boundary.clear.title'),
    message: t('editor.boundary.doorsLost', { count: drawing.doors.length }),
    confirmLabel: t('editor.boundary.clear.confirm'),
  };
  return {
    icon: 'trash-can-outline',
    label: t('editor.boundary.clear.action'),
    press: () => ({ question: { kind: 'confirm', ...wording, confirmed } }),
  };
}

export const boundaryTool: Tool<State> = {
  freshState: (before) => before ?? { tapZooms: new Map() },
  button: ({ t }) => ({ place: 'toolbar', icon: 'vector-polygon', label: t('editor.boundary.name') }),
  shows: 'grid',
  framing: frameFloorOrPage,
  grip: (context, at) => gripOutline(outlineOf(context), context, at),
  tap: (context, at) => tapOutline(outlineOf(context), context, at),
  handles: (context, paint) => outlineHandles(outlineOf(context), COLOUR.boundary, context.zoom, paint),
  openShape: ({ points, boundary }) => (boundary.closed ? null : { points, colour: COLOUR.boundary }),

  hint({ drawing: { points, boundary }, t }) {
    if (boundary.closed) return { text: t('editor.boundary.adjust') };
    if (!points.length) return { text: t('editor.boundary.firstCorner') };
    return { text: t(points.length < 3 ? 'editor.outline.nextCorner' : 'editor.boundary.close') };
  },

  controls: (context) => ({
    buttons: context.drawing.boundary.closed ? [clearButton(context), putDownButton(context)] : [],
  }),
};
