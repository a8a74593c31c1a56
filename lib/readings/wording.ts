import type { Words } from '@/lib/i18n';
import type { Warning } from '@/lib/vastu/warnings';
import type { Detail, Door, Exclusion } from '@/types/project';

const MOST_NAMED = 5;

/** A new door or exclusion is stored as this and a number, and shown in the label language until it is renamed. */
export const STOCK_LABEL = { door: 'Door', exclusion: 'Exclusion' } as const;
const NUMBERED = /^(\w+) (\d+)$/;

/** Its label or, without one, what it is. */
export function nameOf(item: Door | Exclusion | Detail, words: Words): string {
  const label = item.label.trim();
  if ('category' in item) return label || `${words(`category.${item.category}`)} ${item.number}`;
  const kind = 'points' in item ? 'exclusion' : 'door';
  const [, word, number] = NUMBERED.exec(label) ?? [];
  return word === STOCK_LABEL[kind] ? `${words(kind)} ${number}` : label || words(kind);
}

export function warningSentence({ code, causes }: Warning, words: Words): string {
  const named = causes.slice(0, MOST_NAMED).map((item) => nameOf(item, words));
  const more = causes.length - named.length;
  const names = named.join(', ') + (more ? ` ${words('warning.more', { more })}` : '');
  // Joined outside the translation, so that a label such as "{{more}}" stays as it was typed.
  return names ? `${words(`warning.${code}`)}: ${names}` : words(`warning.${code}`);
}

export const SEPARATOR = ' · ';

export const present = (...texts: (string | null)[]): string[] => texts.filter((text): text is string => !!text);

/** A card's texts as a screen reader should say them. */
export const spoken = (...texts: (string | null)[]): string => present(...texts).join('. ');
