import { expect, test, type Page } from '@playwright/test';

import { reportOf } from '@/lib/report/content';
import { pageFigures, reportHtml } from '@/lib/report/html';
import { STORED_PROJECT } from '@/testing/stored-project';
import { ring } from '@/testing/sample-plans';

import { about, boxOnPlan, expectStored, planLabel, shape } from './support/drawn';
import { addDoor, button, openAnalysis, openTab, planArea, readyPlan, tapPlan, toggle } from './support/editor';
import { drawPlan, rectangle, SQUARE_FLAT } from './support/fixtures';
import {
  choose,
  exportFile,
  exportPdf,
  exportPicture,
  openExport,
  pdfPageTexts,
  pdfWordWidth,
  printPdf,
  seedExport,
  squeezed,
  svgText,
} from './support/reports';
import { seedProjects, storeValues } from './support/stored-data';

const room = (id: string, category: string, points, label = '') => ({ id, kind: 'room', category, label, points });
const door = (number: number, edgeIndex: number, t0: number, t1: number) => ({
  id: `d${number}`,
  label: `Door ${number}`,
  edgeIndex,
  t0,
  t1,
});

/** 30 ft square, with exact corners, which tapping would not give. */
const FLAT = {
  points: SQUARE_FLAT,
  northDeg: 0,
  northSet: true,
  scaleMetresPerPx: 9.144 / 900,
  labelLang: 'en',
  layers: { directions: true, padas: true, brahmasthan: true },
  exclusions: [],
  doors: [door(1, 0, 0.27, 0.345), door(2, 3, 0.438, 0.538)],
  details: [
    room('guest', 'bedroom', rectangle(650, 450, 1050, 550), 'Guest room'),
    room('wc', 'toilet', rectangle(480, 680, 560, 800)),
  ],
};

async function openFlat(page: Page, change = {}) {
  await seedExport(page, await drawPlan().jpeg().toBuffer(), { ...FLAT, ...change } as never);
  await page.goto('/projects/plan0/analysis');
}

const card = (page: Page, name: string) => page.getByRole('region', { name });
const list = (page: Page) => page.locator('div[tabindex="0"]:not([role])').last();
const codesOnPlan = (page: Page) => planLabel(page, /^[NESW][1-8]$/);

/** The larger of the shares of the plan area's width and height that a shape spans. */
async function spanOf(page: Page, name: string) {
  const drawn = await shape(page, name).evaluate((path: SVGPathElement) => {
    const { width, height } = path.getBBox();
    return { width, height };
  });
  const area = await planArea(page).boundingBox();
  return Math.max(drawn.width / area.width, drawn.height / area.height);
}

test('acceptance 7: a door in the middle of the top edge is in N, on side N, in pada 4 or 5', async ({ page }) => {
  await readyPlan(page);
  await addDoor(page, { x: 540, y: 150 }, { x: 660, y: 150 });
  await openAnalysis(page);
  await expect(button(page, /^Door 1\./)).toContainText(/N(4 Bhallata|5 Soma)North \(N\) zone · side N, pada [45]/);
});

test('reading: the floor spans 70% of the plan area, whatever its shape and north', async ({ page }) => {
  const outlines = [
    rectangle(100, 100, 700, 1300),
    rectangle(100, 100, 1100, 500),
    ring(100, 100, 600, 100, 600, 500, 1100, 500, 1100, 1000, 100, 1000),
  ];
  const plans = outlines.flatMap((points) => [0, 17.5, 45].map((northDeg) => ({ ...FLAT, points, northDeg })));
  await seedProjects(page, plans as never);
  for (const index of plans.keys()) {
    await page.goto(`/projects/plan${index}/analysis`);
    for (const size of [
      { width: 320, height: 568 },
      { width: 390, height: 844 },
    ]) {
      await page.setViewportSize(size);
      await expect.poll(() => spanOf(page, 'boundary').then((span) => span >= 0.7 && span < 1)).toBe(true);
    }
  }
  await toggle(page, 'Show the whole rectangle').tap();
  await expect(shape(page, 'rectangle')).toBeInViewport({ ratio: 1 });
  await expect(codesOnPlan(page)).toHaveCount(32);
  expect(await spanOf(page, 'rectangle')).toBeLessThan(1);
});

