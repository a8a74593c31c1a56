import type { Size } from '@/lib/geometry/box';

import { mainAxis, traceContour } from './contour';
import { withoutSpurs } from './enclose';
import { areaOf, boxAreaOf, intersect, shareIn, sidesOf, sizeOf, subtract, type Mask } from './mask';
import { fillNarrowGaps, grow, shrink } from './morphology';
import { fillHoles, largestPiece, piecesOf } from './regions';

const LEAST_PAGE_SHARE = 0.12;
/** Pieces shorter than this share of the page are letters and specks. */
const LETTER = 0.035;

/** A large rectangle that a piece draws, whole or with breaks, and what lies within its border. */
type Rectangle = { size: number; perimeter: number; axis: number; isBroken: boolean; inside: Mask; middle: Mask };

function* rectangleOf(piece: Mask, pageArea: number): Generator<void, Rectangle | null> {
  if (boxAreaOf(piece) < LEAST_PAGE_SHARE * pageArea) return null;
  yield;
  const filled = fillHoles(piece);
  const axis = mainAxis(traceContour(filled));
  const isBroken = areaOf(filled) < 0.5 * boxAreaOf(piece, axis);
  yield;
  const shape = isBroken
    ? fillHoles(fillNarrowGaps(filled, sidesOf(piece, axis)[0] / 2, axis))
    : withoutSpurs(filled, axis);
  const [long, short] = sidesOf(shape, axis);
  if (areaOf(shape) < Math.max(0.88 * long * short, LEAST_PAGE_SHARE * pageArea)) return null;
  const size = sizeOf(shape);
  const inside = shrink(shape, Math.max(6, size * 0.02), axis);
  return { size, perimeter: 2 * (long + short), axis, isBroken, inside, middle: shrink(inside, size * 0.22, axis) };
}

/** A frame has blank paper between it and a drawing that stands alone; an outer wall has partitions tied to it. */
function* isFrame(piece: Mask, rectangle: Rectangle, marks: Mask, pageArea: number): Generator<void, boolean> {
  const { size, perimeter, axis, isBroken, inside, middle } = rectangle;
  yield;
  const island = areaOf(largestPiece(subtract(intersect(marks, inside), piece)));
  if (!isBroken && island > 0.8 * areaOf(piece)) return true;

  yield;
  const rim = subtract(inside, shrink(inside, 2, axis));
  const blank = largestPiece(subtract(inside, marks));
  const [leastRim, leastSpan] = isBroken ? [0.6, 0.85] : [0.3, 0.7];
  if (shareIn(rim, blank) <= leastRim || boxAreaOf(blank, axis) <= leastSpan * areaOf(inside)) return false;

  yield;
  const attached = shareIn(middle, piece) > 0 ? largestPiece(intersect(piece, inside)) : null;
  if (attached) {
    const ties = piecesOf(intersect(grow(rim, 1), attached)).length;
    if (ties > 2 && areaOf(fillHoles(attached)) < 0.45 * boxAreaOf(attached, axis)) return false;
  }
  const border = areaOf(subtract(piece, inside));
  const content = Math.max(island, attached ? areaOf(attached) / 2 : 0) / border;
  if (isBroken) return content > 0.5;
  if (border / perimeter > size * 0.018) return content > 0.4;
  return content > 0.2 || (!attached && size * size > 0.75 * pageArea);
}

/** The page's connected linework, without loose lettering, frames and the title blocks that hang on them. */
export function* unframedPieces(marks: Mask, { width, height }: Size): Generator<void, Mask[]> {
  const letter = Math.max(width, height) * LETTER;
  const longPieces = (mask: Mask): Mask[] => piecesOf(mask, 2 * letter).filter((piece) => sidesOf(piece)[0] > letter);
  const waiting = longPieces(marks);
  const pieces: Mask[] = [];
  for (let piece = waiting.pop(); piece; piece = waiting.pop()) {
    const rectangle = yield* rectangleOf(piece, width * height);
    if (rectangle && (yield* isFrame(piece, rectangle, marks, width * height))) {
      const { inside, middle } = rectangle;
      waiting.push(...longPieces(intersect(piece, inside)).filter((rest) => shareIn(rest, middle) > 0));
    } else pieces.push(piece);
  }
  return pieces;
}
