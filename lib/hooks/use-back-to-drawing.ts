import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { takeBackButton } from '@/lib/platform/back-button';

import { useEditorState, useWorkspace } from './use-workspace';

/** Android's back button closes the north, scale or auto-detect control before it leaves the Editor. */
export function useBackToDrawing(): void {
  const { editor } = useWorkspace();
  const closesTo = useEditorState(({ tool, drawingTool }) => (tool === drawingTool ? null : drawingTool));
  useFocusEffect(
    useCallback(() => (closesTo ? takeBackButton(() => editor.chooseTool(closesTo)) : undefined), [editor, closesTo]),
  );
}
