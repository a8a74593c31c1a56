import { expect, test } from '@playwright/test';

import { about, boxOnPlan, expectStored, planLabel } from './support/drawn';
import {
  button,
  fingers,
  northField,
  openAnalysis,
  readyPlan,
  setNorth,
  tapPlan,
  tapRound,
  toggle,
} from './support/editor';
import { SQUARE_FLAT } from './support/fixtures';
import { importPlan } from './support/import-plan';

test('acceptance 5: with north at 90 the N sector is centred on the right-hand edge', async ({ page }) => {
  await readyPlan(page);
  await setNorth(page, '90');
  await openAnalysis(page);
  const north = await boxOnPlan(page, planLabel(page, 'N'));
  expect(north.x).toBeGreaterThan(1050);
  expect(north.y).toEqual(about(600, 12));
  await tapPlan(page, { x: 1040, y: 640 });
  await expect(page.getByRole('region', { name: 'N5 Soma' })).toBeVisible();
});

test('north: north takes what people type, and refuses other text in place', async ({ page }) => {
  await readyPlan(page);
  for (const [typed, northDeg] of [
    ['12,5', 12.5],
    ['-10', 350],
    ['१२.५', 12.5],
    ['360', 0],
    ['12.5°', 12.5],
  ] as const) {
    await setNorth(page, typed);
    await expectStored(page, { northDeg, northSet: true });
  }
  await toggle(page, /North/).tap();
  await northField(page).fill('east');
  await button(page, 'Done').tap();
  await expect(page.getByRole('alert')).toHaveText('Type degrees, such as 17.5.');
  await expectStored(page, { northDeg: 12.5 });
});

test('north: a typed north counts however its control is left', async ({ page }) => {
  await readyPlan(page);
  // A click that leaves the field focused, as a tap on a phone's button does.
  for (const [northDeg, way] of [
    [30, toggle(page, /North/)],
    [60, button(page, 'Analysis')],
  ] as const) {
    await toggle(page, /North/).tap();
    await northField(page).fill(String(northDeg));
    await way.dispatchEvent('click');
    await expectStored(page, { northDeg });
  }
});

test('north: one tap on Done is enough, though it also takes the focus from the field', async ({ page }) => {
  await readyPlan(page);
  await toggle(page, /North/).tap();
  await northField(page).fill('30');
  await button(page, 'Done').evaluate((done: HTMLElement) => {
    done.focus();
    done.click();
  });
  await expect(northField(page)).toBeHidden();
  await expectStored(page, { northDeg: 30 });
});

test('north: the grid follows the dial live, and the turn is one step', async ({ page }) => {
  await readyPlan(page);
  await toggle(page, /North/).tap();
  const dial = await page.getByRole('slider', { name: 'North dial' }).boundingBox();
  const [x, y] = [dial.x + dial.width / 2, dial.y + dial.height / 2];
  const touch = await fingers(page);
  await touch.down({ x, y: y - 45 });
  await touch.move([{ x: x + 45, y }]);
  await expect(northField(page)).toHaveValue('90');
  expect((await boxOnPlan(page, planLabel(page, 'N'))).x).toBeGreaterThan(1050);
  await expect(planLabel(page, 'E2')).toBeHidden();
  await touch.up();
  await expect(planLabel(page, 'E2')).toBeVisible();
  await expectStored(page, { northDeg: 90 });
  await button(page, 'Undo').tap();
  await expectStored(page, { northDeg: 0, northSet: true });
});

test('north: Undo does not set a north that was only typed', async ({ page }) => {
  await importPlan(page);
  await tapRound(page, SQUARE_FLAT);
  await northField(page).fill('30');
  await button(page, 'Undo').dispatchEvent('click');
  await expectStored(page, { boundary: { closed: false }, northSet: false });
  await expect(button(page, 'Redo')).toBeEnabled();
});

test('north: until north is confirmed, Analysis says that it is assumed', async ({ page }) => {
  await importPlan(page);
  await tapRound(page, SQUARE_FLAT);
  await expect(button(page, 'North is up')).toBeVisible();
  await openAnalysis(page);
  const assumed = page.getByText('North not set: top of the page assumed');
  await expect(assumed).toBeVisible();
  await button(page, 'Set north').tap();
  await button(page, 'North is up').tap();
  await openAnalysis(page);
  await expect(assumed).toBeHidden();
});
