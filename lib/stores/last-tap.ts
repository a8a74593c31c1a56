import { distance, type ScreenPoint } from '@/lib/geometry/point';

/** `at` is in the window. Taps with the same `target` are on one control. */
type Tap = { at: ScreenPoint; target: string };

export const DOUBLE_TAP_MS = 400;
/** In screen units: how far apart a thumb puts the two taps of a double tap. */
const DOUBLE_TAP_SPREAD = 24;

let last: (Tap & { drawnAt: number }) | null = null;

/** The wait runs from when the tap's result is drawn, since a slow phone hands over the second tap only then. */
export function noteTap(tap: Tap): void {
  const noted = (last = { ...tap, drawnAt: Infinity });
  requestAnimationFrame(() => (noted.drawnAt = Date.now()));
}

/**
 * True for the second half of a double tap, which must not work whatever the first has put under the finger.
 * On one target it may repeat, unless it lands within `ownSpread` of the first.
 */
export function echoesLastTap({ at, target }: Tap, ownSpread = 0): boolean {
  if (!last || Date.now() - last.drawnAt > DOUBLE_TAP_MS) return false;
  return distance(at, last.at) < (target === last.target ? ownSpread : DOUBLE_TAP_SPREAD);
}
