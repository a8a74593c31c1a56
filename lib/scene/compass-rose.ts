import { pointAtAngle } from '@/lib/geometry/angle';
import { reachOf, type Size } from '@/lib/geometry/box';
import { heading, leftOf, moved, type ScreenPoint } from '@/lib/geometry/point';
import { edgesOf, type Polygon } from '@/lib/geometry/polygon';
import { DIRECTION_DEG } from '@/lib/vastu/grid';

/** The directions round the centre, and the sides of the convex rim that their labels stay outside. */
export type Rose = { centre: ScreenPoint; northDeg: number; rim: { outwards: ScreenPoint; gap: number }[] };

export const ARROW_LENGTH = 14;
const LABEL_GAP = 2;

/** Sixteen labels clear each other on an ellipse this large: they are wide, so they need more room top and bottom. */
const LEAST_RADIUS = { x: 62, y: 96 };

/** `rim` runs clockwise. */
export function roseOf(centre: ScreenPoint, northDeg: number, rim: Polygon<'screen'>): Rose {
  const sides = edgesOf(rim).map((edge) => {
    const outwards = leftOf(heading(edge[0], edge[1]));
    return { outwards, gap: (edge[0].x - centre.x) * outwards.x + (edge[0].y - centre.y) * outwards.y };
  });
  return { centre, northDeg, rim: sides };
}

/** The unit vector so many directions clockwise from north; halves are the lines between directions. */
export function wayOf({ northDeg }: Pick<Rose, 'northDeg'>, directions: number): ScreenPoint {
  return pointAtAngle<'screen'>({ x: 0, y: 0 }, northDeg + directions * DIRECTION_DEG, 1);
}

/** How far from the centre a box of this size must go along `way` to be clear of the rim. */
export function pastRim({ rim }: Rose, way: ScreenPoint, size: Size): number {
  let nearest = Infinity;
  for (let i = 0; i < rim.length; i++) {
    const { outwards, gap } = rim[i];
    const rate = way.x * outwards.x + way.y * outwards.y;
    if (rate > 0 && gap < nearest * rate) nearest = Math.min(nearest, (gap + reachOf(size, outwards)) / rate);
  }
  return nearest;
}

export function leastRadius(way: ScreenPoint): number {
  return 1 / Math.hypot(way.x / LEAST_RADIUS.x, way.y / LEAST_RADIUS.y);
}

/** The centre of a direction's label. North's leaves room for the arrow that points at it. */
export function labelSpot(rose: Rose, direction: number, size: Size): ScreenPoint {
  const way = wayOf(rose, direction);
  const clear = pastRim(rose, way, size) + LABEL_GAP + (direction === 0 ? ARROW_LENGTH + LABEL_GAP : 0);
  return moved(rose.centre, way, Math.max(leastRadius(way), clear));
}
