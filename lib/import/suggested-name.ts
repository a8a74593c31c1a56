import { LIMITS } from '@/lib/constants/limits';
import { cutText } from '@/lib/text/cut-text';
import { showsSomething } from '@/lib/text/invisible-text';

/** Not the ".5" of "Flat 2.5" or the ".Shah" of "Mr.Shah". Where extensions are hidden, people type a second. */
const EXTENSIONS = /(\.(jpe?g|jfif|png|hei[cf]|pdf|webp|gif|bmp|avif))+$/i;

/** The file's name as a project's name; empty if it has none. */
export function suggestedName(fileName: string): string {
  const name = cutText(fileName.replace(EXTENSIONS, '').trim(), LIMITS.nameLength);
  return showsSomething(name) ? name : '';
}
