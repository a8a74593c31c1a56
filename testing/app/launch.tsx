// The whole app, from its routes down to the phone's adapters. Import this first in a test.
import '@/testing/mock-exports';
import '@/testing/mock-media';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { queryClient } from '@/lib/hooks/query-client';
import type { ProjectStore } from '@/lib/storage/project-store';
import { autosavesEnded } from '@/lib/stores/autosave';
import { wipeDisk } from '@/testing/doubles/phone-disk';
import { resetExportLog } from '@/testing/doubles/phone-exports';
import { resetMedia } from '@/testing/doubles/phone-media';
import { startApp } from '@/testing/phone-storage';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const INSETS = { top: 47, right: 5, bottom: 34, left: 7 };

const PATIENCE = { timeout: 30_000, interval: 10 };

let mockStore: ProjectStore;
const mockInsets = INSETS;

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@/testing/doubles/async-storage'));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => mockInsets,
}));
// A launch begins with a store that remembers nothing.
jest.mock('@/lib/storage/projects', () => ({
  get projects() {
    return mockStore;
  },
}));
// The usual mocks keep no shared value between renders, and close a modal without being told that it has gone.
jest.dontMock('react-native-reanimated');
jest.unmock('react-native/Libraries/Modal/Modal');

jest.setTimeout(120_000);
Dimensions.set({ window: WINDOW, screen: WINDOW });
// Hermes has none, and i18next asks for it.
Reflect.deleteProperty(Intl, 'PluralRules');
// A cache timer would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  wipeDisk();
  resetMedia();
  resetExportLog();
  // Timers and the doubles run in real time, so not every update can be inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(autosavesEnded);

/** Opens the app on whatever the disk holds, at a link if one is given. */
export async function launch(location = '/') {
  mockStore = startApp();
  queryClient.clear();
  render(<ExpoRoot context={getMockContext('./app')} location={location} />);
  await eventually(() => expect(screen.getAllByRole('heading')).not.toEqual([]));
}

export async function quit() {
  await autosavesEnded();
  screen.unmount();
}

export const eventually = <Result,>(check: () => Result) => waitFor(check, PATIENCE);

export const shown = (text: string | RegExp) => eventually(() => screen.getByText(text));

export const control = (name: string | RegExp, role = 'button') =>
  eventually(() => screen.getByRole(role, { name, disabled: false }));

/** A plain `fireEvent` would leave what follows a promise outside `act`. */
export const fire = (...event: Parameters<typeof fireEvent>) => act(async () => fireEvent(...event));

export const press = async (name: string | RegExp, role?: string) => fire(await control(name, role), 'press');
