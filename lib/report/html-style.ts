import type { LabelLanguage } from '@/types/project';

import { fontStack } from './embedded';
import { INK } from './look';
import { PAGE_MARGIN, type PageSetup, type PageSize } from './paper';

const CSS_PAGE_SIZE: Record<PageSize, string> = { a4: 'A4', letter: 'letter' };

/** No box has a page's height, since that adds blank pages. Engines that cannot number pages ignore the rule. */
export function printStyle(language: LabelLanguage, { size, marginsInCss }: PageSetup): string {
  const margins = `margin: ${PAGE_MARGIN}pt;
  @top-left { content: ''; }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt ${fontStack('en')}; color: ${INK.muted}; }`;
  return `
@page { size: ${CSS_PAGE_SIZE[size]}; ${marginsInCss ? margins : ''} }
* { margin: 0; padding: 0; box-sizing: border-box; }
html { color-scheme: only light; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9.5pt/${language === 'hi' ? 1.55 : 1.4} ${fontStack(language)}; color: ${INK.text}; overflow-wrap: anywhere; padding: 0 1pt; }
h1, h2, b, th { font-weight: 600; }
h1 { font-size: 19pt; }
h2 { font-size: 11pt; color: ${INK.accent}; padding: 14pt 0 3pt; break-after: avoid; }
header { padding-bottom: 7pt; border-bottom: 1.5pt solid ${INK.accent}; }
.muted { color: ${INK.muted}; }
.facts { padding: 7pt 0; }
.plan { display: block; width: 100%; height: auto; break-inside: avoid; }
.legend { list-style: none; padding-top: 6pt; font-size: 8.5pt; color: ${INK.muted}; break-inside: avoid; }
.legend li { display: inline-block; margin: 1pt 10pt 1pt 0; }
.legend svg { vertical-align: middle; margin-right: 3pt; }
.warnings { break-inside: avoid; }
.warnings h2, .warnings ::marker { color: ${INK.warning}; }
.warnings ul { padding-left: 12pt; }
.notes { white-space: pre-wrap; }
.together { break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; }
tr { break-inside: avoid; }
th, td { padding: 3pt 4pt 3pt 0; text-align: left; vertical-align: baseline; border-bottom: 0.5pt solid ${INK.rule}; }
th { font-size: 8pt; color: ${INK.muted}; border-bottom-color: ${INK.muted}; }
.pada { display: flex; align-items: baseline; }
.pada b { flex: none; width: 21pt; margin-right: 4pt; border-radius: 3pt; text-align: center; }
.area { display: flex; flex-wrap: wrap; justify-content: space-between; max-width: 81pt; }
.area span:first-child { padding-right: 3pt; }
.pair { display: flex; gap: 10pt; align-items: flex-start; }
.key { font-size: 8.5pt; color: ${INK.muted}; }
.key p { padding-bottom: 5pt; }
.key svg { flex: none; width: 60%; height: auto; }
footer { padding-top: 10pt; font-size: 8pt; color: ${INK.muted}; break-inside: avoid; }
footer p + p { padding-top: 3pt; }
`;
}
