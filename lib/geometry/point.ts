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
