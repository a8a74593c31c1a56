import { scratch } from '@/lib/platform/scratch/scratch';
import { oneAtATime } from '@/lib/utils/one-at-a-time';

import type { PdfPages } from './pdf-pages.types';

/** Draws each page once, and one at a time, so that pages scrolled past are skipped and a chosen page hardly waits. */
export function thumbnailsBy(draw: (page: number) => Promise<{ uri: string }>): Pick<PdfPages, 'thumbnail' | 'close'> {
  const drawn = new Map<number, string>();
  const queue = oneAtATime();
  let isClosed = false;

  async function drawIfWanted(page: number, signal: AbortSignal): Promise<string> {
    if (signal.aborted || isClosed) throw new Error('The page is no longer in view.');
    const uri = drawn.get(page) ?? (await draw(page)).uri;
    drawn.set(page, uri);
    if (isClosed) scratch.remove(uri);
    return uri;
  }

  return {
    thumbnail: async (page, signal) => drawn.get(page) ?? queue(() => drawIfWanted(page, signal)),

    close() {
      isClosed = true;
      drawn.forEach((uri) => scratch.remove(uri));
    },
  };
}