test('reading: each tab brings its layer forward, and no card switches one on', async ({ page }) => {
  await openFlat(page);
  for (const label of ['NNE', 'Guest room', 'Door 1', 'N3']) await expect(planLabel(page, label)).toBeVisible();
  await expect(codesOnPlan(page)).toHaveCount(2);
  await openTab(page, 'Padas');
  await expect(codesOnPlan(page)).toHaveCount(32);
  await expect(planLabel(page, 'NNE')).toBeHidden();

  await toggle(page, '32 padas').setChecked(false);
  await openTab(page, 'Summary');
  await button(page, /^Door 1/).tap();
  await expect(codesOnPlan(page)).toHaveText(['N3']);
  await expect(toggle(page, '32 padas')).not.toBeChecked();
  await expectStored(page, { layers: { padas: false } });
});

test('reading: a direction is picked on the plan or in its bar chart, and says what lies in it', async ({ page }) => {
  await openFlat(page);
  await tapPlan(page, { x: 950, y: 250 });
  const northEast = button(page, /^NE North-east/);
  await expect(northEast).toBeInViewport({ ratio: 1 });
  for (const text of ['74.7 sq ft · 8.3% of the floor', 'Guest room (20%)'])
    await expect(northEast).toContainText(text);
  expect(await boxOnPlan(page, shape(page, 'selectedWash'))).toMatchObject({ left: about(600), top: about(150) });

  const [north, corner] = await Promise.all([0, 2].map((row) => page.getByTestId('area-bar').nth(row).boundingBox()));
  const mean = await page.getByTestId('mean-mark').first().boundingBox();
  expect([north.width, mean.x + 1 - north.x].map((width) => width / corner.width)).toEqual([
    expect.closeTo(44.8 / 74.7, 1),
    expect.closeTo(56.3 / 74.7, 1),
  ]);
  await button(page, /^SW South-west/).tap();
  expect(await boxOnPlan(page, shape(page, 'selectedWash'))).toMatchObject({ left: about(150), top: about(600) });
});

test('reading: a room reads by its shares, and the centre card says what lies in the Brahmasthan', async ({ page }) => {
  await openFlat(page);
  const guest = button(page, /^Guest room/);
  for (const text of ['ENE 65%, NE 20%, E 10%, NNE 5%', '25% in the Brahmasthan'])
    await expect(guest).toContainText(text);
  await guest.tap();
  expect(await boxOnPlan(page, shape(page, 'selectedWash'))).toMatchObject({ x: about(850), width: about(400) });

  // The toilet is too small for its name.
  await tapPlan(page, await boxOnPlan(page, planLabel(page, '2')));
  await expect(planLabel(page, 'Toilet 1')).toBeVisible();
  await expect(button(page, /^Toilet 1/)).toBeInViewport({ ratio: 1 });
  for (const text of ['100 sq ft · 11.1% of the floor', 'Guest room (25%), Toilet 1 (58%)'])
    await expect(button(page, /^Brahmasthan/)).toContainText(text);
});

test('reading: padas are read off the wall, and a card shows where a door would fit', async ({ page }) => {
  await openFlat(page);
  for (const text of [
    'Its wall faces West (270.0°)',
    `Width 3'0", starting 13'1.5" from the left end`,
    'W4 62%, W5 38%',
  ])
    await expect(button(page, /^Door 2\./)).toContainText(text);
  await openTab(page, 'Padas');
  const code = await boxOnPlan(page, planLabel(page, 'N4'));
  expect(code).toMatchObject({ x: about(544), y: about(115, 15) });
  await tapPlan(page, code);
  for (const text of [
    `11'3" to 15'0" from the left end, looking out`,
    `Door 1 fits if moved 3'2" to 4'7.5" to the right`,
  ])
    await expect(card(page, 'N4 Bhallata')).toContainText(text);
  expect(await boxOnPlan(page, shape(page, 'stretch'))).toMatchObject({ left: about(487.5), width: about(112.5) });
  expect(await boxOnPlan(page, shape(page, 'movedDoor'))).toMatchObject({ x: about(544), width: about(67.5) });
  expect(await boxOnPlan(page, shape(page, 'leftEnd'))).toMatchObject({ x: about(150), y: about(150) });

  await list(page).evaluate((element) => (element.scrollTop = 9999));
  await expect(card(page, 'N4 Bhallata')).not.toBeInViewport();
  await tapPlan(page, { x: 560, y: 300 });
  await expect(card(page, 'N4 Bhallata')).toBeInViewport({ ratio: 0.9 });

  await button(page, /^W8 /).tap();
  await button(page, 'Next pada').tap();
  await expect(card(page, 'N1 Roga')).toBeInViewport({ ratio: 0.9 });
});

