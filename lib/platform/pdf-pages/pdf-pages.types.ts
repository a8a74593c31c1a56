import type { ScratchImage } from '@/lib/platform/images/images.types';

/** Pages count from 1. */
export type PdfPages = {
  pageCount: number;
  /** A small picture of a page, which lasts until `close`. Aborting says that it is no longer on screen. */
  thumbnail(page: number, signal: AbortSignal): Promise<string>;
  /** The page at twice its size, but from 1200 to 4096 px long. It waits for one thumbnail at most. */
  render(page: number): Promise<ScratchImage>;
  close(): void;
};

/** Rejects with an ImportRefusal if the file is locked or damaged. The file must stay until `close`. */
export type OpenPdf = (uri: string) => Promise<PdfPages>;
