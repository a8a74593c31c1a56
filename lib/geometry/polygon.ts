import { distance, turn, type Point, type Space } from './point';
import { TOLERANCE } from './scalar';
import { segmentsMeet, touchesSegment, type Segment } from './segment';

/** Corners in order, either way round; the last joins the first. */
export type Polygon<S extends Space = 'plan'> = readonly Point<S>[];
type PolygonFault = 'too-few-points' | 'no-area' | 'crosses-itself';

/** Edge `index` runs from that corner to the next. */
export function edgeAt<S extends Space>(polygon: Polygon<S>, index: number): Segment<S> {
  return [polygon[index], polygon[(index + 1) % polygon.length]];
}

export function edgesOf<S extends Space>(polygon: Polygon<S>): Segment<S>[] {
  return polygon.map((_, index) => edgeAt(polygon, index));
}

/** The shoelace formula: positive when the corners run clockwise on the page. */
export function signedArea<S extends Space>(polygon: Polygon<S>): number {
  let doubled = 0;
  for (let i = 2; i < polygon.length; i++) doubled += turn(polygon[0], polygon[i - 1], polygon[i]);
  return doubled / 2;
}

export function clockwise<S extends Space>(polygon: Polygon<S>): Polygon<S> {
  return signedArea(polygon) < 0 ? [...polygon].reverse() : polygon;
}

export function containsPoint<S extends Space>(polygon: Polygon<S>, { x, y }: Point<S>): boolean {
  let inside = false;
  for (let i = 0, previous = polygon.length - 1; i < polygon.length; previous = i++) {
    const a = polygon[previous];
    const b = polygon[i];
    if (a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)) inside = !inside;
  }
  return inside;
}

function liesOnOneLine<S extends Space>(polygon: Polygon<S>): boolean {
  const [first] = polygon;
  const far = polygon.reduce((best, point) => (distance(first, point) > distance(first, best) ? point : best));
  return polygon.every((point) => Math.abs(turn(first, far, point)) <= TOLERANCE * distance(first, far));
}

/** It runs in every frame of a drag, so only edges that overlap from left to right are compared. */
function crossesItself<S extends Space>(polygon: Polygon<S>): boolean {
  const edges = edgesOf(polygon);
  const count = edges.length;
  const spans = edges
    .map((edge, index) => ({ index, left: Math.min(edge[0].x, edge[1].x), right: Math.max(edge[0].x, edge[1].x) }))
    .sort((a, b) => a.left - b.left);
  return spans.some(({ index, right }, i) => {
    const edge = edges[index];
    for (let later = i + 1; later < count && spans[later].left <= right; later++) {
      const apart = Math.abs(spans[later].index - index);
      if (apart > 1 && apart < count - 1 && segmentsMeet(edge, edges[spans[later].index])) return true;
    }
    const next = edges[(index + 1) % count];
    return touchesSegment(edge, next[1]) || touchesSegment(next, edge[0]);
  });
}

/** Why these corners enclose no single area, or null when they do. */
export function polygonFault<S extends Space>(polygon: Polygon<S>): PolygonFault | null {
  if (polygon.length < 3) return 'too-few-points';
  if (liesOnOneLine(polygon)) return 'no-area';
  return crossesItself(polygon) ? 'crosses-itself' : null;
}
