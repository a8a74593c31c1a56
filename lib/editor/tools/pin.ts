import { frameFloorOrPage } from '@/lib/editor/framing';
import { selectedText } from '@/lib/editor/item-controls';
import { gripWhole, pinHandles } from '@/lib/editor/item-grip';
import { pinAt, refuseIfFull, selectedIn } from '@/lib/editor/items';
import { categoryControls, categoryHint, detailControls } from '@/lib/editor/new-detail';
import { ontoPage, REACH, tappedPoint } from '@/lib/editor/reach';
import { refuse, type Tool } from '@/lib/editor/tool';
import { distance, type Point } from '@/lib/geometry/point';

/** `placed` is a pin that has no category yet. */
type State = { placed: Point | null };

declare module '@/lib/editor/tool' {
  interface ToolStates {
    pin: State;
  }
}

const NONE: State = { placed: null };

export const pinTool: Tool<State> = {
  freshState: () => NONE,
  button: ({ t }) => ({ place: 'toolbar', icon: 'map-marker-outline', label: t('editor.items.detail') }),
  shows: 'grid',
  framing: frameFloorOrPage,
  undo: ({ state }) => state.placed && { state: NONE },
  leave: ({ state, t }) => (state.placed ? refuse(t('editor.items.chooseFirst')) : {}),

  tap(context, at) {
    const placed = tappedPoint(at, context);
    return placed ? (refuseIfFull(context, 'details') ?? { state: { placed }, selected: null }) : {};
  },

  grip(context, at) {
    const { state, page, zoom } = context;
    if (state.placed) {
      if (distance(state.placed, at) * zoom > REACH) return null;
      return {
        anchor: state.placed,
        drag: (to) => ({ focus: ontoPage(to, page), state: { placed: ontoPage(to, page) } }),
      };
    }
    const pin = pinAt(context, at);
    if (!pin) return null;
    const selected = { list: 'details', id: pin.id } as const;
    return { ...gripWhole(context, 'details', pin, pin.points[0]), tap: () => ({ next: 'look', selected }) };
  },

  hint(context) {
    const { placed } = context.state;
    if (placed) return categoryHint(context, placed);
    return { text: selectedText(context) ?? context.t('editor.pin.hint') };
  },

  controls(context) {
    const { placed } = context.state;
    if (!placed) return detailControls(context, 'pin');
    return categoryControls(context, { kind: 'pin', points: [placed] }, { state: NONE });
  },

  handles(context, paint) {
    const { placed } = context.state;
    return pinHandles(placed ? [placed] : (selectedIn(context, 'details')?.points ?? []), paint);
  },
};
