import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { backUp, restoreInSettings } from './support/backup';
import { button } from './support/editor';
import { asFile, planFile } from './support/fixtures';
import { importPlan, openImport, pickFile } from './support/import-plan';
import { projectCards } from './support/project-list';
import { fillStorage, seedProjects, storedFile, storedProjects, storeFiles } from './support/stored-data';

/** Choosing the format is an edit, so it is not chosen twice. */
async function jsonReport(page: Page, id: string) {
  await page.goto(`/projects/${id}/export`);
  await page.getByRole('radio', { name: 'JSON' }).check();
  const download = page.waitForEvent('download');
  await button(page, 'Export JSON').click();
  return readFile(await (await download).path(), 'utf8');
}

/** Each project's image, and its JSON report as Export gives it. */
async function everything(page: Page) {
  const found = [];
  for (const project of await storedProjects(page)) {
    const report = project.boundary.closed && (await jsonReport(page, project.id));
    const image = createHash('sha256').update(await storedFile(page, project.planFileUri));
    found.push({ id: project.id, name: project.name, report, image: image.digest('hex') });
  }
  return found;
}

test('backup: every project’s JSON report and image are the same in a fresh profile', async ({ page, browser }) => {
  await seedProjects(page, [{ name: 'शर्मा निवास' }, { name: 'Villa', northDeg: 200 }]);
  await importPlan(page, { file: await planFile({ width: 400, height: 300 }) });
  const before = await everything(page);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Metres' }).click();
  const backup = await backUp(page);
  await expect(page.getByText(/^Last done on \d/)).toBeVisible();

  const fresh = await browser.newPage();
  await fresh.goto('/settings');
  await restoreInSettings(fresh, backup);
  await expect(fresh.getByText('3 added, 0 skipped as already here, 0 unreadable.')).toBeVisible();
  await expect(fresh.getByRole('radio', { name: 'Metres' })).toBeChecked();
  expect([await everything(fresh), before.filter(({ report }) => report).length]).toEqual([before, 2]);
  await fresh.close();
});

test('backup: Import takes one of over 50 MB, and finishes it once there is room', async ({ page, browser }) => {
  await seedProjects(page, [{ name: 'Flat' }, { name: 'Villa' }]);
  const { buffer } = await planFile({ width: 400, height: 300 });
  await storeFiles(page, ['projects/plan0/plan.jpg', 'projects/plan1/plan.jpg'], buffer, 27e6);
  await page.goto('/settings');
  const backup = await backUp(page);

  const fresh = await browser.newPage();
  await openImport(fresh);
  const makeRoom = await fillStorage(fresh);
  await pickFile(fresh, backup);
  await expect(fresh.getByRole('alert')).toContainText('Free some storage, then restore the same file again');
  await makeRoom();
  await button(fresh, 'Choose another file').click();
  await pickFile(fresh, backup);
  await expect(fresh.getByText('2 added')).toBeVisible();
  await button(fresh, 'Back to plans').click();
  await expect(projectCards(fresh)).toHaveCount(2);
  await fresh.close();
});

test('backup: it can be cancelled, and a file that cannot be restored says why', async ({ page }) => {
  await seedProjects(page, [{}]);
  await page.goto('/settings');
  // The store waits for as long as another tab has its turn.
  const turn = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    void navigator.locks.request('vastu', () => promise);
    return { resolve };
  });
  await button(page, 'Back up all plans').click();
  await expect(page.getByRole('progressbar', { name: 'Backing up' })).toBeVisible();
  await button(page, 'Cancel').click();
  await turn.evaluate(({ resolve }) => resolve(null));
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(page.getByText('Not done yet')).toBeVisible();

  const backup = await readFile(await backUp(page));
  await restoreInSettings(page, asFile('cut.zip', backup.subarray(0, -100)));
  await expect(page.getByRole('alert')).toContainText('This backup is cut short');
  await restoreInSettings(page, asFile('report.json', Buffer.from('{"schemaVersion":1,"disclaimer":""}')));
  await expect(page.getByRole('alert')).toContainText('holds no image of the plan');
});
