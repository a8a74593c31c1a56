import type { Size } from '@/lib/geometry/box';
import type { Words } from '@/lib/i18n';
import { DIRECTIONS, PADA_CODES } from '@/lib/vastu/names';

import { captionOf, PADDING, type Caption } from '@/lib/text/text-size';

/** The grid's own labels in one language. */
export type GridCaptions = {
  codes: Caption[];
  /** The codes without padding, as they stand in the band. */
  bareCodes: Caption[];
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
    const codes = PADA_CODES.map((code) => captionOf(code));
    captions = {
      codes,
      bareCodes: codes.map((code) => ({ ...code, width: code.width - 2 * PADDING, height: code.height - 1 })),
      named,
      largestNamed: { width: Math.max(...named.map(({ width }) => width)), height: named[0].height },
      directions: DIRECTIONS.map((code) => captionOf(words(`directionShort.${code}`))),
      brahmasthan: captionOf(words('brahmasthan')),
    };
    known.set(words, captions);
  }
  return captions;
}
