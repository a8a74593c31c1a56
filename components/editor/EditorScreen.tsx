import { useCallback, useMemo, type ReactElement } from 'react';

import { fitClearOfCorner, PlanViewport } from '@/components/plan/PlanViewport';
import { Page } from '@/components/ui/Page';
import type { Size } from '@/lib/geometry/box';
import { fitCamera } from '@/lib/geometry/camera';
import { useToolControls } from '@/lib/hooks/use-tool';
import { useWaysOut } from '@/lib/hooks/use-ways-out';
import { useEditorState, useWorkspace } from '@/lib/hooks/use-workspace';
import { createEditorTouch } from '@/lib/stores/editor-touch';

import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorOverlay } from './EditorOverlay';
import { EditorQuestion } from './EditorQuestion';
import { PlanControls } from './PlanControls';
import { ToolButtonView } from './ToolButtonView';

export function EditorScreen(): ReactElement {
  const { editor } = useWorkspace();
  const { mayGoBack, toAnalysis } = useWaysOut();
  const controls = useToolControls();
  const { box, margin } = useEditorState((state) => state.framing);
  const refits = useEditorState((state) => state.refits);
  const touch = useMemo(() => createEditorTouch(editor), [editor]);
  const hasCorner = controls.overPlan !== undefined;
  const frame = useCallback(
    (viewport: Size) => (hasCorner ? fitClearOfCorner : fitCamera)(box, viewport, margin),
    [box, margin, hasCorner],
  );

  return (
    <Page>
      <EditorHeader mayLeave={mayGoBack} />
      <PlanControls onAnalysis={toAnalysis} />
      <PlanViewport
        frame={frame}
        refitKey={refits}
        touch={touch}
        onRefit={editor.refit}
        corner={controls.overPlan && <ToolButtonView button={controls.overPlan} />}
      >
        {(view) => <EditorOverlay view={view} />}
      </PlanViewport>
      <EditorFooter controls={controls} />
      <EditorQuestion />
    </Page>
  );
}
