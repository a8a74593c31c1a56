import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { StoreError } from '@/lib/storage/project-store';
import { projects } from '@/lib/storage/projects';
import { autosavesEnded } from '@/lib/stores/autosave';
import { createEditor } from '@/lib/stores/editor';
import { createOpenProject } from '@/lib/stores/open-project';
import { showToast } from '@/lib/stores/toast';

import { PROJECT_LIST_KEY } from './use-projects';
import type { Workspace } from './use-workspace';

async function loadWorkspace(id: string): Promise<Workspace> {
  await autosavesEnded();
  const openProject = createOpenProject(await projects.get(id));
  return { openProject, editor: createEditor(openProject) };
}

/** Reads the project afresh each time that it is opened, and sees its last changes stored when it is left. */
export function useLoadWorkspace(id: string): UseQueryResult<Workspace, StoreError> {
  const { t } = useTranslation();
  const client = useQueryClient();
  const query = useQuery<Workspace, StoreError>({
    queryKey: ['workspace', id],
    queryFn: () => loadWorkspace(id),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  const openProject = query.data?.openProject;
  useEffect(() => {
    if (!openProject) return;
    const { flush } = openProject.getState();
    const listener = AppState.addEventListener('change', () => void flush());
    return () => {
      listener.remove();
      void flush().then(() => {
        if (openProject.getState().saveFault) showToast({ tone: 'danger', message: t('project.leftUnsaved') });
        return client.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
      });
    };
  }, [openProject, client, t]);

  return query;
}
