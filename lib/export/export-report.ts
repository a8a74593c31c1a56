import { files } from '@/lib/platform/files';
import { reportImage } from '@/lib/platform/images';
import { outbox } from '@/lib/platform/outbox/outbox';
import { printer } from '@/lib/platform/print';
import { readReportFonts } from '@/lib/platform/report-fonts';
import { scratch } from '@/lib/platform/scratch';
import { shareFile } from '@/lib/platform/share';
import { reportOf } from '@/lib/report/content';
import type { Embedded } from '@/lib/report/embedded';
import type { Figure } from '@/lib/report/figure';
import { fileStem } from '@/lib/report/file-name';
import { pageFigure, reportHtml } from '@/lib/report/html';
import { reportJson } from '@/lib/report/json';
import { pictureSheet, wholeSheet, type Sheet } from '@/lib/report/sheet';
import { reportSvg } from '@/lib/report/svg';
import { StoreError, type NewExport } from '@/lib/storage/project-store';
import { projects } from '@/lib/storage/projects';
import type { ExportChoices, LengthUnit, Project } from '@/types/project';

export type ExportStep = 'drawing' | 'saving' | 'sharing';
export type Picture = { sheet: Sheet; image: string | null };

type ExportJob = {
  project: Project;
  choices: ExportChoices;
  unit: LengthUnit;
  /** Shows the picture in a view, and gives a scratch PNG of it. */
  capture(picture: Picture): Promise<string>;
  onStep(step: ExportStep): void;
  /** Aborted when the user leaves, so that no share sheet opens over another screen. */
  signal: AbortSignal;
};

/** About 280 dpi across a page. */
const IMAGE_SIDE = 2000;

async function imageFor({ planFileUri }: Project, { crop }: Figure): Promise<string | null> {
  const uri = await files.uriOf(planFileUri).catch((cause: unknown) => {
    throw new StoreError('plan-missing', { cause });
  });
  return crop && reportImage(uri, crop.region, IMAGE_SIDE);
}

async function embeddedFor(project: Project, figure: Figure): Promise<Embedded> {
  const [image, fonts] = await Promise.all([imageFor(project, figure), readReportFonts()]);
  return { image, fonts };
}

async function draw({ project, choices, unit, capture, signal }: ExportJob): Promise<NewExport['content'] | null> {
  if (choices.format === 'json') return { text: reportJson(project, choices) };
  const report = reportOf(project, choices, unit, new Date());
  switch (choices.format) {
    case 'png': {
      const sheet = pictureSheet(report);
      return { scratchUri: await capture({ sheet, image: await imageFor(project, sheet.figure) }) };
    }
    case 'svg': {
      const sheet = wholeSheet(report);
      return { text: reportSvg(report, sheet, await embeddedFor(project, sheet.figure)) };
    }
    case 'pdf': {
      const page = { size: choices.pageSize, marginsInCss: printer.marginsInCss };
      const figure = pageFigure(report, page.size);
      const html = reportHtml(report, figure, await embeddedFor(project, figure), page);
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
