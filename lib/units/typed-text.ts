const DEVANAGARI_ZERO = 0x0966;
const NUKTA = /\u093C/g;
const VULGAR_FRACTIONS: Record<string, string> = {
  '¼': '1/4',
  '½': '1/2',
  '¾': '3/4',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

/** What a keyboard may put in place of plain digits, signs, marks and letters. */
export function plainTyping(text: string): string {
  return text
    .normalize('NFD')
    .replace(NUKTA, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[¼½¾⅛⅜⅝⅞]/g, (fraction) => ` ${VULGAR_FRACTIONS[fraction]}`)
    .replace(/[−–—]/g, '-')
    .replace(/[’‘′`´]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
