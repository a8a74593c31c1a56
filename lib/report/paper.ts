import type { Size } from '@/lib/geometry/box';
import type { ExportChoices } from '@/types/project';

export type PageSize = ExportChoices['pageSize'];

/** In points, as is the margin. */
export const PAPER: Record<PageSize, Size> = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
export const PAGE_MARGIN = 40;

/**
 * iOS prints with WebKit, and the rest with Chromium. WebKit is told the margins, and would add a style sheet's to
 * them. It also lays out fewer px to a point, so that a CSS point comes out 6.7% too large.
 */
export const ENGINES = {
  chromium: { marginsInCss: true, pxPerPoint: 4 / 3 },
  webkit: { marginsInCss: false, pxPerPoint: 1.25 },
} as const;

export type PageSetup = { size: PageSize; engine: keyof typeof ENGINES };
