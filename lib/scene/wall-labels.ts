import { turnedBy } from '@/lib/geometry/angle';
import { centreOf, growBox } from '@/lib/geometry/box';
import { distance, reversed } from '@/lib/geometry/point';
import { distanceToSegment, segmentsAlong, type Segment } from '@/lib/geometry/segment';
import { numberCaption } from '@/lib/text/caption';
import type { Wall } from '@/lib/vastu/walls';

import { onScreen, type GridCanvas } from './canvas';
import { beside, clearOf, place, type Suits } from './label-layout';
import { placeWithLeader } from './leaders';
import { COLOUR, TILES } from './styles';
import { seenPath } from './wall-spots';

/** Clears the bold line of a highlighted stretch. */
const WALL_GAP = 8;
/** Every other wall must be this many times as far from the label as its own. */
const PLAINLY_NEARER = 1.4;
const ALONG = [0.5, 0.35, 0.65, 0.2, 0.8, 0.1, 0.9];

/** Plainly by its own wall or else on a leader to it, and by preference inside, where no pada's code stands. */
function placeWallNumber({ camera, walls, layout }: GridCanvas, wall: Wall): void {
  const path = onScreen(camera, wall.path);
  const seen = seenPath(path, layout.screen);
  if (!seen) return;
  const caption = numberCaption(wall.number);
  const tag = { key: `wall-${wall.number}`, caption, ...TILES.wall };
  const isOffWalls = clearOf(walls, WALL_GAP - 1);
  const ownEdges = segmentsAlong(path);
  const isByOwnWall: Suits = (box) => {
    const centre = centreOf(box);
    const limit = PLAINLY_NEARER * Math.min(...ownEdges.map((edge) => distanceToSegment(edge, centre)));
    const isOwn = (edge: Segment<'screen'>): boolean =>
      edge.every((end) => path.some((point) => distance(point, end) === 0));
    return !walls.someNear(growBox(box, limit), (edge) => distanceToSegment(edge, centre) < limit && !isOwn(edge));
  };
  const spots = ALONG.map((fraction) => {
    const { at, outwards } = seen.spotAt(fraction);
    return beside(at, reversed(outwards), WALL_GAP, caption);
  });
  if (place(layout, tag, spots, (box) => isOffWalls(box) && isByOwnWall(box))) return;
  const { at, outwardAngle } = seen.spotAt(0.5);
  const towards = [turnedBy(outwardAngle, 180), outwardAngle];
  placeWithLeader(layout, tag, at, { towards, colour: COLOUR.boundary, walls, suits: isOffWalls });
}

/** The longest walls first. */
export function placeWallNumbers(canvas: GridCanvas, walls: Wall[]): void {
  for (const wall of [...walls].sort((a, b) => b.lengthPx - a.lengthPx)) placeWallNumber(canvas, wall);
}
