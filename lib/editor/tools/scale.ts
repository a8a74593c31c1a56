import { z } from 'zod';

import { drawingFloor } from '@/lib/editor/drawing-grid';
import { framePage } from '@/lib/editor/framing';
import { bold, CORNER_RADIUS, ring } from '@/lib/editor/handle-painter';
import { nearest, nearestPoint, ontoPage, REACH, SAME_SPOT, tappedPoint } from '@/lib/editor/reach';
import { refuse, type Outcome, type Question, type Tool, type ToolButton, type ToolContext } from '@/lib/editor/tool';
import { distance, type Point } from '@/lib/geometry/point';
import { LIGHT } from '@/lib/theme/palette';
import { formatArea, formatLength } from '@/lib/units/format';
import { otherLengths, parseLength } from '@/lib/units/parse-length';
import type { LengthUnit } from '@/types/project';

/** A length that no building would have, and what it more likely meant. Both are in metres. */
type Doubt = { typed: string; metres: number; likely: number | undefined };
type State = { ends: Point[]; doubted: Doubt | null };
type Context = ToolContext<State>;

declare module '@/lib/editor/tool' {
  interface ToolStates {
    scale: State;
  }
}

const NO_ENDS: State = { ends: [], doubted: null };
/** In square metres: from a kiosk to a plot of a hectare. */
const FLOOR_AREA = { least: 8, usual: 120, most: 10_000 };
/** What a floor is taken to cover until its boundary is closed. */
const SHARE_OF_PAGE = 0.4;

const unitOf = (choice: string): LengthUnit => (choice === 'metres' ? 'metres' : 'feet');

/** In square metres, if the two ends are this far apart. */
function floorAreaAt({ drawing, page, state }: Context, metres: number): number {
  const areaPx = drawingFloor(drawing)?.areaPx ?? SHARE_OF_PAGE * page.width * page.height;
  return areaPx * (metres / distance(state.ends[0], state.ends[1])) ** 2;
}

function setScale({ state }: Context, metres: number): Outcome<State> {
  return { changes: { scaleMetresPerPx: metres / distance(state.ends[0], state.ends[1]) }, state: NO_ENDS };
}

function takeLength(context: Context, typed: string, metres: number): Outcome<State> {
  const isPlausible = (length: number): boolean =>
    floorAreaAt(context, length) >= FLOOR_AREA.least && floorAreaAt(context, length) <= FLOOR_AREA.most;
  if (isPlausible(metres)) return setScale(context, metres);
  const others = otherLengths(typed);
  const oddness = (length: number): number => Math.abs(Math.log(floorAreaAt(context, length) / FLOOR_AREA.usual));
  const slip = others.feetAndInches;
  const likely = slip && isPlausible(slip) ? slip : nearest(others.inOtherUnits.filter(isPlausible), oddness, Infinity);
  return { state: { ...context.state, doubted: { typed, metres, likely } } };
}

function lengthQuestion(context: Context, initial?: string): Question<State> {
  const { t, unit } = context;
  return {
    kind: 'text',
    title: t('editor.scale.name'),
    message: t('editor.scale.message'),
    initial,
    choice: {
      label: t('editor.scale.unit'),
      options: (['feet', 'metres'] as const).map((value) => ({ value, label: t(`editor.scale.${value}`) })),
      value: unit,
    },
    field: (choice) => ({
      label: t('editor.scale.field'),
      placeholder: t(`editor.scale.example.${unitOf(choice)}`),
      measure: true,
    }),
    answer: (choice) =>
      z.string().transform((typed, check) => {
        const metres = parseLength(typed, unitOf(choice));
        if (typeof metres !== 'number') {
          check.addIssue({ code: 'custom', message: t(`editor.scale.${metres}`) });
          return z.NEVER;
        }
        const echo = t('editor.scale.echo', {
          feet: formatLength(metres, 'feet'),
          metres: formatLength(metres, 'metres'),
        });
        return { echo, outcome: takeLength(context, typed, metres) };
      }),
  };
}

function withEnds({ zoom, t }: Context, ends: Point[]): Outcome<State> {
  const coincide = ends.length === 2 && distance(ends[0], ends[1]) * zoom < SAME_SPOT;
  return { state: { ends, doubted: null }, ...(coincide && refuse(t('editor.scale.samePoint'))) };
}

