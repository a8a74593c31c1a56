import { useEffect, useRef, useState } from 'react';

import { exportReport, type ExportStep } from '@/lib/export/export-report';
import { i18n } from '@/lib/i18n';
import { haptics } from '@/lib/platform/haptics';
import { pause } from '@/lib/platform/timing';
import { StoreError } from '@/lib/storage/project-store';
import { DOUBLE_TAP_MS } from '@/lib/stores/last-tap';
import { usePreferences } from '@/lib/stores/preferences';
import type { ExportChoices } from '@/types/project';

import { useExportPicture, type PictureRequest } from './use-export-picture';
import { useWorkspace } from './use-workspace';

export type ExportOutcome = { fileName: string; isKept: boolean } | { printed: true } | { failure: string };

type Exporting = {
  /** Null while idle. */
  step: ExportStep | null;
  outcome: ExportOutcome | null;
  picture: PictureRequest | null;
  start(choices: ExportChoices): void;
  clearOutcome(): void;
};

function failureMessage(error: unknown, reached: ExportStep): string {
  const lacksImage = error instanceof StoreError && error.fault === 'plan-missing';
  return i18n.t(`export.failed.${lacksImage ? 'planMissing' : reached}`);
}

/** Exports the open project, one report at a time. */
export function useExport(): Exporting {
  const { openProject } = useWorkspace();
  const { request, capture } = useExportPicture();
  const [step, setStep] = useState<ExportStep | null>(null);
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function attempt(choices: ExportChoices, signal: AbortSignal): Promise<ExportOutcome> {
    let reached: ExportStep = 'drawing';
    const onStep = (next: ExportStep): void => {
      reached = next;
      setStep(next);
    };
    setStep(reached);
    // Lets the progress show before the work holds the thread.
    await pause(0);
    const { project } = openProject.getState();
    return exportReport({ project, choices, author: usePreferences.getState(), capture, onStep, signal }).then(
      (report): ExportOutcome => report ?? { printed: true },
      (error: unknown) => ({ failure: failureMessage(error, reached) }),
    );
  }

  async function start(choices: ExportChoices): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setOutcome(null);
    // A small export is over before the second tap of a double tap lands, so it counts as running until then.
    const [result] = await Promise.all([attempt(choices, signal), pause(DOUBLE_TAP_MS)]);
    running.current = null;
    if (signal.aborted) return;
    ('failure' in result ? haptics.error : haptics.success)();
    setOutcome(result);
    setStep(null);
  }

  return {
    step,
    outcome,
    picture: request,
    start: (choices) => void start(choices),
    clearOutcome: () => setOutcome(null),
  };
}
