import type { Size } from '@/lib/geometry/box';
import { lineHeightFor, scriptOf, TEXT_STYLES, type Script } from '@/lib/theme/typography';

export const LABEL_FONT_SIZE = TEXT_STYLES.caption.size;

/** Each character's advance in ems, rounded up: the widest of Inter and Noto Sans Devanagari, in either weight. */
const ADVANCES: [number, string][] = [
  [0, '\u0901\u0902\u093c\u0941\u0942\u0943\u0944\u0945\u0946\u0947\u0948\u094d\u200c\u200d'],
  [0.3, ' ijl\u0903\u093e\u093f\u0940\u0949\u094a\u094b\u094c'],
  [0.35, "',.:;`"],
  [0.4, '!()I[]ft।'],
  [0.45, 'r{}'],
  [0.5, '-/\\_इईरऱऽ'],
  [0.55, '"?s|'],
  [0.6, '17FJL^acekvxyzउऍऎएऐगटठडढतदनपबवह०१२३४५६७८९'],
  [0.65, '$*235689EPRSZbdghnopqu'],
  [0.7, '#+04<=>BKT~घङचथधमयष॥'],
  [0.75, 'ACDGHUVXY'],
  [0.8, '&NOQकछजझञणफभलळशस'],
  [0.9, 'wअऊऋख'],
  [1, 'M%@m…ॐ'],
  [1.1, 'Wआऑओऔ'],
];
const ADVANCE = new Map(ADVANCES.flatMap(([ems, characters]) => [...characters].map((each) => [each, ems] as const)));

/** Devanagari letters that join are narrower or wider than their sum. Each change errs on the wide side. */
const JOINS: [number, RegExp][] = [
  [-0.2, /[खगघचजञणतथधनपबभमयलवशषस]\u094d(?=[क-यल-ह])/g],
  [-0.15, /क\u094dष|ह\u094d[मय]/g],
  [-0.45, /[क-यल-ह]\u094dर/g],
  [0.4, /र[\u0941-\u0943]/g],
];

/** Enough for an emoji or a letter of any other script. */
const UNKNOWN_ADVANCE = 1.4;
export const PADDING = 2;
/** Inter's lines are as close as its letters allow, since every label hides some of the plan. */
const LINE_HEIGHT: Record<Script, number> = { latin: 15, devanagari: lineHeightFor('devanagari', LABEL_FONT_SIZE) };

function textWidth(text: string): number {
  let ems = 0;
  for (const character of text) ems += ADVANCE.get(character) ?? UNKNOWN_ADVANCE;
  if (scriptOf(text) === 'devanagari') {
    for (const [change, join] of JOINS) ems += change * (text.match(join)?.length ?? 0);
  }
  return ems * LABEL_FONT_SIZE;
}

/** Lines of text, and a box that is sure to hold them. */
export type Caption = Size & { lines: string[] };

export function captionOf(...lines: string[]): Caption {
  return {
    lines,
    width: Math.ceil(Math.max(...lines.map(textWidth))) + 2 * PADDING,
    height: lines.length * LINE_HEIGHT[scriptOf(lines.join(''))],
  };
}

/** Vowel marks, joiners and the consonant after a virama stay with their letter. */
const SYLLABLE = /[^](?:[\u094d\u200d][^ ]|[\u0300-\u036f\u0900-\u0903\u093a-\u094f\ufe0f])*/gu;

/** A user's text on one line, cut with an ellipsis where it is wider than `most`. */
export function shortened(text: string, most: number): string {
  const line = text.replace(/\s+/g, ' ');
  if (textWidth(line) <= most) return line;
  let kept = '';
  let width = textWidth('…');
  for (const syllable of line.match(SYLLABLE) ?? []) {
    width += textWidth(syllable);
    if (width > most) break;
    kept += syllable;
  }
  return `${kept.trimEnd()}…`;
}
