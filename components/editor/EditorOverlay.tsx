import { useEffect, type ReactElement, type RefObject } from 'react';

import type { SceneView } from '@/components/plan/PlanViewport';
import { SceneLayer } from '@/components/plan/SceneLayer';
import { INTEREST } from '@/lib/editor/editor-frame';
import { shownWork } from '@/lib/editor/editor-state';
import { cornersInHand, handleShapes } from '@/lib/editor/handles';
import { gridIsMoving, shownGrid } from '@/lib/editor/shown-grid';
import { useEditorState, useLabelWords, useOpenProject, useWorkspace } from '@/lib/hooks/use-workspace';
import { buildScene } from '@/lib/scene/build-scene';

import { Magnifier } from './Magnifier';

const NO_LAYERS = { directions: false, padas: false, brahmasthan: false };

/** Drawn again in every frame of a drag. */
export function EditorOverlay({
  view,
  viewRef,
}: {
  view: SceneView;
  viewRef: RefObject<SceneView | null>;
}): ReactElement {
  const { editor } = useWorkspace();
  const state = useEditorState((whole) => whole);
  const words = useLabelWords();
  const layers = useOpenProject(({ project }) => project.layers);
  useEffect(() => {
    viewRef.current = view;
  }, [view, viewRef]);

  const work = shownWork(state);
  const context = editor.contextFor(work, view.camera.zoom);
  // Close up, the directions' names would have to stand on the plan.
  const gridLayers = { ...layers, padas: true, directions: layers.directions && INTEREST[state.tool] !== 'floor' };
  const { shapes, labels } = buildScene({
    ...view,
    words,
    plan: work.drawing,
    closed: work.drawing.boundary.closed,
    grid: shownGrid(state),
    layers: state.gridShown ? gridLayers : NO_LAYERS,
    moving: gridIsMoving(state),
    // Both are read off the page, often just outside the walls.
    wholePage: state.tool === 'north' || state.tool === 'scale',
    inHand: cornersInHand(state, context),
  });
  const handles = handleShapes(state, context, view);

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
