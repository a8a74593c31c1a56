import { boundingBox } from '@/lib/geometry/box';

import type { Framing, ToolContext } from './tool';

/** Room for a handle on the page's very edge. */
const PAGE_MARGIN = 14;
/** Room for the padas' codes along the walls. */
const FLOOR_MARGIN = 28;

export function framePage({ page }: Pick<ToolContext, 'page'>): Framing {
  return { subject: 'page', box: { x: 0, y: 0, ...page }, margin: PAGE_MARGIN };
}

export function frameFloorOrPage(context: Pick<ToolContext, 'page' | 'drawing'>): Framing {
  const { points, boundary } = context.drawing;
  return boundary.closed ? { subject: 'floor', box: boundingBox(points), margin: FLOOR_MARGIN } : framePage(context);
}
