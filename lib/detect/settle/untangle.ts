import { between, type Point } from '@/lib/geometry/point';
import { edgesOf, polygonFault, type Polygon } from '@/lib/geometry/polygon';
import { segmentsMeet } from '@/lib/geometry/segment';

/** The shares of its move that a corner keeps, each time that one of its walls is found to cross another. */
const RETREAT = [1, 0.8, 0.5, 0];

function crossingCorners(ring: Polygon): Set<number> {
  const edges = edgesOf(ring);
  const corners = new Set<number>();
  edges.forEach((edge, i) => {
    for (let other = i + 2; other < edges.length - (i === 0 ? 1 : 0); other++) {
      if (segmentsMeet(edge, edges[other]))
        [i, i + 1, other, (other + 1) % edges.length].forEach((c) => corners.add(c));
    }
  });
  return corners;
}

/** The settled corners, with those whose walls cross drawn back towards their taps; null when that does not help. */
export function untangled(tapped: Polygon, settled: Point[]): Point[] | null {
  const ring = [...settled];
  const retreats = ring.map(() => 0);
  while (polygonFault(ring)) {
    const movable = [...crossingCorners(ring)].filter((i) => ring[i] !== tapped[i]);
    if (!movable.length) return null;
    for (const i of movable) {
      const kept = RETREAT[++retreats[i]];
      ring[i] = kept ? between(tapped[i], settled[i], kept) : tapped[i];
    }
  }
  return ring;
}
