import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { about, boxOnPlan, expectStored, near, shape } from './support/drawn';
import {
  addDoor,
  afterDoubleTap,
  button,
  chooseTool,
  dragOnPlan,
  hint,
  pinch,
  planArea,
  planPlace,
  readyPlan,
  tapPlan,
  tapRound,
  toggle,
  workEnded,
} from './support/editor';
import { asFile, drawPlan, planFile, rectangle, SQUARE_FLAT } from './support/fixtures';
import { importPlan } from './support/import-plan';
import { storedProjects } from './support/stored-data';

const L_SHAPE = [SQUARE_FLAT[0], { x: 700, y: 150 }, { x: 700, y: 500 }, { x: 1050, y: 500 }, ...SQUARE_FLAT.slice(2)];
const OUTER_FACE = rectangle(144, 144, 1056, 1056);

/** A sheet with flats on it, each an eighth of its `side` in from its place, and whatever the markup draws. */
async function sheet(width: number, height: number, flats: { side: number; left: number; top: number }[], markup = '') {
  const drawn = await Promise.all(
    flats.map(async ({ side, ...place }) => ({
      ...place,
      input: await drawPlan({ width: side, height: side }).png().toBuffer(),
    })),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markup}</svg>`;
  const paper = sharp({ create: { width, height, channels: 3, background: 'white' } });
  return asFile(
    'Sheet.png',
    await paper
      .composite([...drawn, { input: Buffer.from(svg) }])
      .png()
      .toBuffer(),
  );
}

async function proposed(page: Page) {
  await workEnded(page);
  return boxOnPlan(page, shape(page, 'proposal'));
}

test('exact: a proposal is accepted in one step, keeps the recess, and leaves the points editable', async ({
  page,
}) => {
  await importPlan(page, { file: await planFile({ outline: L_SHAPE }) });
  await chooseTool(page, 'Auto-detect');
  await button(page, 'Accept').tap();
  await expectStored(page, { boundary: { closed: true, source: 'auto' } });
  await afterDoubleTap(page);
  await button(page, 'North is up').tap();
  const [{ points }] = await storedProjects(page);
  expect(points).toHaveLength(6);
  for (const { x, y } of L_SHAPE) expect(points).toContainEqual({ x: about(x, 12), y: about(y, 12) });

  await dragOnPlan(page, points[0], { x: points[0].x + 60, y: points[0].y });
  await expectStored(page, { points: [{ x: about(points[0].x + 60) }, ...points.slice(1)] });
  for (let step = 0; step < 3; step++) await button(page, 'Undo').tap();
  await expectStored(page, { points: [], boundary: { closed: false } });
});

test('exact: a tap leaves a part out, a second or Undo takes it back, and one on another drawing proposes that', async ({
  page,
}) => {
  const garage = '<path d="M1050 400H1400V900H1050" fill="none" stroke="#222" stroke-width="12"/>';
  const flats = [
    { side: 1200, left: 0, top: 0 },
    { side: 700, left: 1600, top: 250 },
  ];
  await importPlan(page, { file: await sheet(2400, 1300, flats, garage) });
  await chooseTool(page, 'Auto-detect');
  await button(page, 'Accept').waitFor();
  const [withGarage, without] = [1262, 912].map((width) => ({ left: about(144, 10), width: about(width, 15) }));
  expect(await proposed(page)).toMatchObject(withGarage);
  await expect(shape(page, 'dimmed')).toBeVisible();
  expect((await shape(page, 'proposal').boundingBox()).width).toBeGreaterThan(300);

  for (const [says, box] of [
    [/^Left out/, without],
    [/^Taken in|taken back/, withGarage],
  ] as const) {
    await afterDoubleTap(page);
    await tapPlan(page, { x: 1230, y: 650 });
    await expect(hint(page)).toHaveText(says);
    expect(await proposed(page)).toMatchObject(box);
  }
  await button(page, 'Undo').tap();
  expect(await proposed(page)).toMatchObject(without);

  await button(page, 'Show the whole page').tap();
  await tapPlan(page, { x: 1900, y: 1220 });
  await expect(hint(page)).toHaveText('Nothing to take in or leave out there.');
  await tapPlan(page, { x: 1950, y: 620 });
  await expect(hint(page)).toHaveText('This drawing is now proposed.');
  expect(await proposed(page)).toMatchObject({ x: about(1950, 10), width: about(532, 15) });
  await button(page, 'Discard').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('exact: coloured dimension chains are left out, also by a zoomed view that cuts them', async ({ page }) => {
  const ticks = [150, 550, 1050].map((at) => `M${at} 20V146M20 ${at}H146`).join('');
  const chains = `<path d="M150 45H1050M150 95H1050M45 150V1050M95 150V1050${ticks}" stroke="#d22" stroke-width="2"/>`;
  await importPlan(page, { file: await sheet(1200, 1200, [{ side: 1200, left: 0, top: 0 }], chains) });
  const walls = { left: about(144, 8), top: about(144, 8), width: about(912, 12), height: about(912, 12) };
  for (const zoom of [1, 1.25]) {
    if (zoom > 1) await pinch(page, { x: 600, y: 600 }, zoom);
    await chooseTool(page, 'Auto-detect');
    await button(page, 'Accept').waitFor();
    expect(await proposed(page)).toMatchObject(walls);
    await button(page, 'Discard').tap();
  }
});

test('exact: replacing a manual boundary asks first, and keeps the door that the outline runs under', async ({
  page,
}) => {
  await readyPlan(page, { outline: rectangle(150, 150, 1050, 900) });
  await addDoor(page, { x: 400, y: 150 }, { x: 520, y: 150 });
  await addDoor(page, { x: 400, y: 900 }, { x: 520, y: 900 });
  await chooseTool(page, 'Auto-detect');
  await button(page, 'Accept').tap();
  await expect(page.getByRole('dialog')).toContainText('1 door will be removed.');
  await expectStored(page, { boundary: { source: 'manual' }, doors: [{}, {}] });
  await button(page, 'Replace').tap();
  await expectStored(page, { boundary: { source: 'auto' }, doors: [{ label: 'Door 1' }] });
});

test('exact: a page with no closed shape gives the message, and leads to marking points', async ({ page }) => {
  await importPlan(page, {
    file: await sheet(900, 700, [], '<path d="M100 600V100H800" fill="none" stroke="#222" stroke-width="9"/>'),
  });
  await chooseTool(page, 'Auto-detect');
  await expect(page.getByText('No boundary found — mark points manually')).toBeVisible();
  await button(page, 'Mark points').tap();
  await expect(page.getByRole('radio', { name: 'Boundary' })).toBeChecked();
});

test('exact: tapped walls settle on the drawn ones, one Undo gives the taps, and a corner clicks square', async ({
  page,
}) => {
  await importPlan(page);
  const rough = [
    { x: 160, y: 130 },
    { x: 1040, y: 162 },
    { x: 1070, y: 1045 },
    { x: 128, y: 1070 },
  ];
  await tapRound(page, rough);
  await expect(hint(page)).toContainText('moved onto the drawn ones');
  await expectStored(page, { points: OUTER_FACE.map(({ x, y }) => ({ x: about(x, 2), y: about(y, 2) })) });
  await button(page, 'Undo').tap();
  await expectStored(page, { points: near(rough), boundary: { closed: true } });
  await button(page, 'Redo').tap();
  await button(page, 'North is up').tap();

  const [{ points }] = await storedProjects(page);
  await dragOnPlan(page, points[1], { x: 900, y: points[0].y + 7 }, () => expect(hint(page)).toContainText('Square'));
  await expectStored(page, { points: [{}, { x: about(900), y: about(points[0].y, 0.01) }, {}, {}] });
  await dragOnPlan(page, { x: 900, y: points[0].y }, { x: 900, y: 190 });
  await expectStored(page, { points: [{}, { y: about(190) }, {}, {}] });
});

test('exact: north from a small arrow drawn at 152° comes within half a degree', async ({ page }) => {
  const arrow = `<g transform="translate(1320 300) rotate(152)"><path d="M0 50V-30" stroke="#222" stroke-width="3"/>
    <path d="M0-50L10-22H-10Z" fill="#222"/></g>`;
  const along = (length: number) => ({
    x: 1320 + length * Math.sin((152 * Math.PI) / 180),
    y: 300 - length * Math.cos((152 * Math.PI) / 180),
  });
  await readyPlan(page, { file: await sheet(1500, 1200, [{ side: 1200, left: 0, top: 0 }], arrow) });
  await toggle(page, /North/).tap();
  await button(page, 'From the arrow').tap();
  await expect(
    planArea(page).locator('path:not([data-testid=crosshair],[data-testid=crosshair-casing],[data-testid=rim])'),
  ).toHaveCount(0);
  await expect(planArea(page)).toHaveText('');
  await tapPlan(page, along(-50), along(50));
  await expect(hint(page)).toContainText('zoom in');
  await button(page, 'Zoom in').tap();

  // A thumb misses by 4 points, and then drags the end home under the magnifier.
  const { zoom } = await planPlace(page);
  const missed = { x: along(50).x + 4 / zoom, y: along(50).y - 4 / zoom };
  await tapPlan(page, along(-50), missed);
  await expect(hint(page)).not.toContainText('152.');
  await dragOnPlan(page, missed, along(50), async () => {
    await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
    await expect(hint(page)).toContainText(/15(1\.[5-9]|2\.[0-5])°/);
  });
  expect((await shape(page, 'north-line').boundingBox()).height).toBeGreaterThan(400);
  await button(page, 'Set north').tap();
  await expectStored(page, { northDeg: about(152, 0.5), northSet: true });
});
