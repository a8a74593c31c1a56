import { ACCENT, LIGHT } from '@/lib/theme/palette';
import type { Side } from '@/lib/vastu/names';
import type { Shape } from '@/types/scene';

export type Paint = Omit<Shape, 'key' | 'd'>;

/** Plans are white paper, so these hold in both themes. None of them means good or bad. */
export const COLOUR = {
  paper: LIGHT.card,
  ink: LIGHT.text,
  boundary: '#2C6650',
  door: '#B8480A',
  exclusion: '#565C66',
  detail: '#8A3A86',
  direction: '#484C9A',
  pada: '#3A4048',
  brahmasthan: '#7A5214',
  selected: LIGHT.info,
} as const;

/** Each side's two tints, which its padas take in turn. */
export const SIDE_TINTS: Record<Side, [string, string]> = {
  N: ['#E4EDF9', '#D1E0F4'],
  E: ['#E3F2EA', '#CDE7DA'],
  S: ['#FBEFDA', '#F4E1BE'],
  W: ['#EEEAF8', '#DFD9F1'],
};

/** A pale line beneath a dark one keeps it visible on black walls and coloured rooms. */
const casing = (strokeWidth: number, strokeOpacity: number): Paint => ({
  stroke: COLOUR.paper,
  strokeWidth,
  strokeOpacity,
  strokeLinecap: 'round',
});

const PAINT = {
  veil: { fill: COLOUR.paper, fillOpacity: 0.82, fillRule: 'evenodd' },
  boundaryCasing: casing(4.5, 0.85),
  boundary: { stroke: COLOUR.boundary, strokeWidth: 2.25, strokeLinecap: 'round' },
  doorCasing: { stroke: COLOUR.paper, strokeWidth: 8 },
  door: { stroke: COLOUR.door, strokeWidth: 5 },
  exclusionWash: { fill: COLOUR.paper, fillOpacity: 0.6 },
  exclusionHatch: { stroke: COLOUR.exclusion, strokeWidth: 1, strokeOpacity: 0.75 },
  exclusion: { stroke: COLOUR.exclusion, strokeWidth: 1.5, strokeLinecap: 'round' },
  roomWash: { fill: COLOUR.detail, fillOpacity: 0.1 },
  room: { stroke: COLOUR.detail, strokeWidth: 1.5, strokeLinecap: 'round' },
  pin: { fill: COLOUR.detail, stroke: COLOUR.paper, strokeWidth: 1.5 },
  rayCasing: casing(2.5, 0.4),
  direction: { stroke: COLOUR.direction, strokeWidth: 1.1, strokeOpacity: 0.85 },
  padaRay: { stroke: COLOUR.pada, strokeWidth: 0.6, strokeOpacity: 0.55 },
  boldRayCasing: casing(3, 0.6),
  boldDirection: { stroke: COLOUR.direction, strokeWidth: 1.6 },
  boldPadaRay: { stroke: COLOUR.pada, strokeWidth: 0.9, strokeOpacity: 0.8 },
  rectangle: { stroke: COLOUR.pada, strokeWidth: 1, strokeLinecap: 'round' },
  bandEdge: { stroke: COLOUR.pada, strokeWidth: 0.75, strokeOpacity: 0.3 },
  doorCell: { fill: COLOUR.door },
  brahmasthanWash: { fill: ACCENT.sand, fillOpacity: 0.45 },
  brahmasthanCasing: casing(3.5, 0.85),
  brahmasthan: { stroke: COLOUR.brahmasthan, strokeWidth: 1.5, strokeLinecap: 'round' },
  centre: { fill: COLOUR.ink, stroke: COLOUR.paper, strokeWidth: 1.5 },
  compass: { fill: COLOUR.paper, stroke: LIGHT.border, strokeWidth: 1 },
  northArrow: { fill: COLOUR.ink },
  selectedWash: { fill: COLOUR.selected, fillOpacity: 0.2 },
  selectedCell: { fill: COLOUR.selected },
  selectedEdge: { stroke: COLOUR.selected, strokeWidth: 1.25 },
  tapeCasing: casing(4.5, 1),
  tape: { stroke: COLOUR.selected, strokeWidth: 2.25, strokeDasharray: '3 2.5' },
  stretchCasing: { stroke: COLOUR.paper, strokeWidth: 11.5 },
  stretch: { stroke: COLOUR.selected, strokeWidth: 8.5 },
  corner: { fill: COLOUR.paper, stroke: COLOUR.selected, strokeWidth: 2.5 },
  doorLeader: { stroke: COLOUR.door, strokeWidth: 1 },
  selectedLeader: { stroke: COLOUR.selected, strokeWidth: 1 },
} satisfies Record<string, Paint>;

export const MARK_RADIUS = { centre: 4, cross: 7, pin: 5, corner: 5 } as const;

/** One shape for each named path that is not empty, in the order given and painted as its name says. */
export function shapesOf(paths: Partial<Record<keyof typeof PAINT, string>>): Shape[] {
  const keys = Object.keys(paths) as (keyof typeof PAINT)[];
  return keys.flatMap((key) => (paths[key] ? [{ key, d: paths[key], ...PAINT[key] }] : []));
}
