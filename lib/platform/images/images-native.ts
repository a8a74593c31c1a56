import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Box, Size } from '@/lib/geometry/box';
import { scratch } from '@/lib/platform/scratch/scratch';
import type { Pixels } from '@/types/pixels';

import { pixelRegion } from './images-region';
import type { ImageFormat, NativeBitmap, ScratchImage } from './images.types';

type Source = string | NativeBitmap;
type Change = { region?: Box; steps?: Size[] };

/** A bitmap, cropped and then resized through each step. */
export async function renderBitmap(source: Source, { region, steps = [] }: Change): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (region) context.crop({ originX: region.x, originY: region.y, width: region.width, height: region.height });
    for (const size of steps) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Lends `work` such a bitmap, and frees its memory straight after. */
export async function withBitmap<Result>(
  source: Source,
  change: Change,
  work: (bitmap: ImageRef) => Promise<Result>,
): Promise<Result> {
  const bitmap = await renderBitmap(source, change);
  try {
    return await work(bitmap);
  } finally {
    bitmap.release();
  }
}

/** Android loads a GIF, an AVIF or any animation as a drawable with no bitmap, and says so only by refusing it here. */
export function holdsBitmap(image: NativeBitmap): boolean {
  try {
    ImageManipulator.manipulate(image).release();
    return true;
  } catch {
    return false;
  }
}

/** The same for a region, or the whole, of a file whose size is not yet known. */
export function withShrunk<Result>(
  uri: string,
  { region, stepsFor }: { region?: Box; stepsFor: (size: Size) => Size[] },
  work: (bitmap: ImageRef) => Promise<Result>,
): Promise<Result> {
  return withBitmap(uri, {}, (whole) => {
    const part = region && pixelRegion(region, whole);
    return withBitmap(whole, { region: part, steps: stepsFor(part ?? whole) }, work);
  });
}

export async function saveBitmap(bitmap: ImageRef, format: ImageFormat, quality = 1): Promise<ScratchImage> {
  const options = { format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: quality };
  const { uri, width, height } = await bitmap.saveAsync(options);
  return { uri, width, height, format };
}

/** A PNG file is the only way that a phone's bitmap reaches JavaScript. */
export async function pixelsOf(bitmap: ImageRef): Promise<Pixels> {
  const { uri } = await saveBitmap(bitmap, 'png');
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- run on first use, not at start-up
    const { decodePng } = require('./pixels-png') as typeof import('./pixels-png');
    return decodePng(await scratch.bytesOf(uri));
  } finally {
    scratch.remove(uri);
  }
}
