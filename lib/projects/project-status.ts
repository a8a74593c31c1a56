import type { Project, ProjectStatus } from '@/types/project';

export function projectStatus({ boundary }: Pick<Project, 'boundary'>): ProjectStatus {
  return boundary.closed ? 'ready' : 'draft';
}
