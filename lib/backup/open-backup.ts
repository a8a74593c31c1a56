import { strFromU8 } from 'fflate';

import { BACKUP_FOLDER } from '@/lib/constants/app-folder';
import { HEAD_BYTES, isJsonReport, startsAsBackup } from '@/lib/import/file-format';
import type { Scratch } from '@/lib/platform/scratch/scratch.types';
import { extensionOf } from '@/lib/storage/project-files';
import type { RestoredImages } from '@/lib/storage/project-store';
import { decodeRecord } from '@/lib/storage/record-format';
import type { Project } from '@/types/project';

import {
  BACKUP_VERSION,
  BackupError,
  MANIFEST,
  manifestSchema,
  MOST_BYTES,
  type Manifest,
  type PlanEntries,
} from './backup-format';
import { checkImage, type CheckedImage } from './check-image';
import type { Pace } from './pacing';
import { zipReader, type ZipReader } from './zip-reader';

/** Each read gives its fault in place of what cannot be restored, and rejects only if the work is cancelled. */
export type OpenBackup = {
  manifest: Manifest;
  /** Undefined if the backup lacks the image. */
  imageBytesOf(plan: PlanEntries): number | undefined;
  projectOf(plan: PlanEntries): Promise<Project | 'corrupt' | 'too-new'>;
  imagesOf(plan: PlanEntries, project: Project): Promise<RestoredImages | 'corrupt'>;
};

type Entries = Omit<ZipReader, 'names'>;

/** The entries by the names that the app gave them. Unpacked and zipped again, they may lie in any folder, or none. */
function entriesOfBackup({ names, sizeOf, read }: ZipReader): Entries | null {
  const folders = names.flatMap((name) => /^(.*\/)?manifest\.json$/.exec(name)?.slice(1) ?? []);
  const isOurs = (folder: string): boolean =>
    folder.endsWith(`${BACKUP_FOLDER}/`) || names.some((name) => name.startsWith(`${folder}plans/`));
  const found = folders.map((folder = '') => folder).find(isOurs);
  if (found === undefined) return null;
  const inFile = (name: string): string => name.replace(`${BACKUP_FOLDER}/`, () => found);
  return { sizeOf: (name) => sizeOf(inFile(name)), read: (name, mostBytes) => read(inFile(name), mostBytes) };
}

async function readManifest(zip: Entries): Promise<Manifest> {
  try {
    const json: unknown = JSON.parse(strFromU8(await zip.read(MANIFEST, MOST_BYTES.manifest)));
    const { backupVersion } = manifestSchema.pick({ backupVersion: true }).parse(json);
    if (backupVersion > BACKUP_VERSION) throw new BackupError('tooNew');
    return manifestSchema.parse(json);
  } catch (cause) {
    throw cause instanceof BackupError ? cause : new BackupError('damaged', { cause });
  }
}

const readImage = (zip: Entries, name: string): Promise<CheckedImage> =>
  zip.read(name, MOST_BYTES.image).then(checkImage);

/** Rejects with a BackupError that says why the file cannot be restored. */
export async function openBackup(scratch: Scratch, uri: string, pace: Pace): Promise<OpenBackup> {
  const readPart = (at: number, length: number): Promise<Uint8Array> => scratch.bytesOf(uri, { at, length });
  const anyZip = await zipReader(readPart, await scratch.sizeOf(uri), pace);
  const zip = anyZip && entriesOfBackup(anyZip);
  if (!zip) {
    const head = await readPart(0, HEAD_BYTES);
    if (startsAsBackup(head)) throw new BackupError(anyZip ? 'damaged' : 'cutShort');
    throw new BackupError(isJsonReport(head) ? 'jsonReport' : 'notABackup');
  }
  const orElse =
    <Fallback>(fallback: Fallback) =>
    async (): Promise<Fallback> => {
      await pace();
      return fallback;
    };

  return {
    manifest: await readManifest(zip),
    imageBytesOf: ({ image }) => (image === null ? undefined : zip.sizeOf(image)),

    async projectOf({ id, record }) {
      const text = await zip.read(record, MOST_BYTES.record).then(strFromU8, orElse(''));
      const decoded = decodeRecord(id, text);
      return typeof decoded === 'string' ? decoded : decoded.project;
    },

    async imagesOf({ image, thumbnail }, { planFileUri }) {
      const plan = image === null ? null : await readImage(zip, image).catch(orElse('corrupt' as const));
      if (plan === 'corrupt') return plan;
      // The plan itself can stand in for a thumbnail.
      const small = (thumbnail !== null && (await readImage(zip, thumbnail).catch(orElse(null)))) || plan;
      const format = plan?.format ?? (extensionOf(planFileUri) === 'png' ? 'png' : 'jpg');
      return { format, plan: plan?.bytes ?? null, thumbnail: small?.bytes ?? null };
    },
  };
}
