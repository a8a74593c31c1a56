import { reportWordsFor, wordsFor, type ReportWords, type Words } from '@/lib/i18n';
import { legendOf, type LegendEntry } from '@/lib/scene/legend';
import { readingsOf, type DetailReading, type DoorReading, type Readings } from '@/lib/readings/readings';
import { analysePlan } from '@/lib/vastu/analyse';
import type { Grid } from '@/lib/vastu/grid';
import type { PadaCode } from '@/lib/vastu/names';
import type { Wall } from '@/lib/vastu/walls';
import type { LengthUnit, Project } from '@/types/project';

import { printable } from './plain-text';

export type Inclusions = { notes: boolean; legend: boolean };

/** A door or a detail. */
export type Row = {
  label: string;
  /** A detail's category, where its label does not say it already. */
  kind: string | null;
  directionName: string;
  pada: { code: PadaCode; name: string } | null;
  sideName: string | null;
  /** A few short statements under each of the listing's `measures`. */
  measures: string[][];
};

export type Listing = { heading: string; subject: string; measures: string[]; rows: Row[] };

/** All that a report says, in any format. What is empty is left out, heading and all. */
export type Report = {
  project: Project;
  grid: Grid;
  walls: Wall[];
  words: Words;
  reportWords: ReportWords;
  readings: Readings;
  title: string;
  byline: string;
  /** What the plan is read by: north, and the floor area where there is a scale. */
  facts: string[];
  legend: LegendEntry[];
  listings: Listing[];
  notes: string;
  disclaimer: string;
};

export const SEPARATOR = ' · ';

export const present = (...texts: (string | null)[]): string[] => texts.filter((text): text is string => !!text);

function doorRow(door: DoorReading): Row {
  return {
    label: door.label,
    kind: null,
    directionName: door.directionName,
    pada: { code: door.pada, name: door.padaName },
    sideName: door.sideName,
    measures: [present(door.shares, door.onLine), present(door.northRange, door.closeTo, door.chakra)],
  };
}

function detailRow({ label, categoryName, category, directionName, pada }: DetailReading, words: Words): Row {
  const saysNothing = category === 'other' || label.toLowerCase().includes(categoryName.toLowerCase());
  return {
    label,
    kind: saysNothing ? null : categoryName,
    directionName,
    pada: pada && { code: pada, name: words(`devata.${pada}`) },
    sideName: null,
    measures: [],
  };
}

export function reportOf(typed: Project, include: Inclusions, unit: LengthUnit, date: Date): Report {
  const project = printable(typed);
  const words = wordsFor(project.labelLang);
  const reportWords = reportWordsFor(project.labelLang);
  const analysis = analysePlan(project);
  const readings = readingsOf({ project, analysis, words, unit });
  const day = new Intl.DateTimeFormat(reportWords('locale'), { day: 'numeric', month: 'long', year: 'numeric' });
  const doors = {
    heading: words('doors'),
    subject: words('door'),
    measures: [reportWords('doorShares'), reportWords('northRange')],
    rows: readings.doors.map(doorRow),
  };
  const details = {
    heading: words('details'),
    subject: reportWords('detail'),
    measures: [],
    rows: readings.details.map((detail) => detailRow(detail, words)),
  };
  return {
    project,
    grid: analysis.grid,
    walls: [...new Set(analysis.padas.flatMap(({ stretches }) => stretches.map(({ wall }) => wall)))],
    words,
    reportWords,
    readings,
    title: project.name || reportWords('title'),
    byline: reportWords('title') + SEPARATOR + day.format(date),
    facts: present(readings.north, readings.floorArea && `${words('floorArea')} ${readings.floorArea}`),
    legend: include.legend ? legendOf({ plan: project, layers: project.layers, words }) : [],
    listings: [doors, details].filter(({ rows }) => rows.length > 0),
    notes: include.notes ? project.notes : '',
    disclaimer: words('disclaimer'),
  };
}
