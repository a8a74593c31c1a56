import type { DirectionReading, PadaReading } from '@/lib/readings/readings';
import type { PadaCode } from '@/lib/vastu/names';

import { present, type Listing, type Report, type Row } from './content';
import { escapeMarkup } from './escape';
import { padaTint } from './look';
import { sceneSvg } from './scene-svg';
import { WALL_KEY_SIZE, wallKey } from './wall-key';

/** A heading, and the column's share of the table's width. */
type Column = [string, number];

export const element = (tag: string, text: string, className?: string): string =>
  `<${tag}${className ? ` class="${className}"` : ''}>${escapeMarkup(text)}</${tag}>`;

const muted = (...texts: (string | null)[]): string =>
  present(...texts)
    .map((text) => element('div', text, 'muted'))
    .join('');

/** A line must not break between a pada and its share, or the share would seem to be the next pada's. */
const unparted = (text: string): string => text.replace(/ (?=\S+%)/g, '\u00a0');

const firstStressed = ([first, ...rest]: string[]): string => element('div', unparted(first)) + muted(...rest);

const padaCell = (code: PadaCode, name: string, remark: string | null = null): string =>
  `<div class="pada"><b style="background:${padaTint(code)}">${code}</b><div>${escapeMarkup(name)}${muted(remark)}</div></div>`;

/** Each cell is markup already. */
function table(columns: Column[], rows: string[][]): string {
  const head = columns.map(([text, share]) => `<th style="width:${share}%">${escapeMarkup(text)}</th>`).join('');
  const body = rows.map((cells) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`).join('\n');
  return `<table><thead><tr>${head}</tr></thead><tbody>\n${body}\n</tbody></table>`;
}

export function listingHtml({ words }: Report, { heading, subject, measures, rows }: Listing): string {
  // Direction and pada stand at the same place in each listing.
  const shares = measures.length > 0 ? [21, 17, 19, 18, 25] : [21, 17, 62];
  const columns = [subject, words('direction'), words('pada'), ...measures].map((text, i): Column => [text, shares[i]]);
  const cellsOf = ({ label, kind, directionName, pada, sideName, measures }: Row): string[] => [
    `${element('b', label)} ${kind ? element('span', `(${kind})`, 'muted') : ''}`,
    escapeMarkup(directionName),
    pada ? padaCell(pada.code, pada.name, sideName) : '',
    ...measures.map(firstStressed),
  ];
  return section(rows.length, element('h2', heading) + table(columns, rows.map(cellsOf)));
}

/** A table of up to this many rows is kept on one page with its heading. */
const SHORT_TABLE = 8;

const section = (rows: number, markup: string): string =>
  `<section${rows <= SHORT_TABLE ? ' class="together"' : ''}>${markup}</section>`;

/** Without a scale there is no area, only its share. */
const areaCell = ({ area, share }: PadaReading | DirectionReading): string =>
  `<div class="area">${area ? element('span', area) + element('span', share, 'muted') : element('span', share)}</div>`;

export function padasHtml({ readings, walls, words, reportWords }: Report): string {
  const columns: Column[] = [
    [words('pada'), 19],
    [words('bearings'), 15],
    [words('floorArea'), 18],
    [reportWords('stretches'), 48],
  ];
  const cellsOf = (pada: PadaReading): string[] => {
    const stretches = pada.stretches.map(({ wall, span }) => element('div', `${wall}: ${span}`)).join('');
    const contents = [...pada.doors, ...pada.details].join(', ');
    return [
      padaCell(pada.code, pada.name),
      escapeMarkup(pada.bearings),
      areaCell(pada),
      (stretches || muted(words('reading.noWall'))) + (contents && element('b', contents)),
    ];
  };
  const notes = [readings.method, reportWords('bearingsNote'), reportWords('wallsNote')];
  const { width, height } = WALL_KEY_SIZE;
  return `<section class="together">${element('h2', reportWords('allPadas'))}
<div class="pair key"><div>${notes.map((note) => element('p', note)).join('')}</div>
<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${sceneSvg(wallKey(walls))}</svg></div></section>
${table(columns, readings.padas.map(cellsOf))}`;
}

/** In two halves, side by side. */
export function directionsHtml({ readings, words, reportWords }: Report): string {
  const columns: Column[] = [
    [words('direction'), 32],
    [words('bearings'), 33],
    [words('floorArea'), 35],
  ];
  const rows = readings.directions.map((zone) => [
    escapeMarkup(zone.name),
    escapeMarkup(zone.bearings),
    areaCell(zone),
  ]);
  const half = rows.length / 2;
  const halves = [rows.slice(0, half), rows.slice(half)].map((each) => `<div>${table(columns, each)}</div>`);
  return section(half, `${element('h2', reportWords('allDirections'))}<div class="pair">${halves.join('')}</div>`);
}
