import { centreOf } from '@/lib/geometry/box';
import { reversed } from '@/lib/geometry/point';
import { distanceToSegment, segmentsAlong } from '@/lib/geometry/segment';
import { numberCaption } from '@/lib/text/caption';
import type { Wall } from '@/lib/vastu/walls';

import { onScreen, type GridCanvas } from './canvas';
import { beside, clearOf, place, placeWithLeader, type Suits } from './label-layout';
import { COLOUR } from './styles';
import { seenPath } from './wall-spots';

/** Clears the bold line of a highlighted stretch. */
const WALL_GAP = 8;
/** Every other wall must be this many times as far from the label as its own. */
const PLAINLY_NEARER = 1.4;
const ALONG = [0.5, 0.35, 0.65, 0.2, 0.8, 0.1, 0.9];

/** Plainly by its own wall or else on a leader to it, and by preference inside, where no pada's code stands. */
function placeWallNumber({ camera, edges, layout }: GridCanvas, wall: Wall): void {
  const path = onScreen(camera, wall.path);
  const seen = seenPath(path, layout.screen);
  if (!seen) return;
  const caption = numberCaption(wall.number);
  const tag = { key: `wall-${wall.number}`, caption, colour: COLOUR.paper, background: COLOUR.boundary };
  const isOffWalls = clearOf(edges, WALL_GAP - 1);
  const isByOwnWall: Suits = (box) => {
    const centre = centreOf(box);
    const own = segmentsAlong(path).map((edge) => distanceToSegment(edge, centre));
    const limit = PLAINLY_NEARER * Math.min(...own);
    const nearCount = edges.filter((edge) => distanceToSegment(edge, centre) < limit).length;
    return nearCount <= own.filter((gap) => gap < limit).length;
  };
  const spots = ALONG.map((fraction) => {
    const { at, outwards } = seen.spotAt(fraction);
    return beside(at, reversed(outwards), WALL_GAP, caption);
  });
  if (place(layout, tag, spots, (box) => isOffWalls(box) && isByOwnWall(box))) return;
  const { at, outwardAngle } = seen.spotAt(0.5);
  const leader = { towards: outwardAngle + 180, colour: COLOUR.boundary, walls: edges, suits: isOffWalls };
  placeWithLeader(layout, tag, at, leader);
}

/** The longest walls first. */
export function placeWallNumbers(canvas: GridCanvas, walls: Wall[]): void {
  for (const wall of [...walls].sort((a, b) => b.lengthPx - a.lengthPx)) placeWallNumber(canvas, wall);
}
