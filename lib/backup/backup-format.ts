import { z } from 'zod';

import { LIMITS } from '@/lib/constants/limits';
import type { Files } from '@/lib/platform/files.types';
import type { Scratch } from '@/lib/platform/scratch.types';
import type { ProjectStore } from '@/lib/storage/project-store';
import { textAt } from '@/lib/utils/bytes';

export const BACKUP_VERSION = 1;

/** Every entry lies in it, so that a backup is known by its first bytes even when its end is cut off. */
export const BACKUP_FOLDER = 'vastu-backup';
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

export type BackupFault = 'notABackup' | 'jsonReport' | 'cutShort' | 'damaged' | 'tooNew' | 'tooLarge';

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

export const startsAsBackup = (head: Uint8Array): boolean =>
  textAt(head, 0, 4) === 'PK\x03\x04' && textAt(head, 30, BACKUP_FOLDER.length + 1) === `${BACKUP_FOLDER}/`;
