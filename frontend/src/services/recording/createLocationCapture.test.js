import { canRetryLocation, getLocationStatus } from '@/domain/locationStatus';
import { MINUTE_MS } from '@/domain/time';
import { buildSession, CLIENT_ID } from '@test/factories';
import { openRecordingAccount } from '@test/recording';
import { createDeferred, flushBackgroundWork, installFakeClock } from '@test/timing';

const NOW = '2027-01-12T00:00:00.000Z';
const NOW_MS = Date.parse(NOW);

function buildFix(overrides) {
  const position = { lat: -33.8830004, lng: 151.1569996, accuracyM: 7.2 };
  return {
    ...position,
    timestampMs: Date.now(),
    isMocked: false,
    isApproximate: false,
    ...overrides,
  };
}

function resolveWithFix(overrides) {
  return async () => buildFix(overrides);
}

function rejectWithCode(code) {
  return () => Promise.reject(Object.assign(new Error(code), { code }));
}

/** Starts a session on a device whose location adapter has the given methods. */
async function startWithLocation(locationOverrides) {
  const { recorder, sessionStore, services } = await openRecordingAccount();
  Object.assign(services.location, locationOverrides);
  const { id } = await recorder.startSession({ clientId: CLIENT_ID, serviceType: 'Meals' });

  async function readSession() {
    await flushBackgroundWork();
    return sessionStore.getSession(id);
  }

  async function readStatus() {
    const session = await readSession();
    return getLocationStatus(session, 'start', recorder.getLocationAttempt(id, 'start'));
  }

  await flushBackgroundWork();
  return { id, recorder, location: services.location, readSession, readStatus };
}

beforeEach(() => installFakeClock(NOW));
afterEach(() => jest.useRealTimers());

it('stores rounded coordinates and the time of the fix', async () => {
  const { readSession } = await startWithLocation({
    getCurrentFix: resolveWithFix({ timestampMs: NOW_MS - 2000 }),
  });

  expect(await readSession()).toMatchObject({
    startLat: -33.883,
    startLng: 151.157,
    startAccuracyM: 8,
    startFixAt: '2027-01-11T23:59:58.000Z',
  });
});

it.each([
  ['accurate', 20, { getCurrentFix: resolveWithFix({ accuracyM: 100 }) }],
  ['inaccurate', 10, { getCurrentFix: resolveWithFix({ accuracyM: 100.1 }) }],
  ['approximate', 10, { getCurrentFix: resolveWithFix({ accuracyM: 2000, isApproximate: true }) }],
  ['unknown_accuracy', 10, { getCurrentFix: resolveWithFix({ accuracyM: null }) }],
  ['mocked', 0, { getCurrentFix: resolveWithFix({ isMocked: true }) }],
  ['timeout', 0, { getCurrentFix: resolveWithFix({ timestampMs: NOW_MS - 60_001 }) }],
  ['denied', 0, { requestPermission: async () => false }],
  ['services_off', 0, { getCurrentFix: rejectWithCode('services_off') }],
  ['unavailable', 0, { getCurrentFix: rejectWithCode('E_UNEXPECTED') }],
  ['locating', 0, { getCurrentFix: () => createDeferred().promise }],
])('runs with the status %s and %d points', async (status, proofScore, location) => {
  const { readSession, readStatus } = await startWithLocation(location);

  expect(await readStatus()).toBe(status);
  expect(await readSession()).toMatchObject({ status: 'active', proofScore });
});

it('times out after 15 seconds', async () => {
  const { readStatus } = await startWithLocation({ getCurrentFix: () => createDeferred().promise });

  jest.advanceTimersByTime(14_999);
  expect(await readStatus()).toBe('locating');
  jest.advanceTimersByTime(1);
  expect(await readStatus()).toBe('timeout');
});

