import * as fc from 'fast-check';

import { AWKWARD_IMAGES, heicFile } from '@/e2e/support/awkward-files';
import { drawPlan, pdfFile } from '@/e2e/support/fixtures';
import { ImportRefusal } from '@/lib/validations/import-refusal';

import { inspectFile } from './inspect-file';

function verdict(...parts: (Uint8Array | string)[]) {
  try {
    const { format, lacksEnd } = inspectFile(
      Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part))),
    );
    return lacksEnd ? 'lacks its end' : format;
  } catch (error) {
    if (error instanceof ImportRefusal) return error.reason;
    throw error;
  }
}

const small = () => drawPlan({ width: 40, height: 30 });
const FILES = {
  JPEG: () => small().jpeg().toBuffer(),
  PNG: () => small().png().toBuffer(),
  WebP: () => small().webp().toBuffer(),
  GIF: () => small().gif().toBuffer(),
  BMP: AWKWARD_IMAGES['scan.bmp'],
  AVIF: () => small().avif().toBuffer(),
  HEIC: async () => (await heicFile()).buffer,
  PDF: async () => pdfFile([{}]).buffer,
};

describe.each(Object.entries(FILES))('a %s', (format, make) => {
  it('is known whole, and refused when cut anywhere before its last few bytes', async () => {
    const file = await make();
    expect(verdict(file)).toBe(format);
    const lengths = Array.from({ length: file.length - 12 }, (_, length) => length);
    const cuts = lengths
      .filter((length) => length < 200 || length % Math.ceil(file.length / 300) === 0)
      .map((length) => verdict(file.subarray(0, length)));
    expect(new Set(cuts)).toEqual(new Set(['notAPlan', 'damaged', ...(format === 'JPEG' ? ['lacks its end'] : [])]));
  });

  it('gets a verdict whichever of its bytes are wrong', async () => {
    const file = await make();
    const changes = fc.array(fc.tuple(fc.nat(200), fc.constantFrom(0, 1, 20, 0xc0, 0xff)), { maxLength: 8 });
    const check = (changed: [number, number][]) => {
      const copy = Buffer.from(file);
      for (const [at, value] of changed) copy[at] = value;
      expect([format, 'damaged', 'notAPlan', 'tooManyPixels', 'lacks its end']).toContain(verdict(copy));
    };
    fc.assert(fc.property(changes, check), { seed: 1, numRuns: 500 });
  });
});

it('does not take the end of a JPEG’s preview for the end of the JPEG', async () => {
  const jpeg = await FILES.JPEG();
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, (jpeg.length + 2) >> 8, (jpeg.length + 2) & 0xff]);
  expect(verdict(header, jpeg, jpeg.subarray(2))).toBe('JPEG');
  expect(verdict(header, jpeg, jpeg.subarray(2, -40))).toBe('lacks its end');
});

it('allows padding between a JPEG’s segments', async () => {
  const jpeg = await FILES.JPEG();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  expect(verdict(jpeg.subarray(0, frame), '\0\0\xff\xff', jpeg.subarray(frame))).toBe('JPEG');
});

it('allows a PDF what mail and web servers put round it, but not an unfinished addition', async () => {
  const pdf = await FILES.PDF();
  expect(verdict('\xef\xbb\xbf\r\n', pdf, '\0'.repeat(5000), '<html><body> object moved</body></html>')).toBe('PDF');
  expect(verdict(pdf, '9 0 obj\n<< /Length 900 >>\nstream\n')).toBe('damaged');
  expect(verdict('PK\x03\x04plan.pdf', pdf)).toBe('archive');
});

it('does not take a video for a HEIC', () => {
  expect(verdict('\0\0\0\x18ftypmp42\0\0\0\0mp42isom')).toBe('notAPlan');
});

it.each(Object.keys(AWKWARD_IMAGES))('reads the size of %s without decoding it', async (name) => {
  expect(inspectFile(await AWKWARD_IMAGES[name]())).toMatchObject({ width: 400, height: 300 });
});
