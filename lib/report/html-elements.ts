import { present } from '@/lib/readings/wording';

import { escapeMarkup } from './escape';

/** A heading, and the column's percentage of the table's width. */
export type Column = [string, number];

export const element = (tag: string, text: string, className?: string): string =>
  `<${tag}${className ? ` class="${className}"` : ''}>${escapeMarkup(text)}</${tag}>`;

/** Each text that there is, on a line of its own. */
export const lines = (texts: (string | null)[], className?: string): string =>
  present(...texts)
    .map((text) => element('div', text, className))
    .join('');

/** Each cell is markup already. */
export function table(columns: Column[], rows: string[][]): string {
  const head = columns.map(([text, share]) => `<th style="width:${share}%">${escapeMarkup(text)}</th>`).join('');
  const body = rows.map((cells) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`).join('\n');
  return `<table><thead><tr>${head}</tr></thead><tbody>\n${body}\n</tbody></table>`;
}

/** Kept on one page. */
export const together = (...markup: string[]): string => `<section class="together">${markup.join('\n')}</section>`;
