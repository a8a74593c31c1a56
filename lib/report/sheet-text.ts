import { SEPARATOR } from '@/lib/readings/wording';
import { wrapParts, wrapText } from '@/lib/text/wrap';
import { lineHeightFor, SCRIPT_OF_LANGUAGE } from '@/lib/theme/typography';

import { lineBlock, stacked, type Block, type TextPaint } from './blocks';
import type { Report } from './content';
import { INK } from './look';

/** Sets one report's text in one size of type. Widths are the sheet's own unless given. */
export type Typesetter = {
  report: Report;
  width: number;
  paints: Record<'body' | 'strong' | 'small' | 'heading', TextPaint>;
  /** The height of a line of body text. */
  leading: number;
  lines(text: string, paint: TextPaint, width?: number): Block[];
  paragraph(text: string, paint: TextPaint, width?: number): Block;
  /** Short statements that run on, and break between one another. */
  statements(parts: string[], paint: TextPaint, width?: number): Block;
};

export function typesetterFor(report: Report, fullWidth: number, fontSize: number): Typesetter {
  const body = { fontSize, bold: false, colour: INK.text };
  const leadingAt = (size: number): number => lineHeightFor(SCRIPT_OF_LANGUAGE[report.project.labelLang], size);
  const set = (texts: string[], paint: TextPaint): Block[] =>
    texts.map((text) => lineBlock(text, paint, leadingAt(paint.fontSize)));
  const lines: Typesetter['lines'] = (text, paint, width = fullWidth) => set(wrapText(text, paint, width), paint);
  return {
    report,
    width: fullWidth,
    paints: {
      body,
      strong: { ...body, bold: true },
      small: { ...body, fontSize: fontSize - 1, colour: INK.muted },
      heading: { fontSize: fontSize + 1, bold: true, colour: INK.accent },
    },
    leading: leadingAt(fontSize),
    lines,
    paragraph: (text, paint, width) => stacked(lines(text, paint, width)),
    statements: (parts, paint, width = fullWidth) => stacked(set(wrapParts(parts, SEPARATOR, paint, width), paint)),
  };
}
