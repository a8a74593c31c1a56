import type { Size } from '@/lib/geometry/box';
import type { Camera } from '@/lib/geometry/camera';
import type { ScreenPoint } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';

export type CameraLimits = { page: Size; viewport: Size; leastZoom: number; mostZoom: number };

export function cameraLimits(page: Size, viewport: Size, fitted: Camera): CameraLimits {
  const wholePage = Math.min(viewport.width / page.width, viewport.height / page.height);
  return { page, viewport, leastZoom: Math.min(wholePage, fitted.zoom) / 2, mostZoom: Math.max(8, fitted.zoom * 8) };
}

/** Zooms by `factor`, and brings what was under `from` to `to`. The page never leaves the view. */
export function moveCamera(
  camera: Camera,
  limits: CameraLimits,
  from: ScreenPoint,
  to: ScreenPoint,
  factor: number,
): Camera {
  'worklet';
  const { page, viewport } = limits;
  const zoom = clamp(camera.zoom * factor, limits.leastZoom, limits.mostZoom);
  const grown = zoom / camera.zoom;
  const keptInView = 48;
  return {
    zoom,
    x: clamp(to.x - (from.x - camera.x) * grown, keptInView - page.width * zoom, viewport.width - keptInView),
    y: clamp(to.y - (from.y - camera.y) * grown, keptInView - page.height * zoom, viewport.height - keptInView),
  };
}

/** One finger pans; the first two pinch. */
export function followFingers(
  camera: Camera,
  limits: CameraLimits,
  before: ScreenPoint[],
  after: ScreenPoint[],
): Camera {
  'worklet';
  if (after.length === 1) return moveCamera(camera, limits, before[0], after[0], 1);
  const middle = ([a, b]: ScreenPoint[]): ScreenPoint => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
  const spread = ([a, b]: ScreenPoint[]): number => Math.max(1, Math.hypot(b.x - a.x, b.y - a.y));
  return moveCamera(camera, limits, middle(before), middle(after), spread(after) / spread(before));
}
