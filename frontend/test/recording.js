import { buildClient } from './factories';
import { createSignedInAccount } from './fakes/createSignedInServices';

/** A signed-in account that holds the default client and `sessions`. */
export function openRecordingAccount(...sessions) {
  return createSignedInAccount({ clients: [buildClient()], sessions });
}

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
