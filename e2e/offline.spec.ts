import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { WEB_BUILD } from '@/scripts/support/web-build';

import { addDoor, button, chooseTool, openAnalysis, setNorth } from './support/editor';
import { pdfFile } from './support/fixtures';
import { importPlan } from './support/import-plan';
import { exportFile, exportHtml, openExport } from './support/reports';

test('acceptance 11: import, editing, auto-detect and every export work with no network', async ({
  page,
  context,
  baseURL,
}) => {
  // The build's own files stand for the phone's bundle, and come from the disk. Any other request is a fault.
  const strays: string[] = [];
  await context.route('**/*', (route) => {
    const url = new URL(route.request().url());
    const path = join(WEB_BUILD, url.pathname === '/' ? 'index.html' : decodeURIComponent(url.pathname));
    if (url.origin === baseURL && route.request().method() === 'GET' && existsSync(path) && statSync(path).isFile())
      return route.fulfill({ path });
    strays.push(url.href);
    return route.abort();
  });
  page.on('websocket', (socket) => strays.push(socket.url()));
  // After the page is there, since Chromium forgets at a navigation that it is offline.
  await page.goto('/');
  await context.setOffline(true);

  await importPlan(page, { name: 'From an image' });
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await button(page, 'Back').tap();
  await importPlan(page, { file: pdfFile([{}, {}]), pdfPage: 2 });
  await chooseTool(page, 'Auto-detect');
  await button(page, 'Accept').tap();
  await setNorth(page, '17.5');
  await addDoor(page, { x: 700, y: 149 }, { x: 900, y: 149 });
  await openAnalysis(page);
  await openExport(page);

  for (const format of ['PNG', 'SVG', 'JSON'] as const) {
    expect((await exportFile(page, format)).bytes.length).toBeGreaterThan(1000);
  }
  expect(await exportHtml(page)).toContain('Door 1');
  expect(strays).toEqual([]);
});
