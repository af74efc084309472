/** Fakes the clock and timers, leaving `flushBackgroundWork` usable. */
export function installFakeClock(instant) {
  jest.useFakeTimers({ now: new Date(instant), doNotFake: ['setImmediate', 'nextTick'] });
}

/** Lets the work that an action left running on the in-memory fakes finish. */
export function flushBackgroundWork() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}
