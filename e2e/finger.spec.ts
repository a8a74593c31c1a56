import { expect, test, type Locator, type Page } from '@playwright/test';

import { about, boxOnPlan, expectStored, near, planLabel, shape } from './support/drawn';
import {
  addDoor,
  afterDoubleTap,
  button,
  chooseTool,
  dragOnPlan,
  fingers,
  hint,
  holdToDelete,
  lengthField,
  northField,
  onScreen,
  openAnalysis,
  planArea,
  planPlace,
  readyPlan,
  tapPlan,
  tapRound,
  toggle,
} from './support/editor';
import { rectangle, SQUARE_FLAT } from './support/fixtures';
import { importPlan } from './support/import-plan';
import { projectCard, projectCards } from './support/project-list';
import { storedProjects } from './support/stored-data';

const [NW, NE] = SQUARE_FLAT;
const onTop = (x: number) => ({ x, y: 150 });
const doorAt = (page: Page) => boxOnPlan(page, shape(page, 'door'));
const spanning = (from: number, to: number) => ({
  t0: about((from - 150) / 900, 0.01),
  t1: about((to - 150) / 900, 0.01),
});

async function takeRoom(page: Page) {
  await chooseTool(page, 'Detail');
  await chooseTool(page, 'Room');
}

async function doubleTap(page: Page, target: Locator) {
  await afterDoubleTap(page);
  const { x, y, width, height } = await target.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(100);
  await page.touchscreen.tap(x + width / 2 + 3, y + height / 2 - 2);
  await afterDoubleTap(page);
}

test('finger: 1, a door stays where it is through edits of the boundary, or is dropped and counted', async ({
  page,
}) => {
  await readyPlan(page);
  await addDoor(page, onTop(400), onTop(490));
  await chooseTool(page, 'Boundary');
  const inPlace = { left: about(400), width: about(90), y: about(150) };
  await dragOnPlan(page, onTop(770), onTop(250));
  await expectStored(page, { doors: [{ edgeIndex: 1 }] });
  expect(await doorAt(page)).toMatchObject(inPlace);

  await dragOnPlan(page, NE, { x: 750, y: 450 });
  await dragOnPlan(page, { x: 750, y: 450 }, NE);
  expect(await doorAt(page)).toMatchObject(inPlace);

  await holdToDelete(page, onTop(250));
  await tapPlan(page, NE);
  await expectStored(page, { boundary: { closed: true }, points: { length: 4 } });
  expect(await doorAt(page)).toMatchObject(inPlace);

  await dragOnPlan(page, NW, onTop(460));
  await expect(hint(page)).toHaveText('1 door was dropped with its wall.');
  await page.getByRole('button', { name: 'Undo' }).last().tap();
  expect(await doorAt(page)).toMatchObject(inPlace);
});

test('finger: 2, a narrow shaft keeps its four corners, and a wobbling tap closes it', async ({ page }) => {
  await readyPlan(page);
  await chooseTool(page, 'Exclusion');
  const shaft = rectangle(400, 400, 700, 440);
  await tapPlan(page, ...shaft);
  const [first] = await onScreen(page, shaft[0]);
  await afterDoubleTap(page);
  const touch = await fingers(page);
  await touch.down(first);
  await touch.move([{ x: first.x + 3, y: first.y - 3 }], 2);
  await page.waitForTimeout(150);
  await touch.up();
  await expectStored(page, { exclusions: [{ points: near(shaft) }] });
});

test('finger: 3, rooms take two actions, lie inside and beside each other, and are selected by a tap', async ({
  page,
}) => {
  await readyPlan(page);
  await takeRoom(page);
  const [bedroom, toilet, next] = [
    rectangle(560, 170, 1030, 560),
    rectangle(800, 200, 1000, 400),
    rectangle(600, 400, 800, 540),
  ];
  await dragOnPlan(page, bedroom[0], bedroom[2], () => expect(hint(page)).toContainText('This is in NE'));
  await button(page, 'Bedroom').tap();
  await tapRound(page, toilet);
  await button(page, 'Toilet').tap();
  await tapRound(page, [next[1], next[2], next[3], next[0]]);
  await button(page, 'Toilet').tap();
  await expect(hint(page)).toHaveText(/^Toilet 2: /);
  await expectStored(page, {
    details: [{ points: near(bedroom) }, { points: near(toilet) }, { points: { length: 4 } }],
  });

  await page.reload();
  await tapPlan(page, { x: 900, y: 300 });
  await expect(hint(page)).toContainText('Toilet 1: NE');
  await button(page, 'Delete').tap();
  await expectStored(page, { details: [{ category: 'bedroom' }, { number: 2 }] });
});

test('finger: 4, an open room shows under other tools, and is there after Back and a restart', async ({ page }) => {
  await readyPlan(page);
  await takeRoom(page);
  const room = rectangle(300, 300, 700, 600);
  await tapPlan(page, ...room.slice(0, 3));
  await chooseTool(page, 'Door');
  expect(await boxOnPlan(page, shape(page, 'open-room'))).toMatchObject({ left: about(300), width: about(400) });
  await button(page, 'Back').tap();
  await expectStored(page, { openShapes: { room: { length: 3 } } });
  await page.reload();
  await projectCard(page, 'Square flat').tap();
  await tapPlan(page, room[3], room[0]);
  await button(page, 'Kitchen').tap();
  await expectStored(page, { details: [{ points: near(room) }], openShapes: { room: [] } });
});

