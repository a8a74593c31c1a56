import { expect, test, type Page } from '@playwright/test';

import { importPlan } from './support/import-plan';
import { fillStorage, storedProjects, storedValues } from './support/stored-data';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const title = (page: Page) => page.getByRole('heading', { name: 'Settings' });

const LIGHT_TEXT = 'rgb(30, 30, 30)';
const DARK_TEXT = 'rgb(250, 250, 250)';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(title(page)).toBeVisible();
});

test('workspace: Settings gives the angle convention, that nothing is backed up unasked and the disclaimer', async ({
  page,
}) => {
  await expect(page.getByText('clockwise from the top of the page')).toBeVisible();
  await expect(page.getByText('Everything stays on this device')).toBeVisible();
  await expect(page.getByText('Nothing is backed up unless you do it')).toBeVisible();
  await expect(
    page.getByText(
      'supports Vastu analysis and documentation only. It does not replace professional architectural, engineering, legal or regulatory advice',
    ),
  ).toBeVisible();
  await expect(page.getByText(/account|sign in|log in/i)).toHaveCount(0);
});

test('workspace: the theme follows the system until one is chosen', async ({ page }) => {
  await expect(title(page)).toHaveCSS('color', LIGHT_TEXT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title(page)).toHaveCSS('color', DARK_TEXT);
  await radio(page, 'Light').click();
  await expect(title(page)).toHaveCSS('color', LIGHT_TEXT);
});

test('workspace: settings survive a restart, and a new project takes the default label language', async ({ page }) => {
  const choices = ['देवनागरी', 'Metres', 'Dark'];
  for (const name of choices) await radio(page, name).click();
  const preparedBy = page.getByRole('textbox', { name: 'Prepared by' });
  await preparedBy.fill('आर. शर्मा\nStudio Disha\nPune\n98200\n00000');
  await expect.poll(async () => (await storedValues(page))['vastu:preferences']).toContain('Pune');
  await page.reload();
  await expect(preparedBy).toHaveValue('आर. शर्मा\nStudio Disha\nPune\n98200 00000');
  for (const name of choices) await expect(radio(page, name)).toBeChecked();
  await expect(title(page)).toHaveCSS('color', DARK_TEXT);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await importPlan(page);
  expect(await storedProjects(page)).toMatchObject([{ labelLang: 'hi' }]);
});

test('workspace: a setting that cannot be saved says so', async ({ page }) => {
  await fillStorage(page);
  await radio(page, 'Metres').click();
  await expect(page.getByText('This setting could not be saved')).toBeVisible();
});
