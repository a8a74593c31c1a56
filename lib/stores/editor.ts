import { createStore, type StoreApi } from 'zustand';

import {
  applyOutcome,
  chooseTool,
  openEditor,
  showGrid,
  travel,
  type EditorState,
  type Live,
} from '@/lib/editor/editor-state';
import { redo, undo } from '@/lib/editor/history';
import { isRefused, type Outcome, type ToolContext, type ToolName, type Work } from '@/lib/editor/work';
import { haptics } from '@/lib/platform/haptics';
import { newId } from '@/lib/utils/new-id';
import type { Drawing, Project } from '@/types/project';

import type { OpenProject } from './open-project';

export type Editor = StoreApi<EditorState> & {
  /** What a tool needs in order to act on this work at this zoom. */
  contextFor(work: Work, zoom: number): ToolContext;
  apply(action: Outcome | ((work: Work) => Outcome)): void;
  preview(live: Live | null): void;
  chooseTool(tool: ToolName): void;
  showGrid(shown: boolean): void;
  undo(): void;
  redo(): void;
};

function drawingOf(project: Project): Drawing {
  const { points, boundary, doors, exclusions, details, northDeg, northSet, scaleMetresPerPx } = project;
  return { points, boundary, doors, exclusions, details, northDeg, northSet, scaleMetresPerPx };
}

function feel(outcome: Outcome, before: Drawing): void {
  if (isRefused(outcome)) haptics.error();
  else if (outcome.work?.drawing.boundary.closed && !before.boundary.closed) haptics.success();
  else if (outcome.work || outcome.selection || outcome.facingWall !== undefined) haptics.tick();
}

export function createEditor(openProject: StoreApi<OpenProject>): Editor {
  const { project, change } = openProject.getState();
  const store = createStore<EditorState>(() => openEditor(drawingOf(project)));
  store.subscribe(({ history: { present } }, { history: { present: previous } }) => {
    if (present.drawing !== previous.drawing) change(present.drawing);
  });

  return {
    ...store,
    contextFor: (work, zoom) => ({
      work,
      zoom,
      selection: store.getState().selection,
      page: { width: project.planWidthPx, height: project.planHeightPx },
      newId,
    }),
    apply(action) {
      const { present } = store.getState().history;
      const outcome = typeof action === 'function' ? action(present) : action;
      feel(outcome, present.drawing);
      store.setState((state) => applyOutcome(state, outcome));
    },
    preview: (live) => store.setState({ live }),
    chooseTool(tool) {
      haptics.tick();
      store.setState((state) => chooseTool(state, tool));
    },
    showGrid: (shown) => store.setState((state) => showGrid(state, shown)),
    undo: () => store.setState((state) => travel(state, undo(state.history))),
    redo: () => store.setState((state) => travel(state, redo(state.history))),
  };
}
