import type { Drawing } from '@/types/project';

import { frameFloorOrPage } from './framing';
import { amend, record, redo, startHistory, undo, type History } from './history';
import {
  isRefused,
  refuse,
  type Framing,
  type ItemRef,
  type Notice,
  type Outcome,
  type Question,
  type Surroundings,
  type Task,
  type ToolContext,
  type ToolName,
  type WayOut,
} from './tool';
import { TOOL_NAMES, toolNamed } from './toolbox';

export type EditorState = {
  history: History<Drawing>;
  tool: ToolName;
  toolStates: Partial<Record<ToolName, unknown>>;
  /** The tools that have been in hand, latest first, but for passing ones. */
  recentTools: ToolName[];
  selected: ItemRef | null;
  notice: Notice | null;
  question: Question<unknown> | null;
  /** The latest task, and whose it is. */
  running: { task: Task<unknown>; owner: ToolName } | null;
  gridShown: boolean;
  /** It ignores edits, so that the plan stays under the finger. */
  framing: Framing;
  /** Counts the times that the user's zoom has been given up for the fitted view. */
  refits: number;
  /** The tool has just refused to be left. */
  leaveRefused: boolean;
};

/** With fewer, an open shape encloses nothing that Analysis could miss. */
const ENCLOSING_CORNERS = 3;

const AT_REST = { notice: null, question: null, leaveRefused: false };

export function contextOf(state: EditorState, around: Surroundings): ToolContext {
  const { history, selected, toolStates, tool } = state;
  return { ...around, drawing: history.present, selected, state: toolStates[tool] };
}

/** The context as it would be after an outcome that a finger has not let go of yet. */
export function contextAfter(context: ToolContext, outcome: Outcome<unknown>): ToolContext {
  const { changes, state = context.state, selected = context.selected } = outcome;
  return { ...context, drawing: { ...context.drawing, ...changes }, state, selected };
}

function withFreshState(state: EditorState, tool: ToolName): EditorState {
  const fresh = toolNamed(tool).freshState(state.toolStates[tool]);
  return { ...state, toolStates: { ...state.toolStates, [tool]: fresh } };
}

/** Fits the view to what the tool needs. Unless `forced`, the user's zoom stays while the subject is the same. */
export function reframe(state: EditorState, around: Surroundings, forced: boolean): EditorState {
  const framing = toolNamed(state.tool).framing(contextOf(state, around));
  if (!framing) return state;
  return { ...state, framing, refits: state.refits + Number(forced || framing.subject !== state.framing.subject) };
}

function takeUp(state: EditorState, around: Surroundings, tool: ToolName): EditorState {
  const { passing, enter } = toolNamed(tool);
  const recentTools = passing ? state.recentTools : [...new Set([tool, ...state.recentTools])];
  const putDown = { ...withFreshState(state, state.tool), ...AT_REST, selected: null };
  const taken = reframe(withFreshState({ ...putDown, tool, recentTools }, tool), around, false);
  return enter ? applyOutcome(taken, around, enter(contextOf(taken, around))) : taken;
}

const openCorners = (tool: ToolName, drawing: Drawing): number =>
  toolNamed(tool).openShape?.(drawing)?.points.length ?? 0;

/** A finished plan opens with no tool in hand, so that a swipe to look round it cannot move a corner. */
export function openEditor(drawing: Drawing, around: Surroundings): EditorState {
  const tool = TOOL_NAMES.find((name) => toolNamed(name).openShape?.(drawing)) ?? 'look';
  const framing = frameFloorOrPage({ ...around, drawing });
  const unused = { toolStates: {}, recentTools: [], selected: null, running: null, gridShown: true, refits: 0 };
  return takeUp({ ...unused, ...AT_REST, history: startHistory(drawing), tool, framing }, around, tool);
}

/** `owner` is the tool whose outcome it is: not the one in hand, if a task has outlived it. */
export function applyOutcome(
  before: EditorState,
  around: Surroundings,
  outcome: Outcome<unknown>,
  owner = before.tool,
): EditorState {
  const { changes, next, task, notice = null, question = null } = outcome;
  if (isRefused(outcome)) return { ...before, ...AT_REST, notice };

  let state: EditorState = { ...before, ...AT_REST };
  if (changes) {
    const { history } = state;
    state.history = (outcome.completesStep ? amend : record)(history, { ...history.present, ...changes });
  }
  if (outcome.state !== undefined) state.toolStates = { ...state.toolStates, [owner]: outcome.state };
  if (task) state.running = { task, owner };
  if (next) state = takeUp(state, around, next === 'previous' ? state.recentTools[0] : next);
  if (outcome.refit) state = reframe(state, around, true);
  return { ...state, notice, question, selected: outcome.selected === undefined ? state.selected : outcome.selected };
}

/**
 * Asks the tool in hand what leaving does. If it refuses, `leaveRefused` is set and the way is closed, though a second
 * Back always gets out. An open shape closes the way to Analysis too, so that it is not left out unseen.
 */
export function leaveTool(state: EditorState, around: Surroundings, way: WayOut): EditorState {
  const outcome = toolNamed(state.tool).leave?.(contextOf(state, around), way) ?? {};
  if (way === 'background') return outcome.changes ? applyOutcome(state, around, outcome) : state;
  const left = applyOutcome(state, around, outcome);
  if (isRefused(outcome)) return { ...left, leaveRefused: !(way === 'back' && state.leaveRefused) };
  const unfinished = TOOL_NAMES.find((name) => openCorners(name, left.history.present) >= ENCLOSING_CORNERS);
  if (way !== 'analysis' || !unfinished) return left;
  const refusal = refuse(around.t('editor.outline.unfinished'));
  return { ...applyOutcome(takeUp(left, around, unfinished), around, refusal), leaveRefused: true };
}

export function chooseTool(
  state: EditorState,
  around: Surroundings,
  next: ToolName | 'previous',
  way: WayOut = 'tool',
): EditorState {
  const left = leaveTool(state, around, way);
  return left.leaveRefused ? left : applyOutcome(left, around, { next });
}

/** Moves to another step of history, and to the tool whose shape that step has opened or changed. */
function stepTo(state: EditorState, around: Surroundings, history: History<Drawing>): EditorState {
  if (history === state.history) return state;
  const shapeIn = (name: ToolName, { present }: History<Drawing>): unknown =>
    toolNamed(name).openShape?.(present)?.points;
  const reopened = TOOL_NAMES.find(
    (name) => shapeIn(name, history) && shapeIn(name, history) !== shapeIn(name, state.history),
  );
  const moved = { ...state, ...AT_REST, history };
  if (reopened && reopened !== state.tool) return takeUp(moved, around, reopened);
  // A step must be seen to be taken.
  const isHidden = toolNamed(state.tool).shows === 'nothing';
  return isHidden ? takeUp(moved, around, state.recentTools[0]) : withFreshState(moved, state.tool);
}

export function canUndo(state: EditorState, around: Surroundings): boolean {
  return state.history.past.length > 0 || Boolean(toolNamed(state.tool).undo?.(contextOf(state, around)));
}

export function undoStep(state: EditorState, around: Surroundings): EditorState {
  const own = toolNamed(state.tool).undo?.(contextOf(state, around));
  return own ? applyOutcome(state, around, own) : stepTo(state, around, undo(state.history));
}

export function redoStep(state: EditorState, around: Surroundings): EditorState {
  return stepTo(state, around, redo(state.history));
}
