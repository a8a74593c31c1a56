/** Part of an edge, as fractions of its length. */
export type Span = { t0: number; t1: number };

/** The parts of an edge that none of these covers, in order. */
export function freeSpans(taken: Span[]): Span[] {
  const free: Span[] = [];
  let freeFrom = 0;
  for (const { t0, t1 } of [...[...taken].sort((a, b) => a.t0 - b.t0), { t0: 1, t1: 1 }]) {
    if (t0 > freeFrom) free.push({ t0: freeFrom, t1: t0 });
    freeFrom = Math.max(freeFrom, t1);
  }
  return free;
}
