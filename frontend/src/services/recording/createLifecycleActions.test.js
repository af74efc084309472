import { serialiseEvidenceRecord } from '@/domain/evidenceRecord';
import { listFlags } from '@/domain/flags';
import {
  buildEndedSession,
  buildFinalisedSession,
  buildPhoto,
  buildSession,
  CLIENT_ID,
  computeSha256,
  DEVICE_ID,
} from '@test/factories';
import { openSignedInAccount } from '@test/fakes/createSignedInServices';
import { openRecordingAccount } from '@test/recording';
import { flushBackgroundWork, installFakeClock } from '@test/timing';

const NOW = '2027-01-12T00:01:00.000Z';
const OTHER_DEVICE_ID = '44444444-4444-4444-8444-444444444444';
const START_REQUEST = { clientId: CLIENT_ID, serviceType: 'Meals' };

beforeEach(() => installFakeClock(NOW));
afterEach(() => jest.useRealTimers());

describe('startSession', () => {
  it('saves an active session that survives a restart', async () => {
    const { recorder, services } = await openRecordingAccount();

    await recorder.startSession({ ...START_REQUEST, visitingWorkerName: ' Tom\0 Baker ' });
    await flushBackgroundWork();

    const { sessionStore } = await openSignedInAccount(services);
    expect(await sessionStore.listOpenSessions()).toMatchObject([
      {
        status: 'active',
        startAt: NOW,
        client: { name: 'Margaret Wilson' },
        worker: { name: 'Priya Sharma' },
        visitingWorkerName: 'Tom Baker',
      },
    ]);
  });

  it('starts one session on a double tap', async () => {
    const { recorder } = await openRecordingAccount();

    const results = await Promise.allSettled([
      recorder.startSession(START_REQUEST),
      recorder.startSession(START_REQUEST),
    ]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'active_session_exists' } },
    ]);
  });

  it.each([
    ['client_not_found', { clientId: 'unknown' }],
    ['service_type_required', { serviceType: ' ' }],
    ['text_too_long', { serviceType: 's'.repeat(81) }],
  ])('refuses with %s', async (code, overrides) => {
    const { recorder } = await openRecordingAccount();

    await expect(recorder.startSession({ ...START_REQUEST, ...overrides })).rejects.toMatchObject({
      code,
    });
  });
});

describe('saveNotes', () => {
  const session = buildSession();

  it('accepts 10,000 code points and rescores', async () => {
    const { recorder } = await openRecordingAccount(session);

    expect(await recorder.saveNotes(session.id, '😀'.repeat(10_000))).toMatchObject({
      proofScore: 40,
    });
  });

  it('does not write unchanged notes', async () => {
    const { recorder } = await openRecordingAccount(session);

    expect(await recorder.saveNotes(session.id, '')).toMatchObject({ revision: session.revision });
  });

  it('reports a full disk', async () => {
    const { recorder, services } = await openRecordingAccount(session);
    services.keyValueStore.failWritesAfter(0);

    await expect(recorder.saveNotes(session.id, 'Lunch')).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });

  it.each([
    ['text_too_long', session, 'n'.repeat(10_001)],
    ['session_locked', buildFinalisedSession(), 'Late autosave'],
    ['wrong_device', buildSession({ deviceId: OTHER_DEVICE_ID }), 'Lunch'],
  ])('refuses with %s', async (code, storedSession, notes) => {
    const { recorder } = await openRecordingAccount(storedSession);

    await expect(recorder.saveNotes(storedSession.id, notes)).rejects.toMatchObject({ code });
  });
});

describe('endSession', () => {
  const session = buildSession({ updatedAt: '2027-01-11T23:00:00.000Z' });

  it.each([
    ['normally', NOW, NOW, []],
    ['after a small clock correction', '2027-01-11T22:59:50.000Z', '2027-01-11T22:59:50.000Z', []],
    [
      'before the last edit',
      '2027-01-11T22:30:00.000Z',
      '2027-01-11T22:30:00.000Z',
      ['clock_moved_back'],
    ],
    ['before its start', '2027-01-11T21:00:00.000Z', session.startAt, ['clock_moved_back']],
    [
      'after three days',
      '2027-01-14T22:00:00.000Z',
      '2027-01-12T22:00:00.000Z',
      ['duration_capped'],
    ],
  ])('ends a session %s, ready to finalise', async (_name, now, expectedEndAt, expectedFlags) => {
    const { recorder } = await openRecordingAccount(session);
    jest.setSystemTime(new Date(now));

    await recorder.endSession(session.id);
    const finalised = await recorder.finaliseSession(session.id);

    expect(finalised.endAt).toBe(expectedEndAt);
    expect(listFlags(finalised)).toEqual(expectedFlags);
  });

  it('keeps the first end time when called again', async () => {
    const ended = buildEndedSession();
    const { recorder } = await openRecordingAccount(ended);

    expect(await recorder.endSession(ended.id)).toMatchObject({ endAt: ended.endAt });
  });
});

