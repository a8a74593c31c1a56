import type { Words } from '@/lib/i18n';
import { formatDegrees } from '@/lib/units/format';
import type { Analysis } from '@/lib/vastu/analyse';
import type { DetailHit } from '@/lib/vastu/detail-hit';
import { sideOf, type Direction, type PadaCode, type Side } from '@/lib/vastu/names';
import { nameOf, warningSentence } from '@/lib/readings/wording';
import type { DetailCategory, LengthUnit, Project } from '@/types/project';

import { doorReading, sideName, type DoorReading } from './door-reading';
import { areaText, stretchReadings, zoneReading, type StretchReading, type ZoneReading } from './zone-reading';

export type { DoorReading, StretchReading };

export type DetailReading = {
  id: string;
  /** Its category's name when it has no label. */
  label: string;
  category: DetailCategory;
  categoryName: string;
  /** Both null for a detail at the very centre, where all the zones meet. */
  direction: Direction | null;
  pada: PadaCode | null;
  /** "North-east", or "At the centre". */
  directionName: string;
};

export type PadaReading = ZoneReading & {
  code: PadaCode;
  side: Side;
  sideName: string;
  name: string;
  /** Each door with any part in it, and that part: "Door 1 (62%)", or "Door 1" for the whole. */
  doors: string[];
  /** The labels of the details in it. */
  details: string[];
  /** Empty when no wall lies in it, for which the words have `reading.noWall`. */
  stretches: StretchReading[];
};

export type DirectionReading = ZoneReading & { code: Direction; name: string };

/** An analysis in words: all that the Analysis screen and the reports say, so that neither works anything out. */
export type Readings = {
  /** A sentence: the angle, or that north is not set. */
  north: string;
  /** "17.5°", or null while north is not set. */
  northAngle: string | null;
  /** Null without a scale. */
  floorArea: string | null;
  warnings: string[];
  method: string;
  doors: DoorReading[];
  details: DetailReading[];
  padas: PadaReading[];
  directions: DirectionReading[];
};

type ReadingsInput = {
  project: Pick<Project, 'northSet' | 'scaleMetresPerPx'>;
  analysis: Analysis;
  words: Words;
  unit: LengthUnit;
};

function detailReading({ detail, direction, pada, atCentre }: DetailHit, words: Words): DetailReading {
  return {
    id: detail.id,
    label: nameOf(detail, words),
    category: detail.category,
    categoryName: words(`category.${detail.category}`),
    direction: atCentre ? null : direction,
    pada: atCentre ? null : pada,
    directionName: words(atCentre ? 'reading.atCentre' : `directionName.${direction}`),
  };
}

function doorsIn(code: PadaCode, doors: DoorReading[]): string[] {
  return doors.flatMap(({ label, shareParts }) => {
    const part = shareParts.find(({ pada }) => pada === code);
    return part ? [part.percent === 100 ? label : `${label} (${part.percent}%)`] : [];
  });
}

export function readingsOf({ project, analysis, words, unit }: ReadingsInput): Readings {
  const { northDeg } = analysis.grid;
  const measuring = { words, unit, metresPerPx: project.scaleMetresPerPx, floorAreaPx: analysis.floor.areaPx };
  const northAngle = project.northSet ? formatDegrees(northDeg) : null;
  const doors = analysis.doors.map((hit) => doorReading(hit, northDeg, words));
  const details = analysis.details.map((hit) => detailReading(hit, words));
  return {
    north: northAngle ? words('reading.north', { angle: northAngle }) : words('reading.northNotSet'),
    northAngle,
    floorArea: areaText(analysis.floor.areaPx, measuring),
    warnings: analysis.warnings.map((warning) => warningSentence(warning, words)),
    method: words('reading.method'),
    doors,
    details,
    padas: analysis.padas.map((zone) => ({
      ...zoneReading(zone, measuring, 1),
      code: zone.code,
      side: sideOf(zone.code),
      sideName: sideName(sideOf(zone.code), words),
      name: words(`devata.${zone.code}`),
      doors: doorsIn(zone.code, doors),
      details: details.filter(({ pada }) => pada === zone.code).map(({ label }) => label),
      stretches: zone.stretches.flatMap((stretch) => stretchReadings(stretch, measuring)),
    })),
    directions: analysis.directions.map((zone) => ({
      // Directions start on quarters of a degree.
      ...zoneReading(zone, measuring, 2),
      code: zone.code,
      name: words(`directionName.${zone.code}`),
    })),
  };
}
