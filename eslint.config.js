const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const missing = require('./scripts/support/missing-in-hermes.json');

const PURE =
  'lib/{geometry,vastu,detect,editor,projects,readings,text,scene,report,units,i18n,theme,validations,constants,utils}';
const TESTS = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**', 'bench/**'];

const FRAMEWORKS = ['react', 'react-*', 'expo', 'expo-*', '@expo*/**', '@react-native*/**', 'zustand', '@tanstack/*'];
const DEVICE_SERVICES = [
  ...[
    'file-system',
    'image-picker',
    'document-picker',
    'image-manipulator',
    'print',
    'sharing',
    'haptics',
    'asset',
  ].map((name) => `expo-${name}`),
  'react-native-pdf-thumbnail',
  'react-native-view-shot',
  '@react-native-async-storage/*',
  'idb-keyval',
  'pdfjs-dist',
];

const LAYERS = [
  ['app'],
  ['components'],
  ['lib/hooks', 'lib/stores'],
  ['lib/storage', 'lib/import', 'lib/export', 'lib/backup'],
  ['lib/platform'],
];
const foldersAbove = (depth) => LAYERS.slice(0, depth).flatMap((layer) => layer.map((folder) => `@/${folder}/*`));

function forbid(folders, group, paths = []) {
  const patterns = [{ group: [...group, '../*'], message: 'Imports run one way, by "@/": see docs/architecture.md.' }];
  return {
    files: folders.map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

const platformCheck = { name: 'react-native', importNames: ['Platform'], message: 'Only lib/platform asks that.' };

const ITERATOR_HELPERS = 'map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray';
const NOT_ON_A_PHONE = 'crypto Buffer WebAssembly localStorage indexedDB navigator document createImageBitmap'.split(
  ' ',
);
/** Pure folders are handed the time, and ids. */
const CLOCKS = ['setTimeout', 'setInterval', 'requestAnimationFrame', 'performance'];
const lackedByHermes = [
  `MemberExpression[property.name=/^(${missing.methods})$/]`,
  `NewExpression[callee.name=/^(${missing.constructors})$/]`,
  ...Object.entries(missing.functions).map(
    ([owner, name]) => `MemberExpression[object.name=/^(${owner})$/][property.name=/^(${name})$/]`,
  ),
  `MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name=/^(${ITERATOR_HELPERS})$/]`,
  `MemberExpression[object.callee.property.name='matchAll'][property.name=/^(${ITERATOR_HELPERS})$/]`,
].map((selector) => ({ selector, message: "A phone's Hermes lacks this, though Node and browsers have it." }));

module.exports = defineConfig([
  globalIgnores(['dist*/', 'public/', '.expo/', 'android/', 'ios/', 'test-results/', 'expo-env.d.ts']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      // It finds the same cycles without its first pass, in half the time.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,components,lib}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'lib/**/testing/**', '**/*.web.{ts,tsx}', '**/images-canvas.ts'],
    rules: {
      'no-restricted-syntax': ['error', ...lackedByHermes],
      'no-restricted-globals': ['error', ...NOT_ON_A_PHONE],
    },
  },
  {
    files: [`${PURE}/**`],
    ignores: [...TESTS, 'lib/**/testing/**'],
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_A_PHONE, ...CLOCKS],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  ...LAYERS.map((layer, depth) =>
    layer.includes('lib/platform')
      ? forbid(layer, foldersAbove(depth))
      : forbid(layer, [...foldersAbove(depth), ...DEVICE_SERVICES], [platformCheck]),
  ),
  forbid([PURE], [...foldersAbove(LAYERS.length), ...FRAMEWORKS]),
]);
