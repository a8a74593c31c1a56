import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { englishLabels } from '@/lib/i18n/labels/en';
import { hindiLabels } from '@/lib/i18n/labels/hi';
import { COLOUR } from '@/lib/scene/styles';

import { expectStored } from './support/drawn';
import { addDoor, button, chooseLanguage, openAnalysis, readyPlan, setNorth, toggle } from './support/editor';
import { drawPlan, rectangle } from './support/fixtures';
import {
  choose,
  exportFile,
  exportHtml,
  exportPdf,
  exportPicture,
  openExport,
  printPdf,
  pdfFirstPage,
  pdfFonts,
  pdfInfo,
  pdfPageTexts,
  seedExport,
  squeezed,
  svgPicture,
  svgText,
} from './support/reports';
import { fillStorage, seedProjects, storedFileSizes, storedValues } from './support/stored-data';

const AWKWARD = '</text><script>alert(1)</script> & "x" ../../a';

const seedFlat = async (page: Page, change: Parameters<typeof seedExport>[2] = {}) =>
  seedExport(page, await drawPlan({ width: 1190, height: 1684 }).jpeg().toBuffer(), { labelLang: 'en', ...change });

const exportRecords = async (page: Page) => JSON.parse((await storedValues(page))['vastu:project:plan0']).exports;

/** What each of the four real files says. */
async function allTexts(page: Page) {
  const png = (await exportPicture(page)).text;
  const pdf = pdfPageTexts(await exportPdf(page)).join('\n');
  const svg = await svgText(page, (await exportFile(page, 'SVG')).bytes);
  return { png, pdf, svg, json: String((await exportFile(page, 'JSON')).bytes) };
}

test('acceptance 9: a Devanagari PDF has its labels, the disclaimer and the font, on the chosen paper', async ({
  page,
}) => {
  await readyPlan(page);
  await openAnalysis(page);
  await chooseLanguage(page, 'देवनागरी');
  await openExport(page);
  for (const size of ['A4', 'Letter'] as const) {
    const pdf = await exportPdf(page, size);
    expect(pdfInfo(pdf)).toMatch(new RegExp(`Page size:.*\\(${size}\\)`, 'i'));
    const fonts = pdfFonts(pdf).trim().split('\n').slice(2);
    expect(fonts.join()).toMatch(/NotoSansDevanagari-Regular .* yes +yes +yes/);
    expect(fonts.filter((font) => !/NotoSansDevanagari|Inter/.test(font))).toEqual([]);
    const text = squeezed(pdfPageTexts(pdf).join(''));
    for (const words of ['ब्रह्मस्थान', 'पापयक्ष्मा', hindiLabels.disclaimer]) expect(text).toContain(squeezed(words));
  }
});

