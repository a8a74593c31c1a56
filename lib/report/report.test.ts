import * as fc from 'fast-check';

import { boundingBox, centreOf } from '@/lib/geometry/box';
import { fitCamera } from '@/lib/geometry/camera';
import { distanceToSegment, segmentsAlong } from '@/lib/geometry/segment';
import { wordsFor } from '@/lib/i18n';
import { onScreen } from '@/lib/scene/stage';
import { STORED_PROJECT } from '@/testing/stored-project';
import { ring } from '@/testing/sample-plans';

import { reportOf } from './content';
import { figureOf } from './figure';
import { fileStem } from './file-name';
import { pageFigure, reportHtml } from './html';
import { reportJson } from './json';
import { pictureScale, pictureSheet, wholeSheet } from './sheet';
import { WALL_KEY_SIZE, wallKey } from './wall-key';
import { widthOf, wrapText } from '@/lib/text/wrap';

const RUNS = { seed: 5, numRuns: 200 };
const ALL = { notes: true, legend: true };
const FACE = { regular: '', bold: '' };
const EMBEDDED = { fonts: { latin: FACE, devanagari: FACE }, image: 'data:,' };

const projectWith = (change = {}) => ({ ...STORED_PROJECT, labelLang: 'en', ...change });
const reportWith = (change = {}, include = ALL) => reportOf(projectWith(change), include, 'feet', new Date(2027, 0, 6));
const textOf = ({ marks }) => marks.lines.map(({ text }) => text).join(' ');
const htmlOf = (report) => reportHtml(report, pageFigure(report, 'a4'), EMBEDDED, { size: 'a4', marginsInCss: true });
const squeezed = (text) => text.replace(/\s/g, '');

const doors = (count, label = '') =>
  Array.from({ length: count }, (_, i) => ({ id: `d${i}`, edgeIndex: i % 6, t0: 0.3, t1: 0.55, label }));
const pins = (count, label) =>
  Array.from({ length: count }, (_, i) => ({
    id: `p${i}`,
    kind: 'pin',
    points: [{ x: 550 + (i % 9), y: 750 }],
    label,
    category: i % 2 ? 'toilet' : 'stairs',
  }));

