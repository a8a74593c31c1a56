import { LIMITS } from '@/lib/constants/limits';
import { Refusal } from '@/lib/utils/refusal';

export type PlanFormat = 'jpg' | 'png' | 'heic' | 'pdf';

// Decoders draw a cut-off file with a grey or blank end rather than fail, and only find that an image is too
// large once they have the memory for it. So each format's outline is read here first.

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const HEIC_BRANDS = /hei[cxms]|hev[cx]/;
/** Readers allow a PDF this much before its header. */
const PDF_HEADER_REACH = 1024;

const JPEG = { marker: 0xff, startOfScan: 0xda, endOfImage: '\xff\xd9' } as const;
const JPEG_FRAMES = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];

const textAt = (bytes: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + length));

/** Where `text` last stands, or -1. */
function lastPlaceOf(bytes: Uint8Array, text: string): number {
  const first = text.charCodeAt(0);
  for (let at = bytes.lastIndexOf(first); at >= 0; at = at ? bytes.lastIndexOf(first, at - 1) : -1) {
    if (bytes[at + 1] === text.charCodeAt(1) && textAt(bytes, at, text.length) === text) return at;
  }
  return -1;
}

function need(isWhole: boolean): void {
  if (!isWhole) throw new Refusal('damaged');
}

function checkPixels(width: number, height: number): void {
  if (width * height > LIMITS.imagePixels) throw new Refusal('tooManyPixels');
}

function checkJpeg(bytes: Uint8Array, view: DataView): void {
  // Segments are stepped over, not searched: one of them may hold a preview that is itself a JPEG.
  let at = 2;
  while (bytes[at] !== JPEG.marker || bytes[at + 1] !== JPEG.startOfScan) {
    need(at + 9 <= bytes.length);
    const isPadding = bytes[at] !== JPEG.marker || bytes[at + 1] === JPEG.marker;
    if (!isPadding && JPEG_FRAMES.includes(bytes[at + 1])) checkPixels(view.getUint16(at + 7), view.getUint16(at + 5));
    at = isPadding ? bytes.indexOf(JPEG.marker, at + 1) : at + 2 + view.getUint16(at + 2);
    need(at > 0);
  }
  need(lastPlaceOf(bytes, JPEG.endOfImage) > at);
}

function checkPng(bytes: Uint8Array, view: DataView): void {
  need(bytes.length >= 24);
  checkPixels(view.getUint32(16), view.getUint32(20));
  for (let at = PNG_SIGNATURE.length; textAt(bytes, at + 4, 4) !== 'IEND'; at += 12 + view.getUint32(at)) {
    need(at + 12 <= bytes.length);
  }
}

function checkHeic(bytes: Uint8Array, view: DataView): void {
  const found: string[] = [];
  for (let at = 0; !found.includes('meta') || !found.includes('mdat');) {
    need(at + 16 <= bytes.length);
    // A length of 1 says that a 64-bit one follows the name, and 0 that the box runs to the end.
    const stated = view.getUint32(at);
    const length = stated === 1 ? view.getUint32(at + 12) : stated || bytes.length - at;
    need(length >= 8 && at + length <= bytes.length);
    found.push(textAt(bytes, at + 4, 4));
    if (found.at(-1) === 'meta') checkHeicSizes(bytes.subarray(at, at + length));
    at += length;
  }
}

/** The photo, its tiles and its preview each state a size, in a box of 20 bytes. */
function checkHeicSizes(meta: Uint8Array): void {
  const box = '\0\0\0\x14ispe';
  const view = new DataView(meta.buffer, meta.byteOffset, meta.length);
  for (let at = meta.length - 12; (at = lastPlaceOf(meta.subarray(0, at), box)) >= 0;) {
    checkPixels(view.getUint32(at + 12), view.getUint32(at + 16));
  }
}

function checkPdf(bytes: Uint8Array): void {
  // A whole PDF ends with its index. One saved for the web has another near its start.
  const index = lastPlaceOf(bytes, 'startxref');
  need(index >= 0 && lastPlaceOf(bytes.subarray(index), '0 obj') < 0);
}

const CHECKS = { jpg: checkJpeg, png: checkPng, heic: checkHeic, pdf: checkPdf };

function formatOf(bytes: Uint8Array): PlanFormat {
  const head = textAt(bytes, 0, PDF_HEADER_REACH);
  if (head.startsWith('\xff\xd8\xff')) return 'jpg';
  if (head.startsWith(PNG_SIGNATURE)) return 'png';
  if (head.startsWith('ftyp', 4) && HEIC_BRANDS.test(head.slice(8, bytes[3]))) return 'heic';
  // A zip may hold a PDF uncompressed, just after its own header.
  if (head.includes('%PDF-') && !head.startsWith('PK')) return 'pdf';
  throw new Refusal('notAPlan');
}

/** The format by the bytes alone, since names and types lie. Throws a Refusal for a file that cannot be a plan. */
export function inspectFile(bytes: Uint8Array): PlanFormat {
  const format = formatOf(bytes);
  CHECKS[format](bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
  return format;
}
