import type { Files } from '@/lib/platform/files.types';
import { projectStatus } from '@/lib/utils/project-status';

import { bestEffort } from './best-effort';
import { idsWithFiles, sweepOrphans } from './project-files';
import type { ProjectListing, ProjectSummary, UnreadableRecord } from './project-store';
import type { ProjectRecord } from './record-format';
import type { Records } from './records';

type Finding = ProjectRecord | UnreadableRecord['reason'];

/** What the list shows, held in memory, so that listing after a save reads nothing. */
export class Catalogue {
  private readonly entries = new Map<string, ProjectSummary | UnreadableRecord>();

  note(id: string, finding: Finding): void {
    if (typeof finding === 'string') {
      this.entries.set(id, { id, reason: finding });
    } else {
      const { name, updatedAt, thumbnailUri } = finding.project;
      this.entries.set(id, { id, name, updatedAt, thumbnailUri, status: projectStatus(finding.project) });
    }
  }

  forget(id: string): void {
    this.entries.delete(id);
  }

  /** A project that was listed has been deleted in another tab. One that was missing all along stays reported. */
  noteAbsent(id: string): void {
    const entry = this.entries.get(id);
    if (entry && 'name' in entry) this.forget(id);
  }

  ids(): string[] {
    return [...this.entries.keys()];
  }

  listing(): ProjectListing {
    const entries = [...this.entries.values()];
    return {
      projects: entries.filter((entry) => 'name' in entry),
      unreadable: entries.filter((entry) => 'reason' in entry),
    };
  }
}

/** Checks every record, and tidies whatever an interrupted write left behind. */
export async function loadCatalogue(records: Records, files: Files): Promise<Catalogue> {
  const [stored, indexed, withFiles] = await Promise.all([
    records.storedIds(),
    records.readIndex(),
    idsWithFiles(files),
  ]);
  const findings = new Map<string, Finding>();

  // An indexed id with neither record nor files is only a delete whose index write failed.
  for (const id of indexed) if (withFiles.has(id)) findings.set(id, 'missing');
  await Promise.all(
    [...stored].map(async (id) => {
      const found = await records.read(id).catch(() => 'corrupt' as const);
      if (found !== 'not-found') findings.set(id, found);
    }),
  );

  const catalogue = new Catalogue();
  findings.forEach((finding, id) => catalogue.note(id, finding));
  if (indexed.length !== findings.size || indexed.some((id) => !findings.has(id))) {
    await records.writeIndex(catalogue.ids());
  }
  await bestEffort(() => sweepOrphans(files, findings));
  return catalogue;
}
