import { boxContains, type Box } from './box';
import { between, type Point, type Space } from './point';
import type { Polygon } from './polygon';
import type { Segment } from './segment';

/** The part of the segment that lies in the box, or null. */
export function clipSegment<S extends Space>(segment: Segment<S>, box: Box<S>): Segment<S> | null {
  const a = segment[0];
  const b = segment[1];
  if (box.width < 0 || box.height < 0) return null;
  if (boxContains(box, a) && boxContains(box, b)) return segment;
  let enter = 0;
  let leave = 1;
  const narrow = (start: number, run: number, low: number, size: number): void => {
    if (run === 0) {
      if (start < low || start > low + size) leave = -1;
      return;
    }
    enter = Math.max(enter, ((run > 0 ? low : low + size) - start) / run);
    leave = Math.min(leave, ((run > 0 ? low + size : low) - start) / run);
  };
  narrow(a.x, b.x - a.x, box.x, box.width);
  narrow(a.y, b.y - a.y, box.y, box.height);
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
  const a = segment[0];
  const b = segment[1];
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  const isToOneSide =
    (a.x < box.x && b.x < box.x) ||
    (a.x > right && b.x > right) ||
    (a.y < box.y && b.y < box.y) ||
    (a.y > bottom && b.y > bottom);
  return !isToOneSide && clipSegment(segment, box) !== null;
}
