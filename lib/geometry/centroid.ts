import { turn, type Point, type Space } from './point';
import type { Polygon } from './polygon';

/** The area centroid of rings that together have an area. A hole runs the other way round from its outline. */
export function centroidOf<S extends Space>(rings: readonly Polygon<S>[]): Point<S> {
  const origin = rings[0][0];
  let weight = 0;
  let x = 0;
  let y = 0;
  for (const ring of rings) {
    for (let i = 0, a = ring[ring.length - 1]; i < ring.length; a = ring[i++]) {
      const b = ring[i];
      const doubledArea = turn(origin, a, b);
      weight += doubledArea;
      x += (a.x + b.x - 2 * origin.x) * doubledArea;
      y += (a.y + b.y - 2 * origin.y) * doubledArea;
    }
  }
  return weight === 0 ? origin : { x: origin.x + x / (3 * weight), y: origin.y + y / (3 * weight) };
}
