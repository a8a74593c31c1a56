import { between, distance, type Point, type Space } from './point';

export function pathLength<S extends Space>(path: readonly Point<S>[]): number {
  let length = 0;
  for (let i = 1; i < path.length; i++) length += distance(path[i - 1], path[i]);
  return length;
}

/** The part of a path between two distances along it. */
export function pathBetween<S extends Space>(path: readonly Point<S>[], from: number, to: number): Point<S>[] {
  const part: Point<S>[] = [];
  for (let i = 1, walked = 0; i < path.length && (walked < to || !part.length); i++) {
    const length = distance(path[i - 1], path[i]);
    const at = (along: number): Point<S> => between(path[i - 1], path[i], Math.min(1, (along - walked) / length));
    if (!part.length && from < walked + length) part.push(at(from));
    if (part.length) part.push(at(to));
    walked += length;
  }
  return part;
}
