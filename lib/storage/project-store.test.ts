import { rectangle } from '@/e2e/support/fixtures';
import { wipeDisk } from '@/testing/doubles/phone-disk';
import { newPlan, scratchFile, startApp, storedFiles, storedValues } from '@/testing/phone-storage';

import { createMemoryStore } from './memory-store';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/doubles/file-system'));
jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@/testing/doubles/async-storage'));

function inMemory() {
  const memory = { values: new Map(), files: new Map() };
  return { start: () => createMemoryStore(memory), files: () => memory.files, values: async () => memory.values };
}

const onPhone = () => ({ start: startApp, files: storedFiles, values: storedValues });
const report = (fileName = 'Flat.json') => ({ format: 'json' as const, fileName, content: { text: '{"न":1}' } });

describe.each([
  ['in memory', inMemory],
  ['on the phone', onPhone],
])('ProjectStore %s', (_, makeDevice) => {
  let device: ReturnType<typeof makeDevice>;
  let store: ReturnType<typeof startApp>;

  beforeEach(() => {
    wipeDisk();
    device = makeDevice();
    store = device.start();
  });

  it('starts empty', async () => {
    expect(await store.list()).toEqual({ projects: [], unreadable: [] });
  });

  it('creates a draft with every layer on and north unset, which survives a restart', async () => {
    const project = await store.create(newPlan('गृह 1'));
    expect(project).toMatchObject({ name: 'गृह 1', labelLang: 'hi', pdfPage: 2, northDeg: 0, northSet: false });
    expect(project.layers).toEqual({ directions: true, padas: true, brahmasthan: true });
    const { id, name, updatedAt, planFileUri, thumbnailUri } = project;
    expect([...device.files().keys()]).toEqual([planFileUri, thumbnailUri]);

    store = device.start();
    expect(await store.get(id)).toEqual(project);
    expect((await store.list()).projects).toEqual([{ id, name, updatedAt, thumbnailUri, status: 'draft' }]);
  });

  it('saves a project as given, and lists the change', async () => {
    const project = await store.create(newPlan('Flat'));
    const boundary = { closed: true, source: 'auto' as const };
    const edited = {
      ...project,
      name: 'Villa',
      boundary,
      points: rectangle(0, 0, 90, 90),
      updatedAt: '2030-01-02T03:04:05.000Z',
    };
    await store.save(edited);
    expect((await store.list()).projects).toMatchObject([
      { name: 'Villa', status: 'ready', updatedAt: edited.updatedAt },
    ]);
    expect(await device.start().get(project.id)).toEqual(edited);
  });

  it('ends on the last of 200 saves made without waiting', async () => {
    const project = await store.create(newPlan('Flat'));
    const saves = Array.from({ length: 200 }, (_, step) => store.save({ ...project, notes: 'x'.repeat(step * 5) }));
    expect((await store.get(project.id)).notes).toHaveLength(995);
    await Promise.all(saves);
    expect((await device.start().get(project.id)).notes).toHaveLength(995);
  });

  it.each([
    ['a north that is not a number', { northDeg: NaN }, 'write-failed'],
    ['an empty name', { name: '' }, 'write-failed'],
    [
      'more than Android could read back',
      {
        exclusions: Array.from({ length: 200 }, (_, id) => ({
          id: String(id),
          label: '',
          points: Array.from({ length: 250 }, (_, step) => ({ x: step + 1 / 3, y: step ** 2 + 1 / 3 })),
        })),
      },
      'too-large',
    ],
  ])('refuses to save %s, and keeps the last good state', async (_, change, fault) => {
    const project = await store.create(newPlan('Flat'));
    await expect(store.save({ ...project, ...change })).rejects.toMatchObject({ fault });
    expect(await store.get(project.id)).toEqual(project);
  });

  it('does not overwrite what a second tab has saved, until the project is opened again', async () => {
    const { id } = await store.create(newPlan('Flat'));
    const otherTab = device.start();
    const [stale, fresh] = [await store.get(id), await otherTab.get(id)];
    const edit = (notes: string, year: number) => ({ notes, updatedAt: `${year}-01-01T00:00:00.000Z` });
    await otherTab.addExport(id, report());
    await store.save(stale);
    await otherTab.save({ ...fresh, ...edit('An hour of work', 2030) });

    for (const year of [2031, 2032]) {
      await expect(store.save({ ...stale, ...edit('', year) })).rejects.toMatchObject({ fault: 'changed-elsewhere' });
    }
    const reopened = await store.get(id);
    expect(reopened.notes).toBe('An hour of work');
    // A clock that is set back is no conflict.
    for (const year of [2029, 2028]) await store.save({ ...reopened, ...edit('And more', year) });
    expect((await otherTab.get(id)).notes).toBe('And more');
  });

  it('stops listing a project that a second tab has deleted, once it is asked for', async () => {
    const { id } = await store.create(newPlan('Flat'));
    await device.start().delete(id);
    await expect(store.get(id)).rejects.toMatchObject({ fault: 'not-found' });
    expect(await store.list()).toEqual({ projects: [], unreadable: [] });
  });

  it('gives a duplicate the drawing and files of its own, but not the exports', async () => {
    const original = { ...(await store.create(newPlan('Flat'))), notes: 'Main door in N4', northDeg: 17.5 };
    await store.save(original);
    await store.addExport(original.id, report());
    const plan = device.files().get(original.planFileUri);

    const copy = await store.duplicate(original.id, 'Flat copy');
    await store.delete(original.id);

    expect(await device.start().get(copy.id)).toMatchObject({
      name: 'Flat copy',
      notes: original.notes,
      northDeg: 17.5,
    });
    expect([...device.files().keys()]).toEqual([copy.planFileUri, copy.thumbnailUri]);
    expect(device.files().get(copy.planFileUri)).toBe(plan);
  });

  it('deletes the record, the plan, the thumbnail and the exports, and no late save brings them back', async () => {
    const project = await store.create(newPlan('Flat'));
    await store.addExport(project.id, report());
    const deleting = store.delete(project.id);
    await expect(store.save(project)).rejects.toMatchObject({ fault: 'not-found' });
    await deleting;

    expect(await store.list()).toEqual({ projects: [], unreadable: [] });
    expect(device.files().size).toBe(0);
    expect([...(await device.values())]).toEqual([['vastu:index', '[]']]);
  });

  it('answers "not-found" for a project that is gone, and lets it be deleted twice', async () => {
    const notFound = { fault: 'not-found' };
    await expect(store.get('gone')).rejects.toMatchObject(notFound);
    await expect(store.duplicate('gone', 'Copy')).rejects.toMatchObject(notFound);
    await expect(store.addExport('gone', report())).rejects.toMatchObject(notFound);
    await expect(store.delete('gone')).resolves.toBeUndefined();
  });

  it('keeps two exports of one name apart, through a save and a restart', async () => {
    const project = await store.create(newPlan('Flat'));
    const first = await store.addExport(project.id, report());
    const content = { scratchUri: scratchFile('report.json', '{}') };
    const second = await store.addExport(project.id, { ...report(), content });
    await store.save({ ...project, notes: 'Later' });
    await device.start().list();

    expect(first).toMatchObject({ projectId: project.id, format: 'json' });
    expect(device.files().get(first.fileUri)).toBe('{"न":1}');
    expect(device.files().has(second.fileUri)).toBe(true);
    expect(JSON.parse((await device.values()).get(`vastu:project:${project.id}`)!).exports).toEqual([first, second]);
  });

  it.each(['गृह योजना.pdf', 'Flat [A|B] ^ 100% #2?.pdf', '🏠 a%20b.pdf'])('keeps the file name %s', async (name) => {
    const { id } = await store.create(newPlan('Flat'));
    const { fileUri } = await store.addExport(id, report(name));
    expect(fileUri.split('/').pop()).toBe(name);
    expect(device.files().has(fileUri)).toBe(true);
  });

  it.each(['../../a.json', '..', ''])('refuses "%s" as a file name', async (name) => {
    const { id } = await store.create(newPlan('Flat'));
    await expect(store.addExport(id, report(name))).rejects.toMatchObject({ fault: 'write-failed' });
    expect(device.files().size).toBe(2);
  });
});
