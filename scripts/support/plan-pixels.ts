import sharp, { type Sharp } from 'sharp';

import { shrinkSteps } from '@/lib/detect/working-size';
import type { Pixels, PlanPixels } from '@/types/pixels';

const imageOf = ({ data, width, height }: Pixels): Sharp => sharp(data, { raw: { width, height, channels: 4 } });

async function pixelsOf(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** An image file, upright and over white, whose regions are shrunk by the same steps as on a phone. */
export async function planPixelsOf(image: string | Buffer): Promise<PlanPixels> {
  const whole = await pixelsOf(
    sharp(image).autoOrient().flatten({ background: 'white' }).toColourspace('srgb').ensureAlpha(),
  );
  return {
    page: { width: whole.width, height: whole.height },
    async read({ x, y, width, height }) {
      let pixels = await pixelsOf(imageOf(whole).extract({ left: x, top: y, width, height }));
      for (const size of shrinkSteps(pixels)) {
        pixels = await pixelsOf(imageOf(pixels).resize({ ...size, fit: 'fill', kernel: 'linear' }));
      }
      return pixels;
    },
  };
}
