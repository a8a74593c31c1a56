// The manipulator cannot draw a background, and laying a whole plan on white in JavaScript takes many seconds. So a
// phone stores a transparent plan as it is, shows it over white, and lays only small copies of it on white.
import type { ImageRef } from 'expo-image-manipulator';

import { halvingSteps } from '@/lib/geometry/halving';
import { scratch } from '@/lib/platform/scratch/scratch';
import type { Pixels } from '@/types/pixels';

import { pixelsOf, withBitmap } from './images-native';
import { THUMBNAIL_SIDE } from './images.types';

const BMP_HEADER_BYTES = 54;

function isOpaque({ data }: Pixels): boolean {
  for (let at = 3; at < data.length; at += 4) if (data[at] < 255) return false;
  return true;
}

/** Most PNGs with an alpha channel, screenshots among them, use none of it. A thumbnail tells quickly. */
export async function hasTransparency(bitmap: ImageRef): Promise<boolean> {
  return !isOpaque(await withBitmap(bitmap, { steps: halvingSteps(bitmap, THUMBNAIL_SIDE) }, pixelsOf));
}

export async function pixelsOnWhite(bitmap: ImageRef): Promise<Pixels> {
  const pixels = await pixelsOf(bitmap);
  const { data } = pixels;
  for (let at = 0; at < data.length; at += 4) {
    const alpha = data[at + 3];
    if (alpha === 255) continue;
    for (let to = at; to < at + 3; to++) data[to] = (data[to] * alpha) / 255 + 255.5 - alpha;
    data[at + 3] = 255;
  }
  return pixels;
}

/** Both systems read a BMP, and it takes no time to encode: bottom row first, and blue, green, red. */
function bmpOf({ width, height, data }: Pixels): Uint8Array {
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  const bmp = new Uint8Array(BMP_HEADER_BYTES + rowBytes * height);
  const header = new DataView(bmp.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true); // where the rows start
  header.setUint32(14, 40, true); // the length of the rest of this header
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 24, true); // bits a pixel
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0, to = bmp.length - (y + 1) * rowBytes; x < width; x++, from += 4, to += 3) {
      bmp[to] = data[from + 2];
      bmp[to + 1] = data[from + 1];
      bmp[to + 2] = data[from];
    }
  }
  return bmp;
}

/** Lends `work` an opaque copy of a small bitmap, since Android's JPEG turns transparency black. */
export async function withOpaque<Result>(
  bitmap: ImageRef,
  work: (opaque: ImageRef) => Promise<Result>,
): Promise<Result> {
  const bmp = bmpOf(await pixelsOnWhite(bitmap));
  const uri = await scratch.write(async (append) => append(bmp));
  return withBitmap(uri, {}, work).finally(() => scratch.remove(uri));
}
