import { searchProjects, sortProjects } from './arrange-projects';

const listed = (...names: string[]) => names.map((name, day) => ({ name, updatedAt: `2027-01-0${day + 1}T00:00:00Z` }));
const namesOf = (projects: { name: string }[]) => projects.map(({ name }) => name);

it('sorts names as people count, in either script and whatever their case', () => {
  const projects = listed('Plan 10', 'घर १०', 'plan 2', 'Villa', 'घर २', 'apartment');
  expect(namesOf(sortProjects(projects, 'name'))).toEqual(['apartment', 'plan 2', 'Plan 10', 'Villa', 'घर २', 'घर १०']);
});

it('puts the last edited first, by date and among equal names', () => {
  const projects = listed('flat', 'Villa', 'FLAT');
  expect(namesOf(sortProjects(projects, 'date'))).toEqual(['FLAT', 'Villa', 'flat']);
  expect(namesOf(sortProjects(projects, 'name'))).toEqual(['FLAT', 'flat', 'Villa']);
});

it.each([
  ['  SHARMA ', 'Sharma  Villa (2)'],
  ['sharma villa', 'Sharma  Villa (2)'],
  ['2 sharma', 'Sharma  Villa (2)'],
  ['(2', 'Sharma  Villa (2)'],
  ['निवास ', 'लक्ष्मी निवास'],
  ['लक्\u200Dष्मी', 'लक्ष्मी निवास'],
  ['\u095Eल', 'फ\u093Cलक'],
])('finds "%s"', (search, name) => {
  expect(namesOf(searchProjects(listed('Sharma  Villa (2)', 'लक्ष्मी निवास', 'फ\u093Cलक'), search))).toEqual([name]);
});

it.each([
  ['मंजिल', 'पहली मंज़िल'],
  ['फ्लैट 2', 'फ़्लैट २'],
  ['पांच', 'पाँच'],
  ["o'brien", 'O’Brien'],
  ['obrien', 'O’Brien'],
  ['cafe', 'Café'],
  ['café', 'CAFE'],
  ['A402', 'A-402'],
  ['a-402', 'Wing A 402'],
  ['A 402', 'A/402'],
  ['30x60', 'Plot 30×60'],
  ['2-402', 'Tower 2 - 402'],
])('finds by the everyday spelling "%s" the name "%s"', (search, name) => {
  expect(namesOf(searchProjects(listed(name, 'B-4 02', 'मेज़'), search))).toEqual([name]);
});

it('does not run two numbers together', () => {
  expect(searchProjects(listed('Tower 1, 2 BHK'), '12')).toEqual([]);
});

it('keeps everything for a search of spaces', () => {
  expect(searchProjects(listed('A', 'B'), '  ')).toHaveLength(2);
});
