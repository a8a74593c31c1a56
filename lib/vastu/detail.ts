import { centroidOf } from '@/lib/geometry/centroid';
import type { Point } from '@/lib/geometry/point';
import type { Detail } from '@/types/project';

/** The point that decides a detail's direction and pada: a pin's own, or a room's area centroid. */
export function detailPoint({ kind, points }: Detail): Point {
  return kind === 'pin' ? points[0] : centroidOf([points]);
}

/** Counts each category from 1, in the order given. */
export function numberDetails<Item extends { category: string }>(details: Item[]): (Item & { number: number })[] {
  const counts = new Map<string, number>();
  return details.map((detail) => {
    const number = (counts.get(detail.category) ?? 0) + 1;
    counts.set(detail.category, number);
    return { ...detail, number };
  });
}