it.each([
  [1, 'accurate'],
  [30, 'unavailable'],
])('after %d minutes on the permission prompt, reports %s', async (minutes, expectedStatus) => {
  const permission = createDeferred();
  const { readStatus } = await startWithLocation({ requestPermission: () => permission.promise });

  jest.advanceTimersByTime(minutes * MINUTE_MS);
  permission.resolve(true);

  expect(await readStatus()).toBe(expectedStatus);
});

it('replaces the error when a retry gets a fix', async () => {
  const { id, recorder, location, readSession } = await startWithLocation({
    getCurrentFix: rejectWithCode('services_off'),
  });
  location.getCurrentFix = resolveWithFix();
  jest.advanceTimersByTime(2 * MINUTE_MS);

  await recorder.captureLocation(id, 'start');

  expect(await readSession()).toMatchObject({
    startAt: NOW,
    startFixAt: '2027-01-12T00:02:00.000Z',
  });
  expect(await readSession()).not.toHaveProperty('startLocationError');
});

it.each([
  [
    'takes a better fix',
    { accuracyM: 500 },
    resolveWithFix({ accuracyM: 9 }),
    { startAccuracyM: 9 },
  ],
  [
    'ignores a worse fix',
    { accuracyM: 500 },
    resolveWithFix({ accuracyM: 900 }),
    { startAccuracyM: 500 },
  ],
  [
    'keeps the fix on failure',
    { accuracyM: 500 },
    rejectWithCode('denied'),
    { startAccuracyM: 500 },
  ],
  [
    'keeps a mocked fix',
    { isMocked: true },
    resolveWithFix({ accuracyM: 1 }),
    { startMocked: true },
  ],
])('a retry %s', async (_name, firstFix, getSecondFix, expected) => {
  const { id, recorder, location, readSession } = await startWithLocation({
    getCurrentFix: resolveWithFix(firstFix),
  });
  location.getCurrentFix = getSecondFix;

  await recorder.captureLocation(id, 'start');

  expect(await readSession()).toMatchObject(expected);
});

it('offers a retry for five minutes', async () => {
  const { readSession } = await startWithLocation({ requestPermission: async () => false });

  const session = await readSession();

  expect(canRetryLocation(session, 'start', NOW_MS + 5 * MINUTE_MS)).toBe(true);
  expect(canRetryLocation(session, 'start', NOW_MS + 5 * MINUTE_MS + 1)).toBe(false);
});

it('notifies subscribers when an attempt begins and when it ends', async () => {
  const { id, recorder } = await startWithLocation({ requestPermission: async () => false });
  const attempts = [];
  recorder.subscribe(() => attempts.push(recorder.getLocationAttempt(id, 'start')));

  await Promise.all([recorder.captureLocation(id, 'start'), recorder.captureLocation(id, 'start')]);

  expect(attempts).toEqual(['locating', 'idle']);
});

it('captures the end fix after ending', async () => {
  const { id, recorder, readSession } = await startWithLocation();

  await recorder.endSession(id);

  expect(await readSession()).toMatchObject({ endLat: -33.883, proofScore: 35 });
});

it('drops a fix that arrives after finalising', async () => {
  const { id, recorder, location, readSession } = await startWithLocation();
  const lateFix = createDeferred();
  location.getCurrentFix = () => lateFix.promise;
  await recorder.endSession(id);
  const finalised = await recorder.finaliseSession(id);

  lateFix.resolve(buildFix());

  expect(await readSession()).toEqual({ ...finalised, endLocationError: 'unavailable' });
});

it('takes no end fix for a session that is ended long after the cap', async () => {
  const session = buildSession({ startAt: '2027-01-09T00:00:00.000Z' });
  const { recorder, sessionStore } = await openRecordingAccount(session);

  await recorder.endSession(session.id);
  await flushBackgroundWork();

  expect(await sessionStore.getSession(session.id)).toMatchObject({
    endLocationError: 'unavailable',
    proofScore: 20,
  });
});
