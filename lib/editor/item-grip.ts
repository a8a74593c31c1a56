import { boundingBox } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';
import { COLOUR } from '@/lib/scene/styles';
import type { Shape } from '@/types/scene';

import type { HandlePainter } from './handle-painter';
import { putItem, type Item } from './items';
import type { Grip, ToolContext } from './tool';

/** Moves a whole pin, room or exclusion, as far as the page allows. */
export function gripWhole<List extends 'exclusions' | 'details'>(
  { drawing, page }: ToolContext,
  list: List,
  item: Item<List>,
  anchor: Point,
): Grip {
  const box = boundingBox(item.points);
  return {
    anchor,
    drag(to) {
      const dx = clamp(to.x - anchor.x, -box.x, page.width - box.x - box.width);
      const dy = clamp(to.y - anchor.y, -box.y, page.height - box.y - box.height);
      const shift = ({ x, y }: Point): Point => ({ x: x + dx, y: y + dy });
      return { focus: shift(anchor), ...putItem(drawing, list, { ...item, points: item.points.map(shift) }) };
    },
  };
}

export function pinHandles(points: Point[], paint: HandlePainter): Shape[] {
  return [
    paint.discs('held-pin', points, 5, { fill: COLOUR.detail, stroke: COLOUR.paper, strokeWidth: 1.5 }),
    paint.discs('pin-ring', points, 13, { stroke: COLOUR.detail, strokeWidth: 2 }),
  ];
}
