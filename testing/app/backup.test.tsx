import { control, eventually, fire, launch, press, quit, shown } from './launch';

import { screen } from '@testing-library/react-native';

import { reportJson } from '@/lib/report/json';
import { usePreferences } from '@/lib/stores/preferences';
import { File } from '@/testing/doubles/file-system';
import { disk, wipeDisk } from '@/testing/doubles/phone-disk';
import { exportLog } from '@/testing/doubles/phone-exports';
import { media } from '@/testing/doubles/phone-media';
import { startApp, storedFiles } from '@/testing/phone-storage';

import { storedFlat, storeFlat } from './flat';

async function reportAndImage() {
  const project = await startApp().get((await storedFlat()).id);
  return [reportJson(project, project.exportChoices), storedFiles().get(project.planFileUri)];
}

function takeNewPhone() {
  usePreferences.setState(usePreferences.getInitialState());
  wipeDisk();
}

beforeEach(takeNewPhone);

test('backup: a plan and the preferences go to a new phone, where a choice already made stays', async () => {
  await storeFlat();
  const before = await reportAndImage();
  await launch('/settings');
  await fire(screen.getByLabelText('Prepared by'), 'changeText', 'Studio Disha');
  await press('Metres', 'radio');
  await press('Back up all plans');
  await shown(/^The backup of 1 plan is made/);
  await shown(/^Last done on /);
  const [{ name, mimeType, bytes }] = exportLog.shared;
  expect([name, mimeType]).toEqual([
    expect.stringMatching(/^Vastu plans backup \d{4}-\d\d-\d\d\.zip$/),
    'application/zip',
  ]);
  await quit();

  takeNewPhone();
  await launch('/settings');
  await press('Feet', 'radio');
  media.picks.push({ name, buffer: bytes });
  await press('Restore');
  await shown('1 added, 0 skipped as already here, 0 unreadable.');
  expect(usePreferences.getState()).toMatchObject({
    preparedBy: 'Studio Disha',
    lengthUnit: 'feet',
    lastBackupAt: null,
  });
  await quit();
  expect(await reportAndImage()).toEqual(before);

  await launch('/import');
  media.picks.push({ name: 'plan.jpg', buffer: bytes });
  await press('Files');
  await shown('0 added, 1 skipped as already here, 0 unreadable.');
});

test('after the key store is reset, an image comes back as a draft, and a broken one is offered for deletion', async () => {
  await storeFlat();
  const { planFileUri } = await storeFlat();
  new File(`file://${disk.container}/Documents/vastu/${planFileUri}`).write('cut');
  disk.keys.clear();
  await launch();
  await press('Bring back as drafts');
  await control(/^Recovered plan 1, Draft/);
  await control('Delete the damaged plan “Name unknown”');
  await eventually(async () => expect(await storedFlat()).toMatchObject({ planWidthPx: 400, planHeightPx: 400 }));
});
