// Projects that come back: from a backup, or from an image whose record is lost. Nothing here overwrites or deletes.
import type { Project } from '@/types/project';

import { blankProject, datedNow } from './new-project';
import { extensionOf, imagePaths, projectFolder } from './project-files';
import { StoreError, type ImageCheck, type Likeness, type PlanFacts, type RestoredImages } from './project-store';
import { encodeRecord } from './record-format';
import type { Shelf } from './shelf';

// A restored copy's id begins with its original's, so that restoring again finds it.
const originalId = (id: string): string => id.replace(/copy\d+$/, '');

const hasNoRecord = async ({ records }: Shelf, id: string): Promise<boolean> =>
  (await records.read(id)) === 'not-found';

/** What is shown and how it was last exported are no part of the work, nor is the name that a copy was given. */
function isSameWork(stored: Project, backedUp: Project): boolean {
  const { id, updatedAt, planFileUri, thumbnailUri, layers, exportChoices } = stored;
  const isNamedAsCopy =
    id !== backedUp.id && (updatedAt === backedUp.updatedAt || stored.name.startsWith(backedUp.name));
  const { name } = isNamedAsCopy ? stored : backedUp;
  const other = { ...backedUp, id, name, updatedAt, planFileUri, thumbnailUri, layers, exportChoices };
  return encodeRecord({ project: stored, exports: [] }) === encodeRecord({ project: other, exports: [] });
}

export async function compare(shelf: Shelf, project: Project, isSameImage: ImageCheck): Promise<Likeness> {
  const original = originalId(project.id);
  const copies = shelf.catalogue.ids().filter((id) => id.startsWith(original) && originalId(id) === original);
  let likeness: Likeness = 'absent';
  for (const id of new Set([project.id, ...copies])) {
    const stored = await shelf.read(id).catch(() => null);
    if (!stored) continue;
    if (isSameWork(stored.project, project) && (await isSameImage(stored.project.planFileUri))) return 'identical';
    if (id === project.id) likeness = 'differs';
  }
  return likeness;
}

async function freeId(shelf: Shelf, wanted: string): Promise<string> {
  for (let number = 0; ; number++) {
    const id = number ? `${originalId(wanted)}copy${number}` : wanted;
    if ((await hasNoRecord(shelf, id)) && !(await shelf.files.namesIn(projectFolder(id))).length) return id;
  }
}

/** The image that a missing record left, if the start-up check found one and it still has no record. */
async function survivingImage(shelf: Shelf, id: string): Promise<string | undefined> {
  const planFileUri = shelf.catalogue.unreadable(id)?.planFileUri;
  return planFileUri && (await hasNoRecord(shelf, id)) ? planFileUri : undefined;
}

export async function restore(
  shelf: Shelf,
  backedUp: Project,
  images: RestoredImages,
  isSameImage: ImageCheck,
): Promise<boolean> {
  const mayHaveCome = !(await hasNoRecord(shelf, backedUp.id));
  if (mayHaveCome && (await compare(shelf, backedUp, isSameImage)) === 'identical') return false;
  const paths = imagePaths(backedUp.id, images.format);
  if ((await survivingImage(shelf, backedUp.id)) === paths.planFileUri && (await isSameImage(paths.planFileUri))) {
    await shelf.write({ project: { ...backedUp, ...paths }, exports: [] });
    return true;
  }
  const id = await freeId(shelf, backedUp.id);
  const project = { ...backedUp, id, ...imagePaths(id, images.format) };
  await shelf.add(project, async () => {
    if (images.plan) await shelf.files.write(project.planFileUri, images.plan);
    if (images.thumbnail) await shelf.files.write(project.thumbnailUri, images.thumbnail);
  });
  return true;
}

export async function recover(shelf: Shelf, id: string, facts: PlanFacts): Promise<void> {
  const planFileUri = await survivingImage(shelf, id);
  if (!planFileUri) throw new StoreError('changed-elsewhere');
  await shelf.write({ project: datedNow(blankProject(facts), id, extensionOf(planFileUri)), exports: [] });
}
