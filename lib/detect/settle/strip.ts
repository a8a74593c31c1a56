import { between, distance, moved, type Point } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';
import type { Pixels } from '@/types/pixels';

import { onsetsOn } from './onsets';
import type { Paper } from './paper';
import { scanInk } from './scan';
import { WALL_DEPTH, type Tap } from './taps';

type TappedWall = { from: Tap; to: Tap; paper: Paper };

/** An onset on one of a strip's scans, measured from the strip's middle: along it, and outwards. */
export type Spot = { scan: number; along: number; out: number; weight: number };

/** What is drawn within `reach` of a tapped wall. Its scans lie `spacing` apart, as many before the middle as after. */
export type Strip = {
  middle: Point;
  way: Point;
  length: number;
  reach: number;
  scans: number;
  spacing: number;
  spots: Spot[];
};

/** In grains: how far apart scans lie. They spread out along a long wall, which is as clear from fewer. */
const CLOSEST_SCANS = 3;
const WIDEST_SCANS = 5;
const ENOUGH_SCANS = 24;
/** Onsets lighter than this decide nothing, and hatching has many. */
const LEAST_WEIGHT = 0.04;

/** Scans across a wall, supposing that it runs along `way`. */
export function stripAlong(pixels: Pixels, grain: number, { from, to, paper }: TappedWall, way: Point): Strip {
  const middle = between(from.at, to.at, 0.5);
  const length = distance(from.at, to.at);
  const reach = Math.max(from.reach, to.reach);
  const spacing = clamp(length / ENOUGH_SCANS, CLOSEST_SCANS * grain, WIDEST_SCANS * grain);
  const scans = 2 * Math.ceil((length + reach) / 2 / spacing) + 1;
  const inwards: Point = { x: -way.y, y: way.x };
  const sight = reach + WALL_DEPTH * grain;
  const outside = moved(middle, inwards, -sight);
  const spots: Spot[] = [];
  for (let scan = 0; scan < scans; scan++) {
    const along = (scan - (scans - 1) / 2) * spacing;
    const ink = scanInk(pixels, paper, moved(outside, way, along), inwards, 2 * sight);
    for (const { depth, weight } of onsetsOn(ink, paper.noise, grain)) {
      const out = sight - depth;
      if (weight >= LEAST_WEIGHT && Math.abs(out) <= reach) spots.push({ scan, along, out, weight });
    }
  }
  return { middle, way, length, reach, scans, spacing, spots };
}
