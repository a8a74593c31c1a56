/** Plan points are pixels of the stored image; screen points are layout units of a viewport. Both have y down. */
export type Space = 'plan' | 'screen';

/** `space` never exists at run time: it only stops one kind of point from being passed as the other. */
export type Point<S extends Space = 'plan'> = { x: number; y: number; readonly space?: S };
export type ScreenPoint = Point<'screen'>;

export function distance<S extends Space>(a: Point<S>, b: Point<S>): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function between<S extends Space>(a: Point<S>, b: Point<S>, t: number): Point<S> {
  return { x: a.x + (b.x - a.x) * t, y: a.y + (b.y - a.y) * t };
}

/** Positive when going from `a` to `b` to `c` turns clockwise on the page; twice the triangle's area. */
export function turn<S extends Space>(a: Point<S>, b: Point<S>, c: Point<S>): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

/** `point` shifted by `times` the vector `way`. */
export function moved<S extends Space>(point: Point<S>, way: Point<S>, times: number): Point<S> {
  return { x: point.x + way.x * times, y: point.y + way.y * times };
}

/** The unit vector from `a` towards `b`; straight up when they are the same point. */
export function heading<S extends Space>(a: Point<S>, b: Point<S>): Point<S> {
  const length = distance(a, b);
  return length === 0 ? { x: 0, y: -1 } : { x: (b.x - a.x) / length, y: (b.y - a.y) / length };
}

/** The vector turned a quarter anticlockwise on the page: outwards, along a polygon that runs clockwise. */
export function leftOf<S extends Space>({ x, y }: Point<S>): Point<S> {
  return { x: y, y: -x };
}

export function reversed<S extends Space>({ x, y }: Point<S>): Point<S> {
  return { x: -x, y: -y };
}
