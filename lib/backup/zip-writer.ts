import { Zip, type ZipInputFile } from 'fflate';

import { BackupError } from './backup-format';
import { checksumOf } from './checksum';
import type { Pace } from './pacing';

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
      const entry: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: await checksumOf(bytes, pace),
        compression: 0,
      };
      written.entries++;
      zip.add(entry);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
    },
    end: () => zip.end(),
  };
}
