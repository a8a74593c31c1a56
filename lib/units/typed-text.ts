const DEVANAGARI_ZERO = 0x0966;

/** What a keyboard may put in place of plain digits, signs and marks. */
export function plainTyping(text: string): string {
  return text
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[−–—]/g, '-')
    .replace(/[’‘′`´]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
