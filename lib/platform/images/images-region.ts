import type { Box, Size } from '@/lib/geometry/box';

/** The region on whole pixels. Cutting it to the image would shift what is drawn over it, so that is an error. */
export function pixelRegion(region: Box, image: Size): Box {
  const x = Math.round(region.x);
  const y = Math.round(region.y);
  const right = Math.round(region.x + region.width);
  const bottom = Math.round(region.y + region.height);
  if (!(x >= 0 && y >= 0 && x < right && y < bottom && right <= image.width && bottom <= image.height)) {
    throw new RangeError('The region is not inside the image.');
  }
  return { x, y, width: right - x, height: bottom - y };
}
