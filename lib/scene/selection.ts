import { reachOf } from '@/lib/geometry/box';
import { toScreen } from '@/lib/geometry/camera';
import { distance, heading, leftOf, moved, type Point } from '@/lib/geometry/point';
import { segmentsAlong } from '@/lib/geometry/segment';
import { PADA_CODES } from '@/lib/vastu/names';
import { perimeterOf, type Stretch } from '@/lib/vastu/perimeter';
import type { Wall } from '@/lib/vastu/walls';
import type { Shape } from '@/types/scene';

import { cellsFrom } from './band';
import { beside, keepClear, place, type LabelStyle } from './label-layout';
import { discsPath, fillsPath, linesPath } from './paths';
import { marksOf, onScreen, type GridStage } from './stage';
import { COLOUR, MARK_RADIUS, shapesOf } from './styles';
import { captionOf } from '@/lib/text/text-size';

const WALL_NUMBER: LabelStyle = { bold: true, colour: COLOUR.paper, background: COLOUR.selected };
const CORNER_ROOM = MARK_RADIUS.corner + 2.5;

/** The way that a tape goes along the wall, from its corner to the start of the stretch. */
function tapeOf({ wall, fromPx, path }: Stretch): Point[] {
  let walked = 0;
  const passed = wall.path.filter((point, i) => (walked += i && distance(wall.path[i - 1], point)) <= fromPx);
  return [...passed, path[0]];
}

/** Beside the corner's mark and by its own wall, outside the boundary where the band leaves room. */
function placeWallNumber({ camera, layout }: GridStage, { number, path }: Wall): void {
  const caption = captionOf(String(number));
  const corner = toScreen(camera, path[0]);
  const along = heading(corner, toScreen(camera, path[1]));
  const outwards = leftOf(along);
  const gap = reachOf(caption, outwards) + CORNER_ROOM;
  const spots = [0, reachOf(caption, along) + CORNER_ROOM].flatMap((on) =>
    [gap, -gap].map((across) => moved(moved(corner, along, on), outwards, across)),
  );
  place(layout, `wall-${number}`, caption, WALL_NUMBER, [...spots, ...beside(corner, CORNER_ROOM, caption)]);
}

/** `wedge` goes beneath the boundary, `walls` over it, and `corners` over all. `placeLabels` names the walls. */
export type Selection = { wedge: Shape[]; walls: Shape[]; corners: Shape[]; placeLabels: () => void };

export function selectionOf(stage: GridStage, pada: number): Selection {
  const { plan, grid, camera, centre, band, arcs, layers, layout, area, selectedWalls } = stage;
  const [start, end] = marksOf(stage, pada);
  const stretches = perimeterOf(plan.points, [], grid).stretches.filter(
    (each) => each.pada === PADA_CODES[pada] && (selectedWalls?.includes(each.wall.number) ?? true),
  );
  const walls = [...new Set(stretches.map(({ wall }) => wall))];
  const corners = walls.map(({ path }) => toScreen(camera, path[0]));
  const along = (paths: Point[][]): string =>
    linesPath(
      paths.flatMap((path) => segmentsAlong(onScreen(camera, path))),
      area,
    );
  const tape = along(stretches.map(tapeOf));
  const stretch = along(stretches.map(({ path }) => path));
  return {
    wedge: shapesOf({
      selectedWash: fillsPath([[centre, start, end]], area),
      selectedEdge: linesPath(segmentsAlong([start, centre, end]), area),
      selectedCell: layers.padas ? fillsPath([cellsFrom(band, arcs, pada, 1)], area) : '',
    }),
    walls: shapesOf({ tapeCasing: tape, tape, stretchCasing: stretch, stretch }),
    corners: shapesOf({ corner: discsPath(corners, MARK_RADIUS.corner, area) }),
    placeLabels: () => {
      corners.forEach((corner) => keepClear(layout, corner, MARK_RADIUS.corner));
      walls.forEach((wall) => placeWallNumber(stage, wall));
    },
  };
}
