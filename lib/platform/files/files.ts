import { Directory, File, Paths } from 'expo-file-system';

import { APP_FOLDER } from '@/lib/constants/app-folder';

import type { Files } from './files.types';

// expo-file-system leaves [, ] and | in a path as they are, and Android then refuses the URI.
const uriAt = (path: string): string =>
  `${Paths.join(Paths.document, APP_FOLDER)}/${path.split('/').map(encodeURIComponent).join('/')}`;

const fileAt = (path: string): File => new File(uriAt(path));
const folderAt = (path: string): Directory => new Directory(uriAt(path));

function placeFor(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  async uriOf(path) {
    const file = fileAt(path);
    if (!file.exists) throw new Error(`No file at ${path}`);
    return file.uri;
  },

  async copyIn(sourceUri, path) {
    await new File(sourceUri).copy(placeFor(path));
  },

  async write(path, content) {
    placeFor(path).write(content);
  },

  async namesIn(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  async removeFolder(path) {
    const folder = folderAt(path);
    if (folder.exists) folder.delete();
  },
};
