import type { Point, Space } from './point';

export type Size = { width: number; height: number };
export type Box<S extends Space = 'plan'> = Point<S> & Size;

export function boundingBox<S extends Space>(points: readonly Point<S>[]): Box<S> {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function centreOf<S extends Space>({ x, y, width, height }: Box<S>): Point<S> {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Larger by `margin` on every side; smaller when it is negative. */
export function growBox<S extends Space>({ x, y, width, height }: Box<S>, margin: number): Box<S> {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Clockwise from the top left. */
export function cornersOf<S extends Space>({ x, y, width, height }: Box<S>): Point<S>[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function boxContains<S extends Space>(box: Box<S>, { x, y }: Point<S>): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function boxesMeet<S extends Space>(a: Box<S>, b: Box<S>): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function boxAround<S extends Space>({ x, y }: Point<S>, { width, height }: Size): Box<S> {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** How far an upright box reaches from its centre along the unit vector `way`. */
export function reachOf<S extends Space>({ width, height }: Size, way: Point<S>): number {
  return (width * Math.abs(way.x) + height * Math.abs(way.y)) / 2;
}

/** Where the centre of something of this size may lie, for all of it to be in the box. */
export function centresIn<S extends Space>(box: Box<S>, { width, height }: Size): Box<S> {
  return { x: box.x + width / 2, y: box.y + height / 2, width: box.width - width, height: box.height - height };
}

/**
 * Where the ray from (0, 0) through `way` leaves a box that holds (0, 0): on which side, clockwise from the top, and
 * how far along that side, from 0 to 1.
 */
export function exitFrom({ x, y, width, height }: Box, way: Point): { side: number; along: number } {
  const toLeftOrRight = Math.abs((way.x > 0 ? x + width : x) / way.x);
  const toTopOrBottom = Math.abs((way.y > 0 ? y + height : y) / way.y);
  if (toTopOrBottom <= toLeftOrRight) {
    const fromLeft = (way.x * toTopOrBottom - x) / width;
    return way.y > 0 ? { side: 2, along: 1 - fromLeft } : { side: 0, along: fromLeft };
  }
  const fromTop = (way.y * toLeftOrRight - y) / height;
  return way.x > 0 ? { side: 1, along: fromTop } : { side: 3, along: 1 - fromTop };
}
