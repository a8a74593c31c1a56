import { files } from '@/lib/platform/files/files';
import { keyValue } from '@/lib/platform/key-value/key-value';
import { File } from '@/testing/doubles/file-system';
import { disk, moveContainer, wipeDisk } from '@/testing/doubles/phone-disk';
import { at, door } from '@/testing/driven-editor';
import formatOne from '@/testing/fixtures/stored-format-1.json';
import formatTwo from '@/testing/fixtures/stored-format-2.json';
import { newPlan, startApp, storedFiles, storedValues } from '@/testing/phone-storage';
import type { Project } from '@/types/project';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/doubles/file-system'));
jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@/testing/doubles/async-storage'));

let project: Project;
let other: Project;
let key: string;
let text: string;

beforeEach(async () => {
  wipeDisk();
  const store = startApp();
  other = await store.create(newPlan('Other'));
  project = await store.create(newPlan('Flat'));
  await store.addExport(project.id, { format: 'json', fileName: 'Flat.json', content: { text: '{}' } });
  key = `vastu:project:${project.id}`;
  text = (await keyValue.getItem(key))!;
});

afterEach(() => jest.restoreAllMocks());

const tooNew = () => text.replace('"formatVersion":2', '"formatVersion":3');

it.each([
  ['cut short', 'corrupt', () => text.slice(0, 100)],
  ['empty', 'corrupt', () => ''],
  ['null', 'corrupt', () => 'null'],
  ['with a value out of range', 'corrupt', () => text.replace('"northDeg":0', '"northDeg":400')],
  ['with a door on no wall', 'corrupt', () => text.replace('"doors":[]', `"doors":[${JSON.stringify(door(9, 0, 1))}]`)],
  ["with another project's id", 'corrupt', () => text.replaceAll(project.id, other.id)],
  ['of a later format', 'too-new', tooNew],
])('skips and reports a record that is %s, and leaves it and its files alone', async (_, reason, damaged) => {
  await keyValue.setItem(key, damaged());
  const filesBefore = storedFiles();
  const store = startApp();

  expect(await store.list()).toMatchObject({ projects: [{ name: 'Other' }], unreadable: [{ id: project.id, reason }] });
  await expect(store.get(project.id)).rejects.toMatchObject({ fault: reason });
  await expect(store.save(project)).rejects.toMatchObject({ fault: reason });
  expect(await keyValue.getItem(key)).toBe(damaged());
  expect(storedFiles()).toEqual(filesBefore);

  await store.delete(project.id);
  expect((await startApp().list()).unreadable).toEqual([]);
  expect([...storedFiles().keys()]).toEqual([other.planFileUri, other.thumbnailUri]);
});

it('reports a missing record at every start, and keeps its files', async () => {
  await keyValue.removeItem(key);
  const store = startApp();
  await expect(store.get(project.id)).rejects.toMatchObject({ fault: 'not-found' });
  await store.create(newPlan('Later'));
  expect((await startApp().list()).unreadable).toMatchObject([{ id: project.id, reason: 'missing' }]);
  expect(storedFiles().size).toBe(7);
});

it('names a damaged plan by what is left of its record', async () => {
  await keyValue.setItem(key, text.replace('"Flat"', '"घर \\"A\\""').slice(0, 100));
  expect((await startApp().list()).unreadable).toMatchObject([{ name: 'घर "A"', thumbnailUri: project.thumbnailUri }]);
});

it('opens a closed boundary that crosses itself as a Draft', async () => {
  const points = JSON.stringify([at(0, 0), at(90, 90), at(90, 0), at(0, 50)]);
  await keyValue.setItem(
    key,
    text.replace('"closed":false', '"closed":true').replace('"points":[]', `"points":${points}`),
  );
  expect(await startApp().get(project.id)).toMatchObject({ boundary: { closed: false }, points: { length: 4 } });
});

it('removes no file when the key store has been reset, then or later, and offers each image back', async () => {
  const filesBefore = storedFiles();
  disk.keys.clear();
  for (let start = 0; start < 3; start++) {
    const { projects, unreadable } = await startApp().list();
    expect([projects, storedFiles()]).toEqual([[], filesBefore]);
    expect(unreadable).toMatchObject([other, project].map(({ planFileUri }) => ({ reason: 'missing', planFileUri })));
  }

  const store = startApp();
  await store.recover(project.id, newPlan('Found'));
  await expect(store.recover(project.id, newPlan('Again'))).rejects.toMatchObject({ fault: 'changed-elsewhere' });
  expect(await startApp().list()).toMatchObject({
    projects: [{ name: 'Found', status: 'draft', thumbnailUri: project.thumbnailUri }],
    unreadable: [{ id: other.id }],
  });
  expect(storedFiles()).toEqual(filesBefore);
});

