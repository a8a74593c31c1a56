import type { Size } from '@/lib/geometry/box';
import { halvingSteps } from '@/lib/geometry/halving';

/** The long side, in pixels, at which a plan is searched. */
const WORKING_SIDE = 1024;

/** The sizes to resize through, ending at the working size. */
export function shrinkSteps(size: Size): Size[] {
  return halvingSteps(size, WORKING_SIDE);
}
