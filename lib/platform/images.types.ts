import type { Box, Size } from '@/lib/geometry/box';

export type ImageFormat = 'png' | 'jpg';

/** An upright, opaque image in a scratch file, which the caller removes. */
export type ScratchImage = Size & { uri: string; format: ImageFormat };

export const JPEG_QUALITY = { plan: 0.92, thumbnail: 0.8, report: 0.8 } as const;

/** The long side of a list's or a PDF page's thumbnail. */
export const THUMBNAIL_SIDE = 300;

export type Images = {
  /**
   * A picked image as it is stored: upright, on white, within the size limit, without its metadata.
   * Rejects with a Refusal if it cannot be decoded.
   */
  normaliseImage(uri: string, format: ImageFormat, signal: AbortSignal): Promise<ScratchImage>;
  thumbnailOf(imageUri: string): Promise<ScratchImage>;
  /** A JPEG data URI of a region of a stored plan. The region lies inside the plan, and is rounded to pixels. */
  reportImage(imageUri: string, region: Box, maxSide: number): Promise<string>;
};
