import { intersect, sidesOf, subtract, union, type Mask } from './mask';
import { grow } from './morphology';
import { grainOf, PAPER_CELL, paperMap, rulingOf, tableIn } from './paper';
import { keepPieces } from './regions';
import { PIXELS_AT_A_TIME, toneAt, type Tones } from './tones';

/** `all` is everything drawn; `ink` is the part that is much darker than its paper. */
export type Marks = { all: Mask; ink: Mask };

/** Ink is darker than this share of its paper's tone, and by at least `INK_DEPTH`. */
const INK_SHARE = 0.6;
const INK_DEPTH = 35;
/** The faintest edge that counts on clean, well-lit paper. An edge `CLEAR` times as strong needs no further proof. */
const LEAST_CONTRAST = 12;
const CLEAR = 2.2;
const MOST_RULED_GRAIN = 8;
/** How far, in pixels, JPEG noise reaches from a strong edge, and how long a faint line must be to differ from it. */
const HALO = 3;
const FAINT_LINE = 14;

/** True where one broad, even tone meets another with no line between: the edge of a page, a banner or a tint. */
function isChangeOfPaper(tones: Tones, x: number, y: number, dx: number, dy: number, inkBelow: number): boolean {
  const before = toneAt(tones, x - 4 * dx, y - 4 * dy);
  const after = toneAt(tones, x + 4 * dx, y + 4 * dy);
  const low = before < after ? before : after;
  const high = before + after - low;
  if (high - low < 12 || low < inkBelow) return false;
  const slack = 5 + (high - low) / 8;
  const reach = Math.max(tones.width, tones.height) * 0.025;
  for (let step = reach | 0; step > 0; step--) {
    const behind = toneAt(tones, x - step * dx, y - step * dy);
    const ahead = toneAt(tones, x + step * dx, y + step * dy);
    const strays =
      step > 4
        ? Math.abs(behind - before) > slack || Math.abs(ahead - after) > slack
        : Math.min(behind, ahead) < low - slack || Math.max(behind, ahead) > high + slack;
    if (strays) return false;
  }
  return toneAt(tones, x, y) >= low - slack && toneAt(tones, x, y) <= high + slack;
}

/** True when nothing at or beside a pixel is darker than the page's ruling, or clearly lighter than its paper. */
function isRuling({ width, data }: Tones, at: number, paper: number, ruling: number): boolean {
  const tone = data[at];
  const left = data[at - 1] ?? tone;
  const right = data[at + 1] ?? tone;
  const above = data[at - width] ?? tone;
  const below = data[at + width] ?? tone;
  const isPale = Math.min(tone, left, right, above, below) > paper - ruling;
  return isPale && Math.max(tone, left, right, above, below) < paper + 0.3 * ruling;
}

type Row = { ink: number[]; edges: number[]; faint: number[]; paperChanges: number[] };

function addPixel(runs: number[], x: number): void {
  if (runs[runs.length - 1] === x) runs[runs.length - 1]++;
  else runs.push(x, x + 1);
}

function scanRow(tones: Tones, paper: Tones, contrast: number, ruling: number, y: number): Row {
  const { width, height, data } = tones;
  const row: Row = { ink: [], edges: [], faint: [], paperChanges: [] };
  const up = y > 0 ? width : 0;
  const down = y < height - 1 ? width : 0;
  const least = contrast * contrast;
  const clear = least * CLEAR ** 2;
  let at = y * width;
  let left = data[at];
  let tone = left;
  for (let x = 0, cell = Math.floor(y / PAPER_CELL) * paper.width; x < width; cell++) {
    const inkBelow = Math.min(paper.data[cell] * INK_SHARE, paper.data[cell] - INK_DEPTH);
    for (const end = Math.min(width, x + PAPER_CELL); x < end; x++, at++) {
      const right = x + 1 < width ? data[at + 1] : tone;
      if (tone < inkBelow) addPixel(row.ink, x);
      else {
        const dx = right - left;
        const dy = data[at + down] - data[at - up];
        const ridgeX = right + left - 2 * tone;
        const isEdge = dx * dx + dy * dy > least || ridgeX * ridgeX > 4 * least;
        if (isEdge && !(ruling && isRuling(tones, at, paper.data[cell], ruling))) {
          addPixel(dx * dx + dy * dy > clear || ridgeX * ridgeX > 4 * clear ? row.edges : row.faint, x);
          const across = dx * dx > dy * dy ? 1 : 0;
          if ((x + y) % 3 === 0 && isChangeOfPaper(tones, x, y, across, 1 - across, inkBelow))
            addPixel(row.paperChanges, x);
        }
      }
      left = tone;
      tone = right;
    }
  }
  return row;
}

/** The faint edges that form lines of their own, rather than noise round a strong edge. */
function* faintLines(faint: Mask, clear: Mask): Generator<void, Mask> {
  const apart = subtract(faint, grow(clear, HALO));
  yield;
  const lines = keepPieces(grow(apart, 1), 30, (piece) => sidesOf(piece)[0] > FAINT_LINE);
  yield;
  return intersect(faint, grow(lines, HALO));
}

/** Everything drawn on the page: dark ink, and the edges of lines that are pale, coloured or lighter than the page. */
export function* findMarks(tones: Tones, light: number): Generator<void, Marks> {
  const paper = paperMap(tones);
  const ruling = rulingOf(tones, paper);
  // A ruling would be measured as grain.
  const grain = Math.min(grainOf(tones), ruling ? MOST_RULED_GRAIN : 255);
  const contrast = Math.max(LEAST_CONTRAST * Math.max(0.5, light), 1.9 * grain);
  const rowsAtATime = Math.ceil(PIXELS_AT_A_TIME / 2 / tones.width);
  const rows: Row[] = [];
  for (let y = 0; y < tones.height; y++) {
    if (y % rowsAtATime === 0) yield;
    rows.push(scanRow(tones, paper, contrast, ruling, y));
  }
  yield;
  const layer = (name: keyof Row): Mask => ({ top: 0, rows: rows.map((row) => row[name]) });
  // The edge of a page runs far, if with breaks; that of a coloured balcony does not, and must stay.
  const side = Math.max(tones.width, tones.height);
  const changes = grow(layer('paperChanges'), 3);
  const chains = keepPieces(grow(changes, 0.02 * side), 0, (chain) => sidesOf(chain)[0] > 0.33 * side);
  const paperChanges = intersect(changes, chains);
  const clear = union(layer('ink'), subtract(layer('edges'), paperChanges));
  yield;
  const marks = union(clear, yield* faintLines(subtract(layer('faint'), paperChanges), clear));
  yield;
  // A hairline is marked on its two flanks; this joins them, and joins pixels that meet only at a corner.
  const wider = union(marks, marks, 1, 0);
  const all = union(wider, wider, 0, 1);
  yield;
  return { all: subtract(all, tableIn(all, paper)), ink: layer('ink') };
}
