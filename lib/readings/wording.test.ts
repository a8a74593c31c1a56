import { wordsFor } from '@/lib/i18n';
import { detailOf, doorOn, exclusionOf, SQUARE } from '@/testing/sample-plans';

import { nameOf } from './wording';

const door = (label) => ({ ...doorOn(0, 0.4, 0.6), label });

test.each([
  [door('Door 12'), 'Door 12', 'द्वार 12'],
  [exclusionOf(SQUARE, 'Exclusion 2'), 'Exclusion 2', 'छोड़ा गया क्षेत्र 2'],
  [door(' '), 'Door', 'द्वार'],
  [door('Door 1 (main)'), 'Door 1 (main)', 'Door 1 (main)'],
  [door('Gate 1'), 'Gate 1', 'Gate 1'],
  [detailOf('other', SQUARE, 'Door 1'), 'Door 1', 'Door 1'],
])('only a stock label follows the language: %#', (item, english, hindi) => {
  expect([nameOf(item, wordsFor('en')), nameOf(item, wordsFor('hi'))]).toEqual([english, hindi]);
});
