import { createStore, type StoreApi } from 'zustand';

import type { StoreFault } from '@/lib/storage/project-store';
import type { Project } from '@/types/project';

import { createAutosave } from './autosave';

export type OpenProject = {
  project: Project;
  /** Why the project on screen is not the stored one. Null again once a save works. */
  saveFault: StoreFault | null;
  change(changes: Partial<Project>): void;
  /** Tries again if a save has failed. */
  flush(): Promise<void>;
};

export function createOpenProject(stored: Project): StoreApi<OpenProject> {
  const autosave = createAutosave(stored);
  return createStore<OpenProject>((set, get) => {
    let saving = Promise.resolve();
    const save = (): Promise<void> => (saving = autosave(get().project).then((saveFault) => set({ saveFault })));
    return {
      project: stored,
      saveFault: null,
      change(changes) {
        set({ project: { ...get().project, ...changes, updatedAt: new Date().toISOString() } });
        void save();
      },
      async flush() {
        await saving;
        if (get().saveFault) await save();
      },
    };
  });
}