test('reading: the equal-angle chakra is kept with the project, and the screen and reports follow it', async ({
  page,
}) => {
  await openFlat(page, { doors: [door(1, 0, 0.22, 0.32)] });
  await expect(button(page, /^Door 1\./)).toContainText(/N3 Mukhya.*By the equal-angle chakra: N2/);
  await openTab(page, 'Padas');
  await choose(page, 'Equal-angle chakra');
  await expectStored(page, { padaMethod: 'equal-angle' });
  await button(page, /^N2 Naga/).tap();
  await expect(card(page, 'N2 Naga')).toContainText(`4'11.5" to 8'9.5"`);
  expect(await boxOnPlan(page, shape(page, 'stretch'))).toMatchObject({ left: about(299), width: about(114) });
  await openTab(page, 'Summary');
  await expect(button(page, /^Door 1\./)).toContainText(/N2 Naga.*By the rectangle: N3/);

  await storeValues(page, { 'vastu:preferences': JSON.stringify({ state: { preparedBy: 'Studio <Disha>\nPune' } }) });
  await page.reload();
  await openExport(page);
  const pages = pdfPageTexts(await exportPdf(page));
  const others = [(await exportPicture(page)).text, await svgText(page, (await exportFile(page, 'SVG')).bytes)];
  for (const text of [pages[0], ...others])
    for (const said of ['N2 Naga', 'Pada method: Equal-angle chakra', 'Prepared by Studio <Disha> Pune'])
      expect(squeezed(text)).toContain(squeezed(said));
  const { project, analysis } = JSON.parse(String((await exportFile(page, 'JSON')).bytes));
  expect([project.padaMethod, analysis.doorHits[0].padaIndex]).toEqual(['equal-angle', 2]);

  // Each of the PDF's pictures has its labels, and its table on the same page.
  const pageWith = (heading: string) => pages.find((text) => text.includes(heading));
  expect(pageWith('Directions and rooms')).toMatch(/Guest room[^]*WNW[^]*ENE\s65%/);
  expect(pageWith('Padas and doors')).toMatch(/Door 1[^]*W8[^]*Its wall faces North/);
});

test('reading: the Summary opens on the door and the warnings, and a small screen can give the list its room', async ({
  page,
}) => {
  const shaft = { id: 'shaft', label: 'Shaft', points: rectangle(700, 700, 740, 740) };
  const stairs = room('stairs', 'stairs', rectangle(300, 450, 470, 600));
  await openFlat(page, { labelLang: 'hi', exclusions: [shaft], details: [...FLAT.details, stairs] });
  await expect(button(page, 'द्वार 1: N3 मुख्य')).toBeInViewport({ ratio: 1 });
  const warnings = await page.getByText(/ब्रह्मस्थान में आ/).all();
  expect(warnings).toHaveLength(3);
  for (const warning of warnings) await expect(warning).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 360, height: 640 });
  await expect(warnings[2]).not.toBeInViewport();
  await button(page, 'चेतावनियाँ 3').tap();
  await expect(warnings[2]).toBeInViewport({ ratio: 1 });
  await button(page, 'Hide the plan').tap();
  await expect.poll(async () => (await list(page).boundingBox()).height).toBeGreaterThan(640 * 0.7);
  await button(page, /^Guest room/).tap();
  await expect(shape(page, 'selectedWash')).toBeVisible();
  await expect(button(page, /^Guest room/)).toBeInViewport({ ratio: 0.9 });
});

test('reading: WebKit’s larger print gives the same PDF, with the disclaimer under even the longest name', async ({
  page,
}) => {
  const project = { ...STORED_PROJECT, labelLang: 'en' as const, name: 'W'.repeat(80) };
  const report = reportOf(project, project.exportChoices, { lengthUnit: 'feet', preparedBy: '' }, new Date());
  const face = { regular: '', bold: '' };
  const htmlFor = (engine) =>
    reportHtml(
      report,
      pageFigures(report, 'a4'),
      { fonts: { latin: face, devanagari: face }, crop: null },
      { size: 'a4', engine },
    );
  const margin = `${40 / 72}in`;
  const asOnIos = { scale: 4 / 3 / 1.25, margin: { top: margin, right: margin, bottom: margin, left: margin } };
  const pdfs = [await printPdf(page, htmlFor('chromium')), await printPdf(page, htmlFor('webkit'), asOnIos)];
  const [usual, onIos] = pdfs.map((pdf) => pdfWordWidth(pdf, 'documentation'));
  expect(onIos / usual).toBeCloseTo(1, 2);
  for (const pdf of pdfs) expect(squeezed(pdfPageTexts(pdf)[0])).toContain(squeezed(report.words('disclaimer')));
});
