// SVG for the parts of test sheets, placed round `HOUSE` on the usual 800×600 page.
import { proposeBoundary, type Proposal } from '@/lib/detect/proposal';
import { imageAngle, pointAtAngle, turnedBy } from '@/lib/geometry/angle';
import type { Box } from '@/lib/geometry/box';
import { distance, type Point } from '@/lib/geometry/point';
import type { Pause, PlanPixels } from '@/types/pixels';

import { ringOf, wallsInside } from './drawn-plan';

/** The outer face of an L with its top right corner missing. */
export const HOUSE = ringOf(220, 160, 460, 160, 460, 270, 580, 270, 580, 440, 220, 440);
/** The house with `BALCONY_EDGE` taken in. */
export const WITH_BALCONY = [...HOUSE, ...ringOf(300, 440, 300, 500, 450, 500, 450, 440)];
export const BALCONY_EDGE = 'M300 440V500H450V440';

const MIDDLE = { x: 400, y: 300 };
const LETTERS = [
  'v1m0 -.5h.6m0 -.5v1',
  'h.6v1h-.6z',
  'm0 1v-1l.6 1v-1',
  'm0 1l.3 -1l.3 1',
  'm.6 0h-.6v1h.6m-.6 -.5h.5',
];

export const carryOn: Pause = async () => {};

export function line(path: string, width = 1.2, colour = '#666'): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

export function fill(path: string, colour: string): string {
  return `<path d="${path}" fill="${colour}"/>`;
}

export function repeated(from: number, to: number, step: number, path: (at: number) => string): string {
  return Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, i) => path(from + i * step)).join('');
}

/** Capitals made of strokes, since a machine may have no fonts. */
export function writing(left: number, top: number, height: number, count: number, colour = '#111'): string {
  const letters = repeated(0, count - 1, 1, (i) => `M${0.9 * i} 0${LETTERS[i % LETTERS.length]}`);
  return `<g transform="translate(${left} ${top}) scale(${height})">${line(letters, 1 / 7, colour)}</g>`;
}

export function partitions(width = 5, colour = '#111'): string {
  return line('M340 165V260M225 300H380V380M456 275V380', width, colour);
}

export const SOLID_HOUSE = wallsInside(HOUSE, 8) + partitions();
export const HOLLOW_HOUSE =
  wallsInside(HOUSE, 8) +
  partitions(6) +
  line('M224 164H456V274H576V436H224Z', 5.4, 'white') +
  partitions(3.4, 'white');
export const OPEN_DOORS = line('M270 164h35M400 436h35M224 350v35', 12, 'white');
export const DOOR_SWING = line('M338 440a38 38 0 0 1 -38 38V440');
export const SHEET_BORDER = line('M15 15H785V585H15ZM600 585V535H785M600 560H785', 2, '#111');
export const TILED_BALCONY = line(
  BALCONY_EDGE + repeated(315, 435, 15, (x) => `M${x} 440v60`) + repeated(455, 485, 15, (y) => `M300 ${y}h150`),
);

/** Three chains of dimensions, with their figures, above and to the left of the house, on lines that run into its walls. */
export function chains(colour = '#111'): string {
  const stops = line('M220 160V85M340 160V85M460 160V85M580 270V85M220 160H145M220 300H145M220 440H145', 1, colour);
  return (
    stops +
    repeated(
      0,
      2,
      1,
      (i) =>
        line(`M214 ${135 - 21 * i}H586M${195 - 21 * i} 154V446`, 1, colour) +
        repeated(260, 500, 120, (x) => writing(x, 125 - 21 * i, 7, 4, colour)),
    )
  );
}

export function tilted(shapes: string, degrees: number): string {
  return `<g transform="rotate(${degrees} ${MIDDLE.x} ${MIDDLE.y})">${shapes}</g>`;
}

export function tiltedRing(ring: Point[], degrees: number): Point[] {
  return ring.map((point) =>
    pointAtAngle(MIDDLE, turnedBy(imageAngle(MIDDLE, point), degrees), distance(MIDDLE, point)),
  );
}

export function propose(plan: PlanPixels, seen: Box = { x: 0, y: 0, ...plan.page }): Promise<Proposal> {
  return proposeBoundary(plan, seen, carryOn);
}

/** The corners that an outline misses, then those that it adds. Within `slack` pixels is a match. */
export function wrongCorners({ outline }: Proposal, wanted: Point[], slack = 3): Point[] {
  const found = outline ?? [];
  const near = (points: Point[], corner: Point): number =>
    points.filter((point) => distance(point, corner) < slack).length;
  return [...wanted.filter((corner) => near(found, corner) !== 1), ...found.filter((point) => !near(wanted, point))];
}
