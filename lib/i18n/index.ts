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

/** An analysis asks for the same few names hundreds of times, and a look-up in i18next is slow without a JIT. */
function rememberingNames(language: LabelLanguage): Words {
  const words = i18n.getFixedT(language, 'labels') as (key: string, values?: object) => string;
  const names: Partial<Record<string, string>> = {};
  return ((key: string, values?: object) => (values ? words(key, values) : (names[key] ??= words(key)))) as Words;
}

const WORDS: Record<LabelLanguage, Words> = { en: rememberingNames('en'), hi: rememberingNames('hi') };

export function wordsFor(language: LabelLanguage): Words {
  return WORDS[language];
}

/** What only a report says. */
export type ReportWords = TFunction<'report'>;

export function reportWordsFor(language: LabelLanguage): ReportWords {
  return i18n.getFixedT(language, 'report');
}
