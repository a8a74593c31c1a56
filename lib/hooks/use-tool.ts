import { useMemo } from 'react';

import type { EditorState } from '@/lib/editor/editor-state';
import type { Controls, ToolContext } from '@/lib/editor/tool';
import { toolNamed } from '@/lib/editor/toolbox';
import { wordsFor } from '@/lib/i18n';

import { useEditorState, useOpenProject, useWorkspace } from './use-workspace';

/** The Editor at rest: a drag changes none of this until it ends. */
export function useToolContext(): { state: EditorState; context: ToolContext } {
  const { editor } = useWorkspace();
  const state = useEditorState((whole) => whole);
  // Analysis changes these while the Editor lies beneath it.
  const labelLang = useOpenProject(({ project }) => project.labelLang);
  const padaMethod = useOpenProject(({ project }) => project.padaMethod);
  return useMemo(
    () => ({ state, context: { ...editor.context(), padaMethod, words: wordsFor(labelLang) } }),
    [editor, state, labelLang, padaMethod],
  );
}

export function useToolControls(): Controls<unknown> {
  const { state, context } = useToolContext();
  return useMemo(() => toolNamed(state.tool).controls(context), [state.tool, context]);
}
