import type { ExportFormat, ExportRecord, Project, ProjectStatus } from '@/types/project';

export type ProjectSummary = Pick<Project, 'id' | 'name' | 'updatedAt' | 'thumbnailUri'> & { status: ProjectStatus };
export type UnreadableRecord = { id: string; reason: 'corrupt' | 'missing' | 'too-new' };
export type ProjectListing = { projects: ProjectSummary[]; unreadable: UnreadableRecord[] };

/** An imported plan, still in scratch files. The store copies them; the caller removes them. */
export type NewPlan = Pick<
  Project,
  'name' | 'labelLang' | 'sourceType' | 'pdfPage' | 'planWidthPx' | 'planHeightPx'
> & { imageFormat: 'png' | 'jpg'; scratchImageUri: string; scratchThumbnailUri: string };

/** A finished report: its text, or a scratch file that the store copies and the caller removes. */
export type NewExport = { format: ExportFormat; fileName: string; content: { text: string } | { scratchUri: string } };

export type StoreFault =
  | 'not-found'
  | 'corrupt'
  | 'too-new'
  | 'too-large'
  | 'changed-elsewhere'
  | 'plan-missing'
  | 'read-failed'
  | 'write-failed';

export class StoreError extends Error {
  constructor(
    readonly fault: StoreFault,
    options?: ErrorOptions,
  ) {
    super(fault, options);
  }
}

/** Every method rejects with a StoreError, and a write that fails leaves the last good state. */
export type ProjectStore = {
  list(): Promise<ProjectListing>;
  get(id: string): Promise<Project>;
  create(plan: NewPlan): Promise<Project>;
  /**
   * Updates only, so a late save cannot bring a deleted project back.
   * Refuses to overwrite what another browser tab has saved since this store's last `get`.
   */
  save(project: Project): Promise<void>;
  delete(id: string): Promise<void>;
  duplicate(id: string, name: string): Promise<Project>;
  addExport(projectId: string, report: NewExport): Promise<ExportRecord>;
};
