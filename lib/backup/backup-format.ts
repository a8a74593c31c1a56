import { z } from 'zod';

import { BACKUP_FOLDER } from '@/lib/constants/app-folder';
import { LIMITS } from '@/lib/constants/limits';
import type { Files } from '@/lib/platform/files/files.types';
import type { Scratch } from '@/lib/platform/scratch/scratch.types';
import type { ProjectStore } from '@/lib/storage/project-store';

export const BACKUP_VERSION = 1;

export const MANIFEST = `${BACKUP_FOLDER}/manifest.json`;

/** In bytes, unpacked. A record's limit is the store's, at three bytes a character. */
export const MOST_BYTES = { image: LIMITS.fileBytes, record: 5_400_000, manifest: 8_000_000 } as const;

/** Its names serve only to find entries. Null is a picture that was missing from the device. */
const planEntriesSchema = z.object({
  id: z.string(),
  record: z.string(),
  image: z.string().nullable(),
  thumbnail: z.string().nullable(),
});

export const manifestSchema = z.object({
  backupVersion: z.int().positive(),
  createdAt: z.iso.datetime(),
  preferences: z.unknown(),
  plans: z.array(planEntriesSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type PlanEntries = z.infer<typeof planEntriesSchema>;

type BackupFault = 'notABackup' | 'jsonReport' | 'cutShort' | 'damaged' | 'tooNew' | 'tooLarge';

export class BackupError extends Error {
  constructor(
    readonly fault: BackupFault,
    options?: ErrorOptions,
  ) {
    super(fault, options);
  }
}

export type Device = { projects: ProjectStore; files: Files; scratch: Scratch };

export type Progress = { done: number; total: number };

/** Aborting stops the work at its next pause. */
export type Watcher = { signal: AbortSignal; onProgress(progress: Progress): void };
