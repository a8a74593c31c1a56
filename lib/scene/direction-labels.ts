import { imageAngle } from '@/lib/geometry/angle';
import { boxContains, centreOf, centresIn } from '@/lib/geometry/box';
import { toPlan } from '@/lib/geometry/camera';
import { between, distance, moved, type ScreenPoint } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';
import { directionAt } from '@/lib/vastu/grid';
import { DIRECTIONS } from '@/lib/vastu/names';

import { onScreen, type GridCanvas } from './canvas';
import { gridCaptions } from './captions';
import { beside, clearOf, place, type Suits, type Tag } from './label-layout';
import { placeWithLeader } from './leaders';
import { rayWithin, wayOf } from './rays';
import { COLOUR, rankOf, ZONE_COLOURS } from './styles';
import { wedgeSpots } from './wedge-spots';

/** The quarters come first, then the corners, so that they are the last to lose their room. */
export const QUARTERS = [0, 4, 8, 12];
export const ALL_DIRECTIONS = [...QUARTERS, 2, 6, 10, 14, 1, 3, 5, 7, 9, 11, 13, 15];

const WALL_GAP = 5;
/** Clears a row of pada codes. */
const GAP_PAST_CODES = 27;
/** A crowded label moves outwards by these px, and sideways by these fractions of its own direction. */
const STEPS = [0, 3, 7, 12, 18, 26, 36, 48];
const NUDGES = [0, 0.15, -0.15, 0.3, -0.3];

function tagOf({ words, presentation }: GridCanvas, direction: number): Tag {
  const code = DIRECTIONS[direction];
  const highlight = presentation?.highlight;
  const { colour, background } = ZONE_COLOURS[rankOf(code)];
  const isPicked = highlight?.kind === 'direction' && highlight.code === code;
  return {
    key: `direction-${code}`,
    caption: gridCaptions(words).directions[direction],
    colour: isPicked ? COLOUR.paper : colour,
    background: isPicked ? COLOUR.selected : direction % 2 ? COLOUR.paper : background,
  };
}

/** Where a ray last leaves the rim or, if it passes out through a recess, the hull. */
function exitAlong({ grid, camera, centre, rim }: GridCanvas, way: ScreenPoint): ScreenPoint {
  const last = rayWithin(rim.outline, centre, way).pop() ?? rayWithin(onScreen(camera, grid.hull), centre, way).pop();
  return last?.[1] ?? centre;
}

function placeOutside(canvas: GridCanvas, direction: number, tag: Tag): boolean {
  const { grid, rim, layout, forward, moving } = canvas;
  const gap = forward.padas && !moving ? GAP_PAST_CODES : WALL_GAP;
  const isOffWalls = clearOf(rim.walls, gap - 1);
  return NUDGES.some((nudge) => {
    const way = wayOf(grid, direction + nudge);
    const exit = exitAlong(canvas, way);
    const spots = STEPS.map((step) => beside(exit, way, gap + step, tag.caption));
    return place(layout, tag, spots, isOffWalls);
  });
}

function placeInside(canvas: GridCanvas, direction: number, tag: Tag): boolean {
  const { grid, centre, rim, layout } = canvas;
  const reach = distance(centre, exitAlong(canvas, wayOf(grid, direction)));
  const edge = (half: number): ScreenPoint => moved(centre, wayOf(grid, direction + half), reach);
  const spots = wedgeSpots(centre, edge(-0.5), edge(0.5), centresIn(layout.screen, tag.caption));
  const isOffWalls = clearOf(rim.walls, WALL_GAP - 1);
  return place(layout, tag, spots, (box) => isOffWalls(box) && containsPoint(rim.outline, centreOf(box)));
}

function placeOnLeader(canvas: GridCanvas, direction: number, tag: Tag): void {
  const { grid, camera, centre, layout } = canvas;
  const rim = exitAlong(canvas, wayOf(grid, direction));
  const suits: Suits = (box) => directionAt(grid, toPlan(camera, centreOf(box))) === DIRECTIONS[direction];
  const leading = { colour: COLOUR.ink, towards: [imageAngle(centre, rim)], suits };
  if (boxContains(layout.screen, rim)) placeWithLeader(layout, tag, between(centre, rim, 0.9), leading);
}

/** Each goes just outside the wall or, where that is taken or out of view, into its own zone, or else on a leader. */
export function placeDirectionLabels(canvas: GridCanvas, directions: number[]): void {
  const homeless = directions.filter((direction) => {
    const tag = tagOf(canvas, direction);
    return !placeOutside(canvas, direction, tag) && !placeInside(canvas, direction, tag);
  });
  if (!canvas.moving) for (const direction of homeless) placeOnLeader(canvas, direction, tagOf(canvas, direction));
}
