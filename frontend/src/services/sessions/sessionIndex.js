import { isSynced } from '../storage/syncState';

import { createClientDayIndex } from './clientDayIndex';
import { createDayIndex } from './dayIndex';
import { createFileIndex } from './fileIndex';
import { createLatestByClientIndex } from './latestByClientIndex';
import { applyChangesToOverview, EMPTY_OVERVIEW, INDEX_VERSION } from './overview';
import { isDiscarded } from './sessionStatus';

import { summariseSession } from '@/domain/sessionSummary';

const OVERVIEW_KEY = 'index/overview';

/** A tombstone has a summary only while it waits to be sent. */
function summariseStoredSession(session) {
  return !session || (isDiscarded(session) && isSynced(session)) ? null : summariseSession(session);
}

/**
 * Writes sessions together with their indexes, in an order that survives a kill at any point:
 *
 * 1. the file index, and the overview with `pendingChanges` naming the sessions about to change;
 * 2. the sessions;
 * 3. the day and client indexes, whose updates can be repeated safely;
 * 4. the new overview, without `pendingChanges`.
 *
 * Opening repeats steps 3 and 4 for any `pendingChanges`, from whatever the records then hold.
 * After a failed write, open the index again.
 */
export async function openSessionIndex({ storage, records }) {
  const dayIndex = createDayIndex(storage);
  const clientDays = createClientDayIndex(storage, dayIndex);
  const latestByClient = createLatestByClientIndex(storage, dayIndex);
  const fileIndex = createFileIndex(storage, records);
  let overview = await storage.read(OVERVIEW_KEY);
  let hasUnsavedChanges = false;

  async function applyChanges(pendingChanges, sessions) {
    const changes = pendingChanges
      .map((change, index) => ({ ...change, session: sessions[index] }))
      .filter(({ session }) => session)
      .map((change) => ({ ...change, summary: summariseStoredSession(change.session) }));
    const removals = changes
      .filter(({ previousDate }) => previousDate)
      .map(({ id, previousDate, previousClientId }) => ({
        id,
        localDate: previousDate,
        clientId: previousClientId,
      }));
    const summaries = changes.map(({ summary }) => summary).filter(Boolean);

    await dayIndex.update(removals, summaries);
    overview = applyChangesToOverview(overview, changes);
    hasUnsavedChanges = true;
    await clientDays.update([...removals, ...summaries]);
    await latestByClient.update(summaries);
  }

  async function flush() {
    if (!hasUnsavedChanges) return;
    await dayIndex.flush();
    await clientDays.flush();
    await latestByClient.flush();
    await fileIndex.flush();
    await storage.write(OVERVIEW_KEY, overview);
    hasUnsavedChanges = false;
  }

  // The records are safe and the indexes in memory are right, so a full disk must not fail the
  // caller here. The next indexed write flushes first, and reports the failure.
  function tryFlush() {
    return flush().catch(() => {});
  }

  /** Each update is `{previous, next}`; `previous` is the stored session, or `null`. */
  async function writeSessions(updates) {
    const sessions = updates.map(({ next }) => next);
    await fileIndex.addSessions(sessions);
    await fileIndex.flush();

    const previousSummaries = updates.map(({ previous }) => summariseStoredSession(previous));
    const nextSummaries = sessions.map(summariseStoredSession);
    if (JSON.stringify(previousSummaries) === JSON.stringify(nextSummaries)) {
      await records.writeSessions(sessions);
      return;
    }

    const pendingChanges = updates.map(({ previous, next }, index) => ({
      id: next.id,
      previousStatus: previous?.status,
      previousDate: previousSummaries[index]?.localDate,
      previousClientId: previousSummaries[index]?.clientId,
    }));
    await flush();
    await storage.write(OVERVIEW_KEY, { ...overview, pendingChanges });
    await records.writeSessions(sessions);
    await applyChanges(pendingChanges, sessions);
    await tryFlush();
  }

  async function rebuild() {
    overview = EMPTY_OVERVIEW;
    hasUnsavedChanges = true;
    await dayIndex.clear();
    await clientDays.clear();
    latestByClient.clear();
    await records.scanSessions(async (sessions) => {
      const changes = sessions.map(({ id }) => ({ id }));
      await fileIndex.addSessions(sessions);
      await applyChanges(changes, sessions);
    });
  }

  if (overview?.version !== INDEX_VERSION) {
    await rebuild();
  } else if (overview.pendingChanges.length > 0) {
    const { pendingChanges } = overview;
    const sessions = await records.readSessions(pendingChanges.map(({ id }) => id));
    await applyChanges(pendingChanges, sessions);
  }
  await tryFlush();

  return {
    getOverview: () => overview,
    dayIndex,
    clientDays,
    latestByClient,
    fileIndex,
    writeSessions,
  };
}
