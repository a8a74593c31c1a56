import type { StoreError, StoreFault } from '@/lib/storage/project-store';
import { projects } from '@/lib/storage/projects';
import type { Project } from '@/types/project';

/** Null if it is stored, or else why not. */
type Save = Promise<StoreFault | null>;

const waiting = new Set<Save>();

/** Resolves when every autosave so far has ended. Wait for it before reading a project back. */
export async function autosavesEnded(): Promise<void> {
  await Promise.all(waiting);
}

/**
 * Saves at once, with no timer to lose when the app is put away. Changes made during a save share the next one.
 * Each call resolves with the save of that project, or of a later one.
 */
export function createAutosave(): (project: Project) => Save {
  let latest: Project;
  let running: Save = Promise.resolve(null);
  let next: Save | null = null;

  const saveLatest = (): Save => {
    next = null;
    return projects.save(latest).then(
      () => null,
      ({ fault }: StoreError) => fault,
    );
  };

  return (project) => {
    latest = project;
    if (next) return next;
    const save = running.then(saveLatest).finally(() => waiting.delete(save));
    waiting.add(save);
    return (running = next = save);
  };
}
