import { createAccountStorage } from '../storage/jsonStorage';

import { createSessionStore } from './sessionStore';

import { addDays } from '@/domain/dateRanges';
import { calculateTotals } from '@/domain/sessionSummary';
import { buildAmendment, buildFinalisedSession, CLIENT_ID, USER_ID } from '@test/factories';
import { createFakeKeyValueStore } from '@test/fakes/fakeStorage';

const FORMER_CLIENT_ID = 'former-client';

function buildPastSession(daysAgo, overrides) {
  const date = addDays('2027-01-10', -daysAgo);
  const times = { startAt: `${date}T01:00:00.000Z`, endAt: `${date}T01:50:00.000Z` };
  return buildFinalisedSession({ ...times, ...overrides });
}

const recentSessions = Array.from({ length: 100 }, (_, daysAgo) => buildPastSession(daysAgo));
const oldSession = buildPastSession(500, { clientId: FORMER_CLIENT_ID, notes: 'Went swimming' });
const sessions = [...recentSessions, oldSession];
const getIds = (records) => records.map(({ id }) => id);

/** A store as it is after a restart, and the keys that it has read with `multiGet` since. */
async function reopenStore() {
  const keyValueStore = createFakeKeyValueStore();
  const storage = createAccountStorage(keyValueStore, USER_ID);
  await createSessionStore(storage).mergeSessions(getIds(sessions), (_, index) => sessions[index]);
  const multiGet = jest.spyOn(keyValueStore, 'multiGet');
  const countDayReads = () =>
    multiGet.mock.calls.flat(2).filter((key) => key.includes('/index/day/')).length;
  return { store: createSessionStore(storage), keyValueStore, countDayReads };
}

it('reads only the latest days for the first page', async () => {
  const { store, countDayReads } = await reopenStore();

  const { summaries, hasMore } = await store.getSummaryPage({ minCount: 30 });

  expect(getIds(summaries)).toEqual(getIds(sessions.slice(0, 31)));
  expect({ hasMore, dayReadCount: countDayReads() }).toEqual({ hasMore: true, dayReadCount: 31 });
});

it("does not list the device's keys for a page", async () => {
  const { store, keyValueStore } = await reopenStore();
  const getAllKeys = jest.spyOn(keyValueStore, 'getAllKeys');

  await store.getSummaryPage({ minCount: 30 });

  expect(getAllKeys).not.toHaveBeenCalled();
});

it('ends with every session once', async () => {
  const { store } = await reopenStore();

  const { summaries, hasMore } = await store.getSummaryPage({ minCount: 200 });

  expect({ ids: getIds(summaries), hasMore }).toEqual({ ids: getIds(sessions), hasMore: false });
});

it('searches beyond the latest days', async () => {
  const { store } = await reopenStore();

  const { summaries } = await store.getSummaryPage({ query: 'swimming', minCount: 30 });

  expect(getIds(summaries)).toEqual([oldSession.id]);
});

it("reads only a client's own days", async () => {
  const { store, countDayReads } = await reopenStore();
  const filters = { clientIds: [FORMER_CLIENT_ID] };

  const { summaries } = await store.getSummaryPage({ filters, minCount: 30 });

  expect(getIds(summaries)).toEqual([oldSession.id]);
  expect(countDayReads()).toBe(1);
});

it("totals a client's whole history without reading any day", async () => {
  const { store, countDayReads } = await reopenStore();

  const totals = await store.getClientTotals(CLIENT_ID);

  expect(totals).toMatchObject({ sessionCount: 100, durationMs: 100 * 50 * 60_000 });
  expect(countDayReads()).toBe(0);
});

it.each([
  { field: 'void', newValue: 'true' },
  { field: 'startAt', newValue: '2027-01-09T23:00:00.000+11:00' },
])("keeps a client's totals equal to their sessions' after amending $field", async (changes) => {
  const { store } = await reopenStore();

  await store.addAmendments(sessions[0].id, [buildAmendment(sessions[0], changes)]);

  const { summaries } = await store.getSummaryPage({ filters: { clientIds: [CLIENT_ID] } });
  expect(await store.getClientTotals(CLIENT_ID)).toEqual(calculateTotals(summaries));
});
