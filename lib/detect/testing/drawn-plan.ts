import sharp from 'sharp';

import type { Size } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import { planPixelsOf } from '@/scripts/support/plan-pixels';
import type { PlanPixels } from '@/types/pixels';

/** Corners from a flat list: x, y, x, y… */
export function ringOf(...numbers: number[]): Point[] {
  return numbers.flatMap((x, i) => (i % 2 ? [] : { x, y: numbers[i + 1] }));
}

/** The outer face of an L-shaped flat on the usual page. At `FLAT_ZOOM` it fills a phone's screen. */
export const FLAT = ringOf(130, 100, 460, 100, 460, 260, 680, 260, 680, 500, 130, 500);
export const FLAT_ZOOM = 0.6;

const listed = (ring: Point[]): string => ring.map(({ x, y }) => `${x},${y}`).join(' ');

/** SVG for a band of colour that runs round the inside of a ring. */
export function wallsInside(ring: Point[], depth = 12, colour = '#111'): string {
  const id = `ring${listed(ring).replace(/\W/g, '_')}`;
  return `<clipPath id="${id}"><polygon points="${listed(ring)}"/></clipPath>
    <polygon points="${listed(ring)}" clip-path="url(#${id})" fill="none" stroke="${colour}" stroke-width="${2 * depth}"/>`;
}

/** A plan that holds this SVG, saved as a JPEG so that it has the noise of a real one. */
export async function drawnPlan(
  shapes: string,
  paper = 'white',
  page: Size = { width: 800, height: 600 },
): Promise<PlanPixels> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${page.width}" height="${page.height}">
    <rect width="100%" height="100%" fill="${paper}"/>${shapes}</svg>`;
  return planPixelsOf(await sharp(Buffer.from(svg)).jpeg().toBuffer());
}
