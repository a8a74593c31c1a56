import type { Files } from '@/lib/platform/files/files.types';
import type { KeyValue } from '@/lib/platform/key-value/key-value.types';
import { newId } from '@/lib/platform/new-id';
import { oneAtATime } from '@/lib/utils/one-at-a-time';
import type { ExportRecord, Project } from '@/types/project';

import { compare, recover, restore } from './bring-back';
import { blankProject, datedNow, type ProjectContent } from './new-project';
import { exportFolder, extensionOf } from './project-files';
import { StoreError, type NewExport, type NewPlan, type ProjectStore, type StoreFault } from './project-store';
import { Records } from './records';
import { Shelf } from './shelf';
import { checkAtStartUp } from './start-up-check';

type Images = Pick<NewPlan, 'scratchImageUri' | 'scratchThumbnailUri'> & { imageFormat: string };

const PLAIN_FILE_NAME = /^(?!\.*$)[^/\\]+$/;

async function add(shelf: Shelf, content: ProjectContent, images: Images): Promise<Project> {
  const project = datedNow(content, newId(), images.imageFormat);
  await shelf.add(project, async () => {
    await shelf.files.copyIn(images.scratchImageUri, project.planFileUri);
    await shelf.files.copyIn(images.scratchThumbnailUri, project.thumbnailUri);
  });
  return project;
}

async function duplicate(shelf: Shelf, id: string, name: string): Promise<Project> {
  const { project } = await shelf.read(id);
  const scratchImageUri = await shelf.files.uriOf(project.planFileUri).catch((cause: unknown) => {
    throw new StoreError('plan-missing', { cause });
  });
  const scratchThumbnailUri = await shelf.files.uriOf(project.thumbnailUri).catch(() => scratchImageUri);
  const imageFormat = extensionOf(project.planFileUri);
  return add(shelf, { ...project, name }, { scratchImageUri, scratchThumbnailUri, imageFormat });
}

async function addExport(shelf: Shelf, projectId: string, report: NewExport): Promise<ExportRecord> {
  const { format, fileName, content } = report;
  if (!PLAIN_FILE_NAME.test(fileName)) throw new Error('An export needs a file name, not a path.');
  const { project, exports } = await shelf.read(projectId);
  const id = newId();
  const folder = exportFolder(projectId, id);
  const fileUri = `${folder}/${fileName}`;
  const added = { id, projectId, format, fileUri, createdAt: new Date().toISOString() };
  await shelf.writeWithFolder({ project, exports: [...exports, added] }, folder, () =>
    'text' in content ? shelf.files.write(fileUri, content.text) : shelf.files.copyIn(content.scratchUri, fileUri),
  );
  return added;
}

export function createProjectStore(keyValue: KeyValue, files: Files): ProjectStore {
  const records = new Records(keyValue);
  const queue = oneAtATime();
  let checkedShelf: Shelf | undefined;
  /** For each project that was handed out, the `updatedAt` that it had then and in every save tried since. */
  const ownVersions = new Map<string, Set<string>>();

  /** Its calls run one at a time, in the order made, the first of all after the start-up check. */
  function inTurn<Args extends unknown[], Result>(
    fault: StoreFault,
    work: (shelf: Shelf, ...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) => {
      const turn = async (): Promise<Result> =>
        work((checkedShelf ??= new Shelf(records, files, await checkAtStartUp(records, files))), ...args);
      return queue(() => keyValue.exclusively(turn)).catch((cause: unknown) => {
        throw cause instanceof StoreError ? cause : new StoreError(fault, { cause });
      });
    };
  }

  async function get(shelf: Shelf, id: string): Promise<Project> {
    const { project } = await shelf.read(id);
    ownVersions.set(id, new Set([project.updatedAt]));
    return project;
  }

  async function save(shelf: Shelf, project: Project): Promise<void> {
    const stored = await shelf.read(project.id);
    const versions = ownVersions.get(project.id);
    if (versions && !versions.has(stored.project.updatedAt)) throw new StoreError('changed-elsewhere');
    versions?.add(project.updatedAt);
    await shelf.write({ ...stored, project });
  }

  return {
    list: inTurn('read-failed', (shelf) => shelf.list()),
    get: inTurn('read-failed', get),
    create: inTurn('write-failed', (shelf, plan: NewPlan) => add(shelf, blankProject(plan), plan)),
    save: inTurn('write-failed', save),
    delete: inTurn('write-failed', (shelf, id: string) => shelf.remove(id)),
    duplicate: inTurn('write-failed', duplicate),
    addExport: inTurn('write-failed', addExport),
    recover: inTurn('write-failed', recover),
    compare: inTurn('read-failed', compare),
    restore: inTurn('write-failed', restore),
  };
}
