import { carryDoors } from '@/lib/editor/carry-doors';
import { addCorner, gripOutline, type InsertHandle, type Outline } from '@/lib/editor/outline';
import { redraw, type Outcome, type Tool, type Work } from '@/lib/editor/work';
import type { Point } from '@/lib/geometry/point';
import type { Door, Drawing } from '@/types/project';

function wallAfterSplit({ edgeIndex, t0 }: Door, split?: InsertHandle): number {
  const isBeyond = split && (edgeIndex > split.edgeIndex || (edgeIndex === split.edgeIndex && t0 >= split.t));
  return isBeyond ? edgeIndex + 1 : edgeIndex;
}

/** A closed boundary opens at the gap: its points then start after the deleted one and end before it. */
function removeCorner(work: Work, index: number): Outcome {
  const { points: before, boundary, doors } = work.drawing;
  const [head, tail] = [before.slice(0, index), before.slice(index + 1)];
  const points = boundary.closed ? [...tail, ...head] : [...head, ...tail];
  const kept = carryDoors(doors, before, points, ({ edgeIndex }) => {
    const gone = edgeIndex === index || (edgeIndex + 1) % before.length === index;
    return gone ? null : points.indexOf(before[edgeIndex]);
  });
  return {
    work: redraw(work, { points, doors: kept, boundary: { closed: false, source: 'manual' } }),
    message: {
      kind: boundary.closed && points.length >= 3 ? 'boundary-opened' : 'point-deleted',
      doorsDropped: doors.length - kept.length,
    },
  };
}

export function clearBoundary(work: Work): Outcome {
  return {
    work: redraw(work, { points: [], doors: [], boundary: { closed: false, source: 'manual' } }),
    message: { kind: 'boundary-cleared', doorsDropped: work.drawing.doors.length },
  };
}

/** A forgotten north makes every reading wrong, so it is asked for next. */
function closeBoundary(work: Work, source: Drawing['boundary']['source']): Outcome {
  return {
    work: redraw(work, { boundary: { closed: true, source } }),
    tool: work.drawing.northSet ? 'boundary' : 'north',
  };
}

export function boundaryOutline(work: Work): Outline {
  const { points: before, boundary, doors } = work.drawing;
  return {
    points: before,
    closed: boundary.closed,
    blocked: doors,
    reshape: (points, split) =>
      redraw(work, {
        points,
        doors: carryDoors(doors, before, points, (door) => wallAfterSplit(door, split)),
        // Once adjusted by hand, a detected boundary is the user's work and is not replaced unasked.
        boundary: { ...boundary, source: 'manual' },
      }),
    remove: (index) => removeCorner(work, index),
    close: () => closeBoundary(work, 'manual'),
  };
}

export function acceptBoundary(work: Work, points: Point[]): Outcome {
  return closeBoundary(redraw(work, { points, doors: [] }), 'auto');
}

export function replacingLosesWork({ drawing: { points, boundary, doors } }: Work): boolean {
  return (points.length > 0 && boundary.source === 'manual') || doors.length > 0;
}

export const boundaryTool: Tool = {
  grip: (context, at) => gripOutline(boundaryOutline(context.work), context, at),
  tap: (context, at) => addCorner(boundaryOutline(context.work), context, at),
};
