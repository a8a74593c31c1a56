import { spanAround } from '@/lib/editor/carry-doors';
import { freshLabel, putItem, refuseIfFull, selectedIn } from '@/lib/editor/items';
import { nearest, nearestPoint, REACH, wallsNear } from '@/lib/editor/reach';
import { refuse, type Grip, type Tool, type ToolContext } from '@/lib/editor/work';
import { between, distance, type Point } from '@/lib/geometry/point';
import { edgeAt } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';
import { distanceToSegment, fractionAlong, type Segment } from '@/lib/geometry/segment';
import { doorSegment } from '@/lib/vastu/door';
import type { Door } from '@/types/project';

/** In screen units: anything narrower is a slip of the finger. */
const NARROWEST = 4;

const fractionOn = (wall: Segment, point: Point): number => clamp(fractionAlong(wall, point), 0, 1);

/** Within 45° of the wall, either way. */
function runsAlong(wall: Segment, from: Point, to: Point): boolean {
  const along = Math.abs(fractionAlong(wall, to) - fractionAlong(wall, from)) * distance(...wall);
  return along >= distance(from, to) * Math.SQRT1_2;
}

/** The door from a fixed end to the finger, whichever way round they are. */
function stretchDoor(
  context: ToolContext,
  door: Omit<Door, 't0' | 't1'>,
  fixed: Point,
  to: Point,
): ReturnType<Grip['drag']> {
  const wall: Segment = edgeAt(context.work.drawing.points, door.edgeIndex);
  const [start, end] = [fractionOn(wall, fixed), fractionOn(wall, to)];
  const focus = between(...wall, end);
  if (Math.abs(end - start) * distance(...wall) * context.zoom < NARROWEST)
    return { focus, ...refuse('door-too-narrow') };
  return { focus, ...putItem(context.work, 'doors', { ...door, t0: Math.min(start, end), t1: Math.max(start, end) }) };
}

function gripDoor(context: ToolContext, door: Door, at: Point): Grip {
  const { work, selection } = context;
  const wall: Segment = edgeAt(work.drawing.points, door.edgeIndex);
  const [start, end] = doorSegment(work.drawing.points, door);
  const middle = between(start, end, 0.5);
  const selected = selectedIn(work.drawing, 'doors', selection) === door;
  const anchor = nearestPoint(selected ? [start, end, middle] : [], at, REACH / context.zoom) ?? middle;
  return {
    anchor,
    tap: () => ({ selection: { list: 'doors', id: door.id } }),
    drag(to) {
      if (anchor !== middle) return stretchDoor(context, door, anchor === start ? end : start, to);
      const span = spanAround(fractionAlong(wall, to), door.t1 - door.t0);
      return { focus: between(...wall, (span.t0 + span.t1) / 2), ...putItem(work, 'doors', { ...door, ...span }) };
    },
  };
}

function gripWall(context: ToolContext, walls: number[], at: Point): Grip {
  const { points } = context.work.drawing;
  const named = { id: context.newId(), label: freshLabel(context.work, 'door') };
  return {
    anchor: at,
    tap: () => ({ selection: null }),
    drag(to) {
      // Near a corner more than one wall is within reach, and the drag shows which is meant.
      const followed = walls.filter((index) => runsAlong(edgeAt(points, index), at, to));
      const gapTo = (index: number): number =>
        distanceToSegment(edgeAt(points, index), at) + distanceToSegment(edgeAt(points, index), to);
      const edgeIndex = nearest(followed, gapTo, Infinity);
      if (edgeIndex === undefined) return { focus: to, ...refuse('door-across-wall') };
      const outcome = stretchDoor(context, { ...named, edgeIndex }, at, to);
      return { focus: outcome.focus, ...(refuseIfFull(context.work, 'doors') ?? outcome) };
    },
  };
}

export const doorTool: Tool = {
  grip(context, at) {
    const { points, doors, boundary } = context.work.drawing;
    if (!boundary.closed) return null;
    const reach = REACH / context.zoom;
    const door = nearest(doors, (each) => distanceToSegment(doorSegment(points, each), at), reach);
    if (door) return gripDoor(context, door, at);
    const walls = wallsNear(points, at, reach);
    return walls.length ? gripWall(context, walls, at) : null;
  },
  tap: () => ({ selection: null }),
};
