import { toScreen } from '@/lib/geometry/camera';
import type { ScreenPoint } from '@/lib/geometry/point';
import { edgesOf } from '@/lib/geometry/polygon';
import { segmentsAlong, type Segment } from '@/lib/geometry/segment';
import { doorSegment } from '@/lib/vastu/door';
import type { Door } from '@/types/project';
import type { Shape } from '@/types/scene';

import { discsPath, fillsPath, hatchPath, linesPath } from './paths';
import { onScreen, type Stage } from './stage';
import { MARK_RADIUS, shapesOf } from './styles';

/** The doors on edges that exist: an open boundary has none from its last point to its first. */
export function doorsOnScreen({ plan, closed, camera }: Stage): { door: Door; segment: Segment<'screen'> }[] {
  const edgeCount = plan.points.length - (closed ? 0 : 1);
  return plan.doors
    .filter(({ edgeIndex }) => edgeIndex < edgeCount)
    .map((door) => {
      const ends = doorSegment(plan.points, door);
      return { door, segment: [toScreen(camera, ends[0]), toScreen(camera, ends[1])] };
    });
}

export function pinsOnScreen({ plan, camera }: Stage): ScreenPoint[] {
  return plan.details.filter(({ kind }) => kind === 'pin').map(({ points }) => toScreen(camera, points[0]));
}

/** Exclusions and rooms, which lie beneath the grid's lines. */
export function regionShapes({ plan, camera, area }: Stage): Shape[] {
  const exclusions = plan.exclusions.map(({ points }) => onScreen(camera, points));
  const rooms = plan.details.filter(({ kind }) => kind === 'room').map(({ points }) => onScreen(camera, points));
  return shapesOf({
    exclusionWash: fillsPath(exclusions, area),
    exclusionHatch: hatchPath(exclusions, { x: camera.x, y: camera.y }, area),
    exclusion: linesPath(exclusions.flatMap(edgesOf), area),
    roomWash: fillsPath(rooms, area),
    room: linesPath(rooms.flatMap(edgesOf), area),
  });
}

/** The boundary, its doors and the pins. The `highlight` goes over the wall, but leaves a door on it in sight. */
export function outlineShapes(stage: Stage, highlight: Shape[]): Shape[] {
  const { outline, closed, area } = stage;
  const boundary = linesPath(closed ? edgesOf(outline) : segmentsAlong(outline), area);
  const segments = doorsOnScreen(stage).map(({ segment }) => segment);
  const door = linesPath(segments, area);
  return [
    ...shapesOf({ boundaryCasing: boundary, boundary, doorCasing: door }),
    ...highlight,
    ...shapesOf({ door, pin: discsPath(pinsOnScreen(stage), MARK_RADIUS.pin, area) }),
  ];
}
