import { useCallback, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { MovingScene } from '@/components/plan/MovingScene';
import { SceneLayer } from '@/components/plan/SceneLayer';
import { heldBy, movingScene, stillScene, type EditorSight } from '@/lib/editor/editor-scene';
import { useToolContext } from '@/lib/hooks/use-tool';
import { useOpenProject, useWorkspace } from '@/lib/hooks/use-workspace';
import { watchPreview } from '@/lib/stores/editor-touch';
import type { SceneView } from '@/types/plan-touch';
import type { Scene } from '@/types/scene';

import { Magnifier } from './Magnifier';

/** React draws this when a drag begins and when it ends, and not in between. */
export function EditorOverlay({ view }: { view: SceneView }): ReactElement {
  const { editor } = useWorkspace();
  const { state, context } = useToolContext();
  const layers = useOpenProject(({ project }) => project.layers);
  const held = useStore(editor.preview, useShallow(heldBy));
  useLayoutEffect(() => editor.setView(view), [editor, view]);

  const sight = useMemo(
    (): EditorSight => ({ state, view, layers, context: { ...context, zoom: view.camera.zoom } }),
    [state, context, view, layers],
  );
  const still = useMemo(() => stillScene(sight, held), [sight, held]);
  const watch = useCallback(
    (draw: (scene: Scene) => void) => watchPreview(editor, (preview) => draw(movingScene(sight, preview))),
    [editor, sight],
  );

  const sheet = { viewport: view.viewport, overdraw: view.overdraw };
  return (
    <>
      <SceneLayer scene={still} {...sheet} />
      {held.part !== 'nothing' && <MovingScene watch={watch} viewport={view.viewport} />}
      <Magnifier sight={sight} />
    </>
  );
}
