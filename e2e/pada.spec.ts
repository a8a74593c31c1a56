import { expect, test } from '@playwright/test';

import { about, boxOnPlan, expectStored, shape } from './support/drawn';
import {
  addDoor,
  button,
  chooseTool,
  dragOnPlan,
  hint,
  holdToDelete,
  lengthField,
  openAnalysis,
  openTab,
  readyPlan,
  setScale,
  tapPlan,
  toggle,
} from './support/editor';
import { SQUARE_FLAT } from './support/fixtures';

const [NW, NE, SE] = SQUARE_FLAT;
const onTopWall = (x: number) => ({ x, y: 150 });

test('acceptance 7: a door in the middle of the top edge is in N, on side N, in pada 4 or 5', async ({ page }) => {
  await readyPlan(page);
  await addDoor(page, onTopWall(540), onTopWall(660));
  await openAnalysis(page);
  const row = button(page, /^Door 1\./);
  await expect(row).toContainText(/North \(N\) zone · side N, pada [45]/);
  await expect(row).toContainText(/N4 Bhallata|N5 Soma/);
});

test('pada: a door shows its pada while dragged, and is moved, resized, labelled and deleted', async ({ page }) => {
  await readyPlan(page);
  await chooseTool(page, 'Door');
  await dragOnPlan(page, onTopWall(540), { x: 300, y: 230 }, () => expect(hint(page)).toHaveText('Door 1: N3 Mukhya'));
  const span = (from: number, to: number) => ({
    doors: [{ edgeIndex: 0, t0: about((from - 150) / 900, 0.01), t1: about((to - 150) / 900, 0.01) }],
  });
  await expectStored(page, span(300, 540));
  await dragOnPlan(page, onTopWall(420), onTopWall(780));
  await expectStored(page, span(660, 900));
  await dragOnPlan(page, onTopWall(660), onTopWall(760));
  await expectStored(page, span(760, 900));

  await button(page, 'Edit label').tap();
  await page.getByRole('textbox', { name: 'Label' }).fill(' Main entrance ');
  await button(page, 'Save').tap();
  await expect(hint(page)).toHaveText('Main entrance: N7 Aditi');
  await button(page, 'Delete').tap();
  await expectStored(page, { doors: [] });
});

test('pada: a door whose wall goes is dropped and counted, and undo brings it back', async ({ page }) => {
  await readyPlan(page);
  await addDoor(page, onTopWall(300), onTopWall(420));
  await addDoor(page, { x: 400, y: 1050 }, { x: 520, y: 1050 });
  await chooseTool(page, 'Boundary');
  await holdToDelete(page, NE);
  await expect(hint(page)).toHaveText('Point deleted. 1 door was dropped with its wall.');
  await expectStored(page, { doors: [{ label: 'Door 2', edgeIndex: 0 }] });
  await button(page, 'Undo').tap();
  await expectStored(page, {
    doors: [
      { label: 'Door 1', edgeIndex: 0 },
      { label: 'Door 2', edgeIndex: 2 },
    ],
  });
});

test('pada: a top wall facing 73° sets north to 287°', async ({ page }) => {
  await readyPlan(page);
  await toggle(page, /North/).tap();
  await button(page, 'From a wall').tap();
  await expect(button(page, 'Set north')).toBeDisabled();
  await tapPlan(page, onTopWall(400));
  expect(await boxOnPlan(page, shape(page, 'arrow'))).toMatchObject({ x: about(600), y: about(150) });
  await page.getByRole('textbox', { name: 'This wall faces' }).fill('73');
  await expect(page.getByText('North will be 287.0°')).toBeVisible();
  await button(page, 'Set north').tap();
  await expectStored(page, { northDeg: 287, northSet: true });
});

test('pada: a typed facing counts when Analysis is opened, and not when it is cancelled', async ({ page }) => {
  await readyPlan(page);
  await toggle(page, /North/).tap();
  for (const [way, northDeg] of [
    ['Cancel', 0],
    ['Analysis', 287],
  ] as const) {
    await button(page, 'From a wall').tap();
    await tapPlan(page, onTopWall(400));
    await page.getByRole('textbox', { name: 'This wall faces' }).fill('73');
    await button(page, way).tap();
    await expectStored(page, { northDeg });
  }
});

test('pada: the scale echoes what it understood, refuses nonsense, and turns shares into areas', async ({ page }) => {
  await readyPlan(page);
  await toggle(page, 'Scale').tap();
  await tapPlan(page, NW, NW);
  await expect(hint(page)).toContainText('The two points are the same');
  await tapPlan(page, NE);
  for (const [typed, echo] of [
    ['12’-6”', `12'6" (3.81 m)`],
    ['3,800 mm', `12'5.5" (3.8 m)`],
    ['12', `12'0" (3.66 m)`],
  ]) {
    await lengthField(page).fill(typed);
    await expect(page.getByText(`Read as ${echo}`)).toBeVisible();
  }
  for (const [typed, refusal] of [
    ['0', 'more than zero'],
    ['wide', 'Type a length'],
  ]) {
    await lengthField(page).fill(typed);
    await button(page, 'Save').tap();
    await expect(page.getByRole('alert')).toContainText(refusal);
  }
  await page.getByRole('radio', { name: 'm', exact: true }).tap();
  await lengthField(page).fill('10');
  await button(page, 'Save').tap();
  await expect(hint(page)).toContainText('the floor is 100 sq m');
  await openAnalysis(page);
  await expect(page.getByText('100 sq m', { exact: true })).toBeVisible();

  await button(page, 'Back').tap();
  await setScale(page, NE, SE, '20 m');
  await button(page, 'Remove scale').tap();
  await openAnalysis(page);
  await openTab(page, 'Padas');
  await expect(button(page, /^N1 Roga/)).toHaveText(/° to .*°3\.1%$/);
});
