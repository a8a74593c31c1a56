import { DARK, LIGHT } from './palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('%s text has a contrast of 4.5 on every ground that it stands on', (_, palette) => {
  const tones = Object.keys(palette.tint);
  const pairs = [
    ...['text', 'mutedText'].flatMap((ink) =>
      ['page', 'card', 'fill'].map((ground) => [palette[ink], palette[ground]]),
    ),
    ...tones.flatMap((tone) =>
      [palette.page, palette.card, palette.tint[tone], palette.onSolid].map((other) => [palette[tone], other]),
    ),
  ];
  expect(pairs.filter(([a, b]) => contrast(a, b) < 4.5)).toEqual([]);
});
