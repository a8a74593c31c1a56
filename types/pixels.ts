import type { Box, Size } from '@/lib/geometry/box';

/** Row by row, four bytes a pixel: red, green, blue, alpha. */
export type Pixels = { width: number; height: number; data: Uint8Array | Uint8ClampedArray };

/** A plan's image. `read` gives a region of whole pixels inside the page, shrunk to the working size if it is larger. */
export type PlanPixels = { page: Size; read(region: Box): Promise<Pixels> };

/** Awaited between steps of long work, with its progress from 0 to 1. It lets the screen answer, and rejects to cancel. */
export type Pause = (progress: number) => Promise<void>;
