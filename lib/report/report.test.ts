import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { wordsFor } from '@/lib/i18n';
import { textWidth } from '@/lib/text/text-width';
import { detailOf, rectangle, ring } from '@/testing/sample-plans';
import { STORED_PROJECT } from '@/testing/stored-project';

import { reportOf } from './content';
import { regionShown } from './figure';
import { fileStem } from './file-name';
import { pageFigures, reportHtml } from './html';
import { reportJson } from './json';
import { pictureScale, pictureSheet, wholeSheet } from './sheet';

const RUNS = { seed: 5, numRuns: 200 };
const ALL = { notes: true, legend: true };
const FACE = { regular: '', bold: '' };
const EMBEDDED = {
  fonts: { latin: FACE, devanagari: FACE },
  crop: { uri: 'data:,', region: { x: 0, y: 0, width: 9, height: 9 } },
};

const projectWith = (change = {}) => ({ ...STORED_PROJECT, labelLang: 'en', ...change });
const reportWith = (change = {}, preparedBy = '') =>
  reportOf(projectWith(change), ALL, { lengthUnit: 'feet', preparedBy }, new Date(2027, 0, 6));
const textOf = ({ marks }) => marks.lines.map(({ text }) => text).join(' ');
const htmlOf = (report) => reportHtml(report, pageFigures(report, 'a4'), EMBEDDED, { size: 'a4', engine: 'chromium' });
const unescaped = (html) => html.replaceAll('&#39;', "'").replaceAll('&quot;', '"').replaceAll('&lt;', '<');
const squeezed = (text) => text.replace(/[\s\u2060]/g, '');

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

/** An ordinary 2BHK: two doors, seven rooms and two pins. */
const FLAT = {
  points: ring(0, 0, 600, 0, 600, 150, 1000, 150, 1000, 900, 0, 900),
  exclusions: [],
  doors: [
    { id: 'a', edgeIndex: 0, t0: 0.75, t1: 0.9, label: 'Main door' },
    { id: 'b', edgeIndex: 3, t0: 0.13, t1: 0.23, label: '' },
  ],
  details: [
    ...['bedroom', 'kitchen', 'toilet', 'other', 'toilet', 'bedroom', 'stairs'].map((category, i) => ({
      ...detailOf(category, rectangle(20 + 320 * (i % 3), 170 + 240 * Math.floor(i / 3), 300, 220), '', i + 1),
      id: `room${i}`,
    })),
    detailOf('water', ring(500, 800)),
    detailOf('other', ring(800, 800), 'Puja'),
  ],
};

const missingFrom = (text, statements) => statements.filter((each) => each && !squeezed(text).includes(squeezed(each)));

describe('the content', () => {
  test.each([
    ['en', 'rectangle'],
    ['hi', 'equal-angle'],
  ])('the picture and the page say all of an ordinary flat, in %s by the %s', (labelLang, padaMethod) => {
    const report = reportWith({ ...FLAT, labelLang, padaMethod, northFacingDeg: 342.5 }, 'Studio Disha\n\n Pune');
    const { readings, words } = report;
    const said = [
      ...readings.doors.flatMap((door) => [
        door.label,
        door.headline,
        ...door.zone,
        door.shares.text,
        door.facing,
        door.place,
        door.closeTo,
        ...door.certainty,
      ]),
      ...readings.details.flatMap(({ label, kind, place, brahmasthan }) => [label, kind, place, brahmasthan]),
      ...[readings.centre.extent, readings.centre.remark, ...readings.centre.contents, ...readings.warnings],
      ...[
        readings.north,
        readings.method,
        readings.aboutMethod,
        words('disclaimer'),
        report.notes,
        'Studio Disha',
        'Pune',
      ],
      ...['pada', 'brahmasthan', 'northRange'].map((term) => words(`explanation.${term}`)),
    ];
    const sheet = pictureSheet(report);
    expect([sheet.cut, missingFrom(textOf(sheet), said)]).toEqual([null, []]);
    expect(missingFrom(unescaped(htmlOf(report)), said)).toEqual([]);
  });

  test('the page has a row for each direction and each pada, and holds the image once', () => {
    const report = reportWith(FLAT);
    const html = unescaped(htmlOf(report));
    const [, , directions, , padas] = html.split('<tbody>').map((table) => table.split('<tr>').slice(1));
    report.readings.directions.forEach(({ name, bearings, area, share, contents }, i) =>
      expect(missingFrom(directions[i], [name, bearings, area, share, ...contents])).toEqual([]),
    );
    report.readings.padas.forEach(({ code, name, bearings, area, share, stretches, doors, details }, i) => {
      const walls = stretches.flatMap(({ wall, range, moves }) => [`${wall}: ${range}`, ...moves]);
      expect(missingFrom(padas[i], [code, name, bearings, area, share, ...doors, ...details, ...walls])).toEqual([]);
    });
    expect([html.split('data:,').length - 1, html.split('<use ').length - 1]).toEqual([1, 2]);
  });

  test('the page’s two pictures are whole even when the layers are off', () => {
    const layers = { directions: false, padas: false, brahmasthan: false };
    const { directions, padas } = pageFigures(reportWith({ ...FLAT, layers }), 'letter');
    const counts = ({ scene }) =>
      ['direction', 'detail', 'door', 'pada', 'wall', 'north'].map(
        (kind) => scene.labels.filter(({ key }) => key.startsWith(kind) && !/^pada-..-/.test(key)).length,
      );
    expect(counts(directions)).toEqual([16, 9, 2, 0, 0, 1]);
    expect(counts(padas)).toEqual([0, 0, 2, 32, 6, 1]);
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
    const regionOf = (change) => {
      const report = reportWith(change);
      return regionShown(report.project, Object.values(pageFigures(report, 'a4')));
    };
    const onPage = regionOf({ planWidthPx: 4096, planHeightPx: 4096 });
    expect(Math.max(onPage.width, onPage.height)).toBeLessThan(2000);
    expect(regionOf({ points: STORED_PROJECT.points.map(({ x, y }) => ({ x: x - 9000, y })) })).toBeNull();
  });
});

