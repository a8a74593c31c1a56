import { ensureHeadlessShell, ensureReportReaders, runPlaywright } from './support/system-tools';
import { buildWebIfStale } from './support/web-build';

const chromium = ensureHeadlessShell();
ensureReportReaders();
buildWebIfStale();
runPlaywright(['test', ...process.argv.slice(2)], { CHROMIUM_PATH: chromium });
