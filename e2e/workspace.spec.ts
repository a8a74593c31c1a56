import { expect, test } from '@playwright/test';

import { about, boxOnPlan, expectStored, near, planLabel, shape } from './support/drawn';
import {
  addDetail,
  addExclusion,
  button,
  chooseLanguage,
  dragOnPlan,
  hint,
  openAnalysis,
  openTab,
  readyPlan,
  tapPlan,
} from './support/editor';
import { rectangle } from './support/fixtures';

const notes = (page) => page.getByRole('textbox', { name: 'Notes' });

test('acceptance 8: an exclusion over the centre cell gives a Brahmasthan warning', async ({ page }) => {
  await readyPlan(page);
  await addExclusion(page, rectangle(420, 420, 780, 780));
  await openAnalysis(page);
  await expect(page.getByText('An exclusion overlaps the Brahmasthan: Exclusion 1')).toBeVisible();
});

test('workspace: an exclusion is hatched, moves the centre at once, and is labelled, adjusted and deleted', async ({
  page,
}) => {
  await readyPlan(page);
  await addExclusion(page, rectangle(600, 150, 1050, 600));
  await expect(shape(page, 'exclusionHatch')).toBeVisible();
  expect(await boxOnPlan(page, shape(page, 'centre'))).toMatchObject({ x: about(525), y: about(675) });

  await button(page, 'Done').tap();
  await tapPlan(page, { x: 800, y: 400 });
  await dragOnPlan(page, { x: 600, y: 600 }, { x: 700, y: 500 });
  await button(page, 'Edit label').tap();
  await page.getByRole('textbox', { name: 'Label' }).fill('Courtyard');
  await button(page, 'Save').tap();
  await expectStored(page, {
    exclusions: [
      { label: 'Courtyard', points: near([...rectangle(600, 150, 1050, 600).slice(0, 3), { x: 700, y: 500 }]) },
    ],
  });
  await button(page, 'Delete').tap();
  await expect(hint(page)).toHaveText('Courtyard deleted.');
  expect(await boxOnPlan(page, shape(page, 'centre'))).toMatchObject({ x: about(600), y: about(600) });
});

test('workspace: pins and rooms are placed, moved, edited and listed with their zones and warnings', async ({
  page,
}) => {
  await readyPlan(page);
  await addDetail(page, rectangle(180, 750, 450, 1020), 'Bedroom', 'Master bedroom');
  await addDetail(page, [{ x: 900, y: 900 }], 'Kitchen');
  await dragOnPlan(page, { x: 900, y: 900 }, { x: 600, y: 500 });
  await button(page, 'Edit label').tap();
  await page.getByRole('radio', { name: 'Toilet' }).tap();
  await page.getByRole('textbox', { name: 'Label (optional)' }).pressSequentially('w'.repeat(62));
  await expect(page.getByText('60/60')).toBeVisible();
  await page.getByRole('textbox', { name: 'Label (optional)' }).fill('Guest WC');
  await button(page, 'Save').tap();

  await openAnalysis(page);
  await expect(button(page, /^Master bedroom. SW 6\d%/)).toBeVisible();
  await expect(button(page, /^Guest WC.* North \(N\)/)).toBeVisible();
  await expect(page.getByText('A toilet overlaps the Brahmasthan: Guest WC')).toBeVisible();

  await button(page, 'Back').tap();
  await tapPlan(page, { x: 600, y: 500 });
  await button(page, 'Delete').tap();
  await expectStored(page, { details: [{ label: 'Master bedroom' }] });
  await button(page, 'Undo').tap();
  await expectStored(page, { details: [{ kind: 'room' }, { kind: 'pin', category: 'toilet' }] });
});

test('workspace: notes survive leaving mid-word, stop at 5,000 characters, and fit above a keyboard', async ({
  page,
}) => {
  await readyPlan(page);
  await openAnalysis(page);
  await openTab(page, 'Notes');
  await notes(page).pressSequentially('Main door in Bhall');
  await page.reload();
  await openTab(page, 'Notes');
  await expect(notes(page)).toHaveValue('Main door in Bhall');

  await notes(page).fill('x'.repeat(4999));
  await notes(page).pressSequentially('yz');
  await expect(page.getByText('5000/5000')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 300 });
  await expect(notes(page)).toBeInViewport({ ratio: 1 });
  expect((await notes(page).boundingBox()).height).toBeGreaterThan(60);
});

test('workspace: Devanagari covers the plan, the lists and the warnings, and is kept with the project', async ({
  page,
}) => {
  await readyPlan(page);
  await addDetail(page, [{ x: 600, y: 500 }], 'Stairs');
  await openAnalysis(page);
  await chooseLanguage(page, 'देवनागरी');
  await page.reload();
  await expect(planLabel(page, 'ईशान')).toHaveCSS('font-family', /NotoSansDevanagari/);
  await expect(page.getByText(/ब्रह्मस्थान.*: सीढ़ियाँ/)).toBeVisible();
  await openTab(page, 'Padas');
  for (const name of [/^S4 गृहक्षत/, /^W8 पापयक्ष्मा/]) await expect(button(page, name)).toBeVisible();
});
