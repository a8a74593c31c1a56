import type { Pause } from '@/types/pixels';

/** Long work that yields every few milliseconds, so that the screen can answer. */
export type Steps<Result> = Generator<void, Result>;
export type RunSteps = <Result>(steps: Steps<Result>) => Promise<Result>;

/** Runs work with a pause before each step. How many there will be is not known, so progress nears 1 after about `usual`. */
export function pacedBy(pause: Pause, usual: number): RunSteps {
  let taken = 0;
  return async (steps) => {
    for (;;) {
      await pause(1 - Math.exp((-2 * taken++) / usual));
      const step = steps.next();
      if (step.done) return step.value;
    }
  };
}
