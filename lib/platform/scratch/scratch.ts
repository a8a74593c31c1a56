import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { newScratchFile, removeIfPossible, SCRATCH_FOLDER } from './scratch-folder';
import type { Scratch } from './scratch.types';

// Where each library puts its output in the cache. PDF pages and Android's captured views lie loose.
const FOLDERS = [SCRATCH_FOLDER, 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print'];
const LOOSE_FILE = /-thumbnail-\d+-\d+\.jpg$|^ReactNative-snapshot-image/;

export const scratch: Scratch = {
  sizeOf: async (uri) => new File(uri).size,

  async bytesOf(uri, part) {
    if (!part) return new File(uri).bytes();
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = part.at;
      return handle.readBytes(part.length);
    } finally {
      handle.close();
    }
  },

  async write(fill) {
    const file = newScratchFile();
    try {
      // Through a handle, because appending with `write` crashes iOS when the disk is full.
      file.create();
      const handle = file.open();
      await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
      return file.uri;
    } catch (error) {
      removeIfPossible(file);
      throw error;
    }
  },

  remove: (uri) => removeIfPossible(new File(uri)),

  async sweep() {
    for (const entry of new Directory(Paths.cache).list()) {
      if (FOLDERS.includes(entry.name) || LOOSE_FILE.test(entry.name)) removeIfPossible(entry);
    }
    await Image.clearDiskCache();
  },
};
