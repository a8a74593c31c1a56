const { availableParallelism } = require('node:os');

const PURE =
  '<rootDir>/lib/(geometry|vastu|detect|editor|projects|readings|text|scene|report|units|i18n|theme|validations|utils)/';
const ES_MODULES = '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|clipper2-ts|fast-png|iobuffer';

const project = (platform, testPathIgnorePatterns) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/(components|lib|plugins|testing)/**/*.test.ts?(x)'],
  testPathIgnorePatterns,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}))`],
});

module.exports = {
  // Pure code is the same on both platforms, so it runs once.
  projects: [project('ios', []), project('android', [PURE, 'bundle-faults'])],
  // Jest would leave one core idle, which is half of a small machine.
  maxWorkers: Math.min(4, availableParallelism()),
};
