import { translate } from './document/wording';
import { printPart } from './printPart';
import { toPrintableSession } from './toPrintableSession';

import { applyAmendments } from '@/domain/amendments';
import { summariseSession } from '@/domain/sessionSummary';
import { foldForSearch } from '@/domain/text';
import { getDeviceUtcOffsetMin, toInstant } from '@/domain/time';
import { wasFinalised } from '@/domain/verification';
import { createAppError } from '@/services/errors';
import { splitIntoBatches } from '@/services/storage/splitIntoBatches';

export const MAX_SESSIONS_PER_PART = 500;

/**
 * @typedef {object} PackFilter How the caller chose the sessions; it is only printed on the cover.
 * @property {string} [fromDate] `YYYY-MM-DD`.
 * @property {string} [toDate]
 * @property {string[]} [clientNames] Absent or empty for all clients.
 * @property {string[]} [workerNames]
 * @property {string} [fundingType]
 * @property {string[]} [sessionIds] Set for a pack of one chosen session.
 */

function getSortKey({ clientName, clientId, startAt }) {
  return [foldForSearch(clientName), clientId, startAt].join('\0');
}

/** Returns the finalised sessions by client and then by start time, numbered from 1. */
function listEntries(sessions) {
  return sessions
    .filter(wasFinalised)
    .map((storedSession) => {
      const session = toPrintableSession(storedSession);
      const summary = summariseSession(session);
      const amended = applyAmendments(session);
      return { storedSession, session, summary, amended, sortKey: getSortKey(summary) };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map((entry, index) => ({ ...entry, number: index + 1 }));
}

/**
 * Prints the finalised ones of `sessions` as an evidence pack. Each part goes to `onPart` before the
 * next is printed, so that memory holds one part. Rejects with the code `pack_empty` if no session
 * is finalised, and `pack_cancelled` once `signal` aborts.
 *
 * @param {{sessions: object[], user: object, filter: PackFilter}} request
 * @param {object} options
 * @param {object} options.printer
 * @param {import('./createEvidenceSource').EvidenceSource} options.evidenceSource
 * @param {(session: object) => Promise<object[]>} [options.loadIncidents] See createIncidentSource.
 * @param {(part: {fileName: string, mimeType: string, bytes: Uint8Array}, sessionCount: number) => Promise<void>} options.onPart
 * @param {(progress: {completedCount: number, sessionCount: number}) => void} options.onProgress
 * @param {AbortSignal} options.signal
 * @returns {Promise<{sessionCount: number, fileNames: string[]}>}
 */
export async function createPack({ sessions, user, filter }, options) {
  const entries = listEntries(sessions);
  if (entries.length === 0) {
    throw createAppError('pack_empty', `None of the ${sessions.length} sessions is finalised.`);
  }

  const now = Date.now();
  const pack = {
    user,
    filter,
    sessionCount: entries.length,
    preparedAt: toInstant(now),
    utcOffsetMin: getDeviceUtcOffsetMin(now),
  };
  const parts = splitIntoBatches(entries, MAX_SESSIONS_PER_PART);
  const fileNames = [];
  for (const [index, partEntries] of parts.entries()) {
    const partLabel =
      parts.length > 1 && translate('part', { number: index + 1, total: parts.length });
    const part = await printPart(partEntries, { ...pack, partLabel }, options);
    await options.onPart(part, entries.length);
    fileNames.push(part.fileName);
  }
  return { sessionCount: entries.length, fileNames };
}
