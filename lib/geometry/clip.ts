import { boxContains, type Box } from './box';
import { between, type Point, type Space } from './point';
import type { Polygon } from './polygon';
import type { Segment } from './segment';

/** The part of the segment that lies in the box, or null. */
export function clipSegment<S extends Space>(segment: Segment<S>, box: Box<S>): Segment<S> | null {
  const a = segment[0];
  const b = segment[1];
  const { x: left, y: top, width, height } = box;
  const right = left + width;
  const bottom = top + height;
  const isToOneSide =
    (a.x < left && b.x < left) ||
    (a.x > right && b.x > right) ||
    (a.y < top && b.y < top) ||
    (a.y > bottom && b.y > bottom);
  if (isToOneSide || width < 0 || height < 0) return null;
  if (boxContains(box, a) && boxContains(box, b)) return segment;
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const enter = Math.max(
    0,
    dx ? ((dx > 0 ? left : right) - a.x) / dx : 0,
    dy ? ((dy > 0 ? top : bottom) - a.y) / dy : 0,
  );
  const leave = Math.min(
    1,
    dx ? ((dx > 0 ? right : left) - a.x) / dx : 1,
    dy ? ((dy > 0 ? bottom : top) - a.y) / dy : 1,
  );
  return enter < leave ? [between(a, b, enter), between(a, b, leave)] : null;
}

function keepSide<S extends Space>(polygon: Polygon<S>, axis: 'x' | 'y', limit: number, sign: 1 | -1): Polygon<S> {
  const kept: Point<S>[] = [];
  for (let i = 0, a = polygon[polygon.length - 1]; i < polygon.length; a = polygon[i++]) {
    const b = polygon[i];
    const depthA = (a[axis] - limit) * sign;
    const depthB = (b[axis] - limit) * sign;
    if (depthA < 0 !== depthB < 0) kept.push(between(a, b, depthA / (depthA - depthB)));
    if (depthB >= 0) kept.push(b);
  }
  return kept;
}

/** The part of the polygon that lies in the box. Separate pieces stay joined by lines along the box's edge. */
export function clipPolygon<S extends Space>(polygon: Polygon<S>, box: Box<S>): Polygon<S> {
  if (polygon.every((point) => boxContains(box, point))) return polygon;
  const across = keepSide(keepSide(polygon, 'x', box.x, 1), 'x', box.x + box.width, -1);
  return keepSide(keepSide(across, 'y', box.y, 1), 'y', box.y + box.height, -1);
}

export function meetsBox<S extends Space>(segment: Segment<S>, box: Box<S>): boolean {
  return clipSegment(segment, box) !== null;
}
