import { expect, test } from '@playwright/test';

import { about, boxOnPlan, expectStored, near, planLabel, shape } from './support/drawn';
import {
  button,
  dragOnPlan,
  fingers,
  hint,
  holdToDelete,
  nextFrames,
  northField,
  onScreen,
  openAnalysis,
  pinch,
  planArea,
  planPlace,
  readyPlan,
  setNorth,
  tapPlan,
  tapRound,
  toggle,
} from './support/editor';
import { planFile, rectangle, SQUARE_FLAT } from './support/fixtures';
import { importPlan } from './support/import-plan';
import { fillStorage } from './support/stored-data';

const [NW, NE, SE, SW] = SQUARE_FLAT;
const MIDDLE = { x: 600, y: 600 };
const status = (page, name: string) => page.getByText(name, { exact: true }).filter({ visible: true });

test('acceptance 3: tapping the first of four points makes the project Ready and enables Analysis', async ({
  page,
}) => {
  await importPlan(page);
  await tapPlan(page, ...SQUARE_FLAT);
  await expect(status(page, 'Draft')).toBeVisible();
  await expect(button(page, 'Analysis')).toBeDisabled();
  await expect(hint(page)).toContainText('first point to close the boundary');

  await tapPlan(page, NW);
  await expect(status(page, 'Ready')).toBeVisible();
  await expect(button(page, 'Analysis')).toBeEnabled();
  await expectStored(page, {
    points: near(rectangle(144, 144, 1056, 1056)),
    boundary: { closed: true, source: 'manual' },
  });
});

test('acceptance 4: a boundary that crosses itself is refused, and the project stays Draft', async ({ page }) => {
  await importPlan(page);
  await tapRound(page, [NW, SE, NE, SW]);
  await expect(hint(page)).toHaveText('The outline cannot cross itself.');
  await expect(status(page, 'Draft')).toBeVisible();
  await expect(button(page, 'Analysis')).toBeDisabled();
});

test('acceptance 6: the Brahmasthan of a 900 px square is its central 300 px square', async ({ page }) => {
  await readyPlan(page);
  await openAnalysis(page);
  await toggle(page, 'Brahmasthan').setChecked(false);
  await expect(shape(page, 'brahmasthan')).toBeHidden();
  await toggle(page, 'Brahmasthan').setChecked(true);
  expect(await boxOnPlan(page, shape(page, 'brahmasthan'))).toMatchObject({
    left: about(450),
    top: about(450),
    width: about(300),
    height: about(300),
  });
});

