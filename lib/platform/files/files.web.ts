import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import { APP_FOLDER } from '@/lib/constants/app-folder';

import type { Files } from './files.types';

const blobs = createStore(APP_FOLDER, 'files');

// A path is never written twice, so one URL serves a file for as long as it exists.
const urls = new Map<string, string>();

function pathsUnder(folder: string): Promise<string[]> {
  const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
  return blobs('readonly', (store) => promisifyRequest(store.getAllKeys(range))).then((keys) => keys.map(String));
}

export const files: Files = {
  async uriOf(path) {
    const blob = await get<Blob>(path, blobs);
    if (!blob) throw new Error(`No file at ${path}`);
    const url = urls.get(path) ?? URL.createObjectURL(blob);
    urls.set(path, url);
    return url;
  },

  async copyIn(sourceUri, path) {
    const source = await fetch(sourceUri);
    await set(path, await source.blob(), blobs);
  },

  write: (path, content) => set(path, new Blob([content as BlobPart]), blobs),

  async namesIn(folder) {
    const paths = await pathsUnder(folder);
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]))];
  },

  async removeFolder(folder) {
    const paths = await pathsUnder(folder);
    await delMany(paths, blobs);
    for (const path of paths) {
      const url = urls.get(path);
      if (url) URL.revokeObjectURL(url);
      urls.delete(path);
    }
  },
};