function addEnd(context: Context, at: Point): Outcome<State> {
  const { drawing, state, zoom } = context;
  const point = tappedPoint(at, context);
  if (!point) return {};
  // Most known lengths run between corners, so an end that lands on one takes its exact place.
  const end = nearestPoint(drawing.points, point, SAME_SPOT / zoom) ?? point;
  if (state.ends.length !== 1) return withEnds(context, [end]);
  const ends = [state.ends[0], end];
  return { ...withEnds(context, ends), question: lengthQuestion({ ...context, state: { ...state, ends } }) };
}

const bothUnits = (metres: number): string => `${formatLength(metres, 'feet')} (${formatLength(metres, 'metres')})`;

function doubtText(context: Context, { metres, likely }: Doubt): string {
  const { unit, t, words } = context;
  const gives = t('editor.scale.doubt', { area: formatArea(floorAreaAt(context, metres), unit, words) });
  return likely ? `${gives} ${t('editor.scale.likely', { length: bothUnits(likely) })}` : gives;
}

function doubtButtons(context: Context, { typed, metres, likely }: Doubt): ToolButton<State>[] {
  const { state, t } = context;
  const retype = (): Outcome<State> => ({
    state: { ...state, doubted: null },
    question: lengthQuestion(context, typed),
  });
  const instead = (length: number): ToolButton<State> => ({
    label: t('editor.scale.useLikely'),
    primary: true,
    press: () => setScale(context, length),
  });
  return [
    { label: t('editor.scale.retype'), primary: !likely, press: retype },
    { label: t('editor.scale.keep'), press: () => setScale(context, metres) },
    ...(likely ? [instead(likely)] : []),
  ];
}

export const scaleTool: Tool<State> = {
  freshState: () => NO_ENDS,
  button: ({ t }) => ({ place: 'top', icon: 'ruler', label: t('editor.scale.name') }),
  passing: true,
  // Lengths are read off the page, often outside the walls.
  shows: 'lines',
  framing: framePage,
  tap: addEnd,
  undo: (context) => (context.state.ends.length ? withEnds(context, context.state.ends.slice(0, -1)) : null),
  leave: (context) => (context.state.doubted ? refuse(doubtText(context, context.state.doubted)) : {}),

  grip(context, at) {
    const { ends } = context.state;
    const held = nearestPoint(ends, at, REACH / context.zoom);
    if (!held) return null;
    return {
      anchor: held,
      tap: ends.length === 1 ? () => addEnd(context, at) : undefined,
      drag(to) {
        const focus = ontoPage(to, context.page);
        return {
          focus,
          ...withEnds(
            context,
            ends.map((end) => (end === held ? focus : end)),
          ),
        };
      },
    };
  },

  hint(context) {
    const { drawing, state, unit, t, words } = context;
    if (state.doubted) return { text: doubtText(context, state.doubted) };
    if (state.ends.length)
      return { text: t(state.ends.length === 1 ? 'editor.scale.otherEnd' : 'editor.scale.adjust') };
    if (!drawing.scaleMetresPerPx) return { text: t('editor.scale.hint') };
    // The floor area shows at once if the length was mistyped.
    const floor = drawingFloor(drawing);
    const area = floor && formatArea(floor.areaPx * drawing.scaleMetresPerPx ** 2, unit, words);
    return { text: area ? t('editor.scale.gives', { area }) : t('editor.scale.isSet') };
  },

  controls(context) {
    const { drawing, state, t } = context;
    const discard: ToolButton<State> = { icon: 'close', label: t('editor.discard'), press: () => ({ state: NO_ENDS }) };
    if (state.doubted) return { panel: { rows: [doubtButtons(context, state.doubted)] } };
    if (state.ends.length === 1) return { buttons: [discard] };
    if (state.ends.length) {
      const press = (): Outcome<State> => ({ question: lengthQuestion(context) });
      return { buttons: [discard, { label: t('editor.scale.enter'), primary: true, press }] };
    }
    const remove: ToolButton = {
      icon: 'trash-can-outline',
      label: t('editor.scale.remove'),
      press: () => ({ changes: { scaleMetresPerPx: null } }),
    };
    return { buttons: drawing.scaleMetresPerPx ? [remove] : [] };
  },

  handles: ({ state: { ends } }, paint) => [
    ...paint.casedLine('held-line', ends, false, bold(LIGHT.info)),
    paint.discs('ends', ends, CORNER_RADIUS, ring(LIGHT.info)),
  ],
};
