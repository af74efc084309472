import { createAppError } from '../errors';

import {
  appendAmendment,
  attestSession,
  buildAmendment,
  buildClient,
  buildEndedSession,
  buildFinalisedSession,
  buildPhoto,
  buildSession,
  buildUser,
  CLIENT_ID,
  computeSha256,
  USER_ID,
} from '@test/factories';
import { createJpegBytes } from '@test/fakes/createFakeServices';
import { SIGN_IN_CODE } from '@test/fakes/fakeAccountRoutes';
import { respondWithError } from '@test/fakes/fakeResponses';
import {
  createDevice,
  getSyncState,
  listWriteRequests,
  PUT_SESSION,
  runDuringRequest,
} from '@test/syncScenarios';

const PUT_AMENDMENT = 'PUT /sessions/:id/amendments/:amendmentId';
const PUT_FILE = 'PUT /files/:storageKey';

const photoBytes = createJpegBytes();
const storageKey = computeSha256(photoBytes);
const photos = [buildPhoto({ storageKey })];
const amended = appendAmendment(buildFinalisedSession({ photos }));

function createDeviceWithAmendedSession(options) {
  return createDevice({ sessions: [amended], files: [photoBytes], ...options });
}

function throwNetworkError() {
  throw createAppError('network_unavailable', 'The connection dropped.');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('sends the client, files, session and amendments in that order', async () => {
  const { syncEngine, server } = await createDeviceWithAmendedSession({
    clients: [buildClient({ syncState: 'local' })],
  });

  await syncEngine.syncNow();

  expect(listWriteRequests(server)).toEqual([
    `PUT /clients/${CLIENT_ID}`,
    `PUT /files/${storageKey}`,
    `PUT /sessions/${amended.id}`,
    `PUT /sessions/${amended.id}/amendments/${amended.amendments[0].id}`,
  ]);
});

it.each([PUT_FILE, PUT_SESSION, PUT_AMENDMENT])(
  'replays %s without duplicates when its response is lost',
  async (route) => {
    const device = await createDeviceWithAmendedSession();
    runDuringRequest(device.server, route, throwNetworkError);

    await device.syncEngine.start();
    const stateAfterLoss = await getSyncState(device, amended);
    await jest.advanceTimersByTimeAsync(5_000);

    expect([stateAfterLoss, await getSyncState(device, amended)]).toEqual(['local', 'synced']);
    expect([...device.server.database.sessions.values()]).toMatchObject([
      { amendments: amended.amendments },
    ]);
  },
);

it('ends a previous session on the server before it starts the next', async () => {
  const previous = buildSession({ syncState: 'synced' });
  const { recorder, sessionStore, syncEngine } = await createDevice({ sessions: [previous] });
  await recorder.endSession(previous.id);
  await sessionStore.createSession(buildSession({ startAt: '2020-01-01T00:00:00.000Z' }));

  await syncEngine.syncNow();

  expect(syncEngine.getStatus().items).toEqual([]);
});

it('uploads a photo once across autosaves', async () => {
  const session = buildSession({ photos });
  const { syncEngine, recorder, server } = await createDevice({
    sessions: [session],
    files: [photoBytes],
  });

  await syncEngine.syncNow();
  await recorder.saveNotes(session.id, 'Made lunch');
  await syncEngine.syncNow();

  expect(server.listRequests(PUT_FILE)).toHaveLength(1);
});

describe('a change during the upload', () => {
  it('leaves edited notes queued and sends them next', async () => {
    const session = buildSession();
    const device = await createDevice({ sessions: [session] });
    runDuringRequest(device.server, PUT_SESSION, () =>
      device.recorder.saveNotes(session.id, 'New'),
    );

    await device.syncEngine.start();
    expect(await getSyncState(device, session)).toBe('local');

    await jest.advanceTimersByTimeAsync(1_000);
    expect(device.server.database.sessions.get(session.id).notes).toBe('New');
  });

  it('leaves a new amendment queued', async () => {
    const session = buildFinalisedSession();
    const device = await createDevice({ sessions: [session] });
    runDuringRequest(device.server, PUT_SESSION, () =>
      device.sessionStore.addAmendments(session.id, [buildAmendment(session)]),
    );

    await device.syncEngine.syncNow();

    expect(await getSyncState(device, session)).toBe('local');
  });

  it('leaves an edited client queued', async () => {
    const { clientStore, syncEngine, server } = await createDevice({
      clients: [buildClient({ syncState: 'local' })],
    });
    runDuringRequest(server, 'PUT /clients/:id', () =>
      clientStore.saveClient({ id: CLIENT_ID, name: 'Peggy' }),
    );

    await syncEngine.syncNow();

    expect(await clientStore.getClient(CLIENT_ID)).toMatchObject({
      name: 'Peggy',
      syncState: 'local',
    });
  });
});

describe('what the server reports missing', () => {
  it('sends a file again', async () => {
    const device = await createDeviceWithAmendedSession();
    runDuringRequest(device.server, PUT_FILE, () => device.server.database.files.clear());

    await device.syncEngine.syncNow();

    expect(await getSyncState(device, amended)).toBe('synced');
  });

  it('fails a session whose file exists nowhere', async () => {
    const { syncEngine } = await createDeviceWithAmendedSession({ files: [] });

    await syncEngine.syncNow();

    expect(syncEngine.getStatus().items).toMatchObject([{ syncErrorCode: 'files_missing' }]);
  });

  it('sends a synced session and its files again on Retry', async () => {
    const { syncEngine, server } = await createDeviceWithAmendedSession();
    await syncEngine.syncNow();
    server.database.files.clear();

    await syncEngine.retrySession(amended.id);

    expect(server.database.files.has(storageKey)).toBe(true);
  });

  it("rebuilds a client that exists nowhere from the session's snapshot", async () => {
    const { syncEngine, server } = await createDeviceWithAmendedSession({ clients: [] });

    await syncEngine.syncNow();

    expect(server.database.clients.get(CLIENT_ID)).toMatchObject({
      ...amended.client,
      archived: true,
    });
  });

  it('settles a discard whose client never reached the server', async () => {
    const { syncEngine, server } = await createDevice({
      clients: [],
      sessions: [buildSession({ status: 'discarded' })],
    });

    await syncEngine.syncNow();

    expect([syncEngine.getStatus().unsyncedCount, server.database.clients.size]).toEqual([0, 0]);
  });
});

describe('one record that cannot be sent', () => {
  const later = buildEndedSession({ startAt: '2027-01-11T23:00:00.000Z' });

  it.each([
    [
      'a refused session',
      `PUT /sessions/${amended.id}`,
      respondWithError(422, 'hash_mismatch'),
      'failed',
    ],
    ['a refused file', PUT_FILE, respondWithError(413, 'file_too_large'), 'failed'],
    ['a refused amendment', PUT_AMENDMENT, respondWithError(409, 'amendment_conflict'), 'failed'],
    ['a session that causes a 500', `PUT /sessions/${amended.id}`, { status: 500 }, 'local'],
  ])('lists %s and syncs the others', async (_, route, response, syncState) => {
    const { syncEngine, server } = await createDeviceWithAmendedSession({
      sessions: [amended, later],
    });
    server.stubRoute(route, response);

    await syncEngine.syncNow();

    const { items } = syncEngine.getStatus();
    expect(items).toMatchObject([{ id: amended.id, syncState }]);
    expect(items[0].syncErrorCode).toBe(response.body?.code);
  });

  it('syncs the others when a file keeps timing out', async () => {
    const device = await createDeviceWithAmendedSession({ sessions: [amended, later] });
    device.server.stubRoute(PUT_FILE, throwNetworkError);

    await device.syncEngine.start();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await getSyncState(device, later)).toBe('synced');
  });

  it('syncs the sessions of a refused client', async () => {
    const clients = [buildClient({ syncState: 'local', address: 'Refused' })];
    const { syncEngine, server } = await createDeviceWithAmendedSession({ clients });
    server.stubRoute('PUT /clients/:id', ({ body }, runRoute) =>
      body.address ? respondWithError(422, 'invalid_request') : runRoute(),
    );

    await syncEngine.syncNow();

    expect(syncEngine.getStatus().items).toMatchObject([{ type: 'client', syncState: 'failed' }]);
  });

  it('lists a refused profile change and syncs the sessions', async () => {
    const { syncEngine, authStore, server } = await createDeviceWithAmendedSession();
    server.stubRoute('PATCH /me', respondWithError(422, 'invalid_request'));
    await authStore.updateProfile({ abn: '1' });

    await syncEngine.syncNow();

    expect(syncEngine.getStatus().items).toMatchObject([{ type: 'profile', syncState: 'failed' }]);
  });

  it('does not count an unsigned echo as synced', async () => {
    const session = buildFinalisedSession();
    const { syncEngine, server } = await createDevice({ sessions: [session] });
    const forged = attestSession(session);
    server.stubRoute(PUT_SESSION, {
      body: { ...forged, attestation: { ...forged.attestation, signature: 'AAAA' } },
    });

    await syncEngine.syncNow();

    expect(syncEngine.getStatus().items).toMatchObject([{ syncErrorCode: 'attestation_invalid' }]);
  });
});

describe('a failed session', () => {
  const session = buildEndedSession();

  function changePlan({ server, syncEngine }) {
    server.database.users.set(USER_ID, buildUser({ plan: 'provider' }));
    return syncEngine.syncNow();
  }

  it.each([
    ['Retry', ({ syncEngine }) => syncEngine.retrySession(session.id)],
    ['Retry all', ({ syncEngine }) => syncEngine.retryAll()],
    ['an edit', ({ recorder }) => recorder.saveNotes(session.id, 'Edited')],
    ['signing in', ({ authStore }) => authStore.verifyCode(buildUser().email, SIGN_IN_CODE)],
    ['a plan change', changePlan],
  ])('is queued again by %s', async (_, trigger) => {
    const device = await createDevice({ sessions: [session] });
    const removeStub = device.server.stubRoute(PUT_SESSION, respondWithError(403, 'plan_limit'));
    await device.syncEngine.start();
    removeStub();

    await trigger(device);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await getSyncState(device, session)).toBe('synced');
  });
});
