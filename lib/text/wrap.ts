import { captionOf, LABEL_FONT_SIZE, PADDING, shortened } from '@/lib/text/text-size';

/** Never less than the text's width in either of the app's fonts. */
export function widthOf(text: string, fontSize: number): number {
  return ((captionOf(text).width - 2 * PADDING) * fontSize) / LABEL_FONT_SIZE;
}

/** A word that is wider than a line, cut between syllables. */
function piecesOf(word: string, fontSize: number, width: number): string[] {
  const pieces: string[] = [];
  // No line holds more than this, and measuring all the rest for every line would take quadratic time.
  const reach = Math.ceil(width);
  for (let at = 0; at < word.length; at += pieces[pieces.length - 1].length) {
    const ahead = word.slice(at, at + reach);
    const fitting = shortened(ahead, (width * LABEL_FONT_SIZE) / fontSize);
    const whole = widthOf(ahead, fontSize) <= width || !fitting.endsWith('…');
    pieces.push(whole ? ahead : ahead.slice(0, fitting.length - 1) || [...ahead][0]);
  }
  return pieces;
}

/** As many whole parts on each line as fit. A part that is too wide alone is wrapped by its words. */
export function wrapParts(parts: string[], joiner: string, fontSize: number, width: number): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const longer = `${lines[lines.length - 1]}${joiner}${part}`;
    if (lines.length > 0 && widthOf(longer, fontSize) <= width) lines[lines.length - 1] = longer;
    else if (widthOf(part, fontSize) <= width) lines.push(part);
    else lines.push(...(part.includes(' ') ? wrapText(part, fontSize, width) : piecesOf(part, fontSize, width)));
  }
  return lines;
}

/** SVG does not wrap text, and a picture must know its height before it is drawn. Line breaks are kept. */
export function wrapText(text: string, fontSize: number, width: number): string[] {
  return text.split('\n').flatMap((paragraph) => wrapParts(paragraph.split(' '), ' ', fontSize, width));
}
