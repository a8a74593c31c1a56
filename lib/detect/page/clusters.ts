import type { Steps } from '@/lib/detect/steps';
import {
  boundingBox,
  boxContains,
  boxesMeet,
  centreOf,
  cornersOf,
  growBox,
  type Box,
  type Size,
} from '@/lib/geometry/box';
import { intoFrame, type Frame } from '@/lib/geometry/frame';
import { between } from '@/lib/geometry/point';

import type { ColouredFlank } from './colours';
import { angleOf, type Flank } from './flanks';
import { touchingGroups } from './touching';

/** Linework that hangs together, in a frame turned along its walls. The higher its `merit`, the more it is like a plan. */
export type Cluster = { flanks: Flank[]; frame: Frame; merit: number };

const QUARTER_TURN = Math.PI / 2;
const AXIS_BINS = 90;
/** In pixels: the narrowest drawing, and the least length of its flanks together. */
const NARROWEST = 24;
const LEAST_LINEWORK = 150;
/** A plan's flanks add up to this many times its size. */
const PLAN_LINEWORK = 25;
/** Away from its edge, a plan has lines in this share of its tiles. A sheet's border has none. */
const PLAN_FILLING = 0.55;
const EDGE_SHARE = 0.2;
const TILES = 5;
const EMPTY_MERIT = 0.07;
/** This share of a plan's linework is within `SQUARE` radians of its axes. In a perspective view it is less. */
const PLAN_SQUARENESS = 0.65;
const SQUARE = 0.02;
/** What spans this share of the page is its border if it is empty, or barely filled beside something with a plan's flanks. */
const BORDER_SIZE = 0.85;
const BORDER_FILLING = 0.4;
const PLAN_FLANKS = 35;
// Shares of the drawing's size: how far off a loose piece of it may lie, how large that may be, and the margin round all.
const LOOSE_GAP = 0.06;
const LARGEST_LOOSE_PIECE = 1.5;
const SURROUNDINGS = 0.15;
/** What runs round it this closely is no border, but the outer face of an unbroken wall. */
const OUTER_FACE = 0.05;

/** The side of a square of the same area: the unit in which a drawing's walls, doors and margins are judged. */
export function sizeOf({ width, height }: Size): number {
  return Math.sqrt(width * height);
}

function lineworkOf(flanks: Flank[]): number {
  return flanks.reduce((sum, { length }) => sum + length, 0);
}

/** The tilt, in radians, along or square to which most of the linework runs. */
function axisOf(flanks: Flank[]): number {
  const bins = flanks.map((flank) => (angleOf(flank) / QUARTER_TURN + 4) * AXIS_BINS);
  const votes = new Float64Array(AXIS_BINS);
  bins.forEach((bin, i) => {
    for (let near = -1; near <= 1; near++)
      votes[(Math.round(bin) + near) % AXIS_BINS] += (near ? 1 : 2) * flanks[i].length;
  });
  const peak = votes.indexOf(Math.max(...votes));
  let [weights, moment] = [0, 0];
  bins.forEach((bin, i) => {
    const offset = ((bin - peak + AXIS_BINS / 2) % AXIS_BINS) - AXIS_BINS / 2;
    const weight = Math.abs(Math.round(offset)) > 1 ? 0 : flanks[i].length ** 2;
    weights += weight;
    moment += weight * offset;
  });
  return ((peak + moment / weights) / AXIS_BINS) * QUARTER_TURN;
}

function frameOf(flanks: Flank[]): Frame {
  const axis = axisOf(flanks);
  const turned = { origin: { x: 0, y: 0 }, sin: Math.sin(axis), cos: Math.cos(axis), box: boundingBox<'plan'>([]) };
  return {
    ...turned,
    box: boundingBox(flanks.flatMap(({ from, to }) => [intoFrame(turned, from), intoFrame(turned, to)])),
  };
}

