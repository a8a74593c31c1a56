import { LIMITS } from '@/lib/constants/limits';
import { cutMiddle } from '@/lib/text/cut-text';

/** "Flat copy", then "Flat copy 2": the first that is free. A long name loses some of its middle to the suffix. */
export function copyName(name: string, suffix: string, taken: string[]): string {
  const unnumbered = name.replace(/ \d+$/, '');
  const stem = unnumbered.endsWith(suffix) ? unnumbered.slice(0, -suffix.length) : name;
  const isTaken = new Set(taken);
  for (let number = 1; ; number++) {
    const ending = number === 1 ? suffix : `${suffix} ${number}`;
    const candidate = cutMiddle(stem, LIMITS.nameLength - ending.length) + ending;
    if (!isTaken.has(candidate)) return candidate;
  }
}
