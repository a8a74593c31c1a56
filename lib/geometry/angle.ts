import type { Point, Space } from './point';

// The mark never exists at run time. It stops one kind of angle, or a bare number, from being passed as another.
declare const kind: unique symbol;

/** Degrees clockwise from the top of the image. */
export type ImageAngle = number & { readonly [kind]: 'image' };
/** Degrees clockwise from north. */
export type Bearing = number & { readonly [kind]: 'compass' };
type Radians = number & { readonly [kind]: 'radians' };
/** A turn, or either kind of direction. */
export type Degrees = number & { readonly [kind]?: 'image' | 'compass' };
type Unmarked = number & { readonly [kind]?: never };

const RADIANS_PER_DEGREE = Math.PI / 180;

export const asImageAngle = (degrees: Unmarked): ImageAngle => degrees as number as ImageAngle;
export const asBearing = (degrees: Unmarked): Bearing => degrees as number as Bearing;

export const PAGE_UP = asImageAngle(0);

export const toRadians = (degrees: Degrees): Radians => (degrees * RADIANS_PER_DEGREE) as Radians;

/** The degrees whose sine and cosine are in this proportion. */
export const degreesOf = (sin: number, cos: number): number => Math.atan2(sin, cos) / RADIANS_PER_DEGREE;

/** Into [0, 360). */
export function wrapDegrees(degrees: Degrees): number {
  return ((degrees % 360) + 360) % 360;
}

/** To the nearest 0.1°, then into [0, 360): 359.96 is 0. */
export function rounded<Angle extends ImageAngle | Bearing>(angle: Angle): Angle {
  return ((((Math.round(angle * 10) % 3600) + 3600) % 3600) / 10) as Angle;
}

/** Clockwise, and into [0, 360). */
export function turnedBy<Angle extends ImageAngle | Bearing>(angle: Angle, degrees: Unmarked): Angle {
  return wrapDegrees(angle + degrees) as Angle;
}

export function imageAngle<S extends Space>(from: Point<S>, to: Point<S>): ImageAngle {
  return turnedBy(PAGE_UP, degreesOf(to.x - from.x, from.y - to.y));
}

export function bearingOf(angle: ImageAngle, northDeg: ImageAngle): Bearing {
  return asBearing(wrapDegrees(angle - northDeg));
}

export function pointAtAngle<S extends Space>(from: Point<S>, angle: ImageAngle, length: number): Point<S> {
  const radians = toRadians(angle);
  return { x: from.x + Math.sin(radians) * length, y: from.y - Math.cos(radians) * length };
}
