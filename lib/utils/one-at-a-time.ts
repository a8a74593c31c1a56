type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** A queue: each job starts when the one before it has ended, however that ended. */
export function oneAtATime(): Queue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  };
}
