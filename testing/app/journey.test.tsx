import { control, eventually, fire, launch, press, quit, shown } from './launch';

import { screen } from '@testing-library/react-native';

import { rectangle } from '@/e2e/support/fixtures';
import { disk, moveContainer } from '@/testing/doubles/phone-disk';
import { exportLog, leftoversBesideFonts } from '@/testing/doubles/phone-exports';
import { media } from '@/testing/doubles/phone-media';
import { layOutPicture } from '@/testing/doubles/view-shot';
import { storedFiles, storedValues } from '@/testing/phone-storage';

import { dragOnPlan, layOutPlan, tapPlan } from './fingers';
import { flatPhoto, openEditor, OUTER_WALLS, storedFlat } from './flat';
import { letModalGo } from './system';

const near = (points, within) =>
  points.map(({ x, y }) => ({
    x: expect.closeTo(x, -Math.log10(2 * within)),
    y: expect.closeTo(y, -Math.log10(2 * within)),
  }));

async function importPhoto() {
  media.picks.push({ name: 'Flat.jpg', buffer: await flatPhoto() });
  await press('Import');
  await press('Photos');
  await press('Create project');
  await layOutPlan();
  await shown('Draft');
}

async function markBoundaryAndNorth() {
  const corners = rectangle(43, 52, 348, 357);
  await tapPlan(...corners, corners[0]);
  await shown(/moved onto the drawn ones/);
  await fire(await eventually(() => screen.getByLabelText('North angle')), 'changeText', '17,5');
  await press('Done');
  await control('North 17.5°', 'switch');
  const points = near(rectangle(48, 48, 352, 352), 1);
  expect(await storedFlat()).toMatchObject({ points, boundary: { closed: true }, northDeg: 17.5 });
}

async function addDoor(y) {
  await press('Door', 'radio');
  await dragOnPlan({ x: 180, y }, { x: 220, y });
  await control('Edit label');
}

async function detectBoundary() {
  await press('Auto-detect', 'radio');
  await press('Accept');
  await shown(/No doors will be removed/);
  await press('Replace');
  const { points, boundary, doors } = await storedFlat();
  expect([points.length, boundary.source, doors.length]).toEqual([4, 'auto', 1]);
  expect(points).toEqual(expect.arrayContaining(near(OUTER_WALLS, 5)));
}

async function exportAll() {
  for (const format of ['PNG', 'PDF', 'SVG', 'JSON']) {
    await press(format, 'radio');
    await press(`Export ${format}`);
    if (format === 'PNG') await layOutPicture();
    await shown(/^Exported/);
  }
  const [png, pdf, svg, json] = exportLog.shared.map(({ bytes }) => bytes.toString());
  expect([png.slice(1, 4), pdf.slice(0, 4), svg.includes('<svg')]).toEqual(['PNG', '%PDF', true]);
  expect(JSON.parse(json)).toMatchObject({ schemaVersion: 1, northDeg: 17.5, doors: [{}] });
  expect([...storedFiles().keys()].filter((path) => path.startsWith('exports/'))).toHaveLength(4);
}

async function deleteFromList() {
  await press('Actions for Flat');
  await press('Delete');
  await letModalGo();
  await shown('Delete this plan?');
  await press('Delete');
  await shown('No plans yet');
}

test('a plan is imported, marked, read after a restart, exported in every format and deleted', async () => {
  await launch();
  await importPhoto();
  await markBoundaryAndNorth();
  await addDoor(50);
  await detectBoundary();
  const { id } = await storedFlat();

  await quit();
  moveContainer();
  await launch();
  await openEditor();
  await press('Analysis');
  await shown(/^N3 for north/);
  await press('Export');
  await exportAll();

  for (let depth = 3; depth > 0; depth--) await press('Back');
  await deleteFromList();
  expect([[...storedFiles().keys()], leftoversBesideFonts(), [...media.unreleased]]).toEqual([[], [], []]);
  expect([...(await storedValues()), ...disk.longValues, ...disk.folders].join()).not.toContain(id);
});
