import { wholePercents } from '@/lib/units/format';

/** A door's width by pada, or a room's area by direction. The percents sum to 100, and none is 0. */
export type Shares<Code extends string = string> = {
  parts: { code: Code; percent: number }[];
  /** "N4 62%, N5 38%" */
  text: string;
};

export function sharesOf<Code extends string>(
  fractions: [Code, number][],
  nameOfCode: (code: Code) => string = String,
): Shares<Code> {
  const percents = wholePercents(fractions.map(([, fraction]) => fraction));
  const parts = fractions.map(([code], i) => ({ code, percent: percents[i] })).filter(({ percent }) => percent);
  return { parts, text: parts.map(({ code, percent }) => `${nameOfCode(code)} ${percent}%`).join(', ') };
}

/** Of a part that is not said beside its rest. Only all reads 100%, and only nothing 0%. */
export function partText(fraction: number): string {
  if (fraction < 0.005) return '<1%';
  return `${fraction > 1 - 1e-6 ? 100 : Math.min(99, Math.round(fraction * 100))}%`;
}

/** "Toilet 1 (34%)", or the name alone for the whole. */
export function withPart(name: string, part: string): string {
  return part === '100%' ? name : `${name} (${part})`;
}

/**
 * A line must not break between a code and its share, which would then seem to be the next code's, nor at a hyphen of
 * "पू-उ-पू", whose end alone names another direction, nor before the 2 of "Toilet 2".
 */
export function unparted(text: string): string {
  return text.replace(/\S+ (?=\d+%)/g, (code) => code.replaceAll('-', '-\u2060')).replace(/ (?=\S+%|\d+\b)/g, '\u00a0');
}
