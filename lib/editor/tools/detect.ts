import { correctProposal, proposeBoundary, type Correction, type Proposal } from '@/lib/detect/proposal';
import { carryDoors } from '@/lib/editor/carry-doors';
import { framePage } from '@/lib/editor/framing';
import { bold } from '@/lib/editor/handle-painter';
import { ontoPage, tappedPoint } from '@/lib/editor/reach';
import { refuse, type Outcome, type Task, type Tool, type ToolButton, type ToolContext } from '@/lib/editor/tool';
import { boundingBox, boxContains, growBox } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import { polygonFault } from '@/lib/geometry/polygon';
import { COLOUR } from '@/lib/scene/styles';
import { LIGHT } from '@/lib/theme/palette';
import type { Pause, PlanPixels } from '@/types/pixels';

import { afterClosing, boundaryNotice } from './boundary';

type State = {
  /** The first proposal, and what each tap has made of it. */
  proposals: Proposal[];
  busy: boolean;
  /** What the last tap came to. */
  said: Correction['change'] | 'nothing' | null;
  wholePage: boolean;
};
type Context = ToolContext<State>;

declare module '@/lib/editor/tool' {
  interface ToolStates {
    detect: State;
  }
}

/** In screen units: room to tap a part beside the proposal. */
const MARGIN = 36;

const outlineIn = ({ proposals }: State): Point[] | null => proposals.at(-1)?.outline ?? null;

function whileBusy(
  { state: before, t }: Context,
  work: (plan: PlanPixels, pause: Pause) => Promise<Outcome<State>>,
): Outcome<State> {
  const state = { ...before, busy: true };
  const task: Task<State> = {
    isWanted: (_, now) => now === state,
    failure: { next: 'boundary', notice: { kind: 'advice', text: t('editor.detect.failed') } },
    run: (plan, pause) => work(plan, pause).then((outcome) => () => outcome),
  };
  return { state, task };
}

/** The view stays still for a second tap in the same place, unless the outline has left it. */
function showing(before: State, state: State): Outcome<State> {
  const [was, outline] = [before, state].map(outlineIn);
  if (!was || !outline) return { state: { ...state, wholePage: false }, refit: was !== outline };
  const { width, height } = boundingBox(was);
  const inView = growBox(boundingBox(was), 0.05 * Math.max(width, height));
  const refit = !outline.every((corner) => boxContains(inView, corner));
  return { state: { ...state, wholePage: state.wholePage && !refit }, refit };
}

function accept(context: Context, outline: Point[]): Outcome {
  const { drawing, page, t } = context;
  const points = outline.map((corner) => ontoPage(corner, page));
  const fault = polygonFault(points);
  if (fault) return refuse(t(`editor.outline.${fault}`));
  const doors = carryDoors(drawing, points, false);
  const confirmed: Outcome = {
    changes: { points, doors, boundary: { closed: true, source: 'auto' } },
    notice: boundaryNotice(context, '', drawing.doors, doors),
    next: 'boundary',
    ...afterClosing(drawing),
  };
  const count = drawing.doors.length - doors.length;
  if (!count && !(drawing.points.length && drawing.boundary.source === 'manual')) return confirmed;
  const message = `${t('editor.detect.replace.message')} ${t('editor.boundary.doorsLost', { count })}`;
  const [title, confirmLabel] = [t('editor.detect.replace.title'), t('editor.detect.replace.confirm')];
  return { question: { kind: 'confirm', title, message, confirmLabel, confirmed } };
}

export const detectTool: Tool<State> = {
  freshState: () => ({ proposals: [], busy: false, said: null, wholePage: false }),
  button: ({ t }) => ({ place: 'toolbar', icon: 'auto-fix', label: t('editor.detect.name') }),
  passing: true,
  shows: 'nothing',

  framing(context) {
    const { state } = context;
    const outline = outlineIn(state);
    if (state.wholePage) return framePage(context);
    return outline && { subject: 'detail', box: boundingBox(outline), margin: MARGIN };
  },

  enter: (context) =>
    whileBusy(context, async (plan, pause) => {
      const proposal = await proposeBoundary(plan, context.seen, pause);
      return showing(context.state, { ...context.state, proposals: [proposal] });
    }),

  tap(context, at) {
    const { state } = context;
    const [proposal, point] = [state.proposals.at(-1), tappedPoint(at, context)];
    if (state.busy || !proposal) return {};
    return whileBusy(context, async (_, pause) => {
      const correction = point && (await correctProposal(proposal, point, pause));
      if (!correction) return { state: { ...state, said: 'nothing' } };
      const proposals = [...state.proposals, correction.proposal];
      return showing(state, { ...state, proposals, said: correction.change });
    });
  },

  undo: ({ state }) =>
    state.proposals.length > 1
      ? showing(state, { ...state, proposals: state.proposals.slice(0, -1), busy: false, said: null })
      : { next: 'previous' },

  // Analysis would read the old boundary, and corrections are the user's work.
  leave: ({ state, t }, way) =>
    outlineIn(state) && (way === 'analysis' || state.proposals.length > 1)
      ? refuse(t('editor.detect.acceptFirst'))
      : {},

  hint({ state, t }) {
    if (state.busy) return { text: t(state.proposals.length ? 'editor.detect.correcting' : 'editor.detect.looking') };
    if (outlineIn(state))
      return { text: t(`editor.detect.${state.said ?? 'proposed'}`), alarming: state.said === 'nothing' };
    const aside = t(state.said ? 'editor.detect.nothingThere' : 'editor.detect.tapToLook');
    return { text: t('editor.detect.notFound'), aside, alarming: true };
  },

  controls(context) {
    const { state, t } = context;
    const outline = outlineIn(state);
    const discard: ToolButton = { icon: 'close', label: t('editor.discard'), press: () => ({ next: 'previous' }) };
    if (!state.proposals.length) return { buttons: [{ ...discard, label: t('common.cancel') }] };
    if (!outline)
      return {
        buttons: [
          { icon: 'vector-polygon', label: t('editor.detect.markPoints'), press: () => ({ next: 'boundary' }) },
        ],
      };
    return {
      buttons: [
        discard,
        {
          label: t('editor.detect.accept'),
          primary: true,
          disabled: state.busy,
          press: () => accept(context, outline),
        },
      ],
      overPlan: {
        icon: state.wholePage ? 'arrow-collapse' : 'arrow-expand',
        label: t(state.wholePage ? 'editor.detect.showOutline' : 'editor.detect.showPage'),
        disabled: state.busy,
        press: () => ({ state: { ...state, wholePage: !state.wholePage }, refit: true }),
      },
    };
  },

  handles({ state }, paint) {
    const outline = outlineIn(state);
    if (!outline) return [];
    return [
      paint.outside('dimmed', outline, { fill: COLOUR.ink, fillOpacity: 0.42 }),
      ...paint.casedLine('proposal', outline, true, bold(LIGHT.info, 3)),
    ];
  },
};
