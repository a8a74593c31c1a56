import type { NativeBitmap } from '@/lib/platform/images/images.types';

/** For a system that draws an image with no mipmaps, and so skips thin lines when it shrinks one beyond 2:1. */
export type HalvedCopies = {
  areNeeded: boolean;
  /** The image at a half, a quarter and an eighth, in memory. They are freed when nothing refers to them. */
  of(imageUri: string): Promise<NativeBitmap[]>;
};