test('finger: 5 and 6, a typed north is taken or refused in place, and a bearing counts once confirmed', async ({
  page,
}) => {
  await readyPlan(page);
  await toggle(page, /North/).tap();
  await northField(page).fill('17..5');
  await button(page, 'Analysis').tap();
  await expect(page.getByRole('alert')).toHaveText('Type degrees, such as 17.5.');
  await northField(page).fill("17°30'");
  await openAnalysis(page);
  await expectStored(page, { northDeg: 17.5 });

  await button(page, 'Back').tap();
  await button(page, 'From a wall').tap();
  await tapPlan(page, onTop(600));
  const bearing = page.getByRole('textbox', { name: 'This wall faces' });
  await bearing.fill('9');
  await button(page, 'Back').tap();
  await expect(page.getByRole('alert')).toHaveText('Set this north first, or cancel it.');
  expect((await storedProjects(page))[0].northDeg).toBe(17.5);
  await bearing.fill('73° E');
  await expect(page.getByText('North will be 287.0°')).toBeVisible();
  await button(page, 'Set north').tap();
  await expectStored(page, { northDeg: 287, northFacingDeg: 73 });
});

test('finger: 6 and 7, lengths are read as typed, an absurd one is doubted, and the unit is the dialog’s own', async ({
  page,
}) => {
  await readyPlan(page);
  await toggle(page, 'Scale').tap();
  expect((await planPlace(page)).width).toBeLessThan(page.viewportSize().width);
  await expect(planArea(page)).toHaveText('');
  await tapPlan(page, NW, NE);
  await expect(lengthField(page)).toBeFocused();
  for (const typed of ['30-0', '10 gaj', '३० फुट', '9m 14.4cm']) {
    await lengthField(page).fill(typed);
    await expect(page.getByText(`Read as 30'0" (9.14 m)`)).toBeVisible();
  }
  await page.getByRole('radio', { name: 'm', exact: true }).tap();
  await button(page, 'Cancel').tap();
  await button(page, 'Enter length').tap();
  await expect(page.getByRole('radio', { name: 'ft' })).toBeChecked();
  await lengthField(page).fill('9140');
  await button(page, 'Save').tap();
  await expect(hint(page)).toContainText(`Did you mean 30'0" (9.14 m)?`);
  await button(page, 'Yes, use that').tap();
  await expect(hint(page)).toHaveText(/the floor is (89\d|90\d) sq ft/);
});

test('finger: 8, a double tap’s second half works nothing that the first brought up', async ({ page }) => {
  await readyPlan(page);
  await addDoor(page, onTop(400), onTop(490));
  await doubleTap(page, button(page, 'Delete'));
  await expect(hint(page)).toHaveText('Door 1 deleted.');

  await chooseTool(page, 'Boundary');
  await button(page, 'Clear boundary').tap();
  await doubleTap(page, button(page, 'Clear'));
  await expect(hint(page)).toHaveText('Boundary cleared.');
  await button(page, 'Back').tap();
  await doubleTap(page, projectCard(page, 'Square flat'));
  await expect(hint(page)).toContainText('Tap a corner of the outer wall');

  // On a low screen the sheet and the dialog come up under the finger.
  await page.setViewportSize({ width: 390, height: 420 });
  await button(page, 'Back').tap();
  await doubleTap(page, button(page, 'Actions for Square flat'));
  await doubleTap(page, button(page, 'Delete'));
  await button(page, 'Cancel').tap();
  await expect(projectCards(page)).toHaveCount(1);
});

test('finger: 9, a door moves when grabbed off its middle, a new one starts beside it, and none overlap', async ({
  page,
}) => {
  await readyPlan(page);
  await chooseTool(page, 'Door');
  await dragOnPlan(page, onTop(400), onTop(490), async () => {
    await expect(hint(page)).toHaveText('Door 1: N3 Mukhya');
    await expect(planLabel(page, 'N3').last()).toBeVisible();
  });
  const points = 1 / (await planPlace(page)).zoom;
  await dragOnPlan(page, onTop(445 + 7 * points), onTop(645 + 7 * points));
  await expectStored(page, { doors: [spanning(600, 690)] });
  await dragOnPlan(page, onTop(690 + 17 * points), onTop(500));
  await expectStored(page, { doors: [spanning(600, 690), spanning(690, 690 + 17 * points)] });
});

test('finger: 8, a double tap on the closing point does not turn the dial that comes up under it', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await importPlan(page);
  const corners = [{ x: 250, y: 1170 }, ...SQUARE_FLAT.slice(0, 3)];
  await tapPlan(page, ...corners);
  const [first] = await onScreen(page, corners[0]);
  await page.touchscreen.tap(first.x, first.y);
  await page.touchscreen.tap(first.x, first.y);
  const dial = await page.getByRole('slider').boundingBox();
  expect([first.y > dial.y, first.x < dial.x + dial.width]).toEqual([true, true]);
  await afterDoubleTap(page);
  await expect(toggle(page, 'Set north')).toBeVisible();
  await page.touchscreen.tap(dial.x + dial.width - 10, dial.y + dial.height / 2);
  await expect(toggle(page, 'North 90.0°')).toBeVisible();
});
