import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { keyValue } from '@/lib/platform/key-value';
import { LABEL_LANGUAGES } from '@/lib/validations/project';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  labelLang: z.enum(LABEL_LANGUAGES).catch('en'),
  lengthUnit: z.enum(['feet', 'metres']).catch('feet'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Change one with `usePreferences.setState`. They are loaded once, at start-up, by `persist.rehydrate`. */
export const usePreferences = create<Preferences>()(
  persist(() => preferencesSchema.parse({}), {
    name: 'vastu:preferences',
    storage: createJSONStorage(() => keyValue),
    merge: (stored, defaults) => preferencesSchema.catch(defaults).parse(stored),
    skipHydration: true,
  }),
);