test('acceptance 10: the JSON parses, with its version and the Editor’s north', async ({ page }) => {
  await readyPlan(page);
  await addDoor(page, { x: 640, y: 150 }, { x: 760, y: 150 });
  await setNorth(page, '17.5');
  await openAnalysis(page);
  await openExport(page);
  const { name, bytes } = await exportFile(page, 'JSON');
  expect(name).toBe('Square flat - Vastu report.json');
  const json = JSON.parse(String(bytes));
  expect(json).toMatchObject({ schemaVersion: 1, northDeg: 17.5, project: { northDeg: 17.5, status: 'ready' } });
  expect(json.analysis.doorHits).toMatchObject([{ doorId: json.doors[0].id, padaSide: 'N' }]);
  expect(String(bytes)).not.toMatch(/blob:|file:|projects\//);
});

/** The box round the pixels of one colour, above a height. */
async function boxOf(picture: Buffer, colour: string, above = Infinity) {
  const { data, info } = await sharp(picture).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const wanted = Buffer.from(colour.slice(1), 'hex');
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  const matches = (at: number) => wanted.every((level, channel) => Math.abs(data[at * 3 + channel] - level) < 24);
  for (let at = 0; at < info.width * Math.min(above, info.height); at++) {
    if (!matches(at)) continue;
    const [x, y] = [at % info.width, Math.floor(at / info.width)];
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

test('export: the overlay lies on the right pixels of the plan in PNG, SVG and PDF', async ({ page }) => {
  // A cyan floor far from the corner of a large page, and a room marked 50 px outside it all round.
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="2400"><path d="M0 0H3000V2400H0Z" fill="#fff"/>
    <path d="M1900 1300h900v700h-900Z" fill="#0ff"/></svg>`;
  await seedExport(page, await sharp(Buffer.from(sheet)).png().toBuffer(), {
    points: rectangle(1800, 1200, 2900, 2100),
    details: [{ id: 'room', kind: 'room', category: 'other', label: 'x', points: rectangle(1850, 1250, 2850, 2050) }],
    doors: [],
    exclusions: [],
    layers: { directions: false, padas: false, brahmasthan: false },
  });
  await toggle(page, 'Include legend').setChecked(false);
  const pictures = [
    (await exportFile(page, 'PNG')).bytes,
    svgPicture((await exportFile(page, 'SVG')).bytes),
    pdfFirstPage(await exportPdf(page)),
  ];
  for (const picture of pictures) {
    // The floor as it shows through the haze.
    const floor = await boxOf(picture, '#80FFFF');
    // Its number in the list below has the same colour.
    const room = await boxOf(picture, COLOUR.detail, floor.bottom + (floor.bottom - floor.top) / 7);
    const planPx = 900 / (floor.right - floor.left);
    expect(planPx).toBeLessThan(1.5);
    const margins = [
      floor.left - room.left,
      floor.top - room.top,
      room.right - floor.right,
      room.bottom - floor.bottom,
    ];
    // 50 to the middle of the room's line, and a little more to its outer edge.
    for (const margin of margins) expect(Math.abs(margin * planPx - 52)).toBeLessThan(3);
  }
});

test('export: notes and legend are there only while chosen, also after a restart, and the disclaimer always', async ({
  page,
}) => {
  await seedFlat(page, { notes: 'A private remark.', northSet: false, northDeg: 0 });
  for (const [format, text] of Object.entries(await allTexts(page))) {
    expect(text, format).toContain('A private remark.');
    expect(text, format).toContain('North not set: top of the page assumed');
    if (format !== 'json') expect(text, format).toContain(englishLabels.legendEntry.centre);
  }

  await choose(page, 'PDF');
  await toggle(page, 'Include notes').setChecked(false);
  await toggle(page, 'Include legend').setChecked(false);
  await expectStored(page, { exportChoices: { format: 'pdf', notes: false, legend: false } });
  await page.reload();
  for (const [format, text] of Object.entries(await allTexts(page))) {
    expect(squeezed(text), format).toContain(squeezed(englishLabels.disclaimer));
    expect(text, format).not.toContain('private');
    expect(text, format).not.toContain(englishLabels.legendEntry.centre);
  }
});

test('export: awkward text stays text in every file and file name', async ({ page }) => {
  const typed = `${AWKWARD}\u0007\u0000🏠`;
  await seedFlat(page, {
    name: typed,
    notes: `${typed}\n]]> <!-- </style> {{from}} $t(north)`,
    doors: [{ id: 'door', edgeIndex: 0, t0: 0.4, t1: 0.5, label: typed }],
    details: [{ id: 'pin', kind: 'pin', category: 'toilet', label: typed, points: [{ x: 550, y: 750 }] }],
  });
  const { json, ...drawn } = await allTexts(page);
  for (const [format, text] of Object.entries(drawn)) {
    // The title, the warning, the door, the detail and the notes.
    expect(squeezed(text).split(squeezed(AWKWARD)).length - 1, format).toBeGreaterThanOrEqual(5);
    expect(text, format).toContain(']]> <!-- </style> {{from}} $t(north)');
  }
  expect(JSON.parse(json)).toMatchObject({ project: { name: typed }, doors: [{ label: typed }] });

  expect(await exportHtml(page)).not.toContain('<script');
  const { name, bytes } = await exportFile(page, 'SVG');
  expect(name).toBe('text script alert 1 script x a - Vastu report.svg');
  expect((await sharp(svgPicture(bytes)).metadata()).width).toBeGreaterThan(1000);
  expect(String(bytes)).not.toMatch(/(href="|url\()(?!data:|#)/);
});

test('export: long notes flow over the PDF’s pages, and the PNG says beforehand that they are cut', async ({
  page,
}) => {
  const lines = Array.from({ length: 150 }, (_, i) => `Finding ${i} about this flat`);
  const unbroken = 'x'.repeat(600);
  await seedFlat(page, { notes: `${lines.join('\n')}${'\n'.repeat(300)}${unbroken}` });

  const pages = pdfPageTexts(await printPdf(page, await exportHtml(page, 'Letter')));
  expect(pages.flatMap((text) => text.split('\n')).filter((line) => line.startsWith('Finding'))).toEqual(lines);
  expect(squeezed(pages.join('').replace(/\d+ \/ \d+/g, ''))).toContain(unbroken);
  expect(Math.min(...pages.map((text) => text.length))).toBeGreaterThan(40);

  await choose(page, 'PNG');
  await expect(page.getByText('The notes do not all fit in one picture')).toBeVisible();
  const { bytes, text } = await exportPicture(page);
  expect(text).toContain('the rest does not fit in this picture');
  const { width, height } = await sharp(bytes).metadata();
  expect([width > 900, width <= 2000, height <= 3000]).toEqual([true, true, true]);

  await toggle(page, 'Include notes').setChecked(false);
  await expect(page.getByText('The notes do not all fit in one picture')).toBeHidden();
});

test('export: a picture is light in the dark theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await seedFlat(page);
  const { isOpaque, dominant } = await sharp((await exportFile(page, 'PNG')).bytes).stats();
  expect([isOpaque, Math.min(...Object.values(dominant)) > 240]).toEqual([true, true]);
});

test('export: a double tap stores and downloads one file', async ({ page }) => {
  await seedFlat(page);
  const downloads: unknown[] = [];
  page.on('download', (download) => downloads.push(download));
  await choose(page, 'JSON');
  await button(page, 'Export JSON').dblclick();
  await expect(page.getByText(/^Exported/)).toBeVisible();
  await expect.poll(() => downloads.length).toBe(1);
  // The project came with one record.
  const [, record, ...more] = await exportRecords(page);
  expect([record.format, more]).toEqual(['json', []]);
  expect((await storedFileSizes(page))[record.fileUri]).toBeGreaterThan(0);
});

test('export: with full storage the report is still given, and leaves no file or record', async ({ page }) => {
  await seedFlat(page);
  const before = [await exportRecords(page), await storedFileSizes(page)];
  const makeRoom = await fillStorage(page);
  expect(String((await exportFile(page, 'SVG')).bytes)).toContain('</svg>');
  await expect(page.getByText('no copy could be kept here')).toBeVisible();
  expect([await exportRecords(page), await storedFileSizes(page)]).toEqual(before);

  await makeRoom();
  await exportFile(page, 'SVG');
  await expect(page.getByText(/^Exported/)).toBeVisible();
});

test('export: a link to a draft’s export leads to the Editor', async ({ page }) => {
  await seedProjects(page, [{ boundary: { closed: false, source: 'manual' }, doors: [] }]);
  await page.goto('/projects/plan0/export');
  await expect(button(page, 'Analysis')).toBeDisabled();
});
