import { spawnSync } from 'node:child_process';

import { chromium, expect, test } from '@playwright/test';

import firstRelease from '@/testing/fixtures/browser-of-first-release.json';

import { button, closeAsTapped } from './support/editor';
import { planFile, SQUARE_FLAT } from './support/fixtures';
import { importPlan, openImport, pickFile } from './support/import-plan';
import { deleteProject, projectCard, projectCards } from './support/project-list';
import { exportFile } from './support/reports';
import { storedFileSizes, storedProjects, storeFiles } from './support/stored-data';

test('storage: a browser that is killed keeps what was saved', async ({
  baseURL,
  viewport,
  launchOptions,
}, testInfo) => {
  const start = async () => {
    const options = { ...launchOptions, baseURL, viewport, isMobile: true, hasTouch: true };
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
    return { context, page: context.pages()[0] };
  };
  const { context, page } = await start();
  await importPlan(page);
  await closeAsTapped(page, SQUARE_FLAT);
  await expect.poll(() => storedProjects(page)).toMatchObject([{ boundary: { closed: true } }]);

  const { processInfo } = await (await context.browser().newBrowserCDPSession()).send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  // All of them, since storage may have a process of its own, which would finish the writing.
  spawnSync(`kill -KILL ${processInfo.map(({ id }) => id).join(' ')}`, { shell: true });
  await closed;

  const again = await start();
  await again.page.goto('/');
  await expect(projectCard(again.page, 'Square flat')).toContainText('Ready');
  await again.context.close();
});

test('storage: what the first release stored opens whole, and is moved only once', async ({ page }) => {
  const putBack = () => page.evaluate((values) => Object.assign(localStorage, values), firstRelease.localStorage);
  const records = Object.entries(firstRelease.localStorage).filter(([key]) => key.startsWith('vastu:project:'));
  const { project } = records.map(([, text]) => JSON.parse(text)).find(({ exports }) => exports.length);
  await page.goto('/metadata.json');
  await putBack();
  await storeFiles(page, firstRelease.files, (await planFile()).buffer);

  await page.goto(`/projects/${project.id}/export`);
  const { name, notes, northDeg, scaleMetresPerPx, doors, exclusions, details } = project;
  const report = JSON.parse(String((await exportFile(page, 'JSON')).bytes));
  expect(report).toMatchObject({ project: { name, notes, scaleMetresPerPx }, northDeg, doors, exclusions, details });
  expect(Object.keys(await storedFileSizes(page))).toEqual(expect.arrayContaining(firstRelease.files));
  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Metres' })).toBeChecked();

  await page.goto('/');
  await deleteProject(page, 'Reopened');
  await expect(projectCards(page)).toHaveCount(2);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  // A browser that is killed can forget that these were removed.
  await putBack();
  await page.reload();
  await expect(page.getByText('2 plans on this device')).toBeVisible();
});

test('storage: a tab that starts while another is creating a plan leaves its image alone', async ({
  page,
  context,
}) => {
  await openImport(page);
  await pickFile(page, await planFile({ width: 400, height: 300 }));
  // The store fetches each scratch file to copy it. This holds it between the image and the thumbnail.
  const gate = await page.evaluateHandle(() => {
    const [reached, open] = [Promise.withResolvers(), Promise.withResolvers()];
    const { fetch } = window;
    let copies = 0;
    document.addEventListener(
      'click',
      () => {
        window.fetch = async (uri) => {
          if (++copies === 2) await (reached.resolve(null), open.promise);
          return fetch(uri);
        };
      },
      true,
    );
    return { reached, open };
  });
  await button(page, 'Create project').click();
  await gate.evaluate(({ reached }) => reached.promise);

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await expect.poll(() => second.evaluate(async () => (await navigator.locks.query()).pending.length)).toBe(1);
  await gate.evaluate(({ open }) => open.resolve(null));
  await expect(projectCards(second)).toHaveCount(1);
  expect(Object.keys(await storedFileSizes(second))).toHaveLength(2);
});
