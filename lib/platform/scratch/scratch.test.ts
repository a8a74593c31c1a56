import '@/testing/mock-media';

import { File, Paths } from '@/testing/doubles/file-system';
import { leftoverFiles } from '@/testing/doubles/phone-media';

import { scratch } from './scratch';

it('sweeps the loose pictures that a crash left, and spares the fonts', async () => {
  for (const name of ['17-0-thumbnail-2-4821.jpg', 'ReactNative-snapshot-image4821.png', 'ExponentAsset-4821.ttf']) {
    new File(Paths.cache, name).write('left');
  }
  await scratch.sweep();
  expect(leftoverFiles()).toEqual([expect.stringMatching(/\.ttf$/)]);
});
