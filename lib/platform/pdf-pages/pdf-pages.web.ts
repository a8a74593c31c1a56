import type { PDFDocumentProxy } from 'pdfjs-dist';

import { LIMITS } from '@/lib/constants/limits';
import { saveCanvas, whiteCanvas } from '@/lib/platform/images/images-canvas';
import { JPEG_QUALITY, THUMBNAIL_SIDE, type ScratchImage } from '@/lib/platform/images/images.types';
import { scratch } from '@/lib/platform/scratch/scratch';
import { ImportRefusal, refuseAs } from '@/lib/validations/import-refusal';

import type { OpenPdf } from './pdf-pages.types';
import { thumbnailsBy } from './pdf-thumbnails';

const PDFJS = '/pdfjs/';
const PAGE_SCALE = 2;
/** A scan may be laid on a page of any size, and twice a small one would lose its lettering. */
const LEAST_PAGE_SIDE = 1200;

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
    throw new ImportRefusal(cause.name === 'PasswordException' ? 'encrypted' : 'damaged', { cause });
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
  const longSide = Math.max(points.width, points.height);
  const viewport = page.getViewport({
    scale: Math.min(Math.max(longSide * PAGE_SCALE, LEAST_PAGE_SIDE), maxSide) / longSide,
  });
  const pixels = (length: number): number => Math.max(1, Math.round(length));
  const { canvas } = whiteCanvas({ width: pixels(viewport.width), height: pixels(viewport.height) });
  await page.render({ canvas, viewport }).promise.catch(refuseAs('damaged'));
  page.cleanup();
  return saveCanvas(canvas, 'jpg', quality);
}

export const openPdf: OpenPdf = async (uri) => {
  const pdf = await loadDocument(uri);
  const { thumbnail, close } = thumbnailsBy((page) => drawPage(pdf, page, THUMBNAIL_SIDE, JPEG_QUALITY.thumbnail));
  return {
    pageCount: pdf.numPages,
    thumbnail,
    render: (page) => drawPage(pdf, page, LIMITS.planSidePx, 1),

    close() {
      void pdf.destroy();
      close();
    },
  };
};
