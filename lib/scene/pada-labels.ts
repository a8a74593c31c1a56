import { turnedBy } from '@/lib/geometry/angle';
import { centreOf, centresIn } from '@/lib/geometry/box';
import { pathLength } from '@/lib/geometry/path';
import { distance, reversed } from '@/lib/geometry/point';
import { containsPoint } from '@/lib/geometry/polygon';
import { PADA_CODES, type PadaCode } from '@/lib/vastu/names';

import { onScreen, type GridCanvas } from './canvas';
import { gridCaptions } from './captions';
import { beside, clearOf, place, type Suits, type Tag } from './label-layout';
import { placeWithLeader } from './leaders';
import { COLOUR } from './styles';
import { seenPath, type SeenPath } from './wall-spots';
import { wedgeSpots } from './wedge-spots';

/** From the middle of the wall's line. */
const WALL_GAP = 5.5;
const ALONG = [0.5, 0.35, 0.65, 0.2, 0.8];
/** A ragged wall gives a pada many short stretches, all as crowded as these. */
const STRETCHES_TRIED = 3;
/** From this length of wall to a pada, there is room for the devatas' names. */
const NAMES_FROM = 90;
/** A longer leader would clutter the rooms. */
const LEADER_OVER_FLOOR = 14;
/** A further stretch repeats its pada's code if it is this long, and this far from the first. */
const REPEAT = { length: 24, apart: 56 };
/** More codes crowd each other, and the search for their places would fill a drag's frame. */
const MOST_WHILE_MOVING = 6;

type WallSide = 'inside' | 'outside';

/** A pada's labels, the fullest first, and what shows of its stretches, the longest first. */
type Wanted = { code: PadaCode; tags: Tag[]; seen: SeenPath[]; leader: string };

function wanted(canvas: GridCanvas, code: PadaCode, named: boolean, fill?: string): Wanted {
  const { rim, layout, words } = canvas;
  const captions = gridCaptions(words).padas[code];
  const choices = fill ? [captions.boldNamed, captions.bold] : [captions.named, captions.bare];
  const paint = { colour: fill ? COLOUR.paper : COLOUR.boundary, background: fill ?? COLOUR.paper };
  return {
    code,
    tags: choices.slice(named ? 0 : 1).map((caption) => ({ key: `pada-${code}`, caption, ...paint })),
    seen: rim.runs
      .filter(({ pada }) => pada === code)
      .flatMap(({ path }) => seenPath(path, layout.screen) ?? [])
      .sort((a, b) => b.length - a.length),
    leader: fill ?? COLOUR.boundary,
  };
}

/** Touching its own stretch and no other wall. */
function placeByWall({ rim, layout }: GridCanvas, tag: Tag, seen: SeenPath, side: WallSide): boolean {
  const isOffWalls = clearOf(rim.walls, WALL_GAP - 2);
  return ALONG.some((fraction) => {
    const { at, outwards } = seen.spotAt(fraction);
    const way = side === 'inside' ? reversed(outwards) : outwards;
    return place(layout, tag, [beside(at, way, WALL_GAP, tag.caption)], isOffWalls);
  });
}

function placeAtWall(canvas: GridCanvas, { tags, seen }: Wanted, side: WallSide): boolean {
  return tags.some((tag) => seen.slice(0, STRETCHES_TRIED).some((stretch) => placeByWall(canvas, tag, stretch, side)));
}

function placeOnLeader(
  { rim, layout }: GridCanvas,
  { tags, seen, leader }: Wanted,
  side: WallSide,
  longest?: number,
): boolean {
  const isOffWalls = clearOf(rim.walls, WALL_GAP - 2);
  const suits: Suits = (box) => isOffWalls(box) && containsPoint(rim.outline, centreOf(box)) === (side === 'inside');
  return seen.slice(0, STRETCHES_TRIED).some((stretch) => {
    const { at, outwardAngle } = stretch.spotAt(0.5);
    const leading = {
      towards: [turnedBy(outwardAngle, side === 'inside' ? 180 : 0)],
      colour: leader,
      walls: rim.walls,
      longest,
      suits,
    };
    return placeWithLeader(layout, tags[tags.length - 1], at, leading);
  });
}

