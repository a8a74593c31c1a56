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
