import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { LIMITS } from '@/lib/constants/limits';
import { i18n } from '@/lib/i18n';
import { keyValue } from '@/lib/platform/key-value/key-value';
import { PROJECT_ORDERS } from '@/lib/projects/arrange-projects';
import { withinLines } from '@/lib/text/cut-text';
import { LABEL_LANGUAGES } from '@/lib/validations/project';

import { showToast } from './toast';

export const THEMES = ['system', 'light', 'dark'] as const;
export const LENGTH_UNITS = ['feet', 'metres'] as const;

/** What the user chooses, and a backup carries. */
const choicesSchema = z.object({
  theme: z.enum(THEMES).catch('system'),
  labelLang: z.enum(LABEL_LANGUAGES).catch('en'),
  lengthUnit: z.enum(LENGTH_UNITS).catch('feet'),
  listOrder: z.enum(PROJECT_ORDERS).catch('date'),
  /** A few lines that head each report. */
  preparedBy: z
    .string()
    .max(LIMITS.preparedByLength)
    .overwrite((text) => withinLines(text, LIMITS.preparedByLines))
    .catch(''),
});

const preferencesSchema = choicesSchema.extend({
  /** The names of the choices made on this device, since a default can be chosen too. */
  chosen: z.array(z.string()).catch([]),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
});

type Choices = z.infer<typeof choicesSchema>;
type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULTS = choicesSchema.parse({});

const storage: StateStorage = {
  getItem: (key) => keyValue.getItem(key),
  setItem: (key, value) =>
    keyValue.setItem(key, value).catch(() => showToast({ tone: 'danger', message: i18n.t('settings.saveFailed') })),
  removeItem: (key) => keyValue.removeItem(key),
};

/** A change reports its own failure to save. `persist.rehydrate` loads them at start-up. */
export const usePreferences = create<Preferences>()(
  persist(() => preferencesSchema.parse({}), {
    name: 'vastu:preferences',
    storage: createJSONStorage(() => storage),
    merge: (stored, defaults) => preferencesSchema.catch(defaults).parse(stored),
    skipHydration: true,
  }),
);

export function choosePreference(choice: Partial<Choices>): void {
  usePreferences.setState(({ chosen }) => ({
    ...choicesSchema.parse({ ...usePreferences.getState(), ...choice }),
    chosen: [...new Set([...chosen, ...Object.keys(choice)])],
  }));
}

export const portablePreferences = (): Choices => choicesSchema.parse(usePreferences.getState());

/** Takes a backup's choices, but only where the user has made none here. */
export function adoptPreferences(backedUp: unknown): void {
  const here = usePreferences.getState();
  const isOpen = (name: keyof Choices): boolean => here[name] === DEFAULTS[name] && !here.chosen.includes(name);
  const offered = Object.entries(choicesSchema.catch(DEFAULTS).parse(backedUp));
  usePreferences.setState(Object.fromEntries(offered.filter(([name]) => isOpen(name as keyof Choices))));
}
