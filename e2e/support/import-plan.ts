import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { planFile, type PlanFile } from './fixtures';

/** From the list, which is opened first if the app is not running yet. */
export async function openImport(page: Page) {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByRole('button', { name: 'New plan' }).click();
  await expect(page.getByRole('heading', { name: 'Import a plan' })).toBeVisible();
}

/** `file` may also be a path. */
export async function pickFile(page: Page, file: PlanFile | string, source: 'Files' | 'Photos' | 'Restore' = 'Files') {
  const chooser = page.waitForEvent('filechooser');
  // By the keyboard, which need not wait a second for the screen's entrance to end.
  await page.getByRole('button', { name: source, exact: true }).press('Enter');
  await (await chooser).setFiles(file);
}

export const pageButton = (page: Page, number: number) =>
  page.getByRole('button', { name: `Page ${number}`, exact: true });

export const nameField = (page: Page) => page.getByRole('textbox', { name: 'Name', exact: true });

/** The file behind the preview, which is the one that will be stored. */
export async function previewed(page: Page) {
  const base64 = await page
    .getByRole('img', { name: 'Preview of the plan' })
    .evaluate(async (image: HTMLImageElement) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(image.src)).blob());
      await new Promise((done) => (reader.onload = done));
      return String(reader.result).split(',')[1];
    });
  const image = Buffer.from(base64, 'base64');
  const { width, height, format, exif } = await sharp(image).metadata();
  return { image, size: [width, height], format, exif };
}

/** From the naming step to the Editor. Without a name, the suggested one stays. */
export async function createProject(page: Page, name?: string) {
  if (name !== undefined) await nameField(page).fill(name);
  await page.getByRole('button', { name: 'Create project' }).click();
  await expect(page).toHaveURL(/\/projects\/[^/]+$/);
}

type Import = { name?: string; file?: PlanFile | string; pdfPage?: number };

/** From the list to the Editor. By default the plan is "Square flat", whose walls are SQUARE_FLAT. */
export async function importPlan(page: Page, { name, file, pdfPage }: Import = {}) {
  await openImport(page);
  await pickFile(page, file ?? (await planFile()));
  if (pdfPage !== undefined) await pageButton(page, pdfPage).click();
  await createProject(page, name);
  await expect(page.getByLabel('Plan', { exact: true }).filter({ visible: true })).toBeVisible();
}
