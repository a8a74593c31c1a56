import type { Point } from '@/lib/geometry/point';

import { covers, type Mask } from './mask';

/** The pixel corners round the outside of a connected piece, clockwise, one pixel apart. */
export function traceContour(piece: Mask): Point[] {
  const row = piece.rows.findIndex((runs) => runs.length > 0);
  if (row < 0) return [];
  const start = { x: piece.rows[row][0], y: piece.top + row };
  const contour: Point[] = [];
  let { x, y } = start;
  let dx = 1;
  let dy = 0;
  do {
    contour.push({ x, y });
    x += dx;
    y += dy;
    const wasX = dx;
    if (!covers(piece, { x: x + (dx - dy) / 2, y: y + (dy + dx) / 2 })) {
      dx = -dy;
      dy = wasX;
    } else if (covers(piece, { x: x + (dx + dy) / 2, y: y + (dy - dx) / 2 })) {
      dx = dy;
      dy = -wasX;
    }
  } while (x !== start.x || y !== start.y);
  return contour;
}

const QUARTER_TURN = Math.PI / 2;
const BINS = 45;

/** How far `angle` is from the nearest of `axis` and its quarter turns. */
function offAxis(angle: number, axis: number): number {
  return angle - axis - Math.round((angle - axis) / QUARTER_TURN) * QUARTER_TURN;
}

/** The tilt, in radians, along or square to which most of a contour runs. */
export function mainAxis(contour: readonly Point[]): number {
  const span = Math.max(12, Math.min(48, contour.length >> 6));
  const angles: number[] = [];
  const votes = new Float64Array(BINS);
  for (let i = 0; i < contour.length; i += 3) {
    const to = contour[(i + span) % contour.length];
    const angle = Math.atan2(to.y - contour[i].y, to.x - contour[i].x);
    const bin = Math.round((angle / QUARTER_TURN + 4) * BINS);
    angles.push(angle);
    for (let near = -1; near <= 1; near++) votes[(bin + near) % BINS] += near ? 1 : 2;
  }
  const peak = (votes.indexOf(Math.max(...votes)) / BINS) * QUARTER_TURN;
  const offsets = angles.map((angle) => offAxis(angle, peak)).filter((offset) => Math.abs(offset) < 0.07);
  return offAxis(peak + offsets.reduce((sum, offset) => sum + offset, 0) / (offsets.length || 1), 0);
}
