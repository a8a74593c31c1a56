import { heading, leftOf, moved } from '@/lib/geometry/point';
import { segmentsAlong, type Segment } from '@/lib/geometry/segment';
import { indexOnSide } from '@/lib/vastu/names';
import type { Shape } from '@/types/scene';

import { onScreen, type GridCanvas, type PadaRun } from './canvas';
import { linesPath, type Area } from './paths';
import { rayWithin } from './rays';
import { shapesOf } from './styles';

/** The rays start this far out, since 32 of them would merge into a blot at the centre. */
const RAYS_FROM = 22;
const TICK = { forward: 7, quiet: 4 };

/** A short line outwards wherever one pada gives way to the next. */
function ticksPath(runs: PadaRun[], length: number, area: Area): string {
  const ticks = runs
    .filter(({ pada }, i) => pada !== runs[(i || runs.length) - 1].pada)
    .map(({ path }): Segment<'screen'> => [path[0], moved(path[0], leftOf(heading(path[0], path[1])), length)]);
  return linesPath(ticks, area);
}

/** They show only while the padas alone are forward: with the directions' lines too, they would hide the rooms. */
export function padaRayShapes({ grid, camera, centre, rim, area, forward }: GridCanvas): Shape[] {
  if (!forward.padas || forward.directions) return [];
  const rays = onScreen(camera, grid.marks).flatMap((mark) =>
    rayWithin(rim.outline, centre, heading(centre, mark), RAYS_FROM),
  );
  return shapesOf({ padaRay: linesPath(rays, area) });
}

/** The wall as a scale bar, dark and pale by turns; or, while quiet, only ticked. */
export function padaMarkShapes({ runs, rim, edges, area, forward, moving, wholePage }: GridCanvas): Shape[] {
  const ticked = rim.runs === runs ? [runs] : [runs, rim.runs];
  const ticks = (length: number): string | false =>
    !moving && !wholePage && ticked.map((each) => ticksPath(each, length, area)).join('');
  if (!forward.padas) return shapesOf({ padaTick: ticks(TICK.quiet) });
  const pale = runs.filter(({ pada }) => indexOnSide(pada) % 2 === 0).flatMap(({ path }) => segmentsAlong(path));
  return shapesOf({
    padaBand: linesPath(edges, area),
    palePadas: linesPath(pale, area),
    padaTick: ticks(TICK.forward),
  });
}