describe('the picture', () => {
  const CUT = 'does not fit in this picture';
  const typeSize = (sheet) => sheet.marks.lines.find(({ text }) => text.startsWith('Line')).fontSize;

  test('takes smaller type before it cuts anything', () => {
    const sheets = Array.from({ length: 20 }, (_, i) =>
      pictureSheet(reportWith({ notes: 'Line\n'.repeat(3 * i + 1) })),
    );
    expect([...new Set(sheets.map((sheet) => `${typeSize(sheet)} ${sheet.cut}`))]).toEqual([
      '13 null',
      '12 null',
      '12 notes',
    ]);
    for (const sheet of sheets) expect(textOf(sheet).includes(CUT)).toBe(sheet.cut !== null);
  });

  test('keeps no note while it cuts a reading, and never speaks of a PDF', () => {
    const cuts = [5, 15, 20, 25, 30, 60].map((count) => {
      const sheet = pictureSheet(reportWith({ details: pins(count, 'Tap'), notes: 'Line\n'.repeat(1000) }));
      const shown = sheet.marks.lines.filter(({ text }) => text === 'Tap').length;
      expect(sheet.cut === 'notes' ? shown === count : !textOf(sheet).includes('Line')).toBe(true);
      expect(textOf(sheet)).not.toContain('PDF');
      return sheet.cut;
    });
    expect([...new Set(cuts)]).toEqual(['notes', 'readings']);
  });

  test.each(['en', 'hi'])('at every limit still holds the warnings and the disclaimer, in %s', (labelLang) => {
    const label = 'W'.repeat(60);
    const crowded = { name: 'W'.repeat(80), doors: doors(200, label), details: pins(200, label) };
    const report = reportWith({ ...crowded, labelLang, notes: 'क्ष'.repeat(1666) }, `${label}\n`.repeat(4));
    const sheet = pictureSheet(report);
    expect(report.readings.warnings).toHaveLength(3);
    expect(missingFrom(textOf(sheet), [...report.readings.warnings, wordsFor(labelLang)('disclaimer')])).toEqual([]);
    expect(sheet.marks.lines.filter(({ text }) => text === report.reportWords('cutShort'))).toHaveLength(3);
    expect(sheet.size.width * pictureScale(sheet)).toBeGreaterThan(900);
    expect(sheet.size.height * pictureScale(sheet)).toBeLessThanOrEqual(3000);
    const spills = ({ x, y, height, ...line }) =>
      x + textWidth(line.text, line) > sheet.size.width || y + height > sheet.size.height;
    expect(sheet.marks.lines.filter(spills)).toEqual([]);
    expect(squeezed(textOf(wholeSheet(report)))).toContain(report.notes);
  });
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

  test('of a project that the first release stored has every field and value that it had then', () => {
    const then = JSON.parse(readFileSync(join(__dirname, 'fixtures/first-release-report.jsonl'), 'utf8'));
    const rounded = (_, value) => (typeof value === 'number' ? Number(value.toFixed(4)) : value);
    const now = JSON.parse(reportJson(STORED_PROJECT, ALL), rounded);
    expect(now).toMatchObject({ ...then, project: { ...then.project, padaMethod: 'rectangle' } });
  });

  test('leaves out notes that were switched off, and says when north is not set', () => {
    const json = JSON.parse(reportJson(projectWith({ northSet: false }), { notes: false }));
    expect([json.project.notes, json.northNote]).toEqual(['', 'North not set: top of the page assumed']);
  });
});
