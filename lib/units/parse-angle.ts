import { asImageAngle, rounded, type ImageAngle } from '@/lib/geometry/angle';

import { plainTyping } from './typed-text';

/** A fourth digit is a slip, such as 1730 for 17°30'. */
const NUMBER = String.raw`(\d{1,3}[.,]?|\d{0,3}[.,]\d+)`;
const DEGREES = String.raw`(?:°|d|degs?\.?|degrees?|डिग्री|अंश)`;
const MINUTES = String.raw`(?:'|m|mins?\.?|minutes?)`;
const SECONDS = String.raw`(?:"|secs?\.?|seconds?)`;
const ANGLE = new RegExp(
  String.raw`^([+-]?) ?${NUMBER}(?: ?${DEGREES}(?: ?${NUMBER}(?: ?${MINUTES}(?: ?${NUMBER} ?${SECONDS}?)?)?)?)?$`,
);

/** Degrees as typed, with any minutes and seconds, or null if the text is no angle. */
export function readDegrees(text: string): number | null {
  const match = ANGLE.exec(plainTyping(text));
  if (!match) return null;
  const [degrees, minutes, seconds] = match.slice(2).map((digits = '0') => Number(digits.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return null;
  return (match[1] === '-' ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Degrees in [0, 360) to 0.1°, or null if the text is no angle. */
export function parseAngle(text: string): ImageAngle | null {
  const degrees = readDegrees(text);
  return degrees === null ? null : rounded(asImageAngle(degrees));
}
