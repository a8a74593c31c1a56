/** At most `length` UTF-16 units, with no half of an emoji and no space left at the end. */
export function cutText(text: string, length: number): string {
  return text
    .slice(0, length)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

const KEPT_ENDING = 24;

/** At most `length` units. The ending stays, since that is where a name has its version. */
export function cutMiddle(text: string, length: number): string {
  if (text.length <= length) return text;
  // Not from the second half of an emoji, nor from a vowel sign without its letter.
  const ending = text.slice(-KEPT_ENDING).replace(/^[\uDC00-\uDFFF\u0900-\u0903\u093A-\u094F\s]+/, '');
  return `${cutText(text, length - ending.length - 1)}…${ending}`;
}

/** What follows the last line allowed is joined to it, so that no pasted text is lost. */
export function withinLines(text: string, most: number): string {
  const lines = text.split(/\r\n?|\n/);
  return [...lines.slice(0, most - 1), ...(lines.length >= most ? [lines.slice(most - 1).join(' ')] : [])].join('\n');
}
