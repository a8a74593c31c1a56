// Makes the iOS and Android bundles, and fails if either holds anything that a phone cannot or should not run.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { faultsOfModule } from './support/bundle-faults';
import { exportBundles } from './support/run';

const OUTPUT = 'dist-phone';
const PLATFORMS = ['ios', 'android'];

/** Compiling to bytecode proves that Hermes knows the bundles' syntax. On Linux its compiler is built for x64 only. */
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

function faultsOfBundle(platform: string): string[] {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const modules = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .map((name): SourceMap => JSON.parse(readFileSync(join(folder, name), 'utf8')))
    .flatMap(({ sources, sourcesContent }) => sources.map((path, at) => ({ path, source: sourcesContent[at] ?? '' })));

  // Without this, a change in the map's form would pass every check.
  if (!modules.some(({ path, source }) => path === '/lib/platform/files/files.ts' && source)) {
    return ['the source map does not list the phone’s adapters'];
  }
  console.log(`${platform}: checked ${modules.length} modules`);
  return modules.flatMap(({ path, source }) => faultsOfModule(path, source));
}

rmSync(OUTPUT, { recursive: true, force: true });
exportBundles([
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(canCompile ? [] : ['--no-bytecode']),
  '--source-maps',
  '--output-dir',
  OUTPUT,
]);
if (!canCompile) console.warn('The syntax was not checked: Hermes has no compiler for this machine.');

const faults = PLATFORMS.flatMap((platform) => faultsOfBundle(platform).map((fault) => `${platform}: ${fault}`));
faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length ? 1 : 0;
