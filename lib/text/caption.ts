import type { Size } from '@/lib/geometry/box';
import { scriptOf, TEXT_STYLES, type Script } from '@/lib/theme/typography';

import { textWidth, type Font } from './text-width';
import { shortened, wrapText } from './wrap';

/** A label's lines, and a box that holds them. */
export type Caption = Size & Font & { lines: string[] };

export const CAPTION_PADDING = 3;
/** As close as each script's letters allow, since every label hides some of the plan. */
const LINE_HEIGHT: Record<Script, number> = { latin: 15, devanagari: 18 };

/** A user's name for a thing is cut beyond the first, and says too little under the second. */
const NAME_WIDTH = { most: 96, least: 64 };

const captionFont = (bold: boolean): Font => ({ fontSize: TEXT_STYLES.caption.size, bold });

export function captionOf(lines: string[], bold = false): Caption {
  const font = captionFont(bold);
  return {
    ...font,
    lines,
    width: Math.ceil(Math.max(...lines.map((line) => textWidth(line, font)))) + 2 * CAPTION_PADDING,
    height: lines.length * LINE_HEIGHT[scriptOf(lines.join(''))],
  };
}

/** At least as wide as it is tall, to stand on a tile. */
export function numberCaption(number: number): Caption {
  const caption = captionOf([String(number)], true);
  return { ...caption, width: Math.max(caption.width, caption.height) };
}

/** A user's text on one line. */
export function nameCaption(name: string, most = NAME_WIDTH.most): Caption {
  return captionOf([shortened(name, captionFont(false), most)]);
}

/** A user's text on one line or two of this width, or cut if it is longer; null where even that leaves too little. */
export function captionWithin(name: string, width: number): Caption | null {
  const text = name.replace(/\s+/g, ' ');
  const lines = wrapText(text, captionFont(false), width);
  if (lines.length <= 2 && lines.join(' ') === text) return captionOf(lines);
  return width >= NAME_WIDTH.least ? nameCaption(text, width) : null;
}
