import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { removeIfPossible, SCRATCH_FOLDER } from './scratch-folder';
import type { Scratch } from './scratch.types';

// Where each library puts its output in the cache. PDF pages and Android's captured views lie loose.
const FOLDERS = [SCRATCH_FOLDER, 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print'];
const LOOSE_FILE = /-thumbnail-\d+-\d+\.jpg$|^ReactNative-snapshot-image/;

export const scratch: Scratch = {
  sizeOf: async (uri) => new File(uri).size,

  bytesOf: (uri) => new File(uri).bytes(),

  remove: (uri) => removeIfPossible(new File(uri)),

  async sweep() {
    for (const entry of new Directory(Paths.cache).list()) {
      if (FOLDERS.includes(entry.name) || LOOSE_FILE.test(entry.name)) removeIfPossible(entry);
    }
    await Image.clearDiskCache();
  },
};
