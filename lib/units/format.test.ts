import { wordsFor } from '@/lib/i18n';

import { formatArea, formatDegrees, formatLength, formatPercent, wholePercents } from './format';

test.each([
  [3.81, 'feet', `12'6"`],
  [3.657, 'feet', `12'0"`],
  [1.0287, 'feet', `3'4.5"`],
  [0, 'feet', `0'0"`],
  [3.8, 'metres', '3.8 m'],
  [3.814, 'metres', '3.81 m'],
  [1200, 'metres', '1200 m'],
])('%f m in %s reads %s', (metres, unit, text) => {
  expect(formatLength(metres, unit)).toBe(text);
});

test.each([
  [98.0127, 'feet', '1,055 sq ft'],
  [2.61, 'feet', '28.1 sq ft'],
  [98.0127, 'metres', '98.01 sq m'],
  [1234.56, 'metres', '1,234.6 sq m'],
])('%f sq m in %s reads %s', (squareMetres, unit, text) => {
  expect(formatArea(squareMetres, unit, wordsFor('en'))).toBe(text);
});

test('a sliver does not read as nothing', () => {
  expect([0, 0.0001, 0.03125, 1].map(formatPercent)).toEqual(['0%', '<0.1%', '3.1%', '100%']);
});

test('whole percentages sum to 100', () => {
  expect(wholePercents([1 / 3, 1 / 3, 1 / 3])).toEqual([34, 33, 33]);
  expect(wholePercents([0.624, 0.376])).toEqual([62, 38]);
  expect(wholePercents([0.29, 0.71])).toEqual([29, 71]);
});

test('degrees are rounded, then wrapped', () => {
  expect([359.96, -14, 17.5].map((degrees) => formatDegrees(degrees))).toEqual(['0.0°', '346.0°', '17.5°']);
});
