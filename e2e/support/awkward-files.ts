// Files as people really have them, and files that must be refused. The browser's and the phone's tests share them.
import { crc32 } from 'node:zlib';

import { zipSync } from 'fflate';
import sharp from 'sharp';

import { reportJson } from '@/lib/report/json';
import { STORED_PROJECT } from '@/testing/stored-project';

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

/** 24 bits, bottom row first. */
async function bmpFile() {
  const rows = (await sheet().removeAlpha().flop().raw().toBuffer()).reverse();
  const header = Buffer.alloc(54);
  header.write('BM');
  Object.entries({ 2: 54 + rows.length, 10: 54, 14: 40, 18: SHEET.width, 22: SHEET.height, 26: 1, 28: 24 }).forEach(
    ([at, value]) => header.writeUInt32LE(value, Number(at)),
  );
  return Buffer.concat([header, rows]);
}

const svgImage = (width: number, height: number, shapes: string) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`));

const clearSheet = () => drawPlan({ ...SHEET, paper: 'none' });
const opaqueSheet = () => sheet().removeAlpha();
const text = (content: string) => async () => Buffer.from(content, 'latin1');
const firstHalf = (file: Buffer) => file.subarray(0, file.length / 2);
const withTail = (file: Buffer) => Buffer.concat([file, Buffer.alloc(5000, 'more data ')]);

/** Each is a 400×300 plan on white, whose left wall passes through (50, 150). A name with "JPEG" or ".jpg" is stored as one. */
export const AWKWARD_IMAGES: Record<string, () => Promise<Buffer>> = {
  'transparent.png': () => clearSheet().png().toBuffer(),
  'transparent palette.png': () => clearSheet().png({ palette: true }).toBuffer(),
  '16 bits.png': () => sheet().toColourspace('rgb16').png().toBuffer(),
  'grey 16 bits.png': () => sheet().toColourspace('grey16').png().toBuffer(),
  'CMYK.jpg': () => sheet().flatten().toColourspace('cmyk').jpeg({ quality: 95 }).toBuffer(),
  'grey.jpg': () => sheet().toColourspace('b-w').jpeg().toBuffer(),
  'progressive.jpg': () => sheet().jpeg({ progressive: true }).toBuffer(),
  'motion photo.jpg': async () => withTail(await sheet().jpeg().toBuffer()),
  'UPPER.JPEG': () => sheet().jpeg().toBuffer(),
  'no extension': () => sheet().png().toBuffer(),
  'really a PNG.pdf': () => sheet().png().toBuffer(),
  'really a WebP.jpg': () => opaqueSheet().webp().toBuffer(),
  'lossless.webp': () => sheet().webp({ lossless: true }).toBuffer(),
  'transparent.webp': () => clearSheet().webp().toBuffer(),
  'transparent.gif': () => clearSheet().gif({ effort: 1 }).toBuffer(),
  'scan.bmp': () => bmpFile(),
  'really an AVIF.jpg': () => opaqueSheet().avif({ effort: 0 }).toBuffer(),
  'transparent.avif': () => clearSheet().avif({ effort: 0 }).toBuffer(),
  'no end.jpg': async () => (await sheet().jpeg().toBuffer()).subarray(0, -2),
  'half an end, progressive.jpg': async () => (await sheet().jpeg({ progressive: true }).toBuffer()).subarray(0, -1),
};

const ROOM = (size: number, stroke: string) =>
  `<path d="M900.5 60.5h${size}v${size}h-${size}Z" fill="none" stroke="${stroke}"/>`;

/** There is little to see on these, but there is something. */
export const FAINT_IMAGES: Record<string, () => Promise<Buffer>> = {
  'pencil sketch.jpg': () =>
    svgImage(3000, 800, ROOM(600, '#d8d8d4')).flatten({ background: '#ecece8' }).jpeg().toBuffer(),
  'small drawing on a large sheet.png': () => svgImage(4096, 800, ROOM(40, '#888')).png().toBuffer(),
};

/** Each with the reason for its refusal, and the format that it must name. */
export const REFUSED_FILES = {
  'empty.png': ['empty', text('')],
  'letter.pdf': ['notAPlan', text('Dear client, the plan will follow.')],
  'scan.jpg': ['otherPicture', () => sheet().tiff().toBuffer(), 'TIFF'],
  'plan.svg': ['otherPicture', text('<?xml version="1.0"?>\n<svg width="9"/>'), 'SVG'],
  'plan.dwg': ['drawing', text('AC1032\0\0\0\0\0'), 'DWG'],
  'plan.dxf': ['drawing', text('999\r\nA comment\r\n  0\r\nSECTION\r\n'), 'DXF'],
  'plans.zip': ['archive', async () => Buffer.from(zipSync({ 'plan.pdf': pdfFile([{}]).buffer }, { level: 0 })), 'ZIP'],
  'plan.docx': [
    'document',
    async () => Buffer.from(zipSync({ '[Content_Types].xml': Buffer.from('<Types/>') })),
    'Office',
  ],
  'download.pdf': ['webPage', text('<!DOCTYPE html><html><svg></svg>Sign in'), 'HTML'],
  'report.json': [
    'jsonReport',
    async () => Buffer.from(reportJson(STORED_PROJECT, STORED_PROJECT.exportChoices)),
    'JSON',
  ],
  'white on transparent.png': ['blankImage', () => svgImage(1200, 600, ROOM(200, 'white')).png().toBuffer()],
  'grey.jpg': ['blankImage', () => svgImage(400, 300, '').flatten({ background: '#999' }).jpeg().toBuffer()],
  'blank.pdf': ['blankPage', async () => pdfFile([{ blank: true }]).buffer],
  'dot.png': ['tooFewPixels', () => svgImage(1, 1, '').png().toBuffer()],
  'strip.png': ['tooFewPixels', () => svgImage(6000, 3, '<path d="M9 0h99v3H9Z"/>').png().toBuffer()],
  'nearly whole.jpg': ['damaged', async () => (await sheet().jpeg().toBuffer()).subarray(0, -40)],
  'cut.webp': ['damaged', async () => firstHalf(await sheet().webp().toBuffer())],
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
