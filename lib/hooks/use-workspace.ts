import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { EditorState } from '@/lib/editor/editor-state';
import { wordsFor, type Words } from '@/lib/i18n';
import type { Editor } from '@/lib/stores/editor';
import type { OpenProject } from '@/lib/stores/open-project';

/** What the Editor, Analysis and Export of one project share. */
export type Workspace = { openProject: StoreApi<OpenProject>; editor: Editor };

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('No project is open.');
  return workspace;
}

export function useOpenProject<Part>(pick: (open: OpenProject) => Part): Part {
  return useStore(useWorkspace().openProject, pick);
}

export function useEditorState<Part>(pick: (state: EditorState) => Part): Part {
  return useStore(useWorkspace().editor, pick);
}

/** The words of the open project's label language. */
export function useLabelWords(): Words {
  return wordsFor(useOpenProject(({ project }) => project.labelLang));
}
