import { useMemo, useRef, type ReactElement } from 'react';

import { PlanViewport } from '@/components/plan/PlanViewport';
import { Page } from '@/components/ui/Page';
import { editorFrame } from '@/lib/editor/editor-frame';
import { useBackToDrawing } from '@/lib/hooks/use-back-to-drawing';
import { usePlanPage } from '@/lib/hooks/use-plan-page';
import { useEditorState, useOpenProject, useWorkspace } from '@/lib/hooks/use-workspace';
import { autoDetect } from '@/lib/stores/auto-detect';
import { createEditorTouch } from '@/lib/stores/editor-touch';
import type { PlanView } from '@/types/plan-touch';

import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorOverlay } from './EditorOverlay';
import { EditorQuestion } from './EditorQuestion';
import { PlanControls } from './PlanControls';

export function EditorScreen(): ReactElement {
  const { editor, openProject } = useWorkspace();
  const { page } = usePlanPage();
  const framed = useEditorState((state) => state.framed);
  const northDeg = useOpenProject(({ project }) => project.northDeg);
  const settingNorth = useEditorState(({ tool }) => tool === 'north');
  const viewRef = useRef<PlanView>(null);
  useBackToDrawing();

  const touch = useMemo(() => createEditorTouch(editor), [editor]);
  const frame = useMemo(
    () => editorFrame(page, framed, northDeg, settingNorth),
    [page, framed, northDeg, settingNorth],
  );

  const detect = (): void => {
    if (viewRef.current) void autoDetect(editor, openProject.getState().project, viewRef.current);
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
