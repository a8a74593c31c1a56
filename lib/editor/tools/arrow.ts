import { wallsAngle } from '@/lib/editor/drawing-grid';
import { framePage } from '@/lib/editor/framing';
import { bold } from '@/lib/editor/handle-painter';
import { nearest, ontoPage, REACH, SAME_SPOT, tappedPoint } from '@/lib/editor/reach';
import { backToDialButton, setNorth } from '@/lib/editor/set-north';
import { refuse, type Outcome, type Tool, type ToolButton, type ToolContext } from '@/lib/editor/tool';
import { imageAngle, PAGE_UP, pointAtAngle, rounded, turnedBy, type ImageAngle } from '@/lib/geometry/angle';
import { boundingBox, growBox, type Box } from '@/lib/geometry/box';
import { distance, type Point } from '@/lib/geometry/point';
import { offSquare } from '@/lib/geometry/square';
import { LIGHT } from '@/lib/theme/palette';
import { formatDegrees } from '@/lib/units/format';

/** `zoom` is that at which the end was put there, which decides how exact it is. */
type End = { at: Point; zoom: number };
/** The tail, then the tip. `closeUp` is the part of the page that has been zoomed to. */
type State = { ends: End[]; closeUp: Box | null };
type Context = ToolContext<State>;

declare module '@/lib/editor/tool' {
  interface ToolStates {
    arrow: State;
  }
}

// In screen units.
/** Nearer than this, a miss of 2 points turns north by more than a degree. */
const LEAST_APART = 110;
const CLOSE_UP_MARGIN = 24;
const END_RADIUS = 10;
const SQUARE_WITHIN_DEG = 1;

const angleOf = ([tail, tip]: End[]): ImageAngle => rounded(imageAngle(tail.at, tip.at));

function areTooClose({ ends: [tail, tip] }: State): boolean {
  return distance(tail.at, tip.at) * Math.min(tail.zoom, tip.zoom) < LEAST_APART;
}

/** The angle that is square with the walls, if the arrow is nearly so. */
function squareWithWalls({ drawing, state }: Context): ImageAngle | null {
  const angle = angleOf(state.ends);
  const off = offSquare(angle, wallsAngle(drawing));
  const square = rounded(turnedBy(angle, -off));
  return Math.abs(off) <= SQUARE_WITHIN_DEG && square !== angle ? square : null;
}

function moveEnd({ state, zoom }: Context, moved: End | undefined, at: Point): Outcome<State> {
  return { state: { ...state, ends: state.ends.map((end) => (end === moved ? { at, zoom } : end)) } };
}

/** A third tap moves the nearer end. */
function placeEnd(context: Context, tap: Point): Outcome<State> {
  const { state, zoom } = context;
  const at = tappedPoint(tap, context);
  if (!at) return {};
  if (state.ends.length < 2) return { state: { ...state, ends: [...state.ends, { at, zoom }] } };
  return moveEnd(
    context,
    nearest(state.ends, (end) => distance(end.at, at), Infinity),
    at,
  );
}

function zoomInButton({ state, t }: Context): ToolButton<State> {
  // The taps were rough, so the arrow may reach a little beyond them.
  const closeUp = growBox(boundingBox(state.ends.map(({ at }) => at)), SAME_SPOT / state.ends[0].zoom);
  return {
    label: t('editor.arrow.zoomIn'),
    primary: true,
    press: () => ({ state: { ends: [], closeUp }, refit: true }),
  };
}

function setButtons(context: Context): ToolButton<State>[] {
  const { drawing, state, t } = context;
  const setting = (northDeg: ImageAngle, label: string, primary: boolean): ToolButton<State> => ({
    label,
    primary,
    press: () => ({ ...setNorth(drawing, northDeg), next: 'north', refit: true }),
  });
  if (state.ends.length < 2) return [{ ...setting(PAGE_UP, t('editor.north.set'), true), disabled: true }];
  if (areTooClose(state)) return [zoomInButton(context)];
  const [angle, square] = [angleOf(state.ends), squareWithWalls(context)];
  if (square === null) return [setting(angle, t('editor.north.set'), true)];
  return [
    setting(angle, t('editor.arrow.keep', { angle: formatDegrees(angle) }), false),
    setting(square, t('editor.arrow.use', { angle: formatDegrees(square) }), true),
  ];
}

/** Sets north from the arrow that is printed on the page. */
export const arrowTool: Tool<State> = {
  freshState: () => ({ ends: [], closeUp: null }),
  button: 'north',
  passing: true,
  shows: 'nothing',
  tap: placeEnd,
  controls: (context) => ({ panel: { rows: [[backToDialButton(context), ...setButtons(context)]] } }),
  undo: ({ state }) => (state.ends.length ? { state: { ...state, ends: state.ends.slice(0, -1) } } : { next: 'north' }),
  leave: ({ state, t }) =>
    state.ends.length === 2 && !areTooClose(state) ? refuse(t('editor.north.confirmFirst')) : {},

  framing(context) {
    const { closeUp } = context.state;
    return closeUp ? { subject: 'detail', box: closeUp, margin: CLOSE_UP_MARGIN } : framePage(context);
  },

  grip(context, at) {
    const { state, page, zoom } = context;
    const held = nearest(state.ends, (end) => distance(end.at, at), REACH / zoom);
    if (!held) return null;
    return {
      anchor: held.at,
      tap: state.ends.length === 1 ? () => placeEnd(context, at) : undefined,
      drag(to) {
        const focus = ontoPage(to, page);
        return { focus, ...moveEnd(context, held, focus) };
      },
    };
  },

  hint(context) {
    const { state, t } = context;
    if (state.ends.length < 2) return { text: t(state.ends.length ? 'editor.arrow.tapTip' : 'editor.arrow.tapTail') };
    const angle = formatDegrees(angleOf(state.ends));
    if (areTooClose(state)) return { text: t('editor.arrow.tooClose', { angle }), alarming: true };
    return {
      text: t(squareWithWalls(context) === null ? 'editor.arrow.adjust' : 'editor.arrow.nearlySquare', { angle }),
    };
  },

  handles({ state, page, zoom }, paint) {
    const points = state.ends.map(({ at }) => at);
    // Hollow and thin, so that the printed arrow shows through.
    const ends = [
      paint.discs('ends', points, END_RADIUS, { stroke: LIGHT.info, strokeWidth: 2 }),
      paint.discs('end-dots', points, 1.5, { fill: LIGHT.info }),
    ];
    if (points.length < 2) return ends;
    const [tail, tip] = points;
    const angle = imageAngle(tail, tip);
    const across = [-1, 1].map((side) => pointAtAngle(tip, angle, side * (page.width + page.height)));
    const point = pointAtAngle(tip, angle, (3 * END_RADIUS) / zoom);
    const [left, right] = [150, -150].map((turn) =>
      pointAtAngle(point, turnedBy(angle, turn), (1.3 * END_RADIUS) / zoom),
    );
    return [
      paint.line('north-line', across, false, { stroke: LIGHT.danger, strokeWidth: 1 }),
      paint.line('arrow', [left, point, right], false, bold(LIGHT.info)),
      ...ends,
    ];
  },
};
