import { createStore, type StoreApi } from 'zustand';

import type { Project } from '@/types/project';

import { createAutosave } from './autosave';

export type OpenProject = {
  project: Project;
  /** The project on screen is newer than the stored one, and stays so until a save works. */
  saveFailed: boolean;
  change(changes: Partial<Project>): void;
  /** Tries again if a save has failed. */
  flush(): Promise<void>;
};

export function createOpenProject(stored: Project): StoreApi<OpenProject> {
  const autosave = createAutosave();
  return createStore<OpenProject>((set, get) => {
    let saving = Promise.resolve();
    const save = (): Promise<void> => (saving = autosave(get().project).then((saved) => set({ saveFailed: !saved })));
    return {
      project: stored,
      saveFailed: false,
      change(changes) {
        set({ project: { ...get().project, ...changes, updatedAt: new Date().toISOString() } });
        void save();
      },
      async flush() {
        await saving;
        if (get().saveFailed) await save();
      },
    };
  });
}
