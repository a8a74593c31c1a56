// Files as people really have them, and files that must be refused. The browser's and the phone's tests share them.
import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { asFile, drawPlan, pdfFile, planFile } from './fixtures';

const SHEET = { width: 400, height: 300 };
const sheet = () => drawPlan(SHEET);

function box(name: string, ...content: Buffer[]) {
  const header = Buffer.from(`\0\0\0\0${name}`, 'latin1');
  header.writeUInt32BE(8 + Buffer.concat(content).length);
  return Buffer.concat([header, ...content]);
}

/** A HEIC's outline round a JPEG, which the phone's doubles decode and a browser cannot. */
export async function heicFile({ width, height } = SHEET) {
  const size = Buffer.alloc(12);
  size.writeUInt32BE(width, 4);
  size.writeUInt32BE(height, 8);
  const boxes = [
    box('ftyp', Buffer.from('mif1\0\0\0\0mif1heic')),
    box('meta', Buffer.alloc(4), box('iprp', box('ipco', box('ispe', size)))),
    box('mdat', await sheet().jpeg().toBuffer()),
  ];
  return asFile('IMG_0042.HEIC', Buffer.concat(boxes));
}

async function pngClaiming(width: number, height: number) {
  const png = await sheet().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function jpegClaiming(width: number, height: number) {
  const jpeg = await sheet().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

const firstHalf = (file: Buffer) => file.subarray(0, file.length / 2);
const withTail = (file: Buffer) => Buffer.concat([file, Buffer.alloc(5000, 'more data ')]);

/** Each is a 400×300 plan on white, whose left wall passes through (50, 150). */
export const AWKWARD_IMAGES: Record<string, () => Promise<Buffer>> = {
  'transparent.png': () =>
    drawPlan({ ...SHEET, paper: 'none' })
      .png()
      .toBuffer(),
  'transparent palette.png': () =>
    drawPlan({ ...SHEET, paper: 'none' })
      .png({ palette: true })
      .toBuffer(),
  '16 bits.png': () => sheet().toColourspace('rgb16').png().toBuffer(),
  'grey 16 bits.png': () => sheet().toColourspace('grey16').png().toBuffer(),
  'CMYK.jpg': () => sheet().flatten().toColourspace('cmyk').jpeg({ quality: 95 }).toBuffer(),
  'grey.jpg': () => sheet().toColourspace('b-w').jpeg().toBuffer(),
  'progressive.jpg': () => sheet().jpeg({ progressive: true }).toBuffer(),
  'motion photo.jpg': async () => withTail(await sheet().jpeg().toBuffer()),
  'UPPER.JPEG': () => sheet().jpeg().toBuffer(),
  'no extension': () => sheet().png().toBuffer(),
  'really a PNG.pdf': () => sheet().png().toBuffer(),
};

/** Each with the reason for its refusal. */
export const REFUSED_FILES = {
  'empty.png': ['empty', async () => Buffer.alloc(0)],
  'letter.pdf': ['notAPlan', async () => Buffer.from('Dear client, the plan will follow.')],
  'moving.gif': ['notAPlan', () => sheet().gif().toBuffer()],
  'cut.jpg': ['damaged', async () => firstHalf(await sheet().jpeg().toBuffer())],
  'cut progressive.jpg': ['damaged', async () => firstHalf(await sheet().jpeg({ progressive: true }).toBuffer())],
  'cut.png': ['damaged', async () => firstHalf(await sheet().png().toBuffer())],
  'cut.heic': ['damaged', async () => firstHalf((await heicFile()).buffer)],
  'cut.pdf': ['damaged', async () => firstHalf(pdfFile([{}, {}]).buffer)],
  'garbled.pdf': ['damaged', async () => Buffer.from('%PDF-1.7\nnothing here\nstartxref\n9\n%%EOF')],
  'no pages.pdf': ['damaged', async () => pdfFile([]).buffer],
  'garbled.jpg': ['damaged', () => jpegClaiming(0, 0)],
  'locked.pdf': ['encrypted', async () => pdfFile([{}], { locked: true }).buffer],
  'vast.png': ['tooManyPixels', () => pngClaiming(20_000, 12_501)],
  'vast.jpg': ['tooManyPixels', () => jpegClaiming(20_000, 12_501)],
  'vast.heic': ['tooManyPixels', async () => (await heicFile({ width: 20_000, height: 12_501 })).buffer],
} as const;

export const fileOfBytes = async (length: number) => Buffer.concat([(await planFile(SHEET)).buffer], length);

/** A 300×200 photo that is upright, with a red top left corner, only once its EXIF orientation is applied. */
export async function turnedPhoto(orientation: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="200">
    <rect width="300" height="200" fill="white"/><rect width="60" height="60" fill="red"/></svg>`;
  // Each orientation undoes itself, but for the two quarter turns, which undo each other.
  const undoing = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const tagged = await sharp(Buffer.from(svg)).withMetadata({ orientation: undoing }).jpeg().toBuffer();
  const stored = await sharp(tagged).autoOrient().png().toBuffer();
  const exif = { IFD0: { Make: 'Camera maker' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 0/1' } };
  return asFile('photo.jpg', await sharp(stored).withExif(exif).withMetadata({ orientation }).jpeg().toBuffer());
}

/** Red, green, blue and alpha at one point of an image. */
export async function colourAt(image: Uint8Array, x: number, y: number) {
  const pixel = sharp(image).extract({ left: Math.round(x), top: Math.round(y), width: 1, height: 1 });
  return [...(await pixel.toColourspace('srgb').ensureAlpha().raw().toBuffer())];
}

const NAMED_COLOURS = {
  white: [255, 255, 255],
  dark: [34, 34, 34],
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
};

/** The name of the opaque colour at a point, allowing for compression; otherwise its numbers. */
export async function colourNameAt(image: Uint8Array, x: number, y: number) {
  const colour = await colourAt(image, x, y);
  const isNear = (levels: number[]) =>
    colour[3] === 255 && levels.every((level, at) => Math.abs(level - colour[at]) < 36);
  return Object.entries(NAMED_COLOURS).find(([, levels]) => isNear(levels))?.[0] ?? colour.join();
}

export const RED_GREEN_BLUE_PAGES = pdfFile([{ paper: [255, 0, 0] }, { paper: [0, 255, 0] }, { paper: [0, 0, 255] }]);
