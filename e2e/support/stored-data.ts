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
  const image = [...(await drawPlan({ width: 170, height: 240 }).jpeg().toBuffer())];

  // Once the list has loaded, the app has made its database.
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
  await page.evaluate(
    async ({ records, image }) => {
      const opening = indexedDB.open('vastu');
      await new Promise((done) => (opening.onsuccess = done));
      const writing = opening.result.transaction('files', 'readwrite');
      for (const record of records) {
        const { id, planFileUri, thumbnailUri } = record.project;
        localStorage.setItem(`vastu:project:${id}`, JSON.stringify(record));
        for (const path of [planFileUri, thumbnailUri, record.exports[0].fileUri]) {
          writing.objectStore('files').put(new Blob([new Uint8Array(image)]), path);
        }
      }
      localStorage.setItem('vastu:index', JSON.stringify(records.map(({ project }) => project.id)));
      await new Promise((done) => (writing.oncomplete = done));
    },
    { records, image },
  );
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

export const storedValues = (page: Page): Promise<Record<string, string>> => page.evaluate(() => ({ ...localStorage }));

export async function storedProjects(page: Page): Promise<Project[]> {
  const values = Object.entries(await storedValues(page));
  return values.filter(([key]) => key.startsWith('vastu:project:')).map(([, text]) => JSON.parse(text).project);
}

/** Uses up the browser's real quota for records. Returns the way to give the room back. */
export async function fillStorage(page: Page) {
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {}
    }
  });
  return () => page.evaluate(() => localStorage.removeItem('filler'));
}
