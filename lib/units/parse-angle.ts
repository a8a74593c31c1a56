import { roundDegrees } from '@/lib/geometry/angle';

import { plainTyping } from './typed-text';

const ANGLE = /^([+-]?) ?(\d{1,6}[.,]?|\d{0,6}[.,]\d+) ?(?:[°º˚]|deg(?:rees?)?)?$/;

/** Degrees in [0, 360) to 0.1°, or null if the text is no angle. */
export function parseAngle(text: string): number | null {
  const match = ANGLE.exec(plainTyping(text));
  return match && roundDegrees(Number(match[1] + match[2].replace(',', '.')));
}
