import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import {
  addDoor,
  button,
  chooseLanguage,
  chooseTool,
  lengthField,
  openAnalysis,
  openTab,
  tapPlan,
  tapRound,
  toggle,
  workEnded,
} from './support/editor';
import { pdfFile, rectangle } from './support/fixtures';
import { createProject, nameField, openImport, pageButton, pickFile } from './support/import-plan';
import { chooseAction } from './support/project-list';
import { openExport } from './support/reports';

const WALLS = rectangle(210, 149, 1474, 1041);

/** Goes through every screen, panel and dialog, and stops at each for `look`. */
async function tour(page: Page, look: (where: string) => Promise<void>) {
  await page.goto('/');
  await page.getByText('No plans yet').waitFor();
  await look('empty list');
  await button(page, 'Settings').tap();
  await look('settings');
  await button(page, 'Back').tap();
  await openImport(page);
  await look('import');
  await pickFile(page, pdfFile([{}, {}, {}]));
  await pageButton(page, 3).waitFor();
  await look('pages');
  await pageButton(page, 2).tap();
  await nameField(page).waitFor();
  await look('naming');
  await createProject(page, 'Lake view');
  await chooseTool(page, 'Auto-detect');
  await button(page, 'Accept').waitFor();
  await look('proposal');
  await button(page, 'Discard').tap();
  await look('draft');
  await tapRound(page, WALLS);
  await workEnded(page);
  await look('north');
  await button(page, 'From the arrow').tap();
  await tapPlan(page, { x: 842, y: 1100 }, { x: 850, y: 100 });
  await look('arrow');
  await button(page, 'Cancel').tap();
  await button(page, 'From a wall').tap();
  await look('facing');
  await toggle(page, 'Scale').tap();
  await tapPlan(page, WALLS[0], WALLS[1]);
  await lengthField(page).fill('12200');
  await look('length');
  await button(page, 'Save').tap();
  await look('doubt');
  await button(page, 'Yes, use that').tap();
  await addDoor(page, { x: 700, y: 149 }, { x: 900, y: 149 });
  await look('door');
  await chooseTool(page, 'Detail');
  await look('detail tool');
  await tapPlan(page, { x: 850, y: 560 });
  await look('category');
  await button(page, 'Toilet').tap();
  await look('placed');
  await button(page, 'Edit label').tap();
  await look('detail');
  await button(page, 'Save').tap();
  await openAnalysis(page);
  await look('summary');
  await chooseLanguage(page, 'देवनागरी');
  await button(page, /^द्वार 1/).tap();
  await look('pada');
  for (const tab of ['Directions', 'Notes']) {
    await openTab(page, tab);
    await look(tab);
  }
  await openExport(page);
  await look('export');
  await page.goto('/');
  await button(page, 'Actions for Lake view').waitFor();
  await look('list');
  await button(page, 'Actions for Lake view').tap();
  await look('actions');
  await button(page, 'Cancel').tap();
  await chooseAction(page, 'Lake view', 'Rename');
  await expect(nameField(page)).toBeFocused();
  await look('rename');
}

/** A phone enlarges all text but icons, the plan's labels and what is marked as fixed. A browser has no such setting. */
function enlargeText(scale: number) {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-enlarged])')) {
    if (element.closest('[aria-hidden="true"], [role="slider"]') || element.checkVisibility() === false) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.enlarged = '';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Controls that are too small or off the screen, and text that is clipped, broken mid-word or spills out of its parent. */
function layoutFaults() {
  const faults: string[] = [];
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (each) => each.checkVisibility() && !each.closest('[aria-hidden="true"]'),
    );
  const scrolls = (element: HTMLElement | null) =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowY) || scrolls(element.parentElement));
  for (const control of shown('button, input, textarea, [role="radio"], [role="switch"], [role="tab"]')) {
    const { left, right, bottom, width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 42.5) faults.push(`small: ${control.ariaLabel}`);
    if (left < 0 || right > innerWidth + 0.5 || (bottom > innerHeight + 0.5 && !scrolls(control)))
      faults.push(`off screen: ${control.ariaLabel}`);
  }
  for (const text of shown('div[dir="auto"], h1')) {
    const [box, parent] = [text.getBoundingClientRect(), text.parentElement.getBoundingClientRect()];
    const clipped =
      text.scrollWidth > text.clientWidth + 1 ||
      (getComputedStyle(text).overflowY !== 'visible' && text.scrollHeight > text.clientHeight + 4);
    const spills = box.right > parent.right + 1 || box.bottom > parent.bottom + 1;
    const broken = [...(text.firstChild?.nodeValue ?? '').matchAll(/\p{L}+/gu)].some(({ index, 0: word }) => {
      const range = new Range();
      range.setStart(text.firstChild, index);
      range.setEnd(text.firstChild, index + word.length);
      return range.getClientRects().length > 1;
    });
    if (clipped || spills || broken) faults.push(`cut: ${text.textContent}`);
  }
  return faults;
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`access: axe finds nothing serious in the ${colorScheme} theme`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(page, async (where) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          where,
        )
        .toEqual([]);
    });
  });
}

for (const [width, height, scale] of [
  [320, 568, 1],
  [320, 568, 1.3],
  [1024, 768, 1],
]) {
  test(`access: nothing is cut off at ${width}×${height} with text at ${scale * 100}%`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await tour(page, async (where) => {
      if (scale > 1) await page.evaluate(enlargeText, scale);
      await page.screenshot({ path: test.info().outputPath(`${where}.png`), scale: 'css' });
      expect.soft(await page.evaluate(layoutFaults), where).toEqual([]);
    });
  });
}
