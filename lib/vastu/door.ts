import { between, type Point } from '@/lib/geometry/point';
import { edgeAt, type Polygon } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import type { Door } from '@/types/project';

type DoorPlace = Pick<Door, 'edgeIndex' | 't0' | 't1'>;

export function doorSegment(points: Polygon, { edgeIndex, t0, t1 }: DoorPlace): Segment {
  const [a, b] = edgeAt(points, edgeIndex);
  return [between(a, b, t0), between(a, b, t1)];
}

/** The point that decides a door's direction and pada. */
export function doorMidpoint(points: Polygon, door: DoorPlace): Point {
  return between(...doorSegment(points, door), 0.5);
}
