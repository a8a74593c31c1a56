import type { Size } from '@/lib/geometry/box';

import type { CutSides } from './detect-boundary';
import type { Drawing } from './drawings';
import { areaOf, boxAreaOf, extentOf, intersect, liesWithin, shareIn, sidesOf, unionOf, type Mask } from './mask';
import { fillNarrowGaps, strokeWidth } from './morphology';
import { piecesOf } from './regions';

const EDGE_WIDTH = 2;
/** A mark this wide, in pixels, is more than a single thin line. */
const WALL_WIDTH = 8;

function block(left: number, top: number, width: number, height: number): Mask {
  return { top, rows: new Array<number[]>(height).fill([left, left + width]) };
}

/** A thin band along each side at which the view cuts the page. */
export function viewEdgeOf({ width, height }: Size, cut: CutSides): Mask {
  const bands: [boolean, Mask][] = [
    [cut.top, block(0, 0, width, EDGE_WIDTH)],
    [cut.right, block(width - EDGE_WIDTH, 0, EDGE_WIDTH, height)],
    [cut.bottom, block(0, height - EDGE_WIDTH, width, EDGE_WIDTH)],
    [cut.left, block(0, 0, EDGE_WIDTH, height)],
  ];
  return unionOf(bands.filter(([isCut]) => isCut).map(([, band]) => band));
}

/** True when a drawing's floor or one of its walls runs out of view. A lighter dimension or grid line may. */
export function isCutOff({ lines, floor }: Drawing, viewEdge: Mask): boolean {
  if (shareIn(viewEdge, floor) > 0) return true;
  const crossings = intersect(lines, viewEdge);
  if (areaOf(crossings) === 0) return false;
  const wallWidth = Math.min(WALL_WIDTH, 0.75 * strokeWidth(lines));
  const size = Math.sqrt(boxAreaOf(lines));
  // The two lines of a hollow wall count as one crossing.
  const widths = piecesOf(fillNarrowGaps(crossings, 0.012 * size)).map((crossing) => sidesOf(crossing)[0]);
  return widths.some((width) => width >= wallWidth);
}

/** True for the furniture and inner rooms of a drawing, which must not be offered when the drawing itself is cut. */
export function isPartOf(piece: Mask, { lines, axis }: Drawing): boolean {
  return areaOf(piece) < areaOf(lines) && liesWithin(extentOf(piece, axis), extentOf(lines, axis), EDGE_WIDTH);
}
