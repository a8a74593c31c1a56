import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import { LIMITS } from '@/lib/constants/limits';
import { halvingSteps } from '@/lib/geometry/halving';
import { refuseAs } from '@/lib/utils/refusal';

import { saveBitmap, withBitmap, withShrunk } from './images-native';
import { hasTransparency, saveOnWhite } from './images-on-white';
import { JPEG_QUALITY, THUMBNAIL_SIDE, type Images } from './images.types';
import { scratch } from './scratch';

export const normaliseImage: Images['normaliseImage'] = async (uri, format, signal) => {
  try {
    // The manipulator alone would decode at full size, which is 432 MB for a 108 MP photo.
    const limit = { maxWidth: LIMITS.planSidePx, maxHeight: LIMITS.planSidePx };
    const image = await Image.loadAsync(uri, limit).catch(refuseAs('damaged'));
    return await withBitmap(image, {}, async (bitmap) =>
      format === 'png' && (await hasTransparency(bitmap))
        ? saveOnWhite(bitmap, signal)
        : saveBitmap(bitmap, format, JPEG_QUALITY.plan),
    ).finally(() => image.release());
  } finally {
    // Loading leaves a copy of the user's photo there.
    await Image.clearDiskCache();
  }
};

export const thumbnailOf: Images['thumbnailOf'] = (imageUri) =>
  withShrunk(imageUri, { stepsFor: (size) => halvingSteps(size, THUMBNAIL_SIDE) }, (bitmap) =>
    saveBitmap(bitmap, 'jpg', JPEG_QUALITY.thumbnail),
  );

export const reportImage: Images['reportImage'] = async (imageUri, region, maxSide) => {
  const { uri } = await withShrunk(imageUri, { region, stepsFor: (size) => halvingSteps(size, maxSide) }, (bitmap) =>
    saveBitmap(bitmap, 'jpg', JPEG_QUALITY.report),
  );
  try {
    return `data:image/jpeg;base64,${await new File(uri).base64()}`;
  } finally {
    scratch.remove(uri);
  }
};
