import type { Words } from '@/lib/i18n';
import { CAPTION_PADDING, captionOf, type Caption } from '@/lib/text/caption';
import { DIRECTIONS, PADA_CODES, type PadaCode } from '@/lib/vastu/names';

/** `bare` is as tight as capitals allow, to stand in a row along the wall. `named` has the devata under the code. */
type PadaCaptions = { bare: Caption; bold: Caption; named: Caption; boldNamed: Caption };

/** The grid's own labels in one language. */
type GridCaptions = { padas: Record<PadaCode, PadaCaptions>; directions: Caption[]; brahmasthan: Caption };

const BARE_HEIGHT = 13;

function padaCaptions(code: PadaCode, words: Words): PadaCaptions {
  const plain = captionOf([code]);
  const lines = [code, words(`devata.${code}`)];
  return {
    bare: { ...plain, width: plain.width - 2 * (CAPTION_PADDING - 1), height: BARE_HEIGHT },
    bold: captionOf([code], true),
    named: captionOf(lines),
    boldNamed: captionOf(lines, true),
  };
}

// Translating and measuring them all costs more than drawing the grid, so it is done once a language.
const known = new WeakMap<Words, GridCaptions>();

export function gridCaptions(words: Words): GridCaptions {
  let captions = known.get(words);
  if (!captions) {
    const padas = Object.fromEntries(PADA_CODES.map((code) => [code, padaCaptions(code, words)]));
    captions = {
      padas: padas as GridCaptions['padas'],
      directions: DIRECTIONS.map((code, i) => captionOf([words(`directionShort.${code}`)], i % 2 === 0)),
      brahmasthan: captionOf([words('brahmasthan')]),
    };
    known.set(words, captions);
  }
  return captions;
}
