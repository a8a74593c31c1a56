import { Directory, File, Paths } from 'expo-file-system';

export const SCRATCH_FOLDER = 'import';

let made = 0;

/** A place for a new file on a phone. Its name is ASCII, and never one that an image cache has seen. */
export function newScratchFile(): File {
  const folder = new Directory(Paths.cache, SCRATCH_FOLDER);
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, `${Date.now()}-${made++}`);
}

/** What cannot be removed now is left for the next sweep, and must not fail the work that is done. */
export function removeIfPossible(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {}
}
