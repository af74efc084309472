/** Returns `runExclusive(task)`, which runs tasks one at a time in call order. Not reentrant. */
export function createLock() {
  let lastTask = Promise.resolve();

  return function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
