import { shrinkSteps } from '@/lib/detect/working-size';

import { decodeImage, drawShrunk, pixelsOf } from './images-canvas';
import type { ReadPixels } from './pixels.types';

export const readPixels: ReadPixels = async (imageUri, region) =>
  pixelsOf(drawShrunk(await decodeImage(imageUri), shrinkSteps, region));
