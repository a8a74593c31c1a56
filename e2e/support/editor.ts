import { expect, type Page } from '@playwright/test';

import { DOUBLE_TAP_MS } from '@/lib/stores/last-tap';

import { SQUARE_FLAT, type Corner } from './fixtures';
import { importPlan } from './import-plan';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).first();
export const toggle = (page: Page, name: string | RegExp) => page.getByRole('switch', { name, exact: true });
export const planArea = (page: Page) => page.getByRole('group', { name: 'Plan', exact: true });
export const hint = (page: Page) => page.getByRole('status');
export const northField = (page: Page) => page.getByRole('textbox', { name: 'North angle' });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

/** Waits until a tap where the last one was would no longer be taken for its second half. */
export const afterDoubleTap = (page: Page) => nextFrames(page).then(() => page.waitForTimeout(DOUBLE_TAP_MS));

/** The toolbar lies where a panel's buttons were, so a test's instant tap may be taken for a double one. */
export async function chooseTool(page: Page, name: string) {
  const tool = page.getByRole('radio', { name, exact: true });
  await tool.tap();
  if (await tool.isChecked()) return;
  await afterDoubleTap(page);
  await tool.tap();
}

export const nextFrames = (page: Page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

/** Where the plan's image is on screen, once it has come to rest. */
export async function planPlace(page: Page) {
  const image = planArea(page).locator('img').first();
  const measure = async () => {
    await nextFrames(page);
    return image.evaluate(async (element: HTMLImageElement) => {
      await element.decode();
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x, y, width, height, zoom: width / element.naturalWidth };
    });
  };
  let place = await measure();
  for (let before = ''; before !== JSON.stringify(place); place = await measure()) before = JSON.stringify(place);
  return place;
}

export async function onScreen(page: Page, ...points: Corner[]): Promise<Corner[]> {
  const { x, y, zoom } = await planPlace(page);
  return points.map((point) => ({ x: x + point.x * zoom, y: y + point.y * zoom }));
}

/** Real touches, at screen points. */
export async function fingers(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Corner[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });
  let resting: Corner[] = [];
  return {
    down: (...points: Corner[]) => send('touchStart', (resting = points)),
    async move(points: Corner[], steps = 5) {
      const from = resting;
      for (let step = 1; step <= steps; step++) {
        const along = (a: number, b: number) => a + ((b - a) * step) / steps;
        await send(
          'touchMove',
          (resting = points.map(({ x, y }, i) => ({ x: along(from[i].x, x), y: along(from[i].y, y) }))),
        );
      }
    },
    async up() {
      // A finger that lifts while still moving starts a fling, and Chromium spends the next tap on stopping it.
      await page.waitForTimeout(120);
      await send('touchEnd', []);
    },
  };
}

export async function tapPlan(page: Page, ...points: Corner[]) {
  for (const { x, y } of await onScreen(page, ...points)) await page.touchscreen.tap(x, y);
}

/** `whileHeld` runs before the finger lifts. */
export async function dragOnPlan(page: Page, from: Corner, to: Corner, whileHeld?: () => Promise<unknown>) {
  const [start, end] = await onScreen(page, from, to);
  const touch = await fingers(page);
  await touch.down(start);
  await touch.move([end]);
  await whileHeld?.();
  await touch.up();
}

export async function holdToDelete(page: Page, point: Corner) {
  const touch = await fingers(page);
  await touch.down(...(await onScreen(page, point)));
  await expect(hint(page)).toContainText('Lift to delete');
  await touch.up();
}

export async function pinch(page: Page, about: Corner, factor: number) {
  const [{ x, y }] = await onScreen(page, about);
  const apart = (gap: number) => [
    { x: x - gap, y },
    { x: x + gap, y },
  ];
  const touch = await fingers(page);
  await touch.down(...apart(20));
  await touch.move(apart(20 * factor));
  await touch.up();
}

export const tapRound = (page: Page, corners: Corner[]) => tapPlan(page, ...corners, corners[0]);

/** Types north into the control, opening it if need be, and closes it. */
export async function setNorth(page: Page, text: string) {
  await toggle(page, /north/i).setChecked(true);
  await northField(page).fill(text);
  await button(page, 'Done').tap();
  await expect(northField(page)).toBeHidden();
}

export const workEnded = (page: Page) => expect(hint(page)).toHaveAttribute('aria-busy', 'false');

/** Closes a boundary that stays on the points tapped. */
export async function closeAsTapped(page: Page, corners: Corner[]) {
  await tapRound(page, corners);
  await expect(button(page, 'Analysis')).toBeEnabled();
  await workEnded(page);
  if ((await hint(page).textContent()).includes('Walls moved')) await button(page, 'Undo').tap();
}

/** Imports a plan, closes its boundary and confirms that north is up. */
export async function readyPlan(page: Page, options: Parameters<typeof importPlan>[1] & { outline?: Corner[] } = {}) {
  await importPlan(page, options);
  await closeAsTapped(page, options.outline ?? SQUARE_FLAT);
  await button(page, 'North is up').tap();
  await expect(northField(page)).toBeHidden();
}

export async function addDoor(page: Page, from: Corner, to: Corner) {
  await chooseTool(page, 'Door');
  await dragOnPlan(page, from, to);
  await expect(button(page, 'Edit label')).toBeVisible();
}

export async function addExclusion(page: Page, corners: Corner[]) {
  await chooseTool(page, 'Exclusion');
  await tapRound(page, corners);
  await expect(button(page, 'Edit label')).toBeVisible();
}

/** One point makes a pin, and more a room. */
export async function addDetail(page: Page, points: Corner[], category: string, label = '') {
  await chooseTool(page, 'Detail');
  await chooseTool(page, points.length > 1 ? 'Room' : 'Pin');
  await (points.length > 1 ? tapRound(page, points) : tapPlan(page, ...points));
  await button(page, category).tap();
  await expect(button(page, 'Edit label')).toBeVisible();
  if (!label) return;
  await button(page, 'Edit label').tap();
  await page.getByRole('textbox', { name: 'Label (optional)' }).fill(label);
  await button(page, 'Save').tap();
}

export const lengthField = (page: Page) => page.getByRole('textbox', { name: 'Real length' });

export async function openAnalysis(page: Page) {
  await button(page, 'Analysis').tap();
  await expect(page.getByRole('heading', { name: 'Analysis' })).toBeVisible();
}

/** From Analysis. */
export async function chooseLanguage(page: Page, name: 'English' | 'देवनागरी') {
  await button(page, 'Label language').tap();
  await page.getByRole('radio', { name }).tap();
}
