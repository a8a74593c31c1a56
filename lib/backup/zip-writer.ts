import { Zip, ZipPassThrough } from 'fflate';

import { BackupError } from './backup-format';
import { inSlices, type Pace } from './pacing';

/** What a ZIP can address without its 64-bit extension, which fflate does not write. */
const MOST = { bytes: 2 ** 32 - 1, entries: 2 ** 16 - 1 };

export type ZipWriter = { add(name: string, bytes: Uint8Array): Promise<void>; end(): void };

/** Entries are stored as they are, since the images are compressed already. */
export function zipWriter(append: (bytes: Uint8Array) => void, pace: Pace): ZipWriter {
  const written = { bytes: 0, entries: 0 };
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    if ((written.bytes += piece.length) > MOST.bytes || written.entries > MOST.entries)
      throw new BackupError('tooLarge');
    append(piece);
  });
  return {
    async add(name, bytes) {
      const entry = new ZipPassThrough(name);
      written.entries++;
      zip.add(entry);
      await inSlices(bytes, pace, (slice, isLast) => entry.push(slice, isLast));
    },
    end: () => zip.end(),
  };
}
