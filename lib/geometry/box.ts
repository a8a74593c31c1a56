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
