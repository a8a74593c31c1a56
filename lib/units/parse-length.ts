import type { LengthUnit } from '@/types/project';

import { METRES_PER_INCH } from './format';
import { plainTyping } from './typed-text';

type LengthFault = 'not-a-length' | 'zero' | 'ambiguous-comma';

/** `small` units are written in thousands. `next` is the unit of a second number that has none: 12' 6. */
type Unit = { names: RegExp; metres: number; small?: boolean; next?: Unit };

const INCH: Unit = { names: /^("|ins?|inch(es)?|इंच|इन्च)$/, metres: METRES_PER_INCH, small: true };
const FOOT: Unit = { names: /^('|ft|feets?|foot|fit|फीट|फुट|फिट|फूट)$/, metres: 12 * METRES_PER_INCH, next: INCH };
const YARD: Unit = { names: /^(yds?|yards?|ga[jz]|गज)$/, metres: 36 * METRES_PER_INCH };
const MILLIMETRE: Unit = { names: /^(mm|millimet(re|er)s?|मिमी|मिलीमीटर)$/, metres: 0.001, small: true };
const CENTIMETRE: Unit = { names: /^(cms?|centimet(re|er)s?|सेमी|सेंमी|सेंटीमीटर)$/, metres: 0.01, small: true };
const METRE: Unit = { names: /^(m|mts?|mtrs?|met(re|er)s?|मी|मीटर)$/, metres: 1 };
const UNITS = [INCH, FOOT, YARD, MILLIMETRE, CENTIMETRE, METRE];

/** The two units in which one length may be given, the larger first. */
const PAIRS = [
  [FOOT, INCH],
  [YARD, FOOT],
  [METRE, CENTIMETRE],
  [METRE, MILLIMETRE],
];

const NUMBER = String.raw`\d+(?:[.,]\d+)*\.?|[.,]\d+`;
/** A fraction, or a number with or without one; then its unit. */
const TERM = String.raw`(?:(\d+/\d+)|(${NUMBER})(?:[ -]+(\d+/\d+))?) ?(['"]|[a-z\u0900-\u097F]+\.?)?`;
const ONE_TERM = new RegExp(`^${TERM}$`);
const TWO_TERMS = /^([\d\s.,/-]+(?:'|[a-z\u0900-\u097F]+\.?))(?:[ ,-]|and |और )*(\d.*)$/;
const FEET_DASH_INCHES = /^(\d+) ?- ?(?=\d+(?![\d/]))/;
const SPACED_THOUSANDS = /^(\d{1,3}) (\d{3})(?= ?[cm]m$)/;
const GROUPED = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/;

/** "3,800" is thousands of a small unit. Of metres or feet it might as well be 3.8, so it is refused. */
function readNumber(digits: string, { small }: Unit): number | 'ambiguous-comma' {
  if (!GROUPED.test(digits)) return Number(digits.replace(',', '.'));
  return small || digits.includes('.') ? Number(digits.replaceAll(',', '')) : 'ambiguous-comma';
}

function readTerm(text: string, bare: Unit | undefined): { metres: number; unit: Unit } | LengthFault {
  const match = ONE_TERM.exec(text);
  if (!match) return 'not-a-length';
  const [, loneFraction, digits = '0', fraction = loneFraction ?? '0/1', name] = match;
  const unit = name ? UNITS.find(({ names }) => names.test(name.replace('.', ''))) : bare;
  const [above, below] = fraction.split('/').map(Number);
  if (!unit || above >= below) return 'not-a-length';
  const whole = readNumber(digits, unit);
  if (typeof whole !== 'number') return whole;
  return Number.isFinite(whole) ? { metres: (whole + above / below) * unit.metres, unit } : 'not-a-length';
}

function readMetres(text: string, bare: Unit): number | LengthFault {
  const [, firstText = text, secondText] = TWO_TERMS.exec(text) ?? [];
  const first = readTerm(firstText, bare);
  if (typeof first === 'string' || !secondText) return typeof first === 'string' ? first : first.metres;
  const second = readTerm(secondText, first.unit.next);
  if (typeof second === 'string') return second;
  const paired = PAIRS.some(([larger, smaller]) => larger === first.unit && smaller === second.unit);
  return paired && second.metres < first.unit.metres ? first.metres + second.metres : 'not-a-length';
}

/** Metres. A bare number is in `unit`. */
export function parseLength(typed: string, unit: LengthUnit): number | LengthFault {
  const text = plainTyping(typed).replace(SPACED_THOUSANDS, '$1$2').replace(FEET_DASH_INCHES, "$1'");
  const metres = readMetres(text, unit === 'feet' ? FOOT : METRE);
  return metres === 0 ? 'zero' : metres;
}

/** What else the typed number may have meant, in metres: 12.6 for 12'6", or the same digits in another unit. */
export function otherLengths(typed: string): { feetAndInches: number | undefined; inOtherUnits: number[] } {
  const [digits = ''] = new RegExp(NUMBER).exec(plainTyping(typed)) ?? [];
  const read = (text: string): number[] => [parseLength(text, 'feet')].filter((metres) => typeof metres === 'number');
  return {
    feetAndInches: read(digits.replace(/[.,]|$/, "'"))[0],
    inOtherUnits: ['mm', 'cm', 'in', 'ft', 'm'].flatMap((unit) => read(digits + unit)),
  };
}
