export const LIMITS = {
  nameLength: 80,
  labelLength: 60,
  notesLength: 5000,
  preparedByLength: 200,
  preparedByLines: 4,
  polygonPoints: 500,
  /** Each of doors, exclusions and details. */
  items: 200,
  fileBytes: 50 * 1024 * 1024,
  imagePixels: 250_000_000,
  planSidePx: 4096,
  leastPlanSidePx: 32,
} as const;
