import type { Files } from '@/lib/platform/files.types';
import type { KeyValue } from '@/lib/platform/key-value.types';
import { newId } from '@/lib/utils/new-id';
import { oneAtATime } from '@/lib/utils/one-at-a-time';
import type { ExportRecord, Project } from '@/types/project';

import { bestEffort } from './best-effort';
import { Catalogue, loadCatalogue } from './catalogue';
import { blankProject, type ProjectContent } from './new-project';
import { exportFolder, imagePaths, projectFolder, removeFilesOf } from './project-files';
import { StoreError, type NewExport, type NewPlan, type ProjectStore, type StoreFault } from './project-store';
import type { ProjectRecord } from './record-format';
import { Records } from './records';

type Images = Pick<NewPlan, 'scratchImageUri' | 'scratchThumbnailUri'> & { imageFormat: string };

const PLAIN_FILE_NAME = /^(?!\.*$)[^/\\]+$/;

export function createProjectStore(keyValue: KeyValue, files: Files): ProjectStore {
  const records = new Records(keyValue);
  let catalogue = new Catalogue();
  let isLoaded = false;
  const queue = oneAtATime();
  /** For each project that was handed out, the `updatedAt` that it had then and in every save tried since. */
  const ownVersions = new Map<string, Set<string>>();

  /** Runs calls one at a time, in the order made, the first of them after the start-up check. */
  function inTurn<T>(fault: StoreFault, work: () => Promise<T>): Promise<T> {
    const turn = async (): Promise<T> => {
      if (!isLoaded) catalogue = await loadCatalogue(records, files);
      isLoaded = true;
      return work();
    };
    return queue(() => keyValue.exclusively(turn)).catch((cause: unknown) => {
      throw cause instanceof StoreError ? cause : new StoreError(fault, { cause });
    });
  }

  async function read(id: string): Promise<ProjectRecord> {
    const found = await records.read(id);
    if (found === 'not-found') catalogue.noteAbsent(id);
    else catalogue.note(id, found);
    if (typeof found === 'string') throw new StoreError(found);
    return found;
  }

  async function write(record: ProjectRecord): Promise<void> {
    await records.write(record);
    catalogue.note(record.project.id, record);
  }

  async function get(id: string): Promise<Project> {
    const { project } = await read(id);
    ownVersions.set(id, new Set([project.updatedAt]));
    return project;
  }

  async function save(project: Project): Promise<void> {
    const stored = await read(project.id);
    const versions = ownVersions.get(project.id);
    if (versions && !versions.has(stored.project.updatedAt)) throw new StoreError('changed-elsewhere');
    versions?.add(project.updatedAt);
    await write({ ...stored, project });
  }

  /** Files come before the record that owns them, so stopping in between leaves only an orphan to sweep. */
  async function writeWithFolder(record: ProjectRecord, folder: string, fill: () => Promise<void>): Promise<void> {
    try {
      await fill();
      await write(record);
    } catch (error) {
      await bestEffort(() => files.removeFolder(folder));
      throw error;
    }
  }

  async function add(content: ProjectContent, images: Images): Promise<Project> {
    const id = newId();
    const now = new Date().toISOString();
    const project = { ...content, id, createdAt: now, updatedAt: now, ...imagePaths(id, images.imageFormat) };
    await writeWithFolder({ project, exports: [] }, projectFolder(id), async () => {
      await files.copyIn(images.scratchImageUri, project.planFileUri);
      await files.copyIn(images.scratchThumbnailUri, project.thumbnailUri);
    });
    await records.writeIndex(catalogue.ids());
    return project;
  }

  async function duplicate(id: string, name: string): Promise<Project> {
    const { project } = await read(id);
    const scratchImageUri = await files.uriOf(project.planFileUri).catch((cause: unknown) => {
      throw new StoreError('plan-missing', { cause });
    });
    const scratchThumbnailUri = await files.uriOf(project.thumbnailUri).catch(() => scratchImageUri);
    const imageFormat = project.planFileUri.slice(project.planFileUri.lastIndexOf('.') + 1);
    return add({ ...project, name }, { scratchImageUri, scratchThumbnailUri, imageFormat });
  }

  async function remove(id: string): Promise<void> {
    const remaining = catalogue.ids().filter((other) => other !== id);
    await records.writeIndex(remaining);
    const outcome = await records.remove(id);
    catalogue.forget(id);
    await bestEffort(() => removeFilesOf(files, id));
    // Now that the files have made room.
    if (outcome === 'needs-flush') await records.flush(remaining);
  }

  async function addExport(projectId: string, { format, fileName, content }: NewExport): Promise<ExportRecord> {
    if (!PLAIN_FILE_NAME.test(fileName)) throw new Error('An export needs a file name, not a path.');
    const { project, exports } = await read(projectId);
    const id = newId();
    const folder = exportFolder(projectId, id);
    const fileUri = `${folder}/${fileName}`;
    const added = { id, projectId, format, fileUri, createdAt: new Date().toISOString() };
    await writeWithFolder({ project, exports: [...exports, added] }, folder, () =>
      'text' in content ? files.writeText(fileUri, content.text) : files.copyIn(content.scratchUri, fileUri),
    );
    return added;
  }

  return {
    list: () => inTurn('read-failed', async () => catalogue.listing()),
    get: (id) => inTurn('read-failed', () => get(id)),
    create: (plan) => inTurn('write-failed', () => add(blankProject(plan), plan)),
    save: (project) => inTurn('write-failed', () => save(project)),
    delete: (id) => inTurn('write-failed', () => remove(id)),
    duplicate: (id, name) => inTurn('write-failed', () => duplicate(id, name)),
    addExport: (projectId, report) => inTurn('write-failed', () => addExport(projectId, report)),
  };
}
