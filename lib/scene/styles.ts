import { ACCENT, LIGHT } from '@/lib/theme/palette';
import { DIRECTIONS, type Direction } from '@/lib/vastu/names';
import type { Shape } from '@/types/scene';

export type Paint = Omit<Shape, 'key' | 'd'>;

/** Plans are white paper, so these hold in both themes. None of them means good or bad. */
export const COLOUR = {
  paper: LIGHT.card,
  ink: LIGHT.text,
  boundary: '#24594A',
  door: '#B8480A',
  exclusion: '#565C66',
  detail: '#8E2F7C',
  brahmasthan: '#7A5214',
  selected: LIGHT.info,
} as const;

/** As on a compass card: the four quarters share one tint and the four corners another, with clear zones between. */
export const ZONE_COLOURS = {
  quarter: { wash: '#5560D6', background: '#DADDF8', colour: '#343C9C' },
  corner: { wash: '#12A0A8', background: '#CDECEE', colour: '#0A6268' },
  between: { wash: '#9AA1AC', background: '#F1F2F4', colour: '#4A505A' },
} as const;

export type ZoneRank = keyof typeof ZONE_COLOURS;

export function rankOf(direction: Direction): ZoneRank {
  const index = DIRECTIONS.indexOf(direction);
  return index % 2 ? 'between' : index % 4 ? 'corner' : 'quarter';
}

/** Each layer's hue, at a depth that shows on a light or a dark page. */
export const LAYER_HUES = { directions: '#6B75DE', padas: ACCENT.sage, brahmasthan: '#A97B2E' } as const;

/** The two tones that the padas take in turn along the wall. */
const PADA_TONES = { dark: COLOUR.boundary, pale: '#CFE8DC' } as const;

/** The colours of a code or a number on its tile, on the plan and in every list. */
export type TilePaint = { colour: string; background: string };

export const TILES = {
  detail: { colour: COLOUR.paper, background: COLOUR.detail },
  wall: { colour: COLOUR.paper, background: COLOUR.boundary },
  door: { colour: COLOUR.paper, background: COLOUR.door },
  pada: { colour: PADA_TONES.dark, background: PADA_TONES.pale },
} satisfies Record<string, TilePaint>;

/** A pale line beneath a dark one keeps it visible on black walls and coloured rooms. */
const casing = (strokeWidth: number, strokeOpacity: number): Paint => ({
  stroke: COLOUR.paper,
  strokeWidth,
  strokeOpacity,
  strokeLinecap: 'round',
});

/** Zones are drawn as fans from the centre to the wall, whose overlaps cancel across a recess. */
const wash = (fill: string, fillOpacity: number): Paint => ({ fill, fillOpacity, fillRule: 'evenodd' });

const PAINT = {
  veil: wash(COLOUR.paper, 0.94),
  haze: { fill: COLOUR.paper, fillOpacity: 0.5 },
  quarters: wash(ZONE_COLOURS.quarter.wash, 0.27),
  corners: wash(ZONE_COLOURS.corner.wash, 0.27),
  quietZones: wash(ZONE_COLOURS.quarter.wash, 0.07),
  directionCasing: casing(2.25, 0.55),
  direction: { stroke: ZONE_COLOURS.quarter.colour, strokeWidth: 0.8, strokeOpacity: 0.65 },
  padaRay: { stroke: COLOUR.boundary, strokeWidth: 0.6, strokeOpacity: 0.45 },
  rectangle: { stroke: COLOUR.boundary, strokeWidth: 1, strokeDasharray: '4 3' },
  boundaryCasing: casing(4.5, 0.85),
  boundary: { stroke: COLOUR.boundary, strokeWidth: 2, strokeLinecap: 'round' },
  padaBand: { stroke: PADA_TONES.dark, strokeWidth: 5.5, strokeLinecap: 'round' },
  palePadas: { stroke: PADA_TONES.pale, strokeWidth: 3.5 },
  padaTick: { stroke: COLOUR.boundary, strokeWidth: 1.25 },
  doorCasing: { stroke: COLOUR.paper, strokeWidth: 9 },
  door: { stroke: COLOUR.door, strokeWidth: 6 },
  exclusion: { fill: COLOUR.paper, fillOpacity: 0.7, stroke: COLOUR.exclusion, strokeWidth: 1.25 },
  exclusionHatch: { stroke: COLOUR.exclusion, strokeWidth: 1, strokeOpacity: 0.6 },
  roomCasing: casing(3, 0.6),
  room: { stroke: COLOUR.detail, strokeWidth: 1.25, strokeLinecap: 'round' },
  pin: { fill: COLOUR.detail, stroke: COLOUR.paper, strokeWidth: 1.5 },
  brahmasthanCasing: casing(3.5, 0.8),
  brahmasthan: { fill: ACCENT.sand, fillOpacity: 0.4, stroke: COLOUR.brahmasthan, strokeWidth: 1.5 },
  centre: { fill: COLOUR.ink, stroke: COLOUR.paper, strokeWidth: 1.5 },
  compass: { fill: COLOUR.paper, stroke: LIGHT.border, strokeWidth: 1 },
  northArrow: { fill: COLOUR.ink, stroke: COLOUR.paper, strokeWidth: 0.75 },
  selectedWash: wash(COLOUR.selected, 0.24),
  selectedEdge: { stroke: COLOUR.selected, strokeWidth: 2, strokeLinecap: 'round' },
  stretchCasing: { stroke: COLOUR.paper, strokeWidth: 13 },
  stretch: { stroke: COLOUR.selected, strokeWidth: 10 },
  leftEnd: { fill: COLOUR.paper, stroke: COLOUR.selected, strokeWidth: 2.5 },
  moveCasing: casing(4.5, 0.9),
  move: { stroke: COLOUR.door, strokeWidth: 1.75, strokeLinecap: 'round' },
  movedDoor: { fill: COLOUR.paper, stroke: COLOUR.door, strokeWidth: 1.75 },
} satisfies Record<string, Paint>;

export const LEADER: Paint = { strokeWidth: 1, strokeLinecap: 'round' };

export const MARK_RADIUS = { centre: 3.5, cross: 6, pin: 5, leftEnd: 4.5 } as const;

/** One shape for each named path that is not empty, in the order given and painted as its name says. */
export function shapesOf(paths: Partial<Record<keyof typeof PAINT, string | false>>): Shape[] {
  const keys = Object.keys(paths) as (keyof typeof PAINT)[];
  return keys.flatMap((key) => {
    const d = paths[key];
    return d ? [{ key, d, ...PAINT[key] }] : [];
  });
}
