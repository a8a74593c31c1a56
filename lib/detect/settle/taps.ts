import { boundingBox } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';

/** `zoom` is screen points to a pixel when it was tapped; null when it was placed under the magnifier, and so stays. */
export type TappedCorner = { at: Point; zoom: number | null };

/** In pixels: how far a corner may move, and how far off it is likely to be along each axis. */
export type Tap = { at: Point; reach: number; spread: number; fixed: boolean };

/** In screen points. */
const THUMB_REACH = 20;
const THUMB_SPREAD = 4;

/** A dwelling is about this many grains across, so a grain is a screen point when the floor fills a phone. */
const GRAINS_ACROSS = 380;
/** In grains: the thickest that a wall is usually drawn. */
export const WALL_DEPTH = 9;
/** In grains. However far out the view was, a wall further off than this is another wall. */
const LONGEST_REACH = 50;

export function areAllFixed(corners: TappedCorner[]): boolean {
  return corners.every(({ zoom }) => zoom === null);
}

/** The pixels in a grain: the unit for sizes in the drawing, which neither the zoom nor the resolution alters. */
export function grainOf(corners: TappedCorner[]): number {
  const { width, height } = boundingBox(corners.map(({ at }) => at));
  return Math.hypot(width, height) / Math.SQRT2 / GRAINS_ACROSS;
}

/** A fixed corner's walls are looked for as widely as any, so that their other ends can settle. */
export function tapsOf(corners: TappedCorner[]): Tap[] {
  const furthestOut = Math.min(...corners.map(({ zoom }) => zoom ?? Infinity));
  const longest = LONGEST_REACH * grainOf(corners);
  return corners.map(({ at, zoom }) => {
    const reach = Math.min(longest, THUMB_REACH / (zoom ?? furthestOut));
    return { at, reach, spread: (reach * THUMB_SPREAD) / THUMB_REACH, fixed: zoom === null };
  });
}

/** How far from the tapped boundary the drawing bears on the fit. */
export function sightOf(corners: TappedCorner[]): number {
  return Math.max(...tapsOf(corners).map(({ reach }) => reach)) + WALL_DEPTH * grainOf(corners);
}
