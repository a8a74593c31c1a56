import { createStore, type StoreApi } from 'zustand';

import {
  applyOutcome,
  canUndo,
  chooseTool,
  contextOf,
  leaveTool,
  openEditor,
  redoStep,
  reframe,
  undoStep,
  type EditorState,
} from '@/lib/editor/editor-state';
import type { Outcome, Preview, Surroundings, ToolContext, ToolName, WayOut } from '@/lib/editor/tool';
import { visibleRegion } from '@/lib/geometry/visible-region';
import { appWords, wordsFor } from '@/lib/i18n';
import { haptics } from '@/lib/platform/haptics';
import { newId } from '@/lib/platform/new-id';
import type { SceneView } from '@/types/plan-touch';
import type { Drawing, Project } from '@/types/project';

import { planPixelsOf, runTask } from './editor-task';
import type { OpenProject } from './open-project';
import { usePreferences } from './preferences';

type Readable<State> = Omit<StoreApi<State>, 'setState'>;

/** Its state changes only through these calls, and each change of the drawing is saved. */
export type Editor = Readable<EditorState> & {
  /** Apart from the state, since it changes in every frame of a drag. Null while no finger holds anything. */
  preview: Readable<Preview | null>;
  /** How far the running task has come, from 0 to 1. */
  progress: Readable<number | null>;
  context(): ToolContext;
  canUndo(): boolean;
  setView(view: SceneView): void;
  show(preview: Preview | null): void;
  apply(outcome: Outcome<unknown>): void;
  chooseTool(tool: ToolName | 'previous', way?: WayOut): void;
  /** Asks the tool in hand, and says whether the way is open. */
  leave(way: WayOut): boolean;
  /** The screen has gone: the tool is left, and no task's result is taken. */
  close(): void;
  showGrid(shown: boolean): void;
  refit(): void;
  undo(): void;
  redo(): void;
};

function drawingOf(project: Project): Drawing {
  const { points, boundary, doors, exclusions, details, openShapes } = project;
  const { northDeg, northSet, northFacingDeg, scaleMetresPerPx } = project;
  return {
    points,
    boundary,
    doors,
    exclusions,
    details,
    openShapes,
    northDeg,
    northSet,
    northFacingDeg,
    scaleMetresPerPx,
  };
}

function surroundingsOf(project: Project, view: SceneView | null): Surroundings {
  const page = { width: project.planWidthPx, height: project.planHeightPx };
  return {
    page,
    zoom: view?.camera.zoom ?? 1,
    seen: (view?.moved && visibleRegion(view.camera, view.viewport, page)) || { x: 0, y: 0, ...page },
    padaMethod: project.padaMethod,
    unit: usePreferences.getState().lengthUnit,
    t: appWords,
    words: wordsFor(project.labelLang),
    newId,
  };
}

function vibrateFor(state: EditorState, before: EditorState): void {
  if (state.notice !== before.notice && state.notice?.kind === 'refusal') haptics.error();
  else if (state.history.present.boundary.closed && !before.history.present.boundary.closed) haptics.success();
  else if (state.tool !== before.tool) haptics.tick();
}

export function createEditor(openProject: StoreApi<OpenProject>): Editor {
  const { project, change } = openProject.getState();
  let view: SceneView | null = null;
  let openedTimes = 0;
  const around = (): Surroundings => surroundingsOf(openProject.getState().project, view);
  const { setState, ...store } = createStore(() => openEditor(drawingOf(project), around()));
  const preview = createStore<Preview | null>(() => null);
  const progress = createStore<number | null>(() => null);
  const update = (change: (state: EditorState, around: Surroundings) => EditorState): void =>
    setState((state) => change(state, around()), true);

  function start({ task, owner }: NonNullable<EditorState['running']>): void {
    const startedIn = openedTimes;
    void runTask(task, planPixelsOf(project), {
      isWanted() {
        const { history, toolStates } = store.getState();
        return openedTimes === startedIn && task.isWanted(history.present, toolStates[owner]);
      },
      isUserBusy: () => preview.getState() !== null || store.getState().question !== null,
      report: (done) => progress.setState(done, true),
      finish: (action) => update((state, now) => applyOutcome(state, now, action(state.history.present), owner)),
    });
  }

  store.subscribe((state, before) => {
    vibrateFor(state, before);
    if (state.history.present !== before.history.present) change(state.history.present);
    if (state.running && state.running !== before.running) start(state.running);
  });

  return {
    ...store,
    preview,
    progress,
    context: () => contextOf(store.getState(), around()),
    canUndo: () => canUndo(store.getState(), around()),
    setView: (shown) => void (view = shown),
    show: (shown) => preview.setState(shown, true),
    apply: (outcome) => update((state, now) => applyOutcome(state, now, outcome)),
    chooseTool: (tool, way) => update((state, now) => chooseTool(state, now, tool, way)),
    leave(way) {
      update((state, now) => leaveTool(state, now, way));
      return !store.getState().leaveRefused;
    },
    close() {
      openedTimes++;
      update((state, now) => leaveTool(state, now, 'background'));
    },
    showGrid: (gridShown) => setState({ gridShown }),
    refit: () => update((state, now) => reframe(state, now, true)),
    undo: () => update(undoStep),
    redo: () => update(redoStep),
  };
}
