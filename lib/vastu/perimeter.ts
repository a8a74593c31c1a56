import { runsByWedge } from '@/lib/geometry/fan';
import { pathLength } from '@/lib/geometry/path';
import { distance, type Point } from '@/lib/geometry/point';
import { edgeAt, signedArea, type Polygon } from '@/lib/geometry/polygon';
import type { Door } from '@/types/project';

import { doorMidpoint } from './door';
import { padaAt, padaFan, type Grid } from './grid';
import { PADA_CODES, type PadaCode } from './names';
import { wallsOf, type Wall, type WallSpan } from './walls';

/** The part of a wall that lies in one pada. */
export type Stretch = WallSpan & { pada: PadaCode; path: Point[] };

/** `pada` is that of its midpoint. */
export type DoorSpan = WallSpan & { door: Door; pada: PadaCode };

/** The boundary as the padas divide it. Walls and stretches run clockwise; a pada may have several, or none. */
export type Perimeter = { walls: Wall[]; stretches: Stretch[]; doors: DoorSpan[] };

function stretchesOf(walls: Wall[], grid: Grid): Stretch[] {
  const fan = padaFan(grid);
  return walls.flatMap((wall) => {
    let walked = 0;
    return runsByWedge(fan, wall.path).map(({ wedge, path }) => ({
      wall,
      pada: PADA_CODES[wedge],
      path,
      fromPx: walked,
      toPx: (walked += pathLength(path)),
    }));
  });
}

function doorSpans(points: Polygon, doors: Door[], walls: Wall[], grid: Grid): DoorSpan[] {
  const runsClockwise = signedArea(points) > 0;
  const wallFrom = new Map<Point, Wall>();
  for (const wall of walls) for (let i = 1; i < wall.path.length; i++) wallFrom.set(wall.path[i - 1], wall);
  return doors.map((door) => {
    const edge = edgeAt(points, door.edgeIndex);
    const [leftEnd, t0, t1] = runsClockwise ? [edge[0], door.t0, door.t1] : [edge[1], 1 - door.t1, 1 - door.t0];
    const wall = wallFrom.get(leftEnd) as Wall;
    const before = pathLength(wall.path.slice(0, wall.path.indexOf(leftEnd) + 1));
    const length = distance(edge[0], edge[1]);
    const pada = padaAt(grid, doorMidpoint(points, door));
    return { door, pada, wall, fromPx: before + t0 * length, toPx: before + t1 * length };
  });
}

/** Light enough for every frame of a drag. */
export function perimeterOf(points: Polygon, doors: Door[], grid: Grid): Perimeter {
  const walls = wallsOf(points, grid);
  return { walls, stretches: stretchesOf(walls, grid), doors: doorSpans(points, doors, walls, grid) };
}

/** The least and the most that a door must move to the right to lie in a stretch. A move left is negative. */
export function movesInto(stretch: WallSpan, door: WallSpan): { leastPx: number; mostPx: number } {
  return { leastPx: stretch.fromPx - door.fromPx, mostPx: stretch.toPx - door.toPx };
}
