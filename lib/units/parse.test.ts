import { parseAngle } from './parse-angle';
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
])('north %p is %p', (text, degrees) => expect(parseAngle(text)).toBe(degrees));

test.each(['', ' ', '-', '.', 'north', '12.5.1', '1e3', '0x10', '12 5', "12°30'", 'Infinity'])(
  'north %p is refused',
  (text) => expect(parseAngle(text)).toBeNull(),
);

test.each([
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
  ['3,800 m', 'ambiguous-comma'],
  ['3,800', 'ambiguous-comma'],
])('the length %p is refused as %s', (text, fault) => expect(parseLength(text, 'metres')).toBe(fault));
