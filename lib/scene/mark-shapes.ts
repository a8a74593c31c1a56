import { cornersOf } from '@/lib/geometry/box';
import { toScreen } from '@/lib/geometry/camera';
import type { ScreenPoint } from '@/lib/geometry/point';
import { edgesOf } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import { doorSegment } from '@/lib/vastu/door';
import type { Door } from '@/types/project';
import type { Shape } from '@/types/scene';

import { onScreen, type Canvas } from './canvas';
import { discsPath, fillsPath, hatchPath, linesPath } from './paths';
import { MARK_RADIUS, shapesOf } from './styles';

/** The doors on edges that exist: an open boundary has none from its last point to its first. */
export function doorsOnScreen({ plan, edges, camera }: Canvas): { door: Door; segment: Segment<'screen'> }[] {
  return plan.doors
    .filter(({ edgeIndex }) => edgeIndex < edges.length)
    .map((door) => {
      const ends = doorSegment(plan.points, door);
      return { door, segment: [toScreen(camera, ends[0]), toScreen(camera, ends[1])] };
    });
}

export function pinsOnScreen({ plan, camera }: Canvas): ScreenPoint[] {
  return plan.details.filter(({ kind }) => kind === 'pin').map(({ points }) => toScreen(camera, points[0]));
}

/** Fades the page beyond the walls, and softens a brochure's colours within them so that tints can be told apart. */
export function fadeShapes({ outline, area }: Canvas): Shape[] {
  return shapesOf({ veil: fillsPath([cornersOf(area), outline], area), haze: fillsPath([outline], area) });
}

export function regionShapes({ plan, camera, area, moving }: Canvas): Shape[] {
  const exclusions = plan.exclusions.map(({ points }) => onScreen(camera, points));
  const rooms = plan.details.filter(({ kind }) => kind === 'room').map(({ points }) => onScreen(camera, points));
  const room = linesPath(rooms.flatMap(edgesOf), area);
  return shapesOf({
    exclusion: fillsPath(exclusions, area),
    exclusionHatch: !moving && hatchPath(exclusions, { x: camera.x, y: camera.y }, area),
    roomCasing: !moving && room,
    room,
  });
}

export function boundaryShapes({ edges, area, moving }: Canvas): Shape[] {
  const boundary = linesPath(edges, area);
  return shapesOf({ boundaryCasing: !moving && boundary, boundary });
}

export function doorAndPinShapes(canvas: Canvas): Shape[] {
  const { area, moving } = canvas;
  const segments = doorsOnScreen(canvas).map(({ segment }) => segment);
  const door = linesPath(segments, area);
  return shapesOf({ doorCasing: !moving && door, door, pin: discsPath(pinsOnScreen(canvas), MARK_RADIUS.pin, area) });
}
