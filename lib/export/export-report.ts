import { files } from '@/lib/platform/files/files';
import { reportImage } from '@/lib/platform/images/images';
import { outbox } from '@/lib/platform/outbox/outbox';
import { printer } from '@/lib/platform/print/print';
import { readReportFonts } from '@/lib/platform/report-fonts/report-fonts';
import { scratch } from '@/lib/platform/scratch/scratch';
import { shareFile } from '@/lib/platform/share/share';
import { reportOf, type Author } from '@/lib/report/content';
import type { Embedded } from '@/lib/report/embedded';
import { regionShown, type Figure, type PlanCrop } from '@/lib/report/figure';
import { fileStem } from '@/lib/report/file-name';
import { pageFigures, reportHtml } from '@/lib/report/html';
import { reportJson } from '@/lib/report/json';
import { pictureSheet, wholeSheet, type Sheet } from '@/lib/report/sheet';
import { reportSvg } from '@/lib/report/svg';
import { StoreError, type NewExport } from '@/lib/storage/project-store';
import { projects } from '@/lib/storage/projects';
import type { ExportChoices, Project } from '@/types/project';

export type ExportStep = 'drawing' | 'saving' | 'sharing';
export type Picture = { sheet: Sheet; crop: PlanCrop | null };

type ExportJob = {
  project: Project;
  choices: ExportChoices;
  author: Author;
  /** Shows the picture in a view, and gives a scratch PNG of it. */
  capture(picture: Picture): Promise<string>;
  onStep(step: ExportStep): void;
  /** Aborted when the user leaves, so that no share sheet opens over another screen. */
  signal: AbortSignal;
};

/** About 280 dpi across a page. */
const IMAGE_SIDE = 2000;

async function cropFor(project: Project, figures: Figure[]): Promise<PlanCrop | null> {
  const uri = await files.uriOf(project.planFileUri).catch((cause: unknown) => {
    throw new StoreError('plan-missing', { cause });
  });
  const region = regionShown(project, figures);
  return region && { region, uri: await reportImage(uri, region, IMAGE_SIDE) };
}

async function embeddedFor(project: Project, figures: Figure[]): Promise<Embedded> {
  const [crop, fonts] = await Promise.all([cropFor(project, figures), readReportFonts()]);
  return { crop, fonts };
}

async function draw({ project, choices, author, capture, signal }: ExportJob): Promise<NewExport['content'] | null> {
  if (choices.format === 'json') return { text: reportJson(project, choices) };
  const report = reportOf(project, choices, author, new Date());
  switch (choices.format) {
    case 'png': {
      const sheet = pictureSheet(report);
      return { scratchUri: await capture({ sheet, crop: await cropFor(project, [sheet.figure]) }) };
    }
    case 'svg': {
      const sheet = wholeSheet(report);
      return { text: reportSvg(report, sheet, await embeddedFor(project, [sheet.figure])) };
    }
    case 'pdf': {
      const page = { size: choices.pageSize, engine: printer.engine };
      const figures = pageFigures(report, page.size);
      const html = reportHtml(report, figures, await embeddedFor(project, Object.values(figures)), page);
      const scratchUri = signal.aborted ? null : await printer.print(html, page.size);
      return scratchUri === null ? null : { scratchUri };
    }
  }
}

/**
 * Draws, stores and shares a report, or gives null if no file came to the app.
 * One that cannot be stored is shared all the same: it may be the only way out for work that could not be saved.
 */
export async function exportReport(job: ExportJob): Promise<{ fileName: string; isKept: boolean } | null> {
  const { project, choices, onStep, signal } = job;
  const { format } = choices;
  const content = await draw(job);
  if (!content) return null;

  try {
    onStep('saving');
    const name = `${fileStem(project)}.${format}`;
    const kept = await projects.addExport(project.id, { format, fileName: name, content }).catch(() => null);
    if (signal.aborted) return null;

    if (kept) {
      onStep('sharing');
      await shareFile(await files.uriOf(kept.fileUri), { name, format });
    } else {
      await outbox.send(content, { name, format });
    }
    return { fileName: name, isKept: kept !== null };
  } finally {
    if ('scratchUri' in content) scratch.remove(content.scratchUri);
  }
}
