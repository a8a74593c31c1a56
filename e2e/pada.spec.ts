import { expect, test } from '@playwright/test';

import { about, boxOnPlan, expectStored, planLabel, shape } from './support/drawn';
import {
  addDetail,
  addDoor,
  button,
  chooseTool,
  dragOnPlan,
  hint,
  holdToDelete,
  lengthField,
  openAnalysis,
  openTab,
  pinch,
  readyPlan,
  setScale,
  tapPlan,
  toggle,
} from './support/editor';
import { planFile, SQUARE_FLAT } from './support/fixtures';
import { seedProjects } from './support/stored-data';

const [NW, NE, SE] = SQUARE_FLAT;
const onTopWall = (x: number) => ({ x, y: 150 });
const card = (page, name: string) => page.getByRole('region', { name });

/** A 30 ft square with exact corners, which tapping would not give. */
async function openExactSquare(page, doors: { t0: number; t1: number }[], northDeg = 0) {
  const points = [
    { x: 0, y: 0 },
    { x: 900, y: 0 },
    { x: 900, y: 900 },
    { x: 0, y: 900 },
  ];
  const marked = doors.map((span, i) => ({ id: `d${i}`, edgeIndex: 0, label: `Door ${i + 1}`, ...span }));
  const layers = { directions: true, padas: true, brahmasthan: true };
  await seedProjects(page, [
    {
      points,
      doors: marked,
      exclusions: [],
      details: [],
      northDeg,
      northSet: true,
      scaleMetresPerPx: 9.144 / 900,
      labelLang: 'en',
      layers,
    },
  ]);
  await page.goto('/projects/plan0/analysis');
}

test('acceptance 7: a door in the middle of the top edge is in N, on side N, in pada 4 or 5', async ({ page }) => {
  await readyPlan(page);
  await addDoor(page, onTopWall(540), onTopWall(660));
  await openAnalysis(page);
  const row = button(page, /^Door 1/);
  await expect(row).toContainText('North (N) · North side');
  await expect(row).toContainText(/N4 Bhallata|N5 Soma/);
});

test('pada: a door’s row gives its shares, its range of north and the chakra’s pada', async ({ page }) => {
  await openExactSquare(page, [
    { t0: 0.438, t1: 0.538 },
    { t0: 0.22, t1: 0.32 },
    { t0: 0.45, t1: 0.55 },
  ]);
  const [first, second, third] = [1, 2, 3].map((n) => button(page, new RegExp(`^Door ${n}`)));
  await expect(first).toContainText('N4 Bhallata');
  await expect(first).toContainText('N4 62%, N5 38%');
  await expect(first).toContainText(/N4 for north 358\.7° to \d+\.\d°/);
  await expect(first).toContainText('Close to N5');
  await expect(first).not.toContainText('chakra');
  await expect(second).toContainText('N3 Mukhya');
  await expect(second).toContainText('Equal-angle chakra: N2');
  await expect(third).toContainText('On the N4/N5 line');

  await first.tap();
  await expect(card(page, 'N4 Bhallata')).toContainText('Door 1 (62%), Door 3 (50%)');
});

test('pada: the card sets out the wall, steps round the ring, and the lists are whole', async ({ page }) => {
  await openExactSquare(page, []);
  await openTab(page, 'Padas');
  await expect(page.getByRole('button', { name: /^[NESW][1-8] / })).toHaveCount(32);
  await button(page, /^N4 Bhallata/).tap();
  for (const text of [`11'3" to 15'0" from its W corner`, '346.0° to 0.0°', '28.1 sq ft · 3.1%']) {
    await expect(card(page, 'N4 Bhallata')).toContainText(text);
  }
  await button(page, /^W8 /).tap();
  await expect(card(page, 'W8 Papayakshma')).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Next pada').tap();
  await expect(card(page, 'N1 Roga')).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Previous pada').tap();
  await expect(card(page, 'W8 Papayakshma')).toBeInViewport({ ratio: 0.9 });

  await openTab(page, 'Directions');
  await expect(page.getByRole('group', { name: /° to .*sq ft/ })).toHaveCount(16);
});

test('pada: a tap on the plan or on a band’s code opens that pada, with its stretch drawn on the wall', async ({
  page,
}) => {
  await readyPlan(page);
  await addDetail(page, [{ x: 900, y: 480 }], 'Kitchen');
  await openAnalysis(page);
  await tapPlan(page, { x: 1000, y: 430 });
  await expect(card(page, 'E3 Jayanta')).toContainText(/2[45](\.\d)?% to 3[78](\.\d)?% of its length/);
  await expect(card(page, 'E3 Jayanta')).toContainText('Kitchen');
  expect(await boxOnPlan(page, shape(page, 'stretch'))).toMatchObject({
    x: about(1050),
    top: about(375),
    height: about(112.5),
  });
  expect(await boxOnPlan(page, shape(page, 'corner'))).toMatchObject({ x: about(NE.x), y: about(NE.y) });

  for (const code of ['N1', 'N8', 'E2', 'S1', 'W7']) {
    await tapPlan(page, await boxOnPlan(page, planLabel(page, code)));
    await expect(card(page, code)).toBeVisible();
  }
});

test('pada: one can cover several walls of an L', async ({ page }) => {
  const outline = [NW, { x: 600, y: 150 }, { x: 600, y: 500 }, { x: 1050, y: 500 }, SE, { x: 150, y: 1050 }];
  await readyPlan(page, { outline, file: await planFile({ outline }) });
  await openAnalysis(page);
  await expect(page.getByText('Irregular shape: grid is fitted to bounding rectangle')).toBeVisible();
  await tapPlan(page, { x: 600, y: 500 });
  await expect(page.getByRole('region').getByText(/^Wall \d/)).toHaveText(['Wall 2, facing E', 'Wall 3, facing N']);
});

test('pada: zoomed in past the band, the wedges carry their codes', async ({ page }) => {
  await readyPlan(page);
  await openAnalysis(page);
  await pinch(page, { x: 600, y: 400 }, 6);
  await expect(button(page, 'Fit to screen')).toBeVisible();
  await expect(planLabel(page, /^N4/)).toBeInViewport({ ratio: 1 });
  await expect(planLabel(page, /^N5/)).toBeInViewport({ ratio: 1 });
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
