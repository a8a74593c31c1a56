import type { ExportFormat, ExportRecord, Project, ProjectStatus } from '@/types/project';

export type ProjectSummary = Pick<Project, 'id' | 'name' | 'updatedAt' | 'thumbnailUri'> & { status: ProjectStatus };

/** With whatever survives that could tell the user which plan it was. The thumbnail's file may be gone. */
export type UnreadableRecord = Pick<Project, 'id' | 'thumbnailUri'> &
  Partial<Pick<Project, 'name' | 'planFileUri'>> & { reason: 'corrupt' | 'missing' | 'too-new' };

export type ProjectListing = { projects: ProjectSummary[]; unreadable: UnreadableRecord[] };

/** All that a project holds before anything is drawn. */
export type PlanFacts = Pick<Project, 'name' | 'labelLang' | 'sourceType' | 'pdfPage' | 'planWidthPx' | 'planHeightPx'>;

/** An imported plan, still in scratch files. The store copies them; the caller removes them. */
export type NewPlan = PlanFacts & { imageFormat: 'png' | 'jpg'; scratchImageUri: string; scratchThumbnailUri: string };

/** A finished report: its text, or a scratch file that the store copies and the caller removes. */
export type NewExport = { format: ExportFormat; fileName: string; content: { text: string } | { scratchUri: string } };

/** A backed-up project's pictures. One that was missing when it was backed up is null. */
export type RestoredImages = { format: 'png' | 'jpg'; plan: Uint8Array | null; thumbnail: Uint8Array | null };

/** How a backed-up project stands to the stored one, and to the copies that earlier restores made of it. */
export type Likeness = 'identical' | 'differs' | 'absent';

/** Says whether the stored image at this path can stand for a backed-up one. */
export type ImageCheck = (planFileUri: string) => Promise<boolean>;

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
  /** Makes a draft of the image that a missing record left. */
  recover(id: string, facts: PlanFacts): Promise<void>;
  /** A stored project whose image is lost or damaged differs from a backed-up one that has it. */
  compare(project: Project, isSameImage: ImageCheck): Promise<Likeness>;
  /** Adds a backed-up project, with its dates, and under its own id if that is free. False if another tab just has. */
  restore(project: Project, images: RestoredImages, isSameImage: ImageCheck): Promise<boolean>;
};
