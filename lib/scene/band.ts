export const BAND_THICKNESS = 24;
