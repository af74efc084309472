import { buildRefusal, createContractClient, expect, test } from './fixtures';

import { buildSession } from '@test/factories';

const DELAY_MS = 200;
// Node's timers can fire up to a millisecond early.
const TIMER_TOLERANCE_MS = 2;

function setFault(server, fault) {
  return createContractClient(server).put('/fault', fault);
}

test.afterEach(({ server }) => setFault(server, {}));

test('a fault delays the response', async ({ server, account }) => {
  await setFault(server, { delayMs: DELAY_MS });
  const startMs = performance.now();

  await account.pullSessions();

  expect(performance.now() - startMs).toBeGreaterThan(DELAY_MS - TIMER_TOLERANCE_MS);
});

for (const status of [403, 503]) {
  test(`a fault responds with its status ${status}`, async ({ server, account }) => {
    await setFault(server, { status });

    expect(await account.api.get('/sessions')).toMatchObject(
      buildRefusal(status, 'injected_fault'),
    );
  });
}

test('a rate limit fault says when to retry', async ({ server, account }) => {
  await setFault(server, { status: 429 });

  const { data, headers } = await account.api.get('/sessions');

  expect([data.code, headers['retry-after']]).toEqual(['rate_limited', '30']);
});

test('a failed upload stores nothing', async ({ server, account }) => {
  await setFault(server, { status: 503 });
  await account.putSession(buildSession(account.ids));

  await setFault(server, {});

  expect((await account.pullSessions()).items).toEqual([]);
});

test('a fault with a success status is refused', async ({ server }) => {
  expect(await setFault(server, { status: 200 })).toMatchObject(
    buildRefusal(422, 'invalid_request'),
  );
});
