import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Progress, Watcher } from '@/lib/backup/backup-format';
import { haptics } from '@/lib/platform/haptics';
import type { Verdict } from '@/lib/stores/backup-tasks';

import { PROJECT_LIST_KEY } from './use-projects';

export type BackupTask = 'backUp' | 'restore';

/** Running until it has a verdict. Its progress is unknown at first. */
export type BackupJob = { task: BackupTask; progress?: Progress; verdict?: Verdict };

type Backup = {
  job: BackupJob | null;
  /** Does nothing while a job is running. Work that gives no verdict leaves no job. */
  start(task: BackupTask, work: (watcher: Watcher) => Promise<Verdict | null>): void;
  cancel(): void;
};

/** One backup or restore at a time. Leaving the screen cancels it. */
export function useBackup(): Backup {
  const client = useQueryClient();
  const [job, setJob] = useState<BackupJob | null>(null);
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  const start: Backup['start'] = (task, work) => {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setJob({ task });
    void work({ signal, onProgress: (progress) => setJob({ task, progress }) }).then((verdict) => {
      running.current = null;
      setJob(verdict && { task, verdict });
      if (verdict && !signal.aborted) (verdict.tone === 'success' ? haptics.success : haptics.error)();
      // A notice of any other tone announces itself.
      if (verdict?.tone === 'warning') AccessibilityInfo.announceForAccessibility(verdict.message);
      return client.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
    });
  };

  return { job, start, cancel: () => running.current?.abort() };
}
