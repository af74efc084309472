import { splitIntoBatches } from '../storage/splitIntoBatches';

const SESSION_PREFIX = 'session/';
const READ_BATCH_SIZE = 250;

function getAmendmentKey(sessionId, amendmentId) {
  return `amendment/${sessionId}/${amendmentId}`;
}

/**
 * One key per session and one per amendment: 100 amendments of long notes in a single value would
 * pass the 2 MB that Android can read back.
 */
export function createSessionRecords(storage) {
  async function attachAmendments(record) {
    if (!record) return null;
    const { amendmentIds, ...session } = record;
    const keys = amendmentIds.map((amendmentId) => getAmendmentKey(session.id, amendmentId));
    return { ...session, amendments: (await storage.readMany(keys)).filter(Boolean) };
  }

  /** Returns `null` in the position of an id that has no record. */
  async function readSessions(ids) {
    const records = await storage.readMany(ids.map((id) => SESSION_PREFIX + id));
    return Promise.all(records.map(attachAmendments));
  }

  /** Amendments go first, so a session never lists one that is not stored. */
  async function writeSessions(sessions) {
    await storage.writeMany(
      sessions.flatMap(({ id, amendments }) =>
        amendments.map((amendment) => [getAmendmentKey(id, amendment.id), amendment]),
      ),
    );
    await storage.writeMany(
      sessions.map(({ amendments, ...session }) => [
        SESSION_PREFIX + session.id,
        { ...session, amendmentIds: amendments.map(({ id }) => id) },
      ]),
    );
  }

  function listSessionIds() {
    return storage.listKeySuffixes(SESSION_PREFIX);
  }

  /** Calls `visitBatch` with every stored session, without holding them all in memory. */
  async function scanSessions(visitBatch) {
    for (const ids of splitIntoBatches(await listSessionIds(), READ_BATCH_SIZE)) {
      await visitBatch(await readSessions(ids));
    }
  }

  return { readSessions, writeSessions, listSessionIds, scanSessions };
}
