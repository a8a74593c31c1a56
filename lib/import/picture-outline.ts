// Decoders draw a cut-off file with a grey or blank end rather than fail, and only find that an image is too
// large once they have the memory for it. So each format's outline is read here first.
import type { Size } from '@/lib/geometry/box';
import type { ImageFormat } from '@/lib/platform/images/images.types';
import { lastPlaceOf, textAt, viewOf } from '@/lib/utils/bytes';
import { ImportRefusal } from '@/lib/validations/import-refusal';

import type { PictureFormat } from './file-format';

export type PictureOutline = Size & {
  /** PNG for what is lossless, or may be transparent. */
  storedAs: ImageFormat;
  /** A JPEG without its end marker, which only a decoder can tell from one that was cut short. */
  lacksEnd?: boolean;
};

type ReadOutline = (bytes: Uint8Array, view: DataView) => PictureOutline;

const JPEG = { marker: 0xff, startOfScan: 0xda, endOfImage: '\xff\xd9' } as const;
const JPEG_FRAMES = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];
const GIF = { extension: 0x21, image: 0x2c } as const;

function need(isWhole: boolean): void {
  if (!isWhole) throw new ImportRefusal('damaged');
}

const jpegOutline: ReadOutline = (bytes, view) => {
  let size = { width: 0, height: 0 };
  // Segments are stepped over, not searched: one of them may hold a preview that is itself a JPEG.
  let at = 2;
  while (bytes[at] !== JPEG.marker || bytes[at + 1] !== JPEG.startOfScan) {
    need(at + 9 <= bytes.length);
    const isPadding = bytes[at] !== JPEG.marker || bytes[at + 1] === JPEG.marker;
    if (!isPadding && JPEG_FRAMES.includes(bytes[at + 1])) {
      size = { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
    }
    at = isPadding ? bytes.indexOf(JPEG.marker, at + 1) : at + 2 + view.getUint16(at + 2);
    need(at > 0);
  }
  return { ...size, storedAs: 'jpg', lacksEnd: lastPlaceOf(bytes, JPEG.endOfImage) < at };
};

const pngOutline: ReadOutline = (bytes, view) => {
  need(bytes.length >= 24);
  for (let at = 8; textAt(bytes, at + 4, 4) !== 'IEND'; at += 12 + view.getUint32(at)) need(at + 12 <= bytes.length);
  return { width: view.getUint32(16), height: view.getUint32(20), storedAs: 'png' };
};

const webpOutline: ReadOutline = (bytes, view) => {
  // The stated length may count a byte of padding that is not there.
  need(bytes.length >= 31 && view.getUint32(4, true) + 7 <= bytes.length);
  const bits = (at: number, skipped: number, count: number): number =>
    (view.getUint32(at, true) >>> skipped) & (2 ** count - 1);
  switch (textAt(bytes, 12, 4)) {
    case 'VP8L':
      return { width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1, storedAs: 'png' };
    case 'VP8X':
      return { width: bits(24, 0, 24) + 1, height: bits(27, 0, 24) + 1, storedAs: bits(20, 4, 1) ? 'png' : 'jpg' };
    default:
      return { width: bits(26, 0, 14), height: bits(26, 16, 14), storedAs: 'jpg' };
  }
};

/** Only the first frame is imported, so only that must be whole. */
const gifOutline: ReadOutline = (bytes, view) => {
  const paletteBytes = (flags: number): number => (flags & 0x80 ? 6 << (flags & 7) : 0);
  const pastBlocks = (at: number): number => {
    for (; bytes[at] !== 0; at += bytes[at] + 1) need(at < bytes.length);
    return at + 1;
  };
  let at = 13 + paletteBytes(bytes[10]);
  while (bytes[at] === GIF.extension) at = pastBlocks(at + 2);
  need(bytes[at] === GIF.image);
  pastBlocks(at + 11 + paletteBytes(bytes[at + 9]));
  return { width: view.getUint16(6, true), height: view.getUint16(8, true), storedAs: 'png' };
};

const bmpOutline: ReadOutline = (bytes, view) => {
  need(bytes.length >= 38);
  const hasOldHeader = bytes[14] === 12;
  const [width, height] = hasOldHeader
    ? [view.getUint16(18, true), view.getUint16(20, true)]
    : [Math.abs(view.getInt32(18, true)), Math.abs(view.getInt32(22, true))];
  const rowBytes = Math.ceil((width * view.getUint16(hasOldHeader ? 24 : 28, true)) / 32) * 4;
  const isPacked = !hasOldHeader && ![0, 3].includes(view.getUint32(30, true));
  need(view.getUint32(10, true) + (isPacked ? view.getUint32(34, true) : rowBytes * height) <= bytes.length);
  return { width, height, storedAs: 'png' };
};

/** The picture, its tiles and its preview each state a size, in a box of 20 bytes. */
function largestStatedSize(meta: Uint8Array): Size {
  const view = viewOf(meta);
  let largest = { width: 0, height: 0 };
  for (let at = meta.length - 12; (at = lastPlaceOf(meta.subarray(0, Math.max(0, at)), '\0\0\0\x14ispe')) >= 0;) {
    const [width, height] = [view.getUint32(at + 12), view.getUint32(at + 16)];
    if (width * height > largest.width * largest.height) largest = { width, height };
  }
  return largest;
}

/** HEIC and AVIF share their container. */
const heifOutline: ReadOutline = (bytes, view) => {
  const boxes = new Map<string, Uint8Array>();
  for (let at = 0; !boxes.has('meta') || !boxes.has('mdat');) {
    need(at + 16 <= bytes.length);
    // A length of 1 says that a 64-bit one follows the name, and 0 that the box runs to the end.
    const stated = view.getUint32(at);
    const length = stated === 1 ? view.getUint32(at + 12) : stated || bytes.length - at;
    need(length >= 8 && at + length <= bytes.length);
    boxes.set(textAt(bytes, at + 4, 4), bytes.subarray(at, at + length));
    at += length;
  }
  const meta = boxes.get('meta')!;
  const hasAlpha = ['auxiliary:alpha', 'hevc:2015:auxid:1'].some((name) => lastPlaceOf(meta, name) >= 0);
  return { ...largestStatedSize(meta), storedAs: hasAlpha ? 'png' : 'jpg' };
};

const OUTLINES: Record<PictureFormat, ReadOutline> = {
  JPEG: jpegOutline,
  PNG: pngOutline,
  WebP: webpOutline,
  GIF: gifOutline,
  BMP: bmpOutline,
  AVIF: heifOutline,
  HEIC: heifOutline,
};

/** Throws an ImportRefusal if the file is cut short. */
export const outlineOf = (format: PictureFormat, bytes: Uint8Array): PictureOutline =>
  OUTLINES[format](bytes, viewOf(bytes));
