import { createEmitter } from '../createEmitter';
import { createAppError } from '../errors';
import { createLazyValue } from '../storage/createLazyValue';
import { createLock } from '../storage/createLock';
import { markLocal } from '../storage/syncState';

import { compareNewestFirst } from './dayIndex';
import { openSessionIndex } from './sessionIndex';
import { createSessionRecords } from './sessionRecords';
import { createSessionSearch } from './sessionSearch';
import { isDiscarded, isFinalised, isOpen } from './sessionStatus';
import { readSummaryPage } from './summaryPages';

import { listAmendments } from '@/domain/amendments';

function createSessionError(code, id) {
  return createAppError(code, `Session ${id} cannot be written: ${code}.`);
}

function assertOpen(session, id) {
  if (!session) throw createSessionError('session_not_found', id);
  if (isFinalised(session)) throw createSessionError('session_locked', id);
  if (isDiscarded(session)) throw createSessionError('session_discarded', id);
}

function createNextRevision(session, previousRevision) {
  const updatedAt = new Date().toISOString();
  const amendments = listAmendments(session);
  return markLocal({ ...session, amendments, revision: previousRevision + 1, updatedAt });
}

/**
 * The sessions that one account recorded. Writes run one at a time; reads never wait for them.
 * Subscribers receive `{sessionIds, isLocalEdit}`.
 */
export function createSessionStore(storage) {
  const records = createSessionRecords(storage);
  const index = createLazyValue(() => openSessionIndex({ storage, records }));
  const search = createSessionSearch(records);
  const runExclusive = createLock();
  const { subscribe, emit } = createEmitter();

  async function getOverview() {
    return (await index.get()).getOverview();
  }

  async function getSession(id) {
    const [session] = await records.readSessions([id]);
    return session;
  }

  /** Active and ended sessions, newest first. */
  async function listOpenSessions() {
    const sessions = await records.readSessions((await getOverview()).openIds);
    return sessions.filter(isOpen).sort(compareNewestFirst);
  }

  /**
   * `{summaries, hasMore}`: at least the newest `minCount` matches of `filters` (as in
   * `filterSummaries`) and `query`, which searches notes, recorded client names and the current
   * ones in `clientNameById`.
   */
  async function getSummaryPage({ filters = {}, query, clientNameById, minCount = Infinity }) {
    const isMatch = await search.createMatcher(query, clientNameById);
    return readSummaryPage(await index.get(), { filters, isMatch, minCount });
  }

  /** Every match, newest first. Either date may be absent. */
  async function listSummaries({ fromDate, toDate, query } = {}) {
    return (await getSummaryPage({ filters: { fromDate, toDate }, query })).summaries;
  }

  /** Loads all that a search reads, so that no keystroke waits for storage. */
  async function loadSearchIndex() {
    await Promise.all([search.load(), listSummaries()]);
  }

  async function getClientTotals(clientId) {
    return (await index.get()).clientDays.getTotals(clientId);
  }

  /** Waiting and failed sessions, tombstones included, newest first. */
  async function listUnsyncedSummaries() {
    const { dayIndex } = await index.get();
    const { unsyncedDateById } = await getOverview();
    const dates = [...new Set(Object.values(unsyncedDateById))].sort().reverse();
    return (await dayIndex.listSummariesOnDates(dates)).filter(({ id }) => id in unsyncedDateById);
  }

  /** The summary of each client's latest finalised session, by client id. */
  async function getLatestByClientId() {
    return (await index.get()).latestByClient.getAll();
  }

  async function hasClientSessions(clientId) {
    const openSessions = await listOpenSessions();
    if (openSessions.some((session) => session.clientId === clientId)) return true;
    return clientId in (await getLatestByClientId());
  }

  /** The clients who have had an invoice on any finalised session. */
  async function listInvoicedClientIds() {
    return (await getOverview()).invoicedClientIds;
  }

  async function listUnreferencedKeys(storageKeys) {
    return (await index.get()).fileIndex.listUnreferencedKeys(storageKeys);
  }

  async function getLastContentHash() {
    return (await getOverview()).chainHead?.contentHash;
  }

  async function getSessionCount() {
    return (await getOverview()).sessionCount;
  }

  /** Call it with the lock held. Each update is `{previous, next}`. */
  async function commitUpdates(updates, { isLocalEdit }) {
    const changes = updates.filter(({ previous, next }) => next !== previous);
    if (changes.length === 0) return;
    try {
      await (await index.get()).writeSessions(changes);
    } catch (error) {
      index.reset();
      throw error;
    }
    search.updateSessions(changes.map(({ next }) => next));
    emit({ sessionIds: changes.map(({ next }) => next.id), isLocalEdit });
  }

  function editSession(id, getNext) {
    return runExclusive(async () => {
      const previous = await getSession(id);
      const next = await getNext(previous);
      await commitUpdates([{ previous, next }], { isLocalEdit: true });
      return next;
    });
  }

  function createSession(session) {
    return editSession(session.id, async (stored) => {
      if (stored) throw createSessionError('session_exists', session.id);
      const hasActiveSession = (await listOpenSessions()).some(({ status }) => status === 'active');
      if (session.status === 'active' && hasActiveSession) {
        throw createSessionError('active_session_exists', session.id);
      }
      return createNextRevision(session, 0);
    });
  }

  /** `updater` may be async and may read from the store, but must not write to it. */
  function updateSession(id, updater) {
    return editSession(id, async (stored) => {
      assertOpen(stored, id);
      const updated = await updater(stored);
      return updated === stored ? stored : createNextRevision(updated, stored.revision);
    });
  }

  /** `split(original)` returns `{copy, tombstone}`. The copy is stored first, and is the result. */
  async function replaceSession(id, split) {
    let storedCopy;
    await editSession(id, async (stored) => {
      assertOpen(stored, id);
      const { copy, tombstone } = await split(stored);
      storedCopy = createNextRevision(copy, 0);
      await commitUpdates([{ previous: null, next: storedCopy }], { isLocalEdit: true });
      return createNextRevision(tombstone, stored.revision);
    });
    return storedCopy;
  }

  /** A kill leaves the session with all of `amendments` or none. */
  function addAmendments(id, amendments) {
    return editSession(id, (stored) => {
      if (!stored) throw createSessionError('session_not_found', id);
      if (!isFinalised(stored)) throw createSessionError('session_not_finalised', id);
      return markLocal({ ...stored, amendments: [...stored.amendments, ...amendments] });
    });
  }

  /** For the sync engine alone: `merge(stored, position)` returns the session to store. */
  function mergeSessions(ids, merge) {
    return runExclusive(async () => {
      const updates = [];
      for (const [position, previous] of (await records.readSessions(ids)).entries()) {
        updates.push({ previous, next: await merge(previous, position) });
      }
      await commitUpdates(updates, { isLocalEdit: false });
    });
  }

  return {
    getSession,
    listOpenSessions,
    getSummaryPage,
    listSummaries,
    getClientTotals,
    listUnsyncedSummaries,
    listSessionIds: records.listSessionIds,
    listUnreferencedKeys,
    loadSearchIndex,
    getLatestByClientId,
    hasClientSessions,
    listInvoicedClientIds,
    getLastContentHash,
    getSessionCount,
    createSession,
    updateSession,
    replaceSession,
    addAmendments,
    mergeSessions,
    subscribe,
  };
}
