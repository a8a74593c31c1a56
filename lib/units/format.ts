import type { Degrees } from '@/lib/geometry/angle';
import type { Words } from '@/lib/i18n';
import type { LengthUnit } from '@/types/project';

export const METRES_PER_INCH = 0.0254;
const INCHES_PER_FOOT = 12;
const SQUARE_METRES_PER_SQUARE_FOOT = (METRES_PER_INCH * INCHES_PER_FOOT) ** 2;

/** What a printed length is rounded to, in metres, and a printed percentage, as a fraction. */
export const LENGTH_STEP: Record<LengthUnit, number> = { feet: METRES_PER_INCH / 2, metres: 0.01 };
export const PERCENT_STEP = 0.001;

/** At most this many decimals, with no trailing zeros. */
const decimal = (value: number, places: number): string => String(Number(value.toFixed(places)));

/** Only for areas: a length is also typed, and "1,234 m" could mean two things. */
const withCommas = (number: string): string => number.replace(/\B(?=(\d{3})+(\.|$))/g, ',');

/** To the half inch (12'6", 3'4.5") or to the centimetre (3.81 m). The unit is English unless `words` are given. */
export function formatLength(metres: number, unit: LengthUnit, words?: Words): string {
  if (unit === 'metres') return `${decimal(metres, 2)} ${words?.('unit.metres') ?? 'm'}`;
  const inches = Math.round(metres / LENGTH_STEP.feet) / 2;
  return `${Math.floor(inches / INCHES_PER_FOOT)}'${inches % INCHES_PER_FOOT}"`;
}

export function formatArea(squareMetres: number, unit: LengthUnit, words: Words): string {
  const value = unit === 'metres' ? squareMetres : squareMetres / SQUARE_METRES_PER_SQUARE_FOOT;
  const places = (unit === 'metres' ? 2 : 1) - (value >= 100 ? 1 : 0);
  return `${withCommas(decimal(value, places))} ${words(unit === 'metres' ? 'unit.squareMetres' : 'unit.squareFeet')}`;
}

/** To 0.1%. What is too small for that, but not nothing, says so. */
export function formatPercent(fraction: number): string {
  return fraction > 0 && fraction < PERCENT_STEP / 2 ? '<0.1%' : `${decimal(fraction * 100, 1)}%`;
}

/** Whole percentages of fractions that sum to 1. They sum to 100: those that lost most in rounding down go up. */
export function wholePercents(fractions: readonly number[]): number[] {
  const percents = fractions.map((fraction) => Math.floor(fraction * 100));
  const spare = 100 - percents.reduce((sum, percent) => sum + percent, 0);
  // Rounded, so that equal losses stay in their order whatever the last digits say.
  const losses = fractions.map((fraction, i) => ({ i, loss: Math.round((fraction * 100 - percents[i]) * 1e6) }));
  losses.sort((a, b) => b.loss - a.loss || a.i - b.i);
  for (const { i } of losses.slice(0, spare)) percents[i]++;
  return percents;
}

/** Wrapped into [0, 360) after rounding: 359.96 reads 0.0°. */
export function formatDegrees(degrees: Degrees, places = 1): string {
  const steps = 360 * 10 ** places;
  const wrapped = ((Math.round(degrees * 10 ** places) % steps) + steps) % steps;
  return `${(wrapped / 10 ** places).toFixed(places)}°`;
}
