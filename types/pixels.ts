/** Row by row, four bytes a pixel: red, green, blue, alpha. */
export type Pixels = { width: number; height: number; data: Uint8Array | Uint8ClampedArray };
