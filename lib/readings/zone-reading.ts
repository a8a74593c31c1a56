import type { Words } from '@/lib/i18n';
import { formatArea, formatDegrees, formatPercent } from '@/lib/units/format';
import type { Zone } from '@/lib/vastu/analyse';
import type { LengthUnit } from '@/types/project';

import { present, SEPARATOR } from './wording';

/** How plan pixels are put into words. */
export type Measuring = { words: Words; unit: LengthUnit; metresPerPx: number | null };

export type AreaReading = {
  /** Null without a scale, when `share` is all that can be said. */
  area: string | null;
  /** Of the floor area: "3.1%". */
  share: string;
  /** Both: "28.1 sq ft · 3.1% of the floor". */
  extent: string;
};

export type ZoneReading = AreaReading & {
  /** "337.5° to 348.8°", clockwise from north. */
  bearings: string;
};

export function areaText(areaPx: number, { words, unit, metresPerPx }: Measuring): string | null {
  return metresPerPx === null ? null : formatArea(areaPx * metresPerPx ** 2, unit, words);
}

export function areaReading(areaPx: number, floorAreaPx: number, measuring: Measuring): AreaReading {
  const area = areaText(areaPx, measuring);
  const share = formatPercent(areaPx / floorAreaPx);
  return { area, share, extent: present(area, measuring.words('reading.floorShare', { share })).join(SEPARATOR) };
}

export function bearingsText({ start, end }: Zone, places: number, words: Words): string {
  return words('reading.range', { from: formatDegrees(start, places), to: formatDegrees(end, places) });
}
