import { createStore, type StoreApi } from 'zustand/vanilla';

import { openPdf } from '@/lib/platform/pdf-pages/pdf-pages';
import type { PdfPages } from '@/lib/platform/pdf-pages/pdf-pages.types';
import { pickers } from '@/lib/platform/pickers/pickers';
import type { PickedFile, PickSource } from '@/lib/platform/pickers/pickers.types';
import { scratch } from '@/lib/platform/scratch/scratch';
import { ImportRefusal, refuseAs } from '@/lib/validations/import-refusal';

import { holdFileUntil, holdUntil, inspectPicked, preparePlan, type PreparedPlan } from './prepare-plan';
import { readPicture } from './read-picture';

export type SourceStep = { step: 'source'; picking?: PickSource; refusal?: ImportRefusal };
export type PagesStep = {
  step: 'pages';
  file: PickedFile;
  pdf: PdfPages;
  lastChosen?: number;
  refusal?: ImportRefusal;
};
/** `before` is where cancelling, or a refusal, leads back to. */
type Underway = { file: PickedFile; before: SourceStep | PagesStep };
export type WorkingStep = Underway & { step: 'working'; task: 'checking' | 'image' | 'pdf' | 'page'; page?: number };
export type NamingStep = Underway & { step: 'naming'; plan: PreparedPlan };
export type ImportStep = SourceStep | PagesStep | WorkingStep | NamingStep | (Underway & { step: 'backup' });

export type ImportFlow = {
  steps: StoreApi<ImportStep>;
  /** Never rejects, nor does `choosePage`: a refusal is part of the step that follows. */
  pick(source: PickSource): Promise<void>;
  choosePage(page: number): Promise<void>;
  /** Goes back one step, and removes the files of the step that is left. */
  cancel(): void;
  /** Removes every file of the import. */
  end(): void;
};

const START: SourceStep = { step: 'source' };
const UNAVAILABLE = { photos: 'photosUnavailable', files: 'filesUnavailable' } as const;

export function createImportFlow(): ImportFlow {
  const steps = createStore<ImportStep>(() => START);
  // The picked file and the chosen page each own their scratch files, which go when they are aborted.
  let fileWork = new AbortController();
  let pageWork = new AbortController();

  function show(step: ImportStep, signal?: AbortSignal): void {
    if (!signal?.aborted) steps.setState(step, true);
  }

  function returnTo(step: SourceStep | PagesStep): void {
    pageWork.abort();
    if (step.step === 'source') fileWork.abort();
    show(step);
  }

  async function attempt(before: Underway['before'], signal: AbortSignal, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      const refusal = error instanceof ImportRefusal ? error : new ImportRefusal('failed', { cause: error });
      if (!signal.aborted) returnTo({ ...before, refusal });
    }
  }

  async function readPage(pdf: PdfPages, page: number, underway: Underway, signal: AbortSignal): Promise<void> {
    show({ ...underway, step: 'working', task: 'page', page }, signal);
    const plan = await preparePlan(await pdf.render(page), page, signal);
    show({ ...underway, step: 'naming', plan }, signal);
  }

  async function readFile(file: PickedFile, signal: AbortSignal): Promise<void> {
    const underway = { file, before: START };
    show({ ...underway, step: 'working', task: 'checking' }, signal);
    const found = await inspectPicked(file.uri);
    if (signal.aborted) return;
    if (found === 'backup') return show({ ...underway, step: 'backup' });
    show({ ...underway, step: 'working', task: found.format === 'PDF' ? 'pdf' : 'image' });
    if (found.format !== 'PDF') {
      const plan = await preparePlan(await readPicture(file.uri, found), null, signal);
      return show({ ...underway, step: 'naming', plan }, signal);
    }
    const pdf = holdUntil(signal, await openPdf(file.uri), ({ close }) => close());
    if (pdf.pageCount === 0) throw new ImportRefusal('damaged');
    return pdf.pageCount === 1 ? readPage(pdf, 1, underway, signal) : show({ step: 'pages', file, pdf });
  }

  return {
    steps,

    async pick(source) {
      const now = steps.getState();
      if (now.step !== 'source' || now.picking) return;
      const { signal } = (fileWork = new AbortController());
      show({ step: 'source', picking: source });
      await attempt(START, signal, async () => {
        await scratch.sweep();
        const file = await pickers[source]().catch(refuseAs(UNAVAILABLE[source]));
        return file ? readFile(holdFileUntil(signal, file), signal) : show(START, signal);
      });
    },

    async choosePage(page) {
      const now = steps.getState();
      if (now.step !== 'pages') return;
      const { signal } = (pageWork = new AbortController());
      const before = { ...now, lastChosen: page, refusal: undefined };
      await attempt(before, signal, () => readPage(now.pdf, page, { file: now.file, before }, signal));
    },

    cancel() {
      const now = steps.getState();
      returnTo('before' in now ? now.before : START);
    },

    end() {
      pageWork.abort();
      fileWork.abort();
    },
  };
}
