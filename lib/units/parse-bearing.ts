import { asBearing, rounded, wrapDegrees, type Bearing } from '@/lib/geometry/angle';
import { wordsFor } from '@/lib/i18n';
import { LABEL_LANGUAGES } from '@/lib/validations/project';
import { DIRECTIONS } from '@/lib/vastu/names';

import { readDegrees } from './parse-angle';
import { plainTyping } from './typed-text';

type BearingFault = 'not-a-bearing' | 'disagrees';

const COMPASS_STEP = 360 / DIRECTIONS.length;
/** A phone's compass may name only the nearest of the four quarters. */
const NAMED_WITHIN = 45;
/** Hindi also names the four corners by their two sides. */
const CORNERS_BY_SIDES = { 'उत्तर-पूर्व': 45, 'दक्षिण-पूर्व': 135, 'दक्षिण-पश्चिम': 225, 'उत्तर-पश्चिम': 315 };

const squeezed = (name: string): string => plainTyping(name).replace(/[ .,-]/g, '');

/** Every name that the app prints for a direction. */
const BEARING_BY_NAME = new Map<string, number>([
  ...Object.entries(CORNERS_BY_SIDES).map(([name, degrees]) => [squeezed(name), degrees] as const),
  ...LABEL_LANGUAGES.map(wordsFor).flatMap((words) =>
    DIRECTIONS.flatMap((code, index) =>
      [code, words(`directionName.${code}`), words(`directionShort.${code}`)].map(
        (name) => [squeezed(name), index * COMPASS_STEP] as const,
      ),
    ),
  ),
]);

/** An angle, and the bearings of any names before and after it. */
function splitAtAngle(text: string): { before?: number; degrees: number; after?: number } | null {
  const start = text.search(/^-|^[.,]|\d/);
  for (let end = text.length; start >= 0 && end > start; end--) {
    const degrees = readDegrees(text.slice(start, end));
    const names = [text.slice(0, start), text.slice(end)].map(squeezed);
    const [before, after] = names.map((name) => BEARING_BY_NAME.get(name));
    if (degrees !== null && names.every((name) => !name || BEARING_BY_NAME.has(name)))
      return { before, degrees, after };
  }
  return null;
}

/** A surveyor's "S 30 W": so many degrees from north or south, towards east or west. */
function quadrantBearing(from: number, degrees: number, towards: number): Bearing | BearingFault {
  if (from % 180 !== 0 || towards % 180 !== 90 || degrees < 0 || degrees > 90) return 'not-a-bearing';
  return rounded(asBearing(from + (wrapDegrees(towards - from) === 90 ? degrees : -degrees)));
}

/** A compass bearing to 0.1°, from "73", "73° E", "N 30 E" or "NE". */
export function parseBearing(typed: string): Bearing | BearingFault {
  const text = plainTyping(typed);
  const named = BEARING_BY_NAME.get(squeezed(text));
  if (named !== undefined) return asBearing(named);
  const split = splitAtAngle(text);
  if (!split || Math.abs(split.degrees) > 360) return 'not-a-bearing';
  const { before, degrees, after } = split;
  if (before !== undefined && after !== undefined) return quadrantBearing(before, degrees, after);
  const offName = Math.abs(wrapDegrees(degrees - (before ?? after ?? degrees) + 180) - 180);
  return offName <= NAMED_WITHIN ? rounded(asBearing(degrees)) : 'disagrees';
}
