/**
 * Returns a function that runs `task` after the current run, if any. Calls made during one run
 * share the next. `task` must not reject.
 */
export function serializeCalls(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunWaiting = false;
  return () => {
    if (isRunWaiting) return latestRun;
    isRunWaiting = true;
    latestRun = latestRun.then(() => {
      isRunWaiting = false;
      return task();
    });
    return latestRun;
  };
}
