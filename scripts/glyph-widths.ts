// Writes lib/text/glyph-widths.json from the bundled fonts, as Chromium shapes them. Run it when a font changes:
//   npx tsx scripts/glyph-widths.ts
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';
import { format, resolveConfig } from 'prettier';

import { FONT_FAMILIES } from '@/lib/theme/typography';

import { ensureChromium } from './support/system-tools';

const OUTPUT = 'lib/text/glyph-widths.json';
const VIRAMA = '\u094d';

const range = (first: number, last: number): string[] =>
  Array.from({ length: last - first + 1 }, (_, i) => String.fromCodePoint(first + i));

const LATIN = [...range(0x20, 0x7e), ...range(0xa0, 0xac), ...range(0xae, 0xff), ...'–—‘’“”•…₹\u2060'];
const DEVANAGARI = range(0x900, 0x96f);
const CONSONANTS = range(0x915, 0x939);
const VOWEL_SIGNS = range(0x93e, 0x94c);

type Measure = (texts: string[]) => Promise<number[]>;

/** Widths in hundredths of an em, rounded up. NaN for a text that the font does not cover. */
async function measurerFor(page: Page, family: string): Promise<Measure> {
  const [name, weight] = family.split('_');
  const folder = name.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  const file = readFileSync(`node_modules/@expo-google-fonts/${folder}/${weight}/${family}.ttf`, 'base64');
  await page.addStyleTag({ content: `@font-face{font-family:${family};src:url(data:font/ttf;base64,${file})}` });
  await page.evaluate((font) => document.fonts.load(font), `1px ${family}`);
  return (texts) =>
    page.evaluate(
      ([family, texts]) => {
        const context = new OffscreenCanvas(1, 1).getContext('2d') as OffscreenCanvasRenderingContext2D;
        const [own, other] = ['serif', 'monospace'].map((fallback) => {
          context.font = `1000px ${family}, ${fallback}`;
          return texts.map((text) => Math.ceil(context.measureText(text).width / 10));
        });
        return own.map((width, i) => (width === other[i] ? width : NaN));
      },
      [family, texts] as const,
    );
}

async function characterWidths(measure: Measure, characters: string[]): Promise<Map<string, number>> {
  // A mark has no width of its own without a letter to sit on.
  const isMark = (character: string): boolean => /\p{M}/u.test(character);
  const [base, ...widths] = await measure(['क', ...characters.map((each) => (isMark(each) ? `क${each}` : each))]);
  const entries = characters.map((each, i) => [each, widths[i] - (isMark(each) ? base : 0)] as const);
  return new Map(entries.filter(([, width]) => !Number.isNaN(width)));
}

/** Adds each consonant's usual half form, and the conjuncts and syllables that are not the sum of their parts. */
async function addJoins(measure: Measure, widths: Map<string, number>): Promise<void> {
  const widthOf = (part: string): number => widths.get(part) ?? 0;
  for (const consonant of CONSONANTS) {
    const half = consonant + VIRAMA;
    const conjuncts = await measure(CONSONANTS.map((next) => half + next));
    const halves = conjuncts.map((width, i) => width - widthOf(CONSONANTS[i])).sort((a, b) => a - b);
    widths.set(half, halves[Math.floor(halves.length * 0.75)]);
    const pairs = [...CONSONANTS.map((next) => [half, next]), ...VOWEL_SIGNS.map((sign) => [consonant, sign])];
    const joined = await measure(pairs.map((pair) => pair.join('')));
    pairs.forEach(([first, second], i) => {
      const excess = joined[i] - widthOf(first) - widthOf(second);
      if (excess > 1 || excess < -8) widths.set(first + second, joined[i]);
    });
  }
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: ensureChromium() || undefined });
  const page = await browser.newPage();
  const tables: Record<string, Record<number, string>> = {};
  for (const [script, weights] of Object.entries(FONT_FAMILIES)) {
    for (const family of Object.values(weights)) {
      const measure = await measurerFor(page, family);
      const widths = await characterWidths(measure, script === 'latin' ? LATIN : [...LATIN, ...DEVANAGARI]);
      if (script === 'devanagari') await addJoins(measure, widths);
      const table = (tables[family] = {} as Record<number, string>);
      for (const [glyph, width] of widths) table[width] = width in table ? `${table[width]}\t${glyph}` : glyph;
    }
  }
  await browser.close();
  writeFileSync(OUTPUT, await format(JSON.stringify(tables), { ...(await resolveConfig(OUTPUT)), parser: 'json' }));
}

void main();
