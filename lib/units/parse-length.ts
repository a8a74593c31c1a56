import type { LengthUnit } from '@/types/project';

import { METRES_PER_INCH } from './format';
import { plainTyping } from './typed-text';

type LengthFault = 'not-a-length' | 'zero' | 'ambiguous-comma';

const FOOT = 12 * METRES_PER_INCH;

const NUMBER = String.raw`(\d[\d.,]*|[.,]\d+)`;
const FEET = String.raw`(?:'|ft\.?|feet|foot)`;
const INCHES = String.raw`(?:"|in\.?|inch|inches)`;
const FEET_AND_INCHES = new RegExp(
  String.raw`^(\d+) ?${FEET} ?-? ?(\d{1,2}(?:[.,]\d+)?)(?: ?([¼½¾])| (\d+)/(\d+))? ?${INCHES}?$`,
);
const VULGAR_FRACTIONS: Record<string, number> = { '¼': 0.25, '½': 0.5, '¾': 0.75 };

const UNITS = [
  { names: FEET, metres: FOOT, small: false },
  { names: INCHES, metres: METRES_PER_INCH, small: true },
  { names: String.raw`(?:m|mtrs?|met(?:re|er)s?)\.?`, metres: 1, small: false },
  { names: 'cms?', metres: 0.01, small: true },
  { names: 'mm', metres: 0.001, small: true },
].map((unit) => ({ ...unit, pattern: new RegExp(`^${NUMBER} ?${unit.names}$`) }));

const BARE_NUMBER = new RegExp(`^${NUMBER}$`);
const SPACED_THOUSANDS = /^(\d{1,3}) (\d{3})(?= ?[cm]m$)/;
const GROUPED = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/;

/** "3,800" is thousands of a small unit. Of metres or feet it might as well be 3.8, so it is refused. */
function readNumber(digits: string, smallUnit: boolean): number | 'ambiguous-comma' {
  if (!GROUPED.test(digits)) return Number(digits.replace(',', '.'));
  return smallUnit || digits.includes('.') ? Number(digits.replaceAll(',', '')) : 'ambiguous-comma';
}

function readMetres(text: string): number | 'ambiguous-comma' {
  const mixed = FEET_AND_INCHES.exec(text);
  if (mixed) {
    const [, feet, wholeInches, vulgar, above = 0, below = 1] = mixed;
    const inches = Number(wholeInches.replace(',', '.')) + (VULGAR_FRACTIONS[vulgar] ?? Number(above) / Number(below));
    return inches < 12 ? Number(feet) * FOOT + inches * METRES_PER_INCH : NaN;
  }
  for (const { pattern, metres, small } of UNITS) {
    const digits = pattern.exec(text)?.[1];
    if (digits === undefined) continue;
    const number = readNumber(digits, small);
    return typeof number === 'number' ? number * metres : number;
  }
  return NaN;
}

/** Metres. A bare number is in `unit`. */
export function parseLength(typed: string, unit: LengthUnit): number | LengthFault {
  const text = plainTyping(typed).replace(SPACED_THOUSANDS, '$1$2');
  const metres = readMetres(BARE_NUMBER.test(text) ? `${text} ${unit}` : text);
  if (typeof metres !== 'number') return metres;
  if (!Number.isFinite(metres)) return 'not-a-length';
  return metres > 0 ? metres : 'zero';
}
