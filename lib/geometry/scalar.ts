/** Lengths and angles closer than this are the same. */
export const TOLERANCE = 1e-7;

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}
