import type { Script } from '@/lib/theme/typography';
import type { LabelLanguage } from '@/types/project';

import type { Figure } from './figure';
import { INK } from './look';
import { sceneSvg } from './scene-svg';

/** The app's four font files, each as base64. */
export type ReportFonts = Record<Script, { regular: string; bold: string }>;

/** What a document carries inside it. `image` is a data URI of its figure's crop. */
export type Embedded = { fonts: ReportFonts; image: string | null };

const FAMILY: Record<Script, string> = { latin: 'Inter', devanagari: "'Noto Sans Devanagari'" };

export function fontStack(language: LabelLanguage): string {
  const families = language === 'hi' ? [FAMILY.devanagari, FAMILY.latin] : [FAMILY.latin, FAMILY.devanagari];
  return [...families, 'Helvetica', 'Arial', 'sans-serif'].join(', ');
}

/** A phone prints without waiting for fonts, and `swap` keeps text from being invisible meanwhile. */
export function fontFaces(fonts: ReportFonts): string {
  const face = (script: Script, weight: number, base64: string): string =>
    `@font-face{font-family:${FAMILY[script]};font-weight:${weight};font-display:swap;` +
    `src:url(data:font/ttf;base64,${base64}) format('truetype')}`;
  return (['devanagari', 'latin'] as const)
    .flatMap((script) => [face(script, 400, fonts[script].regular), face(script, 600, fonts[script].bold)])
    .join('\n');
}

/** SVG elements in the figure's own units. They reach past its edges, so the `<svg>` round them must clip. */
export function figureSvg({ size, scene, crop }: Figure, image: string | null): string {
  const place = crop && `x="${crop.box.x}" y="${crop.box.y}" width="${crop.box.width}" height="${crop.box.height}"`;
  return [
    image ? `<image ${place} preserveAspectRatio="none" xlink:href="${image}"/>` : '',
    `<g stroke-linejoin="round">${sceneSvg(scene)}</g>`,
    `<rect width="${size.width}" height="${size.height}" fill="none" stroke="${INK.rule}" stroke-width="2"/>`,
  ].join('\n');
}
