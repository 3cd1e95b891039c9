export type SerialExecutor = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs each task after the previous one has settled. */
export function createSerialExecutor(): SerialExecutor {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
