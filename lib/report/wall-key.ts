import { boundingBox, reachOf, type Size } from '@/lib/geometry/box';
import { fitCamera } from '@/lib/geometry/camera';
import { between, heading, leftOf, moved, type ScreenPoint } from '@/lib/geometry/point';
import { distanceToSegment, segmentsAlong } from '@/lib/geometry/segment';
import { emptyLayout, isFree, keepClear, place } from '@/lib/scene/label-layout';
import { discsPath, linesPath } from '@/lib/scene/paths';
import { onScreen } from '@/lib/scene/stage';
import { shapesOf } from '@/lib/scene/styles';
import { captionOf } from '@/lib/text/text-size';
import type { Wall } from '@/lib/vastu/walls';
import type { Scene } from '@/types/scene';

import { INK } from './look';

export const WALL_KEY_SIZE: Size = { width: 460, height: 360 };

const MARGIN = 26;
const CORNER_RADIUS = 3;
const NUMBER = { bold: true, colour: INK.text };

/**
 * The outline with its walls numbered, since paper has no pada to tap. It lies as the plan does.
 * The longest walls are numbered first, and one with no room for its number can be counted from its neighbours.
 */
export function wallKey(walls: Wall[]): Scene {
  const area = { x: 0, y: 0, ...WALL_KEY_SIZE };
  const camera = fitCamera(boundingBox(walls.flatMap(({ path }) => path)), WALL_KEY_SIZE, MARGIN);
  const layout = emptyLayout(WALL_KEY_SIZE, []);
  const drawn = [...walls]
    .sort((a, b) => b.lengthPx - a.lengthPx)
    .map(({ number, path }) => ({ number, path: onScreen(camera, path) }));
  const outline = drawn.flatMap(({ path }) => segmentsAlong(path));
  const corners = drawn.map(({ path }) => path[0]);
  corners.forEach((corner) => keepClear(layout, corner, CORNER_RADIUS / 2));
  const isOffWalls = (spot: ScreenPoint, { height }: Size): boolean =>
    outline.every((line) => distanceToSegment(line, spot) >= height / 2);

  for (const { number, path } of drawn) {
    const [from, to] = path.slice(Math.floor(path.length / 2) - 1);
    const caption = captionOf(String(number));
    const along = heading(from, to);
    const outwards = leftOf(along);
    const gap = reachOf(caption, outwards) + CORNER_RADIUS;
    const beside = [gap, -gap].map((across) => moved(between(from, to, 0.5), outwards, across));
    // Beside a short step, the number would lie on the next wall.
    const clear = [0, gap, -gap]
      .flatMap((shift) => beside.map((spot) => moved(spot, along, shift)))
      .find((spot) => isFree(layout, spot, caption) && isOffWalls(spot, caption));
    if (clear) place(layout, `wall-${number}`, caption, NUMBER, [clear]);
  }

  const dots = { key: 'corners', d: discsPath(corners, CORNER_RADIUS, area), fill: INK.text };
  return { shapes: [...shapesOf({ boundary: linesPath(outline, area) }), dots], labels: layout.labels };
}