test('editor: the boundary, north and the grids are all there after a restart', async ({ page }) => {
  await readyPlan(page, { name: 'Lake view' });
  await setNorth(page, '17.5');
  await page.goto('/');
  await button(page, /^Lake view, Ready/).tap();
  await expect(toggle(page, 'North 17.5°')).toBeVisible();
  await openAnalysis(page);
  for (const label of ['NNE', 'Brahmasthan']) await expect(planLabel(page, label)).toBeVisible();
  await page.reload();
  await expect(page.getByText('17.5°', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('editor: a pinch or a pan leaves no point, and the handles keep their size', async ({ page }) => {
  await importPlan(page);
  await tapPlan(page, MIDDLE);
  const handle = () => shape(page, 'corners').evaluate((corner) => Math.round(corner.getBoundingClientRect().width));
  const [fitted, size] = [await planPlace(page), await handle()];

  await pinch(page, MIDDLE, 3);
  expect((await planPlace(page)).zoom).toBeCloseTo(fitted.zoom * 3, 2);
  await expect.poll(handle).toBe(size);
  const [before] = await onScreen(page, MIDDLE);
  await dragOnPlan(page, { x: 500, y: 500 }, { x: 560, y: 500 });
  expect((await onScreen(page, MIDDLE))[0].x - before.x).toEqual(about(60 * fitted.zoom * 3, 1));

  await button(page, 'Fit to screen').tap();
  expect(await planPlace(page)).toEqual(fitted);
  await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('editor: points are dragged under a magnifier and inserted, one undo step each', async ({ page }) => {
  await readyPlan(page);
  const magnifier = page.getByTestId('magnifier');
  const moved = { x: 950, y: 250 };
  await dragOnPlan(page, NE, moved, () => expect(magnifier).toHaveCSS('opacity', '1'));
  await expect(magnifier).toHaveCSS('opacity', '0');
  await tapPlan(page, { x: 600, y: 1050 });
  await expectStored(page, { points: near([NW, moved, SE, { x: 600, y: 1050 }, SW]) });

  await dragOnPlan(page, SE, { x: 110, y: 500 });
  await expect(hint(page)).toHaveText('The outline cannot cross itself.');
  await button(page, 'Undo').tap();
  await button(page, 'Undo').tap();
  await expectStored(page, { points: near(SQUARE_FLAT) });
  await button(page, 'Redo').tap();
  await expectStored(page, { points: near([NW, moved, SE, SW]) });
});

test('editor: holding a point to aim keeps it; lifting without moving deletes it and offers Undo', async ({ page }) => {
  await readyPlan(page);
  const [corner, aimed] = await onScreen(page, NE, { x: 1020, y: 150 });
  const touch = await fingers(page);
  await touch.down(corner);
  await expect(hint(page)).toContainText('Lift to delete');
  await touch.move([aimed]);
  await touch.up();
  await expectStored(page, { points: near([NW, { x: 1020, y: 150 }, SE, SW]) });

  await holdToDelete(page, SE);
  await expect(status(page, 'Draft')).toBeVisible();
  await expectStored(page, { points: near([SW, NW, { x: 1020, y: 150 }]) });
  await page.getByRole('button', { name: 'Undo' }).last().tap();
  await expect(status(page, 'Ready')).toBeVisible();
});

test('editor: a failed save says so, keeps the last good state, and can be tried again', async ({ page }) => {
  await readyPlan(page);
  await expectStored(page, { northSet: true });
  const freeStorage = await fillStorage(page);
  await toggle(page, /North/).tap();
  await northField(page).fill('45');
  await northField(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expectStored(page, { northDeg: 0 });
  await freeStorage();
  await button(page, 'Try again').tap();
  await expect(page.getByRole('alert')).toBeHidden();
  await expectStored(page, { northDeg: 45 });
});

test('editor: a link to a deleted project leads back to the list, and one to a draft’s Analysis to its Editor', async ({
  page,
}) => {
  await importPlan(page);
  await page.goto(`${page.url()}/analysis`);
  await expect(button(page, 'Analysis')).toBeDisabled();
  await page.goto('/projects/gone/analysis');
  await expect(page.getByText('This plan has been deleted.')).toBeVisible();
  await button(page, 'Back to plans').tap();
  await expect(button(page, /^Square flat, Draft/)).toBeVisible();
});

test('editor: no control hides any of a tall plan on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await importPlan(page, { file: await planFile({ width: 1256, height: 2760 }) });
  const [plan, area] = [await planPlace(page), await planArea(page).boundingBox()];
  expect(plan.y).toBeGreaterThan(area.y);
  expect(plan.y + plan.height).toBeLessThan(area.y + area.height);
  for (const control of await page.getByRole('button').or(page.getByRole('radio')).or(page.getByRole('switch')).all()) {
    const box = await control.boundingBox();
    expect(box.y + box.height <= area.y || box.y >= area.y + area.height).toBe(true);
    expect(box.x >= 0 && box.x + box.width <= 320 && box.y + box.height <= 568).toBe(true);
  }
});

test.describe('with a mouse', () => {
  test.use({ isMobile: false, hasTouch: false, viewport: { width: 1100, height: 800 } });

  test('editor: the wheel zooms about the pointer, a drag pans, and the list sits beside the plan', async ({
    page,
  }) => {
    await importPlan(page);
    for (const { x, y } of await onScreen(page, ...SQUARE_FLAT, NW)) await page.mouse.click(x, y);
    await button(page, 'North is up').click();
    const [[middle], fitted] = [await onScreen(page, { x: 500, y: 500 }), await planPlace(page)];
    await page.mouse.move(middle.x, middle.y);
    await page.mouse.wheel(0, -900);
    await expect(button(page, 'Fit to screen')).toBeVisible();
    await page.mouse.down();
    await page.mouse.move(middle.x + 50, middle.y, { steps: 4 });
    await nextFrames(page);
    await page.mouse.up();
    expect((await planPlace(page)).zoom).toBeGreaterThan(fitted.zoom * 2);
    expect(await onScreen(page, { x: 500, y: 500 })).toEqual(near([{ x: middle.x + 50, y: middle.y }]));

    await button(page, 'Analysis').click();
    const [tabs, area] = [await page.getByRole('tablist').boundingBox(), await planArea(page).boundingBox()];
    expect(tabs.x).toBeGreaterThanOrEqual(area.x + area.width);
  });
});
