import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { i18n } from '@/lib/i18n';
import { factsOfStoredImage } from '@/lib/import/stored-image-facts';
import type { NewPlan, ProjectListing, StoreError, UnreadableRecord } from '@/lib/storage/project-store';
import { projects } from '@/lib/storage/projects';
import { usePreferences } from '@/lib/stores/preferences';
import type { Project } from '@/types/project';

export const PROJECT_LIST_KEY = ['projects'] as const;

type Named = Pick<Project, 'id' | 'name'>;
type Change<Result, Input> = UseMutationResult<Result, StoreError, Input>;

/** It listens only while its screen is in front, so an autosave in the Editor costs the list nothing. */
export function useProjectList(): UseQueryResult<ProjectListing, StoreError> {
  return useQuery({
    queryKey: PROJECT_LIST_KEY,
    queryFn: () => projects.list(),
    subscribed: useIsFocused(),
    // Unsubscribed, it would be dropped after five minutes, and the list would lose its place.
    gcTime: Infinity,
    // The store hands back the same summary until a project changes.
    structuralSharing: false,
  });
}

function useListChange<Result, Input>(mutationFn: (input: Input) => Promise<Result>): Change<Result, Input> {
  const client = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => client.invalidateQueries({ queryKey: PROJECT_LIST_KEY }) });
}

export function useCreateProject(): Change<Project, NewPlan> {
  return useListChange((plan) => projects.create(plan));
}

export function useDuplicateProject(): Change<Project, Named> {
  return useListChange(({ id, name }) => projects.duplicate(id, name));
}

export function useRenameProject(): Change<void, Named> {
  return useListChange(async ({ id, name }) =>
    projects.save({ ...(await projects.get(id)), name, updatedAt: new Date().toISOString() }),
  );
}

export function useDeleteProject(): Change<void, string> {
  return useListChange((id) => projects.delete(id));
}

/** Makes drafts of the images that lost records left. Its result is the ids of those whose image is not whole. */
export function useRecoverProjects(): Change<string[], UnreadableRecord[]> {
  return useListChange(async (lost) => {
    const { labelLang } = usePreferences.getState();
    const brokenIds: string[] = [];
    for (const [index, { id, planFileUri = '' }] of lost.entries()) {
      const facts = await factsOfStoredImage(planFileUri).catch(() => void brokenIds.push(id));
      const name = i18n.t('projects.unreadable.recovered', { number: index + 1 });
      if (facts) await projects.recover(id, { ...facts, name, labelLang });
    }
    return brokenIds;
  });
}
