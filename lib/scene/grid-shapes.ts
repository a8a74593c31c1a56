import { cornersOf } from '@/lib/geometry/box';
import { chordsOf } from '@/lib/geometry/chords';
import { between, distance, moved, type ScreenPoint } from '@/lib/geometry/point';
import { edgesOf } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import { DIRECTIONS, PADAS_PER_SIDE, SIDES } from '@/lib/vastu/names';
import type { Shape } from '@/types/scene';

import { outerCorners } from './band';
import { pastRim, wayOf } from './compass-rose';
import { crossPath, discsPath, fillsPath, linesPath } from './paths';
import { onScreen, type GridStage } from './stage';
import { MARK_RADIUS, shapesOf, SIDE_TINTS } from './styles';

/** The pada rays start this far out, since 32 of them would merge into a blot at the centre. */
const HUB_RADIUS = 14;
const PADA_TICK = 4;
const DIRECTION_TICK = 9;
const NO_SIZE = { width: 0, height: 0 };

export function brahmasthanCentre({ grid, camera }: GridStage): ScreenPoint {
  const corners = onScreen(camera, grid.brahmasthan);
  return between(corners[0], corners[2], 0.5);
}

/** Fades the rest of the page, so that the band and the labels stand clear of banners and other drawings. */
export function veilShapes({ band, area, layers }: GridStage): Shape[] {
  if (!layers.padas) return [];
  return shapesOf({ veil: fillsPath([cornersOf(area), band.map(({ edge }) => edge[0])], area) });
}

function brahmasthanShapes(stage: GridStage): Shape[] {
  const { grid, camera, area } = stage;
  const corners = onScreen(camera, grid.brahmasthan);
  return shapesOf({
    brahmasthanWash: fillsPath([corners], area),
    brahmasthan: linesPath(edgesOf(corners), area) + crossPath(brahmasthanCentre(stage), MARK_RADIUS.cross, area),
  });
}

function padaRays({ cells, centre, area }: GridStage): string {
  const rays = cells.map((cell): Segment<'screen'> => {
    const mark = cell[0];
    return [between(centre, mark, Math.min(1, HUB_RADIUS / distance(centre, mark))), mark];
  });
  return linesPath(rays, area);
}

/** Opposite rays make one line, so eight lines clipped to the boundary give all sixteen. */
function directionRays({ outline, centre, rose, area }: GridStage): string {
  const lines = DIRECTIONS.slice(0, DIRECTIONS.length / 2).map((_, i) =>
    chordsOf(outline, centre, wayOf(rose, i - 0.5)),
  );
  return linesPath(lines.flat(), area);
}

/** The rays again, just outside the band, to show where each direction's label applies. */
function directionTicks({ centre, rose, area }: GridStage): string {
  const ticks = DIRECTIONS.map((_, i): Segment<'screen'> => {
    const way = wayOf(rose, i - 0.5);
    const start = pastRim(rose, way, NO_SIZE);
    return [moved(centre, way, start), moved(centre, way, start + DIRECTION_TICK)];
  });
  return linesPath(ticks, area);
}

function bandShapes({ band, cells, doorPadas, area }: GridStage): Shape[] {
  const corners = outerCorners(band);
  const tints = SIDES.flatMap((name, side) => {
    const next = (side + 1) % SIDES.length;
    const whole = [corners[side], corners[next], band[next].edge[0], band[side].edge[0]];
    const everyOther = cells.slice(side * PADAS_PER_SIDE, (side + 1) * PADAS_PER_SIDE).filter((_, i) => i % 2);
    return [
      { key: `band-${name}`, d: fillsPath([whole], area), fill: SIDE_TINTS[name][0] },
      { key: `cells-${name}`, d: fillsPath(everyOther, area), fill: SIDE_TINTS[name][1] },
    ];
  });
  const ticks = cells.map((cell): Segment<'screen'> => {
    return [cell[0], between(cell[0], cell[3], PADA_TICK / distance(cell[0], cell[3]))];
  });
  const doorCells = doorPadas.map((pada) => cells[pada]);
  return [
    ...tints.filter(({ d }) => d),
    ...shapesOf({
      doorCell: fillsPath(doorCells, area),
      bandEdge: linesPath(edgesOf(corners), area),
      rectangle: linesPath([...band.map(({ edge }) => edge), ...ticks], area),
    }),
  ];
}

/** The layers that are switched on. */
export function layerShapes(stage: GridStage): Shape[] {
  const { directions, padas, brahmasthan } = stage.layers;
  const padaRay = padas ? padaRays(stage) : '';
  const rays = directions ? directionRays(stage) : '';
  const ticks = directions && padas ? directionTicks(stage) : '';
  return [
    ...(brahmasthan ? brahmasthanShapes(stage) : []),
    ...shapesOf({ rayCasing: padaRay + rays, padaRay, direction: rays + ticks }),
    ...(padas ? bandShapes(stage) : []),
  ];
}

export function centreShapes({ centre, area }: GridStage): Shape[] {
  return shapesOf({ centre: discsPath([centre], MARK_RADIUS.centre, area) });
}
