import { cellsOf, kindOf, type Cell, type CellKind, type Setting } from './cells';
import { findCore, type Core } from './core';
import type { Drawing } from './drawings';
import { withoutSpurs } from './enclose';
import { captionsIn } from './lettering';
import type { Marks } from './marks';
import { areaOf, intersect, samplePoints, sidesOf, sizeOf, subtract, unionOf, type Mask } from './mask';
import { grow, shedThinParts, shrink } from './morphology';
import { fillHoles, piecesOf } from './regions';
import { quantile, toneAt, type Tones } from './tones';

/** Gaps narrower than this share of the plan's size are the hollows of walls, windows and railings. */
const WIDEST_HOLLOW = 0.03;
/** A floor differs from the paper by at least this much when it is coloured in. */
const TINT = 14;
/** Trimming that would lose more of the walls than this has misread the drawing. */
const MOST_WALL_LOST = 0.15;
/** Margins that held this much of the floor may have passed for walls, so what is left is looked at again. */
const MUCH_TRIMMED = 0.1;
const FEWEST_OVERSHOOTS = 8;

function settingOf({ lines, floor, axis }: Drawing, core: Core, tones: Tones, marks: Mask): Setting {
  const size = sizeOf(core.likely);
  const tonesIn = (mask: Mask): number[] => samplePoints(mask, 60).map(({ x, y }) => toneAt(tones, x, y));
  // Under uneven light the paper round a plan has a range of tones.
  const paper = tonesIn(subtract(grow(floor, 3), floor));
  const [darkest, lightest] = [quantile(paper, 0.2) - TINT, quantile(paper, 0.8) + TINT];
  return {
    size,
    axis,
    core,
    marks,
    rim: subtract(floor, shrink(floor, Math.max(7, size * 0.012), axis)),
    drawn: fillHoles(grow(fillHoles(lines), size * 0.01)),
    floorArea: areaOf(floor),
    isTinted: (mask) => {
      const tone = quantile(tonesIn(mask), 0.5);
      return tone < darkest || tone > lightest;
    },
  };
}

/** The lines of a dimension chain run on past each other, as those of a railing do not. */
function hasOvershoots({ lines, floor, axis }: Drawing, { core, size }: Setting): boolean {
  const justOutside = subtract(subtract(grow(floor, 4), grow(floor, 1)), grow(core.likely, 0.03 * size, axis));
  const ends = piecesOf(intersect(justOutside, lines), 6).filter((end) => sidesOf(end)[0] < 9);
  return ends.length >= FEWEST_OVERSHOOTS;
}

type Judged = { mask: Mask; kind: CellKind };

function* judge(patches: Mask[], setting: Setting): Generator<void, Judged[]> {
  const cells: Cell[] = [];
  for (let i = 0; i < patches.length; i++) {
    if (i % 10 === 0) yield;
    cells.push(...cellsOf(patches[i], setting));
  }
  const judged: Judged[] = [];
  for (const cell of cells) {
    if (judged.length % 10 === 0) yield;
    judged.push({ mask: cell.mask, kind: kindOf(cell, cells, setting) });
  }
  return judged;
}

/** The floor without what dimension lines, roof lines, door swings and captions add to it. */
export function* trimMargins(
  drawing: Drawing,
  tones: Tones,
  marks: Marks,
  isSecondLook = false,
): Generator<void, Mask> {
  const { lines, floor, axis } = drawing;
  const core = yield* findCore(drawing, marks.ink);
  yield;
  const setting = settingOf(drawing, core, tones, marks.all);
  const { size } = setting;
  yield;
  const hollow = Math.max(1, (size * WIDEST_HOLLOW - 4) / 2);
  const patches = piecesOf(shedThinParts(subtract(floor, lines), hollow, axis), (size * 0.03) ** 2);
  const cells = yield* judge(patches, setting);
  const isAnnotated = isSecondLook || cells.some(({ kind }) => kind === 'strip') || hasOvershoots(drawing, setting);
  const isMargin = ({ kind }: Judged): boolean => (isAnnotated ? kind !== 'floor' : kind === 'outside');
  const margins = unionOf(cells.filter(isMargin).map(({ mask }) => mask));
  yield;
  // A single line round a margin is then too thin to stay. A wall stays, and keeps the room behind it.
  const rest = subtract(floor, subtract(grow(margins, hollow + 1, axis), lines));
  const solid = fillHoles(shedThinParts(rest, Math.max(3, size * 0.007), axis));
  yield;
  const captions = captionsIn(subtract(solid, core.likely), marks.ink, size, axis);
  const trimmed = withoutSpurs(subtract(solid, captions), axis);
  if (areaOf(subtract(core.walls, grow(trimmed, 2))) > MOST_WALL_LOST * areaOf(core.walls)) return floor;
  if (isSecondLook || !isAnnotated || areaOf(trimmed) > (1 - MUCH_TRIMMED) * areaOf(floor)) return trimmed;
  return yield* trimMargins({ lines: intersect(lines, grow(trimmed, 2)), floor: trimmed, axis }, tones, marks, true);
}
