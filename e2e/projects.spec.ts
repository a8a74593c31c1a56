import { expect, test, type Page } from '@playwright/test';

import { button, planArea } from './support/editor';
import { planFile } from './support/fixtures';
import { createProject, importPlan, pickFile } from './support/import-plan';
import { chooseAction, deleteProject, projectCard, projectCards } from './support/project-list';
import {
  fillStorage,
  seedProjects,
  storedFileSizes,
  storedProjects,
  storedValues,
  storeValues,
} from './support/stored-data';

const editedOn = (day: number) => `2027-01-0${day}T12:00:00.000Z`;

const expectCards = (page: Page, names: string[]) =>
  expect(projectCards(page)).toHaveText(names.map((name) => new RegExp(`^${name}(Draft|Ready)`)));

async function importAndReturn(page: Page, name: string) {
  await importPlan(page, { name });
  await button(page, 'Back').click();
  await expect(projectCard(page, name)).toBeVisible();
}

test('acceptance 1: a fresh install shows "No plans yet" and an Import button', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
  await button(page, 'Import').click();
  await expect(page).toHaveURL('/import');
});

test('acceptance 12: a deleted project leaves the list, and its plan file leaves storage', async ({ page }) => {
  await importAndReturn(page, 'Keep');
  const kept = { files: await storedFileSizes(page), values: await storedValues(page) };
  await importAndReturn(page, 'Flat 402');
  const { id, planFileUri } = (await storedProjects(page)).find(({ name }) => name === 'Flat 402')!;
  expect((await storedFileSizes(page))[planFileUri]).toBeGreaterThan(1000);

  await deleteProject(page, 'Flat 402');

  await expectCards(page, ['Keep']);
  expect(await storedFileSizes(page)).toEqual(kept.files);
  expect(await storedValues(page)).toEqual(kept.values);
  await page.goto(`/projects/${id}`);
  await button(page, 'Back to plans').click();
  await expectCards(page, ['Keep']);
});

test('workspace: a card shows its thumbnail, name, date and status, and opens the project', async ({ page }) => {
  await seedProjects(page, [
    { name: 'Villa', updatedAt: editedOn(5) },
    { name: 'Plot', updatedAt: editedOn(2), boundary: { closed: false, source: 'manual' } },
  ]);
  await expect(page.getByText('2 plans on this device')).toBeVisible();
  await expect(projectCards(page)).toHaveText(['VillaReady5 Jan 2027', 'PlotDraft2 Jan 2027']);
  await expect(projectCard(page, 'Plot').locator('img')).toHaveJSProperty('naturalWidth', 170);
  await projectCard(page, 'Plot').click();
  await expect(page).toHaveURL('/projects/plan1');
});

test('workspace: the list is searched by everyday spellings, and keeps its order through a restart', async ({
  page,
}) => {
  const names = ['Plan 2', 'पहली मंज़िल २', 'Plan 10', 'Café A-402'];
  await seedProjects(
    page,
    names.map((name, index) => ({ name, updatedAt: editedOn(index + 1) })),
  );
  await expectCards(page, [...names].reverse());

  await button(page, 'Sort by: Last edited').click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await expect.poll(() => storedValues(page)).toHaveProperty(['vastu:preferences']);
  await page.reload();
  await expectCards(page, ['Café A-402', 'Plan 2', 'Plan 10', 'पहली मंज़िल २']);

  const search = page.getByRole('searchbox', { name: 'Search by name' });
  await search.pressSequentially('  pLAN ');
  await expectCards(page, ['Plan 2', 'Plan 10']);
  await expect(page.getByText('2 of 4 shown')).toBeVisible();
  await search.fill('मंजिल 2');
  await expectCards(page, ['पहली मंज़िल २']);
  await search.fill('cafe a402');
  await expectCards(page, ['Café A-402']);
  await search.fill('temple');
  await expect(page.getByRole('heading', { name: 'No plan matches' })).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(projectCards(page)).toHaveCount(4);
});

