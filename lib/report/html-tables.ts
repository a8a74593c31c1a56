import { unparted, type Shares } from '@/lib/readings/shares';
import { present, SEPARATOR } from '@/lib/readings/wording';
import type { AreaReading } from '@/lib/readings/zone-reading';
import { rankOf, TILES, ZONE_COLOURS, type TilePaint } from '@/lib/scene/styles';

import type { Report } from './content';
import { escapeMarkup } from './escape';
import { element, lines, table, type Column } from './html-elements';

/** A code or a number in the colours that it has on the plan, before its markup. */
const tiled = (code: string, { colour, background }: TilePaint, markup: string): string =>
  `<div class="tiled"><b style="color:${colour};background:${background}">${code}</b><div>${markup}</div></div>`;

const shareBar = ({ parts }: Shares): string =>
  `<div class="shares">${parts.map(({ percent }) => `<i style="flex:${percent}"></i>`).join('')}</div>`;

/** Without a scale there is no area, only its share. */
const areaCell = ({ area, share }: AreaReading): string =>
  `<div class="area">${area ? element('span', area) + element('span', share, 'muted') : element('span', share)}</div>`;

export function detailsTable({ readings, words, reportWords }: Report): string {
  const columns: Column[] = [
    [words('details'), 27],
    ['', 13],
    [reportWords('roomShares'), 38],
    [words('brahmasthan'), 22],
  ];
  const rows = readings.details.map(({ number, label, kind, shares, place, brahmasthan }) => [
    tiled(`${number}`, TILES.detail, element('b', label) + (kind ? element('span', ` (${kind})`, 'muted') : '')),
    shares ? shareBar(shares) : '',
    escapeMarkup(unparted(place)),
    lines([brahmasthan]),
  ]);
  return rows.length ? table(columns, rows) : '';
}

export function directionsTable({ readings: { directions, mean }, words }: Report): string {
  const columns: Column[] = [
    [words('direction'), 23],
    [words('bearings'), 17],
    [words('floorArea'), 16],
    [mean.text, 14],
    [words('contents'), 30],
  ];
  const rows = directions.map((zone) => {
    const paint = ZONE_COLOURS[rankOf(zone.code)];
    return [
      tiled(zone.code, paint, escapeMarkup(zone.name)),
      escapeMarkup(zone.bearings),
      areaCell(zone),
      `<div class="bar"><i style="width:${100 * zone.bar}%;background:${paint.wash}"></i><u style="left:${100 * mean.bar}%"></u></div>`,
      escapeMarkup(unparted(zone.contents.join(', '))),
    ];
  });
  return table(columns, rows);
}

export function doorsTable({ readings, words, reportWords }: Report): string {
  const columns: Column[] = [
    [words('door'), 12],
    [words('pada'), 24],
    [reportWords('doorShares'), 29],
    [reportWords('doorPlace'), 35],
  ];
  const rows = readings.doors.map(
    ({ label, headline, zone, shares, closeTo, certainty, wallNumber, facing, place }) => [
      element('b', label),
      element('b', headline, 'door') + lines(zone, 'muted'),
      lines([present(unparted(shares.text), closeTo).join(SEPARATOR)]) + lines(certainty, 'muted'),
      tiled(`${wallNumber}`, TILES.wall, lines([facing]) + lines([place], 'muted')),
    ],
  );
  return rows.length ? table(columns, rows) : '';
}

export function padasTable({ readings, words, reportWords }: Report): string {
  const columns: Column[] = [
    [words('pada'), 18],
    [words('bearings'), 15],
    [words('floorArea'), 16],
    [reportWords('stretches'), 36],
    [words('contents'), 15],
  ];
  const rows = readings.padas.map((pada) => {
    const stretches = pada.stretches.map(
      ({ wall, range, moves }) => lines([`${wall}: ${range}`]) + lines(moves, 'muted'),
    );
    const contents = [...pada.doors, ...pada.details].join(', ');
    return [
      tiled(pada.code, pada.hasDoor ? TILES.door : TILES.pada, escapeMarkup(pada.name)),
      escapeMarkup(pada.bearings),
      areaCell(pada),
      stretches.join('') || lines([words('reading.noWall')], 'muted'),
      escapeMarkup(unparted(contents)),
    ];
  });
  return table(columns, rows);
}
