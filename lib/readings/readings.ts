import type { Words } from '@/lib/i18n';
import { formatDegrees } from '@/lib/units/format';
import type { Analysis } from '@/lib/vastu/analyse';
import type { Direction, PadaCode } from '@/lib/vastu/names';
import type { Warning } from '@/lib/vastu/warnings';
import type { LengthUnit, Project } from '@/types/project';

import { centreReading, type CentreReading } from './centre-reading';
import { detailReading, type DetailReading } from './detail-reading';
import { doorReading, type DoorReading } from './door-reading';
import { withPart, type Shares } from './shares';
import { stretchReadings, type StretchReading } from './wall-reading';
import { warningSentence } from './wording';
import { areaReading, areaText, bearingsText, type Measuring, type ZoneReading } from './zone-reading';

export type PadaReading = ZoneReading & {
  code: PadaCode;
  name: string;
  /** Each door with any part in it, and that part: "Door 1 (62%)", or "Door 1" for the whole. */
  doors: string[];
  /** It is some door's own pada. */
  hasDoor: boolean;
  /** The pins in it, and the rooms whose centroid is: "Kitchen 1 (its middle)". */
  details: string[];
  /** Empty when no wall lies in it, for which the words have `reading.noWall`. */
  stretches: StretchReading[];
};

export type DirectionReading = ZoneReading & {
  code: Direction;
  name: string;
  /** Its area as a fraction of the largest direction's. */
  bar: number;
  /** Doors; rooms, each with how much of it is there; pins. */
  contents: string[];
};

/** An analysis in words: all that the Analysis screen and the reports say, so that neither works anything out. */
export type Readings = {
  /** A sentence: the angle, or that north is not set. */
  north: string;
  /** "17.5°", or null while north is not set. */
  northAngle: string | null;
  /** Null without a scale. */
  floorArea: string | null;
  /** Those about the Brahmasthan come first. */
  warnings: string[];
  /** "Pada method: Rectangle" */
  method: string;
  aboutMethod: string;
  doors: DoorReading[];
  details: DetailReading[];
  centre: CentreReading;
  padas: PadaReading[];
  directions: DirectionReading[];
  /** A sixteenth of the floor, and its place among the directions' bars. */
  mean: { text: string; bar: number };
};

type ReadingsInput = {
  project: Pick<Project, 'northSet' | 'northFacingDeg' | 'scaleMetresPerPx'>;
  analysis: Analysis;
  words: Words;
  unit: LengthUnit;
};

type Marked = Pick<Readings, 'doors' | 'details'>;

function partIn(code: string, label: string, { parts }: Shares): string[] {
  return parts.filter((part) => part.code === code).map(({ percent }) => withPart(label, `${percent}%`));
}

function padaReadings(
  { padas, floor, grid, perimeter }: Analysis,
  { doors, details }: Marked,
  measuring: Measuring,
): PadaReading[] {
  return padas.map((zone) => ({
    ...areaReading(zone.areaPx, floor.areaPx, measuring),
    bearings: bearingsText(zone, grid.method === 'equal-angle' ? 2 : 1, measuring.words),
    code: zone.code,
    name: measuring.words(`devata.${zone.code}`),
    doors: doors.flatMap(({ label, shares }) => partIn(zone.code, label, shares)),
    hasDoor: doors.some(({ pada }) => pada === zone.code),
    details: details
      .filter(({ pada }) => pada === zone.code)
      .map(({ label, shares }) => (shares ? `${label} (${measuring.words('reading.itsMiddle')})` : label)),
    stretches: stretchReadings(zone.stretches, perimeter.doors, measuring),
  }));
}

function directionReadings(
  { directions, floor }: Analysis,
  { doors, details }: Marked,
  measuring: Measuring,
): Pick<Readings, 'directions' | 'mean'> {
  const { words } = measuring;
  const largest = Math.max(...directions.map(({ areaPx }) => areaPx));
  const meanPx = floor.areaPx / directions.length;
  const mean = areaReading(meanPx, floor.areaPx, measuring);
  return {
    mean: { text: words('reading.mean', { area: mean.area ?? mean.share }), bar: meanPx / largest },
    directions: directions.map((zone) => ({
      ...areaReading(zone.areaPx, floor.areaPx, measuring),
      // Directions start on quarters of a degree.
      bearings: bearingsText(zone, 2, words),
      code: zone.code,
      name: words(`directionName.${zone.code}`),
      bar: zone.areaPx / largest,
      contents: [
        ...doors.filter(({ direction }) => direction === zone.code).map(({ label }) => label),
        ...details.flatMap(({ label, direction, shares }) =>
          shares ? partIn(zone.code, label, shares) : direction === zone.code ? [label] : [],
        ),
      ],
    })),
  };
}

function warningTexts(warnings: Warning[], words: Words): string[] {
  const rank = ({ code }: Warning): number => (code.startsWith('brahmasthan') ? 0 : 1);
  return [...warnings].sort((a, b) => rank(a) - rank(b)).map((warning) => warningSentence(warning, words));
}

function northText({ project: { northFacingDeg }, words }: ReadingsInput, angle: string | null): string {
  if (angle === null) return words('reading.northNotSet');
  if (northFacingDeg === null) return words('reading.north', { angle });
  return words('reading.northFromWall', { angle, facing: formatDegrees(northFacingDeg) });
}

export function readingsOf(input: ReadingsInput): Readings {
  const { project, analysis, words, unit } = input;
  const { grid, floor } = analysis;
  const measuring = { words, unit, metresPerPx: project.scaleMetresPerPx };
  const northAngle = project.northSet ? formatDegrees(grid.northDeg) : null;
  const marked = {
    doors: analysis.doors.map((hit) => doorReading(hit, grid, measuring)),
    details: analysis.details.map((hit, index) => detailReading(hit, index, words)),
  };
  return {
    north: northText(input, northAngle),
    northAngle,
    floorArea: areaText(floor.areaPx, measuring),
    warnings: warningTexts(analysis.warnings, words),
    method: `${words('method.title')}: ${words(`method.${grid.method}.name`)}`,
    aboutMethod: words(`method.${grid.method}.about`),
    ...marked,
    centre: centreReading(analysis, measuring),
    padas: padaReadings(analysis, marked, measuring),
    ...directionReadings(analysis, marked, measuring),
  };
}