test('workspace: typing a search draws little beyond the screen, and scrolling reaches every match', async ({
  page,
}) => {
  await seedProjects(
    page,
    Array.from({ length: 120 }, (_, index) => ({
      name: `${index % 2 ? 'Villa' : 'Flat'} ${index}`,
      updatedAt: new Date(2027, 0, -index).toISOString(),
    })),
  );
  await expect.poll(() => projectCards(page).count()).toBeGreaterThan(20);
  await page.getByRole('searchbox').fill('villa');
  await expect(page.getByText('60 of 120 shown')).toBeVisible();
  await expect.poll(() => projectCards(page).count()).toBeLessThan(15);
  await expect(projectCards(page).last()).not.toBeInViewport();

  await projectCard(page, 'Villa 1').hover();
  await page.mouse.wheel(0, 20);
  await expect.poll(() => projectCards(page).count()).toBeGreaterThan(20);
  await expect(async () => {
    await projectCards(page).last().scrollIntoViewIfNeeded();
    await expect(projectCard(page, 'Villa 119')).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 15_000 });
});

test('workspace: the search for a plan that is then deleted does not hide the next', async ({ page }) => {
  await seedProjects(page, [{ name: 'Old flat' }]);
  await page.getByRole('searchbox').fill('old');
  await deleteProject(page, 'Old flat');
  await button(page, 'Import').click();
  await pickFile(page, await planFile());
  await createProject(page, 'New flat');
  await button(page, 'Back').click();
  await expectCards(page, ['New flat']);
});

test('workspace: the duplicate of a long name keeps its ending', async ({ page }) => {
  const name = `${'Sharma residence, '.repeat(4)}rev C.04`;
  await seedProjects(page, [{ name }]);
  await chooseAction(page, name, 'Duplicate');
  await expect(projectCards(page).first()).toContainText(/^Sharma residence.*….*rev C\.04 copy/);
});

test('workspace: renaming takes 1 to 80 characters, and keeps the typed name when storage is full', async ({
  page,
}) => {
  await seedProjects(page, [{ name: 'Villa' }]);
  await chooseAction(page, 'Villa', 'Rename');
  const field = page.getByRole('textbox', { name: 'Name', exact: true });
  await field.fill(' \u200B\u3164');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
  await field.fill('x'.repeat(90));
  await expect(field).toHaveValue('x'.repeat(80));

  const makeRoom = await fillStorage(page);
  await field.fill(' <b>गृह</b> ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Could not save');
  expect(await storedProjects(page)).toMatchObject([{ name: 'Villa' }]);

  await makeRoom();
  await button(page, 'Save').click();
  await expectCards(page, ['<b>गृह</b>']);
  await page.reload();
  await expectCards(page, ['<b>गृह</b>']);
});

test('workspace: deleting an original leaves its duplicate whole', async ({ page }) => {
  await seedProjects(page, [{ name: 'Villa' }]);
  const [{ id, name, createdAt, updatedAt, planFileUri, thumbnailUri, ...drawing }] = await storedProjects(page);
  const sizes = await storedFileSizes(page);

  await chooseAction(page, 'Villa', 'Duplicate');
  await expect(projectCard(page, 'Villa copy')).toBeVisible();
  await deleteProject(page, 'Villa');
  await expectCards(page, ['Villa copy']);
  await page.reload();

  const [copy] = await storedProjects(page);
  expect(copy).toMatchObject(drawing);
  expect(await storedFileSizes(page)).toEqual({
    [copy.planFileUri]: sizes[planFileUri],
    [copy.thumbnailUri]: sizes[thumbnailUri],
  });
  await projectCard(page, 'Villa copy').click();
  await expect(page.getByLabel('Plan', { exact: true }).locator('img').first()).toHaveJSProperty('naturalWidth', 170);
});

