import type { Outcome, Task } from '@/lib/editor/tool';
import { files } from '@/lib/platform/files/files';
import { readPixels } from '@/lib/platform/images/pixels';
import { pause } from '@/lib/platform/timing';
import type { Pause, PlanPixels } from '@/types/pixels';
import type { Drawing, Project } from '@/types/project';

type TaskHost = {
  isWanted(): boolean;
  /** A finger or a dialog holds the drawing as it was, so a result must wait. */
  isUserBusy(): boolean;
  report(progress: number | null): void;
  finish(action: (drawing: Drawing) => Outcome<unknown>): void;
};

/** Work goes on for this long before the screen gets a turn, which on a phone costs a frame. */
const SLICE_MS = 30;
const BUSY_POLL_MS = 100;

export function planPixelsOf({ planFileUri, planWidthPx, planHeightPx }: Project): PlanPixels {
  return {
    page: { width: planWidthPx, height: planHeightPx },
    read: async (region) => readPixels(await files.uriOf(planFileUri), region),
  };
}

export async function runTask(task: Task<unknown>, plan: PlanPixels, host: TaskHost): Promise<void> {
  let sliceEnd = Date.now() + SLICE_MS;
  const betweenSteps: Pause = async (progress) => {
    if (!host.isWanted()) throw new Error('The task is no longer wanted.');
    if (Date.now() < sliceEnd) return;
    host.report(progress);
    await pause();
    sliceEnd = Date.now() + SLICE_MS;
  };
  host.report(0);
  // What started the task is drawn first.
  await pause();
  const action = await task.run(plan, betweenSteps).catch(() => () => task.failure);
  while (host.isWanted() && host.isUserBusy()) await pause(BUSY_POLL_MS);
  if (host.isWanted()) host.finish(action);
  host.report(null);
}
