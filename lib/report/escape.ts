/**
 * A whole surrogate pair, which is kept, or what XML 1.0 forbids: most control characters, half a pair, U+FFFE and
 * U+FFFF. With the `u` flag instead, the pattern that Babel makes for phones also drops the letter before half a pair.
 */
const PAIR_OR_ILLEGAL = /([\ud800-\udbff][\udc00-\udfff])|[^\t\n\r\u0020-\ud7ff\ue000-\ufffd]/g;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Any text, made safe as the content or an attribute of SVG or HTML. */
export function escapeMarkup(text: string): string {
  return text.replace(PAIR_OR_ILLEGAL, '$1').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
