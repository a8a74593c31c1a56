import type { Size } from '@/lib/geometry/box';
import type { Point } from '@/lib/geometry/point';
import type { PolygonFault } from '@/lib/geometry/polygon';
import type { Detail, Drawing } from '@/types/project';

/** With `look`, no finger changes anything. */
export type ToolName =
  'look' | 'boundary' | 'detect' | 'door' | 'exclusion' | 'pin' | 'room' | 'north' | 'facing' | 'scale';

/** Points that a tool has gathered and not yet made into anything. */
export type Sketch = { tool: 'exclusion' | 'room' | 'scale'; points: Point[] };

/** One step of history. */
export type Work = { drawing: Drawing; sketch: Sketch | null };

export type ItemList = 'doors' | 'exclusions' | 'details';
export type Selection = { list: ItemList; id: string };

export type Refusal =
  | PolygonFault
  | 'too-many-points'
  | `too-many-${ItemList}`
  | 'door-too-narrow'
  | 'door-across-wall'
  | 'same-point'
  | 'too-close'
  | 'unfinished-shape'
  | 'no-boundary-found'
  | 'detect-failed';

export type Message =
  | { kind: 'refused'; refusal: Refusal }
  | { kind: 'point-deleted' | 'boundary-opened' | 'boundary-cleared'; doorsDropped: number }
  | { kind: 'deleted'; label: string };

/** Something that the user must type or confirm. */
export type Question =
  | { about: 'detail'; detail: Detail }
  | { about: 'label'; list: ItemList; item: Drawing[ItemList][number] }
  | { about: 'length' }
  | { about: 'clearing-boundary' }
  | { about: 'replacing-boundary'; proposal: Point[] };

/** What an action comes to. Whatever is left out stays as it is, and a refusal changes nothing. */
export type Outcome = {
  work?: Work;
  selection?: Selection | null;
  facingWall?: number;
  /** The tool to go on with. */
  tool?: ToolName;
  message?: Message;
  question?: Question;
};

export type ToolContext = {
  work: Work;
  selection: Selection | null;
  page: Size;
  /** Screen units to a plan pixel. Reach is set in screen units, so it shrinks on the plan as the zoom grows. */
  zoom: number;
  newId: () => string;
};

/** Something held by a finger. It remembers the work as it was, so a drag can be cancelled. */
export type Grip = {
  /** The point that follows the finger, keeping its first distance from it. */
  anchor: Point;
  /** `focus` is the point worth magnifying. A refused drag still has `work`, to show until it is dropped. */
  drag(to: Point): Outcome & { focus: Point };
  tap(): Outcome;
  hold?(): Outcome;
};

export type Tool = {
  /** Null leaves the touch to pan the plan or, if it stays still, to `tap`. */
  grip(context: ToolContext, at: Point): Grip | null;
  tap(context: ToolContext, at: Point): Outcome;
};

export function refuse(refusal: Refusal): Outcome {
  return { message: { kind: 'refused', refusal } };
}

export function isRefused(outcome: Outcome): boolean {
  return outcome.message?.kind === 'refused';
}

export function redraw(work: Work, changes: Partial<Drawing>): Work {
  return { ...work, drawing: { ...work.drawing, ...changes } };
}

export function sketchOf({ sketch }: Work, tool: ToolName): Point[] {
  return sketch?.tool === tool ? sketch.points : [];
}
