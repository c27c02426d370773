export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in order. A failed job does not stop the next. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Calls made before a run starts share it. A call made during a run gets a fresh one after it. */
export function coalesce(job: () => Promise<void>): () => Promise<void> {
  const enqueue = createQueue();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = undefined;
      return job();
    }));
}
