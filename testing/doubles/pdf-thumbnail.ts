// react-native-pdf-thumbnail as patched, for the PDFs that `pdfFile` makes: each page is drawn as its paper colour.
// jest.mock('react-native-pdf-thumbnail', () => jest.requireActual('@/testing/doubles/pdf-thumbnail'));
import { NativeModules, Platform } from 'react-native';
import sharp from 'sharp';

import { File, Paths } from './file-system';
import { media } from './phone-media';

const PAGE = /MediaBox \[0 0 (\S+) (\S+)\] \/Rotate (\d+)[^]*?stream\n(?:(\S+) (\S+) (\S+) rg)?/g;

const failure = (code: string, message: string) => Object.assign(new Error(message), { code });

function readPages(uri: string) {
  if (!/^file:\/\/[\w/.-]+$/.test(uri)) throw failure('FILE_NOT_FOUND', `File ${uri} not found`);
  const text = Buffer.from(new File(uri).bytesSync()).toString('latin1');
  if (!text.includes('/Root 1 0 R')) {
    throw failure(Platform.OS === 'ios' ? 'FILE_NOT_FOUND' : 'INTERNAL_ERROR', 'file not in PDF format or corrupted');
  }
  if (text.includes('/Encrypt')) throw failure('PASSWORD_PROTECTED', 'password required or incorrect password');
  return [...text.matchAll(PAGE)].map(([, width, height, rotate, ...levels]) => {
    const [r, g, b] = levels.map((level = '1') => Math.round(Number(level) * 255));
    const size = Number(rotate) % 180 ? [height, width] : [width, height];
    return { size: size.map(Number), background: { r, g, b } };
  });
}

/** Each picture stays loose in the cache until it is deleted. */
async function draw(uri: string, page: number, { size, background }: ReturnType<typeof readPages>[0], maxSide: number) {
  const [width, height] = size.map((side) => Math.round(side * Math.min(2, maxSide / Math.max(...size))));
  const file = new File(Paths.cache, `${new File(uri).name}-thumbnail-${page}-${media.filesMade++}.jpg`);
  file.write(
    await sharp({ create: { width, height, channels: 3, background } })
      .jpeg()
      .toBuffer(),
  );
  return { uri: file.uri, width, height };
}

const PdfThumbnail = {
  /** Pages count from 0. */
  async generate(uri: string, page: number) {
    const pages = readPages(uri);
    await media.onCall(pages[page] ? 'generate' : 'generate past the end');
    if (!pages[page]) throw failure('INVALID_PAGE', `Page number ${page} is invalid, file has ${pages.length} pages`);
    return draw(uri, page, pages[page], 4096);
  },

  async generateAllPages(uri: string) {
    const pages = readPages(uri);
    await media.onCall('generateAllPages');
    return Promise.all(pages.map((each, page) => draw(uri, page, each, 300)));
  },
};

// Expo Go is a phone without this.
NativeModules.PdfThumbnail = PdfThumbnail;

export default PdfThumbnail;
