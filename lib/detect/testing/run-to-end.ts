/** A generator's result, for callers with no screen to keep answering. */
export function runToEnd<Result>(stages: Generator<unknown, Result>): Result {
  for (;;) {
    const step = stages.next();
    if (step.done) return step.value;
  }
}
