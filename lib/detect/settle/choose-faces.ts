import { distance, type Point } from '@/lib/geometry/point';

import type { Face } from './faces';
import type { Tap } from './taps';

/** Where a face of the wall before a tap meets a face of the wall after it. */
export type Meeting = { before: Face; after: Face; at: Point; cost: number; drawnBefore: number; drawnAfter: number };

const FACE_SPREAD = 0.7;
const EVIDENCE = 1.2;
const BARE = 0.15;
const SQUARE_BONUS = 1.5;
const SHORTEST = 1;
const BACKWARDS = 6;
const POWER = 0.5;

/** The point nearest to both faces and, far more weakly, to the tap, which decides only where they are nearly in line. */
function meetingOf(before: Face, after: Face, tap: Tap, grain: number): Meeting {
  const pull = (tap.spread / (FACE_SPREAD * grain)) ** 2;
  const [u, v] = [before.way, after.way];
  const gapU = (before.through.x - tap.at.x) * u.y - (before.through.y - tap.at.y) * u.x;
  const gapV = (after.through.x - tap.at.x) * v.y - (after.through.y - tap.at.y) * v.x;
  const [cos, own] = [u.x * v.x + u.y * v.y, 1 + 1 / pull];
  const determinant = own * own - cos * cos;
  const [p, q] = [(own * gapU - cos * gapV) / determinant, (own * gapV - cos * gapU) / determinant];
  const at = { x: tap.at.x + p * u.y + q * v.y, y: tap.at.y - p * u.x - q * v.x };
  const cost = (p * gapU + q * gapV) / (2 * tap.spread ** 2);
  return { before, after, at, cost, drawnBefore: before.drawn(at), drawnAfter: after.drawn(at) };
}

function wallCost(from: Meeting, to: Meeting, tappedLength: number, grain: number): number {
  const { way, square } = from.after;
  const length = ((to.at.x - from.at.x) * way.x + (to.at.y - from.at.y) * way.y) / grain;
  if (length < SHORTEST) return BACKWARDS;
  const drawn = (to.drawnBefore - from.drawnAfter) / grain;
  return (-EVIDENCE * (drawn - BARE * length)) / (tappedLength / grain + 10) ** POWER - (square ? SQUARE_BONUS : 0);
}

/** One face for each wall, such that the ring of them is best drawn and its corners are nearest to their taps. */
export function chooseFaces(taps: Tap[], faces: Face[][], grain: number): Meeting[] {
  const count = taps.length;
  const meetings = taps.map((tap, i) =>
    faces[(i + count - 1) % count]
      .flatMap((before) => faces[i].map((after) => meetingOf(before, after, tap, grain)))
      .filter(({ at }) => distance(at, tap.at) <= tap.reach),
  );
  type Path = { last: Meeting; cost: number; earlier: Path | null };
  const lap = (starts: Meeting[]): Path[] => {
    let paths: Path[] = starts.map((last) => ({ last, cost: 0, earlier: null }));
    for (let i = 0; i < count; i++) {
      const next = (i + 1) % count;
      const length = distance(taps[i].at, taps[next].at);
      const byFace = new Map(faces[i].map((face) => [face, [] as Path[]]));
      for (const path of paths) byFace.get(path.last.after)!.push(path);
      paths = meetings[next].map((last) => {
        const best: Path = { last, cost: Infinity, earlier: null };
        for (const earlier of byFace.get(last.before)!) {
          const cost = earlier.cost + wallCost(earlier.last, last, length, grain) + last.cost;
          if (cost < best.cost) [best.cost, best.earlier] = [cost, earlier];
        }
        return best;
      });
    }
    return paths;
  };
  const cheapest = (paths: Path[]): Path => paths.reduce((best, path) => (path.cost < best.cost ? path : best));
  const ends = lap(meetings[0]);
  const open = cheapest(ends);
  const closed = cheapest(
    lap(meetings[0].filter((m) => m.before === open.last.before)).filter((p) => p.last.before === open.last.before),
  );
  const chosen: Meeting[] = [];
  for (let path = (closed.cost < Infinity ? closed : open).earlier; path; path = path.earlier) chosen.push(path.last);
  return chosen.reverse();
}
