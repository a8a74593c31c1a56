import { projectNameSchema } from './project-name';

it.each(['', ' \t', '\u200B', '\u200E \u2060\uFEFF', '\u3164', '\u2800\u00AD', '\u{E0041}'])(
  'refuses the name %j',
  (name) => {
    expect(projectNameSchema.safeParse(name).error.issues[0].message).toBe('Enter a name');
  },
);

it.each(['लक्\u200Dष्मी', '👩\u200D💻', '-'])('keeps the name %j as it is', (name) => {
  expect(projectNameSchema.parse(name)).toBe(name);
});
