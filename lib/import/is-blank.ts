import { overviewOf } from '@/lib/platform/images/images';
import type { Pixels } from '@/types/pixels';

// In levels of 255. Nearly every plan shows at a glance; only a faint or tiny drawing needs the slower, closer look.
const GLANCE = { side: 128, contrast: 16 };
const CLOSE_LOOK = { side: 1024, contrast: 3 };

/** Whether any pixel differs by that much from the first, in any of its colours. */
function varies({ data }: Pixels, contrast: number): boolean {
  for (let at = 4; at < data.length; at++) if (Math.abs(data[at] - data[at & 3]) >= contrast) return true;
  return false;
}

/** True for an image of one flat colour, once it is laid on white. */
export async function isBlank(imageUri: string, thumbnailUri: string): Promise<boolean> {
  if (varies(await overviewOf(thumbnailUri, GLANCE.side), GLANCE.contrast)) return false;
  return !varies(await overviewOf(imageUri, CLOSE_LOOK.side), CLOSE_LOOK.contrast);
}
