import type { SharedRef } from 'expo';

import type { Box, Size } from '@/lib/geometry/box';
import type { Pixels } from '@/types/pixels';

/** An image in the phone's own memory, which Expo's modules pass to each other. */
export type NativeBitmap = InstanceType<SharedRef<'image'>>;

export type ImageFormat = 'png' | 'jpg';

/** An upright image in a scratch file, which the caller removes. */
export type ScratchImage = Size & { uri: string; format: ImageFormat };

export const MIME_TYPES: Record<ImageFormat, string> = { png: 'image/png', jpg: 'image/jpeg' };

export const JPEG_QUALITY = { plan: 0.92, thumbnail: 0.8, report: 0.8 } as const;

/** The long side of a list's or a PDF page's thumbnail. */
export const THUMBNAIL_SIDE = 300;

export type Images = {
  /**
   * A picked image as it is stored: upright, within the size limit, without its metadata. A phone's PNG may be transparent.
   * Rejects with an ImportRefusal if it cannot be decoded.
   */
  normaliseImage(uri: string, format: ImageFormat): Promise<ScratchImage>;
  /** A JPEG, on white. */
  thumbnailOf(imageUri: string): Promise<ScratchImage>;
  /** The whole image on white, shrunk to this size if it is larger. */
  overviewOf(imageUri: string, maxSide: number): Promise<Pixels>;
  /** A data URI, to draw over white, of a region of a stored plan. The region lies inside the plan, and is rounded to pixels. */
  reportImage(imageUri: string, region: Box, maxSide: number): Promise<string>;
};
