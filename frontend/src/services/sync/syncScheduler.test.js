import { REQUEST_TIMEOUT_MS } from '../api/createTransport';

import { EDIT_DELAY_MS } from './syncScheduler';

import { buildEndedSession, buildSession } from '@test/factories';
import { respondWithError } from '@test/fakes/fakeResponses';
import { createDevice, getSyncState, PUT_SESSION } from '@test/syncScenarios';

const MINUTE_MS = 60_000;
const RATE_LIMITED = { ...respondWithError(429, 'rate_limited'), headers: { 'retry-after': '90' } };
const session = buildEndedSession();

/** Starts sync against a server that always gives `response`, and records when it is asked. */
async function startFailingSync(response) {
  const device = await createDevice({ sessions: [session] });
  const startMs = Date.now();
  const attemptSeconds = [];
  const removeStub = device.server.stubRoute(PUT_SESSION, () => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    return response;
  });
  await device.syncEngine.start();
  return { ...device, attemptSeconds, removeStub };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['a 500', { status: 500 }],
  ['a 503', { status: 503 }],
  ['a Wi-Fi login page', { status: 200, body: '<html>Sign in</html>' }],
])('retries %s after 5 s, 30 s, 2 min, then every 10 min', async (_, response) => {
  const { attemptSeconds } = await startFailingSync(response);

  await jest.advanceTimersByTimeAsync(25 * MINUTE_MS);

  expect(attemptSeconds).toEqual([0, 5, 35, 155, 755, 1355]);
});

it('does not retry a refusal', async () => {
  const { attemptSeconds } = await startFailingSync(respondWithError(422, 'hash_mismatch'));

  await jest.advanceTimersByTimeAsync(25 * MINUTE_MS);

  expect(attemptSeconds).toEqual([0]);
});

it('follows Retry-After, even when asked to sync sooner', async () => {
  const { attemptSeconds, syncEngine } = await startFailingSync(RATE_LIMITED);

  await syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(attemptSeconds).toEqual([0, 90]);
});

it('keeps to the backoff while the worker edits', async () => {
  const { attemptSeconds, recorder } = await startFailingSync({ status: 503 });

  await recorder.saveNotes(session.id, 'Made lunch');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(attemptSeconds).toEqual([0, 5]);
});

it.each([
  ['reconnecting', ({ network }) => [false, true].forEach(network.setOnline)],
  ['returning to the foreground', ({ appState }) => [false, true].forEach(appState.setForeground)],
])('ends the 10-minute delay on %s', async (_, trigger) => {
  const device = await startFailingSync({ status: 503 });
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  device.removeStub();

  trigger(device.services);
  await jest.advanceTimersByTimeAsync(0);

  expect(await getSyncState(device, session)).toBe('synced');
});

it('retries after a request hangs', async () => {
  const device = await createDevice({ sessions: [session] });
  const removeStub = device.server.stubRoute(PUT_SESSION, () => new Promise(removeStub));

  device.syncEngine.start();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 5_000);

  expect(await getSyncState(device, session)).toBe('synced');
});

it('sends an autosave by itself, with one request', async () => {
  const active = buildSession({ syncState: 'synced' });
  const { syncEngine, recorder, server } = await createDevice({ sessions: [active] });
  await syncEngine.start();
  server.requests.length = 0;

  await recorder.saveNotes(active.id, 'Made lunch');
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);

  expect(server.requests).toMatchObject([{ method: 'PUT', body: { notes: 'Made lunch' } }]);
});

it('sends nothing after it is stopped', async () => {
  const { attemptSeconds, syncEngine } = await startFailingSync({ status: 503 });

  syncEngine.stop();
  await jest.advanceTimersByTimeAsync(25 * MINUTE_MS);

  expect(attemptSeconds).toEqual([0]);
});

it('reports why it failed and when it will retry', async () => {
  const { syncEngine } = await startFailingSync({ status: 503 });

  expect(syncEngine.getStatus()).toMatchObject({
    errorCode: 'server_unavailable',
    nextRetryAt: new Date(Date.now() + 5_000).toISOString(),
    unsyncedCount: 1,
  });
});
