import { SWATCH_SIZE, type LegendEntry } from '@/lib/scene/legend';

import { SEPARATOR, type Report } from './content';
import { figureSvg, fontFaces, type Embedded } from './embedded';
import { escapeMarkup } from './escape';
import { fileStem } from './file-name';
import { figureOf, type Figure } from './figure';
import { printStyle } from './html-style';
import { directionsHtml, element, listingHtml, padasHtml } from './html-tables';
import { PAGE_MARGIN, PAPER, type PageSetup, type PageSize } from './paper';
import { sceneSvg } from './scene-svg';

/** The scene's labels come out at 8.4 pt. */
const UNITS_PER_POINT = 1 / 0.7;
/** Points of the first page that are kept for the title above the plan, and the legend and disclaimer below it. */
const ROOM_FOR_TEXT = 200;

export function pageFigure(report: Report, size: PageSize): Figure {
  const { width, height } = PAPER[size];
  return figureOf(report, {
    width: Math.round((width - 2 * PAGE_MARGIN) * UNITS_PER_POINT),
    height: Math.round((height - 2 * PAGE_MARGIN - ROOM_FOR_TEXT) * UNITS_PER_POINT),
  });
}

function legendHtml(legend: LegendEntry[]): string {
  const swatch = `<svg width="${SWATCH_SIZE.width}" height="${SWATCH_SIZE.height}">`;
  const items = legend.map(
    ({ text, shapes }) => `<li>${swatch}${sceneSvg({ shapes, labels: [] })}</svg>${escapeMarkup(text)}</li>`,
  );
  return items.length > 0 ? `<ul class="legend">${items.join('\n')}</ul>` : '';
}

function warningsHtml({ readings, words }: Report): string {
  const items = readings.warnings.map((warning) => element('li', warning)).join('');
  return items && `<section class="warnings">${element('h2', words('warnings'))}<ul>${items}</ul></section>`;
}

/** The page that becomes the PDF. The method and the disclaimer stay with the plan, which is what gets passed on. */
export function reportHtml(report: Report, figure: Figure, { fonts, image }: Embedded, page: PageSetup): string {
  const { project, words, notes } = report;
  const { width, height } = figure.size;
  return `<!DOCTYPE html>
<html lang="${project.labelLang}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', fileStem(project))}
<style>${fontFaces(fonts)}${printStyle(project.labelLang, page)}</style>
</head>
<body>
<header>${element('h1', report.title)}${element('p', report.byline, 'muted')}</header>
${element('p', report.facts.join(SEPARATOR), 'facts')}
<svg class="plan" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${figureSvg(figure, image)}</svg>
${legendHtml(report.legend)}
<footer>${element('p', report.readings.method)}${element('p', report.disclaimer)}</footer>
${warningsHtml(report)}
${report.listings.map((listing) => listingHtml(report, listing)).join('\n')}
${notes && element('h2', words('notes')) + element('p', notes, 'notes')}
${directionsHtml(report)}
${padasHtml(report)}
</body>
</html>
`;
}
