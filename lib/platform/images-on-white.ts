import type { File } from 'expo-file-system';
import type { ImageRef } from 'expo-image-manipulator';

import type { Size } from '@/lib/geometry/box';
import { halvingSteps } from '@/lib/geometry/halving';
import type { Pixels } from '@/types/pixels';

import { pixelsOf, saveBitmap, withBitmap } from './images-native';
import { THUMBNAIL_SIDE, type ScratchImage } from './images.types';
import { scratch } from './scratch';
import { newScratchFile } from './scratch-folder';

// The manipulator cannot draw a background, and Android's JPEG turns transparency black. So the pixels are
// laid on white here and handed back as a BMP, which both systems read and which takes no time to encode.

/** Few enough to decode without freezing the screen. */
const STRIP_PIXELS = 256 * 1024;
const BMP_HEADER_BYTES = 54;

const bmpRowBytes = (width: number): number => Math.ceil((width * 3) / 4) * 4;

function bmpHeader({ width, height }: Size): Uint8Array {
  const header = new DataView(new ArrayBuffer(BMP_HEADER_BYTES));
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, BMP_HEADER_BYTES + bmpRowBytes(width) * height, true);
  header.setUint32(10, BMP_HEADER_BYTES, true); // where the rows start
  header.setUint32(14, 40, true); // the length of the rest of this header
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // planes
  header.setUint16(28, 24, true); // bits a pixel
  return new Uint8Array(header.buffer);
}

/** Bottom row first, and blue, green, red. */
function bmpRowsOnWhite({ width, height, data }: Pixels): Uint8Array {
  const rowBytes = bmpRowBytes(width);
  const rows = new Uint8Array(rowBytes * height).fill(255);
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0, to = (height - 1 - y) * rowBytes; x < width; x++, from += 4, to += 3) {
      const alpha = data[from + 3];
      if (alpha === 0) continue;
      const opacity = alpha / 255;
      const paper = 255.5 - alpha;
      rows[to] = data[from + 2] * opacity + paper;
      rows[to + 1] = data[from + 1] * opacity + paper;
      rows[to + 2] = data[from] * opacity + paper;
    }
  }
  return rows;
}

/** Most PNGs with an alpha channel, screenshots among them, use none of it. A thumbnail tells quickly. */
export async function hasTransparency(bitmap: ImageRef): Promise<boolean> {
  const { data } = await withBitmap(bitmap, { steps: halvingSteps(bitmap, THUMBNAIL_SIDE) }, pixelsOf);
  for (let at = 3; at < data.length; at += 4) if (data[at] < 255) return true;
  return false;
}

async function writeBmp(file: File, bitmap: ImageRef, signal: AbortSignal): Promise<void> {
  const { width, height } = bitmap;
  const stripRows = Math.ceil(STRIP_PIXELS / width);
  // Through a handle, because appending with `write` crashes iOS when the disk is full.
  file.create();
  const handle = file.open();
  try {
    handle.writeBytes(bmpHeader({ width, height }));
    for (let bottom = height; bottom > 0; bottom -= stripRows) {
      if (signal.aborted) throw new Error('Cancelled');
      const y = Math.max(0, bottom - stripRows);
      const strip = await withBitmap(bitmap, { region: { x: 0, y, width, height: bottom - y } }, pixelsOf);
      handle.writeBytes(bmpRowsOnWhite(strip));
    }
  } finally {
    handle.close();
  }
}

export async function saveOnWhite(bitmap: ImageRef, signal: AbortSignal): Promise<ScratchImage> {
  const bmp = newScratchFile();
  try {
    await writeBmp(bmp, bitmap, signal);
    return await withBitmap(bmp.uri, {}, (opaque) => saveBitmap(opaque, 'png'));
  } finally {
    scratch.remove(bmp.uri);
  }
}
