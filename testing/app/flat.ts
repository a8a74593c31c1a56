// The plan that the app's tests work on. It is small, since its pixels are real.
import { drawPlan, rectangle } from '@/e2e/support/fixtures';
import { File } from '@/testing/doubles/file-system';
import { newPlan, startApp, storedValues } from '@/testing/phone-storage';

import { layOutPlan } from './fingers';
import { launch, press } from './launch';

const SIDE = 400;

export const OUTER_WALLS = rectangle(50, 50, 350, 350);

export const flatPhoto = () => drawPlan({ width: SIDE, height: SIDE }).jpeg().toBuffer();

/** Stores "Flat" with its boundary closed and north set. */
export async function storeFlat() {
  const store = startApp();
  const plan = { ...newPlan('Flat'), labelLang: 'en' as const, planWidthPx: SIDE, planHeightPx: SIDE };
  new File(plan.scratchImageUri).write(await flatPhoto());
  const boundary = { closed: true, source: 'manual' as const };
  const project = { ...(await store.create(plan)), points: OUTER_WALLS, boundary, northSet: true };
  await store.save(project);
  return project;
}

export async function openEditor() {
  await press(/^Flat, /);
  await layOutPlan();
  await press('Boundary', 'radio');
}

export async function editFlat() {
  const project = await storeFlat();
  await launch();
  await openEditor();
  return project;
}

/** The one project, as its record has it. */
export async function storedFlat() {
  const [, record] = [...(await storedValues())].find(([key]) => key.startsWith('vastu:project:'))!;
  return JSON.parse(record).project;
}
