import { between, type Point } from './point';
import type { Polygon } from './polygon';
import { clamp, TOLERANCE } from './scalar';
import type { Segment } from './segment';

/** Wedges round a centre, clockwise. Wedge `i` starts on the ray from the centre through `through[i]`. */
export type Fan = { centre: Point; through: readonly Point[]; wedgeAt: (point: Point) => number };

/** The part of a segment that lies in one wedge, as fractions of the segment. */
type Piece = { wedge: number; t0: number; t1: number };

/**
 * Where the segment a-b leaves `wedge`, as a fraction of it. `sweep` is the cross product of a and b as seen from the
 * centre: positive when the segment runs clockwise round it.
 */
function leavesAt({ centre, through }: Fan, wedge: number, a: Point, b: Point, sweep: number): number {
  const ray = through[sweep > 0 ? (wedge + 1) % through.length : wedge];
  const dx = ray.x - centre.x;
  const dy = ray.y - centre.y;
  return ((a.x - centre.x) * dy - (a.y - centre.y) * dx) / ((a.x - b.x) * dy - (a.y - b.y) * dx);
}

function nextWedge({ through }: Fan, wedge: number, sweep: number): number {
  return (wedge + (sweep > 0 ? 1 : through.length - 1)) % through.length;
}

/** Cuts a segment at the rays that it crosses. */
export function cutByRays(fan: Fan, segment: Segment): Piece[] {
  const { centre, wedgeAt } = fan;
  const [a, b] = segment;
  const runX = b.x - a.x;
  const runY = b.y - a.y;
  const lengthSquared = runX * runX + runY * runY;
  const sweep = (a.x - centre.x) * runY - (a.y - centre.y) * runX;
  const last = wedgeAt(b);
  const pieces: Piece[] = [];
  let wedge = wedgeAt(a);
  let t0 = 0;
  const cutAt = (t1: number): void => {
    if (t1 - t0 <= TOLERANCE) return;
    pieces.push({ wedge, t0, t1 });
    t0 = t1;
  };

  if (wedge !== last && sweep * sweep <= TOLERANCE * TOLERANCE * lengthSquared) {
    // In line with the centre, it crosses no ray but at the centre itself.
    cutAt(clamp(((centre.x - a.x) * runX + (centre.y - a.y) * runY) / lengthSquared, 0, 1));
    wedge = last;
  }
  for (; wedge !== last; wedge = nextWedge(fan, wedge, sweep)) cutAt(Math.min(1, leavesAt(fan, wedge, a, b, sweep)));
  cutAt(1);
  return pieces;
}

/** Cuts a path at the rays that it crosses, into runs that each lie in one wedge. */
export function runsByWedge(fan: Fan, path: readonly Point[]): { wedge: number; path: Point[] }[] {
  const runs: { wedge: number; path: Point[] }[] = [];
  for (let i = 1; i < path.length; i++) {
    const a = path[i - 1];
    const b = path[i];
    for (const { wedge, t0, t1 } of cutByRays(fan, [a, b])) {
      if (wedge !== runs[runs.length - 1]?.wedge) runs.push({ wedge, path: [between(a, b, t0)] });
      runs[runs.length - 1].path.push(between(a, b, t1));
    }
  }
  return runs;
}

/**
 * The area of the rings in each wedge, in one walk along their edges: each edge spans a signed triangle with the
 * centre, which the rays divide as they divide the edge. Outlines run clockwise and holes anticlockwise.
 */
export function wedgeAreas(fan: Fan, rings: readonly Polygon[]): number[] {
  const { centre, through, wedgeAt } = fan;
  const areas = new Array<number>(through.length).fill(0);
  for (const ring of rings) {
    let a = ring[ring.length - 1];
    let wedge = wedgeAt(a);
    for (let i = 0; i < ring.length; a = ring[i++]) {
      const b = ring[i];
      const last = wedgeAt(b);
      const sweep = (a.x - centre.x) * (b.y - a.y) - (a.y - centre.y) * (b.x - a.x);
      let t0 = 0;
      for (; wedge !== last; wedge = nextWedge(fan, wedge, sweep)) {
        const t1 = leavesAt(fan, wedge, a, b, sweep);
        if (!(t1 > t0)) continue;
        areas[wedge] += (sweep * (Math.min(1, t1) - t0)) / 2;
        t0 = Math.min(1, t1);
      }
      areas[last] += (sweep * (1 - t0)) / 2;
    }
  }
  // Triangles that cancel leave a speck of rounding in an empty wedge.
  return areas.map((area) => (area > TOLERANCE ? area : 0));
}
