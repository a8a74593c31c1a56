import { disk, trapWrite, wipeDisk } from '@/testing/doubles/phone-disk';
import { newPlan, scratchFile, startApp, storedFiles, storedValues } from '@/testing/phone-storage';
import type { ExportRecord, Project } from '@/types/project';

import { StoreError, type ProjectStore } from './project-store';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/doubles/file-system'));
jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@/testing/doubles/async-storage'));

// iOS stores a value of over 1,024 characters in another way, with other writes.
const LONG_NOTES = 'ब्रह्मस्थान '.repeat(100);

const ACTIONS: Record<string, (store: ProjectStore, project: Project) => Promise<unknown>> = {
  'a short save': (store, project) => store.save({ ...project, northDeg: 17.5, notes: '' }),
  'a long save': (store, project) => store.save({ ...project, northDeg: 17.5, notes: LONG_NOTES }),
  'an import': (store) => store.create(newPlan('New')),
  'a duplicate': (store, { id }) => store.duplicate(id, 'Copy'),
  'a delete': (store, { id }) => store.delete(id),
  'an export of text': (store, { id }) =>
    store.addExport(id, { format: 'svg', fileName: 'Flat.svg', content: { text: '<svg/>' } }),
  'an export of a file': (store, { id }) =>
    store.addExport(id, { format: 'pdf', fileName: 'Flat.pdf', content: { scratchUri: scratchFile('a.pdf', '%PDF') } }),
};

async function furnish(notes: string) {
  wipeDisk();
  const store = startApp();
  await store.create(newPlan('Bystander'));
  const project = { ...(await store.create(newPlan('Flat'))), notes };
  await store.save(project);
  await store.addExport(project.id, { format: 'json', fileName: 'Flat.json', content: { text: '{}' } });
  return { store, project };
}

/** All that a user could open, without the ids and dates that differ from run to run. */
async function contents(store: ProjectStore) {
  const { projects, unreadable } = await store.list();
  const opened = [];
  for (const summary of projects) {
    const { id, createdAt, updatedAt, planFileUri, thumbnailUri, ...drawing } = await store.get(summary.id);
    const values = await storedValues();
    const { exports } = JSON.parse(values.get(`vastu:pending:${id}`) ?? values.get(`vastu:project:${id}`)!);
    const paths = [planFileUri, thumbnailUri, ...exports.map(({ fileUri }: ExportRecord) => fileUri)];
    opened.push({ ...drawing, files: paths.map((path) => storedFiles().get(path)) });
  }
  return { unreadable, projects: opened.sort((a, b) => a.name.localeCompare(b.name)) };
}

async function expectNoLeftovers({ projects }: Awaited<ReturnType<typeof contents>>) {
  expect(storedFiles().size).toBe(projects.flatMap(({ files }) => files).length);
  const values = await storedValues();
  const recordKeys = JSON.parse(values.get('vastu:index')!).map((id: string) => `vastu:project:${id}`);
  expect([...values.keys()].sort()).toEqual(['vastu:index', ...recordKeys].sort());
}

const succeeds = (action: Promise<unknown>) =>
  action.then(
    () => true,
    (error) => {
      expect(error).toBeInstanceOf(StoreError);
      return false;
    },
  );

describe.each([
  ['short', ''],
  ['long', LONG_NOTES],
])('with a %s record', (_, notes) => {
  describe.each(Object.entries(ACTIONS))('%s', (name, act) => {
    let before: Awaited<ReturnType<typeof contents>>;
    let after: typeof before;
    let writeCount: number;

    beforeAll(async () => {
      const { store, project } = await furnish(notes);
      before = await contents(store);
      disk.writes = [];
      await act(store, project);
      writeCount = disk.writes.length;
      after = await contents(store);
      expect(writeCount).toBeGreaterThan(2);
      expect(after).not.toEqual(before);
    });

    it('says truly whether it happened, whichever write fails', async () => {
      for (let write = 0; write < writeCount; write++) {
        for (const restartsAtOnce of [true, false]) {
          const { store, project } = await furnish(notes);
          trapWrite(write, 'fail');
          const expected = (await succeeds(act(store, project))) ? after : before;
          if (expected === before) expect(storedFiles().size).toBe(5);
          if (!restartsAtOnce) expect(await contents(store)).toEqual(expected);
          expect(await contents(startApp())).toEqual(expected);
          await expectNoLeftovers(expected);
        }
      }
    });

    it('leaves the old or the new state, whole, whichever write the app stops dead at', async () => {
      for (let write = 0; write < writeCount; write++) {
        // The recovery may be cut short as well.
        for (let recoveryWrite = 0; recoveryWrite < 6; recoveryWrite++) {
          const { store, project } = await furnish(notes);
          trapWrite(write, 'stop');
          await succeeds(act(store, project));
          expect(disk.isStopped).toBe(true);

          const recovering = startApp();
          trapWrite(recoveryWrite, 'stop');
          await succeeds(recovering.list());

          const found = await contents(startApp());
          expect([before, after]).toContainEqual(found);
          await expectNoLeftovers(found);
        }
      }
    });

    it(
      name === 'a delete' ? 'works on a full disk' : 'is refused on a full disk, and works once there is room',
      async () => {
        const { store, project } = await furnish(notes);
        disk.isFull = true;
        if (name !== 'a delete') {
          await expect(act(store, project)).rejects.toMatchObject({ fault: 'write-failed' });
          expect(await contents(store)).toEqual(before);
          disk.isFull = false;
        }
        await act(store, project);
        expect(await contents(startApp())).toEqual(after);
        await expectNoLeftovers(after);
      },
    );
  });

  it('keeps a save whose swap was cut short by a disk that then stays full', async () => {
    const { store, project } = await furnish(notes);
    const saved = { ...project, northDeg: 90 };
    await succeeds(store.save(saved));
    const values = await storedValues();
    const key = `vastu:project:${project.id}`;
    disk.keys.set(`vastu:pending:${project.id}`, values.get(key)!.replace('"northDeg":90', '"northDeg":45'));
    disk.isFull = true;

    const restarted = startApp();
    await expect(restarted.save({ ...project, northDeg: 10 })).rejects.toMatchObject({ fault: 'write-failed' });
    expect((await restarted.get(project.id)).northDeg).toBe(45);
    expect((await startApp().get(project.id)).northDeg).toBe(45);
  });
});
