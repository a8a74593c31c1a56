// react-native-pdf-thumbnail as patched, for the PDFs that `pdfFile` makes: a page is its paper colour and, unless blank, a frame.
// jest.mock('react-native-pdf-thumbnail', () => jest.requireActual('@/testing/doubles/pdf-thumbnail'));
import { NativeModules, Platform } from 'react-native';
import sharp from 'sharp';

import { File, Paths } from './file-system';
import { media } from './phone-media';

const PAGE = /MediaBox \[0 0 (\S+) (\S+)\] \/Rotate (\d+)[^]*?stream\n(?:(\S+) (\S+) (\S+) rg)?.*\n(0 g)?/g;

const failure = (code: string, message: string) => Object.assign(new Error(message), { code });

/** Before Android 9, the error of a PDF that failed to open is given again for every later one. */
function failToOpen(error: Error): never {
  if (Platform.OS === 'android' && Platform.Version <= 27) media.lastingPdfError = error;
  throw error;
}

function readPages(uri: string) {
  if (media.lastingPdfError) throw media.lastingPdfError;
  if (!/^file:\/\/[\w/.-]+$/.test(uri)) throw failure('FILE_NOT_FOUND', `File ${uri} not found`);
  const text = Buffer.from(new File(uri).bytesSync()).toString('latin1');
  if (!text.includes('/Root 1 0 R')) {
    failToOpen(failure(Platform.OS === 'ios' ? 'FILE_NOT_FOUND' : 'INTERNAL_ERROR', 'not in PDF format or corrupted'));
  }
  if (text.includes('/Encrypt')) failToOpen(failure('PASSWORD_PROTECTED', 'password required or incorrect password'));
  return [...text.matchAll(PAGE)].map(([, width, height, rotate, red, green, blue, ink]) => {
    const [r, g, b] = [red, green, blue].map((level = '1') => Math.round(Number(level) * 255));
    const size = Number(rotate) % 180 ? [height, width] : [width, height];
    return { size: size.map(Number), paper: `rgb(${r},${g},${b})`, isBlank: !ink };
  });
}

/** Each picture stays loose in the cache until it is deleted. */
async function draw(call: string, uri: string, page: number, maxSide: number) {
  const pages = readPages(uri);
  await media.onCall(call);
  if (!pages[page]) throw failure('INVALID_PAGE', `Page number ${page} is invalid, file has ${pages.length} pages`);
  const { size, paper, isBlank } = pages[page];
  const longSide = Math.max(...size);
  const [width, height] = size.map((side) =>
    Math.round((side * Math.min(Math.max(2 * longSide, 1200), maxSide)) / longSide),
  );
  const frame = isBlank
    ? ''
    : '<rect x="12%" y="12%" width="76%" height="76%" fill="none" stroke="black" stroke-width="1%"/>';
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="${paper}"/>${frame}</svg>`;
  const file = new File(Paths.cache, `${new File(uri).name}-thumbnail-${page}-${media.filesMade++}.jpg`);
  file.write(await sharp(Buffer.from(svg)).jpeg().toBuffer());
  return { uri: file.uri, width, height };
}

/** Pages count from 0. */
const PdfThumbnail = {
  async countPages(uri: string) {
    const { length } = readPages(uri);
    await media.onCall('countPages');
    return length;
  },
  generate: (uri: string, page: number) => draw('generate', uri, page, 4096),
  generateThumbnail: (uri: string, page: number) => draw('generateThumbnail', uri, page, 300),
};

// Expo Go is a phone without this.
NativeModules.PdfThumbnail = PdfThumbnail;

export default PdfThumbnail;
