import { NativeModules, Platform } from 'react-native';
import PdfThumbnail from 'react-native-pdf-thumbnail';

import { JPEG_QUALITY } from '@/lib/platform/images/images.types';
import { ImportRefusal } from '@/lib/validations/import-refusal';

import type { OpenPdf } from './pdf-pages.types';
import { thumbnailsBy } from './pdf-thumbnails';

const FULL_QUALITY = 100;
/** Android 8.1. Up to here, once a PDF has failed to open, every later one fails in the same way until a restart. */
const LAST_API_WITH_LASTING_ERRORS = 27;

function refuseUnopened(cause: Error & { code?: string }): never {
  const needsRestart = Platform.OS === 'android' && Platform.Version <= LAST_API_WITH_LASTING_ERRORS;
  throw new ImportRefusal(cause.code === 'PASSWORD_PROTECTED' ? 'encrypted' : 'damaged', { needsRestart, cause });
}

// The library counts pages from 0.
export const openPdf: OpenPdf = async (uri) => {
  if (!NativeModules.PdfThumbnail) throw new ImportRefusal('needsFullApp');
  return {
    pageCount: await PdfThumbnail.countPages(uri).catch(refuseUnopened),
    render: async (page) => ({ ...(await PdfThumbnail.generate(uri, page - 1, FULL_QUALITY)), format: 'jpg' }),
    ...thumbnailsBy((page) => PdfThumbnail.generateThumbnail(uri, page - 1, JPEG_QUALITY.thumbnail * FULL_QUALITY)),
  };
};
