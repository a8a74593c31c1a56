import type { Core } from './core';
import { areaOf, shareIn, sidesOf, subtract, union, unionOf, type Mask } from './mask';
import { fillNarrowGaps, grow, shedThinParts, shrink } from './morphology';
import { fillHoles, piecesOf } from './regions';

/**
 * A patch of blank paper between lines that the walls do not vouch for:
 * `outer` lies beyond them, `recess` has them on three sides, `spill` is the part of a room beyond its open door.
 */
export type Cell = { mask: Mask; area: number; place: 'outer' | 'recess' | 'spill' };

/**
 * `strip`: the gap under a dimension or roof line. `outside`: a door's swing, or ground that only a bridged gap shut in.
 * `blank`: a balcony on a clean plan, but more of the same annotation on one that has dimension or roof lines.
 */
export type CellKind = 'strip' | 'outside' | 'blank' | 'floor';

/** What cells are judged against. `size` is the core's; `drawn` is what lines enclose with no gap bridged. */
export type Setting = {
  size: number;
  axis: number;
  core: Core;
  marks: Mask;
  rim: Mask;
  drawn: Mask;
  floorArea: number;
  isTinted: (mask: Mask) => boolean;
};

/** The doubtful parts of one patch of paper. */
export function cellsOf(patch: Mask, { size, axis, core, marks }: Setting): Cell[] {
  const area = areaOf(patch);
  const walledIn = shareIn(patch, core.likely);
  if (walledIn < 0.4 && walledIn * area < 0.08 * size * size) return [{ mask: patch, area, place: 'outer' }];
  const filled = fillHoles(patch);
  if (shareIn(patch, core.certain) < 0.05 && shareIn(shrink(filled, 3), marks) < 0.005) {
    return [{ mask: patch, area, place: 'recess' }];
  }
  if (walledIn === 1) return [];
  const rooms = piecesOf(shedThinParts(filled, size * 0.08, axis)).filter((part) => shareIn(part, core.likely) > 0.3);
  const spills = piecesOf(subtract(subtract(patch, core.likely), unionOf(rooms)), (size * 0.03) ** 2);
  return spills.map((mask) => ({ mask, area: areaOf(mask), place: 'spill' }));
}

/** The length of a band, straight or bent, from its area and perimeter. */
function lengthOf(body: Mask, axis: number): number {
  const area = areaOf(body);
  const [long, short] = sidesOf(body, axis);
  if (area > 0.55 * long * short) return long;
  const quarterPerimeter = (areaOf(grow(body, 2, axis)) - area - 16) / 8;
  return quarterPerimeter + Math.sqrt(Math.max(0, quarterPerimeter ** 2 - area));
}

function isQuarterCircle({ mask, area }: Cell, { size, axis, rim }: Setting): boolean {
  const [long, short] = sidesOf(mask, axis);
  const fill = area / (long * short);
  return long < size * 0.22 && long < 1.5 * short && fill > 0.6 && fill < 0.87 && shareIn(mask, rim) > 0;
}

function isTile({ mask, area }: Cell, cells: readonly Cell[], { size, axis }: Setting): boolean {
  const [long, short] = sidesOf(mask, axis);
  const alike = cells.filter((other) => Math.abs(other.area - area) < 0.1 * area);
  return long < 1.4 * short && area < 0.015 * size * size && alike.length > 5;
}

export function kindOf(cell: Cell, cells: readonly Cell[], setting: Setting): CellKind {
  const { mask, area, place } = cell;
  const { size, axis, core, marks, drawn, floorArea, isTinted } = setting;
  if (place === 'recess') return isTinted(mask) ? 'floor' : 'blank';

  // Labels are filled in, but not a building that the cell runs right round.
  const closed = fillNarrowGaps(mask, size * 0.012, axis);
  const body = union(closed, subtract(fillHoles(closed), core.likely));
  const length = lengthOf(body, axis);
  const width = areaOf(body) / length;
  if (place === 'spill') return length > 0.6 * size && length > 8 * width && !isTinted(mask) ? 'strip' : 'floor';

  const middle = shrink(body, Math.max(2, Math.min(width * 0.3, size * 0.05)), axis);
  const content = shareIn(middle, marks);
  const isEmpty = content < 0.04;
  if (isEmpty && isQuarterCircle(cell, setting)) return 'outside';
  if (isTile(cell, cells, setting) || isTinted(mask)) return 'floor';
  // A small, clearly labelled cell with a break in its line is a balcony whose railing is faint.
  const mayBeGround = area < 0.3 * floorArea && (content < 0.12 || area > 0.1 * floorArea);
  if (mayBeGround && shareIn(mask, drawn) < 0.5) return 'outside';

  // A label suggests a balcony, so a labelled cell must be longer and thinner to be a strip.
  const emptyAspect = length > 0.6 * size ? 4 : 6;
  const isBand = width < 0.2 * size && length > (isEmpty ? emptyAspect : 9) * width;
  if (isBand && length > (isEmpty ? 0.4 : 0.7) * size) return 'strip';
  return isEmpty || isBand || width < size * 0.07 ? 'blank' : 'floor';
}
