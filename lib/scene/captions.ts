import type { Size } from '@/lib/geometry/box';
import type { Words } from '@/lib/i18n';
import { DIRECTIONS, PADA_CODES } from '@/lib/vastu/names';

import { captionOf, type Caption } from './text-size';

/** The grid's own labels in one language. */
export type GridCaptions = {
  codes: Caption[];
  /** Each code above its devata's name. */
  named: Caption[];
  largestNamed: Size;
  directions: Caption[];
  brahmasthan: Caption;
};

// Translating and measuring 80 labels costs more than drawing the grid, so it is done once a language.
const known = new WeakMap<Words, GridCaptions>();

export function gridCaptions(words: Words): GridCaptions {
  let captions = known.get(words);
  if (!captions) {
    const named = PADA_CODES.map((code) => captionOf(code, words(`devata.${code}`)));
    captions = {
      codes: PADA_CODES.map((code) => captionOf(code)),
      named,
      largestNamed: { width: Math.max(...named.map(({ width }) => width)), height: named[0].height },
      directions: DIRECTIONS.map((code) => captionOf(words(`directionShort.${code}`))),
      brahmasthan: captionOf(words('brahmasthan')),
    };
    known.set(words, captions);
  }
  return captions;
}
