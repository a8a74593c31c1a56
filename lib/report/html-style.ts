import { COLOUR } from '@/lib/scene/styles';
import { SCRIPT_OF_LANGUAGE } from '@/lib/theme/typography';
import type { LabelLanguage } from '@/types/project';

import { fontStack } from './fonts';
import { INK } from './look';
import { ENGINES, PAGE_MARGIN, type PageSetup, type PageSize } from './paper';

const CSS_PAGE_SIZE: Record<PageSize, string> = { a4: 'A4', letter: 'letter' };

/** Engines that cannot number pages ignore that rule. */
function pageRule({ size, engine }: PageSetup): string {
  const margins = `margin: ${PAGE_MARGIN}pt;
  @top-left { content: ''; }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt ${fontStack('latin')}; color: ${INK.muted}; }`;
  return `@page { size: ${CSS_PAGE_SIZE[size]}; ${ENGINES[engine].marginsInCss ? margins : ''} }`;
}

/** No box has a page's height, since that adds blank pages. */
const contentRules = (language: LabelLanguage): string => `
* { margin: 0; padding: 0; box-sizing: border-box; }
html { color-scheme: only light; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9.5pt/${language === 'hi' ? 1.55 : 1.4} ${fontStack(SCRIPT_OF_LANGUAGE[language])}; color: ${INK.text}; overflow-wrap: anywhere; padding: 0 1pt; }
h1, h2, h3, b, th, .doors { font-weight: 600; }
h1 { font-size: 19pt; }
h2 { font-size: 13pt; color: ${INK.accent}; padding: 14pt 0 2pt; break-after: avoid; }
h3 { font-size: 10.5pt; color: ${INK.accent}; padding: 12pt 0 2pt; break-after: avoid; }
header { display: flex; justify-content: space-between; gap: 16pt; padding-bottom: 7pt; border-bottom: 1.5pt solid ${INK.accent}; }
address { flex: none; max-width: 42%; font-style: normal; font-size: 8.5pt; text-align: right; }
address div:nth-child(2) { font-weight: 600; }
.muted { color: ${INK.muted}; }
.remark { padding: 4pt 0; font-size: 8pt; color: ${INK.muted}; }
.lead { padding-top: 0; break-after: avoid; }
.doors { padding-top: 4pt; font-size: 12pt; }
.door { color: ${COLOUR.door}; }
.warnings { padding: 4pt 0 0 12pt; color: ${INK.warning}; }
.together { break-inside: avoid; }
.plan { display: block; width: 100%; height: auto; }
.legend { list-style: none; padding: 2pt 0 6pt; font-size: 8pt; color: ${INK.muted}; }
.legend li { display: inline-block; margin: 1pt 9pt 1pt 0; }
.legend svg { width: 19.6pt; height: 14pt; vertical-align: middle; margin-right: 3pt; }
.notes { white-space: pre-wrap; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; }
tr { break-inside: avoid; }
th, td { padding: 2.5pt 8pt 2.5pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${INK.rule}; }
th { font-size: 8pt; color: ${INK.muted}; border-bottom-color: ${INK.muted}; vertical-align: bottom; }
.tiled { display: flex; align-items: baseline; }
.tiled > b { flex: none; min-width: 1.5em; padding: 0 2pt; margin-right: 4pt; border-radius: 3pt; text-align: center; }
.area { display: flex; flex-wrap: wrap; justify-content: space-between; max-width: 74pt; }
.area span:first-child { padding-right: 3pt; }
.shares, .bar { position: relative; display: flex; gap: 1pt; height: 4.5pt; margin-top: 0.5em; }
.shares i, .bar i { border-radius: 2pt; background: #C9CDD3; }
.shares i:first-child { background: ${INK.accent}; }
.bar u { position: absolute; top: -2pt; bottom: -2pt; width: 1pt; background: ${INK.text}; }
`;

/** Sizes are written in points of the paper, and given in the px that this engine prints at that size. */
export function printStyle(language: LabelLanguage, page: PageSetup): string {
  const { pxPerPoint } = ENGINES[page.engine];
  const inPx = (_: string, points: string): string => `${Number((Number(points) * pxPerPoint).toFixed(3))}px`;
  return `\n${pageRule(page)}${contentRules(language).replace(/([\d.]+)pt\b/g, inPx)}`;
}
