// What is drawn over the plan, and what is stored of it, in the plan's own pixels.
import { expect, type Locator, type Page } from '@playwright/test';

import { planArea, planPlace } from './editor';
import type { Corner } from './fixtures';
import { storedProjects } from './stored-data';

export const shape = (page: Page, name: string) => planArea(page).getByTestId(name).first();
export const planLabel = (page: Page, text: string | RegExp) => planArea(page).getByText(text, { exact: true });

/** Without its stroke. */
export async function boxOnPlan(page: Page, drawn: Locator) {
  const { x, y, zoom } = await planPlace(page);
  const box = await drawn.evaluate((element) => element.getBoundingClientRect().toJSON());
  const [left, top, width, height] = [box.x - x, box.y - y, box.width, box.height].map((value) => value / zoom);
  return { left, top, width, height, x: left + width / 2, y: top + height / 2 };
}

/** Matches a number within `slack` of this one. A finger on a fitted plan is good to a few plan pixels. */
export const about = (value: number, slack = 5) => expect.closeTo(value, -Math.log10(2 * slack));
export const near = (points: Corner[]) => points.map(({ x, y }) => ({ x: about(x), y: about(y) }));

/** Waits for the only project to be stored with these values. */
export const expectStored = (page: Page, values: Record<string, unknown>) =>
  expect.poll(async () => (await storedProjects(page))[0]).toMatchObject(values);
