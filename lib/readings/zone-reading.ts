import type { Words } from '@/lib/i18n';
import { formatArea, formatDegrees, formatLength, formatPercent } from '@/lib/units/format';
import type { Zone } from '@/lib/vastu/analyse';
import { directionOf } from '@/lib/vastu/grid';
import type { Stretch } from '@/lib/vastu/perimeter';
import type { LengthUnit } from '@/types/project';

/** How plan pixels are put into words. */
type Measuring = { words: Words; unit: LengthUnit; metresPerPx: number | null; floorAreaPx: number };

export type ZoneReading = {
  /** "337.5° to 348.8°", clockwise from north. */
  bearings: string;
  /** Null without a scale, when `share` is all that can be said. */
  area: string | null;
  /** Of the floor area: "3.1%". */
  share: string;
};

export type StretchReading = {
  wallNumber: number;
  /** "Wall 1, facing N". The plan shows the number at the corner that the stretch is measured from. */
  wall: string;
  /** "11'3" to 15'0" from its W corner", or shares of the wall's length without a scale. */
  span: string;
};

export function areaText(areaPx: number, { words, unit, metresPerPx }: Omit<Measuring, 'floorAreaPx'>): string | null {
  return metresPerPx === null ? null : formatArea(areaPx * metresPerPx ** 2, unit, words);
}

export function zoneReading({ start, end, areaPx }: Zone, measuring: Measuring, places: number): ZoneReading {
  const fraction = areaPx / measuring.floorAreaPx;
  return {
    bearings: measuring.words('reading.range', { from: formatDegrees(start, places), to: formatDegrees(end, places) }),
    area: areaText(areaPx, measuring),
    share: formatPercent(fraction),
  };
}

/** None for a sliver whose two ends would read the same. */
export function stretchReadings(
  { wall, fromPx, toPx }: Stretch,
  { words, unit, metresPerPx }: Measuring,
): StretchReading[] {
  const along = (px: number): string =>
    metresPerPx === null ? formatPercent(px / wall.lengthPx) : formatLength(px * metresPerPx, unit, words);
  const towards = (turn: number): string => words(`directionShort.${directionOf(wall.facing + turn)}`);
  const span = { from: along(fromPx), to: along(toPx), corner: towards(270) };
  if (span.from === span.to) return [];
  return [
    {
      wallNumber: wall.number,
      wall: words('reading.wall', { number: wall.number, facing: towards(0) }),
      span: words(metresPerPx === null ? 'reading.stretchShare' : 'reading.stretch', span),
    },
  ];
}
