import { distance, type ScreenPoint } from '@/lib/geometry/point';

/** `at` is in the window. Taps with the same `target` are on one control. */
type Tap = { at: ScreenPoint; target: string };

export const DOUBLE_TAP_MS = 400;
/** In screen units: how far apart a thumb puts the two taps of a double tap. */
const DOUBLE_TAP_SPREAD = 24;

let last: (Tap & { drawnAt: number }) | null = null;

/** The wait runs from when the tap's result is drawn, since a slow phone hands over the second tap only then. */
function noteTap(tap: Tap): void {
  const noted = (last = { ...tap, drawnAt: Infinity });
  requestAnimationFrame(() => (noted.drawnAt = Date.now()));
}

/**
 * Call it when a finger lands, and what it returns if the finger then taps. That gives false for the second half of a
 * double tap, which must not work whatever the first has put under the finger. On one target a tap may repeat, unless
 * it lands within `ownSpread` of the last.
 */
export function landTap(tap: Tap, ownSpread = 0): () => boolean {
  const landedAt = Date.now();
  const spread = tap.target === last?.target ? ownSpread : DOUBLE_TAP_SPREAD;
  const isEcho = last !== null && landedAt - last.drawnAt <= DOUBLE_TAP_MS && distance(tap.at, last.at) < spread;
  return () => {
    // A finger that stays down is aiming or holding, wherever it has landed.
    if (isEcho && Date.now() - landedAt < DOUBLE_TAP_MS) return false;
    noteTap(tap);
    return true;
  };
}
