import { reportWordsFor, wordsFor, type ReportWords, type Words } from '@/lib/i18n';
import { readingsOf, type Readings } from '@/lib/readings/readings';
import { present, SEPARATOR } from '@/lib/readings/wording';
import { analysePlan, type Analysis } from '@/lib/vastu/analyse';
import type { ExportChoices, LengthUnit, Project } from '@/types/project';

import { filledLines, printable } from './plain-text';

export type Inclusions = Pick<ExportChoices, 'notes' | 'legend'>;

/** The preferences that a report follows. */
export type Author = { lengthUnit: LengthUnit; preparedBy: string };

/** All that a report says, in any format. What is empty is left out, heading and all. */
export type Report = {
  project: Project;
  analysis: Analysis;
  readings: Readings;
  words: Words;
  reportWords: ReportWords;
  title: string;
  byline: string;
  preparedBy: string[];
  /** What the plan is read by: north, the floor area where there is a scale, and the pada method. */
  facts: string[];
  hasLegend: boolean;
  notes: string;
};

export function reportOf(typed: Project, include: Inclusions, author: Author, date: Date): Report {
  const project = printable(typed);
  const words = wordsFor(project.labelLang);
  const reportWords = reportWordsFor(project.labelLang);
  const analysis = analysePlan(project);
  const readings = readingsOf({ project, analysis, words, unit: author.lengthUnit });
  const day = new Intl.DateTimeFormat(reportWords('locale'), { day: 'numeric', month: 'long', year: 'numeric' });
  return {
    project,
    analysis,
    readings,
    words,
    reportWords,
    title: project.name || reportWords('title'),
    byline: reportWords('title') + SEPARATOR + day.format(date),
    preparedBy: filledLines(author.preparedBy),
    facts: present(
      readings.north,
      readings.floorArea && `${words('floorArea')} ${readings.floorArea}`,
      readings.method,
    ),
    hasLegend: include.legend,
    notes: include.notes ? project.notes : '',
  };
}
