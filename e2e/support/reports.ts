// Exports as a person makes them, and the tools that open the files.
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import formatOne from '@/testing/fixtures/stored-format-1.json';
import type { Project } from '@/types/project';

import { button } from './editor';
import { seedProjects, storeFiles } from './stored-data';

type FileFormat = 'PNG' | 'SVG' | 'JSON';

/** Stores the format-1 project, changed, over this image, and opens its Export screen. */
export async function seedExport(page: Page, image: Buffer, change: Partial<Project> = {}) {
  const { width, height } = await sharp(image).metadata();
  await seedProjects(page, [{ planWidthPx: width, planHeightPx: height, ...change }]);
  await storeFiles(page, [formatOne.project.planFileUri.replace(formatOne.project.id, 'plan0')], image);
  await page.goto('/projects/plan0/export');
  await expect(page.getByRole('heading', { name: 'Export' })).toBeVisible();
}

/** From Analysis. */
export async function openExport(page: Page) {
  await button(page, 'Export').tap();
  await expect(page.getByRole('heading', { name: 'Export' })).toBeVisible();
}

export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).tap();

export async function exportFile(page: Page, format: FileFormat) {
  await choose(page, format);
  const downloading = page.waitForEvent('download');
  await button(page, `Export ${format}`).tap();
  const download = await downloading;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The HTML that goes to the print dialog, which is what a phone hands to expo-print. */
export async function exportHtml(page: Page, size: 'A4' | 'Letter' = 'A4') {
  await choose(page, 'PDF');
  await choose(page, size);
  await button(page, 'Export PDF').tap();
  await expect(page.getByText('The report went to the print dialog')).toBeVisible();
  return (await page.locator('iframe').getAttribute('srcdoc'))!;
}

/** Printed at the HTML's own page size. */
export async function printPdf(page: Page, html: string, options: Parameters<Page['pdf']>[0] = {}) {
  const printing = await page.context().newPage();
  await printing.setContent(html);
  const pdf = await printing.pdf({ preferCSSPageSize: true, ...options });
  await printing.close();
  return pdf;
}

export const exportPdf = async (page: Page, size?: 'A4' | 'Letter') => printPdf(page, await exportHtml(page, size));

const run = (tool: string, args: string[], input: Buffer) => execFileSync(tool, args, { input, maxBuffer: 2 ** 28 });

export const pdfInfo = (pdf: Buffer) => String(run('pdfinfo', ['-'], pdf));
export const pdfFonts = (pdf: Buffer) => String(run('pdffonts', ['-'], pdf));
export const pdfPageTexts = (pdf: Buffer) =>
  String(run('pdftotext', ['-raw', '-', '-'], pdf))
    .split('\f')
    .slice(0, -1);
/** In points, where it first appears. */
export function pdfWordWidth(pdf: Buffer, word: string) {
  const boxes = String(run('pdftotext', ['-bbox', '-', '-'], pdf));
  const [, left, right] = new RegExp(`xMin="([^"]+)"[^>]*xMax="([^"]+)"[^>]*>${word}<`).exec(boxes)!;
  return Number(right) - Number(left);
}
export const pdfFirstPage = (pdf: Buffer) => run('pdftoppm', ['-png', '-r', '200', '-singlefile', '-'], pdf);
export const svgPicture = (svg: Buffer) => run('rsvg-convert', ['--zoom', '3'], svg);

/** A report's lines may break anywhere, so texts are compared without their spaces. */
export const squeezed = (text: string) => text.replace(/\s/g, '');

/** The text of an SVG as a browser reads it, which fails if the file is not well-formed. */
export function svgText(page: Page, svg: Buffer) {
  return page.evaluate((source) => {
    const parsed = new DOMParser().parseFromString(source, 'image/svg+xml');
    if (parsed.querySelector('parsererror, script')) throw new Error('The SVG is broken.');
    return [...parsed.querySelectorAll('text')].map(({ textContent }) => textContent).join('\n');
  }, String(svg));
}

/** Also gives the text of the view that was captured, as it was when it left the page. */
export async function exportPicture(page: Page) {
  const seen = await page.evaluateHandle(() => {
    const removed: string[] = [];
    new MutationObserver((changes) => {
      for (const { removedNodes } of changes) removedNodes.forEach((node) => removed.push(node.textContent ?? ''));
    }).observe(document.body, { childList: true, subtree: true });
    return removed;
  });
  const file = await exportFile(page, 'PNG');
  return { ...file, text: (await seen.jsonValue()).join('\n') };
}
