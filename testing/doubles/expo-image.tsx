// jest.mock('expo-image', () => jest.requireActual('@/testing/doubles/expo-image'));
import { useEffect } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { Directory, File, Paths } from './file-system';
import { BitmapRef, decodeFile, media, newCacheFile } from './phone-media';

const DISK_CACHE = 'image_manager_disk_cache';

type Props = ViewProps & {
  source?: string | { uri?: string } | BitmapRef | null;
  onLoad?: (event: { source: { url: string } }) => void;
  onDisplay?: () => void;
  onError?: (event: { error: string }) => void;
};

/** Draws nothing, but says whether its file is there. */
export function Image({ source, onLoad, onDisplay, onError, ...view }: Props) {
  const bitmap = source instanceof BitmapRef && source;
  const url = typeof source === 'string' ? source : source?.uri;
  useEffect(() => {
    if (bitmap) void Promise.resolve(media.onCall('display')).then(onDisplay);
    if (!url) return;
    if (url.startsWith('file:') && !new File(url).exists) return onError?.({ error: `No file at ${url}` });
    onLoad?.({ source: { url } });
    onDisplay?.();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an image loads once for each source
  }, [url, bitmap]);
  return <View {...view} {...{ source }} />;
}

/** Keeps a copy of the file in its disk cache, even of one that it cannot decode. */
Image.loadAsync = async (uri: string, { maxWidth, maxHeight }: { maxWidth?: number; maxHeight?: number } = {}) => {
  await media.onCall('loadAsync');
  newCacheFile(DISK_CACHE, '').write(new File(uri).bytesSync());
  const head = Buffer.from(new File(uri).bytesSync()).toString('latin1', 0, 64);
  return new BitmapRef(
    await decodeFile(uri, maxWidth && maxHeight ? { width: maxWidth, height: maxHeight } : undefined),
    Platform.OS === 'android' && /^GIF8|^[^]{4}ftypavif|ANIM|acTL/.test(head),
  );
};

Image.clearDiskCache = async () => {
  const cache = new Directory(Paths.cache, DISK_CACHE);
  if (cache.exists) cache.delete();
  return true;
};
