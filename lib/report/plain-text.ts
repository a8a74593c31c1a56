import type { Project } from '@/types/project';

import { withoutIllegal } from './escape';

/** What is legal but not for printing: the other control characters, and marks that reverse the text after them. */
const UNPRINTABLE = /[\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;

/** A long run of empty lines is shortened, since it could fill a page. */
function paragraphs(text: string): string {
  return withoutIllegal(text.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n'))
    .replace(/\t/g, '    ')
    .replace(UNPRINTABLE, '')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{4,}/g, '\n\n\n')
    .replace(/^\n+|\n+$/g, '');
}

export function oneLine(text: string): string {
  return paragraphs(text).replace(/\s+/g, ' ').trim();
}

export function filledLines(text: string): string[] {
  return paragraphs(text).split('\n').map(oneLine).filter(Boolean);
}

/** The project with all that the user typed made fit to print. */
export function printable(project: Project): Project {
  const relabel = <Item extends { label: string }>(item: Item): Item => ({ ...item, label: oneLine(item.label) });
  return {
    ...project,
    name: oneLine(project.name),
    notes: paragraphs(project.notes),
    doors: project.doors.map(relabel),
    exclusions: project.exclusions.map(relabel),
    details: project.details.map(relabel),
  };
}
