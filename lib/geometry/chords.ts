import { moved, type Point, type Space } from './point';
import type { Polygon } from './polygon';
import type { Segment } from './segment';

/** The parts of an endless line that lie inside the polygon. It passes through `origin` along the unit vector `way`. */
export function chordsOf<S extends Space>(polygon: Polygon<S>, origin: Point<S>, way: Point<S>): Segment<S>[] {
  const { x, y } = origin;
  const { x: dx, y: dy } = way;
  const crossings: number[] = [];
  let a = polygon[polygon.length - 1];
  let sideA = (a.x - x) * dy - (a.y - y) * dx;
  for (let i = 0; i < polygon.length; i++) {
    const b = polygon[i];
    const sideB = (b.x - x) * dy - (b.y - y) * dx;
    if (sideA > 0 !== sideB > 0) {
      const t = sideA / (sideA - sideB);
      crossings.push((a.x + (b.x - a.x) * t - x) * dx + (a.y + (b.y - a.y) * t - y) * dy);
    }
    a = b;
    sideA = sideB;
  }
  crossings.sort((first, second) => first - second);
  const chords: Segment<S>[] = [];
  for (let i = 1; i < crossings.length; i += 2) {
    chords.push([moved(origin, way, crossings[i - 1]), moved(origin, way, crossings[i])]);
  }
  return chords;
}