describe('finaliseSession', () => {
  const session = buildEndedSession();

  it('stores the hash of the salted evidence record', async () => {
    const { recorder, sessionStore } = await openRecordingAccount(session);

    await recorder.finaliseSession(session.id);

    const stored = await sessionStore.getSession(session.id);
    expect(stored).toMatchObject({
      status: 'finalised',
      finalisedAt: NOW,
      salt: expect.stringMatching(/^[0-9a-f]{32}$/),
      contentHash: computeSha256(serialiseEvidenceRecord(stored)),
    });
  });

  it('snapshots the client as it is at that moment', async () => {
    const { recorder, clientStore } = await openRecordingAccount(session);
    await clientStore.saveClient({ id: CLIENT_ID, name: 'Margaret Hill', address: '1 High St' });

    const { client } = await recorder.finaliseSession(session.id);

    expect(client).toEqual({ name: 'Margaret Hill', fundingType: 'hcp' });
  });

  it('keeps the starting snapshot of a client that is gone', async () => {
    const orphan = buildEndedSession({ clientId: 'deleted' });
    const { recorder } = await openRecordingAccount(orphan);

    expect(await recorder.finaliseSession(orphan.id)).toMatchObject({ client: orphan.client });
  });

  it('chains concurrent finalisations one after another', async () => {
    const sessions = [buildEndedSession(), buildEndedSession(), buildEndedSession()];
    const { recorder } = await openRecordingAccount(...sessions);

    const results = await Promise.all(sessions.map(({ id }) => recorder.finaliseSession(id)));

    expect(results.map(({ prevHash }) => prevHash)).toEqual([
      undefined,
      results[0].contentHash,
      results[1].contentHash,
    ]);
  });

  it('refuses a session that is still active', async () => {
    const active = buildSession();
    const { recorder } = await openRecordingAccount(active);

    await expect(recorder.finaliseSession(active.id)).rejects.toMatchObject({
      code: 'session_not_ended',
    });
  });

  it('stores an earlier finish time as an amendment of the original', async () => {
    const { recorder, sessionStore } = await openRecordingAccount(session);
    const finishedAt = '2027-01-12T10:00:00.000+11:00';

    await recorder.finaliseSession(session.id, { finishedAt, reason: 'Forgot to end' });

    expect(await sessionStore.getSession(session.id)).toMatchObject({
      endAt: session.endAt,
      amendments: [{ field: 'endAt', newValue: finishedAt, reason: 'Forgot to end' }],
    });
  });

  it('adds no amendment for a finish time that equals the recorded one', async () => {
    const { recorder } = await openRecordingAccount(session);
    const correction = { finishedAt: '2027-01-12T11:00:00.000+11:00', reason: 'Forgot to end' };

    expect(await recorder.finaliseSession(session.id, correction)).toMatchObject({
      status: 'finalised',
      amendments: [],
    });
  });

  it('leaves the session open when the finish time is refused', async () => {
    const { recorder, sessionStore } = await openRecordingAccount(session);
    const correction = { finishedAt: '2027-01-12T08:00:00.000+11:00', reason: 'Forgot to end' };

    await expect(recorder.finaliseSession(session.id, correction)).rejects.toMatchObject({
      code: 'end_before_start',
    });

    expect(await sessionStore.getSession(session.id)).toMatchObject({ status: 'ended' });
  });
});

describe('a session from another device', () => {
  const session = buildSession({
    deviceId: OTHER_DEVICE_ID,
    notes: 'Lunch',
    photos: [buildPhoto()],
  });

  it('is discarded without its notes, evidence or coordinates', async () => {
    const { recorder } = await openRecordingAccount(session);

    const tombstone = await recorder.discardSession(session.id);

    expect(tombstone).toMatchObject({ status: 'discarded', notes: '', photos: [] });
    expect(tombstone).not.toHaveProperty('startLat');
  });

  it('continues as a copy that replaces the original', async () => {
    const { recorder, sessionStore } = await openRecordingAccount(session);

    const copy = await recorder.continueOnThisDevice(session.id);

    expect(await sessionStore.getSession(session.id)).toMatchObject({ status: 'discarded' });
    expect(await sessionStore.listOpenSessions()).toMatchObject([
      {
        id: copy.id,
        deviceId: DEVICE_ID,
        startAt: session.startAt,
        notes: 'Lunch',
        photos: [{ storageKey: session.photos[0].storageKey }],
      },
    ]);
  });
});
