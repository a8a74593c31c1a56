import { expect, test, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import { colourNameAt, RED_GREEN_BLUE_PAGES, turnedPhoto } from './support/awkward-files';
import { button } from './support/editor';
import { asFile, pdfFile, planFile } from './support/fixtures';
import {
  createProject,
  importPlan,
  nameField,
  openImport,
  pageButton,
  pickFile,
  previewed,
} from './support/import-plan';
import { projectCard } from './support/project-list';
import { holdImages, watchScratchFiles } from './support/scratch-files';
import { expectNothingStored, fillStorage, storedProjects } from './support/stored-data';

const pageButtons = (page: Page) => page.getByRole('button', { name: /^Page \d+$/ });

/** The colour on the screen, a little above the middle of something. */
async function colourShown(view: Locator) {
  const shot = await view.screenshot();
  const { width, height } = await sharp(shot).metadata();
  return colourNameAt(shot, width * 0.55, height * 0.45);
}

/** From the top of the pages to the last of them. */
async function scrollToPage(page: Page, last: number) {
  await pageButton(page, 4).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(pageButton(page, last)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('acceptance 2: page 2 of a three-page PDF opens in the Editor as a Draft', async ({ page }) => {
  await openImport(page);
  await pickFile(page, RED_GREEN_BLUE_PAGES);
  await expect(pageButtons(page)).toHaveCount(3);
  for (const [index, colour] of ['red', 'green', 'blue'].entries()) {
    await expect.poll(() => colourShown(pageButton(page, index + 1))).toBe(colour);
  }
  await pageButton(page, 2).tap();
  await expect(nameField(page)).toHaveValue('Brochure');
  await createProject(page);

  await expect(page.getByRole('heading', { name: 'Brochure' })).toBeVisible();
  await expect(page.getByText('Draft', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect.poll(() => colourShown(page.getByLabel('Plan', { exact: true }))).toBe('green');
  expect(await storedProjects(page)).toMatchObject([
    { sourceType: 'pdf', pdfPage: 2, planWidthPx: 1684, planHeightPx: 1190 },
  ]);
});

test('import: a photo takes its file’s name and the default language, and outlives a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'देवनागरी' }).click();
  await button(page, 'Back').click();
  await openImport(page);
  await pickFile(page, await planFile({ name: 'शर्मा जी का घर.JPG' }), 'Photos');
  await createProject(page);
  await button(page, 'Back').click();
  await page.reload();
  await expect(projectCard(page, 'शर्मा जी का घर')).toBeVisible();
  expect(await storedProjects(page)).toMatchObject([{ labelLang: 'hi', sourceType: 'image', pdfPage: null }]);
});

test('import: a photo is upright in all eight orientations, and loses its location', async ({ page }) => {
  await openImport(page);
  for (let orientation = 1; orientation <= 8; orientation++) {
    await pickFile(page, await turnedPhoto(orientation), 'Photos');
    const { image, size, exif } = await previewed(page);
    expect([size, await colourNameAt(image, 20, 20), exif], `${orientation}`).toEqual([[300, 200], 'red', undefined]);
    await button(page, 'Cancel').click();
  }
});

test('import: a transparent plan is white in the dark theme’s Editor and list', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const outline = [
    { x: 10, y: 10 },
    { x: 90, y: 10 },
    { x: 90, y: 90 },
  ];
  await importPlan(page, { file: await planFile({ paper: 'none', outline }) });
  await expect.poll(() => colourShown(page.getByLabel('Plan', { exact: true }))).toBe('white');
  await button(page, 'Back').click();
  await expect.poll(() => colourShown(projectCard(page, 'Square flat').locator('img'))).toBe('white');
});

test('import: a large image is cut to 4096 px with its thin lines', async ({ page }) => {
  const lines = Array.from({ length: 40 }, (_, at) => `<rect x="${50 + at * 301}" width="1" height="99"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="12288" height="99">${lines.join('')}</svg>`;
  await openImport(page);
  await pickFile(page, asFile('strip.png', await sharp(Buffer.from(svg)).png().toBuffer()));
  const { image, size } = await previewed(page);
  const row = await sharp(image)
    .extract({ left: 0, top: 9, width: 4096, height: 1 })
    .extractChannel(0)
    .raw()
    .toBuffer();
  expect([size, row.filter((level, x) => level < 240 && row[x - 1] >= 240).length]).toEqual([[4096, 33], 40]);
});

test('files: a lone PDF page is drawn on white at twice its size, turned as it says, from 1200 to 4096 px', async ({
  page,
}) => {
  await openImport(page);
  for (const [sheet, expected] of [
    [{ width: 595, height: 842 }, [1190, 1684]],
    [{ width: 595, height: 842, rotate: 270 }, [1684, 1190]],
    [{ width: 3370, height: 2384 }, [4096, 2898]],
    [{ width: 108, height: 61 }, [1200, 678]],
  ] as const) {
    await pickFile(page, pdfFile([sheet], { name: 'really a PDF.jpg' }));
    const { image, size } = await previewed(page);
    expect([size, await colourNameAt(image, 9, 9)]).toEqual([expected, 'white']);
    await button(page, 'Cancel').click();
  }
});

test('import: a 200-page PDF draws only the pages in view, and any can be chosen at once', async ({ page }) => {
  await openImport(page);
  const slow = await holdImages(page);
  await pickFile(page, pdfFile(Array(200).fill({})));
  await pageButton(page, 4).click();
  await expect(page.getByText('Drawing page 4')).toBeVisible();
  await page.waitForFunction(() => heldEncodings?.length === 2);
  await slow.release();
  await button(page, 'Change page').click();

  await scrollToPage(page, 200);
  expect(await pageButtons(page).count()).toBeLessThan(70);
  await pageButton(page, 200).click();
  await expect(page.getByText('Page 200 · 1684 × 1190 px')).toBeVisible();
  await button(page, 'Back').click();
  await expect(pageButton(page, 200)).toBeInViewport();
});

test('import: the thumbnails of pages scrolled to do not wait behind earlier ones', async ({ page }) => {
  await openImport(page);
  const slow = await holdImages(page);
  await pickFile(page, pdfFile(Array(40).fill({})));
  await scrollToPage(page, 40);
  await slow.release();
  await expect(pageButton(page, 40).locator('img')).toBeVisible();
  await expect(pageButton(page, 10)).toBeAttached();
  await expect(pageButton(page, 10).locator('img')).toHaveCount(0);
});

test('import: cancelling at each step leaves nothing behind', async ({ page }) => {
  const scratchFiles = await watchScratchFiles(page);
  const expectClean = async () => {
    await expect(button(page, 'Files').or(button(page, 'New plan'))).toBeVisible();
    await expect.poll(scratchFiles).toBe(0);
  };
  await openImport(page);

  for (const [file, progress] of [
    [await planFile(), 'Preparing the image'],
    [pdfFile([{}]), 'Drawing page 1'],
  ] as const) {
    const slow = await holdImages(page);
    await pickFile(page, file);
    await slow.held();
    await expect(page.getByRole('progressbar', { name: progress })).toBeVisible();
    await button(page, 'Cancel').click();
    await expect(button(page, 'Files')).toBeVisible();
    await slow.release();
    await expectClean();
  }

  await pickFile(page, RED_GREEN_BLUE_PAGES);
  await pageButton(page, 3).click();
  await expect(nameField(page)).toBeVisible();
  await button(page, 'Change page').click();
  await button(page, 'Choose another file').click();
  await expectClean();

  await pickFile(page, await planFile());
  await expect(nameField(page)).toBeVisible();
  await button(page, 'Back').click();
  await expectClean();
  await expectNothingStored(page);
});

test('import: the name is cut to fit, cannot be blank, and a double tap makes one project', async ({ page }) => {
  await openImport(page);
  await pickFile(page, await planFile({ name: `${'long name '.repeat(20)}.png` }));
  await expect(nameField(page)).toHaveValue('long name '.repeat(8).trim());

  // What is left of a small phone above its keyboard.
  await page.setViewportSize({ width: 320, height: 308 });
  await nameField(page).fill('   ');
  await nameField(page).press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
  for (const part of [nameField(page), page.getByRole('alert'), button(page, 'Create project')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }

  await nameField(page).fill('  Flat 302 ');
  await button(page, 'Create project').dblclick();
  await expect(page.getByRole('heading', { name: 'Flat 302' })).toBeVisible();
  expect(await storedProjects(page)).toMatchObject([{ name: 'Flat 302' }]);
});

test('import: on full storage the plan and its name are kept for another try', async ({ page }) => {
  await openImport(page);
  await pickFile(page, await planFile());
  await nameField(page).fill('Flat 302');
  const freeSpace = await fillStorage(page);
  await button(page, 'Create project').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expectNothingStored(page);

  await freeSpace();
  await createProject(page);
  await expect(page.getByRole('heading', { name: 'Flat 302' })).toBeVisible();
});
