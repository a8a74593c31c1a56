import '@/testing/mock-media';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { drawPlan } from '@/e2e/support/fixtures';
import { inspectPicked } from '@/lib/import/prepare-plan';
import { files } from '@/lib/platform/files/files';
import { keyValue } from '@/lib/platform/key-value/key-value';
import { scratch } from '@/lib/platform/scratch/scratch';
import { reportJson } from '@/lib/report/json';
import { File, Paths } from '@/testing/doubles/file-system';
import { disk, trapWrite, wipeDisk } from '@/testing/doubles/phone-disk';
import { leftoverFiles } from '@/testing/doubles/phone-media';
import formatOne from '@/testing/fixtures/stored-format-1.json';
import { newPlan, startApp, storedFiles, storedValues } from '@/testing/phone-storage';
import { STORED_PROJECT } from '@/testing/stored-project';

import { MANIFEST } from './backup-format';
import { makeBackup } from './make-backup';
import { restoreBackup } from './restore-backup';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@/testing/doubles/async-storage'));
jest.setTimeout(60_000);

const NONE = { added: 0, copied: 0, skipped: 0, corrupt: 0, 'too-new': 0 };
const unwatched = { signal: new AbortController().signal, onProgress() {} };
const picture = (width) => drawPlan({ width, height: 40 });
const deviceOf = (projects) => ({ projects, files, scratch });

let pictures;
let backup: Uint8Array;
let original;

/** Every project as the user has it, by name. */
async function contents(store = startApp()) {
  const { projects, unreadable } = await store.list();
  const opened = await Promise.all(projects.map(({ id }) => store.get(id)));
  const stored = storedFiles();
  const whole = opened.map((project) => ({
    project,
    images: [project.planFileUri, project.thumbnailUri].map((path) => stored.get(path)),
  }));
  expect(unreadable).toEqual([]);
  return whole.sort((a, b) => a.project.name.localeCompare(b.project.name));
}

async function furnish() {
  wipeDisk();
  const store = startApp();
  for (const [name, imageFormat] of [
    ['Flat', 'jpg'],
    ['घर', 'png'],
  ]) {
    const plan = { ...newPlan(name), imageFormat };
    new File(plan.scratchImageUri).write(pictures[imageFormat]);
    new File(plan.scratchThumbnailUri).write(pictures.thumbnail);
    const { id, planFileUri, thumbnailUri } = await store.create(plan);
    await store.save({ ...STORED_PROJECT, id, name, planFileUri, thumbnailUri });
    [plan.scratchImageUri, plan.scratchThumbnailUri].forEach(scratch.remove);
  }
  return store;
}

async function backUp(store, watcher = unwatched) {
  const { scratchUri, ...counts } = await makeBackup(deviceOf(store), { theme: 'dark' }, watcher);
  const bytes = new File(scratchUri).bytesSync();
  scratch.remove(scratchUri);
  return { bytes, ...counts };
}

function restore(bytes = backup, store = startApp(), watcher = unwatched) {
  const file = new File(Paths.cache, 'picked');
  disk.files.set(file.path, bytes);
  return restoreBackup(deviceOf(store), file.uri, ' copy', watcher);
}

/** The backup, unpacked, changed and zipped again by another program. `flat` is Flat's part of the manifest. */
function rezipped(change) {
  const entries = unzipSync(backup);
  const manifest = JSON.parse(strFromU8(entries[MANIFEST]));
  const [flat] = manifest.plans;
  const record = JSON.parse(strFromU8(entries[flat.record]));
  const { record: recordName } = flat;
  change({ entries, manifest, flat, record });
  const json = { [recordName]: record, [MANIFEST]: manifest };
  for (const [name, value] of Object.entries(json)) entries[name] = strToU8(JSON.stringify(value));
  return zipSync(entries, { level: 1 });
}

function withByteChanged(after: string, skipped: number) {
  const bytes = Buffer.from(backup);
  bytes[bytes.indexOf(after) + after.length + skipped] ^= 1;
  return bytes;
}

beforeAll(async () => {
  // An image may hold the very bytes that end an entry.
  const jpg = Buffer.concat([await picture(60).jpeg().toBuffer(), Buffer.from('PK\x07\x08PK\x03\x04PK\x05\x06')]);
  pictures = { jpg, png: await picture(50).png().toBuffer(), thumbnail: await picture(40).jpeg().toBuffer() };
  const store = await furnish();
  original = await contents(store);
  backup = (await backUp(store)).bytes;
});

beforeEach(wipeDisk);

it('brings every project, its images and the preferences to a new phone, and adds nothing the second time', async () => {
  expect(await restore()).toEqual({ counts: { ...NONE, added: 2 }, preferences: { theme: 'dark' } });
  expect(await contents()).toEqual(original);
  expect((await restore()).counts).toEqual({ ...NONE, skipped: 2 });
});

