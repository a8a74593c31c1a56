// The real store over the real phone adapters. The test mocks expo-file-system and AsyncStorage with the doubles.
import { files } from '@/lib/platform/files/files';
import { keyValue } from '@/lib/platform/key-value/key-value';
import { createProjectStore } from '@/lib/storage/create-project-store';
import type { NewPlan } from '@/lib/storage/project-store';

import { File, Paths } from './doubles/file-system';
import { disk, restartPhone } from './doubles/phone-disk';

export function startApp() {
  restartPhone();
  return createProjectStore(keyValue, files);
}

export function scratchFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  disk.files.set(file.path, Buffer.from(content));
  return file.uri;
}

export function newPlan(name: string): NewPlan {
  return {
    name,
    labelLang: 'hi',
    sourceType: 'pdf',
    pdfPage: 2,
    planWidthPx: 1200,
    planHeightPx: 900,
    imageFormat: 'jpg',
    scratchImageUri: scratchFile('plan.jpg', `plan of ${name}`),
    scratchThumbnailUri: scratchFile('thumbnail.jpg', `thumbnail of ${name}`),
  };
}

/** The text of every file in the app's folder, by relative path. */
export function storedFiles() {
  const root = `${disk.container}/Documents/vastu/`;
  const inside = [...disk.files].filter(([path]) => path.startsWith(root));
  return new Map(inside.map(([path, bytes]) => [path.slice(root.length), Buffer.from(bytes).toString()]));
}

export async function storedValues() {
  const keys = await keyValue.getAllKeys();
  const entries = await Promise.all(keys.map(async (key) => [key, await keyValue.getItem(key)] as const));
  return new Map(entries.filter((entry): entry is [string, string] => entry[1] !== null));
}
