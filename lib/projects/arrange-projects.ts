import type { Project } from '@/types/project';

import { searchable } from './searchable';

export const PROJECT_ORDERS = ['date', 'name'] as const;
export type ProjectOrder = (typeof PROJECT_ORDERS)[number];

type Listed = Pick<Project, 'name' | 'updatedAt'>;

const names = new Intl.Collator('en', { numeric: true, sensitivity: 'accent' });
const newestFirst = (a: Listed, b: Listed): number =>
  Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);

const COMPARE: Record<ProjectOrder, (a: Listed, b: Listed) => number> = {
  date: newestFirst,
  name: (a, b) => names.compare(a.name, b.name) || newestFirst(a, b),
};

/** Without its spaces, so that "A402" finds "A 402". One between two numbers stays, so that "12" does not find "1 2". */
const searchableName = (name: string): string =>
  searchable(name).replace(/(\d)\s+(?=\d)|\s+/g, (_, digit?: string) => (digit ? `${digit} ` : ''));

/** Every keystroke searches the same projects again. */
const knownNames = new WeakMap<Listed, string>();

export function sortProjects<Item extends Listed>(projects: Item[], order: ProjectOrder): Item[] {
  return [...projects].sort(COMPARE[order]);
}

/** Those whose name holds every word, in any order. */
export function searchProjects<Item extends Listed>(projects: Item[], search: string): Item[] {
  // "2-402" may be one word or two.
  const [joined, parted] = ['', ' '].map((gap) => searchable(search, gap).match(/\S+/g));
  if (!joined || !parted) return projects;
  const phrase = searchableName(parted.join(' '));
  return projects.filter((project) => {
    const text = knownNames.get(project) ?? searchableName(project.name);
    knownNames.set(project, text);
    return joined.every((word) => text.includes(word)) || text.includes(phrase);
  });
}
