import type { Words } from '@/lib/i18n';
import type { Detail, Exclusion } from '@/types/project';

import type { Warning } from './warnings';

const MOST_NAMED = 5;

/** Its label or, without one, what it is. */
export function nameOf(item: Exclusion | Detail, words: Words): string {
  return item.label.trim() || ('category' in item ? words(`category.${item.category}`) : words('exclusion'));
}

export function warningSentence({ code, causes }: Warning, words: Words): string {
  const named = causes.slice(0, MOST_NAMED).map((item) => nameOf(item, words));
  const more = causes.length - named.length;
  const names = named.join(', ') + (more ? ` ${words('warning.more', { more })}` : '');
  // Joined outside the translation, so that a label such as "{{more}}" stays as it was typed.
  return names ? `${words(`warning.${code}`)}: ${names}` : words(`warning.${code}`);
}
