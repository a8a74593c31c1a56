import type { Project } from '@/types/project';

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

/** Keyboards differ in how they encode a nukta, and in the invisible joiners that they put into conjuncts. */
const searchable = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\u200C\u200D]/g, '')
    .toLowerCase();

export function sortProjects<Item extends Listed>(projects: Item[], order: ProjectOrder): Item[] {
  return [...projects].sort(COMPARE[order]);
}

/** Those whose name holds every word, in any order. */
export function searchProjects<Item extends Listed>(projects: Item[], search: string): Item[] {
  const wanted = searchable(search).match(/\S+/g);
  if (!wanted) return projects;
  return projects.filter(({ name }) => {
    const text = searchable(name);
    return wanted.every((word) => text.includes(word));
  });
}
