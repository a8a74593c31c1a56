import '@/testing/mock-exports';
import '@/testing/mock-media';

import { Share } from 'react-native';

import { disk, wipeDisk } from '@/testing/doubles/phone-disk';
import { exportLog, resetExportLog } from '@/testing/doubles/phone-exports';
import { leftoverFiles } from '@/testing/doubles/phone-media';
import { scratchFile } from '@/testing/phone-storage';

import { outbox } from './outbox';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@/testing/doubles/async-storage'));

const shareMessage = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

beforeEach(() => {
  wipeDisk();
  resetExportLog();
  shareMessage.mockClear();
});

it('shares each file under its name, and holds only the last', async () => {
  await outbox.send({ text: '{}' }, { name: 'घर [A|B] 100%.json', format: 'json' });
  await outbox.send({ scratchUri: scratchFile('print', '%PDF') }, { name: 'Flat.pdf', format: 'pdf' });
  expect(exportLog.shared.map(({ name, bytes }) => [name, String(bytes)])).toEqual([
    ['घर [A|B] 100%.json', '{}'],
    ['Flat.pdf', '%PDF'],
  ]);
  expect(leftoverFiles()).toEqual([expect.stringMatching(/Flat\.pdf$/)]);
  outbox.empty();
  expect(leftoverFiles()).toEqual([]);
});

it('shares a text as a message when the disk has room for nothing, unless it is too long for one', async () => {
  disk.isFull = true;
  await outbox.send({ text: '{"northDeg":17.5}' }, { name: 'Flat.json', format: 'json' });
  await expect(outbox.send({ text: 'x'.repeat(300_000) }, { name: 'Flat.svg', format: 'svg' })).rejects.toThrow();
  expect(shareMessage.mock.calls).toEqual([[{ title: 'Flat.json', message: '{"northDeg":17.5}' }]]);
  expect([exportLog.shared, leftoverFiles()]).toEqual([[], []]);
});