it('adds a project that differs as a copy, once, and changes nothing that is there', async () => {
  await restore();
  const edited = { ...original[0].project, notes: 'Later work', updatedAt: '2030-01-01T00:00:00.000Z' };
  await startApp().save(edited);
  expect((await restore()).counts).toEqual({ ...NONE, copied: 1, skipped: 1 });
  expect((await restore()).counts).toEqual({ ...NONE, skipped: 2 });

  const both = await contents();
  expect(both).toMatchObject([
    { project: edited },
    { project: { name: 'Flat copy', notes: STORED_PROJECT.notes }, images: original[0].images },
    original[1],
  ]);
  const { bytes } = await backUp(startApp());
  wipeDisk();
  await restore(bytes);
  expect(await contents()).toEqual(both);
});

it('gives the images that a reset key store left their drawings back', async () => {
  await restore();
  disk.keys.clear();
  expect((await restore()).counts).toEqual({ ...NONE, added: 2 });
  expect([await contents(), storedFiles().size]).toEqual([original, 4]);
});

it('restores beside a damaged record, and beside a project that has lost its image', async () => {
  await restore();
  const [{ project: flat }, { project: house }] = original;
  await keyValue.setItem(`vastu:project:${flat.id}`, '{');
  new File(await files.uriOf(house.planFileUri)).delete();
  expect(await backUp(startApp())).toMatchObject({ plans: 1, imageless: 1, leftOut: 1 });

  expect((await restore()).counts).toEqual({ ...NONE, added: 1, copied: 1 });
  expect((await restore()).counts).toEqual({ ...NONE, skipped: 2 });
  expect(await keyValue.getItem(`vastu:project:${flat.id}`)).toBe('{');
});

it.each([
  ['inside another folder', (name) => `Backup 2027/${name}`],
  ['without its own folder', (name) => name.replace('vastu-backup/', '')],
  ['with backslashes', (name) => name.replaceAll('/', '\\')],
])('restores a backup that was zipped again %s, also through Import', async (_, renamed) => {
  const entries = Object.entries(unzipSync(backup)).map(([name, bytes]) => [renamed(name), bytes]);
  await restore(zipSync({ '.DS_Store': new Uint8Array(9), ...Object.fromEntries(entries) }));
  expect(await contents()).toEqual(original);
  expect(await inspectPicked(new File(Paths.cache, 'picked').uri)).toBe('backup');
});

it.each([false, true])('does not take a cut image for the backup’s whole one (record lost: %p)', async (isLost) => {
  await restore();
  new File(await files.uriOf(original[0].project.planFileUri)).write(pictures.jpg.subarray(0, 300));
  if (isLost) disk.keys.clear();
  await restore();
  const store = startApp();
  const ids = (await store.list()).projects.map(({ id }) => id);
  const copy = await store.get(ids.find((id) => id.endsWith('copy1')));
  expect([copy.name, storedFiles().get(copy.planFileUri)]).toEqual([
    isLost ? 'Flat' : 'Flat copy',
    original[0].images[0],
  ]);
});

it('keeps a plan’s name if that is free, and takes no change of view for a change of work', async () => {
  await restore();
  const [{ project: flat }, { project: house }] = original;
  await startApp().save({ ...flat, name: 'Recovered plan 1', doors: [] });
  await startApp().save({
    ...house,
    layers: { ...house.layers, padas: false },
    exportChoices: { ...house.exportChoices, format: 'png' },
  });
  await restore();
  expect((await contents()).map(({ project }) => project.name)).toEqual(['Flat', 'Recovered plan 1', 'घर']);
});

it('backs up the plans that another tab has added, and adds none that another tab has just restored', async () => {
  const [first, second] = [startApp(), startApp()];
  await first.list();
  const compare = first.compare;
  first.compare = async (...args) => {
    const likeness = await compare(...args);
    await restore(backup, second);
    return likeness;
  };
  expect((await restore(backup, first)).counts).toEqual({ ...NONE, skipped: 2 });
  await second.duplicate(original[0].project.id, 'New client');
  expect((await backUp(first)).plans).toBe(3);
});

it('migrates a record of the first release, in a backup that was zipped again', async () => {
  await restore(
    rezipped(({ flat, record }) =>
      Object.assign(record, formatOne, { project: { ...formatOne.project, id: flat.id } }),
    ),
  );
  const { project, images } = (await contents()).find(({ project }) => project.name === formatOne.project.name);
  expect([project.padaMethod, project.planFileUri, images]).toEqual([
    'rectangle',
    original[0].project.planFileUri,
    original[0].images,
  ]);
});

it('makes no path of a name in the file', async () => {
  const outside = '../../../Caches/escaped.jpg';
  await restore(
    rezipped(({ entries, flat, record }) => {
      entries[outside] = entries[flat.image];
      flat.image = record.project.planFileUri = record.project.thumbnailUri = outside;
    }),
  );
  expect([await contents(), leftoverFiles().length]).toEqual([original, 1]);
});

