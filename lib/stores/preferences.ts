import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { i18n } from '@/lib/i18n';
import { keyValue } from '@/lib/platform/key-value';
import { LABEL_LANGUAGES } from '@/lib/validations/project';

import { showToast } from './toast';

export const THEMES = ['system', 'light', 'dark'] as const;
export const LENGTH_UNITS = ['feet', 'metres'] as const;

const preferencesSchema = z.object({
  theme: z.enum(THEMES).catch('system'),
  labelLang: z.enum(LABEL_LANGUAGES).catch('en'),
  lengthUnit: z.enum(LENGTH_UNITS).catch('feet'),
  /** A few lines that head each report. */
  preparedBy: z.string().catch(''),
});

type Preferences = z.infer<typeof preferencesSchema>;

const storage: StateStorage = {
  getItem: (key) => keyValue.getItem(key),
  setItem: (key, value) =>
    keyValue.setItem(key, value).catch(() => showToast({ tone: 'danger', message: i18n.t('settings.saveFailed') })),
  removeItem: (key) => keyValue.removeItem(key),
};

/** Change one with `usePreferences.setState`, which reports a failed save. `persist.rehydrate` loads them at start-up. */
export const usePreferences = create<Preferences>()(
  persist(() => preferencesSchema.parse({}), {
    name: 'vastu:preferences',
    storage: createJSONStorage(() => storage),
    merge: (stored, defaults) => preferencesSchema.catch(defaults).parse(stored),
    skipHydration: true,
  }),
);
