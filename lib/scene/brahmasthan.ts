import { between } from '@/lib/geometry/point';
import type { Polygon } from '@/lib/geometry/polygon';
import type { Shape } from '@/types/scene';

import { onScreen, type GridCanvas } from './canvas';
import { gridCaptions } from './captions';
import { keepClear, place, type Suits } from './label-layout';
import { placeWithLeader } from './leaders';
import { crossPath, fillsPath, type Area } from './paths';
import { holds, liesOver, regionOf, labelSpotsIn, type Region } from './regions';
import { COLOUR, MARK_RADIUS, shapesOf } from './styles';

const LABEL_GROUND = '#F8F0E2';
const QUIET = { fillOpacity: 0.15, strokeWidth: 1 };

/** Its outline, and a cross at its middle, which need not be the floor's centre. */
export function brahmasthanPath(corners: Polygon<'screen'>, cross: number, area: Area): string {
  return fillsPath([corners], area) + crossPath(between(corners[0], corners[2], 0.5), cross, area);
}

export function brahmasthanShapes({ grid, camera, area, forward, presentation, moving }: GridCanvas): Shape[] {
  const path = brahmasthanPath(onScreen(camera, grid.brahmasthan), MARK_RADIUS.cross, area);
  // While it is being marked the plan has its full colours, on which a quiet line would be lost.
  if (presentation && !forward.brahmasthan)
    return shapesOf({ brahmasthan: path }).map((shape) => ({ ...shape, ...QUIET }));
  return shapesOf({ brahmasthanCasing: !moving && path, brahmasthan: path });
}

/** Inside it and off the marked rooms, which it would seem to name; or else on a leader from its cross. */
export function placeBrahmasthanLabel({ grid, camera, layout, words }: GridCanvas, marked: Region[]): void {
  const corners = onScreen(camera, grid.brahmasthan);
  const region = regionOf(corners, layout.screen);
  if (!region) return;
  const cross = between(corners[0], corners[2], 0.5);
  keepClear(layout, cross, MARK_RADIUS.cross);
  const caption = gridCaptions(words).brahmasthan;
  const tag = { key: 'brahmasthan', caption, colour: COLOUR.brahmasthan, background: LABEL_GROUND };
  const isInside: Suits = (box) => holds(region, box);
  if (!place(layout, tag, labelSpotsIn(region), (box) => isInside(box) && !marked.some((room) => liesOver(room, box))))
    placeWithLeader(layout, tag, cross, { colour: COLOUR.brahmasthan, suits: isInside });
}