it.each([
  ['cut short', 'cutShort', () => backup.subarray(0, -10)],
  ['cut in half', 'cutShort', () => backup.subarray(0, backup.length / 2)],
  ['damaged in its manifest', 'damaged', () => withByteChanged('"backupVersion"', 20)],
  ['damaged in its directory', 'damaged', () => withByteChanged('PK\x01', 0)],
  [
    'of a later version',
    'tooNew',
    () => rezipped(({ manifest }) => Object.assign(manifest, { backupVersion: 2, plans: 0 })),
  ],
  ['another ZIP', 'notABackup', () => zipSync({ 'manifest.json': strToU8('{}') })],
  ['an image', 'notABackup', () => pictures.png],
  ['empty', 'notABackup', () => new Uint8Array()],
  ['the JSON report', 'jsonReport', () => strToU8(reportJson(STORED_PROJECT, STORED_PROJECT.exportChoices))],
])('refuses a file that is %s, and stores nothing', async (_, fault, make) => {
  await expect(restore(make())).rejects.toMatchObject({ fault });
  expect([storedFiles().size, (await storedValues()).size]).toEqual([0, 0]);
});

/** An entry of 60 MB that says it has 100 bytes. */
function understated() {
  const bytes = Buffer.from(rezipped(({ entries, flat }) => (entries[flat.image] = new Uint8Array(6e7))));
  bytes.writeUInt32LE(100, bytes.lastIndexOf('plan.jpg') - `vastu-backup/plans/${original[0].project.id}/`.length - 22);
  return bytes;
}

it.each([
  ['one wrong bit in its image', 'corrupt', () => withByteChanged('plan.jpg', 400)],
  ['one wrong digit in its record', 'corrupt', () => withByteChanged('"northDeg":1', 0)],
  ['an id that is a path', 'corrupt', () => rezipped(({ flat, record }) => (flat.id = record.project.id = '../x'))],
  ['a door on no wall', 'corrupt', () => rezipped(({ record }) => (record.project.doors[0].edgeIndex = 9))],
  ['a record of a later format', 'too-new', () => rezipped(({ record }) => (record.formatVersion = 3))],
  ['its image left out', 'corrupt', () => rezipped(({ entries, flat }) => delete entries[flat.image])],
  ['text for an image', 'corrupt', () => rezipped(({ entries, flat }) => (entries[flat.image] = strToU8('<svg/>')))],
  [
    'an image of over 50 MB',
    'corrupt',
    () => rezipped(({ entries, flat }) => (entries[flat.image] = Buffer.concat([pictures.jpg], 52_428_801))),
  ],
  ['an image that unpacks past its stated size', 'corrupt', understated],
])('passes over a plan with %s, and restores the other', async (_, fate, make) => {
  expect((await restore(make())).counts).toEqual({ ...NONE, added: 1, [fate]: 1 });
  expect([await contents(), storedFiles().size]).toEqual([[original[1]], 2]);
});

it('stops when it is cancelled, leaving no file of a backup and only whole projects of a restore', async () => {
  const cancelAtSecond = () => {
    const work = new AbortController();
    return { signal: work.signal, onProgress: ({ done }) => done === 1 && work.abort() };
  };
  await expect(backUp(await furnish(), cancelAtSecond())).rejects.toThrow('Cancelled');
  expect(leftoverFiles()).toEqual([]);

  wipeDisk();
  expect(await restore(backup, startApp(), cancelAtSecond())).toMatchObject({
    counts: { added: 1 },
    stopped: 'cancelled',
  });
  expect(await contents()).toEqual([original[0]]);
});

describe.each(['fail', 'stop'] as const)('whichever write should %s', (fault) => {
  it('a restore leaves only whole projects, and restoring again finishes it', async () => {
    await restore();
    const writes = disk.writes.length;
    expect(writes).toBeGreaterThan(15);
    for (let write = 0; write < writes; write++) {
      for (const restarts of fault === 'stop' ? [true] : [true, false]) {
        wipeDisk();
        const first = startApp();
        trapWrite(write, fault);
        const { counts } = await restore(backup, first);
        const store = restarts ? startApp() : first;
        const found = await contents(store);
        expect(found).toEqual(original.slice(0, fault === 'fail' ? counts.added : found.length));

        await restore(backup, store);
        expect([await contents(), storedFiles().size]).toEqual([original, 4]);
      }
    }
  });

  it('a backup fails, changes no project, and leaves nothing after the next sweep', async () => {
    const store = await furnish();
    const [before, start] = [await contents(store), disk.writes.length];
    await backUp(store);
    // But for the last, which removes the file.
    const writes = disk.writes.length - start - 1;
    for (let write = 0; write < writes; write++) {
      await scratch.sweep();
      const restarted = startApp();
      trapWrite(write, fault);
      await expect(backUp(restarted)).rejects.toThrow();
      expect(await contents()).toEqual(before);
    }
    await scratch.sweep();
    expect(leftoverFiles()).toEqual([]);
  });
});
