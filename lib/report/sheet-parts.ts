import { SWATCH_SIZE, type LegendEntry } from '@/lib/scene/legend';
import { textWidth } from '@/lib/text/text-width';

import { gap, lineBlock, overlaid, rule, shapesBlock, shifted, stacked, type Block } from './blocks';
import { INK } from './look';
import type { Typesetter } from './sheet-text';

const TITLE_SIZE = 22;
const GUTTER = 8;
/** Of the sheet's width, for whoever prepared it. */
const AUTHOR_SHARE = 0.42;

export function headingBlock({ paints, paragraph }: Typesetter, text: string, colour: string = INK.accent): Block {
  return stacked([gap(paints.body.fontSize), paragraph(text, { ...paints.heading, colour }), gap(2)]);
}

function authorBlock({ report, paints, paragraph }: Typesetter, width: number): Block {
  const lines = report.preparedBy.map((line, i) =>
    paragraph(line, { ...paints.small, bold: i === 0, colour: INK.text }, width),
  );
  return stacked([paragraph(report.reportWords('preparedBy'), paints.small, width), ...lines]);
}

export function headBlock(type: Typesetter): Block {
  const { report, paints, width } = type;
  const widest = Math.max(...report.preparedBy.map((line) => textWidth(line, paints.strong)), 80);
  const authorWidth = report.preparedBy.length ? Math.min(widest, width * AUTHOR_SHARE) : 0;
  const titleWidth = authorWidth ? width - authorWidth - 2 * GUTTER : width;
  const title = stacked([
    type.paragraph(report.title, { ...paints.strong, fontSize: TITLE_SIZE }, titleWidth),
    type.paragraph(report.byline, { ...paints.body, colour: INK.muted }, titleWidth),
  ]);
  return stacked([
    authorWidth ? overlaid([title, shifted(authorBlock(type, authorWidth), width - authorWidth, 0)]) : title,
    gap(GUTTER),
    rule(width, INK.accent, 2),
    gap(GUTTER),
    type.statements(report.facts, paints.body),
    gap(4),
  ]);
}

/** Entries run on like words, so that the legend takes little of a picture's height. */
export function legendBlock({ paints: { small }, width }: Typesetter, legend: LegendEntry[]): Block {
  const textLeft = SWATCH_SIZE.width + 4;
  const rowHeight = SWATCH_SIZE.height + 2;
  let [x, y] = [0, 4];
  return overlaid(
    legend.map(({ text, shapes }) => {
      const entryWidth = textLeft + textWidth(text, small);
      if (x + entryWidth > width) [x, y] = [0, y + rowHeight];
      const words = shifted(lineBlock(text, small, SWATCH_SIZE.height), textLeft, 0);
      const entry = shifted(overlaid([shapesBlock(shapes, SWATCH_SIZE.height), words]), x, y);
      x += entryWidth + 1.5 * GUTTER;
      return entry;
    }),
  );
}

export function warningsBlock(type: Typesetter): Block {
  const { readings, words } = type.report;
  if (readings.warnings.length === 0) return gap(0);
  const { body } = type.paints;
  const bullet = type.paragraph('•', { ...body, colour: INK.warning });
  const items = readings.warnings.map((warning) =>
    overlaid([bullet, shifted(type.paragraph(warning, body, type.width - body.fontSize), body.fontSize, 0)]),
  );
  return stacked([headingBlock(type, words('warnings'), INK.warning), ...items]);
}

export function cutShortBlock({ report, paints, paragraph }: Typesetter): Block {
  return paragraph(report.reportWords('cutShort'), { ...paints.small, bold: true });
}

export function footBlock({ report, paints, paragraph, width }: Typesetter): Block {
  const { readings, words } = report;
  const terms = [
    words('explanation.pada'),
    `${readings.method} — ${readings.aboutMethod}`,
    ...(readings.doors.length ? [words('explanation.northRange')] : []),
  ];
  return stacked([
    gap(paints.body.fontSize),
    rule(width),
    gap(GUTTER),
    paragraph(terms.join(' '), paints.small),
    gap(6),
    paragraph(words('disclaimer'), paints.small),
  ]);
}
