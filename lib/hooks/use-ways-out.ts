import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { toolNamed } from '@/lib/editor/toolbox';
import { takeBackButton } from '@/lib/platform/system-ui';

import { useOpenProject, useWorkspace } from './use-workspace';

type WaysOut = { mayGoBack(): boolean; toAnalysis(): void };

/** Every way out of the Editor. Each asks the tool in hand, which may finish its work or refuse. */
export function useWaysOut(): WaysOut {
  const { editor } = useWorkspace();
  const id = useOpenProject(({ project }) => project.id);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => state !== 'active' && editor.leave('background'));
    return () => {
      listener.remove();
      editor.close();
    };
  }, [editor]);

  useFocusEffect(
    useCallback(
      () =>
        takeBackButton(() => {
          if (!toolNamed(editor.getState().tool).passing) return !editor.leave('back');
          editor.chooseTool('previous', 'back');
          return true;
        }),
      [editor],
    ),
  );

  return {
    mayGoBack: () => editor.leave('back'),
    toAnalysis() {
      if (editor.leave('analysis')) router.navigate(`/projects/${id}/analysis`);
    },
  };
}
