import type { Size } from '@/lib/geometry/box';
import { distance, type Point } from '@/lib/geometry/point';
import { edgesOf } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';
import { distanceToSegment } from '@/lib/geometry/segment';
import { TOUCH_TARGET } from '@/lib/theme/measures';

/** In screen units: how far from a thing a finger may land and still take hold of it. */
export const REACH = TOUCH_TARGET / 2;
/** In screen units: a tap this close to a corner means that corner, not a new one beside it. */
export const SAME_SPOT = 9;

/** The item with the least gap, if that is within `reach`. */
export function nearest<Item>(items: readonly Item[], gapTo: (item: Item) => number, reach: number): Item | undefined {
  let best: Item | undefined;
  let least = reach;
  for (const item of items) {
    const gap = gapTo(item);
    if (gap <= least) [best, least] = [item, gap];
  }
  return best;
}

export function nearestPoint(points: readonly Point[], at: Point, reach: number): Point | undefined {
  return nearest(points, (point) => distance(point, at), reach);
}

/** The indexes of the edges within `reach`, nearest first. */
export function edgesNear(points: Point[], at: Point, reach: number): number[] {
  return edgesOf(points)
    .map((edge, index) => ({ index, gap: distanceToSegment(edge, at) }))
    .filter(({ gap }) => gap <= reach)
    .sort((a, b) => a.gap - b.gap)
    .map(({ index }) => index);
}

/** The nearest point of the page, to a hundredth of a pixel. */
export function ontoPage({ x, y }: Point, page: Size): Point {
  const tidy = (value: number, most: number): number => Math.round(clamp(value, 0, most) * 100) / 100;
  return { x: tidy(x, page.width), y: tidy(y, page.height) };
}

/** Where a tap puts a point: nowhere, if it is well off the page. */
export function tappedPoint(at: Point, { page, zoom }: { page: Size; zoom: number }): Point | null {
  const point = ontoPage(at, page);
  return distance(point, at) * zoom <= REACH ? point : null;
}
