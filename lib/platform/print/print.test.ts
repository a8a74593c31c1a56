import '@/testing/mock-exports';
import '@/testing/mock-media';

import { File } from '@/testing/doubles/file-system';
import { wipeDisk } from '@/testing/doubles/phone-disk';
import { resetExportLog } from '@/testing/doubles/phone-exports';
import { leftoverFiles, media, resetMedia } from '@/testing/doubles/phone-media';

import { printer } from './print';

beforeEach(() => {
  wipeDisk();
  resetMedia();
  resetExportLog();
});

afterEach(() => jest.useRealTimers());

test('two prints asked for together are made one after the other', async () => {
  const uris = await Promise.all([printer.print('first', 'a4'), printer.print('second', 'letter')]);
  expect(await new File(uris[0]).text()).toContain('[0 0 595 842]\nfirst');
  expect(await new File(uris[1]).text()).toContain('[0 0 612 792]\nsecond');
});

test('a print that never answers is given up, leaves no file, and holds up no other', async () => {
  jest.useFakeTimers();
  media.onCall = () => new Promise(() => {});
  const outcome = printer.print('lost', 'a4').catch(({ message }) => message);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toMatch(/No answer/);
  expect(leftoverFiles()).toEqual([]);

  resetMedia();
  resetExportLog();
  expect(await new File(await printer.print('next', 'a4')).text()).toContain('next');
});
