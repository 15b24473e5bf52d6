export type RunExclusively = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A rejection stops no later task. */
export function createTaskQueue(): RunExclusively {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
