import { between, distance, type Point } from '@/lib/geometry/point';
import { edgesOf, polygonFault, type Polygon } from '@/lib/geometry/polygon';
import { segmentsMeet, type Segment } from '@/lib/geometry/segment';

/** The share of its move that a corner keeps, each time that one of its walls is found at fault. */
const RETREAT = [0.8, 0.5, 0];
/** In pixels: a shorter wall is two corners on one spot. */
const SHORTEST_WALL = 1;

function crossesAnother(walls: Segment[], index: number): boolean {
  const last = walls.length - 1;
  return walls.some((other, i) => {
    const apart = Math.abs(i - index);
    return apart > 1 && apart < last && segmentsMeet(walls[index], other);
  });
}

/** The settled corners, with those whose walls cross or vanish drawn back towards their taps; null if that fails. */
export function untangled(tapped: Polygon, settled: Point[]): Point[] | null {
  const ring = [...settled];
  const retreats = ring.map(() => 0);
  let simple = !polygonFault(ring);
  for (;;) {
    const walls = edgesOf(ring);
    const atFault = walls.map(([a, b], i) => distance(a, b) < SHORTEST_WALL || (!simple && crossesAnother(walls, i)));
    const movable = [...ring.keys()].filter(
      (i) => ring[i] !== tapped[i] && (atFault[i] || atFault[(i || ring.length) - 1]),
    );
    if (!movable.length) return simple ? ring : null;
    for (const i of movable) {
      const kept = RETREAT[retreats[i]++];
      ring[i] = kept ? between(tapped[i], settled[i], kept) : tapped[i];
    }
    simple = !polygonFault(ring);
  }
}
