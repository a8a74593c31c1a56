import { copyName } from '@/lib/projects/copy-name';
import { StoreError, type ImageCheck } from '@/lib/storage/project-store';

import type { Device, PlanEntries, Watcher } from './backup-format';
import { openBackup, type OpenBackup } from './open-backup';
import { paceUntil } from './pacing';

/** What became of a plan. A copy is one that differed from the plan on the device, and was added beside it. */
type Fate = 'added' | 'copied' | 'skipped' | 'corrupt' | 'too-new';

export type Restored = {
  counts: Record<Fate, number>;
  /** Why it ended before the last plan. Those added so far are whole. */
  stopped?: 'cancelled' | 'failed';
  /** As the file has them, unchecked. */
  preferences: unknown;
};

async function restorePlan(
  { projects, files, scratch }: Device,
  backup: OpenBackup,
  plan: PlanEntries,
  copySuffix: string,
): Promise<Fate> {
  const project = await backup.projectOf(plan);
  if (typeof project === 'string') return project;
  // Images are copied byte for byte, so another size is damage.
  const bytes = backup.imageBytesOf(plan);
  const sizeAt = async (path: string): Promise<number> => scratch.sizeOf(await files.uriOf(path));
  const isSameImage: ImageCheck = async (path) => bytes === undefined || (await sizeAt(path).catch(() => 0)) === bytes;
  const likeness = await projects.compare(project, isSameImage);
  if (likeness === 'identical') return 'skipped';
  const images = await backup.imagesOf(plan, project);
  if (images === 'corrupt') return images;

  const taken = likeness === 'differs' ? (await projects.list()).projects.map(({ name }) => name) : [];
  const name = taken.includes(project.name) ? copyName(project.name, copySuffix, taken) : project.name;
  try {
    if (!(await projects.restore({ ...project, name }, images, isSameImage))) return 'skipped';
    return likeness === 'differs' ? 'copied' : 'added';
  } catch (error) {
    if (error instanceof StoreError && error.fault === 'too-large') return 'corrupt';
    throw error;
  }
}

/** Adds each plan that the device lacks. Rejects with a BackupError if the file cannot be read at all. */
export async function restoreBackup(
  device: Device,
  uri: string,
  copySuffix: string,
  watcher: Watcher,
): Promise<Restored> {
  const backup = await openBackup(device.scratch, uri, paceUntil(watcher.signal));
  const { plans, preferences } = backup.manifest;
  const counts = { added: 0, copied: 0, skipped: 0, corrupt: 0, 'too-new': 0 };
  try {
    for (const [done, plan] of plans.entries()) {
      watcher.onProgress({ done, total: plans.length });
      counts[await restorePlan(device, backup, plan, copySuffix)]++;
    }
    return { counts, preferences };
  } catch {
    return { counts, preferences, stopped: watcher.signal.aborted ? 'cancelled' : 'failed' };
  }
}
