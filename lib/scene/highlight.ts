import { heading, type ScreenPoint } from '@/lib/geometry/point';
import { edgesOf, type Polygon } from '@/lib/geometry/polygon';
import { segmentsAlong } from '@/lib/geometry/segment';
import { DIRECTIONS, PADA_CODES } from '@/lib/vastu/names';
import type { Shape } from '@/types/scene';

import { onScreen, type GridCanvas } from './canvas';
import { directionRuns } from './direction-shapes';
import { discsPath, fillsPath, linesPath } from './paths';
import { rayWithin, wayOf } from './rays';
import type { Highlight } from './scene-input';
import { MARK_RADIUS, shapesOf } from './styles';

/** The floor between two rays, given the runs of the outline that lie between them. */
function wedgeShapes(
  { centre, area }: GridCanvas,
  outline: Polygon<'screen'>,
  runs: { path: ScreenPoint[] }[],
  ways: ScreenPoint[],
): Shape[] {
  const rays = ways.flatMap((way) => rayWithin(outline, centre, way));
  const fans = runs.map(({ path }) => [centre, ...path]);
  return shapesOf({
    selectedWash: fillsPath(fans, area),
    selectedEdge: linesPath([...rays, ...runs.flatMap(({ path }) => segmentsAlong(path))], area),
  });
}

function patchShapes({ camera, area }: GridCanvas, points: Polygon): Shape[] {
  const patch = onScreen(camera, points);
  if (patch.length > 1)
    return shapesOf({ selectedWash: fillsPath([patch], area), selectedEdge: linesPath(edgesOf(patch), area) });
  const halo = discsPath(patch, 2.5 * MARK_RADIUS.pin, area);
  return shapesOf({ selectedWash: halo, selectedEdge: halo });
}

/** It shows whether or not its layer is on. */
export function highlightShapes(canvas: GridCanvas, highlight: Highlight): Shape[] {
  const { plan, grid, camera, centre, outline, rim } = canvas;
  switch (highlight.kind) {
    case 'pada': {
      const pada = PADA_CODES.indexOf(highlight.code);
      const marks = onScreen(camera, [grid.marks[pada], grid.marks[(pada + 1) % PADA_CODES.length]]);
      const runs = rim.runs.filter((run) => run.pada === highlight.code);
      return wedgeShapes(
        canvas,
        rim.outline,
        runs,
        marks.map((mark) => heading(centre, mark)),
      );
    }
    case 'direction': {
      const direction = DIRECTIONS.indexOf(highlight.code);
      const runs = directionRuns(canvas).filter((run) => run.direction === highlight.code);
      return wedgeShapes(canvas, outline, runs, [wayOf(grid, direction - 0.5), wayOf(grid, direction + 0.5)]);
    }
    case 'detail':
      return plan.details.filter(({ id }) => id === highlight.id).flatMap(({ points }) => patchShapes(canvas, points));
    case 'brahmasthan':
      return patchShapes(canvas, grid.brahmasthan);
  }
}
