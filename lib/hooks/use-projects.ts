import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { NewPlan, ProjectListing, StoreError } from '@/lib/storage/project-store';
import { projects } from '@/lib/storage/projects';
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

export function useDeleteProjects(): Change<void, string[]> {
  return useListChange(async (ids) => {
    for (const id of ids) await projects.delete(id);
  });
}
