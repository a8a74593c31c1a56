import { PAGE_UP } from '@/lib/geometry/angle';
import type { Project } from '@/types/project';

import { imagePaths } from './project-files';
import type { PlanFacts } from './project-store';

/** What a project holds, apart from what the store gives each new one: its id, dates and files. */
export type ProjectContent = Omit<Project, 'id' | 'createdAt' | 'updatedAt' | 'planFileUri' | 'thumbnailUri'>;

export function blankProject(plan: PlanFacts): ProjectContent {
  const { name, labelLang, sourceType, pdfPage, planWidthPx, planHeightPx } = plan;
  return {
    name,
    labelLang,
    sourceType,
    pdfPage,
    planWidthPx,
    planHeightPx,
    northDeg: PAGE_UP,
    northSet: false,
    northFacingDeg: null,
    padaMethod: 'rectangle',
    scaleMetresPerPx: null,
    notes: '',
    layers: { directions: true, padas: true, brahmasthan: true },
    boundary: { closed: false, source: 'manual' },
    points: [],
    doors: [],
    exclusions: [],
    details: [],
    openShapes: { exclusion: [], room: [] },
    exportChoices: { format: 'pdf', notes: true, legend: true, pageSize: 'a4' },
  };
}

export function datedNow(content: ProjectContent, id: string, imageFormat: string): Project {
  const now = new Date().toISOString();
  return { ...content, id, createdAt: now, updatedAt: now, ...imagePaths(id, imageFormat) };
}
