import type { ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { renderBitmap, withBitmap } from '@/lib/platform/images/images-native';

import type { HalvedCopies } from './halved-copies.types';

/** Enough for the largest plan on the smallest screen. */
const HALVINGS = 3;

const halve = (bitmap: ImageRef): Promise<ImageRef> =>
  renderBitmap(bitmap, { steps: [{ width: Math.ceil(bitmap.width / 2), height: Math.ceil(bitmap.height / 2) }] });

export const halvedCopies: HalvedCopies = {
  areNeeded: Platform.OS === 'android',

  async of(imageUri) {
    const copies = [await withBitmap(imageUri, {}, halve)];
    while (copies.length < HALVINGS) copies.push(await halve(copies[copies.length - 1]));
    return copies;
  },
};
