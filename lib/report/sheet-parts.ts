import { SWATCH_SIZE } from '@/lib/scene/legend';
import { lineHeightFor } from '@/lib/theme/typography';

import { gap, lineBlock, overlaid, rule, shapesBlock, shifted, stacked, type Block, type Pen } from './blocks';
import { present, SEPARATOR, type Report, type Row } from './content';
import { INK, padaTint } from './look';
import { widthOf, wrapParts, wrapText } from '@/lib/text/wrap';

/** Sets one report's text in one size, across one width. */
type Setting = { report: Report; width: number; fontSize: number };

/** A heading over blocks, of which a picture may show only the first few. */
export type Section = { heading: Block; blocks: Block[] };

const TITLE_SIZE = 22;
const LABEL_SHARE = 0.24;
const GUTTER = 8;

function pensOf({ fontSize }: Setting): Record<'body' | 'strong' | 'small' | 'heading', Pen> {
  const body = { fontSize, bold: false, colour: INK.text };
  return {
    body,
    strong: { ...body, bold: true },
    small: { ...body, fontSize: fontSize - 1, colour: INK.muted },
    heading: { fontSize: fontSize + 1, bold: true, colour: INK.accent },
  };
}

function leadingOf({ report }: Setting, fontSize: number): number {
  return lineHeightFor(report.project.labelLang === 'hi' ? 'devanagari' : 'latin', fontSize);
}

function linesOf(setting: Setting, texts: string[], pen: Pen): Block[] {
  return texts.map((text) => lineBlock(text, pen, leadingOf(setting, pen.fontSize)));
}

function paragraph(setting: Setting, text: string, pen: Pen, width = setting.width): Block {
  return stacked(linesOf(setting, wrapText(text, pen.fontSize, width), pen));
}

function statements(setting: Setting, parts: string[], pen: Pen, width = setting.width): Block {
  return stacked(linesOf(setting, wrapParts(parts, SEPARATOR, pen.fontSize, width), pen));
}

function headingOf(setting: Setting, text: string, colour: string = INK.accent): Block {
  return stacked([gap(setting.fontSize), paragraph(setting, text, { ...pensOf(setting).heading, colour }), gap(3)]);
}

export function headBlock(setting: Setting): Block {
  const { title, byline } = setting.report;
  const pens = pensOf(setting);
  return stacked([
    paragraph(setting, title, { ...pens.strong, fontSize: TITLE_SIZE }),
    paragraph(setting, byline, { ...pens.body, colour: INK.muted }),
    gap(8),
    rule(setting.width, INK.accent, 2),
    gap(8),
    statements(setting, setting.report.facts, pens.body),
    gap(8),
  ]);
}

/** Entries run on like words, so that the legend takes little of a picture's height. */
export function legendBlock(setting: Setting): Block {
  const pen = pensOf(setting).small;
  const textLeft = SWATCH_SIZE.width + 4;
  const rowHeight = SWATCH_SIZE.height + 2;
  let [x, y] = [0, GUTTER];
  return overlaid(
    setting.report.legend.map(({ text, shapes }) => {
      const width = textLeft + widthOf(text, pen.fontSize);
      if (x + width > setting.width) [x, y] = [0, y + rowHeight];
      const words = shifted(lineBlock(text, pen, SWATCH_SIZE.height), textLeft, 0);
      const entry = shifted(overlaid([shapesBlock(shapes, SWATCH_SIZE.height), words]), x, y);
      x += width + GUTTER;
      return entry;
    }),
  );
}

export function warningsBlock(setting: Setting): Block {
  const { readings, words } = setting.report;
  if (readings.warnings.length === 0) return gap(0);
  const { body } = pensOf(setting);
  const bullet = paragraph(setting, '•', { ...body, colour: INK.warning });
  const items = readings.warnings.map((warning) =>
    overlaid([bullet, shifted(paragraph(setting, warning, body, setting.width - body.fontSize), body.fontSize, 0)]),
  );
  return stacked([headingOf(setting, words('warnings'), INK.warning), ...items]);
}

function padaBadge({ pada }: Row, { small }: ReturnType<typeof pensOf>, width: number, height: number): Block {
  if (!pada) return gap(0);
  const box = { x: 0, y: 0, width, height };
  const paint = { fontSize: small.fontSize, bold: true, colour: INK.text, background: padaTint(pada.code) };
  return { ...gap(height), labels: [{ key: 'pada', lines: [pada.code], box, ...paint }] };
}

function rowBlock(setting: Setting, row: Row): Block {
  const pens = pensOf(setting);
  const labelWidth = setting.width * LABEL_SHARE;
  const badgeWidth = setting.fontSize * 2.4;
  const badgeLeft = labelWidth + GUTTER;
  const textLeft = badgeLeft + badgeWidth + GUTTER;
  const textWidth = setting.width - textLeft;
  const place = present(row.pada && row.pada.name, row.directionName, row.sideName, row.kind);
  const cells = overlaid([
    paragraph(setting, row.label, pens.strong, labelWidth),
    shifted(padaBadge(row, pens, badgeWidth, leadingOf(setting, setting.fontSize)), badgeLeft, 0),
    shifted(
      stacked([
        statements(setting, place, pens.body, textWidth),
        statements(setting, row.measures.flat(), pens.small, textWidth),
      ]),
      textLeft,
      0,
    ),
  ]);
  const padding = gap(Math.round(setting.fontSize / 4));
  return stacked([rule(setting.width), padding, cells, padding]);
}

export function sectionsOf(setting: Setting): Section[] {
  const { listings, notes, words } = setting.report;
  const { body } = pensOf(setting);
  const lists = listings.map(({ heading, rows }) => ({
    heading: headingOf(setting, heading),
    blocks: rows.map((row) => rowBlock(setting, row)),
  }));
  if (!notes) return lists;
  const blocks = linesOf(setting, wrapText(notes, body.fontSize, setting.width), body);
  return [...lists, { heading: headingOf(setting, words('notes')), blocks }];
}

export function continuedBlock(setting: Setting): Block {
  return paragraph(setting, setting.report.reportWords('continued'), { ...pensOf(setting).small, bold: true });
}

export function footBlock(setting: Setting): Block {
  const { readings, disclaimer } = setting.report;
  const { small } = pensOf(setting);
  return stacked([
    gap(setting.fontSize),
    rule(setting.width),
    gap(GUTTER),
    paragraph(setting, readings.method, small),
    gap(4),
    paragraph(setting, disclaimer, small),
  ]);
}
