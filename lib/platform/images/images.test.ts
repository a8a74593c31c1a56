import '@/testing/mock-media';

import { encode } from 'fast-png';
import sharp from 'sharp';

import { colourAt, colourNameAt } from '@/e2e/support/awkward-files';
import { File, Paths } from '@/testing/doubles/file-system';
import { wipeDisk } from '@/testing/doubles/phone-disk';
import { leftoverFiles, media, resetMedia } from '@/testing/doubles/phone-media';

import { reportImage, thumbnailOf } from './images';
import { readPixels } from './pixels';
import { decodePng } from './pixels-png';
import { scratch } from '@/lib/platform/scratch/scratch';

jest.setTimeout(60_000);

beforeEach(() => {
  wipeDisk();
  resetMedia();
});

afterEach(() => {
  expect(leftoverFiles()).toEqual([]);
  expect(media.unreleased.size).toBe(0);
});

async function storedPng(width: number, height: number, shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  const file = new File(Paths.document, 'plan.png');
  file.write(await sharp(Buffer.from(svg)).png().toBuffer());
  return file.uri;
}

const PAPER = '<rect width="100%" height="100%" fill="white"/>';
const RED_SQUARE = `${PAPER}<rect x="100" y="50" width="20" height="20" fill="red"/>`;
/** Forty lines, one pixel wide, at every offset from a sampling grid. */
const HAIRLINES =
  PAPER + Array.from({ length: 40 }, (_, at) => `<rect x="${50 + at * 101}" width="1" height="100%"/>`).join('');

const darkRuns = (row: number[]) => row.filter((level, x) => level < 240 && !(row[x - 1] < 240)).length;
const reds = (data: Iterable<number>, width: number) => [...data].filter((_, at) => at % 4 === 0).slice(0, width);

describe('readPixels', () => {
  it('runs with the TextDecoder of a phone', () => {
    expect(() => new TextDecoder('latin1')).toThrow();
  });

  it('gives exactly the region when it is small enough', async () => {
    const { width, height, data } = await readPixels(await storedPng(300, 200, RED_SQUARE), {
      x: 119,
      y: 69,
      width: 2,
      height: 2,
    });
    expect([width, height]).toEqual([2, 2]);
    expect([...data]).toEqual([255, 0, 0, 255, ...Array(12).fill(255)]);
  });

  it('keeps every thin line of a large plan at the working size', async () => {
    const { width, height, data } = await readPixels(await storedPng(4096, 64, HAIRLINES), {
      x: 0,
      y: 0,
      width: 4096,
      height: 64,
    });
    expect([width, height, data.length]).toEqual([1024, 16, 1024 * 16 * 4]);
    expect(darkRuns(reds(data, width))).toBe(40);
  });

  it('refuses a region that leaves the plan', async () => {
    const uri = await storedPng(300, 200, PAPER);
    await expect(readPixels(uri, { x: 200, y: 0, width: 101, height: 10 })).rejects.toThrow(RangeError);
  });
});

describe('decodePng', () => {
  it.each([
    [1, [16, 32], [16, 16, 16, 255, 32, 32, 32, 255]],
    [2, [16, 1, 32, 2], [16, 16, 16, 1, 32, 32, 32, 2]],
    [3, [1, 2, 3, 4, 5, 6], [1, 2, 3, 255, 4, 5, 6, 255]],
    [4, [1, 2, 3, 4, 5, 6, 7, 8], [1, 2, 3, 4, 5, 6, 7, 8]],
  ])('makes RGBA of %i channels at 8 and 16 bits', (channels, samples, rgba) => {
    const png = { width: 2, height: 1, channels, text: { Software: 'café' } };
    const deep = Uint16Array.from(samples, (level) => level * 256 + 128);
    expect([...decodePng(encode({ ...png, data: Uint8Array.from(samples) })).data]).toEqual(rgba);
    expect([...decodePng(encode({ ...png, data: deep, depth: 16 })).data]).toEqual(rgba);
  });

  it('makes RGBA of a palette', () => {
    const palette = [
      [1, 2, 3],
      [4, 5, 6],
    ];
    const png = encode({ width: 2, height: 1, channels: 1, palette, data: Uint8Array.of(1, 0) });
    expect([...decodePng(png).data]).toEqual([4, 5, 6, 255, 1, 2, 3, 255]);
  });
});

describe('reportImage', () => {
  const jpegOf = (uri: string) => Buffer.from(uri.replace('data:image/jpeg;base64,', ''), 'base64');

  it('is a JPEG of the region, never enlarged', async () => {
    const uri = await storedPng(300, 200, RED_SQUARE);
    const jpeg = jpegOf(await reportImage(uri, { x: 99.8, y: 50.2, width: 200, height: 100 }, 2000));
    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 200, height: 100 });
    expect([await colourNameAt(jpeg, 8, 8), await colourNameAt(jpeg, 40, 40)]).toEqual(['red', 'white']);
  });

  it('keeps thin lines', async () => {
    const uri = await storedPng(4096, 64, HAIRLINES);
    const jpeg = jpegOf(await reportImage(uri, { x: 0, y: 0, width: 4096, height: 64 }, 1000));
    expect(darkRuns(reds(await sharp(jpeg).ensureAlpha().raw().toBuffer(), 1000))).toBe(40);
  });
});

describe('a transparent plan', () => {
  const SHAPES =
    '<path d="M0 0L201 300H90Z" fill="#c04010" opacity="0.4"/><circle cx="150" cy="60" r="45" fill="#0030f0"/>';
  const WHOLE = { x: 0, y: 0, width: 201, height: 300 };

  it('is read on white, pixel for pixel', async () => {
    const uri = await storedPng(201, 300, SHAPES);
    const onWhite = await sharp(await scratch.bytesOf(uri))
      .flatten({ background: 'white' })
      .toBuffer();
    const expected = await sharp(onWhite).ensureAlpha().raw().toBuffer();
    const { data } = await readPixels(uri, WHOLE);
    expect([data.length, data.findIndex((level, at) => Math.abs(level - expected[at]) > 1)]).toEqual([
      expected.length,
      -1,
    ]);
  });

  it('has a thumbnail on white, at an odd width too', async () => {
    const { uri } = await thumbnailOf(await storedPng(201, 300, SHAPES));
    const thumbnail = await scratch.bytesOf(uri);
    scratch.remove(uri);
    expect([await colourNameAt(thumbnail, 190, 150), await colourAt(thumbnail, 150, 60)]).toEqual([
      'white',
      [0, 48, 240, 255].map((level) => expect.closeTo(level, -1)),
    ]);
  });

  it('goes into a report as a PNG, since a JPEG would turn even a thin clear border black', async () => {
    const uri = await storedPng(2000, 100, '<rect x="1" width="1999" height="100" fill="white"/>');
    expect(await reportImage(uri, { x: 0, y: 0, width: 2000, height: 100 }, 2000)).toMatch(
      /^data:image\/png;base64,iVBOR/,
    );
  });
});
