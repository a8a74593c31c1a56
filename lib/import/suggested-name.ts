import { LIMITS } from '@/lib/constants/limits';
import { cutText } from '@/lib/utils/cut-text';

/** Not the ".5" of "Flat 2.5" or the ".v2" of "plan.v2". */
const EXTENSION = /\.[a-z]{3,4}$/i;

/** The file's name as a project's name; empty if it has none. */
export function suggestedName(fileName: string): string {
  return cutText(fileName.replace(EXTENSION, '').trim(), LIMITS.nameLength);
}
