// The browser's storage itself, in the format that docs/storage.md describes.
import { expect, type Page } from '@playwright/test';

import formatOne from '@/testing/fixtures/stored-format-1.json';
import type { Project } from '@/types/project';

import { drawPlan } from './fixtures';

/** Stores one project for each change to the format-1 fixture, with the ids plan0, plan1…, and opens the list. */
export async function seedProjects(page: Page, changes: Partial<Project>[]) {
  const records = changes.map((change, index) => {
    const record = JSON.parse(JSON.stringify(formatOne).replaceAll(formatOne.project.id, `plan${index}`));
    return { ...record, project: { ...record.project, ...change } } as typeof formatOne;
  });
  const paths = records.flatMap(({ project, exports }) => [
    project.planFileUri,
    project.thumbnailUri,
    exports[0].fileUri,
  ]);

  // Once the list has loaded, the app has made its databases.
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
  await storeFiles(page, paths, await drawPlan({ width: 170, height: 240 }).jpeg().toBuffer());
  await storeValues(page, {
    ...Object.fromEntries(records.map((record) => [`vastu:project:${record.project.id}`, JSON.stringify(record)])),
    'vastu:index': JSON.stringify(records.map(({ project }) => project.id)),
  });
  await page.reload();
}

/** The size in bytes of every stored file, by path. */
export function storedFileSizes(page: Page): Promise<Record<string, number>> {
  return page.evaluate(async () => {
    const opening = indexedDB.open('vastu');
    await new Promise((done) => (opening.onsuccess = done));
    const files = opening.result.transaction('files').objectStore('files');
    const [paths, blobs] = [files.getAllKeys(), files.getAll()];
    await new Promise((done) => (blobs.onsuccess = done));
    return Object.fromEntries(paths.result.map((path, index) => [path, blobs.result[index].size]));
  });
}

export async function storedFile(page: Page, path: string) {
  const dataUri = await page.evaluate(async (path) => {
    const opening = indexedDB.open('vastu');
    await new Promise((done) => (opening.onsuccess = done));
    const reading = opening.result.transaction('files').objectStore('files').get(path);
    await new Promise((done) => (reading.onsuccess = done));
    const reader = new FileReader();
    reader.readAsDataURL(reading.result);
    await new Promise((done) => (reader.onload = done));
    return String(reader.result);
  }, path);
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

/** The same bytes at each path, with zeros after them up to `length`. */
export function storeFiles(page: Page, paths: string[], bytes: Buffer, length = bytes.length) {
  return page.evaluate(
    async ({ paths, base64, padding }) => {
      const blob = new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)), new Uint8Array(padding)]);
      const opening = indexedDB.open('vastu');
      opening.onupgradeneeded = () => opening.result.createObjectStore('files');
      await new Promise((done) => (opening.onsuccess = done));
      const store = opening.result.transaction('files', 'readwrite').objectStore('files');
      for (const path of paths) store.put(blob, path);
      await new Promise((done) => (store.transaction.oncomplete = done));
    },
    { paths, base64: bytes.toString('base64'), padding: length - bytes.length },
  );
}

/** Read between two of the app's own calls, so that no save is seen half done. */
export function storedValues(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() =>
    navigator.locks.request('vastu', async () => {
      const opening = indexedDB.open('vastu-records');
      await new Promise((done) => (opening.onsuccess = done));
      const store = opening.result.transaction('values').objectStore('values');
      const [keys, values] = [store.getAllKeys(), store.getAll()];
      await new Promise((done) => (values.onsuccess = done));
      return Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]]));
    }),
  );
}

/** Null removes a key. */
export function storeValues(page: Page, values: Record<string, string | null>) {
  return page.evaluate(async (values) => {
    const opening = indexedDB.open('vastu-records');
    await new Promise((done) => (opening.onsuccess = done));
    const store = opening.result.transaction('values', 'readwrite').objectStore('values');
    for (const [key, value] of Object.entries(values))
      void (value === null ? store.delete(key) : store.put(value, key));
    await new Promise((done) => (store.transaction.oncomplete = done));
  }, values);
}

export async function storedProjects(page: Page): Promise<Project[]> {
  const values = Object.entries(await storedValues(page));
  return values.filter(([key]) => key.startsWith('vastu:project:')).map(([, text]) => JSON.parse(text).project);
}

export async function expectNothingStored(page: Page) {
  expect([await storedProjects(page), await storedFileSizes(page)]).toEqual([[], {}]);
}

/**
 * Fails every write as a full store does, until the page is reloaded. Returns the way to give the room back.
 * Lowering the real quota would take too long: Chromium trusts its last figure for half a minute.
 */
export async function fillStorage(page: Page) {
  const makeRoom = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...entry) {
      const request = put.apply(this, entry);
      request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  return () => makeRoom.evaluate((restore) => restore());
}
