import { writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { LIMITS } from '@/lib/constants/limits';

import {
  AWKWARD_IMAGES,
  colourNameAt,
  FAINT_IMAGES,
  fileOfBytes,
  heicFile,
  REFUSED_FILES,
} from './support/awkward-files';
import { button } from './support/editor';
import { asFile, drawPlan, pdfFile } from './support/fixtures';
import { createProject, nameField, openImport, pageButton, pickFile, previewed } from './support/import-plan';
import { watchScratchFiles } from './support/scratch-files';
import { expectNothingStored, storedProjects } from './support/stored-data';

const CAUSES = {
  empty: 'is empty',
  notAPlan: 'not a PDF or an image',
  otherPicture: 'FORMAT images cannot be imported. Save this one as a JPEG or PNG',
  drawing: 'FORMAT drawings cannot be imported. Ask for a PDF',
  archive: 'a FORMAT archive',
  document: 'Word, PowerPoint and Excel',
  webPage: 'a web page',
  jsonReport: 'holds no image of the plan. To move plans between devices, use “Back up all plans”',
  blankImage: 'white on a transparent background',
  blankPage: 'comes out blank. If it should show a plan, the PDF is damaged',
  tooFewPixels: 'only a few pixels across',
  damaged: 'damaged or incomplete',
  encrypted: 'password-protected',
  tooManyPixels: 'larger than 250 megapixels',
};

test('files: images of every kind come in whole and on white, whatever they are called', async ({ page }) => {
  await openImport(page);
  for (const [name, make] of Object.entries(AWKWARD_IMAGES)) {
    await pickFile(page, asFile(name, await make()), name === 'no extension' ? 'Photos' : 'Files');
    const { image, size, format } = await previewed(page);
    const found = [size, format, await colourNameAt(image, 10, 10), await colourNameAt(image, 50, 150)];
    expect(found, name).toEqual([[400, 300], /jpe?g/i.test(name) ? 'jpeg' : 'png', 'white', 'dark']);
    await button(page, 'Cancel').dispatchEvent('click');
  }
});

test('files: a faint sketch, or a small drawing on a large sheet, is not taken for blank', async ({ page }) => {
  await openImport(page);
  for (const [name, make] of Object.entries(FAINT_IMAGES)) {
    await pickFile(page, asFile(name, await make()));
    await expect(nameField(page)).toHaveValue(name.slice(0, -4));
    await button(page, 'Cancel').dispatchEvent('click');
  }
});

test('files: each refusal names its cause and leaves nothing behind', async ({ page }, testInfo) => {
  const scratchFiles = await watchScratchFiles(page);
  const refuse = async (file: Parameters<typeof pickFile>[1], cause: string) => {
    await pickFile(page, file);
    await expect(page.getByRole('alert')).toContainText(cause);
    expect(await scratchFiles()).toBe(0);
  };
  await openImport(page);
  for (const [name, [reason, make, format]] of Object.entries(REFUSED_FILES))
    await refuse(asFile(name, await make()), CAUSES[reason].replace('FORMAT', format));
  await refuse(await heicFile(), 'cannot open this HEIC');

  const scrambled = await drawPlan().png().toBuffer();
  await refuse(asFile('scrambled.png', scrambled.fill(7, 3000, 3400)), CAUSES.damaged);

  const heavy = testInfo.outputPath('heavy.png');
  await writeFile(heavy, await fileOfBytes(LIMITS.fileBytes + 1));
  await refuse(heavy, 'larger than 50 MB');
  await expectNothingStored(page);
});

test('files: the typed name outlasts a change of page, and a blank page leads back to the others', async ({ page }) => {
  await openImport(page);
  await pickFile(page, pdfFile([{}, { blank: true }, {}]));
  await pageButton(page, 1).click();
  await nameField(page).fill('Tower B, 1204');
  await button(page, 'Change page').click();
  await pageButton(page, 2).click();
  await expect(page.getByRole('alert')).toContainText('comes out blank');
  await pageButton(page, 3).click();
  await createProject(page);
  expect(await storedProjects(page)).toMatchObject([{ name: 'Tower B, 1204', pdfPage: 3 }]);
});
