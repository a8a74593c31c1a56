import { captionOf, shortened } from './text-size';

// The widest that Chromium sets each text at 12 px, in the bundled fonts and either weight.
test.each([
  ['W4', 19.8],
  ['WNW', 33.6],
  ['Pushpadanta', 77.1],
  ['Brahmasthan', 79.1],
  ['ब्रह्मस्थान', 40.5],
  ['पापयक्ष्मा', 41.7],
  ['गृहक्षत', 30.2],
  ['पू-उ-पू', 29.8],
  ['शौचालय', 39.5],
  ['रूम', 17.4],
])('the box for %s holds it, with little to spare', (text, measured) => {
  expect(captionOf(text).width).toBeGreaterThan(measured + 3);
  expect(captionOf(text).width).toBeLessThan(measured + 16);
});

test('a long label is cut between syllables and whole emoji, and kept on one line', () => {
  expect(shortened('Main\ndoor', 96)).toBe('Main door');
  expect(shortened('🏠🏠🏠🏠🏠', 50)).toBe('🏠🏠…');
  const cuts = Array.from({ length: 36 }, (_, i) => shortened('ब्रह्मस्थान कक्ष', 20 + i));
  expect([...new Set(cuts)]).toEqual(['ब्र…', 'ब्रह्म…', 'ब्रह्मस्था…']);
});
