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

it('keeps everything for a search of spaces', () => {
  expect(searchProjects(listed('A', 'B'), '  ')).toHaveLength(2);
});
