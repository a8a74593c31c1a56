import '@/testing/mock-exports';
import '@/testing/mock-media';

import { readFileSync } from 'node:fs';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { PixelRatio, Platform, StyleSheet, Text } from 'react-native';
import sharp from 'sharp';

import { drawPlan, rectangle } from '@/e2e/support/fixtures';
import { WorkspaceContext } from '@/lib/hooks/use-workspace';
import { i18n, wordsFor } from '@/lib/i18n';
import { files } from '@/lib/platform/files/files';
import { textWidth } from '@/lib/text/text-width';
import { outbox } from '@/lib/platform/outbox/outbox';
import { projects } from '@/lib/storage/projects';
import { createEditor } from '@/lib/stores/editor';
import { createOpenProject } from '@/lib/stores/open-project';
import { File } from '@/testing/doubles/file-system';
import { disk, trapWrite, wipeDisk } from '@/testing/doubles/phone-disk';
import { exportLog, leftoversBesideFonts, resetExportLog } from '@/testing/doubles/phone-exports';
import { media, resetMedia } from '@/testing/doubles/phone-media';
import { layOutPicture } from '@/testing/doubles/view-shot';
import { STORED_PROJECT } from '@/testing/stored-project';
import { newPlan, storedFiles, storedValues } from '@/testing/phone-storage';

