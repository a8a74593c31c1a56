import { EMPTY, samplePoints, type Mask } from './mask';
import { keepPieces } from './regions';
import { quantile, toneAt, type Tones } from './tones';

/** The side of a cell of the paper map, in pixels. */
export const PAPER_CELL = 8;
/** No wall is thicker than twice this share of the image's long side. */
const WALL_REACH = 0.03;
const FAINTEST_RULING = 15;

function spread({ width, height, data }: Tones, reach: number, pick: (a: number, b: number) => number): Tones {
  let from = data;
  for (const [stride, count] of [
    [1, width],
    [width, height],
  ]) {
    const to = new Uint8Array(from.length);
    for (let i = 0; i < from.length; i++) {
      const place = stride === 1 ? i % width : (i / width) | 0;
      const last = i + Math.min(reach, count - 1 - place) * stride;
      let best = from[i];
      for (let j = i - Math.min(reach, place) * stride; j <= last; j += stride) {
        if (from[j] !== best) best = pick(best, from[j]);
      }
      to[i] = best;
    }
    from = to;
  }
  return { width, height, data: from };
}

/** A coarse map of the page's tone with walls and lines lifted off it. Tints and shadows, being broad, stay. */
export function paperMap(tones: Tones): Tones {
  const width = Math.ceil(tones.width / PAPER_CELL);
  const height = Math.ceil(tones.height / PAPER_CELL);
  const data = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const [x, y] = [column * PAPER_CELL, row * PAPER_CELL];
      data[row * width + column] = Math.max(toneAt(tones, x + 1, y + 2), toneAt(tones, x + 6, y + 5));
    }
  }
  const reach = Math.ceil(Math.max(width, height) * WALL_REACH);
  // Light lines on a dark page are dropped first, so that they do not pass for its paper.
  const unlined = spread({ width, height, data }, 1, Math.min);
  // Spread back one cell further, so that the dark side of a change of paper never counts as ink.
  return spread(spread(unlined, reach + 1, Math.max), reach + 1, Math.min);
}

/** The largest step in tone that blank paper shows over a short way: its grain, dither or compression noise. */
export function grainOf({ data }: Tones): number {
  const steps: number[] = [];
  for (let from = 0; from + 18 < data.length; from += 997) {
    let largest = 0;
    for (let i = from; i < from + 16; i++) largest = Math.max(largest, Math.abs(data[i + 2] - data[i]));
    steps.push(largest);
  }
  return quantile(steps, 0.3);
}

/** How much darker than its paper a ruling is that runs right round the page, as on graph paper; 0 on a plain page. */
export function rulingOf(tones: Tones, paper: Tones): number {
  const { width, height } = tones;
  const depths: number[] = [];
  const depthAlong = (x: number, y: number, dx: number, dy: number): number => {
    let darkest = 255;
    for (let i = 0; i < 60; i++) darkest = Math.min(darkest, toneAt(tones, x + dx * i, y + dy * i));
    return toneAt(paper, x / PAPER_CELL, y / PAPER_CELL) - darkest;
  };
  for (const inset of [0.03, 0.08, 0.92, 0.97]) {
    for (let part = 0.05; part < 0.9; part += 0.08) {
      depths.push(depthAlong(part * width, inset * height, 1, 0), depthAlong(inset * width, part * height, 0, 1));
    }
  }
  const everywhere = quantile(depths, 0.15);
  return everywhere < FAINTEST_RULING ? 0 : 1.15 * Math.min(2 * everywhere, quantile(depths, 0.6));
}

/** Marks that are really the table round a photographed page, where too little of it shows to pass for paper. */
export function tableIn(marks: Mask, paper: Tones): Mask {
  const { width, height } = paper;
  const band = 2 * WALL_REACH * Math.max(width, height) + 3;
  const dark = 0.6 * quantile(paper.data, 0.5);
  if (quantile(paper.data, 0.03) >= dark) return EMPTY;
  const darkestNear = spread(paper, 3, Math.min);
  return keepPieces(marks, 100, (piece) => {
    const cells = samplePoints(piece, 60).map(({ x, y }) => [x / PAPER_CELL, y / PAPER_CELL]);
    const isAtEdge = cells.every(([x, y]) => Math.min(x, y, width - x, height - y) < band);
    return isAtEdge && cells.some(([x, y]) => toneAt(darkestNear, x, y) < dark);
  });
}
