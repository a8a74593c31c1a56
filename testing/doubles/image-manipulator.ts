// jest.mock('expo-image-manipulator', () => jest.requireActual('@/testing/doubles/image-manipulator'));
import { Platform } from 'react-native';

import { disk } from './phone-disk';
import { BitmapRef, decodeFile, media, newCacheFile, toBitmap, toSharp, type Bitmap } from './phone-media';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' } as const;

const isAndroid = Platform.OS === 'android';

type Drawn = Bitmap & { isWideColour?: boolean };

/** Android's JPEG turns transparency black. iOS writes what it has redrawn as a 16-bit PNG. */
async function encode(bitmap: Drawn, format: string, compress: number) {
  const image = toSharp(bitmap);
  if (format === SaveFormat.JPEG) {
    return image
      .flatten({ background: isAndroid ? 'black' : 'white' })
      .jpeg({ quality: Math.round(compress * 100) })
      .toBuffer();
  }
  if (!bitmap.hasAlpha) image.removeAlpha();
  if (bitmap.isWideColour) image.toColourspace('rgb16');
  return image.png({ compressionLevel: 1 }).toBuffer();
}

class ImageRef extends BitmapRef {
  async saveAsync({ format = SaveFormat.JPEG as string, compress = 1 } = {}) {
    await media.onCall('saveAsync');
    const bytes = await encode(this.bitmap, format, compress);
    const file = newCacheFile('ImageManipulator', format === SaveFormat.PNG ? '.png' : '.jpg');
    try {
      file.write(bytes);
    } catch (error) {
      // Android ignores its encoder's failure, and hands back the half that was written. iOS writes atomically.
      if (!isAndroid) disk.files.delete(file.path);
      if (!isAndroid || disk.isStopped) throw error;
    }
    return { uri: file.uri, width: this.width, height: this.height };
  }
}

class Context {
  private readonly changes: ((bitmap: Drawn) => Promise<Drawn>)[] = [];

  constructor(private readonly source: string | Bitmap) {
    media.unreleased.add(this);
  }

  /** sharp, like Android, refuses a rectangle that is not whole or not inside. */
  crop({ originX: left, originY: top, width, height }: Record<'originX' | 'originY' | 'width' | 'height', number>) {
    this.changes.push((bitmap) => toBitmap(toSharp(bitmap).extract({ left, top, width, height }), bitmap.hasAlpha));
    return this;
  }

  /** Beyond 2:1, Android skips rows and columns. */
  resize({ width, height }: { width: number; height: number }) {
    this.changes.push(async (bitmap) => {
      const skips = isAndroid && (bitmap.width > 2 * width || bitmap.height > 2 * height);
      const resized = toSharp(bitmap).resize(width, height, { fit: 'fill', kernel: skips ? 'nearest' : 'linear' });
      return { ...(await toBitmap(resized, bitmap.hasAlpha || !isAndroid)), isWideColour: !isAndroid };
    });
    return this;
  }

  /** A file is decoded at its full size. */
  async renderAsync() {
    await media.onCall('renderAsync');
    let bitmap = typeof this.source === 'string' ? await decodeFile(this.source) : this.source;
    media.largestBitmap = Math.max(media.largestBitmap, bitmap.width * bitmap.height);
    for (const change of this.changes) bitmap = await change(bitmap);
    return new ImageRef(bitmap);
  }

  release() {
    media.unreleased.delete(this);
  }
}

export const ImageManipulator = {
  manipulate(source: string | BitmapRef) {
    if (typeof source === 'string') return new Context(source);
    if (source.isDrawable) throw new Error('The drawable cannot be converted to a bitmap');
    return new Context(source.bitmap);
  },
};
