import { expect, test } from '@playwright/test';

import { about, boxOnPlan, expectStored, planLabel, shape } from './support/drawn';
import {
  button,
  fingers,
  openAnalysis,
  openTab,
  readyPlan,
  setNorth,
  tapPlan,
  closeAsTapped,
  hint,
  toggle,
} from './support/editor';
import { SQUARE_FLAT } from './support/fixtures';
import { importPlan } from './support/import-plan';

test('acceptance 5: with north at 90 the N sector is centred on the right-hand edge', async ({ page }) => {
  await readyPlan(page);
  await setNorth(page, '90');
  await openAnalysis(page);
  const north = await boxOnPlan(page, planLabel(page, 'N').first());
  expect(north.x).toBeGreaterThan(1050);
  expect(north.y).toEqual(about(600, 12));
  await openTab(page, 'Padas');
  await tapPlan(page, { x: 1040, y: 640 });
  await expect(page.getByRole('region', { name: 'N5 Soma' })).toBeVisible();
});

test('north: the grid follows the dial live, and the turn is one step', async ({ page }) => {
  await readyPlan(page);
  await toggle(page, /North/).tap();
  const dial = await page.getByRole('slider', { name: 'North dial' }).boundingBox();
  const [x, y] = [dial.x + dial.width / 2, dial.y + dial.height / 2];
  const touch = await fingers(page);
  await touch.down({ x, y: y - 45 });
  await touch.move([{ x: x + 45, y }]);
  await expect(page.getByTestId('live-text')).toHaveValue('90');
  expect((await boxOnPlan(page, shape(page, 'northArrow'))).x).toBeGreaterThan(620);
  await touch.up();
  await expectStored(page, { northDeg: 90 });
  await button(page, 'Undo').tap();
  await expectStored(page, { northDeg: 0, northSet: true });
});

test('north: “I don’t know yet” says how to find it, and until it is set Analysis says that it is assumed', async ({
  page,
}) => {
  await importPlan(page);
  await closeAsTapped(page, SQUARE_FLAT);
  await button(page, 'I don’t know yet').tap();
  await expect(hint(page)).toContainText('compass at the main door');
  await openAnalysis(page);
  const assumed = page.getByText('North not set: top of the page assumed');
  await expect(assumed).toBeVisible();
  await button(page, 'Set north').tap();
  await button(page, 'North is up').tap();
  await openAnalysis(page);
  await expect(assumed).toBeHidden();
});
