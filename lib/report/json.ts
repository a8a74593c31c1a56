import { wordsFor } from '@/lib/i18n';
import { projectStatus } from '@/lib/projects/project-status';
import { analysePlan } from '@/lib/vastu/analyse';
import { analysisJson } from '@/lib/vastu/analysis-json';
import type { Project } from '@/types/project';

import type { Inclusions } from './content';

const SCHEMA_VERSION = 1;

/** The project's fields are named one by one, so that no path of the device, now or later, gets out. */
export function reportJson(project: Project, include: Pick<Inclusions, 'notes'>): string {
  const { id: projectId, northDeg, northSet } = project;
  const words = wordsFor(project.labelLang);
  const owned = <Item extends object>(item: Item): Item & { projectId: string } => ({ projectId, ...item });
  const report = {
    schemaVersion: SCHEMA_VERSION,
    disclaimer: words('disclaimer'),
    project: {
      id: projectId,
      name: project.name,
      createdAt: project.createdAt,
      updatedAt: project.updatedAt,
      status: projectStatus(project),
      planWidthPx: project.planWidthPx,
      planHeightPx: project.planHeightPx,
      sourceType: project.sourceType,
      pdfPage: project.pdfPage,
      northDeg,
      northSet,
      northFacingDeg: project.northFacingDeg,
      padaMethod: project.padaMethod,
      scaleMetresPerPx: project.scaleMetresPerPx,
      notes: include.notes ? project.notes : '',
      labelLang: project.labelLang,
    },
    northDeg,
    ...(northSet ? {} : { northNote: words('reading.northNotSet') }),
    boundary: owned(project.boundary),
    points: project.points.map(({ x, y }, index) => owned({ index, x, y })),
    doors: project.doors.map(owned),
    exclusions: project.exclusions.map(owned),
    details: project.details.map(owned),
    analysis: analysisJson(analysePlan(project)),
  };
  return `${JSON.stringify(report, null, 2)}\n`;
}
