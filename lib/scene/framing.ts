import { boundingBox, type Size } from '@/lib/geometry/box';
import { fitCamera, type Camera } from '@/lib/geometry/camera';
import type { Polygon } from '@/lib/geometry/polygon';

/** What one ring of labels needs beyond the wall. */
const LABEL_ROOM: Size = { width: 44, height: 28 };

/** However small the viewport, the labels get no more than this share of it on each side. */
const MOST_ROOM = 0.14;

/** The camera that shows an outline as large as leaves `room` for labels round it. */
export function frameOutline(outline: Polygon, viewport: Size, room = LABEL_ROOM): Camera {
  const x = Math.min(room.width, MOST_ROOM * viewport.width);
  const y = Math.min(room.height, MOST_ROOM * viewport.height);
  const camera = fitCamera(boundingBox(outline), { width: viewport.width - 2 * x, height: viewport.height - 2 * y }, 0);
  return { zoom: camera.zoom, x: camera.x + x, y: camera.y + y };
}

/** The height at which the outline fills a viewport of this width. */
export function heightToFill(outline: Polygon, width: number, room = LABEL_ROOM): number {
  const bounds = boundingBox(outline);
  return Math.ceil(((width - 2 * room.width) * bounds.height) / bounds.width + 2 * room.height);
}
