import type { Steps } from '@/lib/detect/steps';
import { boundingBox, centreOf, cornersOf, type Box } from '@/lib/geometry/box';
import { between, heading, type Point } from '@/lib/geometry/point';
import { signedArea } from '@/lib/geometry/polygon';

import type { WeighedFlank } from './weights';

/** An endless line through `at`, along the unit vector `way`. */
export type Line = { at: Point; way: Point };
/** A line that splits a piece, and the flanks that run close along it. */
export type Divide = Line & { flanks: WeighedFlank[] };
/** A convex piece of a box, clockwise. Its side from each corner lies on the matching divide. */
export type Piece = { corners: Point[]; sides: Divide[]; split?: { divide: Divide; left: Piece; right: Piece } };

/** A flank vouches for a divide up to this many pixels away. */
export const NEAR = 2;
/** A flank lies on a divide already when its middle is within this many pixels, and it slants off by no more than this. */
const SAME_LINE = 0.8;
const SAME_SLANT = 3.2;
// Sines of the widest angle between the two, when a flank lies on a divide and when it runs along one.
const SAME_WAY = 0.06;
const ALONG = 0.25;
// Shares of the drawing's size.
const SHORTEST_DIVIDE = 0.03;
const LONGEST_OVERRUN = 0.18;
const LONGEST_PIECE = 0.15;
const LEAST_HALVED = 0.05;
/** A wall's line is carried on by this share of its length, to close a doorway, and any line by a few pixels. */
const OVERRUN = 0.8;
const LEAST_OVERRUN = 3;
/** A plain line is laid as early as a wall of this share of its length. */
const LINE_RANK = 0.3;
/** The rest are the grain of a wooden floor and the like. */
const MOST_DIVIDING = 600;
const FLANKS_AT_A_TIME = 100;

function lineThrough(from: Point, to: Point): Line {
  return { at: from, way: heading(from, to) };
}

export function rightOf({ at, way }: Line, { x, y }: Point): number {
  return (y - at.y) * way.x - (x - at.x) * way.y;
}

function halfOf({ corners, sides }: Piece, divide: Divide, sign: 1 | -1): Piece {
  const half: Piece = { corners: [], sides: [] };
  for (let i = 0, here = sign * rightOf(divide, corners[0]); i < corners.length; i++) {
    const next = corners[(i + 1) % corners.length];
    const there = sign * rightOf(divide, next);
    if (here > 0) {
      half.corners.push(corners[i]);
      half.sides.push(sides[i]);
    }
    if (here > 0 !== there > 0) {
      half.corners.push(between(corners[i], next, here / (here - there)));
      half.sides.push(here > 0 ? divide : sides[i]);
    }
    here = there;
  }
  return half;
}

function split(piece: Piece, { at, way }: Line): void {
  const divide = { at, way, flanks: [] };
  const left = halfOf(piece, divide, -1);
  const right = halfOf(piece, divide, 1);
  if (left.corners.length > 2 && right.corners.length > 2) piece.split = { divide, left, right };
}

/** Splits each piece that the line enters between `start` and `end`, unless it lies on a divide there already. */
function lay(piece: Piece, line: Line, start: number, end: number): void {
  while (piece.split) {
    const { divide, left, right } = piece.split;
    const offset = rightOf(divide, line.at);
    const drift = line.way.y * divide.way.x - line.way.x * divide.way.y;
    const first = offset + drift * start;
    const last = offset + drift * end;
    if (
      drift < SAME_WAY &&
      drift > -SAME_WAY &&
      Math.abs(first + last) < 2 * SAME_LINE &&
      Math.abs(first - last) < SAME_SLANT
    )
      return;
    if (first > 0 !== last > 0) {
      lay(first > 0 ? right : left, line, start, -offset / drift);
      start = -offset / drift;
    }
    piece = last > 0 ? right : left;
  }
  if (end - start > 1) split(piece, line);
}

/** Halves what is still large, so that an outline can cross a gap where nothing is drawn. */
function halveLarge(piece: Piece, size: number): void {
  if (!piece.split) {
    if (signedArea(piece.corners) < (LEAST_HALVED * size) ** 2) return;
    const box = boundingBox(piece.corners);
    if (Math.max(box.width, box.height) < LONGEST_PIECE * size) return;
    split(piece, { at: centreOf(box), way: box.width > box.height ? { x: 0, y: 1 } : { x: 1, y: 0 } });
  }
  if (!piece.split) return;
  halveLarge(piece.split.left, size);
  halveLarge(piece.split.right, size);
}

/** Gives the flank to each divide that it runs close along, between `start` and `end` of its line. */
function vouch(piece: Piece, flank: WeighedFlank, line: Line, start: number, end: number): void {
  while (piece.split) {
    const { divide, left, right } = piece.split;
    const offset = rightOf(divide, line.at);
    const drift = line.way.y * divide.way.x - line.way.x * divide.way.y;
    const first = offset + drift * start;
    const last = offset + drift * end;
    if (drift < ALONG && drift > -ALONG && (first < NEAR || last < NEAR) && (first > -NEAR || last > -NEAR)) {
      divide.flanks.push(flank);
      vouch(left, flank, line, start, end);
      piece = right;
      continue;
    }
    if (first > 0 !== last > 0) {
      vouch(first > 0 ? right : left, flank, line, start, -offset / drift);
      start = -offset / drift;
    }
    piece = last > 0 ? right : left;
  }
}

/** Splits a box along the flanks, long walls first, into a tree of convex pieces. */
export function* partitionOf(box: Box, flanks: WeighedFlank[], size: number): Steps<Piece> {
  const corners = cornersOf(box);
  const sides = corners.map((corner, i) => ({ ...lineThrough(corner, corners[(i + 1) % corners.length]), flanks: [] }));
  const whole = { corners, sides };
  const rank = ({ length, meanWall }: WeighedFlank): number => length * (LINE_RANK + meanWall);
  const dividing = flanks
    .filter(({ length }) => length > SHORTEST_DIVIDE * size)
    .sort((a, b) => rank(b) - rank(a))
    .slice(0, MOST_DIVIDING);
  for (let i = 0; i < dividing.length; i++) {
    if (i % FLANKS_AT_A_TIME === 0) yield;
    const { from, to, length, meanWall } = dividing[i];
    const overrun = LEAST_OVERRUN + meanWall * Math.min(LONGEST_OVERRUN * size, OVERRUN * length);
    lay(whole, lineThrough(from, to), -overrun, length + overrun);
  }
  yield;
  halveLarge(whole, size);
  for (let i = 0; i < flanks.length; i++) {
    if (i % FLANKS_AT_A_TIME === 0) yield;
    vouch(whole, flanks[i], lineThrough(flanks[i].from, flanks[i].to), 0, flanks[i].length);
  }
  return whole;
}
