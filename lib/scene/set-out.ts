import { toScreen } from '@/lib/geometry/camera';
import { pathBetween } from '@/lib/geometry/path';
import { heading, leftOf, moved, type ScreenPoint } from '@/lib/geometry/point';
import { segmentsAlong, type Segment } from '@/lib/geometry/segment';
import type { DoorSpan, Stretch } from '@/lib/vastu/perimeter';
import type { Wall } from '@/lib/vastu/walls';
import type { Shape } from '@/types/scene';

import { onScreen, type GridCanvas } from './canvas';
import { addLines, keepClear } from './label-layout';
import { discsPath, fillsPath, linesPath } from './paths';
import type { SetOut } from './scene-input';
import { MARK_RADIUS, shapesOf } from './styles';

/** How far inside the wall a door's new place is drawn, so that it covers neither the stretch nor the door. */
const INSET = 12;
const DOOR_HALF_WIDTH = 3;
const BARB = 4;

export const wallsSetOut = (setOut: SetOut[]): Wall[] => [...new Set(setOut.map(({ stretch }) => stretch.wall))];

export function stretchShapes({ camera, area }: GridCanvas, setOut: SetOut[]): Shape[] {
  const lines = setOut.flatMap(({ stretch }) => segmentsAlong(onScreen(camera, stretch.path)));
  const stretch = linesPath(lines, area);
  return shapesOf({ stretchCasing: stretch, stretch });
}

/** The door in the middle of the stretch, and an arrow that leads there from where it is. */
function moveOf(
  { camera }: GridCanvas,
  stretch: Stretch,
  door: DoorSpan,
): { place: ScreenPoint[]; arrow: Segment<'screen'>[] } {
  const { path, lengthPx } = door.wall;
  const inside = (px: number, depth: number): ScreenPoint => {
    const [at, next] = onScreen(camera, pathBetween(path, Math.min(px, lengthPx * (1 - 1e-6)), lengthPx));
    return moved(at, leftOf(heading(at, next)), -depth);
  };
  const half = (door.toPx - door.fromPx) / 2;
  const [from, to] = [door.fromPx + half, (stretch.fromPx + stretch.toPx) / 2];
  const place = [to - half, to + half].flatMap((px, end) =>
    (end ? [1, -1] : [-1, 1]).map((side) => inside(px, INSET + side * DOOR_HALF_WIDTH)),
  );
  if ((Math.abs(to - from) - half) * camera.zoom < 2 * BARB) return { place, arrow: [] };
  const [foot, tail] = [inside(from, 0), inside(from, INSET)];
  const end = inside(to - Math.sign(to - from) * half, INSET);
  const way = heading(tail, end);
  const tip = moved(end, way, -2);
  const barb = (side: number): ScreenPoint => moved(moved(tip, way, -BARB), leftOf(way), side * BARB);
  return { place, arrow: [...segmentsAlong([foot, tail, tip]), ...segmentsAlong([barb(1), tip, barb(-1)])] };
}

/** The left end that each stretch is measured from, and where each door would go. Labels then keep off them. */
export function measureShapes(canvas: GridCanvas, setOut: SetOut[]): Shape[] {
  const { camera, layout, area } = canvas;
  const leftEnds = wallsSetOut(setOut).map(({ path }) => toScreen(camera, path[0]));
  const moves = setOut.flatMap(({ stretch, movable }) => movable.map((door) => moveOf(canvas, stretch, door)));
  const places = moves.map(({ place }) => place);
  const arrows = moves.flatMap(({ arrow }) => arrow);
  for (const end of leftEnds) keepClear(layout, end, MARK_RADIUS.leftEnd);
  addLines(layout.lines, [...arrows, ...places.flatMap((place) => segmentsAlong(place))]);
  const move = linesPath(arrows, area);
  return shapesOf({
    leftEnd: discsPath(leftEnds, MARK_RADIUS.leftEnd, area),
    moveCasing: move,
    move,
    movedDoor: fillsPath(places, area),
  });
}
