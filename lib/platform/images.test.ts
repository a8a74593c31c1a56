import '@/testing/mock-media';

import { encode } from 'fast-png';
import sharp from 'sharp';

import { colourAt, colourNameAt } from '@/e2e/support/awkward-files';
import { File, Paths } from '@/testing/doubles/file-system';
import { disk, trapWrite, wipeDisk } from '@/testing/doubles/phone-disk';
import { leftoverFiles, media, resetMedia } from '@/testing/doubles/phone-media';

import { normaliseImage, reportImage } from './images';
import { readPixels } from './pixels';
import { decodePng } from './pixels-png';
import { scratch } from './scratch';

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

describe('normaliseImage', () => {
  const normalise = async (uri: string) => {
    const image = await normaliseImage(uri, 'png', new AbortController().signal);
    const bytes = await scratch.bytesOf(image.uri);
    scratch.remove(image.uri);
    return bytes;
  };

  it('lays a transparent plan on white, pixel for pixel, across strips and at an odd width', async () => {
    const shapes =
      '<path d="M0 0L701 900H300Z" fill="#c04010" opacity="0.4"/><circle cx="500" cy="200" r="150" fill="#0030f0"/>';
    const uri = await storedPng(701, 900, shapes);
    const result = await sharp(await normalise(uri))
      .raw()
      .toBuffer();
    const expected = await sharp(await scratch.bytesOf(uri))
      .flatten({ background: 'white' })
      .raw()
      .toBuffer();
    expect(result.length).toBe(expected.length);
    expect(result.findIndex((level, at) => Math.abs(level - expected[at]) > 1)).toBe(-1);
  });

  it('fails, and does not crash, if the disk fills while a transparent plan is laid on white', async () => {
    const uri = await storedPng(60, 40, '');
    const start = disk.writes.length;
    await normalise(uri);
    const lastStrip = disk.writes.slice(start).findLastIndex((write) => /^write .*\/import\//.test(write));
    wipeDisk();
    await storedPng(60, 40, '');
    trapWrite(lastStrip, 'fail');
    await expect(normalise(uri)).rejects.toThrow(/^Could not write .*\/import\//);
    expect(disk.isStopped).toBe(false);
  });

  it('finds a transparent border of one pixel', async () => {
    const uri = await storedPng(2000, 100, '<rect x="1" width="1999" height="100" fill="white"/>');
    expect(await colourAt(await normalise(uri), 0, 50)).toEqual([255, 255, 255, 255]);
  });

  it('spares a screenshot, whose alpha is unused, the slow way', async () => {
    const calls: string[] = [];
    media.onCall = (call) => calls.push(call);
    await normalise(await storedPng(1080, 2400, PAPER));
    expect(calls.filter((call) => call === 'saveAsync')).toHaveLength(2);
  });
});
