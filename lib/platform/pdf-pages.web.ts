import type { PDFDocumentProxy } from 'pdfjs-dist';

import { LIMITS } from '@/lib/constants/limits';
import { oneAtATime } from '@/lib/utils/one-at-a-time';
import { Refusal, refuseAs } from '@/lib/utils/refusal';

import { saveCanvas, whiteCanvas } from './images-canvas';
import { JPEG_QUALITY, THUMBNAIL_SIDE, type ScratchImage } from './images.types';
import type { OpenPdf } from './pdf-pages.types';
import { scratch } from './scratch';

const PDFJS = '/pdfjs/';
const PAGE_SCALE = 2;

async function loadDocument(uri: string): Promise<PDFDocumentProxy> {
  // pdf.js is served beside the app, so the bundler must leave this import to the browser.
  const pdfjs: typeof import('pdfjs-dist') = await import(/* @metro-ignore */ `${PDFJS}pdf.js`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS}pdf.worker.js`;
  const task = pdfjs.getDocument({
    data: await scratch.bytesOf(uri),
    wasmUrl: `${PDFJS}wasm/`,
    standardFontDataUrl: `${PDFJS}standard_fonts/`,
    cMapUrl: `${PDFJS}cmaps/`,
    isEvalSupported: false,
  });
  return task.promise.catch((cause: Error) => {
    void task.destroy();
    throw new Refusal(cause.name === 'PasswordException' ? 'encrypted' : 'damaged', { cause });
  });
}

async function drawPage(
  pdf: PDFDocumentProxy,
  number: number,
  maxSide: number,
  quality: number,
): Promise<ScratchImage> {
  const page = await pdf.getPage(number).catch(refuseAs('damaged'));
  const points = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.min(PAGE_SCALE, maxSide / Math.max(points.width, points.height)) });
  const pixels = (length: number): number => Math.max(1, Math.round(length));
  const { canvas } = whiteCanvas({ width: pixels(viewport.width), height: pixels(viewport.height) });
  await page.render({ canvas, viewport }).promise.catch(refuseAs('damaged'));
  page.cleanup();
  return saveCanvas(canvas, 'jpg', quality);
}

export const openPdf: OpenPdf = async (uri) => {
  const pdf = await loadDocument(uri);
  const thumbnails = new Map<number, string>();
  const queue = oneAtATime();

  async function drawThumbnail(page: number, signal: AbortSignal): Promise<string> {
    signal.throwIfAborted();
    const drawn = thumbnails.get(page) ?? (await drawPage(pdf, page, THUMBNAIL_SIDE, JPEG_QUALITY.thumbnail)).uri;
    thumbnails.set(page, drawn);
    if (pdf.loadingTask.destroyed) scratch.remove(drawn);
    return drawn;
  }

  return {
    pageCount: pdf.numPages,

    // One at a time, so that pages scrolled past are skipped and the chosen page has the worker to itself.
    thumbnail: async (page, signal) => thumbnails.get(page) ?? queue(() => drawThumbnail(page, signal)),

    render: (page) => drawPage(pdf, page, LIMITS.planSidePx, 1),

    close() {
      void pdf.destroy();
      thumbnails.forEach((thumbnail) => scratch.remove(thumbnail));
    },
  };
};
