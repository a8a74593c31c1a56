import type { Box, Size } from './box';
import { toPlan, type Camera } from './camera';

/** The whole pixels of the page that show in the viewport, or null when none does. */
export function visibleRegion(camera: Camera, viewport: Size, page: Size): Box | null {
  const from = toPlan(camera, { x: 0, y: 0 });
  const to = toPlan(camera, { x: viewport.width, y: viewport.height });
  const x = Math.max(0, Math.floor(from.x));
  const y = Math.max(0, Math.floor(from.y));
  const width = Math.min(page.width, Math.ceil(to.x)) - x;
  const height = Math.min(page.height, Math.ceil(to.y)) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}
