import { LIMITS } from '@/lib/constants/limits';
import { lastPlaceOf } from '@/lib/utils/bytes';
import { ImportRefusal } from '@/lib/validations/import-refusal';

import { formatOf, type PictureFormat } from './file-format';
import { outlineOf, type PictureOutline } from './picture-outline';

export type InspectedPicture = PictureOutline & { format: PictureFormat };

/** A whole PDF ends with its index. One saved for the web has another near its start. */
function isWholePdf(bytes: Uint8Array): boolean {
  const index = lastPlaceOf(bytes, 'startxref');
  return index >= 0 && lastPlaceOf(bytes.subarray(index), '0 obj') < 0;
}

/** What the bytes are, without decoding them. Throws an ImportRefusal for a file that cannot be a plan. */
export function inspectFile(bytes: Uint8Array): InspectedPicture | { format: 'PDF' } {
  const format = formatOf(bytes);
  if (format === 'PDF') {
    if (!isWholePdf(bytes)) throw new ImportRefusal('damaged');
    return { format };
  }
  const outline = outlineOf(format, bytes);
  if (outline.width * outline.height > LIMITS.imagePixels) throw new ImportRefusal('tooManyPixels');
  return { format, ...outline };
}

/** For an image that this app is said to have stored. Throws unless it is a whole JPEG or PNG. */
export function inspectStoredImage(bytes: Uint8Array): PictureOutline {
  const file = inspectFile(bytes);
  if ((file.format !== 'JPEG' && file.format !== 'PNG') || file.lacksEnd) throw new ImportRefusal('damaged');
  return file;
}
