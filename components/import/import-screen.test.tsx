import '@/testing/mock-media';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { I18nextProvider } from 'react-i18next';

import ImportRoute from '@/app/import';
import { colourNameAt, RED_GREEN_BLUE_PAGES } from '@/e2e/support/awkward-files';
import { i18n } from '@/lib/i18n';
import { files } from '@/lib/platform/files/files';
import { projects } from '@/lib/storage/projects';
import { File } from '@/testing/doubles/file-system';
import { leftoverFiles, media } from '@/testing/doubles/phone-media';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@/testing/doubles/async-storage'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-router', () => ({ router: { replace: jest.fn() } }));

const PATIENT = { timeout: 30_000 };

it('leads from refused photos, through Files and a PDF page, to a stored project', async () => {
  render(
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
        <ImportRoute />
      </QueryClientProvider>
    </I18nextProvider>,
  );
  const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }, PATIENT));
  media.picks.push(new Error('Permission denied'), RED_GREEN_BLUE_PAGES);

  await press('Photos');
  await screen.findByText(/Allow this app to use photos .* or choose the plan from Files/, {}, PATIENT);
  await press('Files');
  await press('Page 2');
  await press('Create project');
  await waitFor(() => expect(router.replace).toHaveBeenCalled(), PATIENT);
  screen.unmount();
  await waitFor(() => expect(leftoverFiles()).toEqual([]), PATIENT);

  const [{ id, name }] = (await projects.list()).projects;
  expect([name, jest.mocked(router.replace).mock.calls]).toEqual(['Brochure', [[`/projects/${id}`]]]);
  const plan = new File(await files.uriOf((await projects.get(id)).planFileUri));
  expect(await colourNameAt(plan.bytesSync(), 5, 5)).toBe('green');
}, 180_000);
