export type TaskQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The caller handles a rejection; the queue only waits for it.
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Returns a function that runs `task`, never concurrently. Calls made during a
 * run share one further run, which therefore sees the latest state.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createTaskQueue();
  let pendingRun: Promise<void> | null = null;
  return () => {
    pendingRun ??= enqueue(() => {
      pendingRun = null;
      return task();
    });
    return pendingRun;
  };
}
