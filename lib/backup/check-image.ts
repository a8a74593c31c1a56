import { LIMITS } from '@/lib/constants/limits';
import { inspectStoredImage } from '@/lib/import/inspect-file';
import type { ImageFormat } from '@/lib/platform/images/images.types';

import { MOST_BYTES } from './backup-format';

export type CheckedImage = { bytes: Uint8Array; format: ImageFormat };

/** Throws unless the app could have stored it. A backup takes in nothing that a restore would refuse. */
export function checkImage(bytes: Uint8Array): CheckedImage {
  const { width, height, storedAs } = inspectStoredImage(bytes);
  if (Math.max(width, height) > LIMITS.planSidePx || bytes.length > MOST_BYTES.image) {
    throw new Error('The image is too large to be a stored plan.');
  }
  return { bytes, format: storedAs };
}
