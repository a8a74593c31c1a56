import { boundingBox, boxesMeet, centreOf, growBox } from '@/lib/geometry/box';
import { centroidOf } from '@/lib/geometry/centroid';
import { chordsOf } from '@/lib/geometry/chords';
import { clipPolygon, meetsBox } from '@/lib/geometry/clip';
import { between, distance, type ScreenPoint } from '@/lib/geometry/point';
import { containsPoint, edgesOf, signedArea, type Polygon } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import { CAPTION_PADDING } from '@/lib/text/caption';

import type { Area } from './paths';

/** What shows of a room, an exclusion or the Brahmasthan. */
export type Region = { outline: Polygon<'screen'>; edges: Segment<'screen'>[]; bounds: Area; size: number };

/** A label's padding may hang over its region's line. */
const OVERHANG = CAPTION_PADDING;
const SHIFTS = [0, -0.15, 0.15, -0.3, 0.3];
const SHIFTED = SHIFTS.flatMap((x) => SHIFTS.map((y) => ({ x, y }))).sort(
  (a, b) => Math.hypot(1.1 * a.x, a.y) - Math.hypot(1.1 * b.x, b.y),
);

export function regionOf(polygon: Polygon<'screen'>, screen: Area): Region | null {
  const outline = clipPolygon(polygon, screen);
  const size = Math.abs(signedArea(outline));
  return size > 0 ? { outline, edges: edgesOf(outline), bounds: boundingBox(outline), size } : null;
}

/** For a region that bends round its own middle, that of its widest part there. */
export function middleOf({ outline }: Region): ScreenPoint {
  const centroid = centroidOf([outline]);
  if (containsPoint(outline, centroid)) return centroid;
  const chords = chordsOf(outline, centroid, { x: 1, y: 0 }).sort((a, b) => distance(...b) - distance(...a));
  return chords.length ? between(...chords[0], 0.5) : centroid;
}

/** Places for a label, from the middle outwards. */
export function labelSpotsIn(region: Region): ScreenPoint[] {
  const { x, y } = middleOf(region);
  return SHIFTED.map((shift) => ({ x: x + shift.x * region.bounds.width, y: y + shift.y * region.bounds.height }));
}

const crossesEdge = ({ edges }: Region, box: Area): boolean => {
  const letters = growBox(box, -OVERHANG);
  return edges.some((edge) => meetsBox(edge, letters));
};

export function holds(region: Region, box: Area): boolean {
  return containsPoint(region.outline, centreOf(box)) && !crossesEdge(region, box);
}

export function liesOver(region: Region, box: Area): boolean {
  return boxesMeet(region.bounds, box) && (containsPoint(region.outline, centreOf(box)) || crossesEdge(region, box));
}
