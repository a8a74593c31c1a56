import { suggestedName } from './suggested-name';

it.each([
  ['Flat 302.PDF', 'Flat 302'],
  ['शर्मा जी का घर.jpeg', 'शर्मा जी का घर'],
  ['Flat 2.5', 'Flat 2.5'],
  ['plan.v2', 'plan.v2'],
  ['Mr.Shah', 'Mr.Shah'],
  ['plan.pdf.pdf', 'plan'],
  ['plan.final.png', 'plan.final'],
  [' .png', ''],
  [`${'a'.repeat(200)}.png`, 'a'.repeat(80)],
  [`${'a'.repeat(79)}🏠.png`, 'a'.repeat(79)],
])('%s is offered as "%s"', (fileName, name) => {
  expect(suggestedName(fileName)).toBe(name);
});
