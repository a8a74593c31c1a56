import { between, distance, type Point } from '@/lib/geometry/point';
import { polygonFault } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';

import { mainAxis, traceContour } from './contour';
import { footOn } from './detours';
import { intersect, sizeOf, type Mask } from './mask';
import { fillNarrowGaps, shrink } from './morphology';
import { fillHoles, largestPiece } from './regions';
import { tidyOutline } from './tidy';
import type { Tones } from './tones';
import { fitWalls, type Wall } from './walls';

function turned({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

function along({ centre, angle }: Wall, length: number): Point {
  return { x: centre.x + Math.cos(angle) * length, y: centre.y + Math.sin(angle) * length };
}

/** Where two walls cross, if that is near where they end; otherwise a step from one to the other. */
function cornersBetween(wall: Wall, next: Wall, reach: number): Point[] {
  const joint = between(wall.to, next.from, 0.5);
  const sine = Math.sin(next.angle - wall.angle);
  if (Math.abs(sine) > 0.02) {
    const [dx, dy] = [next.centre.x - wall.centre.x, next.centre.y - wall.centre.y];
    const crossing = along(wall, (dx * Math.sin(next.angle) - dy * Math.cos(next.angle)) / sine);
    if (distance(crossing, joint) < reach) return [crossing];
  }
  const step = [wall, next].map((side) => footOn([side.centre, along(side, 1)], joint));
  return distance(step[0], step[1]) < 1.5 ? [between(step[0], step[1], 0.5)] : step;
}

/** The smallest jog worth a corner, and the widest slot that is only a flaw, as shares of the plan's size. */
const DETAIL = 0.018;
const SLOT_RADIUS = 0.012;

/** The corners that a person would tap round a floor. Detail is given up until the polygon is simple. */
export function* outlineOf(floor: Mask, roughAxis: number, page: Tones): Generator<void, Point[] | null> {
  const size = sizeOf(floor);
  // Marks reach a pixel past the ink, and one more to the right and below.
  const inked = shrink(fillHoles(fillNarrowGaps(floor, size * SLOT_RADIUS, roughAxis)), 1);
  const shape = largestPiece(intersect(inked, inked, -1, -1));
  const contour = traceContour(shape);
  if (!contour.length) return null;
  const axis = mainAxis(contour);
  const square = contour.map((point) => turned(point, -axis));
  for (const coarseness of [1, 1.4, 2, 3]) {
    yield;
    const detail = Math.max(4, size * DETAIL) * coarseness;
    const walls = fitWalls(square, detail);
    const corners = walls.flatMap((wall, i) => cornersBetween(wall, walls[(i + 1) % walls.length], 2.5 * detail));
    const rough = corners.map((corner) => turned(corner, axis));
    const tidy = yield* tidyOutline(rough, size, page);
    const outline = tidy.map(({ x, y }) => ({ x: clamp(x, 0, page.width), y: clamp(y, 0, page.height) }));
    if (!polygonFault(outline)) return outline;
  }
  return null;
}
