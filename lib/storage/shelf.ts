import type { Files } from '@/lib/platform/files/files.types';

import { bestEffort } from './best-effort';
import type { Catalogue } from './catalogue';
import { projectFolder, removeFilesOf } from './project-files';
import { StoreError, type ProjectListing } from './project-store';
import type { ProjectRecord } from './record-format';
import type { Records } from './records';

/** Keeps the records, their files and the catalogue in step. Its calls must not overlap. */
export class Shelf {
  constructor(
    readonly records: Records,
    readonly files: Files,
    readonly catalogue: Catalogue,
  ) {}

  async read(id: string): Promise<ProjectRecord> {
    const found = await this.records.read(id);
    if (typeof found === 'object') {
      this.catalogue.note(found.project);
      return found;
    }
    if (found === 'not-found') this.catalogue.noteAbsent(id);
    else this.catalogue.noteUnreadable(id, { reason: found });
    throw new StoreError(found);
  }

  /** With any projects that another browser tab has added. */
  async list(): Promise<ProjectListing> {
    const known = new Set(this.catalogue.ids());
    const { ids } = await this.records.survey();
    for (const id of ids) if (!known.has(id)) await bestEffort(async () => void (await this.read(id)));
    return this.catalogue.listing();
  }

  async write(record: ProjectRecord): Promise<void> {
    await this.records.write(record);
    this.catalogue.note(record.project);
  }

  /** A new folder is filled before the record that owns it is written, and is marked as loose until then. */
  async writeWithFolder(record: ProjectRecord, folder: string, fill: () => Promise<void>): Promise<void> {
    try {
      await this.records.markLoose(folder);
      await fill();
      await this.write(record);
    } catch (error) {
      await bestEffort(() => this.files.removeFolder(folder).then(() => this.records.unmarkLoose(folder)));
      throw error;
    }
    await this.records.unmarkLoose(folder);
  }

  async add(project: ProjectRecord['project'], writeImages: () => Promise<void>): Promise<void> {
    await this.writeWithFolder({ project, exports: [] }, projectFolder(project.id), writeImages);
    await this.records.writeIndex(this.catalogue.ids());
  }

  /** It works on a full disk. Without room for the mark, an image that outlives a crash is only offered back. */
  async remove(id: string): Promise<void> {
    const { records, files, catalogue } = this;
    const folder = projectFolder(id);
    const remaining = catalogue.ids().filter((other) => other !== id);
    await bestEffort(() => records.markLoose(folder));
    await records.writeIndex(remaining);
    const outcome = await records.remove(id).catch(async (error: unknown) => {
      await records.unmarkLoose(folder);
      throw error;
    });
    catalogue.forget(id);
    await bestEffort(() => removeFilesOf(files, id).then(() => records.unmarkLoose(folder)));
    // Now that the files have made room.
    if (outcome === 'needs-flush') await records.flush(remaining);
  }
}
