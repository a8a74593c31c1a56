import { useMemo, useRef, type ReactElement } from 'react';

import { PlanViewport, type SceneView } from '@/components/plan/PlanViewport';
import { Page } from '@/components/ui/Page';
import { editorFrame, framedOutline, INTEREST } from '@/lib/editor/editor-frame';
import { useBackToDrawing } from '@/lib/hooks/use-back-to-drawing';
import { usePlanPage } from '@/lib/hooks/use-plan-page';
import { useEditorState, useOpenProject, useWorkspace } from '@/lib/hooks/use-workspace';
import { autoDetect } from '@/lib/stores/auto-detect';
import { createEditorTouch } from '@/lib/stores/editor-touch';

import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorOverlay } from './EditorOverlay';
import { EditorQuestion } from './EditorQuestion';
import { PlanControls } from './PlanControls';

export function EditorScreen(): ReactElement {
  const { editor, openProject } = useWorkspace();
  const { page } = usePlanPage();
  const framed = useEditorState(framedOutline);
  const northDeg = useOpenProject(({ project }) => project.northDeg);
  const interest = useEditorState(({ tool }) => INTEREST[tool]);
  const viewRef = useRef<SceneView>(null);
  useBackToDrawing();

  const touch = useMemo(() => createEditorTouch(editor), [editor]);
  const frame = useMemo(() => editorFrame(page, framed, northDeg, interest), [page, framed, northDeg, interest]);

  const detect = (): void => {
    if (!viewRef.current) return;
    const { camera, viewport, moved } = viewRef.current;
    // A fitted view is about to be fitted again, for this tool.
    const seen = moved ? camera : editorFrame(page, editor.getState().framed, northDeg, INTEREST.detect)(viewport);
    void autoDetect(editor, openProject.getState().project, { camera: seen, viewport });
  };

  return (
    <Page>
      <EditorHeader />
      <PlanControls />
      <PlanViewport frame={frame} touch={touch} onRefit={() => editor.showGrid(editor.getState().gridShown)}>
        {(view) => <EditorOverlay view={view} viewRef={viewRef} />}
      </PlanViewport>
      <EditorFooter onDetect={detect} />
      <EditorQuestion />
    </Page>
  );
}
