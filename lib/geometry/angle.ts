import type { Point, Space } from './point';

/** Degrees clockwise from the top of the image. */
export type ImageAngle = number & { readonly frame?: 'image' };
/** Degrees clockwise from north. */
export type Bearing = number & { readonly frame?: 'compass' };

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Into [0, 360). */
export function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** To the nearest 0.1°, then into [0, 360): 359.96 is 0. */
export function roundDegrees(degrees: number): number {
  return (((Math.round(degrees * 10) % 3600) + 3600) % 3600) / 10;
}

export function imageAngle<S extends Space>(from: Point<S>, to: Point<S>): ImageAngle {
  return wrapDegrees(Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE);
}

export function bearingOf(angle: ImageAngle, northDeg: ImageAngle): Bearing {
  return wrapDegrees(angle - northDeg);
}

export function pointAtAngle<S extends Space>(from: Point<S>, angle: ImageAngle, length: number): Point<S> {
  const radians = angle * RADIANS_PER_DEGREE;
  return { x: from.x + Math.sin(radians) * length, y: from.y - Math.cos(radians) * length };
}
