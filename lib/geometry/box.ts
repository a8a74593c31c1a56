import type { Point, Space } from './point';

export type Size = { width: number; height: number };
export type Box<S extends Space = 'plan'> = Point<S> & Size;

export function boundingBox<S extends Space>(points: readonly Point<S>[]): Box<S> {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