it('lists the other projects when one row cannot be read at all', async () => {
  const { getItem } = keyValue;
  jest
    .spyOn(keyValue, 'getItem')
    .mockImplementation((name) => (name === key ? Promise.reject(Error()) : getItem(name)));
  expect(await startApp().list()).toMatchObject({ projects: [{ name: 'Other' }], unreadable: [{ id: project.id }] });
  expect(storedFiles().size).toBe(5);
});

it('calls no plan damaged when the key store fails every read, and recovers at the next call', async () => {
  const reading = jest.spyOn(keyValue, 'getItem').mockRejectedValue(new Error('The device is locked.'));
  const store = startApp();
  await expect(store.list()).rejects.toMatchObject({ fault: 'read-failed' });
  reading.mockRestore();
  expect((await store.list()).projects).toHaveLength(2);
});

it('sweeps nothing when the keys cannot be listed, and recovers at the next call', async () => {
  jest.spyOn(keyValue, 'getAllKeys').mockRejectedValueOnce(new Error('The device is locked.'));
  const store = startApp();
  await expect(store.list()).rejects.toMatchObject({ fault: 'read-failed' });
  expect(storedFiles().size).toBe(5);
  expect((await store.list()).projects).toHaveLength(2);
});

it.each([
  ['pending', () => [text.slice(0, 100), text]],
  ['real', () => [text, text.slice(0, 100)]],
])('takes the valid copy when the %s one is damaged', async (_, copies) => {
  const [pending, real] = copies();
  await keyValue.setItem(`vastu:pending:${project.id}`, pending);
  await keyValue.setItem(key, real);
  expect(await startApp().get(project.id)).toEqual(project);
  expect(await keyValue.getItem(key)).toBe(text);
  expect(await keyValue.getItem(`vastu:pending:${project.id}`)).toBeNull();
});

it("does not fall back on an older copy beside a later release's pending one", async () => {
  await keyValue.setItem(`vastu:pending:${project.id}`, tooNew());
  const valuesBefore = await storedValues();
  await expect(startApp().save(project)).rejects.toMatchObject({ fault: 'too-new' });
  expect(await storedValues()).toEqual(valuesBefore);
});

it.each([
  ['lost', null],
  ['cut short', '["mk'],
  ['of the wrong shape', '{"a":1}'],
  ['stale', '["gone","also-gone"]'],
])('rebuilds an index that is %s', async (_, index) => {
  await (index === null ? keyValue.removeItem('vastu:index') : keyValue.setItem('vastu:index', index));
  const { projects, unreadable } = await startApp().list();
  expect([projects.length, unreadable.length, storedFiles().size]).toEqual([2, 0, 5]);
  expect(JSON.parse((await keyValue.getItem('vastu:index'))!).sort()).toEqual([other.id, project.id].sort());
});

it('finds every file after the document directory has moved', async () => {
  moveContainer();
  const store = startApp();
  const { planFileUri } = await store.duplicate(project.id, 'Copy');
  expect(await new File(await files.uriOf(project.planFileUri)).text()).toBe('plan of Flat');
  expect(await new File(await files.uriOf(planFileUri)).text()).toBe('plan of Flat');
});

it('opens, saves and deletes a project whose plan file is missing, and says why it cannot be duplicated', async () => {
  new File(await files.uriOf(project.planFileUri)).delete();
  const store = startApp();
  await expect(files.uriOf(project.planFileUri)).rejects.toThrow();
  await store.save({ ...(await store.get(project.id)), notes: 'Still here' });
  await expect(store.duplicate(project.id, 'Copy')).rejects.toMatchObject({ fault: 'plan-missing' });
  await store.delete(project.id);
  expect(storedFiles().size).toBe(2);
});

it('neither writes at a clean start, nor touches more than its own two keys in a save', async () => {
  disk.writes = [];
  const store = startApp();
  await store.list();
  expect(disk.writes).toEqual([]);

  const spies = (['getItem', 'setItem', 'removeItem'] as const).map((method) => jest.spyOn(keyValue, method));
  await store.save(project);
  await store.list();
  const touched = spies.flatMap((spy) => spy.mock.calls.map(([name]) => name));
  expect(new Set(touched)).toEqual(new Set([key, `vastu:pending:${project.id}`]));
});

// Never edit a released format's fixture: it stands for what is already on people's phones.
it.each([formatOne, formatTwo])(
  'opens a project stored in format $formatVersion, and keeps its files',
  async (record) => {
    const { project: stored, exports } = record;
    const paths = [stored.planFileUri, stored.thumbnailUri, exports[0].fileUri];
    for (const path of paths) await files.write(path, 'content');
    await keyValue.setItem(`vastu:project:${stored.id}`, JSON.stringify(record));

    expect(await startApp().get(stored.id)).toMatchObject({ padaMethod: 'rectangle', ...stored });
    expect([...storedFiles().keys()]).toEqual(expect.arrayContaining(paths));
  },
);
