import type { Size } from './box';

/**
 * The sizes to resize through, ending with the long side at `maxSide`; none when the image fits already.
 * No step shrinks by more than 2:1, since a bilinear resize skips thin lines beyond that.
 */
export function halvingSteps(size: Size, maxSide: number): Size[] {
  const scale = maxSide / Math.max(size.width, size.height);
  const shrink = (from: number, original: number): number =>
    Math.max(Math.ceil(from / 2), Math.round(original * scale));
  const steps: Size[] = [];
  for (let last = size; Math.max(last.width, last.height) > maxSide; steps.push(last)) {
    last = { width: shrink(last.width, size.width), height: shrink(last.height, size.height) };
  }
  return steps;
}
