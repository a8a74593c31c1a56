import type { Page } from '@playwright/test';

import type { PlanFile } from './fixtures';
import { pickFile } from './import-plan';

/** From Settings. Gives the path of the download. */
export async function backUp(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up all plans' }).click();
  return (await download).path();
}

export const restoreInSettings = (page: Page, file: PlanFile | string) => pickFile(page, file, 'Restore');
