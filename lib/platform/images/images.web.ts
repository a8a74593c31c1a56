import { LIMITS } from '@/lib/constants/limits';
import { halvingSteps } from '@/lib/geometry/halving';
import { refuseAs } from '@/lib/validations/import-refusal';

import { decodeImage, drawShrunk, pixelsOf, saveCanvas } from './images-canvas';
import { JPEG_QUALITY, THUMBNAIL_SIDE, type Images } from './images.types';

export const normaliseImage: Images['normaliseImage'] = async (uri, format) => {
  const image = await decodeImage(uri).catch(refuseAs('damaged'));
  const { canvas } = drawShrunk(image, (size) => halvingSteps(size, LIMITS.planSidePx));
  return saveCanvas(canvas, format, JPEG_QUALITY.plan);
};

export const thumbnailOf: Images['thumbnailOf'] = async (imageUri) => {
  const { canvas } = drawShrunk(await decodeImage(imageUri), (size) => halvingSteps(size, THUMBNAIL_SIDE));
  return saveCanvas(canvas, 'jpg', JPEG_QUALITY.thumbnail);
};

export const overviewOf: Images['overviewOf'] = async (imageUri, maxSide) =>
  pixelsOf(drawShrunk(await decodeImage(imageUri), (size) => halvingSteps(size, maxSide)));

export const reportImage: Images['reportImage'] = async (imageUri, region, maxSide) => {
  const { canvas } = drawShrunk(await decodeImage(imageUri), (size) => halvingSteps(size, maxSide), region);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY.report);
};
