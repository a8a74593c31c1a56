/** At most `length` UTF-16 units, with no half of an emoji and no space left at the end. */
export function cutText(text: string, length: number): string {
  return text
    .slice(0, length)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}
