import { z } from 'zod';

import { closingNote } from '@/lib/platform/closing-note/closing-note';
import type { StoreError, StoreFault } from '@/lib/storage/project-store';
import { projects } from '@/lib/storage/projects';
import { projectSchema } from '@/lib/validations/project';
import type { Project } from '@/types/project';

/** Null if it is stored, or else why not. */
type Save = Promise<StoreFault | null>;

/** `replaces` is each `updatedAt` that the stored project can have, if nothing else has changed it. */
const unsavedSchema = z.object({ project: projectSchema, replaces: z.array(z.string()) });

const waiting = new Set<Save>();
let unsaved: z.infer<typeof unsavedSchema> | null = null;

closingNote.onClose(() => unsaved && JSON.stringify(unsaved));

/** Stores the last changes of a browser tab that closed before it could. */
export function finishAutosaves(): Promise<void> {
  return closingNote.actOnEach(async (note) => {
    const { data } = unsavedSchema.safeParse(JSON.parse(note));
    if (!data) return;
    const { project, replaces } = data;
    const listed = (await projects.list()).projects.find(({ id }) => id === project.id);
    if (listed && replaces.includes(listed.updatedAt)) await projects.save(project);
  });
}

/** Resolves when every autosave so far has ended. Wait for it before reading a project back. */
export async function autosavesEnded(): Promise<void> {
  await Promise.all(waiting);
}

/**
 * Saves at once, with no timer to lose when the app is put away. Changes made during a save share the next one.
 * Each call resolves with the save of that project, or of a later one.
 */
export function createAutosave(opened: Project): (project: Project) => Save {
  let latest = opened;
  let running: Save = Promise.resolve(null);
  let next: Save | null = null;
  const replaces = [opened.updatedAt];
  unsaved = null;

  const saveLatest = (): Save => {
    const project = latest;
    next = null;
    replaces.push(project.updatedAt);
    return projects.save(project).then(
      () => {
        replaces.splice(0, replaces.length - 1);
        if (unsaved?.project === project) unsaved = null;
        return null;
      },
      ({ fault }: StoreError) => fault,
    );
  };

  return (project) => {
    latest = project;
    unsaved = { project, replaces };
    if (next) return next;
    const save = running.then(saveLatest).finally(() => waiting.delete(save));
    waiting.add(save);
    return (running = next = save);
  };
}
