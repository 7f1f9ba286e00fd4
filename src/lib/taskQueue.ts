export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time in call order. A rejection does not affect later tasks. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
