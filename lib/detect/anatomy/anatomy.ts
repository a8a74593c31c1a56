import { surroundingsOf, type Cluster } from '@/lib/detect/page/clusters';
import type { Colour } from '@/lib/detect/page/colours';
import type { Survey } from '@/lib/detect/page/survey';
import type { Steps } from '@/lib/detect/steps';
import { growBox } from '@/lib/geometry/box';
import { intoFrame, type Frame } from '@/lib/geometry/frame';

import { heavyEvidence, lineEvidence, wallEvidence, type Evidence } from './evidence';
import { latticeOver, spotsIn, type Lattice } from './lattice';
import { mosaicOf, type Mosaic, type Seam } from './mosaic';
import { partitionOf } from './partition';
import { weighFlanks, type WeighedFlank } from './weights';

/** Arc `2 * i` leads from the right cell of seam `i` to its `head`, the left; the next arc leads back. A cell's arcs are chained. */
export type Arcs = { first: Int32Array; next: Int32Array; head: Int32Array };

/** A drawing taken apart, in its own `frame`. `spots` lists the lattice's spots in each cell. */
export type Anatomy = Mosaic &
  Record<'heavy' | 'walls' | 'lines', Evidence> & {
    frame: Frame;
    size: number;
    flanks: WeighedFlank[];
    arcs: Arcs;
    lattice: Lattice;
    spots: number[][];
  };

/** Blank paper round the flanks, as a share of their extent, so that no spot near one is off the lattice. */
const CLEAR_MARGIN = 0.03;

export function arcsOf(cellCount: number, seams: Pick<Seam, 'left' | 'right'>[]): Arcs {
  const first = new Int32Array(cellCount + 1).fill(-1);
  const next = new Int32Array(2 * seams.length);
  const head = new Int32Array(2 * seams.length);
  for (let arc = 0; arc < head.length; arc++) {
    const { left, right } = seams[arc >> 1];
    const tail = arc & 1 ? left : right;
    head[arc] = arc & 1 ? right : left;
    next[arc] = first[tail];
    first[tail] = arc;
  }
  return { first, next, head };
}

/** `size` is the best guess at the dwelling's, which may be much less than the drawing's. No wall has the `annotation`'s colour. */
export function* anatomyOf(
  { clusters, flanks: all, tones }: Survey,
  cluster: Cluster,
  size: number,
  annotation: Colour,
): Steps<Anatomy> {
  const { frame } = cluster;
  const near = surroundingsOf(cluster, clusters, all);
  const lattice = latticeOver(growBox(near.box, CLEAR_MARGIN * Math.max(near.box.width, near.box.height)));
  yield;
  const flanks = yield* weighFlanks(near.flanks, tones, size, annotation);
  for (const flank of flanks) [flank.from, flank.to] = [intoFrame(frame, flank.from), intoFrame(frame, flank.to)];
  const { cells, seams } = yield* mosaicOf(yield* partitionOf(lattice.box, flanks, size));
  yield;
  const spots = cells.map(({ corners }) => spotsIn(lattice, corners));
  const arcs = arcsOf(cells.length, seams);
  yield;
  const heavy = heavyEvidence(lattice, flanks, seams);
  yield;
  const walls = wallEvidence(lattice, flanks, seams);
  yield;
  return {
    frame,
    size,
    flanks,
    cells,
    seams,
    arcs,
    lattice,
    spots,
    heavy,
    walls,
    lines: lineEvidence(lattice, flanks, seams, size),
  };
}
