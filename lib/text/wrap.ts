import { textWidth, type Font } from './text-width';

/** Vowel marks, joiners and the consonant after a virama stay with their letter. */
const SYLLABLE = /[^](?:[\u094d\u200d][^ ]|[\u0300-\u036f\u0900-\u0903\u093a-\u094f\ufe0f])*/gu;

/** As many parts on each line as fit; one that is too wide alone goes to `split`. */
function fillLines(
  parts: string[],
  joiner: string,
  font: Font,
  width: number,
  split: (part: string) => string[],
): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const longer = `${lines[lines.length - 1]}${joiner}${part}`;
    if (lines.length > 0 && textWidth(longer, font) <= width) lines[lines.length - 1] = longer;
    else lines.push(...(textWidth(part, font) <= width ? [part] : split(part)));
  }
  return lines;
}

function breakWord(word: string, font: Font, width: number): string[] {
  return fillLines(word.match(SYLLABLE) ?? [], '', font, width, (syllable) => [syllable]);
}

/** SVG does not wrap text, and a picture must know its height before it is drawn. Line breaks are kept. */
export function wrapText(text: string, font: Font, width: number): string[] {
  return text
    .split('\n')
    .flatMap((paragraph) => fillLines(paragraph.split(' '), ' ', font, width, (word) => breakWord(word, font, width)));
}

/** Breaks between parts where it can, and between their words where it must. */
export function wrapParts(parts: string[], joiner: string, font: Font, width: number): string[] {
  return fillLines(parts, joiner, font, width, (part) => wrapText(part, font, width));
}

/** A user's text on one line, cut with an ellipsis where it is wider than `most`. */
export function shortened(text: string, font: Font, most: number): string {
  const line = text.replace(/\s+/g, ' ');
  if (textWidth(line, font) <= most) return line;
  return `${breakWord(line, font, most - textWidth('…', font))[0].trimEnd()}…`;
}
