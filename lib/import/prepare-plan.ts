import { LIMITS } from '@/lib/constants/limits';
import { normaliseImage, thumbnailOf } from '@/lib/platform/images';
import type { ScratchImage } from '@/lib/platform/images.types';
import { scratch } from '@/lib/platform/scratch';
import type { NewPlan } from '@/lib/storage/project-store';
import { Refusal, refuseAs } from '@/lib/utils/refusal';

import { inspectFile, type PlanFormat } from './inspect-file';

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

export async function formatOfFile(uri: string): Promise<PlanFormat> {
  const size = await scratch.sizeOf(uri);
  if (size === 0) throw new Refusal('empty');
  if (size > LIMITS.fileBytes) throw new Refusal('tooLarge');
  return inspectFile(await scratch.bytesOf(uri));
}

export function readImage(uri: string, format: Exclude<PlanFormat, 'pdf'>, signal: AbortSignal): Promise<ScratchImage> {
  return normaliseImage(uri, format === 'png' ? 'png' : 'jpg', signal).catch((cause: unknown) => {
    // The file's outline is whole, so what is missing is most likely a decoder.
    throw format === 'heic' && cause instanceof Refusal ? new Refusal('heicUnsupported', { cause }) : cause;
  });
}

/** Its files last until the signal aborts. */
export async function preparePlan(
  image: ScratchImage,
  pdfPage: number | null,
  signal: AbortSignal,
): Promise<PreparedPlan> {
  holdFileUntil(signal, image);
  const thumbnail = holdFileUntil(signal, await thumbnailOf(image.uri));
  // On a full disk, Android's encoder reports success and leaves half a file.
  for (const { uri } of [image, thumbnail]) await scratch.bytesOf(uri).then(inspectFile).catch(refuseAs('failed'));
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