test('workspace: an edit shows in the list on return, and no autosave brings a deleted project back', async ({
  page,
}) => {
  const blank = { boundary: { closed: false, source: 'manual' as const }, points: [], doors: [] };
  await seedProjects(page, [
    { ...blank, name: 'Older', updatedAt: '2020-01-01T12:00:00.000Z' },
    { ...blank, name: 'Newer', updatedAt: '2020-01-02T12:00:00.000Z' },
  ]);
  await projectCard(page, 'Older').click();
  await page.getByLabel('Plan', { exact: true }).tap();
  await expect(button(page, 'Undo')).toBeEnabled();
  await button(page, 'Back').click();
  await expectCards(page, ['Older', 'Newer']);

  await deleteProject(page, 'Older');
  await expectCards(page, ['Newer']);
  await page.reload();
  await expectCards(page, ['Newer']);
});

test('workspace: a tab left open on a plan does not undo what another has saved', async ({ page, context }) => {
  await seedProjects(page, [{ name: 'Villa', boundary: { closed: false, source: 'manual' }, points: [], doors: [] }]);
  await projectCard(page, 'Villa').click();
  await expect(planArea(page)).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto('/projects/plan0');
  await planArea(otherTab).tap();
  await expect.poll(() => storedProjects(page)).toMatchObject([{ points: [{}] }]);
  const saved = await storedProjects(page);

  await page.bringToFront();
  await planArea(page).tap();
  await expect(page.getByRole('alert')).toContainText('Not saved. This plan was changed in another tab');
  expect(await storedProjects(page)).toEqual(saved);
});

test('workspace: a delete can be cancelled, and works on full storage where a duplicate does not', async ({ page }) => {
  await seedProjects(page, [{ name: 'Villa' }]);
  const files = await storedFileSizes(page);
  await chooseAction(page, 'Villa', 'Delete');
  await button(page, 'Cancel').click();
  await expectCards(page, ['Villa']);

  await fillStorage(page);
  await chooseAction(page, 'Villa', 'Duplicate');
  await expect(page.getByText('Could not save')).toBeVisible();
  expect(await storedFileSizes(page)).toEqual(files);

  await deleteProject(page, 'Villa');
  await expect(page.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
  expect(await storedFileSizes(page)).toEqual({});
});

test('workspace: damaged records are shown by what is left, lost ones come back as drafts, and none goes unasked', async ({
  page,
}) => {
  await seedProjects(page, [
    { name: 'Whole' },
    { name: 'Villa', doors: [{ id: 'a', edgeIndex: 9, t0: 0, t1: 1, label: '' }] },
    {},
    {},
  ]);
  await storeValues(page, { 'vastu:project:plan2': null, 'vastu:project:plan3': '{"formatVersion":3}' });
  const before = { files: await storedFileSizes(page), values: await storedValues(page) };
  await page.reload();

  await expectCards(page, ['Whole']);
  await expect(page.getByText('1 plan is damaged')).toBeVisible();
  await expect(page.getByText('1 plan was saved by a newer version')).toBeVisible();
  await expect(page.locator('img')).toHaveCount(3);
  expect({ files: await storedFileSizes(page), values: await storedValues(page) }).toEqual(before);

  await button(page, 'Delete the damaged plan “Villa”').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('1 plan is damaged')).toBeHidden();
  await button(page, 'Bring back as a draft').click();
  await expect(projectCard(page, 'Recovered plan 1')).toContainText('Draft');
  expect(await storedProjects(page)).toContainEqual(
    expect.objectContaining({ id: 'plan2', planWidthPx: 170, planHeightPx: 240 }),
  );
  const keptPaths = Object.keys(before.files).filter((path) => !path.includes('plan1'));
  expect(Object.keys(await storedFileSizes(page))).toEqual(keptPaths);
});

test('workspace: a list that cannot be loaded says so, and can be tried again', async ({ page }) => {
  await seedProjects(page, [{ name: 'Villa' }]);
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = () => {
      IDBObjectStore.prototype.getAllKeys = getAllKeys;
      throw new Error('Storage is unavailable.');
    };
  });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Your plans could not be loaded' })).toBeVisible();
  await button(page, 'Try again').click();
  await expectCards(page, ['Villa']);
});
