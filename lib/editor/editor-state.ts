import type { ImageAngle } from '@/lib/geometry/angle';
import type { Point } from '@/lib/geometry/point';
import type { Drawing } from '@/types/project';

import { record, startHistory, type History } from './history';
import { setNorth } from './tools/north';
import {
  isRefused,
  refuse,
  type Message,
  type Outcome,
  type Question,
  type Selection,
  type ToolName,
  type Work,
} from './work';

/** What a finger is doing now. It is drawn, and neither saved nor undone. */
export type Live = Outcome & { focus?: Point; deleting?: boolean };

export type Detection = { progress: number } | { proposal: Point[] };

export type EditorState = {
  history: History<Work>;
  tool: ToolName;
  /** Where the north and scale controls return to. */
  drawingTool: ToolName;
  selection: Selection | null;
  facingWall: number | null;
  live: Live | null;
  message: Message | null;
  question: Question | null;
  detection: Detection | null;
  gridShown: boolean;
  /** The outline whose grid the view fits, or null for the page. It ignores edits, so the plan stays under the finger. */
  framed: Point[] | null;
};

const SIDE_TOOLS: ToolName[] = ['north', 'facing', 'scale', 'detect'];

const AT_REST = { selection: null, facingWall: null, live: null, message: null, question: null, detection: null };

/** A finished plan opens with no tool in hand, so that a swipe to look round it cannot move a corner. */
export function openEditor(drawing: Drawing): EditorState {
  const history = startHistory<Work>({ drawing, sketch: null });
  const tool = drawing.boundary.closed ? 'look' : 'boundary';
  return showGrid(
    { ...AT_REST, history, tool, drawingTool: tool, gridShown: false, framed: null },
    drawing.boundary.closed,
  );
}

export function shownWork({ live, history }: EditorState): Work {
  return live?.work ?? history.present;
}

export function showGrid(state: EditorState, gridShown: boolean): EditorState {
  const { points, boundary } = state.history.present.drawing;
  return { ...state, gridShown, framed: gridShown && boundary.closed ? points : null };
}

export function chooseTool(state: EditorState, tool: ToolName): EditorState {
  const chosen = { ...state, ...AT_REST, tool, drawingTool: SIDE_TOOLS.includes(tool) ? state.drawingTool : tool };
  return tool === 'north' ? showGrid(chosen, true) : chosen;
}

/** A view that fits an outline must not outlive it, nor miss its return. */
function withHistory(state: EditorState, history: History<Work>): EditorState {
  const isEmpty = ({ present }: History<Work>): boolean => present.drawing.points.length === 0;
  const next = { ...state, history };
  return isEmpty(history) === isEmpty(state.history) ? next : showGrid(next, state.gridShown);
}

/** Goes back to an exclusion or room that is still open, so that it is not left out unseen. Null without one. */
export function backToOpenShape(state: EditorState): EditorState | null {
  const { sketch } = state.history.present;
  if (!sketch || sketch.points.length < 3) return null;
  return applyOutcome(chooseTool(state, sketch.tool), refuse('unfinished-shape'));
}

export function applyOutcome(state: EditorState, outcome: Outcome): EditorState {
  const { work, message = null, question = null, selection = state.selection, facingWall = state.facingWall } = outcome;
  if (isRefused(outcome)) return { ...state, live: null, message };
  const { sketch } = state.history.present;
  const displaced = work && work.sketch !== sketch && state.tool !== sketch?.tool ? backToOpenShape(state) : null;
  if (displaced) return displaced;
  const recorded = work ? withHistory(state, record(state.history, work)) : state;
  const applied = { ...recorded, selection, facingWall, live: null, message, question };
  return outcome.tool ? chooseTool(applied, outcome.tool) : applied;
}

/** Takes a north that was typed and left, without disturbing whatever took its control's place. */
export function keepNorth(state: EditorState, northDeg: ImageAngle): EditorState {
  const { history } = applyOutcome(state, setNorth(state.history.present, northDeg));
  return { ...state, history, tool: state.tool === 'facing' ? 'north' : state.tool };
}

/** Moves to another step of history, and to the tool that shows it. */
export function travel(state: EditorState, history: History<Work>): EditorState {
  const { sketch, drawing } = history.present;
  const reopened = state.history.present.drawing.boundary.closed && !drawing.boundary.closed;
  const moved = { ...withHistory(state, history), ...AT_REST, selection: state.selection };
  if (sketch && sketch !== state.history.present.sketch) return chooseTool(moved, sketch.tool);
  return reopened || state.tool === 'detect' ? chooseTool(moved, 'boundary') : moved;
}
