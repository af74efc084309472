import { createAccountStorage } from '../storage/jsonStorage';

import { createSessionStore } from './sessionStore';

import {
  buildAmendment,
  buildEndedSession,
  buildFinalisedSession,
  buildSession,
  CLIENT_ID,
  USER_ID,
} from '@test/factories';
import { createFakeKeyValueStore } from '@test/fakes/fakeStorage';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

function openStore(keyValueStore, userId = USER_ID) {
  return createSessionStore(createAccountStorage(keyValueStore, userId));
}

async function createStoreWith(...sessions) {
  const keyValueStore = createFakeKeyValueStore();
  const store = openStore(keyValueStore);
  for (const session of sessions) await store.createSession(session);
  return { store, keyValueStore };
}

function buildSessionOn(date, overrides) {
  return buildFinalisedSession({ startAt: `${date}T01:00:00.000Z`, ...overrides });
}

const getIds = (records) => records.map(({ id }) => id);
const setNotes = (notes) => (session) => ({ ...session, notes });

describe('writing', () => {
  it('queues an edit under the next revision', async () => {
    const session = buildSession();
    const { store } = await createStoreWith(session);

    const edited = await store.updateSession(session.id, setNotes('Made lunch'));

    expect(edited).toMatchObject({ notes: 'Made lunch', revision: 2, syncState: 'local' });
  });

  it('applies concurrent edits one after another', async () => {
    const session = buildSession();
    const { store } = await createStoreWith(session);
    const appendText = (text) => async (stored) => ({ ...stored, notes: stored.notes + text });

    await Promise.all(
      ['a', 'b', 'c'].map((text) => store.updateSession(session.id, appendText(text))),
    );

    expect((await store.getSession(session.id)).notes).toBe('abc');
  });

  it('starts only one of two simultaneous sessions', async () => {
    const { store } = await createStoreWith();

    const [, second] = await Promise.allSettled([
      store.createSession(buildSession()),
      store.createSession(buildSession()),
    ]);

    expect(second.reason.code).toBe('active_session_exists');
  });

  it.each([
    ['session_locked', buildFinalisedSession()],
    ['session_discarded', buildSession({ status: 'discarded' })],
  ])('refuses a late edit with %s', async (code, session) => {
    const { store } = await createStoreWith(session);

    await expect(store.updateSession(session.id, setNotes('Late'))).rejects.toMatchObject({ code });
  });

  it('refuses to create a session over a stored one', async () => {
    const session = buildFinalisedSession();
    const { store } = await createStoreWith(session);

    await expect(store.createSession(session)).rejects.toMatchObject({ code: 'session_exists' });
  });

  it('refuses to amend an open session', async () => {
    const session = buildEndedSession();
    const { store } = await createStoreWith(session);

    await expect(store.addAmendments(session.id, [{ id: 'amendment' }])).rejects.toMatchObject({
      code: 'session_not_finalised',
    });
  });

  it('reports a full disk and keeps the stored notes', async () => {
    const session = buildSession({ notes: 'Saved' });
    const { store, keyValueStore } = await createStoreWith(session);
    keyValueStore.failWritesAfter(0);

    await expect(store.updateSession(session.id, setNotes('New'))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(await store.listOpenSessions()).toMatchObject([{ notes: 'Saved' }]);
  });

  it('autosaves with a single write', async () => {
    const session = buildSession();
    const { store, keyValueStore } = await createStoreWith(session);
    keyValueStore.failWritesAfter(1);

    await store.updateSession(session.id, setNotes('Made lunch'));

    expect((await store.getSession(session.id)).notes).toBe('Made lunch');
  });

  it("keeps every value far below Android's limit with 100 amendments of full notes", async () => {
    const notes = '😀'.repeat(10_000);
    const session = buildFinalisedSession({ notes });
    const amendments = Array.from({ length: 100 }, () =>
      buildAmendment(session, { newValue: notes }),
    );

    const { keyValueStore } = await createStoreWith({ ...session, amendments });

    const sizes = [...keyValueStore.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES / 10);
  });
});

describe('reading', () => {
  it("shows none of another account's sessions", async () => {
    const { keyValueStore } = await createStoreWith(buildSession());

    expect(await openStore(keyValueStore, 'other-user').listSummaries()).toEqual([]);
  });

  it.each([
    [{ fromDate: '2027-01-01', toDate: '2027-01-31' }, ['2027-01-31', '2027-01-01']],
    [{ fromDate: '2027-01-31' }, ['2027-02-01', '2027-01-31']],
    [{ toDate: '2026-12-31' }, ['2026-12-31']],
    [{ fromDate: '2020-01-01', toDate: '2027-01-01' }, ['2027-01-01', '2026-12-31']],
    [{ fromDate: '2027-02-01', toDate: '2027-01-01' }, []],
  ])('lists %j newest first', async (range, expectedDates) => {
    const dates = ['2027-01-31', '2026-12-31', '2027-02-01', '2027-01-01'];
    const { keyValueStore } = await createStoreWith(...dates.map((date) => buildSessionOn(date)));

    const summaries = await openStore(keyValueStore).listSummaries(range);

    expect(summaries.map(({ localDate }) => localDate)).toEqual(expectedDates);
  });

  it("reads a week without touching other dates' keys", async () => {
    const { keyValueStore } = await createStoreWith(
      buildSessionOn('2026-06-01'),
      buildSessionOn('2027-01-12'),
    );
    const getAllKeys = jest.spyOn(keyValueStore, 'getAllKeys');
    const multiGet = jest.spyOn(keyValueStore, 'multiGet');

    await openStore(keyValueStore).listSummaries({ fromDate: '2027-01-11', toDate: '2027-01-17' });

    expect(getAllKeys).not.toHaveBeenCalled();
    expect(multiGet.mock.calls.flat(2)).toHaveLength(7);
  });

  it('moves a session to its amended date', async () => {
    const session = buildSessionOn('2027-01-12');
    const { store } = await createStoreWith(session);
    const newValue = '2027-01-11T23:00:00.000+11:00';

    await store.addAmendments(session.id, [
      buildAmendment(session, { field: 'startAt', newValue }),
    ]);

    expect(await store.listSummaries()).toMatchObject([{ localDate: '2027-01-11' }]);
  });

  it('neither lists nor counts a discarded session', async () => {
    const session = buildSession();
    const { store } = await createStoreWith(session);

    await store.updateSession(session.id, (stored) => ({ ...stored, status: 'discarded' }));

    expect([await store.listSummaries(), await store.getSessionCount()]).toEqual([[], 0]);
  });

  it('follows the hash chain when the clock has moved backwards', async () => {
    const first = buildFinalisedSession({ finalisedAt: '2027-02-01T00:00:00.000Z' });
    const second = buildFinalisedSession({ prevHash: first.contentHash });
    const { store } = await createStoreWith(first, second);

    expect(await store.getLastContentHash()).toBe(second.contentHash);
  });

  it("falls back to a client's earlier session when the latest is voided", async () => {
    const [earlier, latest] = [buildSessionOn('2027-01-05'), buildSessionOn('2027-01-12')];
    const { store } = await createStoreWith(earlier, latest);

    await store.addAmendments(latest.id, [
      buildAmendment(latest, { field: 'void', newValue: 'true' }),
    ]);

    expect((await store.getLatestByClientId())[CLIENT_ID].id).toBe(earlier.id);
  });
});

describe('searching', () => {
  const nguyen = buildFinalisedSession({ client: { name: 'Nguyễn Văn An', fundingType: 'ndis' } });
  const oconnell = buildFinalisedSession({ notes: 'Dr O’Connell changed the medication.' });

  it.each([
    ['nguyen', [nguyen]],
    ["o'connell", [oconnell]],
    ['margaret MEDIC', [oconnell]],
    ['swimming', []],
  ])('finds the sessions that match "%s"', async (query, expectedSessions) => {
    const { store } = await createStoreWith(nguyen, oconnell);

    expect(getIds(await store.listSummaries({ query }))).toEqual(getIds(expectedSessions));
  });

  it.each(['peggy', 'margaret', 'peggy medication'])(
    'finds the session of a renamed client by "%s"',
    async (query) => {
      const { store } = await createStoreWith(oconnell);

      const { summaries } = await store.getSummaryPage({
        query,
        clientNameById: { [CLIENT_ID]: 'Péggy Wilson' },
      });

      expect(getIds(summaries)).toEqual([oconnell.id]);
    },
  );

  it('finds notes amended after the index was loaded', async () => {
    const { store } = await createStoreWith(nguyen, oconnell);
    await store.loadSearchIndex();

    await store.addAmendments(nguyen.id, [buildAmendment(nguyen, { newValue: 'Went swimming.' })]);

    expect(getIds(await store.listSummaries({ query: 'swim' }))).toEqual([nguyen.id]);
  });
});
