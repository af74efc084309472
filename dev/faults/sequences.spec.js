import { expect } from '@playwright/test';
import fc from 'fast-check';

import { ACTIONS, finaliseSession, isOwnOpenSession, listSessions } from './actions';
import { expectNothingLost } from './assertions';
import { createDevice } from './device';
import { FAULT_NAMES } from './faultyNetwork';
import { createProAccount, test } from './fixtures';
import { createLedger } from './ledger';

const SEQUENCES_PER_SEED = 10;
const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? 1);
const ACTION_WEIGHTS = {
  sync: 10,
  start: 6,
  addPhoto: 4,
  appendNotes: 4,
  finalise: 3,
  amend: 3,
  continueFromOtherDevice: 3,
  discardFromOtherDevice: 3,
};

function chooseByWeight(values, weights) {
  return fc.oneof(
    ...values.map((value) => ({ arbitrary: fc.constant(value), weight: weights[value] ?? 1 })),
  );
}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: chooseByWeight(Object.keys(ACTIONS), ACTION_WEIGHTS),
  choice: fc.nat(11),
  // One for each of the next requests.
  faults: fc.array(chooseByWeight(['none', ...FAULT_NAMES], { none: 20 }), { maxLength: 8 }),
  killAfterWriteCount: fc.oneof(
    { arbitrary: fc.constant(Infinity), weight: 6 },
    { arbitrary: fc.nat(6), weight: 1 },
    { arbitrary: fc.nat(30), weight: 1 },
  ),
});

function runStep({ devices, ledger }, { deviceIndex, action, killAfterWriteCount, ...options }) {
  const device = devices[deviceIndex];
  const context = { device, ledger, ...options };
  return device.runAction(() => ACTIONS[action](context), killAfterWriteCount);
}

/** The faults stop, and each device finalises its open sessions. Nobody presses Retry. */
async function finishSequence({ devices, ledger }) {
  const [first, second] = devices;
  const syncDevice = (device) => ACTIONS.sync({ device, faults: [] });
  for (const device of devices) await syncDevice(device);
  for (const { app, network } of devices) {
    await network.deliverDeferredRequests();
    const sessions = (await listSessions(app)).filter((session) => isOwnOpenSession(session, app));
    for (const session of sessions) await finaliseSession(session, { ...app, ledger });
  }
  for (const device of [first, second, first]) await syncDevice(device);
}

async function runSequence(stack, steps) {
  const account = await createProAccount(stack);
  const devices = [await createDevice(stack, account), await createDevice(stack, account)];
  const scenario = { account, devices, ledger: createLedger() };

  for (const step of steps) await runStep(scenario, step);
  await finishSequence(scenario);

  await expectNothingLost(scenario);
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`two devices lose nothing through faults and kills, seed ${seed}`, async ({ stack }) => {
    const sequenceArbitrary = fc.array(stepArbitrary, {
      minLength: 20,
      maxLength: 100,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, (steps) => runSequence(stack, steps)),
      {
        seed,
        numRuns: SEQUENCES_PER_SEED,
        unbiased: true,
        includeErrorInReport: true,
        endOnFailure: true,
      },
    );

    // A device would retry a 500, so only the log shows one.
    expect(stack.readLog()).not.toContain('Exception in ASGI application');
  });
}
