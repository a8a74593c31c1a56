import type { Box, Size } from '@/lib/geometry/box';
import { blobAt, holdBlob } from '@/lib/platform/scratch/scratch-blobs';
import type { Pixels } from '@/types/pixels';

import { pixelRegion } from './images-region';
import { MIME_TYPES, type ImageFormat, type ScratchImage } from './images.types';

export function whiteCanvas({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

export async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await blobAt(uri));
}

/** Draws a region, or the whole, on white through each size in turn. It closes the bitmap. */
export function drawShrunk(
  image: ImageBitmap,
  stepsFor: (size: Size) => Size[],
  region?: Box,
): CanvasRenderingContext2D {
  try {
    const from = region ? pixelRegion(region, image) : { x: 0, y: 0, width: image.width, height: image.height };
    const [first = from, ...rest] = stepsFor(from);
    const start = whiteCanvas(first);
    start.drawImage(image, from.x, from.y, from.width, from.height, 0, 0, first.width, first.height);
    return rest.reduce((larger, size) => {
      const smaller = whiteCanvas(size);
      smaller.drawImage(larger.canvas, 0, 0, size.width, size.height);
      return smaller;
    }, start);
  } finally {
    image.close();
  }
}

export function pixelsOf(context: CanvasRenderingContext2D): Pixels {
  const { width, height, data } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  return { width, height, data };
}

export async function saveCanvas(
  canvas: HTMLCanvasElement,
  format: ImageFormat,
  quality: number,
): Promise<ScratchImage> {
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, MIME_TYPES[format], quality));
  if (!blob) throw new Error('The browser could not encode the image.');
  return { uri: holdBlob(blob), width: canvas.width, height: canvas.height, format };
}
