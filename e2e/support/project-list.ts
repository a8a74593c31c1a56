import type { Page } from '@playwright/test';

export const projectCards = (page: Page) => page.getByRole('button', { name: /, (Draft|Ready), edited / });

export const projectCard = (page: Page, name: string) =>
  projectCards(page).filter({ has: page.getByText(name, { exact: true }) });

export async function chooseAction(page: Page, name: string, action: 'Duplicate' | 'Rename' | 'Delete') {
  await page.getByRole('button', { name: `Actions for ${name}`, exact: true }).click();
  await page.getByRole('button', { name: action, exact: true }).click();
}

export async function deleteProject(page: Page, name: string) {
  await chooseAction(page, name, 'Delete');
  await page.getByRole('dialog', { name: 'Delete this plan?' }).getByRole('button', { name: 'Delete' }).click();
}
