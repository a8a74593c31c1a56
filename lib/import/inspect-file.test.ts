import * as fc from 'fast-check';

import { heicFile } from '@/e2e/support/awkward-files';
import { drawPlan, pdfFile } from '@/e2e/support/fixtures';
import { Refusal } from '@/lib/utils/refusal';

import { inspectFile } from './inspect-file';

function verdict(...parts: (Uint8Array | string)[]) {
  try {
    return inspectFile(
      Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part))),
    );
  } catch (error) {
    if (error instanceof Refusal) return error.reason;
    throw error;
  }
}

const small = () => drawPlan({ width: 40, height: 30 });
const FILES = {
  jpg: () => small().jpeg().toBuffer(),
  png: () => small().png().toBuffer(),
  heic: async () => (await heicFile()).buffer,
  pdf: async () => pdfFile([{}]).buffer,
};

describe.each(Object.entries(FILES))('a %s', (format, make) => {
  it('is known whole, and refused when cut anywhere before its last few bytes', async () => {
    const file = await make();
    expect(verdict(file)).toBe(format);
    const lengths = Array.from({ length: file.length - 12 }, (_, length) => length);
    const cuts = lengths
      .filter((length) => length < 200 || length % 17 === 0)
      .map((length) => verdict(file.subarray(0, length)));
    expect(new Set(cuts)).toEqual(new Set(['notAPlan', 'damaged']));
  });

  it('gets a verdict whichever of its bytes are wrong', async () => {
    const file = await make();
    const changes = fc.array(fc.tuple(fc.nat(200), fc.constantFrom(0, 1, 20, 0xc0, 0xff)), { maxLength: 8 });
    const check = (changed: [number, number][]) => {
      const copy = Buffer.from(file);
      for (const [at, value] of changed) copy[at] = value;
      expect([format, 'damaged', 'notAPlan', 'tooManyPixels']).toContain(verdict(copy));
    };
    fc.assert(fc.property(changes, check), { seed: 1, numRuns: 500 });
  });
});

it('does not take the end of a JPEG’s preview for the end of the JPEG', async () => {
  const jpeg = await FILES.jpg();
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, (jpeg.length + 2) >> 8, (jpeg.length + 2) & 0xff]);
  expect(verdict(header, jpeg, jpeg.subarray(2))).toBe('jpg');
  expect(verdict(header, jpeg, jpeg.subarray(2, -40))).toBe('damaged');
});

it('allows padding between a JPEG’s segments', async () => {
  const jpeg = await FILES.jpg();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  expect(verdict(jpeg.subarray(0, frame), '\0\0\xff\xff', jpeg.subarray(frame))).toBe('jpg');
});

it('allows a PDF what mail and web servers put round it, but not an unfinished addition', async () => {
  const pdf = await FILES.pdf();
  expect(verdict('\xef\xbb\xbf\r\n', pdf, '\0'.repeat(5000), '<html><body> object moved</body></html>')).toBe('pdf');
  expect(verdict(pdf, '9 0 obj\n<< /Length 900 >>\nstream\n')).toBe('damaged');
  expect(verdict('PK\x03\x04plan.pdf', pdf)).toBe('notAPlan');
});

it('does not take a video or an AVIF for a HEIC', () => {
  expect(verdict('\0\0\0\x18ftypmp42\0\0\0\0mp42isom')).toBe('notAPlan');
  expect(verdict('\0\0\0\x18ftypavif\0\0\0\0mif1miaf')).toBe('notAPlan');
});
