import * as fc from 'fast-check';

import { wordsFor } from '@/lib/i18n';
import { DIRECTIONS } from '@/lib/vastu/names';

import { formatDegrees, formatLength } from './format';
import { parseAngle } from './parse-angle';
import { parseBearing } from './parse-bearing';
import { parseLength } from './parse-length';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 12.5° ', 12.5],
  ['12.5 deg', 12.5],
  ['१२.५', 12.5],
  ['.5', 0.5],
  ['12.', 12],
  ['-10', 350],
  ['−10', 350],
  ['360', 0],
  ['359.96', 0],
  ['-0', 0],
  ['725', 5],
  ['17.54', 17.5],
  ["17°30'", 17.5],
  ['17° 30′ 36″', 17.5],
  ['17º30', 17.5],
  ["-0°30'", 359.5],
  ['17 deg', 17],
  ['17 deg 30 min', 17.5],
  ['१७ डिग्री', 17],
])('north %p is %p', (text, degrees) => expect(parseAngle(text)).toBe(degrees));

test.each(['', ' ', '-', '.', 'north', '12.5.1', '1730', '1e3', '0x10', '12 5', "12°60'", 'Infinity'])(
  'north %p is refused',
  (text) => expect(parseAngle(text)).toBeNull(),
);

test.each([
  ['73', 73],
  ['-10', 350],
  ['73° E', 73],
  ['73°ENE', 73],
  ['E 73', 73],
  ['350 N', 350],
  ['190s', 190],
  ['N 30 E', 30],
  ['N-30-E', 30],
  ['n30w', 330],
  ["S 30°30' E", 149.5],
  ['S 30 deg W', 210],
  ['NE', 45],
  ['north east', 45],
  ['उत्तर पूर्व', 45],
  ['30° W', 'disagrees'],
  ['N 120 E', 'not-a-bearing'],
  ['E 30 N', 'not-a-bearing'],
  ['730', 'not-a-bearing'],
  ['73 75', 'not-a-bearing'],
  ['left', 'not-a-bearing'],
  ['', 'not-a-bearing'],
])('the bearing %p is %p', (text, bearing) => expect(parseBearing(text)).toBe(bearing));

test.each([
  ['12-6', 3.81],
  ['12 - 6"', 3.81],
  ['12-6½', 3.8227],
  [`12'-6-1/2"`, 3.8227],
  [`12'-0"`, 3.6576],
  [`12' ½"`, 3.6703],
  [`12½'`, 3.81],
  [`12-1/2'`, 3.81],
  ['12 1/2 ft', 3.81],
  ['12 ft, 6 in', 3.81],
  ['12 ft. 6 in.', 3.81],
  ['12 feet and 6 inches', 3.81],
  ['3m 80cm', 3.8],
  ['3.8 mts', 3.8],
  ['10 yd', 9.144],
  ['10 gaj', 9.144],
  ['10 गज़', 9.144],
  ['१२ फीट', 3.6576],
  ['12 फ़ीट 6 इंच', 3.81],
  ['30 फुट', 9.144],
  ['3.8 मी', 3.8],
  [`12'6"`, 3.81],
  [`12' 6`, 3.81],
  ['12’-6”', 3.81],
  [`12'-6''`, 3.81],
  ['12 ft 6 in', 3.81],
  [`12'6½"`, 3.8227],
  [`12' 6 1/2"`, 3.8227],
  [`3'4.5"`, 1.0287],
  [`12'`, 3.6576],
  ['12.5 ft', 3.81],
  ['150"', 3.81],
  ['3.8 m', 3.8],
  ['3,8 m', 3.8],
  ['3.8M', 3.8],
  ['३.८ m', 3.8],
  ['380 cm', 3.8],
  ['3800 mm', 3.8],
  ['3,800 mm', 3.8],
  ['3 800 mm', 3.8],
  ['1,00,000 mm', 100],
  ['0,800 m', 0.8],
])('the length %p is %p m, whatever the unit beside the field', (text, metres) => {
  expect(parseLength(text, 'feet')).toBeCloseTo(metres, 9);
  expect(parseLength(text, 'metres')).toBeCloseTo(metres, 9);
});

test('a bare number is in the unit beside the field', () => {
  expect(parseLength('12', 'feet')).toBeCloseTo(3.6576, 9);
  expect(parseLength('12', 'metres')).toBe(12);
});

test.each([
  ['0', 'zero'],
  [`0'0"`, 'zero'],
  ['', 'not-a-length'],
  ['long', 'not-a-length'],
  ['-3 m', 'not-a-length'],
  [`12'14"`, 'not-a-length'],
  [`12' 6 1/0"`, 'not-a-length'],
  ['1.2.3 m', 'not-a-length'],
  ['12 6', 'not-a-length'],
  ['12-14', 'not-a-length'],
  [`12'12"`, 'not-a-length'],
  ['3m 8', 'not-a-length'],
  ['3 m 6 in', 'not-a-length'],
  ['12/6', 'not-a-length'],
  [`12' x 10'`, 'not-a-length'],
  ['3,800 m', 'ambiguous-comma'],
  ['3,800', 'ambiguous-comma'],
])('the length %p is refused as %s', (text, fault) => expect(parseLength(text, 'metres')).toBe(fault));

describe.each(['en', 'hi'] as const)('whatever is printed in %s can be read', (language) => {
  const words = wordsFor(language);

  test('lengths and angles', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 99_000 }), (hundredths) => {
        const value = hundredths / 100;
        for (const unit of ['feet', 'metres'] as const) {
          expect(Math.abs(+parseLength(formatLength(value, unit, words), 'feet') - value)).toBeLessThan(0.0064);
        }
        expect(formatDegrees(parseAngle(formatDegrees(value)))).toBe(formatDegrees(value));
      }),
      { seed: 12 },
    );
  });

  test.each(DIRECTIONS)('%s', (code) => {
    const names = [words(`directionName.${code}`), words(`directionShort.${code}`)];
    expect(names.map(parseBearing)).toEqual(names.map(() => DIRECTIONS.indexOf(code) * 22.5));
  });
});
