import { distance, heading, leftOf, type Point } from '@/lib/geometry/point';
import { signedArea } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';
import type { Pixels } from '@/types/pixels';

import { chooseFaces } from './choose-faces';
import { freeFaces, squareFaces, type Face } from './faces';
import { inkOf } from './ink';
import { stripAlong } from './strip';
import { grainOf, tapsOf, type Tap, type TappedCorner } from './taps';
import { untangled } from './untangle';

const SAME_SLANT = 0.03;
const SAME_STRIP = 0.94;

const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;

/** The four directions that most of the drawn wall runs along. */
function axesOf(walls: { way: Point; drawn: number }[]): Point[] {
  const quarter = Math.PI / 2;
  const slants = walls.map(({ way, drawn }) => ({ slant: Math.atan2(way.y, way.x), drawn }));
  const offset = (from: number, to: number): number => to - from - quarter * Math.round((to - from) / quarter);
  let best = { slant: 0, drawn: 0 };
  for (const { slant } of slants) {
    let [drawn, weights, moment] = [0, 0, 0];
    for (const other of slants) {
      const gap = offset(slant, other.slant);
      if (Math.abs(gap) > SAME_SLANT) continue;
      drawn += other.drawn;
      weights += other.drawn ** 2;
      moment += other.drawn ** 2 * gap;
    }
    if (drawn > best.drawn) best = { slant: slant + moment / weights, drawn };
  }
  if (!best.drawn) return [];
  return [0, 1, 2, 3].map((i) => ({ x: Math.cos(best.slant + i * quarter), y: Math.sin(best.slant + i * quarter) }));
}

function fitClockwise(pixels: Pixels, corners: TappedCorner[]): Point[] | null {
  const [taps, grain, tapped] = [tapsOf(corners), grainOf(corners), corners.map(({ at }) => at)];
  const ink = inkOf(pixels, tapped, grain);
  const walls = taps.map((a, i) => {
    const ends: [Tap, Tap] = [a, taps[(i + 1) % taps.length]];
    const strip = stripAlong(ink, grain, ends, heading(a.at, ends[1].at));
    return { ends, strip, free: freeFaces(strip, grain) };
  });
  const axes = axesOf(
    walls.flatMap(({ ends: [a, b], free }) =>
      free.slice(0, 1).map((face) => ({ way: face.way, drawn: face.drawn(b.at) - face.drawn(a.at) })),
    ),
  );
  const asTapped: Face[] = walls.map(({ strip }) => ({
    through: strip.middle,
    way: strip.way,
    drawn: () => 0,
    square: false,
  }));
  const faces = walls.map(({ ends, strip, free }, i) => {
    const square = axes
      .filter(
        (axis) => dot(axis, strip.way) > 0 && Math.abs(dot(leftOf(axis), strip.way)) * strip.length < 1.3 * strip.reach,
      )
      .flatMap((axis) =>
        squareFaces(dot(axis, strip.way) > SAME_STRIP ? strip : stripAlong(ink, grain, ends, axis), grain, axis),
      );
    return [asTapped[i], ...free, ...square];
  });
  const settled = chooseFaces(taps, faces, grain).map(({ at, before, after }, i) =>
    taps[i].fixed || (asTapped.includes(before) && asTapped.includes(after))
      ? tapped[i]
      : { x: clamp(at.x, 0, pixels.width), y: clamp(at.y, 0, pixels.height) },
  );
  const ring = untangled(tapped, settled);
  return ring?.some((point, i) => distance(point, tapped[i]) > 0) ? ring : null;
}

/** `settleWalls` for pixels already read: the corners and their zooms are in these pixels. */
export function fitWalls(pixels: Pixels, corners: TappedCorner[]): Point[] | null {
  if (signedArea(corners.map(({ at }) => at)) > 0) return fitClockwise(pixels, corners);
  return fitClockwise(pixels, [...corners].reverse())?.reverse() ?? null;
}