describe('the content', () => {
  test.each(['en', 'hi'])('every statement about a door reaches the sheet and the page, in %s', (labelLang) => {
    const square = [0, 1, 2, 3].map((i) => ({ x: i % 3 ? 1000 : 100, y: i < 2 ? 100 : 1000 }));
    const onLine = { id: 'a', edgeIndex: 0, t0: 0.45, t1: 0.55, label: 'Main door' };
    const nearCorner = { id: 'b', edgeIndex: 1, t0: 0.13, t1: 0.15, label: '' };
    const report = reportWith({ labelLang, northDeg: 0, points: square, exclusions: [], doors: [onLine, nearCorner] });
    const said = report.readings.doors.flatMap(({ id, direction, side, shareParts, ...texts }) => Object.values(texts));
    const [first, second] = report.readings.doors;
    expect([first.onLine, first.closeTo, second.chakra]).not.toContain(null);

    const sheet = pictureSheet(report);
    for (const text of [textOf(sheet), htmlOf(report).replaceAll('\u00a0', ' ')]) {
      expect(said.filter((statement) => statement && !text.includes(statement))).toEqual([]);
    }
    expect(htmlOf(report)).toContain('N4\u00a050%, N5\u00a050%');
  });

  test('the page lists all 32 padas with their bearings, areas and stretches, and numbers every wall', () => {
    const report = reportWith();
    const html = htmlOf(report).replaceAll('&#39;', "'").replaceAll('&quot;', '"');
    const rows = html.split('<tr>').slice(-32);
    report.readings.padas.forEach(({ code, name, bearings, area, share, stretches, doors, details }, i) => {
      const said = [
        code,
        name,
        bearings,
        area,
        share,
        ...doors,
        ...details,
        ...stretches.map(({ wall, span }) => `${wall}: ${span}`),
      ];
      expect(said.filter((statement) => !rows[i].includes(statement))).toEqual([]);
    });
    const numbers = wallKey(report.walls).labels.map(({ lines }) => lines[0]);
    expect(numbers.sort()).toEqual(['1', '2', '3', '4', '5', '6']);
  });

  test('no wall’s number lies on a wall, even beside a step shorter than the number', () => {
    const points = ring(0, 0, 900, 0, 900, 600, 500, 600, 500, 612, 0, 612);
    const { walls } = reportWith({ points, doors: [], exclusions: [] });
    const { labels } = wallKey(walls);
    const camera = fitCamera(boundingBox(points), WALL_KEY_SIZE, 26);
    const lines = walls.flatMap(({ path }) => segmentsAlong(onScreen(camera, path)));
    const clearances = labels.flatMap(({ box }) => lines.map((line) => distanceToSegment(line, centreOf(box))));
    expect([labels.length, Math.min(...clearances) > 7]).toEqual([6, true]);
  });

  test('an unset north is said in place of the angle, and the date is in the label language', () => {
    const report = reportWith({ northSet: false, northDeg: 0 });
    expect(report.facts[0]).toBe('North not set: top of the page assumed');
    expect(report.byline).toBe('Vastu report · 6 January 2027');
    expect(reportWith({ labelLang: 'hi' }).byline).toBe('वास्तु रिपोर्ट · 6 जनवरी 2027');
  });

  test('notes keep their line breaks, but no run of them that could fill a page', () => {
    const { notes } = reportWith({ notes: `\n\nOne\r\n\ttwo\u0007\u202e\ud83d${' \n'.repeat(300)}three 🏠\n\n` });
    expect(notes).toBe('One\n    two\n\n\nthree 🏠');
  });

  test('only the part of the image that shows is taken, and none where the boundary lies clear of it', () => {
    const room = { width: 540, height: 560 };
    const onPage = figureOf(reportWith({ planWidthPx: 4096, planHeightPx: 4096 }), room).crop.region;
    expect(Math.max(onPage.width, onPage.height)).toBeLessThan(2000);
    const points = STORED_PROJECT.points.map(({ x, y }) => ({ x: x - 9000, y }));
    expect(figureOf(reportWith({ points }), room).crop).toBeNull();
  });
});

describe('the picture', () => {
  const typeSize = (sheet) => sheet.marks.lines.find(({ text }) => text.startsWith('Line')).fontSize;
  const withLines = (count) => pictureSheet(reportWith({ notes: 'Line\n'.repeat(count) }));

  test('takes smaller type before it cuts anything', () => {
    const sheets = Array.from({ length: 30 }, (_, count) => withLines(count + 1));
    const stages = sheets.map((sheet) => `${typeSize(sheet)}${sheet.isCutShort ? ' cut' : ''}`);
    expect([...new Set(stages)]).toEqual(['13', '12', '11', '11 cut']);
    for (const sheet of sheets) expect(textOf(sheet).includes('continued in the PDF')).toBe(sheet.isCutShort);
  });

  test('cuts long notes before it cuts a door', () => {
    const sheet = pictureSheet(reportWith({ doors: doors(4, 'Gate'), notes: 'Line\n'.repeat(1000) }));
    expect(textOf(sheet).match(/Gate/g)).toHaveLength(4);
    expect(textOf(sheet)).toMatch(/Line … continued in the PDF/);
  });

  test.each(['en', 'hi'])('at every limit still holds the warnings and the disclaimer, in %s', (labelLang) => {
    const label = 'W'.repeat(60);
    const crowded = { name: 'W'.repeat(80), doors: doors(200, label), details: pins(200, label) };
    const report = reportWith({ ...crowded, labelLang, notes: 'क्ष'.repeat(1666) });
    const sheet = pictureSheet(report);
    expect(report.readings.warnings).toHaveLength(3);
    for (const text of [...report.readings.warnings, wordsFor(labelLang)('disclaimer')]) {
      expect(squeezed(textOf(sheet))).toContain(squeezed(text));
    }
    expect(sheet.marks.lines.filter(({ text }) => text.includes('PDF'))).toHaveLength(3);
    expect(sheet.size.width * pictureScale(sheet)).toBeLessThanOrEqual(2000);
    expect(sheet.size.height * pictureScale(sheet)).toBeLessThanOrEqual(3000);
    for (const { text, x, y, height, fontSize } of sheet.marks.lines) {
      expect([x + widthOf(text, fontSize) < sheet.size.width, y + height < sheet.size.height]).toEqual([true, true]);
    }
    expect(squeezed(textOf(wholeSheet(report)))).toContain(report.notes);
  });
});

