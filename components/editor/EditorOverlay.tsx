import { useEffect, type ReactElement, type RefObject } from 'react';

import type { SceneView } from '@/components/plan/PlanViewport';
import { SceneLayer } from '@/components/plan/SceneLayer';
import { shownWork } from '@/lib/editor/editor-state';
import { handleShapes } from '@/lib/editor/handles';
import { gridIsMoving, shownGrid } from '@/lib/editor/shown-grid';
import { useEditorState, useLabelWords, useOpenProject, useWorkspace } from '@/lib/hooks/use-workspace';
import { buildScene } from '@/lib/scene/build-scene';
import type { PlanView } from '@/types/plan-touch';

import { Magnifier } from './Magnifier';

const NO_LAYERS = { directions: false, padas: false, brahmasthan: false };

/** Drawn again in every frame of a drag. */
export function EditorOverlay({
  view,
  viewRef,
}: {
  view: SceneView;
  viewRef: RefObject<PlanView | null>;
}): ReactElement {
  const { editor } = useWorkspace();
  const state = useEditorState((whole) => whole);
  const words = useLabelWords();
  const layers = useOpenProject(({ project }) => project.layers);
  useEffect(() => {
    viewRef.current = view;
  }, [view, viewRef]);

  const work = shownWork(state);
  const { shapes, labels } = buildScene({
    ...view,
    words,
    plan: work.drawing,
    closed: work.drawing.boundary.closed,
    grid: shownGrid(state),
    moving: gridIsMoving(state),
    layers: state.gridShown ? { ...layers, padas: true } : NO_LAYERS,
    // The page's own north arrow usually lies outside the grid.
    wholePage: state.tool === 'north',
  });
  const handles = handleShapes(state, editor.contextFor(work, view.camera.zoom), view);

  return (
    <>
      <SceneLayer
        scene={{ shapes: [...shapes, ...handles], labels }}
        viewport={view.viewport}
        overdraw={view.overdraw}
      />
      <Magnifier state={state} view={view} />
    </>
  );
}
