import { createInstance, type TFunction } from 'i18next';

import type { LabelLanguage } from '@/types/project';

import { analysisWords } from './app/analysis';
import { backupWords } from './app/backup';
import { commonWords } from './app/common';
import { editorWords } from './app/editor';
import { exportWords } from './app/export';
import { importWords } from './app/import';
import { projectWords } from './app/project';
import { projectsWords } from './app/projects';
import { settingsWords } from './app/settings';
import { englishLabels } from './labels/en';
import { hindiLabels } from './labels/hi';
import { englishReport } from './report/en';
import { hindiReport } from './report/hi';

// `app` is the controls, always English. `labels` is what a client reads, in the project's language.
const english = {
  app: {
    common: commonWords,
    projects: projectsWords,
    project: projectWords,
    import: importWords,
    editor: editorWords,
    analysis: analysisWords,
    export: exportWords,
    settings: settingsWords,
    backup: backupWords,
  },
  labels: englishLabels,
  report: englishReport,
} as const;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  defaultNS: 'app',
  resources: { en: english, hi: { labels: hindiLabels, report: hindiReport } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export type Words = TFunction<'labels'>;

/** An analysis or a drag asks for the same few texts hundreds of times, and a look-up in i18next is slow without a JIT. */
function remembering<Translate>(translate: Translate): Translate {
  const lookUp = translate as (key: string, values?: object) => string;
  const known: Partial<Record<string, string>> = {};
  return ((key: string, values?: object) => (values ? lookUp(key, values) : (known[key] ??= lookUp(key)))) as Translate;
}

export const appWords = remembering(i18n.getFixedT('en', 'app'));

const WORDS: Record<LabelLanguage, Words> = {
  en: remembering(i18n.getFixedT('en', 'labels')),
  hi: remembering(i18n.getFixedT('hi', 'labels')),
};

export function wordsFor(language: LabelLanguage): Words {
  return WORDS[language];
}

/** What only a report says. */
export type ReportWords = TFunction<'report'>;

export function reportWordsFor(language: LabelLanguage): ReportWords {
  return i18n.getFixedT(language, 'report');
}
