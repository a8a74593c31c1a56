import { NativeModules } from 'react-native';
import PdfThumbnail, { type ThumbnailResult } from 'react-native-pdf-thumbnail';

import { Refusal } from '@/lib/utils/refusal';

import { JPEG_QUALITY } from './images.types';
import type { OpenPdf } from './pdf-pages.types';
import { scratch } from './scratch';

type NativeError = Error & { code?: string };

const PAST_THE_LAST_PAGE = 2 ** 31 - 1;
const FULL_QUALITY = 100;

/** The library has no call for the count, but gives it on refusing a page, without drawing any. */
async function countPages(uri: string): Promise<number> {
  const refused: NativeError | null = await PdfThumbnail.generate(uri, PAST_THE_LAST_PAGE).then(
    () => null,
    (error) => error,
  );
  const count = refused?.code === 'INVALID_PAGE' && /has (\d+) pages/.exec(refused.message)?.[1];
  if (count) return Number(count);
  throw new Refusal(refused?.code === 'PASSWORD_PROTECTED' ? 'encrypted' : 'damaged', { cause: refused });
}

export const openPdf: OpenPdf = async (uri) => {
  if (!NativeModules.PdfThumbnail) throw new Refusal('needsFullApp');
  let thumbnails: Promise<ThumbnailResult[]> | undefined;

  return {
    pageCount: await countPages(uri),

    async thumbnail(page) {
      thumbnails ??= PdfThumbnail.generateAllPages(uri, JPEG_QUALITY.thumbnail * FULL_QUALITY);
      return (await thumbnails)[page - 1].uri;
    },

    async render(page) {
      return { ...(await PdfThumbnail.generate(uri, page - 1, FULL_QUALITY)), format: 'jpg' };
    },

    close() {
      // The library cannot be stopped, so thumbnails still being drawn are removed when they arrive.
      // Those of a run that fails are left for the next sweep.
      void thumbnails?.then(
        (pages) => pages.forEach((page) => scratch.remove(page.uri)),
        () => undefined,
      );
    },
  };
};
