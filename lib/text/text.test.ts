import * as fc from 'fast-check';

import { textWidth } from './text-width';
import { shortened, wrapText } from './wrap';

const font = (bold = false) => ({ fontSize: 12, bold });
const squeezed = (text) => text.replace(/\s/g, '');

// As Chromium sets each at 12 px in the bundled fonts, regular and bold.
test.each([
  ['S7', 14.5, 14.7],
  ['W4', 19.2, 19.8],
  ['WNW', 32.7, 33.6],
  ['Brahmasthan', 74.6, 76.9],
  ['ब्रह्मस्थान', 38.3, 40.5],
  ['गृहक्षत', 28.6, 30.2],
  ['पू-उ-पू', 28.4, 29.8],
  ['शौचालय', 37.1, 39.5],
  ['रूम', 16.5, 17.4],
  ['द्वार', 14.9, 15.7],
])('%s is measured to within a pixel, and never short', (text, regular, bold) => {
  for (const spare of [textWidth(text, font()) - regular, textWidth(text, font(true)) - bold]) {
    expect(spare).toBeGreaterThan(-0.06);
    expect(spare).toBeLessThan(1);
  }
});

test('a long label is cut between syllables and whole emoji, and kept on one line', () => {
  expect(shortened('Main\ndoor', font(), 96)).toBe('Main door');
  expect(shortened('🏠🏠🏠🏠🏠', font(), 50)).toBe('🏠🏠…');
  const cuts = Array.from({ length: 30 }, (_, i) => shortened('ब्रह्मस्थान कक्ष', font(), 18 + i));
  expect([...new Set(cuts)]).toEqual(['ब्र…', 'ब्रह्म…', 'ब्रह्मस्था…']);
});

test('wrapping loses nothing, overfills no line and parts no syllable', () => {
  const piece = fc.constantFrom('a', 'W', ' ', '\n', '…', '🏠', 'क्ष्मा', 'कि', 'long'.repeat(9));
  const check = (text, width) => {
    const lines = wrapText(text, font(), width);
    expect(squeezed(lines.join(''))).toBe(squeezed(text));
    expect(lines.filter((line) => textWidth(line, font()) > width || /^\p{M}|्$|\p{Cs}/u.test(line))).toEqual([]);
  };
  const text = fc.string({ unit: piece, maxLength: 80, size: 'max' });
  fc.assert(fc.property(text, fc.integer({ min: 80, max: 540 }), check), { seed: 5, numRuns: 200 });
});
