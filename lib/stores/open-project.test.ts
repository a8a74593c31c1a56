import { StoreError } from '@/lib/storage/project-store';
import { projects } from '@/lib/storage/projects';

import { autosavesEnded } from './autosave';
import { createOpenProject } from './open-project';

jest.mock('@/lib/storage/projects', () => ({ projects: { save: jest.fn() } }));

const open = () => createOpenProject({ id: 'a', notes: '', updatedAt: '2020-01-01T00:00:00.000Z' });
const savedNotes = () => projects.save.mock.calls.map(([{ notes }]) => notes);

beforeEach(() => projects.save.mockReset().mockResolvedValue());

test('200 edits made during one save share the next', async () => {
  const { change } = open().getState();
  let finish;
  const started = new Promise((resolve) =>
    projects.save.mockImplementationOnce(() => (resolve(), new Promise((done) => (finish = done)))),
  );
  change({ notes: 'first' });
  await started;
  for (let i = 1; i <= 200; i++) change({ notes: `edit ${i}` });
  finish();
  await autosavesEnded();
  expect(savedNotes()).toEqual(['first', 'edit 200']);
});

test('a failed save is shown, keeps the edit on screen, and is tried again', async () => {
  const store = open();
  projects.save.mockRejectedValue(new StoreError('write-failed'));
  store.getState().change({ notes: 'kept' });
  await store.getState().flush();
  expect(store.getState()).toMatchObject({ saveFault: 'write-failed', project: { notes: 'kept' } });

  projects.save.mockResolvedValue();
  await store.getState().flush();
  expect(store.getState().saveFault).toBeNull();
  expect(savedNotes().at(-1)).toBe('kept');
});

test('opening and leaving writes nothing', async () => {
  await open().getState().flush();
  expect(savedNotes()).toEqual([]);
});
