import type { Size } from '@/lib/geometry/box';
import type { ExportChoices } from '@/types/project';

export type PageSize = ExportChoices['pageSize'];

/** In points, as is the margin. */
export const PAPER: Record<PageSize, Size> = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
export const PAGE_MARGIN = 40;

export type PageSetup = {
  size: PageSize;
  /** False where the printer is told the margins, and a style sheet's would be added to them. */
  marginsInCss: boolean;
};
