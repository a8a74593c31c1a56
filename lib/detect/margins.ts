import { cellsOf, kindOf, type Cell, type CellKind, type Setting } from './cells';
import { findCore, type Core } from './core';
import type { Drawing } from './drawings';
import { withoutSpurs } from './enclose';
import type { Marks } from './marks';
import { areaOf, samplePoints, sizeOf, subtract, unionOf, type Mask } from './mask';
import { grow, shedThinParts, shrink } from './morphology';
import { fillHoles, piecesOf } from './regions';
import { quantile, toneAt, type Tones } from './tones';

/** Gaps narrower than this share of the plan's size are the hollows of walls, windows and railings. */
const WIDEST_HOLLOW = 0.03;
/** A floor differs from the paper by at least this much when it is coloured in. */
const TINT = 14;
/** Trimming that would lose more of the walls than this has misread the drawing. */
const MOST_WALL_LOST = 0.15;

function settingOf({ lines, floor, axis }: Drawing, core: Core, tones: Tones, marks: Mask): Setting {
  const size = sizeOf(core.likely);
  const toneOf = (mask: Mask): number => {
    const samples = samplePoints(mask, 40).map(({ x, y }) => toneAt(tones, x, y));
    return quantile(samples, 0.5);
  };
  const paper = toneOf(subtract(grow(floor, 3), floor));
  return {
    size,
    axis,
    core,
    marks,
    rim: subtract(floor, shrink(floor, Math.max(7, size * 0.012), axis)),
    drawn: fillHoles(grow(fillHoles(lines), size * 0.01)),
    floorArea: areaOf(floor),
    isTinted: (mask) => Math.abs(toneOf(mask) - paper) > TINT,
  };
}

function* marginsAmong(patches: Mask[], setting: Setting): Generator<void, Mask> {
  const cells: Cell[] = [];
  for (let i = 0; i < patches.length; i++) {
    if (i % 10 === 0) yield;
    cells.push(...cellsOf(patches[i], setting));
  }
  const kinds: CellKind[] = [];
  for (const cell of cells) {
    if (kinds.length % 10 === 0) yield;
    kinds.push(kindOf(cell, cells, setting));
  }
  const isAnnotated = kinds.includes('strip');
  const margins = cells.filter((_, i) => (isAnnotated ? kinds[i] !== 'floor' : kinds[i] === 'outside'));
  return unionOf(margins.map(({ mask }) => mask));
}

/** The floor without what dimension lines, roof lines and door swings add to it. */
export function* trimMargins(drawing: Drawing, tones: Tones, marks: Marks): Generator<void, Mask> {
  const { lines, floor, axis } = drawing;
  const core = yield* findCore(drawing, marks.ink);
  yield;
  const setting = settingOf(drawing, core, tones, marks.all);
  const { size } = setting;
  yield;
  const hollow = Math.max(1, (size * WIDEST_HOLLOW - 4) / 2);
  const patches = piecesOf(shedThinParts(subtract(floor, lines), hollow, axis), (size * 0.03) ** 2);
  const margins = yield* marginsAmong(patches, setting);
  yield;
  // A single line round a margin is then too thin to stay. A wall stays, and keeps the room behind it.
  const rest = subtract(floor, subtract(grow(margins, hollow + 1, axis), lines));
  const trimmed = withoutSpurs(fillHoles(shedThinParts(rest, Math.max(3, size * 0.007), axis)), axis);
  return areaOf(subtract(core.walls, grow(trimmed, 2))) > MOST_WALL_LOST * areaOf(core.walls) ? floor : trimmed;
}
