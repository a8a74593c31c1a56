import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import type { ImageRef } from 'expo-image-manipulator';

import { LIMITS } from '@/lib/constants/limits';
import { halvingSteps } from '@/lib/geometry/halving';
import { scratch } from '@/lib/platform/scratch/scratch';
import { refuseAs } from '@/lib/validations/import-refusal';

import { holdsBitmap, saveBitmap, withBitmap, withShrunk } from './images-native';
import { hasTransparency, pixelsOnWhite, withOpaque } from './images-on-white';
import { JPEG_QUALITY, MIME_TYPES, THUMBNAIL_SIDE, type Images, type ScratchImage } from './images.types';

const mayBeTransparent = (imageUri: string): boolean => imageUri.endsWith('.png');

export const normaliseImage: Images['normaliseImage'] = async (uri, format) => {
  const side = LIMITS.planSidePx;
  const save = (bitmap: ImageRef): Promise<ScratchImage> => saveBitmap(bitmap, format, JPEG_QUALITY.plan);
  try {
    // The manipulator alone would decode at full size, which is 432 MB for a 108 MP photo.
    const image = await Image.loadAsync(uri, { maxWidth: side, maxHeight: side }).catch(refuseAs('damaged'));
    const saving = holdsBitmap(image)
      ? withBitmap(image, {}, save)
      : withShrunk(uri, { stepsFor: (size) => halvingSteps(size, side) }, save);
    return await saving.finally(() => image.release());
  } finally {
    // Loading leaves a copy of the user's photo there.
    await Image.clearDiskCache();
  }
};

export const thumbnailOf: Images['thumbnailOf'] = (imageUri) => {
  const save = (bitmap: ImageRef): Promise<ScratchImage> => saveBitmap(bitmap, 'jpg', JPEG_QUALITY.thumbnail);
  return withShrunk(imageUri, { stepsFor: (size) => halvingSteps(size, THUMBNAIL_SIDE) }, (bitmap) =>
    mayBeTransparent(imageUri) ? withOpaque(bitmap, save) : save(bitmap),
  );
};

export const overviewOf: Images['overviewOf'] = (imageUri, maxSide) =>
  withShrunk(imageUri, { stepsFor: (size) => halvingSteps(size, maxSide) }, pixelsOnWhite);

export const reportImage: Images['reportImage'] = async (imageUri, region, maxSide) => {
  const { uri, format } = await withShrunk(
    imageUri,
    { region, stepsFor: (size) => halvingSteps(size, maxSide) },
    async (bitmap) => {
      const isTransparent = mayBeTransparent(imageUri) && (await hasTransparency(bitmap));
      return saveBitmap(bitmap, isTransparent ? 'png' : 'jpg', JPEG_QUALITY.report);
    },
  );
  try {
    return `data:${MIME_TYPES[format]};base64,${await new File(uri).base64()}`;
  } finally {
    scratch.remove(uri);
  }
};
