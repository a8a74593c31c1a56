import { boundingBox, boxContains, type Box } from '@/lib/geometry/box';
import { chordsOf } from '@/lib/geometry/chords';
import { clipPolygon, clipSegment } from '@/lib/geometry/clip';
import type { ScreenPoint } from '@/lib/geometry/point';
import { clockwise, type Polygon } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';

// SVG path data. Each builder leaves out what lies beyond `area`, so that a deep zoom makes no giant path.

export type Area = Box<'screen'>;

const HATCH_PITCH = 8;
const HATCH_WAY: ScreenPoint = { x: Math.SQRT1_2, y: -Math.SQRT1_2 };

const xy = ({ x, y }: ScreenPoint): string => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export function linesPath(segments: readonly Segment<'screen'>[], area: Area): string {
  let d = '';
  let pen: ScreenPoint | null = null;
  for (let i = 0; i < segments.length; i++) {
    const seen = clipSegment(segments[i], area);
    if (!seen) continue;
    d += seen[0] === pen ? `L${xy(seen[1])}` : `M${xy(seen[0])}L${xy(seen[1])}`;
    pen = seen[1];
  }
  return d;
}

/** All are wound alike, so that where two overlap they do not cancel. */
export function fillsPath(polygons: readonly Polygon<'screen'>[], area: Area): string {
  let d = '';
  for (const polygon of polygons) {
    const seen = clipPolygon(polygon, area);
    if (seen.length > 2) d += `M${clockwise(seen).map(xy).join('L')}Z`;
  }
  return d;
}

export function discsPath(centres: readonly ScreenPoint[], radius: number, area: Area): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return centres
    .filter((centre) => boxContains(area, centre))
    .map((centre) => `M${xy(centre)}m${-radius} 0${half} ${2 * radius} 0${half} ${-2 * radius} 0Z`)
    .join('');
}

export function crossPath(centre: ScreenPoint, radius: number, area: Area): string {
  if (!boxContains(area, centre)) return '';
  return `M${xy(centre)}m${-radius} 0h${2 * radius}m${-radius} ${-radius}v${2 * radius}`;
}

/** Diagonal lines, one of which passes through `anchor`, so that they move with the plan. */
export function hatchPath(polygons: readonly Polygon<'screen'>[], anchor: ScreenPoint, area: Area): string {
  const phase = anchor.x + anchor.y;
  const lines: Segment<'screen'>[] = [];
  for (const polygon of polygons) {
    const seen = clipPolygon(polygon, area);
    if (seen.length < 3) continue;
    const { x, y, width, height } = boundingBox(seen);
    const first = phase + Math.ceil((x + y - phase) / HATCH_PITCH) * HATCH_PITCH;
    for (let sum = first; sum < x + y + width + height; sum += HATCH_PITCH) {
      lines.push(...chordsOf(seen, { x: sum, y: 0 }, HATCH_WAY));
    }
  }
  return linesPath(lines, area);
}
