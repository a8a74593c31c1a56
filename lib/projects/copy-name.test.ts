import { copyName } from './copy-name';

it.each([
  ['Plan 2', [], 'Plan 2 copy'],
  ['Flat', ['Flat copy'], 'Flat copy 2'],
  ['Flat copy', ['Flat copy'], 'Flat copy 2'],
  ['Flat copy 2', ['Flat copy', 'Flat copy 2'], 'Flat copy 3'],
  [`${'a'.repeat(74)} rev C`, [], `${'a'.repeat(50)}…${'a'.repeat(18)} rev C copy`],
  [
    `${'a'.repeat(50)}…${'b'.repeat(24)} copy`,
    [`${'a'.repeat(50)}…${'b'.repeat(24)} copy`],
    `${'a'.repeat(48)}…${'b'.repeat(24)} copy 2`,
  ],
  [`${'🏠'.repeat(39)}1`, [], `${'🏠'.repeat(25)}…${'🏠'.repeat(11)}1 copy`],
])('names the copy of %s', (name, taken, expected) => {
  expect(copyName(name, ' copy', taken)).toBe(expected);
});
