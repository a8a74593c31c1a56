import { reportWordsFor } from '@/lib/i18n';
import { cutText } from '@/lib/text/cut-text';
import type { Project } from '@/types/project';

import { oneLine } from './plain-text';

/** Devanagari takes three bytes a letter, and a file name has 255. */
const LONGEST_NAME = 60;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:[-.,_'][\p{L}\p{N}][\p{L}\p{M}\p{N}]*)*/gu;

/** The words of the project's name, then "Vastu report": safe on any file system, and with no extension yet. */
export function fileStem({ name, labelLang }: Pick<Project, 'name' | 'labelLang'>): string {
  const words = oneLine(name.replace(/[\u200c\u200d]/g, '')).match(WORD) ?? [];
  return [cutText(words.join(' '), LONGEST_NAME), reportWordsFor(labelLang)('title')].filter(Boolean).join(' - ');
}
