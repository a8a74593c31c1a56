import { withoutInvisible } from '@/lib/text/invisible-text';

const DEVANAGARI_ZERO = 0x966;

/** Latin accents, and the nukta, which most people leave out. */
const MARKS = /[\u0300-\u036F\u093C]/g;
const PUNCTUATION = /[!-/:-@[-`{-~\u02BC\u0964\u0965\u2010-\u2027]/g;

/** One spelling for all that people type alike: "Café A-४०२" is "cafe a402". */
export function searchable(text: string, punctuationAs = ''): string {
  return withoutInvisible(text.normalize('NFKD'))
    .toLowerCase()
    .replace(MARKS, '')
    .replace(/[×*]/g, 'x')
    .replace(PUNCTUATION, punctuationAs)
    .replace(/\u0901/g, '\u0902') // A chandrabindu is often typed as an anusvara.
    .replace(/[\u0966-\u096F]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}
