import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { about, boxOnPlan, expectStored, shape } from './support/drawn';
import { addDoor, button, chooseTool, dragOnPlan, hint, pinch, readyPlan } from './support/editor';
import { asFile, drawPlan, planFile, rectangle, SQUARE_FLAT } from './support/fixtures';
import { importPlan } from './support/import-plan';
import { storedProjects } from './support/stored-data';

const blankSheet = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const L_SHAPE = [SQUARE_FLAT[0], { x: 700, y: 150 }, { x: 700, y: 500 }, { x: 1050, y: 500 }, ...SQUARE_FLAT.slice(2)];

test('detect: accepting closes the boundary in one step, keeps the recess, and leaves the points editable', async ({
  page,
}) => {
  await importPlan(page, { file: await planFile({ outline: L_SHAPE }) });
  await chooseTool(page, 'Auto-detect');
  await button(page, 'Accept').tap();
  await button(page, 'North is up').tap();
  await expectStored(page, { boundary: { closed: true, source: 'auto' } });
  const [{ points }] = await storedProjects(page);
  expect(points).toHaveLength(6);
  for (const { x, y } of L_SHAPE) expect(points).toContainEqual({ x: about(x, 12), y: about(y, 12) });

  await dragOnPlan(page, points[0], { x: points[0].x + 60, y: points[0].y });
  await expectStored(page, { points: [{ x: about(points[0].x + 60) }, ...points.slice(1)] });
  for (let step = 0; step < 3; step++) await button(page, 'Undo').tap();
  await expectStored(page, { points: [], boundary: { closed: false } });
});

test('detect: discarding changes nothing', async ({ page }) => {
  await importPlan(page);
  await chooseTool(page, 'Auto-detect');
  await expect(shape(page, 'proposal')).toBeVisible();
  await button(page, 'Discard').tap();
  await expect(shape(page, 'proposal')).toBeHidden();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('detect: replacing a manual boundary asks first, and says how many doors will go', async ({ page }) => {
  await readyPlan(page, { outline: rectangle(200, 200, 1000, 1000) });
  await addDoor(page, { x: 400, y: 200 }, { x: 520, y: 200 });
  await chooseTool(page, 'Auto-detect');
  await button(page, 'Accept').tap();
  await expect(page.getByRole('dialog')).toContainText('1 door will be removed.');
  await button(page, 'Cancel').tap();
  await expectStored(page, { boundary: { source: 'manual' }, doors: [{}] });
  await button(page, 'Accept').tap();
  await button(page, 'Replace').tap();
  await expectStored(page, { boundary: { source: 'auto' }, doors: [] });
});

test('detect: a blank page gives the message', async ({ page }) => {
  await importPlan(page, { file: asFile('Blank.png', await blankSheet(900, 700).png().toBuffer()) });
  await chooseTool(page, 'Auto-detect');
  await expect(page.getByText('No boundary found — mark points manually')).toBeVisible();
});

test('detect: it looks at what is on screen, and proposes nothing that the view cuts', async ({ page }) => {
  const drawings = [
    { side: 1300, left: 0, top: 0 },
    { side: 800, left: 1500, top: 250 },
  ];
  const parts = drawings.map(async ({ side, ...place }) => ({
    input: await drawPlan({ width: side, height: side }).png().toBuffer(),
    ...place,
  }));
  await importPlan(page, {
    file: asFile(
      'Two.png',
      await blankSheet(2400, 1300)
        .composite(await Promise.all(parts))
        .png()
        .toBuffer(),
    ),
  });
  await chooseTool(page, 'Auto-detect');
  await expect(hint(page)).toContainText('Zoom in');
  expect(await boxOnPlan(page, shape(page, 'proposal'))).toMatchObject({ x: about(650, 15), width: about(985, 25) });

  await pinch(page, { x: 2100, y: 650 }, 2.2);
  await expect(button(page, 'Fit to screen')).toBeVisible();
  await chooseTool(page, 'Auto-detect');
  await expect(button(page, 'Accept')).toBeVisible();
  expect(await boxOnPlan(page, shape(page, 'proposal'))).toMatchObject({ x: about(1900, 15), width: about(608, 25) });

  await pinch(page, { x: 1900, y: 650 }, 2.5);
  await chooseTool(page, 'Auto-detect');
  await expect(page.getByText('No boundary found — mark points manually')).toBeVisible();
});
