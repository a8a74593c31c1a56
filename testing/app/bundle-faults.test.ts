import { spawnSync } from 'node:child_process';

import { faultsOfModule } from '@/scripts/support/bundle-faults';

test.each([
  ['/lib/platform/files/files.web.ts', ''],
  ['/lib/vastu/analyse.test.ts', ''],
  ['/lib/detect/testing/run-to-end.ts', ''],
  ['/testing/doubles/print.ts', ''],
  ['/node_modules/pdfjs-dist/legacy/build/pdf.mjs', ''],
  ['/node_modules/react-native-view-shot/node_modules/html2canvas/index.js', ''],
  ['/lib/a.ts', 'doors.toSorted(byEdge)'],
  ['/lib/a.ts', 'new Intl.Segmenter()'],
  ['/node_modules/any/index.js', 'Object.groupBy(rows, side)'],
])('%s with "%s" is refused in a phone’s bundle', (path, source) => {
  expect(faultsOfModule(path, source)).toHaveLength(1);
});

test.each([
  ['/lib/a.ts', 'Object.values(padas).map(area); new Intl.Collator(); Paths.document.uri'],
  ['/lib/a.ts', '// Hermes has no doors.toSorted()'],
  ['/node_modules/react-native-reanimated/src/Easing.web.ts', ''],
  ['/node_modules/i18next/index.js', 'new Intl.PluralRules(code)'],
])('%s with "%s" is allowed', (path, source) => {
  expect(faultsOfModule(path, source)).toEqual([]);
});

test('the linter refuses what Hermes lacks in the app’s own code, and nothing like it', () => {
  const refused = [
    'doors.toSorted()',
    'Object.groupBy(doors, side)',
    'padas.values().map(area)',
    'crypto.randomUUID()',
  ];
  const input = [...refused, 'Object.values(padas).map(area)', '[...padas.values()].map(area)'].join(';\n');
  const { stdout } = spawnSync('npx', ['eslint', '--stdin', '--stdin-filename=lib/a.ts', '--format=json'], { input });
  const faults = JSON.parse(stdout)[0].messages.filter(({ ruleId }) => ruleId.startsWith('no-restricted'));
  expect(faults.map(({ line }) => line)).toEqual([1, 2, 3, 4]);
});
