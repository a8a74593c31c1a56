import { scriptOf, type Script } from '@/lib/theme/typography';

/** The app's four font files, each as base64. */
export type ReportFonts = Record<Script, { regular: string; bold: string }>;

const FAMILY: Record<Script, string> = { latin: 'Inter', devanagari: "'Noto Sans Devanagari'" };

/** How far the baseline lies below the middle of a line, in ems. Not every viewer knows `dominant-baseline`. */
const BASELINE_DROP: Record<Script, number> = { latin: 0.36, devanagari: 0.28 };

export const weightOf = (bold: boolean): number => (bold ? 600 : 400);

export function fontStack(script: Script): string {
  return [...new Set([FAMILY[script], ...Object.values(FAMILY)]), 'Helvetica', 'Arial', 'sans-serif'].join(', ');
}

export function baselineOf(text: string, middle: number, fontSize: number): number {
  return middle + BASELINE_DROP[scriptOf(text)] * fontSize;
}

/** A phone prints without waiting for fonts, and `swap` keeps text from being invisible meanwhile. */
export function fontFaces(fonts: ReportFonts): string {
  const face = (script: Script, bold: boolean): string =>
    `@font-face{font-family:${FAMILY[script]};font-weight:${weightOf(bold)};font-display:swap;` +
    `src:url(data:font/ttf;base64,${fonts[script][bold ? 'bold' : 'regular']}) format('truetype')}`;
  return (['devanagari', 'latin'] as const).flatMap((script) => [face(script, false), face(script, true)]).join('\n');
}
