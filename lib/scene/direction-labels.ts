import { centresIn } from '@/lib/geometry/box';
import { distance, moved } from '@/lib/geometry/point';
import { DIRECTIONS, SIDES } from '@/lib/vastu/names';

import { coversBand } from './band';
import { labelSpot, wayOf } from './compass-rose';
import { place, type LabelStyle } from './label-layout';
import type { GridStage } from './stage';
import { COLOUR } from './styles';
import { wedgeSpots } from './wedge-spots';

/** The four quarters come first, then the corners, so that they are the last to lose their room. */
const BY_RANK = [0, 4, 8, 12, 2, 6, 10, 14, 1, 3, 5, 7, 9, 11, 13, 15];
/** A crowded label first slides sideways by these fractions of its own direction, then outwards by these px. */
const NUDGES = [0.12, -0.12, 0.25, -0.25];
const STEPS_OUTWARDS = [6, 12, 20, 28, 40];

export const DIRECTION_STYLE: LabelStyle = { bold: true, colour: COLOUR.direction, background: COLOUR.paper };

/** Each goes outside the band or, where that is out of view, into its own wedge. */
export function placeDirectionLabels(stage: GridStage, northIsPlaced: boolean): void {
  const { rose, centre, band, layers, captions, layout, moving } = stage;
  for (const direction of BY_RANK.slice(northIsPlaced ? 1 : 0, moving ? SIDES.length : undefined)) {
    const caption = captions.directions[direction];
    const key = `direction-${DIRECTIONS[direction]}`;
    const style = { ...DIRECTION_STYLE, bold: direction % 2 === 0 };
    const room = centresIn(layout.screen, caption);
    const usual = labelSpot(rose, direction, caption);
    const way = wayOf(rose, direction);
    if (place(layout, key, caption, style, [usual])) continue;
    const nudged = NUDGES.map((nudge) => labelSpot(rose, direction + nudge, caption));
    const further = STEPS_OUTWARDS.map((step) => moved(usual, way, step));
    if (place(layout, key, caption, style, [...nudged, ...further])) continue;
    const reach = distance(centre, usual);
    const [start, end] = [-0.5, 0.5].map((half) => moved(centre, wayOf(rose, direction + half), reach));
    const spots = wedgeSpots(centre, start, end, room).filter(
      (spot) => !layers.padas || !coversBand(band, spot, caption),
    );
    place(layout, key, caption, style, spots);
  }
}
