import { mainAxis, traceContour } from './contour';
import { enclose } from './enclose';
import { unframedPieces } from './frames';
import { withLooseWalls } from './loose-walls';
import type { Marks } from './marks';
import { areaOf, boxAreaOf, intersect, shareIn, sizeOf, unionOf, type Mask } from './mask';
import { shrink } from './morphology';
import type { Tones } from './tones';
import { isCutOff, isPartOf } from './view-edge';

/** One drawing on the page: its linework, the floor that this encloses, and the tilt of its walls. */
export type Drawing = { lines: Mask; floor: Mask; axis: number };
type Candidate = Drawing & { linesInside: number; score: number };

const MOST_DRAWINGS = 4;
const LEAST_PAGE_SHARE = 0.012;
/** Beside a plan that is cut, something smaller than this is its garden furniture or its north arrow. */
const LEAST_SHARE_BESIDE_CUT = 0.04;
/** A floor with less linework than this is scored down, as an empty box. */
const PLAN_DENSITY = 0.25;

/** True when most of the outer one's linework is really a much smaller drawing inside it. */
function surrounds(outer: Candidate, inner: Candidate): boolean {
  const isSmaller = areaOf(inner.floor) < 0.35 * areaOf(outer.floor);
  return isSmaller && areaOf(intersect(outer.lines, inner.floor)) > 0.55 * outer.linesInside;
}

/** False for thick walls that enclose nothing but themselves. */
function hasRoom({ floor, axis }: Drawing): boolean {
  return areaOf(shrink(floor, 0.12 * sizeOf(floor), axis)) > 0;
}

/** The largest well-filled drawing that `viewEdge` does not cut. */
export function* findDrawing(marks: Marks, tones: Tones, viewEdge: Mask): Generator<void, Drawing | null> {
  const pieces = yield* unframedPieces(marks.all, tones);
  const seeds = pieces
    .map((piece) => ({ piece, bulk: areaOf(piece) * Math.sqrt(boxAreaOf(piece)) }))
    .sort((a, b) => b.bulk - a.bulk);
  const whole: Candidate[] = [];
  const cutOff: Drawing[] = [];
  const used = new Set<Mask>();
  for (const { piece } of seeds) {
    if (whole.length === MOST_DRAWINGS || cutOff.length === MOST_DRAWINGS) break;
    const isOutdone = whole.some(({ score, lines }) => score > boxAreaOf(piece) && areaOf(piece) < 0.3 * areaOf(lines));
    if (used.has(piece) || isOutdone || cutOff.some((drawing) => isPartOf(piece, drawing))) continue;
    yield;
    const axis = mainAxis(traceContour(piece));
    const group = yield* withLooseWalls(piece, pieces, marks.ink, tones, axis);
    const lines = unionOf(group);
    const floor = yield* enclose(lines, Math.sqrt(boxAreaOf(lines, axis)), axis);
    yield;
    const linesInside = areaOf(intersect(lines, floor));
    const own = group.filter((member) => member === piece || shareIn(member, floor) > 0);
    for (const member of own) if (shareIn(member, floor) > 0.5 && areaOf(member) < 0.3 * linesInside) used.add(member);
    const drawing = { lines, floor, axis };
    if (isCutOff({ ...drawing, lines: unionOf(own) }, viewEdge)) cutOff.push(drawing);
    else whole.push({ ...drawing, linesInside, score: Math.min(areaOf(floor), linesInside / PLAN_DENSITY) });
  }
  const leastArea = (cutOff.length ? LEAST_SHARE_BESIDE_CUT : LEAST_PAGE_SHARE) * tones.width * tones.height;
  const plans = whole.filter(
    (one) => areaOf(one.floor) > leastArea && hasRoom(one) && !whole.some((inner) => surrounds(one, inner)),
  );
  return plans.sort((a, b) => b.score - a.score)[0] ?? null;
}
