import { useMemo, useRef, type ReactElement } from 'react';

import { PlanViewport } from '@/components/plan/PlanViewport';
import { Page } from '@/components/ui/Page';
import type { Size } from '@/lib/geometry/box';
import { fitCamera, type Camera } from '@/lib/geometry/camera';
import { useBackToDrawing } from '@/lib/hooks/use-back-to-drawing';
import { usePlanPage } from '@/lib/hooks/use-plan-page';
import { useEditorState, useOpenProject, useWorkspace } from '@/lib/hooks/use-workspace';
import { frameGrid } from '@/lib/scene/framing';
import { autoDetect } from '@/lib/stores/auto-detect';
import { createEditorTouch } from '@/lib/stores/editor-touch';
import { floorOf } from '@/lib/vastu/floor';
import { gridOf } from '@/lib/vastu/grid';
import type { PlanView } from '@/types/plan-touch';

import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorOverlay } from './EditorOverlay';
import { EditorQuestion } from './EditorQuestion';
import { PlanControls } from './PlanControls';

/** Room for a handle on the page's very edge. */
const PAGE_MARGIN = 14;

export function EditorScreen(): ReactElement {
  const { editor, openProject } = useWorkspace();
  const { page } = usePlanPage();
  const framed = useEditorState((state) => state.framed);
  const northDeg = useOpenProject(({ project }) => project.northDeg);
  const viewRef = useRef<PlanView>(null);
  useBackToDrawing();

  const touch = useMemo(() => createEditorTouch(editor), [editor]);
  const frame = useMemo((): ((viewport: Size) => Camera) => {
    const grid = framed && gridOf(floorOf(framed, []), northDeg);
    return (viewport) => (grid ? frameGrid(grid, viewport) : fitCamera({ x: 0, y: 0, ...page }, viewport, PAGE_MARGIN));
  }, [framed, northDeg, page]);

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
