import type { Size } from '@/lib/geometry/box';
import { scriptOf, TEXT_STYLES, type Script } from '@/lib/theme/typography';

import { textWidth, type Font } from './text-width';

/** A label's lines, and a box that holds them. */
export type Caption = Size & Font & { lines: string[] };

export const CAPTION_PADDING = 3;
/** As close as each script's letters allow, since every label hides some of the plan. */
const LINE_HEIGHT: Record<Script, number> = { latin: 15, devanagari: 18 };

export const captionFont = (bold: boolean): Font => ({ fontSize: TEXT_STYLES.caption.size, bold });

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
