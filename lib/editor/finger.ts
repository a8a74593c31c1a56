import { distance, type Point } from '@/lib/geometry/point';

import type { DragOutcome, Grip, Outcome } from './tool';

/** In screen units. A finger that strays no further than this may have tapped. */
export const TAP_SLOP = 9;
/** In screen units. So small a move is no hold, and where a tap means nothing it is a nudge. */
const NUDGE_SLOP = 3;
const QUICK_TAP_MS = 200;
export const HOLD_MS = 500;

/** One finger on a grip, from landing to lifting. */
export type HeldFinger = { grip: Grip<unknown>; origin: Point; at: Point; zoom: number; farthest: number };

export function landFinger(grip: Grip<unknown>, origin: Point, zoom: number): HeldFinger {
  return { grip, origin, at: origin, zoom, farthest: 0 };
}

export function moveFinger(finger: HeldFinger, at: Point): HeldFinger {
  return { ...finger, at, farthest: Math.max(finger.farthest, distance(finger.origin, at) * finger.zoom) };
}

export function isDragging({ grip, farthest }: HeldFinger, elapsedMs: number): boolean {
  return farthest > (grip.tap || elapsedMs < QUICK_TAP_MS ? TAP_SLOP : NUDGE_SLOP);
}

export function isHolding({ grip, farthest }: HeldFinger, elapsedMs: number): boolean {
  return grip.hold !== undefined && farthest <= NUDGE_SLOP && elapsedMs >= HOLD_MS;
}

export function dragOutcome({ grip, origin, at }: HeldFinger): DragOutcome<unknown> {
  return grip.drag({ x: grip.anchor.x + at.x - origin.x, y: grip.anchor.y + at.y - origin.y });
}

export function liftFinger(finger: HeldFinger, elapsedMs: number): Outcome<unknown> {
  const { hold, tap } = finger.grip;
  if (isDragging(finger, elapsedMs)) return dragOutcome(finger);
  return (isHolding(finger, elapsedMs) ? hold : tap)?.() ?? {};
}
