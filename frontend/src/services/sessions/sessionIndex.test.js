import { createAccountStorage } from '../storage/jsonStorage';

import { createSessionStore } from './sessionStore';

import {
  attestSession,
  buildAmendment,
  buildEndedSession,
  buildFinalisedSession,
  buildPhoto,
  buildSession,
  CLIENT_ID,
  USER_ID,
} from '@test/factories';
import { createFakeKeyValueStore } from '@test/fakes/fakeStorage';

const finalised = attestSession(buildFinalisedSession());
const ended = buildEndedSession({ startAt: '2027-01-11T23:00:00.000Z' });
const pulled = ['2026-03-01', '2026-04-01'].map((date) =>
  attestSession(
    buildFinalisedSession({
      startAt: `${date}T00:00:00.000Z`,
      finalisedAt: `${date}T02:00:00.000Z`,
    }),
  ),
);

const photo = buildPhoto();

function amendFinalised(store, changes) {
  return store.addAmendments(finalised.id, [buildAmendment(finalised, changes)]);
}

const WRITES = {
  'starting a session': (store) => store.createSession(buildSession()),
  'adding a photo': (store) =>
    store.updateSession(ended.id, (stored) => ({ ...stored, photos: [photo] })),
  finalising: (store) =>
    store.updateSession(ended.id, () =>
      buildFinalisedSession({
        ...ended,
        status: 'finalised',
        prevHash: finalised.contentHash,
        finalisedAt: '2027-01-13T00:00:00.000Z',
      }),
    ),
  discarding: (store) =>
    store.updateSession(ended.id, (stored) => ({ ...stored, status: 'discarded' })),
  'amending the date': (store) =>
    amendFinalised(store, { field: 'startAt', newValue: '2027-01-10T09:00:00.000+11:00' }),
  voiding: (store) => amendFinalised(store, { field: 'void', newValue: 'true' }),
  'storing a pulled page': (store) =>
    store.mergeSessions(
      pulled.map(({ id }) => id),
      (_, position) => pulled[position],
    ),
  'continuing a session as a copy': continueAsCopy,
};

function continueAsCopy(store) {
  return store.replaceSession(ended.id, (stored) => ({
    copy: { ...stored, id: 'copy' },
    tombstone: { ...stored, status: 'discarded', notes: '' },
  }));
}

function openStore(keyValueStore) {
  return createSessionStore(createAccountStorage(keyValueStore, USER_ID));
}

async function readIndexes(store) {
  return {
    summaries: await store.listSummaries(),
    unsynced: await store.listUnsyncedSummaries(),
    open: await store.listOpenSessions(),
    latestByClientId: await store.getLatestByClientId(),
    clientPage: await store.getSummaryPage({ filters: { clientIds: [CLIENT_ID] } }),
    clientTotals: await store.getClientTotals(CLIENT_ID),
    unreferencedKeys: await store.listUnreferencedKeys([photo.storageKey]),
    lastContentHash: await store.getLastContentHash(),
    sessionCount: await store.getSessionCount(),
  };
}

function readRebuiltIndexes({ values }) {
  const recordEntries = [...values].filter(([key]) => !key.includes('/index/'));
  return readIndexes(openStore(createFakeKeyValueStore(recordEntries)));
}

/** Runs `write` once for each number of storage writes that can succeed before the rest fail. */
async function listInterruptedStores(write) {
  const results = [];
  for (let writeCount = 0; writeCount <= 16; writeCount += 1) {
    const keyValueStore = createFakeKeyValueStore();
    const store = openStore(keyValueStore);
    await store.mergeSessions(
      [finalised.id, ended.id],
      (_, position) => [finalised, ended][position],
    );
    keyValueStore.failWritesAfter(writeCount);
    const [{ status }] = await Promise.allSettled([write(store)]);
    results.push({ store, keyValueStore, isAcknowledged: status === 'fulfilled' });
  }
  return results;
}

describe.each(Object.entries(WRITES))('when %s is interrupted at any write', (_, write) => {
  it('has indexes that match the records after a restart', async () => {
    for (const { keyValueStore } of await listInterruptedStores(write)) {
      keyValueStore.allowWrites();
      await readIndexes(openStore(keyValueStore));

      expect(await readIndexes(openStore(keyValueStore))).toEqual(
        await readRebuiltIndexes(keyValueStore),
      );
    }
  });

  it('has indexes that match the records while the disk stays full', async () => {
    for (const { store, keyValueStore } of await listInterruptedStores(write)) {
      expect(await readIndexes(store)).toEqual(await readRebuiltIndexes(keyValueStore));
    }
  });

  it('stores matching indexes with the next successful write', async () => {
    for (const { store, keyValueStore } of await listInterruptedStores(write)) {
      await readIndexes(store);
      keyValueStore.allowWrites();
      await store.createSession(buildEndedSession({ startAt: '2027-01-01T00:00:00.000Z' }));

      expect(await readIndexes(openStore(keyValueStore))).toEqual(
        await readRebuiltIndexes(keyValueStore),
      );
    }
  });
});

it('holds a finalised session exactly when the write was acknowledged', async () => {
  for (const { keyValueStore, isAcknowledged } of await listInterruptedStores(WRITES.finalising)) {
    const { status } = await openStore(keyValueStore).getSession(ended.id);

    expect(status).toBe(isAcknowledged ? 'finalised' : 'ended');
  }
});

it('keeps the notes when continuing as a copy is interrupted', async () => {
  for (const { keyValueStore } of await listInterruptedStores(continueAsCopy)) {
    const openSessions = await openStore(keyValueStore).listOpenSessions();

    expect(openSessions.map(({ notes }) => notes)).toContain(ended.notes);
  }
});

it('rebuilds indexes that an earlier version wrote', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const storage = createAccountStorage(keyValueStore, USER_ID);
  await openStore(keyValueStore).createSession(ended);
  await storage.write('index/overview', { version: 0 });
  await storage.write('index/day/2020-01-01', [{ id: 'stale' }]);

  expect(await openStore(keyValueStore).listSummaries()).toMatchObject([{ id: ended.id }]);
});
