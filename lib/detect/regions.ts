import { areaOf, EMPTY, extentOf, subtract, union, unionOf, type Mask } from './mask';

/** For each run, in reading order, the first run of the piece that it belongs to. */
function labelRuns({ rows }: Mask): Int32Array {
  const parents = new Int32Array(rows.reduce((count, runs) => count + runs.length / 2, 0));
  let id = 0;
  for (let y = 0; y < rows.length; y++) {
    const runs = rows[y];
    const above = y > 0 ? rows[y - 1] : [];
    const firstAbove = id - above.length / 2;
    for (let i = 0, j = 0; i < runs.length; i += 2, id++) {
      let own = (parents[id] = id);
      while (j < above.length && above[j + 1] <= runs[i]) j += 2;
      for (let k = j; k < above.length && above[k] < runs[i + 1]; k += 2) {
        let other = firstAbove + (k >> 1);
        while (parents[other] !== other) other = parents[other] = parents[parents[other]];
        if (other < own) own = parents[own] = other;
        else parents[other] = own;
      }
    }
  }
  for (let run = 0; run < id; run++) parents[run] = parents[parents[run]];
  return parents;
}

/** The connected pieces of at least `leastArea` pixels, in reading order. Touching at a corner does not connect. */
export function piecesOf(mask: Mask, leastArea = 0): Mask[] {
  const labels = labelRuns(mask);
  const areas = new Int32Array(labels.length);
  let id = 0;
  for (const runs of mask.rows) for (let i = 0; i < runs.length; i += 2) areas[labels[id++]] += runs[i + 1] - runs[i];

  const pieces = new Map<number, { top: number; rows: number[][] }>();
  id = 0;
  mask.rows.forEach((runs, row) => {
    const y = mask.top + row;
    for (let i = 0; i < runs.length; i += 2) {
      const label = labels[id++];
      if (areas[label] < leastArea) continue;
      let piece = pieces.get(label);
      if (!piece) pieces.set(label, (piece = { top: y, rows: [] }));
      (piece.rows[y - piece.top] ??= []).push(runs[i], runs[i + 1]);
    }
  });
  return [...pieces.values()];
}

export function largestPiece(mask: Mask): Mask {
  return piecesOf(mask).reduce((best, piece) => (areaOf(piece) > areaOf(best) ? piece : best), EMPTY);
}

/** The mask with everything that it surrounds. */
export function fillHoles(mask: Mask): Mask {
  const { from, to } = extentOf(mask);
  if (from > to) return EMPTY;
  const page = { top: mask.top - 1, rows: new Array<number[]>(mask.rows.length + 2).fill([from - 1, to + 1]) };
  const blank = subtract(page, mask);
  const labels = labelRuns(blank);
  let id = 0;
  const holes = blank.rows.map((runs) => {
    const inside: number[] = [];
    for (let i = 0; i < runs.length; i += 2) if (labels[id++] !== 0) inside.push(runs[i], runs[i + 1]);
    return inside;
  });
  return union(mask, { top: page.top, rows: holes });
}

export function keepPieces(mask: Mask, leastArea: number, wanted: (piece: Mask) => boolean): Mask {
  return unionOf(piecesOf(mask, leastArea).filter(wanted));
}
