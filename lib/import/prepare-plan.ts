import { LIMITS } from '@/lib/constants/limits';
import { thumbnailOf } from '@/lib/platform/images/images';
import type { ScratchImage } from '@/lib/platform/images/images.types';
import { scratch } from '@/lib/platform/scratch/scratch';
import type { NewPlan } from '@/lib/storage/project-store';
import { ImportRefusal, refuseAs } from '@/lib/validations/import-refusal';

import { endsAsBackup, formatOf, HEAD_BYTES, startsAsBackup, TAIL_BYTES } from './file-format';
import { inspectFile, inspectStoredImage } from './inspect-file';
import { isBlank } from './is-blank';

export type PreparedPlan = Omit<NewPlan, 'name' | 'labelLang'>;

/** Keeps a thing until the signal aborts. Native work cannot be stopped, so what arrives late is released at once. */
export function holdUntil<Thing>(signal: AbortSignal, thing: Thing, release: (thing: Thing) => void): Thing {
  if (signal.aborted) {
    release(thing);
    throw new Error('Cancelled');
  }
  signal.addEventListener('abort', () => release(thing));
  return thing;
}

export function holdFileUntil<File extends { uri: string }>(signal: AbortSignal, file: File): File {
  return holdUntil(signal, file, ({ uri }) => scratch.remove(uri));
}

export async function inspectPicked(uri: string): Promise<ReturnType<typeof inspectFile> | 'backup'> {
  const size = await scratch.sizeOf(uri);
  if (size === 0) throw new ImportRefusal('empty');
  const head = await scratch.bytesOf(uri, { at: 0, length: HEAD_BYTES });
  const tail = await scratch.bytesOf(uri, { at: Math.max(0, size - TAIL_BYTES), length: TAIL_BYTES });
  if (startsAsBackup(head) || endsAsBackup(tail)) return 'backup';
  // A smaller copy is no help if the format cannot be read.
  formatOf(head);
  if (size > LIMITS.fileBytes) throw new ImportRefusal('tooLarge');
  return inspectFile(await scratch.bytesOf(uri));
}

/** Its files last until the signal aborts. */
export async function preparePlan(
  image: ScratchImage,
  pdfPage: number | null,
  signal: AbortSignal,
): Promise<PreparedPlan> {
  holdFileUntil(signal, image);
  if (Math.min(image.width, image.height) < LIMITS.leastPlanSidePx) throw new ImportRefusal('tooFewPixels');
  const thumbnail = holdFileUntil(signal, await thumbnailOf(image.uri));
  // On a full disk, Android's encoder reports success and leaves half a file.
  for (const { uri } of [image, thumbnail])
    await scratch.bytesOf(uri).then(inspectStoredImage).catch(refuseAs('failed'));
  if (await isBlank(image.uri, thumbnail.uri)) throw new ImportRefusal(pdfPage === null ? 'blankImage' : 'blankPage');
  return {
    sourceType: pdfPage === null ? 'image' : 'pdf',
    pdfPage,
    planWidthPx: image.width,
    planHeightPx: image.height,
    imageFormat: image.format,
    scratchImageUri: image.uri,
    scratchThumbnailUri: thumbnail.uri,
  };
}
