import { frameFloorOrPage } from '@/lib/editor/framing';
import { bold } from '@/lib/editor/handle-painter';
import { edgesNear, REACH } from '@/lib/editor/reach';
import { backToDialButton, setNorth } from '@/lib/editor/set-north';
import { refuse, type Outcome, type Tool, type ToolContext } from '@/lib/editor/tool';
import { pointAtAngle, turnedBy } from '@/lib/geometry/angle';
import { between } from '@/lib/geometry/point';
import { edgeAt } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import { LIGHT } from '@/lib/theme/palette';
import { formatDegrees } from '@/lib/units/format';
import { parseBearing } from '@/lib/units/parse-bearing';
import { northFromFacing, outwardAngle } from '@/lib/vastu/facing';

type State = { edgeIndex: number | null; typed: string };
type Context = ToolContext<State>;

declare module '@/lib/editor/tool' {
  interface ToolStates {
    facing: State;
  }
}

// In screen units.
const ARROW_LENGTH = 52;
const BARB_LENGTH = 13;

function confirm({ drawing, state: { edgeIndex, typed }, t }: Context): Outcome<State> {
  const facing = parseBearing(typed);
  if (edgeIndex === null) return refuse(t('editor.facing.tapWall'));
  if (typeof facing !== 'number') return refuse(t(`editor.facing.${facing}`));
  return { ...setNorth(drawing, northFromFacing(drawing.points, edgeIndex, facing), facing), next: 'north' };
}

function help({ drawing, state: { edgeIndex, typed }, t }: Context): string {
  const facing = parseBearing(typed);
  if (edgeIndex === null || typeof facing !== 'number') return t('editor.facing.help');
  return t('editor.facing.echo', { angle: formatDegrees(northFromFacing(drawing.points, edgeIndex, facing)) });
}

/** Sets north from the bearing that a tapped wall faces. A bearing counts only once it is confirmed. */
export const facingTool: Tool<State> = {
  freshState: () => ({ edgeIndex: null, typed: '' }),
  button: 'north',
  passing: true,
  shows: 'lines',
  framing: frameFloorOrPage,
  hint: ({ state, t }) => ({ text: t(state.edgeIndex === null ? 'editor.facing.tapWall' : 'editor.facing.typeIt') }),
  undo: ({ state }) => (state.typed ? { state: { ...state, typed: '' } } : null),
  leave: ({ state, t }) => (state.typed.trim() ? refuse(t('editor.north.confirmFirst')) : {}),

  tap({ drawing, state, zoom }, at) {
    // Nothing else can be tapped here, so the reach is generous.
    const [edgeIndex] = edgesNear(drawing.points, at, (2 * REACH) / zoom);
    return edgeIndex === undefined ? {} : { state: { ...state, edgeIndex } };
  },

  controls(context) {
    const { state, t } = context;
    const submit = (): Outcome<State> => confirm(context);
    const set = { label: t('editor.north.set'), primary: true, disabled: state.edgeIndex === null, press: submit };
    return {
      panel: {
        field: {
          label: t('editor.facing.field'),
          value: state.typed,
          help: help(context),
          measure: true,
          type: (typed) => ({ state: { ...state, typed } }),
          submit,
        },
        rows: [[backToDialButton(context), set]],
      },
    };
  },

  handles({ drawing: { points }, state: { edgeIndex }, zoom }, paint) {
    if (edgeIndex === null) return [];
    const edge: Segment = edgeAt(points, edgeIndex);
    const angle = outwardAngle(points, edgeIndex);
    // It crosses the wall from inside, so it shows even where the wall is at the edge of the view.
    const [tail, tip] = [-0.5, 0.5].map((part) =>
      pointAtAngle(between(...edge, 0.5), angle, (part * ARROW_LENGTH) / zoom),
    );
    const [left, right] = [145, -145].map((turn) => pointAtAngle(tip, turnedBy(angle, turn), BARB_LENGTH / zoom));
    return [
      ...paint.casedLine('held-line', edge, false, bold(LIGHT.info, 5)),
      ...paint.casedLine('arrow', [tail, tip, left, tip, right], false, bold(LIGHT.info, 3.5)),
    ];
  },
};
