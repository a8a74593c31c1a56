import { projects } from '@/lib/storage/projects';
import type { Project } from '@/types/project';

const waiting = new Set<Promise<boolean>>();

/** Resolves when every autosave so far has ended. Wait for it before reading a project back. */
export async function autosavesEnded(): Promise<void> {
  await Promise.all(waiting);
}

/**
 * Saves at once, with no timer to lose when the app is put away. Changes made during a save share the next one.
 * Each call resolves to whether that project, or a later one, is stored.
 */
export function createAutosave(): (project: Project) => Promise<boolean> {
  let latest: Project;
  let running = Promise.resolve(true);
  let next: Promise<boolean> | null = null;

  const saveLatest = (): Promise<boolean> => {
    next = null;
    return projects.save(latest).then(
      () => true,
      () => false,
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
