import { cornersOf } from '@/lib/geometry/box';
import { chordsOf } from '@/lib/geometry/chords';
import { between, distance, moved } from '@/lib/geometry/point';
import { edgesOf } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import { DIRECTIONS, PADAS_PER_SIDE, SIDES } from '@/lib/vastu/names';
import type { Shape } from '@/types/scene';

import { cellsFrom, ROOMY_CELL, sideOfPada } from './band';
import { brahmasthanShapes } from './brahmasthan';
import { leastRadius, pastRim, wayOf } from './compass-rose';
import { discsPath, fillsPath, linesPath } from './paths';
import { onScreen, type GridStage } from './stage';
import { MARK_RADIUS, shapesOf, SIDE_TINTS } from './styles';

/** The pada rays start this far out, since 32 of them would merge into a blot at the centre. */
const HUB_RADIUS = 14;
const PADA_TICK = 4;
const DIRECTION_TICK = 9;
const SEE_THROUGH = 0.3;
const NO_SIZE = { width: 0, height: 0 };

/** Fades the rest of the page, so that the band and the labels stand clear of banners and other drawings. */
export function veilShapes({ band, area, layers, wholePage }: GridStage): Shape[] {
  if (!layers.padas || wholePage) return [];
  return shapesOf({ veil: fillsPath([cornersOf(area), band.map(({ edge }) => edge[0])], area) });
}

function padaRays({ marks, centre, area }: GridStage): string {
  const rays = marks.map((mark): Segment<'screen'> => [
    between(centre, mark, Math.min(1, HUB_RADIUS / distance(centre, mark))),
    mark,
  ]);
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
    return [moved(centre, way, start), moved(centre, way, Math.max(start + DIRECTION_TICK, leastRadius(way)))];
  });
  return linesPath(ticks, area);
}

function bandShapes({ band, arcs, marks, doorPadas, area, wholePage }: GridStage): Shape[] {
  const fillOpacity = wholePage ? SEE_THROUGH : 1;
  const tints = SIDES.flatMap((name, side) => {
    const first = side * PADAS_PER_SIDE;
    const whole = cellsFrom(band, arcs, first, PADAS_PER_SIDE);
    const everyOther = [1, 3, 5, 7].map((pada) => cellsFrom(band, arcs, first + pada, 1));
    return [
      { key: `band-${name}`, d: fillsPath([whole], area), fill: SIDE_TINTS[name][0], fillOpacity },
      { key: `cells-${name}`, d: fillsPath(everyOther, area), fill: SIDE_TINTS[name][1], fillOpacity },
    ];
  });
  const ticks = marks.map((mark, pada): Segment<'screen'> => [
    mark,
    moved(mark, sideOfPada(band, pada).outwards, PADA_TICK),
  ]);
  const doorCells = doorPadas.map((pada) => cellsFrom(band, arcs, pada, 1));
  return [
    ...tints.filter(({ d }) => d),
    ...shapesOf({
      doorCell: fillsPath(doorCells, area),
      bandEdge: linesPath(edgesOf(arcs.flat()), area),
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
  // Close together the rays must be faint, to leave the plan in sight; far apart they must be bold, to be found.
  const farApart = stage.band.every(({ cellLength }) => cellLength >= ROOMY_CELL);
  return [
    ...shapesOf(
      farApart
        ? { boldRayCasing: padaRay + rays, boldPadaRay: padaRay, boldDirection: rays + ticks }
        : { rayCasing: padaRay + rays, padaRay, direction: rays + ticks },
    ),
    ...(brahmasthan
      ? brahmasthanShapes(onScreen(stage.camera, stage.grid.brahmasthan), MARK_RADIUS.cross, stage.area)
      : []),
    ...(padas ? bandShapes(stage) : []),
  ];
}

export function centreShapes({ centre, area }: GridStage): Shape[] {
  return shapesOf({ centre: discsPath([centre], MARK_RADIUS.centre, area) });
}
