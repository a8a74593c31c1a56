import sharp from 'sharp';

import { shrinkSteps } from '@/lib/detect/working-size';
import type { Size } from '@/lib/geometry/box';
import type { Pixels } from '@/types/pixels';

/** An image, upright and over white, shrunk to the detector's working size by the same steps as on a phone. */
export async function readWorkingPixels(image: string | Buffer): Promise<{ pixels: Pixels; original: Size }> {
  const upright = sharp(image).autoOrient().flatten({ background: 'white' }).toColourspace('srgb').ensureAlpha();
  const { data, info } = await upright.raw().toBuffer({ resolveWithObject: true });
  const original = { width: info.width, height: info.height };
  let pixels: Pixels = { ...original, data };
  for (const size of shrinkSteps(original)) {
    const larger = sharp(pixels.data, { raw: { width: pixels.width, height: pixels.height, channels: 4 } });
    pixels = {
      ...size,
      data: await larger
        .resize({ ...size, fit: 'fill', kernel: 'linear' })
        .raw()
        .toBuffer(),
    };
  }
  return { pixels, original };
}
