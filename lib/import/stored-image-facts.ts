import { files } from '@/lib/platform/files/files';
import { scratch } from '@/lib/platform/scratch/scratch';
import type { PlanFacts } from '@/lib/storage/project-store';

import { inspectStoredImage } from './inspect-file';

/** What can be told of a stored image whose record is lost. Rejects if the image is not whole. */
export async function factsOfStoredImage(path: string): Promise<Omit<PlanFacts, 'name' | 'labelLang'>> {
  const { width, height } = inspectStoredImage(await scratch.bytesOf(await files.uriOf(path)));
  return { sourceType: 'image', pdfPage: null, planWidthPx: width, planHeightPx: height };
}
