import { distance, type Point } from '@/lib/geometry/point';

import type { Grip, Outcome } from './work';

/** In screen units. A finger that strays no further than this has tapped. */
export const TAP_SLOP = 9;
/** In screen units. Small, so that a careful nudge moves a point instead of deleting it. */
const DRAG_SLOP = 3;
const QUICK_TAP_MS = 200;
export const HOLD_MS = 500;

/** One finger on a grip, from landing to lifting. */
export type Stroke = { grip: Grip; origin: Point; at: Point; zoom: number; farthest: number };

export function beginStroke(grip: Grip, origin: Point, zoom: number): Stroke {
  return { grip, origin, at: origin, zoom, farthest: 0 };
}

export function moveStroke(stroke: Stroke, at: Point): Stroke {
  return { ...stroke, at, farthest: Math.max(stroke.farthest, distance(stroke.origin, at) * stroke.zoom) };
}

export function hasMoved({ farthest }: Stroke): boolean {
  return farthest > DRAG_SLOP;
}

export function dragOutcome({ grip, origin, at }: Stroke): ReturnType<Grip['drag']> {
  return grip.drag({ x: grip.anchor.x + at.x - origin.x, y: grip.anchor.y + at.y - origin.y });
}

export function endStroke(stroke: Stroke, elapsedMs: number): Outcome {
  const { grip, farthest } = stroke;
  if (elapsedMs < QUICK_TAP_MS && farthest <= TAP_SLOP) return grip.tap();
  if (hasMoved(stroke)) return dragOutcome(stroke);
  return elapsedMs >= HOLD_MS && grip.hold ? grip.hold() : grip.tap();
}
