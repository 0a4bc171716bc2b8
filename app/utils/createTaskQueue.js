/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();
  return function runInQueue(task) {
    const result = previousTask.then(task);
    // The caller receives a rejection through `result`; the next task must still run.
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
