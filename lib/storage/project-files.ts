import type { Files } from '@/lib/platform/files.types';
import type { Project } from '@/types/project';

import { bestEffort } from './best-effort';
import type { ProjectRecord } from './record-format';

// Exports lie beside the projects, not inside them, so that two listings find every orphan.
const PROJECTS = 'projects';
const EXPORTS = 'exports';

const ownerOf = (exportFolderName: string): string => exportFolderName.split('_')[0];

export const projectFolder = (id: string): string => `${PROJECTS}/${id}`;
export const exportFolder = (projectId: string, exportId: string): string => `${EXPORTS}/${projectId}_${exportId}`;

export function imagePaths(id: string, extension: string): Pick<Project, 'planFileUri' | 'thumbnailUri'> {
  const folder = projectFolder(id);
  return { planFileUri: `${folder}/plan.${extension}`, thumbnailUri: `${folder}/thumbnail.jpg` };
}

export async function idsWithFiles(files: Files): Promise<Set<string>> {
  return new Set(await files.namesIn(PROJECTS));
}

export async function removeFilesOf(files: Files, id: string): Promise<void> {
  await files.removeFolder(projectFolder(id));
  for (const name of await files.namesIn(EXPORTS)) {
    if (ownerOf(name) === id) await files.removeFolder(`${EXPORTS}/${name}`);
  }
}

/** Removes what no record owns. A record that cannot be read, given as its fault, keeps all that bears its id. */
export async function sweepOrphans(files: Files, owners: Map<string, ProjectRecord | string>): Promise<void> {
  const isOwnedExport = (name: string): boolean => {
    const owner = owners.get(ownerOf(name));
    if (typeof owner !== 'object') return owner !== undefined;
    return owner.exports.some(({ id }) => exportFolder(owner.project.id, id) === `${EXPORTS}/${name}`);
  };
  const orphans = [
    ...(await files.namesIn(PROJECTS)).filter((id) => !owners.has(id)).map(projectFolder),
    ...(await files.namesIn(EXPORTS)).filter((name) => !isOwnedExport(name)).map((name) => `${EXPORTS}/${name}`),
  ];
  for (const folder of orphans) await bestEffort(() => files.removeFolder(folder));
}
