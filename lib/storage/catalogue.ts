import { projectStatus } from '@/lib/projects/project-status';
import type { Project } from '@/types/project';

import { thumbnailPath } from './project-files';
import type { ProjectListing, ProjectSummary, UnreadableRecord } from './project-store';

/** What the list shows, held in memory, so that listing after a save reads no record. */
export class Catalogue {
  private readonly entries = new Map<string, ProjectSummary | UnreadableRecord>();

  note(project: Project): void {
    const { id, name, updatedAt, thumbnailUri } = project;
    this.entries.set(id, { id, name, updatedAt, thumbnailUri, status: projectStatus(project) });
  }

  noteUnreadable(id: string, findings: Omit<UnreadableRecord, 'id' | 'thumbnailUri'>): void {
    this.entries.set(id, { id, thumbnailUri: thumbnailPath(id), name: this.entries.get(id)?.name, ...findings });
  }

  forget(id: string): void {
    this.entries.delete(id);
  }

  /** A project that was listed has been deleted in another tab. One that was missing all along stays reported. */
  noteAbsent(id: string): void {
    const entry = this.entries.get(id);
    if (entry && 'status' in entry) this.forget(id);
  }

  unreadable(id: string): UnreadableRecord | undefined {
    const entry = this.entries.get(id);
    return entry && 'reason' in entry ? entry : undefined;
  }

  ids(): string[] {
    return [...this.entries.keys()];
  }

  listing(): ProjectListing {
    const entries = [...this.entries.values()];
    return {
      projects: entries.filter((entry) => 'status' in entry),
      unreadable: entries.filter((entry) => 'reason' in entry),
    };
  }
}
