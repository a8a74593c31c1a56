import { between, distance, type Point } from '@/lib/geometry/point';
import { edgeAt } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';
import { fractionAlong } from '@/lib/geometry/segment';
import type { Door } from '@/types/project';

/** The stretch of this width, as a fraction of the wall, that is nearest to being centred on `middle`. */
export function spanAround(middle: number, width: number): Pick<Door, 't0' | 't1'> {
  const t0 = clamp(middle - width / 2, 0, Math.max(0, 1 - width));
  return { t0, t1: Math.min(1, t0 + width) };
}

/**
 * Keeps each door's place on the plan and its width through an edit of the boundary.
 * `wallAfter` gives the index of the door's wall among the new points, or null if that wall is gone.
 */
export function carryDoors(
  doors: Door[],
  before: Point[],
  after: Point[],
  wallAfter: (door: Door) => number | null,
): Door[] {
  return doors.flatMap((door) => {
    const edgeIndex = wallAfter(door);
    if (edgeIndex === null) return [];
    const [from, to] = edgeAt(before, door.edgeIndex);
    const wall = edgeAt(after, edgeIndex);
    if (wall[0] === from && wall[1] === to) return [{ ...door, edgeIndex }];
    const middle = fractionAlong(wall, between(from, to, (door.t0 + door.t1) / 2));
    const width = ((door.t1 - door.t0) * distance(from, to)) / distance(...wall);
    return [{ ...door, edgeIndex, ...spanAround(middle, width || 1) }];
  });
}
