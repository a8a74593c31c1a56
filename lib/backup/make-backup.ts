import { strToU8 } from 'fflate';

import { BACKUP_FOLDER } from '@/lib/constants/app-folder';
import { encodeRecord } from '@/lib/storage/record-format';
import type { Project } from '@/types/project';

import { BACKUP_VERSION, MANIFEST, type Device, type Manifest, type PlanEntries, type Watcher } from './backup-format';
import { checkImage } from './check-image';
import { paceUntil } from './pacing';
import { zipWriter, type ZipWriter } from './zip-writer';

type MadeBackup = {
  /** The caller shares it and removes it. */
  scratchUri: string;
  plans: number;
  /** Of those, how many are in it without their image, which is missing or damaged. */
  imageless: number;
  /** How many more could not be read at all. */
  leftOut: number;
};

async function addPlan({ files, scratch }: Device, zip: ZipWriter, project: Project): Promise<PlanEntries> {
  const add = async (name: string, bytes: Uint8Array): Promise<string> => {
    const entry = `${BACKUP_FOLDER}/plans/${project.id}/${name}`;
    await zip.add(entry, bytes);
    return entry;
  };
  const addImage = async (stem: string, path: string): Promise<string | null> => {
    const image = await files
      .uriOf(path)
      .then((uri) => scratch.bytesOf(uri))
      .then(checkImage)
      .catch(() => null);
    return image && add(`${stem}.${image.format}`, image.bytes);
  };
  return {
    id: project.id,
    record: await add('record.json', strToU8(encodeRecord({ project, exports: [] }))),
    image: await addImage('plan', project.planFileUri),
    thumbnail: await addImage('thumbnail', project.thumbnailUri),
  };
}

/** It holds one plan in memory at a time. */
export async function makeBackup(device: Device, preferences: object, watcher: Watcher): Promise<MadeBackup> {
  const { projects, unreadable } = await device.projects.list();
  const plans: PlanEntries[] = [];
  const scratchUri = await device.scratch.write(async (append) => {
    const zip = zipWriter(append, paceUntil(watcher.signal));
    for (const [done, { id }] of projects.entries()) {
      watcher.onProgress({ done, total: projects.length });
      const project = await device.projects.get(id).catch(() => null);
      if (project) plans.push(await addPlan(device, zip, project));
    }
    const createdAt = new Date().toISOString();
    const manifest: Manifest = { backupVersion: BACKUP_VERSION, createdAt, preferences, plans };
    await zip.add(MANIFEST, strToU8(JSON.stringify(manifest)));
    zip.end();
  });
  const imageless = plans.filter(({ image }) => image === null).length;
  return { scratchUri, plans: plans.length, imageless, leftOut: unreadable.length + projects.length - plans.length };
}
