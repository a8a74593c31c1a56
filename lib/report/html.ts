import { SEPARATOR } from '@/lib/readings/wording';
import { SWATCH_SIZE, type LegendEntry } from '@/lib/scene/legend';

import type { Report } from './content';
import { figureSvg, imageDefinition, type Embedded } from './embedded';
import { escapeMarkup } from './escape';
import { figureOf, type Figure, type PlanCrop } from './figure';
import { fileStem } from './file-name';
import { fontFaces } from './fonts';
import { element, lines, together } from './html-elements';
import { printStyle } from './html-style';
import { detailsTable, directionsTable, doorsTable, padasTable } from './html-tables';
import { PAGE_MARGIN, PAPER, type PageSetup, type PageSize } from './paper';
import { sceneSvg } from './scene-svg';

type PageFigures = { directions: Figure; padas: Figure };

/** The scene's labels come out at 9 pt. */
const UNITS_PER_POINT = 1 / 0.75;
/** Points of each figure's page that are kept for text. The first has the head of the report too. */
const ROOM_FOR_TEXT = { directions: 330, padas: 230 };
/** The head names the padas of this many doors. */
const DOORS_AT_HEAD = 3;

export function pageFigures(report: Report, size: PageSize): PageFigures {
  const { width, height } = PAPER[size];
  const figure = (topic: keyof PageFigures): Figure =>
    figureOf(report, topic, {
      width: Math.round((width - 2 * PAGE_MARGIN) * UNITS_PER_POINT),
      height: Math.round((height - 2 * PAGE_MARGIN - ROOM_FOR_TEXT[topic]) * UNITS_PER_POINT),
    });
  return { directions: figure('directions'), padas: figure('padas') };
}

function legendHtml(legend: LegendEntry[]): string {
  const swatch = `<svg viewBox="0 0 ${SWATCH_SIZE.width} ${SWATCH_SIZE.height}">`;
  const items = legend.map(
    ({ text, shapes }) => `<li>${swatch}${sceneSvg({ shapes, labels: [] })}</svg>${escapeMarkup(text)}</li>`,
  );
  return items.length > 0 ? `<ul class="legend">${items.join('\n')}</ul>` : '';
}

function figureHtml(figure: Figure, crop: PlanCrop | null, definitions = ''): string {
  const { width, height } = figure.size;
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg class="plan" ${size}>${definitions}${figureSvg(figure, crop)}</svg>\n${legendHtml(figure.legend)}`;
}

/** The disclaimer is here so that nothing can push it off the first page. */
function headHtml({ title, byline, preparedBy, facts, readings, words, reportWords }: Report): string {
  const author = `<address>${element('div', reportWords('preparedBy'), 'muted')}${lines(preparedBy)}</address>`;
  const doors = readings.doors.slice(0, DOORS_AT_HEAD).map(({ label, headline }) => `${label}: ${headline}`);
  const warnings = readings.warnings.map((warning) => element('li', warning)).join('');
  return `<header><div>${element('h1', title)}${element('p', byline, 'muted')}</div>${preparedBy.length ? author : ''}</header>
${element('p', words('disclaimer'), 'remark')}
${doors.length ? element('p', doors.join(SEPARATOR), 'doors') : ''}
${element('p', facts.join(SEPARATOR))}
${warnings && `<ul class="warnings">${warnings}</ul>`}`;
}

function centreHtml({ readings, words }: Report): string {
  const { extent, contents, remark } = readings.centre;
  return together(
    element('h3', words('brahmasthan')),
    element('p', [words('explanation.brahmasthan'), remark ?? ''].join(' '), 'remark'),
    element('b', extent),
    lines([contents.length ? `${words('contents')}: ${contents.join(', ')}` : words('reading.nothingMarked')]),
  );
}

function directionsHtml(report: Report, figure: Figure, crop: PlanCrop | null): string {
  const { readings, words, reportWords } = report;
  return [
    together(element('h2', reportWords('directionsAndRooms')), figureHtml(figure, crop, imageDefinition(crop))),
    detailsTable(report),
    readings.details.some(({ shares }) => shares) ? element('p', words('explanation.shares'), 'remark') : '',
    centreHtml(report),
    element('h3', reportWords('allDirections')),
    element('p', reportWords('bearingsNote'), 'remark lead'),
    directionsTable(report),
  ].join('\n');
}

function padasHtml(report: Report, figure: Figure, crop: PlanCrop | null): string {
  const { readings, words, reportWords } = report;
  const about = [words('explanation.pada'), `${readings.method} — ${readings.aboutMethod}`, reportWords('wallsNote')];
  return [
    together(
      element('h2', reportWords('padasAndDoors')),
      element('p', about.join(' '), 'remark'),
      figureHtml(figure, crop),
    ),
    doorsTable(report),
    readings.doors.length ? element('p', words('explanation.northRange'), 'remark') : '',
    element('h3', reportWords('allPadas')),
    padasTable(report),
  ].join('\n');
}

/** The page that becomes the PDF. */
export function reportHtml(report: Report, figures: PageFigures, { fonts, crop }: Embedded, page: PageSetup): string {
  const { project, words, notes } = report;
  return `<!DOCTYPE html>
<html lang="${project.labelLang}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', fileStem(project))}
<style>${fontFaces(fonts)}${printStyle(project.labelLang, page)}</style>
</head>
<body>
${headHtml(report)}
${directionsHtml(report, figures.directions, crop)}
${notes && element('h2', words('notes')) + element('p', notes, 'notes')}
${padasHtml(report, figures.padas, crop)}
</body>
</html>
`;
}
