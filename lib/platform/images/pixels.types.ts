import type { Box } from '@/lib/geometry/box';
import type { Pixels } from '@/types/pixels';

/** A region of a stored plan, on white, at auto-detect's working size. The region lies inside the plan. */
export type ReadPixels = (imageUri: string, region: Box) => Promise<Pixels>;
