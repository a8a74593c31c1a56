import type { Size } from '@/lib/geometry/box';

/** The long side, in pixels, at which a plan is searched. */
const WORKING_SIDE = 1024;

/**
 * The sizes to resize through, ending at the working size; none when the image is small enough already.
 * No step shrinks by more than 2:1, since a bilinear resize skips thin lines beyond that.
 */
export function shrinkSteps(size: Size): Size[] {
  const longSide = Math.max(size.width, size.height);
  const steps: Size[] = [];
  for (let last = size; Math.max(last.width, last.height) > WORKING_SIDE; steps.push(last)) {
    const shrink = (from: number, original: number): number =>
      Math.max(Math.ceil(from / 2), Math.round((original * WORKING_SIDE) / longSide));
    last = { width: shrink(last.width, size.width), height: shrink(last.height, size.height) };
  }
  return steps;
}