test('wrapping loses nothing, overfills no line and parts no syllable', () => {
  const piece = fc.constantFrom('a', 'W', ' ', '\n', '…', '🏠', 'क्ष्मा', 'कि', 'long'.repeat(9));
  fc.assert(
    fc.property(
      fc.string({ unit: piece, maxLength: 80, size: 'max' }),
      fc.integer({ min: 80, max: 540 }),
      (text, width) => {
        const lines = wrapText(text, 13, width);
        expect(squeezed(lines.join(''))).toBe(squeezed(text));
        expect(lines.filter((line) => widthOf(line, 13) > width + 2 || /^\p{M}|्$|\p{Cs}/u.test(line))).toEqual([]);
      },
    ),
    RUNS,
  );
});

describe('a file name', () => {
  test.each([
    ['Flat 402', 'Flat 402 - Vastu report'],
    ['Plan_v1.2 (B-wing)', 'Plan_v1.2 B-wing - Vastu report'],
    ['शर्मा निवास', 'शर्मा निवास - Vastu report'],
    ['../../a', 'a - Vastu report'],
    ['🏠\u0000', 'Vastu report'],
    ['Flat\udfe0 🏠𝔸\ud83c 4\u202e2', 'Flat 𝔸 42 - Vastu report'],
  ])('is made from %j', (name, stem) => expect(fileStem({ name, labelLang: 'en' })).toBe(stem));

  test('is plain and short enough, whatever the project is called', () => {
    const name = fc.oneof(fc.string({ unit: 'binary', maxLength: 80 }), fc.string(), fc.constant('क'.repeat(80)));
    fc.assert(
      fc.property(name, (name) => {
        const stem = fileStem({ name, labelLang: 'hi' });
        expect(stem).not.toMatch(/^[. ]|[/\\:*?"<>|%#\p{C}]/u);
        expect(Buffer.byteLength(`${stem}.json`)).toBeLessThanOrEqual(255);
      }),
      RUNS,
    );
  });
});

describe('the JSON', () => {
  test('has the documented fields, each part naming its project, and no path', () => {
    const text = reportJson(projectWith(), ALL);
    const { analysis, disclaimer, ...json } = JSON.parse(text);
    const {
      planFileUri,
      thumbnailUri,
      layers,
      boundary,
      points,
      doors,
      exclusions,
      details,
      openShapes,
      exportChoices,
      ...project
    } = projectWith();
    const owned = (item) => ({ ...item, projectId: project.id });
    expect(json).toEqual({
      schemaVersion: 1,
      project: { ...project, status: 'ready' },
      northDeg: 17.5,
      boundary: owned(boundary),
      points: points.map((point, index) => owned({ ...point, index })),
      doors: doors.map(owned),
      exclusions: exclusions.map(owned),
      details: details.map(owned),
    });
    expect([analysis.padas32.length, disclaimer]).toEqual([32, wordsFor('en')('disclaimer')]);
    expect(text).not.toMatch(/projects\/|Uri/);
  });

  test('leaves out notes that were switched off, and says when north is not set', () => {
    const json = JSON.parse(reportJson(projectWith({ northSet: false }), { notes: false }));
    expect([json.project.notes, json.northNote]).toEqual(['', 'North not set: top of the page assumed']);
  });
});