/** How well the middle of a frame's box is filled with lines, where a plan has 1. */
function fillingOf(flanks: Flank[], frame: Frame): number {
  const { box } = frame;
  const tileOf = (share: number): number => Math.floor((TILES * (share - EDGE_SHARE)) / (1 - 2 * EDGE_SHARE));
  const crossed = new Set<number>();
  for (const { from, to, length } of flanks) {
    const count = Math.ceil((2 * TILES * length) / sizeOf(box));
    for (let k = 0; k < count; k++) {
      const { x, y } = intoFrame(frame, between(from, to, (k + 0.5) / count));
      const column = tileOf((x - box.x) / box.width);
      const row = tileOf((y - box.y) / box.height);
      if (column >= 0 && row >= 0 && column < TILES && row < TILES) crossed.add(row * TILES + column);
    }
  }
  return Math.min(1, crossed.size / (PLAN_FILLING * TILES ** 2));
}

function meritOf(flanks: Flank[], frame: Frame, page: Size, hasRival: boolean): number {
  const [size, linework, filling] = [sizeOf(frame.box), lineworkOf(flanks), fillingOf(flanks, frame)];
  if (size > BORDER_SIZE * sizeOf(page) && filling <= (hasRival ? BORDER_FILLING : 0)) return 0;
  const axis = Math.atan2(frame.sin, frame.cos);
  const square = flanks.filter((flank) => Math.abs(Math.sin(2 * (angleOf(flank) - axis))) < 2 * SQUARE);
  const squareness = Math.min(1, lineworkOf(square) / linework / PLAN_SQUARENESS);
  return Math.min(size, linework / PLAN_LINEWORK) * Math.max(EMPTY_MERIT, filling ** 2) * squareness;
}

/** The drawings on a page, the most like a plan first. */
export function* findClusters(flanks: Flank[], page: Size): Steps<Cluster[]> {
  const clusters: Cluster[] = [];
  const groups = yield* touchingGroups(flanks, page);
  for (const group of groups) {
    if (lineworkOf(group) < LEAST_LINEWORK) continue;
    yield;
    const frame = frameOf(group);
    if (Math.min(frame.box.width, frame.box.height) < NARROWEST) continue;
    const hasRival = groups.some((other) => other !== group && other.length >= PLAN_FLANKS);
    clusters.push({ flanks: group, frame, merit: meritOf(group, frame, page, hasRival) });
  }
  return clusters.sort((a, b) => b.merit - a.merit);
}

/** The box round a drawing and the loose pieces beside it, and the flanks in that box but for a border's. */
export function surroundingsOf(
  cluster: Cluster,
  clusters: Cluster[],
  flanks: ColouredFlank[],
): { box: Box; flanks: ColouredFlank[] } {
  const { frame } = cluster;
  const size = sizeOf(frame.box);
  const boxes = [frame.box];
  const borders = new Set<Flank>();
  for (const other of clusters) {
    if (other.flanks === cluster.flanks) continue;
    const box = boundingBox(other.flanks.map(({ from }) => intoFrame(frame, from)));
    const isOuterFace = cornersOf(box).every((corner) => boxContains(growBox(frame.box, OUTER_FACE * size), corner));
    if (!isOuterFace && sizeOf(box) > size && boxContains(box, centreOf(frame.box)))
      other.flanks.forEach((flank) => borders.add(flank));
    else if (sizeOf(box) < LARGEST_LOOSE_PIECE * size && boxesMeet(growBox(box, LOOSE_GAP * size), frame.box))
      boxes.push(box);
  }
  const box = growBox(boundingBox(boxes.flatMap(cornersOf)), SURROUNDINGS * size);
  const isWithin = ({ from, to }: Flank): boolean =>
    boxContains(box, intoFrame(frame, from)) && boxContains(box, intoFrame(frame, to));
  return { box, flanks: flanks.filter((flank) => !borders.has(flank) && isWithin(flank)) };
}
