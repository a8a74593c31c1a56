import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { createImportFlow, type ImportFlow, type ImportStep } from '@/lib/import/import-flow';
import { haptics } from '@/lib/platform/haptics';
import { usePreferences } from '@/lib/stores/preferences';
import type { Project } from '@/types/project';

import { useCreateProject } from './use-projects';

export type Saving = { create: (name: string) => void; isBusy: boolean; hasFailed: boolean };

type Import = Pick<ImportFlow, 'pick' | 'choosePage' | 'cancel'> & { current: ImportStep; saving: Saving };

/** One import, which ends with the screen that uses it. */
export function useImport(onCreated: (project: Project) => void): Import {
  const [flow] = useState(createImportFlow);
  const current = useStore(flow.steps);
  const creation = useCreateProject();
  const saved = useRef<Promise<unknown> | null>(null);

  useEffect(() => {
    const unsubscribe = flow.steps.subscribe((step) => 'refusal' in step && step.refusal && haptics.error());
    return () => {
      unsubscribe();
      // The store may still be copying the scratch files.
      if (saved.current) void saved.current.then(flow.end);
      else flow.end();
    };
  }, [flow]);

  function create(name: string): void {
    if (current.step !== 'naming' || saved.current) return;
    const plan = { ...current.plan, name, labelLang: usePreferences.getState().labelLang };
    saved.current = creation.mutateAsync(plan, { onSuccess: onCreated }).catch(() => {
      saved.current = null;
      haptics.error();
    });
  }

  function cancel(): void {
    if (saved.current) return;
    creation.reset();
    flow.cancel();
  }

  const saving = { create, isBusy: creation.isPending || creation.isSuccess, hasFailed: creation.isError };
  return { current, pick: flow.pick, choosePage: flow.choosePage, cancel, saving };
}
