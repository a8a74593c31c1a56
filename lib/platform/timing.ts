/** With no time given, it only lets the screen draw and answer. */
export const pause = (ms = 0): Promise<void> => new Promise((resume) => setTimeout(resume, ms));

/** For a native call that may never answer. */
export function withinTime<Result>(work: Promise<Result>, ms: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer in ${ms} ms.`)), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

type FrameTask = { run(task: () => void): void; cancel(): void };

/** Runs only the latest task, at the next frame, so that a slow phone skips moves instead of queueing them. */
export function oncePerFrame(): FrameTask {
  let latest: (() => void) | null = null;
  const runLatest = (): void => {
    const task = latest;
    latest = null;
    task?.();
  };
  return {
    run(task) {
      if (!latest) requestAnimationFrame(runLatest);
      latest = task;
    },
    cancel() {
      latest = null;
    },
  };
}
