export const TEXT_STYLES = {
  hero: { size: 26, bold: true },
  title: { size: 22, bold: true },
  heading: { size: 17, bold: true },
  button: { size: 15, bold: true },
  input: { size: 15, bold: false },
  cardTitle: { size: 14, bold: true },
  body: { size: 13, bold: false },
  strong: { size: 13, bold: true },
  caption: { size: 12, bold: false },
  chip: { size: 12, bold: true },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const FONT_FAMILIES = {
  latin: { regular: 'Inter_400Regular', bold: 'Inter_600SemiBold' },
  devanagari: { regular: 'NotoSansDevanagari_400Regular', bold: 'NotoSansDevanagari_600SemiBold' },
} as const;

export type Script = keyof typeof FONT_FAMILIES;

export const SCRIPT_OF_LANGUAGE = { en: 'latin', hi: 'devanagari' } as const;

// Devanagari's vowel marks rise above and hang below the letters.
const LINE_SPACING: Record<Script, number> = { latin: 1.35, devanagari: 1.6 };

/** A text with any Devanagari is set wholly in Noto Sans Devanagari, which covers Latin too. */
export function scriptOf(text: string): Script {
  return /[\u0900-\u097F]/.test(text) ? 'devanagari' : 'latin';
}

export function fontFamilyFor(script: Script, bold: boolean): string {
  return FONT_FAMILIES[script][bold ? 'bold' : 'regular'];
}

export function lineHeightFor(script: Script, size: number): number {
  return Math.ceil(size * LINE_SPACING[script]);
}
