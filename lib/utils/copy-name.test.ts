import { copyName } from './copy-name';

it.each([
  ['Plan 2', [], 'Plan 2 copy'],
  ['Flat', ['Flat copy'], 'Flat copy 2'],
  ['Flat copy', ['Flat copy'], 'Flat copy 2'],
  ['Flat copy 2', ['Flat copy', 'Flat copy 2'], 'Flat copy 3'],
  ['a'.repeat(80), [], `${'a'.repeat(75)} copy`],
  ['🏠'.repeat(40), [], `${'🏠'.repeat(37)} copy`],
])('names the copy of %s', (name, taken, expected) => {
  expect(copyName(name, ' copy', taken)).toBe(expected);
});