import { ExportScreen } from './ExportScreen';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@/testing/doubles/async-storage'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-router', () => ({ router: {} }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.setTimeout(60_000);

const PATIENCE = { timeout: 20_000 };
const STEM = 'शर्मा निवास Flat 402 - वास्तु रिपोर्ट';
const DISCLAIMER = wordsFor('hi')('disclaimer');
const SMALL_FLAT = {
  planWidthPx: 240,
  planHeightPx: 240,
  points: rectangle(30, 30, 210, 210),
  exclusions: [],
  details: [],
};

async function openExport(change = {}) {
  const plan = newPlan('Flat');
  new File(plan.scratchImageUri).write(await drawPlan({ width: 240, height: 240 }).jpeg().toBuffer());
  const { id, planFileUri, thumbnailUri } = await projects.create(plan);
  [plan.scratchImageUri, plan.scratchThumbnailUri].forEach((uri) => new File(uri).delete());
  const project = { ...STORED_PROJECT, id, planFileUri, thumbnailUri, ...SMALL_FLAT, ...change };
  await projects.save(project);
  const openProject = createOpenProject(project);
  render(
    <I18nextProvider i18n={i18n}>
      <WorkspaceContext value={{ openProject, editor: createEditor(openProject) }}>
        <ExportScreen />
      </WorkspaceContext>
    </I18nextProvider>,
  );
  return project;
}

const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const shown = (text) => screen.findByText(text, {}, PATIENCE);

function startExport(format) {
  choose(format);
  fireEvent.press(screen.getByRole('button', { name: `Export ${format}` }));
}

async function exportAs(format, outcome = /^Exported/) {
  startExport(format);
  if (format === 'PNG') await layOutPicture();
  await shown(outcome);
}

async function exportRecords({ id }) {
  return JSON.parse((await storedValues()).get(`vastu:project:${id}`)).exports;
}

const exportedFiles = () => [...storedFiles().keys()].filter((path) => path.startsWith('exports/'));

function holdUp(call) {
  const held = { reached: false, release: () => {} };
  media.onCall = (name) => {
    if (name !== call) return undefined;
    held.reached = true;
    return new Promise((release) => (held.release = release));
  };
  return held;
}

beforeEach(() => {
  wipeDisk();
  resetMedia();
  resetExportLog();
});

afterEach(() => {
  expect(leftoversBesideFonts()).toEqual([]);
  expect(media.unreleased.size).toBe(0);
});

test('each format is stored under the project’s name, recorded and shared', async () => {
  const project = await openExport();
  for (const format of ['PNG', 'PDF', 'SVG', 'JSON']) await exportAs(format);

  expect(exportLog.shared.map(({ name, mimeType }) => [name, mimeType])).toEqual([
    [`${STEM}.png`, 'image/png'],
    [`${STEM}.pdf`, 'application/pdf'],
    [`${STEM}.svg`, 'image/svg+xml'],
    [`${STEM}.json`, 'application/json'],
  ]);
  const records = await exportRecords(project);
  expect(records.map(({ format }) => format)).toEqual(['png', 'pdf', 'svg', 'json']);
  expect(records.map(({ fileUri }) => fileUri)).toEqual(exportedFiles());

  const [png, pdf, svg, json] = exportLog.shared.map(({ bytes }) => bytes);
  const { width, height } = await sharp(png).metadata();
  expect([width > 1000, width <= 2000, height <= 3000]).toEqual([true, true, true]);
  expect((await sharp(png).stats()).isOpaque).toBe(true);
  expect(exportLog.captured[0].texts.join(' ')).toContain(DISCLAIMER);
  const font = 'node_modules/@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
  for (const text of [String(pdf), String(svg)]) {
    expect(text.includes(readFileSync(font, 'base64'))).toBe(true);
    expect(text.includes('data:image/jpeg;base64,/9j/')).toBe(true);
  }
  expect(JSON.parse(String(json)).northDeg).toBe(17.5);
});

test('acceptance 9: expo-print is given the chosen size, and its margins in one way only', async () => {
  await openExport();
  await exportAs('PDF');
  choose('Letter');
  await exportAs('PDF');

  const margins = Platform.OS === 'ios' ? { top: 40, right: 40, bottom: 40, left: 40 } : undefined;
  expect(exportLog.printed.map(({ html, ...options }) => options)).toEqual([
    { width: 595, height: 842, textZoom: 100, margins },
    { width: 612, height: 792, textZoom: 100, margins },
  ]);
  const margin = margins ? '}' : 'margin: 40pt;';
  expect(exportLog.printed.map(({ html }) => /@page \{ size: (\w+); +(\}|margin: \w+;)/.exec(html).slice(1))).toEqual([
    ['A4', margin],
    ['letter', margin],
  ]);
});

test('body text prints at 9.5 pt, though WebKit lays out 1.25 px to a point and Chromium 1.333', async () => {
  await openExport();
  await exportAs('PDF');
  const [, size, unit] = /\nbody \{ font: ([\d.]+)(px|pt)/.exec(exportLog.printed[0].html);
  const px = unit === 'pt' ? (size * 4) / 3 : size;
  expect(px / (Platform.OS === 'ios' ? 1.25 : 4 / 3)).toBeCloseTo(9.5, 2);
});

test('no line of the picture passes its margin once Android has rounded its font up to whole pixels', async () => {
  await openExport({ notes: 'i'.repeat(2000) });
  const capturing = holdUp('captureRef');
  startExport('PNG');
  await layOutPicture();
  const picture = screen.getByTestId('report-picture', { includeHiddenElements: true });
  const lines = picture
    .findAllByType(Text)
    .map(({ props }) => ({ text: props.children, ...StyleSheet.flatten(props.style) }))
    .filter(({ text }) => /^i+$/.test(text));
  const ends = lines.map(({ text, left, fontSize }) => {
    const rounded = Math.ceil(fontSize * PixelRatio.get()) / PixelRatio.get();
    return left + textWidth(text, { fontSize: rounded, bold: false });
  });
  const { width } = StyleSheet.flatten(picture.props.style);
  await waitFor(() => expect(capturing.reached).toBe(true), PATIENCE);
  capturing.release();
  await shown(/^Exported/);
  expect([lines.length > 5, Math.max(...ends) <= width - lines[0].left]).toEqual([true, true]);
});

test('the picture is captured only once it is laid out and its plan is shown', async () => {
  const { Image } = jest.requireMock('expo-image');
  let display;
  const slowImage = jest.spyOn(jest.requireMock('expo-image'), 'Image').mockImplementation((props) => {
    display = props.onDisplay;
    return <Image {...props} onDisplay={undefined} />;
  });
  await openExport();
  startExport('PNG');
  await layOutPicture();
  await act(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  expect(exportLog.captured).toEqual([]);
  expect(screen.getByRole('button', { name: 'Drawing the report…' })).toBeDisabled();

  act(() => display());
  await shown(/^Exported/);
  expect(exportLog.captured).toHaveLength(1);
  slowImage.mockRestore();
});

test('a double tap exports once, and nothing more starts while the share sheet is open', async () => {
  const project = await openExport();
  const sheet = holdUp('shareAsync');
  choose('JSON');
  const button = screen.getByRole('button', { name: 'Export JSON' });
  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await waitFor(() => expect(sheet.reached).toBe(true), PATIENCE);
  fireEvent.press(screen.getByRole('button', { name: 'Sharing…' }));
  sheet.release();
  await shown(/^Exported/);
  expect(exportLog.shared).toHaveLength(1);
  expect(await exportRecords(project)).toHaveLength(1);
});

test.each([
  ['PDF', 'printToFileAsync'],
  ['PNG', 'captureRef'],
])('a %s that the phone fails to draw is reported, leaves nothing, and can be tried again', async (format, call) => {
  const project = await openExport();
  media.onCall = (name) => name === call && Promise.reject(new Error('Failed.'));
  await exportAs(format, /could not be made/);
  expect([exportedFiles(), await exportRecords(project), leftoversBesideFonts()]).toEqual([[], [], []]);

  media.onCall = () => undefined;
  await exportAs(format);
  expect(exportedFiles()).toHaveLength(1);
});

test('a report that the disk has no room to keep is shared all the same, and leaves no part of a copy', async () => {
  const project = await openExport();
  await exportAs('PDF');
  const lastPrint = disk.writes.findLastIndex((write) => /^write .*Print/.test(write));
  const copy = disk.writes.findIndex((write) => /^write .*exports/.test(write));
  // The second time, the folder of all exports is there already.
  media.onCall = (name) => name === 'printToFileAsync' && trapWrite(copy - lastPrint - 1, 'fail');
  await exportAs('PDF', /no copy could be kept/);
  expect(disk.writes[disk.trap.at]).toMatch(/^write .*exports.*\.pdf$/);
  expect([exportedFiles().length, (await exportRecords(project)).length, exportLog.shared.length]).toEqual([1, 1, 2]);
  outbox.empty();
});

test('without its image, a plan says so and still exports JSON', async () => {
  const { planFileUri } = await openExport();
  new File(await files.uriOf(planFileUri)).delete();
  await exportAs('PDF', /image is missing/);
  await exportAs('JSON');
  expect(exportLog.shared).toHaveLength(1);
});

test('no share sheet opens after the screen has been left', async () => {
  await openExport();
  const printing = holdUp('printToFileAsync');
  startExport('PDF');
  await waitFor(() => expect(printing.reached).toBe(true), PATIENCE);
  screen.unmount();
  printing.release();
  await waitFor(() => expect([exportedFiles().length, leftoversBesideFonts()]).toEqual([1, []]), PATIENCE);
  await projects.list();
  expect(exportLog.shared).toEqual([]);
});
