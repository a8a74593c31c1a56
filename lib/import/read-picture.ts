import { normaliseImage } from '@/lib/platform/images/images';
import type { ScratchImage } from '@/lib/platform/images/images.types';
import { scratch } from '@/lib/platform/scratch/scratch';
import { ImportRefusal } from '@/lib/validations/import-refusal';

import type { InspectedPicture } from './inspect-file';

const JPEG_END = Uint8Array.of(0xff, 0xd9);
/** Any data without a marker in it. */
const JPEG_FILLER = Uint8Array.from({ length: 4096 }, (_, at) => (at * 89) % 251);

async function readWithEnding(jpeg: Uint8Array, ending: Uint8Array[]): Promise<ScratchImage> {
  const uri = await scratch.write(async (append) => [jpeg, ...ending].forEach(append));
  return normaliseImage(uri, 'jpg').finally(() => scratch.remove(uri));
}

/** A decoder passes over what follows a whole picture, but draws what follows a cut one. */
async function readJpegWithoutEnd(uri: string): Promise<ScratchImage> {
  const bytes = await scratch.bytesOf(uri);
  const jpeg = bytes.at(-1) === JPEG_END[0] ? bytes.subarray(0, -1) : bytes;
  const filled = await readWithEnding(jpeg, [JPEG_FILLER, JPEG_END]);
  const expected = await scratch.bytesOf(filled.uri).finally(() => scratch.remove(filled.uri));
  const image = await readWithEnding(jpeg, [JPEG_END]);
  const found = await scratch.bytesOf(image.uri);
  if (found.length === expected.length && found.every((byte, at) => byte === expected[at])) return image;
  scratch.remove(image.uri);
  throw new ImportRefusal('damaged');
}

/** The picture as it will be stored, in a scratch file that the caller removes. */
export function readPicture(uri: string, { format, storedAs, lacksEnd }: InspectedPicture): Promise<ScratchImage> {
  if (lacksEnd) return readJpegWithoutEnd(uri);
  return normaliseImage(uri, storedAs).catch((cause: unknown) => {
    // The file's outline is whole, and not every system has a decoder for these.
    const isNewFormat = format === 'HEIC' || format === 'AVIF';
    throw isNewFormat && cause instanceof ImportRefusal ? new ImportRefusal('noDecoder', { format, cause }) : cause;
  });
}
