type EnqueueTask = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Tasks with the same key run one at a time, in call order, also after one has failed. */
export function createKeyedQueue(): EnqueueTask {
  const lastTasks = new Map<string, Promise<unknown>>();

  return (key, task) => {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task);
    lastTasks.set(key, Promise.allSettled([result]));
    return result;
  };
}
