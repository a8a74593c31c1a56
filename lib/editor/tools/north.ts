import { framePage } from '@/lib/editor/framing';
import { setNorth } from '@/lib/editor/set-north';
import { refuse, type Outcome, type Tool, type ToolButton, type ToolContext, type ToolName } from '@/lib/editor/tool';
import { PAGE_UP } from '@/lib/geometry/angle';
import { formatDegrees } from '@/lib/units/format';
import { parseAngle } from '@/lib/units/parse-angle';

/** `typed` is null until the field is edited. */
type State = { typed: string | null };
type Context = ToolContext<State>;

declare module '@/lib/editor/tool' {
  interface ToolStates {
    north: State;
  }
}

const UNTOUCHED: State = { typed: null };

/** Looking at the field confirms nothing, but what is typed there is taken or refused. */
function takeTyped({ drawing, state, t }: Context): Outcome<State> {
  if (!state.typed?.trim()) return { state: UNTOUCHED };
  const northDeg = parseAngle(state.typed);
  return northDeg === null
    ? refuse(t('editor.north.notAnAngle'))
    : { ...setNorth(drawing, northDeg), state: UNTOUCHED };
}

function finishButton(context: Context): ToolButton<State> {
  const { drawing, state, t } = context;
  const isTyped = Boolean(state.typed?.trim());
  return {
    label: t(drawing.northSet || isTyped ? 'editor.done' : 'editor.north.isUp'),
    primary: true,
    press: () => ({ ...(isTyped ? takeTyped(context) : setNorth(drawing, drawing.northDeg)), next: 'previous' }),
  };
}

function unknownButton({ drawing, t }: Context): ToolButton<State> {
  const changes = drawing.northSet ? { northDeg: PAGE_UP, northSet: false, northFacingDeg: null } : undefined;
  const notice = { kind: 'advice', text: t('editor.north.howToFind') } as const;
  return { label: t('editor.north.unknown'), press: () => ({ changes, notice, next: 'previous' }) };
}

export const northTool: Tool<State> = {
  freshState: () => UNTOUCHED,
  passing: true,
  shows: 'grid-on-page',
  framing: framePage,
  hint: ({ t }) => ({ text: t('editor.north.hint'), aside: t('editor.north.ways') }),
  leave: takeTyped,
  undo: ({ state }) => (state.typed === null ? null : { state: UNTOUCHED }),

  button({ drawing: { northSet, northDeg }, t }) {
    const caption = northSet ? formatDegrees(northDeg) : t('editor.north.set');
    const label = northSet ? t('editor.north.is', { angle: caption }) : caption;
    return { place: 'top', icon: 'compass-outline', label, caption };
  },

  controls(context) {
    const { drawing, state, t } = context;
    const otherWay = (next: ToolName, label: string): ToolButton<State> => ({
      label,
      press: () => ({ ...takeTyped(context), next }),
    });
    return {
      panel: {
        turnDial: (northDeg) => ({ ...setNorth(drawing, northDeg), state: UNTOUCHED }),
        field: {
          label: t('editor.north.field'),
          value: state.typed ?? String(drawing.northDeg),
          type: (typed) => ({ state: { typed } }),
          submit: () => takeTyped(context),
        },
        underField: [
          otherWay('arrow', t('editor.arrow.name')),
          { ...otherWay('facing', t('editor.facing.name')), disabled: !drawing.boundary.closed },
        ],
        rows: [[unknownButton(context), finishButton(context)]],
      },
    };
  },
};
