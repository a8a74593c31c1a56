export type History<Step> = { past: Step[]; present: Step; future: Step[] };

// Enough to undo the largest boundary, tap by tap.
const MOST_STEPS = 1000;

export function startHistory<Step>(present: Step): History<Step> {
  return { past: [], present, future: [] };
}

export function record<Step>({ past, present }: History<Step>, step: Step): History<Step> {
  return { past: [...past.slice(1 - MOST_STEPS), present], present: step, future: [] };
}

/** Takes the place of the present step. */
export function amend<Step>({ past }: History<Step>, step: Step): History<Step> {
  return { past, present: step, future: [] };
}

export function undo<Step>(history: History<Step>): History<Step> {
  const { past, present, future } = history;
  return past.length
    ? { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] }
    : history;
}

export function redo<Step>(history: History<Step>): History<Step> {
  const { past, present, future } = history;
  return future.length ? { past: [...past, present], present: future[0], future: future.slice(1) } : history;
}
