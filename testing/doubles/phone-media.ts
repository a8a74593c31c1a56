// What the doubles of the pickers, expo-image, the manipulator and the PDF library share: real pixels, through sharp.
import sharp from 'sharp';

import { Directory, File, Paths } from './file-system';
import { disk } from './phone-disk';

/** RGBA. `hasAlpha` is the bitmap's flag, which may be set though every pixel is opaque. */
export type Bitmap = { width: number; height: number; data: Buffer; hasAlpha: boolean };

/** What the user will do in the next picker: choose a file, cancel (null), or meet a failure. */
export type Pick = { name: string | null; buffer: Uint8Array } | null | Error;

function freshMedia() {
  return {
    picks: [] as (Pick | Promise<Pick>)[],
    isPickerOpen: false,
    /** Native objects that have not been released. */
    unreleased: new Set<object>(),
    /** The most pixels that one bitmap has held. */
    largestBitmap: 0,
    /** Awaited at the start of each slow native call, so that a test can hold it up or fail it. */
    onCall: (_call: string): unknown => undefined,
    lastingPdfError: undefined as Error | undefined,
    filesMade: 0,
  };
}

// Held globally, like the disk, so that it outlives `jest.resetModules()`.
const holder = globalThis as { phoneMedia?: ReturnType<typeof freshMedia> };
export const media = (holder.phoneMedia ??= freshMedia());

export function resetMedia() {
  Object.assign(media, freshMedia());
}

/** Every file that the app has outside its documents. */
export const leftoverFiles = () => [...disk.files.keys()].filter((path) => !path.includes('/Documents/'));

export function newCacheFile(folder: string, ending: string) {
  const directory = new Directory(Paths.cache, folder);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, `file${media.filesMade++}${ending}`);
}

export class BitmapRef {
  /** Android can load an image as a drawable that has no bitmap to hand on. */
  constructor(
    private readonly held: Bitmap,
    readonly isDrawable = false,
  ) {
    media.unreleased.add(this);
    media.largestBitmap = Math.max(media.largestBitmap, held.width * held.height);
  }

  get bitmap() {
    if (!media.unreleased.has(this)) throw new Error('Cannot use a shared object that was already released');
    return this.held;
  }

  get width() {
    return this.bitmap.width;
  }

  get height() {
    return this.bitmap.height;
  }

  release() {
    media.unreleased.delete(this);
  }
}

export const toSharp = ({ width, height, data }: Bitmap) => sharp(data, { raw: { width, height, channels: 4 } });

export async function toBitmap(image: sharp.Sharp, hasAlpha: boolean): Promise<Bitmap> {
  const { data, info } = await image.toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data, hasAlpha };
}

/** sharp reads no BMP. This is the plain kind: 24 bits, bottom row first. */
function readBmp(file: Buffer) {
  const [start, width, height] = [10, 18, 22].map((at) => file.readInt32LE(at));
  const rowBytes = Math.ceil(width * 0.75) * 4;
  if (file.readUInt16LE(28) !== 24 || file.length !== start + rowBytes * height) throw new Error('Not a whole BMP');
  const rows = Array.from({ length: height }, (_, y) => file.subarray(start + y * rowBytes).subarray(0, width * 3));
  // Reversing all the bytes puts red first and the top row first, and mirrors each row.
  return sharp(Buffer.concat(rows).reverse(), { raw: { width, height, channels: 3 } }).flop();
}

/** Upright. A cut-off file decodes without complaint, as on a phone. The tests' HEIC files hold a JPEG. */
export async function decodeFile(uri: string, fit?: { width: number; height: number }) {
  const file = Buffer.from(new File(uri).bytesSync());
  const coded = file.toString('latin1', 4, 12) === 'ftypmif1' ? file.subarray(file.indexOf('mdat') + 4) : file;
  const image = file.toString('latin1', 0, 2) === 'BM' ? readBmp(file) : sharp(coded, { failOn: 'none' }).autoOrient();
  if (fit) image.resize({ ...fit, fit: 'inside', withoutEnlargement: true });
  return toBitmap(image, (await image.metadata()).hasAlpha);
}
