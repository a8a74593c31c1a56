/** Clockwise from north. */
// prettier-ignore
export const DIRECTIONS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const SIDES = ['N', 'E', 'S', 'W'] as const;
export type Side = (typeof SIDES)[number];

const PADA_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export const PADAS_PER_SIDE = PADA_NUMBERS.length;
export type PadaCode = `${Side}${(typeof PADA_NUMBERS)[number]}`;

/** Clockwise from the north-west corner. */
export const PADA_CODES: readonly PadaCode[] = SIDES.flatMap((side) =>
  PADA_NUMBERS.map((number) => `${side}${number}` as const),
);

export function sideOf(code: PadaCode): Side {
  return code[0] as Side;
}

/** The pada `steps` further clockwise round the ring; negative steps go anticlockwise. */
export function padaAfter(code: PadaCode, steps: number): PadaCode {
  const count = PADA_CODES.length;
  return PADA_CODES[(PADA_CODES.indexOf(code) + (steps % count) + count) % count];
}

export function indexOnSide(code: PadaCode): number {
  return Number(code[1]);
}
