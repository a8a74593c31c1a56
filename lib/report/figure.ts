import { boundingBox, type Box, type Size } from '@/lib/geometry/box';
import { toPlan, toScreen, type Camera } from '@/lib/geometry/camera';
import { buildScene } from '@/lib/scene/build-scene';
import { frameGrid, GRID_MARGIN } from '@/lib/scene/framing';
import type { Project } from '@/types/project';
import type { Scene } from '@/types/scene';

import type { Report } from './content';

/** The part of the plan's image that shows, on whole pixels, and where it lies in the figure. */
type Crop = { region: Box; box: Box<'screen'> };

/** The plan under its scene. It has no crop when the boundary was drawn clear of the image. */
export type Figure = { size: Size; scene: Scene; crop: Crop | null };

/** Keeps the outermost labels off the figure's frame. */
const INSET = 6;

function cropOf({ planWidthPx, planHeightPx }: Project, camera: Camera, size: Size): Crop | null {
  const from = toPlan(camera, { x: 0, y: 0 });
  const to = toPlan(camera, { x: size.width, y: size.height });
  const x = Math.max(0, Math.floor(from.x));
  const y = Math.max(0, Math.floor(from.y));
  const width = Math.min(planWidthPx, Math.ceil(to.x)) - x;
  const height = Math.min(planHeightPx, Math.ceil(to.y)) - y;
  if (width <= 0 || height <= 0) return null;
  return {
    region: { x, y, width, height },
    box: { ...toScreen(camera, { x, y }), width: width * camera.zoom, height: height * camera.zoom },
  };
}

/** As wide as `room`, and only as tall as the grid needs. */
export function figureOf({ project, grid, words }: Report, room: Size): Figure {
  const frame = ({ width, height }: Size): Camera => {
    const { zoom, x, y } = frameGrid(grid, { width: width - 2 * INSET, height: height - 2 * INSET });
    return { zoom, x: x + INSET, y: y + INSET };
  };
  const needed = boundingBox(grid.rectangle).height * frame(room).zoom + 2 * (GRID_MARGIN + INSET);
  const size = { width: room.width, height: Math.min(room.height, Math.ceil(needed)) };
  const camera = frame(size);
  const scene = buildScene({
    plan: project,
    closed: true,
    grid,
    layers: project.layers,
    words,
    camera,
    viewport: size,
  });
  return { size, scene, crop: cropOf(project, camera, size) };
}
