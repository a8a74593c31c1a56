import type { Files } from '@/lib/platform/files/files.types';
import type { Project } from '@/types/project';

// Exports lie beside the projects, not inside them, and each has a folder, so that two can have one name.
const PROJECTS = 'projects';
const EXPORTS = 'exports';

export const projectFolder = (id: string): string => `${PROJECTS}/${id}`;
export const exportFolder = (projectId: string, exportId: string): string => `${EXPORTS}/${projectId}_${exportId}`;

/** The id of the project whose folder, or whose export's folder, this is. */
export const ownerOf = (folder: string): string => folder.split(/[/_]/)[1];

export const thumbnailPath = (id: string): string => `${projectFolder(id)}/thumbnail.jpg`;

export function imagePaths(id: string, extension: string): Pick<Project, 'planFileUri' | 'thumbnailUri'> {
  return { planFileUri: `${projectFolder(id)}/plan.${extension}`, thumbnailUri: thumbnailPath(id) };
}

export const extensionOf = (path: string): string => path.slice(path.lastIndexOf('.') + 1);

export const idsWithFiles = (files: Files): Promise<string[]> => files.namesIn(PROJECTS);

/** The path of a project's image, found without its record. */
export async function findPlanFile(files: Files, id: string): Promise<string | undefined> {
  const name = (await files.namesIn(projectFolder(id))).find((each) => /^plan\.(png|jpg)$/.test(each));
  return name && `${projectFolder(id)}/${name}`;
}

export async function removeFilesOf(files: Files, id: string): Promise<void> {
  await files.removeFolder(projectFolder(id));
  for (const name of await files.namesIn(EXPORTS)) {
    if (ownerOf(`${EXPORTS}/${name}`) === id) await files.removeFolder(`${EXPORTS}/${name}`);
  }
}
