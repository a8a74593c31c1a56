import { frameFloorOrPage } from '@/lib/editor/framing';
import { bold } from '@/lib/editor/handle-painter';
import { selectedText } from '@/lib/editor/item-controls';
import {
  gripNewArea,
  gripRectangle,
  openOutline,
  openShapeButtons,
  openShapeHint,
  tapNewArea,
  withOpenShape,
  type NewArea,
} from '@/lib/editor/new-area';
import { categoryControls, categoryHint, detailControls } from '@/lib/editor/new-detail';
import { gripOutline, outlineHandles, type Outline } from '@/lib/editor/outline';
import { refuse, type Tool, type ToolContext } from '@/lib/editor/tool';
import { centroidOf } from '@/lib/geometry/centroid';
import { COLOUR } from '@/lib/scene/styles';

/** A room that is closed stays the drawing's open shape until it has a category. */
type State = { closedBy: 'taps' | 'drag' | null };
type Context = ToolContext<State>;

declare module '@/lib/editor/tool' {
  interface ToolStates {
    room: State;
  }
}

const DRAWING: State = { closedBy: null };

function newRoom({ drawing, state }: Context): NewArea<State> {
  return {
    kind: 'room',
    finish: (points, closedBy) => ({
      changes: closedBy === 'drag' ? withOpenShape(drawing, 'room', points) : undefined,
      completesStep: state.closedBy === 'drag',
      state: { closedBy },
      selected: null,
    }),
  };
}

/** A dragged room is one step, however it is adjusted before it has a category. */
function outlineOf(context: Context): Outline<State> {
  const { closedBy } = context.state;
  const open = openOutline(context, newRoom(context));
  const completesStep = closedBy === 'drag';
  return { ...open, closed: closedBy !== null, reshape: (points) => ({ ...open.reshape(points), completesStep }) };
}

export const roomTool: Tool<State> = {
  freshState: () => DRAWING,
  button: 'pin',
  shows: 'grid',
  framing: frameFloorOrPage,
  openShape: ({ openShapes: { room: points } }) => (points.length ? { points, colour: COLOUR.detail } : null),
  leave: ({ state, t }) => (state.closedBy ? refuse(t('editor.items.chooseFirst')) : {}),
  tap: (context, at) => (context.state.closedBy ? {} : tapNewArea(context, newRoom(context), at)),

  grip(context, at) {
    const { closedBy } = context.state;
    if (!closedBy) return gripNewArea(context, newRoom(context), at);
    const again = closedBy === 'drag' ? gripRectangle(context, newRoom(context), at) : null;
    return gripOutline(outlineOf(context), context, at) ?? (again && { ...again, tap: () => ({}) });
  },

  hint(context) {
    const points = context.drawing.openShapes.room;
    if (context.state.closedBy) return categoryHint(context, centroidOf([points]));
    if (points.length) return openShapeHint(context, 'room');
    return { text: selectedText(context) ?? context.t('editor.room.hint') };
  },

  controls(context) {
    const { drawing, state } = context;
    const points = drawing.openShapes.room;
    if (!points.length) return detailControls(context, 'room');
    if (!state.closedBy) return { buttons: openShapeButtons(context, 'room') };
    const changes = withOpenShape(drawing, 'room', []);
    const cleared = { changes, state: DRAWING, completesStep: state.closedBy === 'drag' };
    return categoryControls(context, { kind: 'room', points }, cleared);
  },

  handles(context, paint) {
    const outline = outlineOf(context);
    return [
      ...paint.casedLine('held-line', outline.points, outline.closed, bold(COLOUR.detail)),
      ...outlineHandles(outline, COLOUR.detail, context.zoom, paint),
    ];
  },
};
