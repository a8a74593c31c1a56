import { shrinkSteps } from '@/lib/detect/working-size';

import { decodeImage, drawShrunk } from './images-canvas';
import type { ReadPixels } from './pixels.types';

export const readPixels: ReadPixels = async (imageUri, region) => {
  const context = drawShrunk(await decodeImage(imageUri), shrinkSteps, region);
  const { width, height, data } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  return { width, height, data };
};
