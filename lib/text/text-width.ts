import { fontFamilyFor, scriptOf } from '@/lib/theme/typography';

import GLYPH_WIDTHS from './glyph-widths.json';

export type Font = { fontSize: number; bold: boolean };

/** Enough for an emoji or a letter of any other script. */
const UNKNOWN_WIDTH = 140;
const VIRAMA = '\u094d';

/** For each font, the widths of its characters, half forms and joined letters, in hundredths of an em. */
const WIDTHS = new Map(
  Object.entries(GLYPH_WIDTHS).map(([family, byWidth]) => [
    family,
    new Map(Object.entries(byWidth).flatMap(([width, glyphs]) => glyphs.split('\t').map((each) => [each, +width]))),
  ]),
);

/** The width of a line in the bundled font that it is set in. Kerning aside, it errs on the wide side. */
export function textWidth(text: string, { fontSize, bold }: Font): number {
  const script = scriptOf(text);
  const widths = WIDTHS.get(fontFamilyFor(script, bold)) as Map<string, number>;
  const characters = [...text];
  let total = 0;
  for (let at = 0; at < characters.length; at++) {
    let glyph = characters[at];
    const next = characters[at + 1];
    if (script === 'devanagari' && next) {
      const after = characters[at + 2] ?? '';
      if (next !== VIRAMA && widths.has(glyph + next)) glyph += next;
      else if (next === VIRAMA && widths.has(glyph + next) && widths.has(after + VIRAMA))
        glyph += widths.has(glyph + next + after) ? next + after : next;
      at += [...glyph].length - 1;
    }
    total += widths.get(glyph) ?? UNKNOWN_WIDTH;
  }
  return (total * fontSize) / 100;
}
