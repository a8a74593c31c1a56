import { cpSync, existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportBundles } from './run';

export const WEB_BUILD = process.env.WEB_BUILD ?? 'dist';

const SOURCES = ['app', 'assets', 'components', 'lib', 'app.config.ts', 'npm-shrinkwrap.json'];
const STAMP = join(WEB_BUILD, '.built');

/** pdf.js loads these at run time, and must find them beside the app. */
const PDFJS_FILES = {
  'legacy/build/pdf.min.mjs': 'pdf.js',
  'legacy/build/pdf.worker.min.mjs': 'pdf.worker.js',
  wasm: 'wasm',
  standard_fonts: 'standard_fonts',
  cmaps: 'cmaps',
};

function lastChange(path: string): number {
  const stats = statSync(path);
  const inside = stats.isDirectory() ? readdirSync(path).map((name) => lastChange(join(path, name))) : [];
  return Math.max(stats.mtimeMs, ...inside);
}

export function buildWeb(): void {
  exportBundles(['--platform', 'web', '--output-dir', WEB_BUILD]);
  for (const [from, to] of Object.entries(PDFJS_FILES)) {
    cpSync(join('node_modules/pdfjs-dist', from), join(WEB_BUILD, 'pdfjs', to), { recursive: true });
  }
  // Static hosts answer an unknown path, such as a project's, with this page.
  cpSync(join(WEB_BUILD, 'index.html'), join(WEB_BUILD, '404.html'));
  writeFileSync(STAMP, '');
}

export function buildWebIfStale(): void {
  if (!existsSync(STAMP) || SOURCES.some((source) => lastChange(source) > lastChange(STAMP))) buildWeb();
}
