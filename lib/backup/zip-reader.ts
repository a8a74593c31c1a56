// fflate's own reader does not suit: it checks no checksum, and finds the end of a streamed entry by searching for
// bytes that an image may hold too. So entries are found by the ZIP's directory, and fflate only unpacks them.
import { Inflate } from 'fflate';

import { lastPlaceOf, textAt, viewOf } from '@/lib/utils/bytes';

import { checksumOf } from './checksum';
import { inSlices, type Pace } from './pacing';

const END = { signature: 'PK\x05\x06', bytes: 22, reach: 22 + 2 ** 16 };
const LISTING = { signature: 'PK\x01\x02', bytes: 46 };
const HEADER_BYTES = 30;
const MOST_DIRECTORY_BYTES = 16 * 2 ** 20;
const DEFLATED = 8;
/** A slice can unpack to a thousand times its size. */
const DEFLATED_SLICE_BYTES = 2048;

type ReadPart = (at: number, length: number) => Promise<Uint8Array>;
type Entry = { isDeflated: boolean; checksum: number; packedBytes: number; bytes: number; at: number };

export type ZipReader = {
  /** With "/" between folders, whichever program wrote them. */
  names: string[];
  sizeOf(name: string): number | undefined;
  /** Rejects if the entry is missing, damaged, or unpacks to more than `mostBytes`. */
  read(name: string, mostBytes: number): Promise<Uint8Array>;
};

function entriesIn(directory: Uint8Array): Map<string, Entry> {
  const entries = new Map<string, Entry>();
  const view = viewOf(directory);
  for (let at = 0; at + LISTING.bytes <= directory.length && textAt(directory, at, 4) === LISTING.signature;) {
    const short = (offset: number): number => view.getUint16(at + offset, true);
    const long = (offset: number): number => view.getUint32(at + offset, true);
    entries.set(textAt(directory, at + LISTING.bytes, Math.min(short(28), 1024)).replaceAll('\\', '/'), {
      isDeflated: short(10) === DEFLATED,
      checksum: long(16),
      packedBytes: long(20),
      bytes: long(24),
      at: long(42),
    });
    at += LISTING.bytes + short(28) + short(30) + short(32);
  }
  return entries;
}

/** The app deflates nothing, but a backup may have been unpacked and zipped again. */
async function inflate(packed: Uint8Array, length: number, pace: Pace): Promise<Uint8Array> {
  const bytes = new Uint8Array(length);
  let filled = 0;
  const inflater = new Inflate((piece) => {
    // This throws as soon as the entry passes its stated length.
    bytes.set(piece, filled);
    filled += piece.length;
  });
  await inSlices(packed, pace, (slice, isLast) => inflater.push(slice, isLast), DEFLATED_SLICE_BYTES);
  return bytes;
}

/** Null if the file does not end as a ZIP does. */
export async function zipReader(readPart: ReadPart, fileBytes: number, pace: Pace): Promise<ZipReader | null> {
  const tail = await readPart(Math.max(0, fileBytes - END.reach), END.reach);
  const end = lastPlaceOf(tail, END.signature);
  if (end < 0 || end + END.bytes > tail.length) return null;
  const [directoryBytes, directoryAt] = [12, 16].map((offset) => viewOf(tail).getUint32(end + offset, true));
  const entries = entriesIn(await readPart(directoryAt, Math.min(directoryBytes, MOST_DIRECTORY_BYTES)));
  // In a file that is cut short, an image's bytes may look like the end.
  if (!entries.size && end + END.bytes < tail.length) return null;

  return {
    names: [...entries.keys()],
    sizeOf: (name) => entries.get(name)?.bytes,

    async read(name, mostBytes) {
      const entry = entries.get(name);
      if (!entry) throw new Error('The entry is missing.');
      if (Math.max(entry.bytes, entry.packedBytes) > mostBytes) throw new Error('The entry is too large.');
      const header = viewOf(await readPart(entry.at, HEADER_BYTES));
      const start = entry.at + HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
      const packed = await readPart(start, entry.packedBytes);
      const bytes = entry.isDeflated ? await inflate(packed, entry.bytes, pace) : packed;
      if ((await checksumOf(bytes, pace)) !== entry.checksum) throw new Error('The entry is damaged.');
      return bytes;
    },
  };
}
