import type { Box, Size } from './box';
import type { Point, ScreenPoint } from './point';

/** screen = plan × zoom + (x, y) */
export type Camera = { zoom: number; x: number; y: number };

export function toScreen(camera: Camera, point: Point): ScreenPoint {
  'worklet';
  return { x: point.x * camera.zoom + camera.x, y: point.y * camera.zoom + camera.y };
}

export function toPlan(camera: Camera, point: ScreenPoint): Point {
  'worklet';
  return { x: (point.x - camera.x) / camera.zoom, y: (point.y - camera.y) / camera.zoom };
}

/** Centres `box` in the viewport, as large as leaves `margin` free on every side. */
export function fitCamera(box: Box, viewport: Size, margin: number): Camera {
  const room = (side: number): number => Math.max(1, side - 2 * margin);
  const zoom = Math.min(room(viewport.width) / box.width, room(viewport.height) / box.height);
  return {
    zoom,
    x: viewport.width / 2 - (box.x + box.width / 2) * zoom,
    y: viewport.height / 2 - (box.y + box.height / 2) * zoom,
  };
}
