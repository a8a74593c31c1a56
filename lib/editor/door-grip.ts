import { pointAtAngle } from '@/lib/geometry/angle';
import { between, distance, heading, moved, type Point } from '@/lib/geometry/point';
import { edgeAt } from '@/lib/geometry/polygon';
import { clamp } from '@/lib/geometry/scalar';
import { distanceToSegment, fractionAlong, type Segment } from '@/lib/geometry/segment';
import { runAlong } from '@/lib/geometry/square';
import { COLOUR } from '@/lib/scene/styles';
import { doorMidpoint, doorSegment } from '@/lib/vastu/door';
import { outwardAngle } from '@/lib/vastu/facing';
import { padaAt } from '@/lib/vastu/grid';
import type { Door } from '@/types/project';
import type { Label, Shape } from '@/types/scene';

import { drawingGrid } from './drawing-grid';
import { ring, type HandlePainter } from './handle-painter';
import { putItem, selectedIn } from './items';
import { nearest, REACH } from './reach';
import { freeSpans, type Span } from './spans';
import { refuse, type DragOutcome, type Grip, type ToolContext } from './tool';

// In screen units. A door is often shorter than a thumb is wide.
/** Anything narrower is a slip of the finger. */
const NARROWEST = 4;
/** A short door's handles stand this far from its middle, to leave that free. */
const LEAST_TO_HANDLE = 15;
const HANDLE_RADIUS = 6;
/** How far beyond a door, or beyond a selected door's handle, a finger still means it. */
const BEYOND_DOOR = 5;
const BEYOND_HANDLE = 9;
const CODE_INSET = 34;

type DoorOnEdge = Omit<Door, 't0' | 't1'>;

const edgeUnder = ({ drawing }: ToolContext, door: DoorOnEdge): Segment => edgeAt(drawing.points, door.edgeIndex);

const roomFor = ({ drawing }: ToolContext, door: DoorOnEdge): Span[] =>
  freeSpans(drawing.doors.filter(({ id, edgeIndex }) => edgeIndex === door.edgeIndex && id !== door.id));

/** The door from a fixed end to the finger, whichever way round they are, as far as the next door or corner. */
export function stretchDoor(context: ToolContext, door: DoorOnEdge, fixed: Point, to: Point): DragOutcome {
  const edge = edgeUnder(context, door);
  const ends = [fixed, to].map((point) => fractionAlong(edge, point));
  const room = nearest(roomFor(context, door), ({ t0, t1 }) => Math.abs(clamp(ends[0], t0, t1) - ends[0]), Infinity);
  const [start, end] = ends.map((t) => clamp(t, room?.t0 ?? 0, room?.t1 ?? 0));
  const focus = between(...edge, end);
  if (Math.abs(end - start) * distance(...edge) * context.zoom < NARROWEST) {
    return { focus, ...refuse(context.t('editor.door.tooNarrow')) };
  }
  const span = { t0: Math.min(start, end), t1: Math.max(start, end) };
  return { focus, ...putItem(context.drawing, 'doors', { ...door, ...span }) };
}

/** To the nearest place on its wall that has room for it. */
function slideDoor(context: ToolContext, door: Door, to: Point): DragOutcome {
  const edge = edgeUnder(context, door);
  const width = door.t1 - door.t0;
  const wanted = fractionAlong(edge, to) - width / 2;
  const places = roomFor(context, door)
    .filter(({ t0, t1 }) => t1 - t0 >= width)
    .map(({ t0, t1 }) => ({ t0: clamp(wanted, t0, t1 - width), t1: clamp(wanted + width, t0 + width, t1) }));
  const { t0, t1 } = nearest(places, (place) => Math.abs(place.t0 - wanted), Infinity) ?? door;
  return { focus: between(...edge, (t0 + t1) / 2), ...putItem(context.drawing, 'doors', { ...door, t0, t1 }) };
}

/** In plan pixels, from its middle. */
const toHandle = (ends: Segment, zoom: number): number => Math.max(distance(...ends) / 2, LEAST_TO_HANDLE / zoom);

/** Null if the finger has landed beside the door. Only the selected door has ends to stretch. */
export function gripDoor(context: ToolContext, door: Door, at: Point): Grip | null {
  const { drawing, zoom } = context;
  const ends = doorSegment(drawing.points, door);
  const middle = between(...ends, 0.5);
  const along = runAlong(heading(...ends), middle, at);
  const selected = selectedIn(context, 'doors') === door;
  const handle = toHandle(ends, zoom);
  const reach = selected ? handle + BEYOND_HANDLE / zoom : distance(...ends) / 2 + BEYOND_DOOR / zoom;
  if (Math.abs(along) > reach || distanceToSegment(ends, at) * zoom > REACH) return null;

  const tap = selected ? undefined : () => ({ selected: { list: 'doors' as const, id: door.id } });
  if (!selected || Math.abs(along) < handle - HANDLE_RADIUS / zoom) {
    return { anchor: middle, tap, drag: (to) => slideDoor(context, door, to) };
  }
  const [fixed, anchor] = along > 0 ? ends : [ends[1], ends[0]];
  return { anchor, drag: (to) => stretchDoor(context, door, fixed, to) };
}

export function doorHandles(context: ToolContext, door: Door, paint: HandlePainter): (Shape | Label)[] {
  const { drawing, zoom } = context;
  const ends = doorSegment(drawing.points, door);
  const middle = doorMidpoint(drawing.points, door);
  const handles = [-1, 1].map((side) => moved(middle, heading(...ends), side * toHandle(ends, zoom)));
  const grid = drawingGrid(context);
  const inside = pointAtAngle(middle, outwardAngle(drawing.points, door.edgeIndex), -CODE_INSET / zoom);
  return [
    ...paint.casedLine('held-door', ends, false, { stroke: COLOUR.door, strokeWidth: 5 }),
    paint.discs('ends', handles, HANDLE_RADIUS, ring(COLOUR.door)),
    ...(grid ? [paint.code('held-pada', padaAt(grid, middle), inside, COLOUR.door)] : []),
  ];
}
