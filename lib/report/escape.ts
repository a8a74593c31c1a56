/**
 * A whole surrogate pair, which is kept, or what XML 1.0 forbids: most control characters, half a pair, U+FFFE and
 * U+FFFF. It has no `u` flag: where Babel rewrites that, the letter before half a pair is dropped too.
 */
const PAIR_OR_ILLEGAL = /([\ud800-\udbff][\udc00-\udfff])|[^\t\n\r\u0020-\ud7ff\ue000-\ufffd]/g;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export function withoutIllegal(text: string): string {
  return text.replace(PAIR_OR_ILLEGAL, '$1');
}

/** Any text, made safe as the content or an attribute of SVG or HTML. */
export function escapeMarkup(text: string): string {
  return withoutIllegal(text).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