/** For a pada whose wall is out of view. */
function placeInWedge({ grid, camera, centre, rim, layout }: GridCanvas, { code, tags }: Wanted): boolean {
  const pada = PADA_CODES.indexOf(code);
  const [start, end] = onScreen(camera, [grid.marks[pada], grid.marks[(pada + 1) % PADA_CODES.length]]);
  const tag = tags[tags.length - 1];
  const spots = wedgeSpots(centre, start, end, centresIn(layout.screen, tag.caption));
  return place(layout, tag, spots, (box) => containsPoint(rim.outline, centreOf(box)));
}

/** Each way is tried for all the padas before the next is for any. Gives those that are left. */
function placeAll(canvas: GridCanvas, padas: Wanted[]): Wanted[] {
  const { wholePage } = canvas;
  const ways: ((pada: Wanted) => boolean)[] = [
    (pada) => !wholePage && placeAtWall(canvas, pada, 'outside'),
    (pada) => !wholePage && placeOnLeader(canvas, pada, 'outside'),
    (pada) => placeAtWall(canvas, pada, 'inside'),
    (pada) => placeOnLeader(canvas, pada, 'inside', LEADER_OVER_FLOOR),
    (pada) => !pada.seen.length && placeInWedge(canvas, pada),
  ];
  return ways.reduce((rest, way) => rest.filter((pada) => !way(pada)), padas);
}

function repeatCode(canvas: GridCanvas, { tags, seen }: Wanted): void {
  const tag = tags[tags.length - 1];
  seen.forEach((stretch, i) => {
    const { at } = stretch.spotAt(0.5);
    const isNear = canvas.layout.labels.some(
      ({ key, box }) => key.startsWith(tag.key) && distance(centreOf(box), at) < REPEAT.apart,
    );
    if (stretch.length >= REPEAT.length && !isNear)
      placeByWall(canvas, { ...tag, key: `${tag.key}-${i}` }, stretch, 'outside');
  });
}

function hasRoomForNames({ rim, forward, moving }: GridCanvas): boolean {
  return forward.padas && !moving && pathLength([...rim.outline, rim.outline[0]]) >= NAMES_FROM * PADA_CODES.length;
}

/** The highlighted pada, then those with doors, each with its colour. */
function stressedPadas({ perimeter, layers, presentation }: GridCanvas): Map<PadaCode, string> {
  const fills = new Map<PadaCode, string>();
  if (presentation?.highlight?.kind === 'pada') fills.set(presentation.highlight.code, COLOUR.selected);
  if (layers.padas) for (const { pada } of perimeter.doors) if (!fills.has(pada)) fills.set(pada, COLOUR.door);
  return fills;
}

/** Where there is no room by the wall, these alone may stand on a long leader over the floor. */
export function placeStressedCodes(canvas: GridCanvas): void {
  const named = hasRoomForNames(canvas);
  const stressed = [...stressedPadas(canvas)].slice(0, canvas.moving ? MOST_WHILE_MOVING : undefined);
  const padas = stressed.map(([code, fill]) => wanted(canvas, code, named, fill));
  for (const pada of placeAll(canvas, padas)) placeOnLeader(canvas, pada, 'inside');
}

/** As many as fit. */
export function placeOtherCodes(canvas: GridCanvas): void {
  const named = hasRoomForNames(canvas);
  const stressed = stressedPadas(canvas);
  const padas = PADA_CODES.map((code) => wanted(canvas, code, named, stressed.get(code)));
  placeAll(
    canvas,
    padas.filter(({ code }) => !stressed.has(code)),
  );
  for (const pada of padas) if (pada.seen.length > 1) repeatCode(canvas, pada);
}
