import { checkRecord } from './checkRecord';
import { hasAlteredFile } from './findContentProblems';

import { addDays } from '@/domain/dateRanges';
import { getLocalDate } from '@/domain/time';
import { buildMismatch, UNCHECKED, wasFinalised } from '@/domain/verification';

const RECORD_ABSENT_CODES = ['not_found', 'forbidden'];
const RECENT_DAY_COUNT = 31;

// Only the record store adds `syncState`; what a viewer reads comes straight from the server.
function isDeviceCopy(session) {
  return session.syncState !== undefined;
}

function reportAbsentRecord(session) {
  const wasReceived = isDeviceCopy(session) && Boolean(session.attestation);
  return wasReceived ? buildMismatch('server', ['record_lost']) : UNCHECKED;
}

function hasLostAmendments(session, serverCopy) {
  const attestedHashes = session.attestation?.amendmentHashes ?? [];
  return attestedHashes.some((hash) => !serverCopy.attestation.amendmentHashes.includes(hash));
}

/** Both checks resolve with a verification; `combineVerifications` turns the two into one. */
export function createVerifier({ services, api, files, attestationKeys, sessionStore, userId }) {
  const dependencies = { crypto: services.crypto, attestationKeys };

  /** Checks `session` and its files on this device. Only an unknown key id needs the network. */
  async function verifyLocalCopy(session) {
    if (!wasFinalised(session)) return UNCHECKED;
    const copy = isDeviceCopy(session) ? 'device' : 'server';
    const result = await checkRecord(session, copy, dependencies);
    if (result.status === 'mismatch' || result.status === 'update_required') return result;
    return (await hasAlteredFile(session, files))
      ? buildMismatch('device', ['file_altered'])
      : result;
  }

  async function compareWithServerCopy(session, serverCopy) {
    if (!wasFinalised(serverCopy)) return reportAbsentRecord(session);

    const result = await checkRecord(serverCopy, 'server', dependencies);
    const problems = [...result.problems, ...(serverCopy.integrity?.problems ?? [])];
    if (problems.length > 0) return buildMismatch('server', problems);
    if (result.status !== 'verified') return result;

    if (serverCopy.contentHash !== session.contentHash) {
      return buildMismatch(isDeviceCopy(session) ? 'device' : 'server', ['content_hash']);
    }
    return hasLostAmendments(session, serverCopy)
      ? buildMismatch('server', ['amendments_lost'])
      : result;
  }

  /** Fetches the server's copy and checks it. No answer gives `unchecked`, never a mismatch. */
  async function verifyServerCopy(session) {
    if (!wasFinalised(session)) return UNCHECKED;
    let serverCopy;
    try {
      serverCopy = await api.getSession(session.id);
    } catch (error) {
      return RECORD_ABSENT_CODES.includes(error.code) ? reportAbsentRecord(session) : UNCHECKED;
    }
    return compareWithServerCopy(session, serverCopy);
  }

  async function hasContentHash(contentHash, dateRange) {
    const summaries = await sessionStore.listSummaries(dateRange);
    return summaries.some((summary) => summary.contentHash === contentHash);
  }

  /** Always false for another worker's session, whose predecessor may be a different client's. */
  async function isPredecessorMissing(session) {
    if (session.workerId !== userId || !session.prevHash) return false;
    // The predecessor is nearly always recent, which avoids reading the whole history.
    const toDate = getLocalDate(session.startAt, session.startUtcOffsetMin);
    const recentRange = { fromDate: addDays(toDate, -RECENT_DAY_COUNT), toDate };
    if (await hasContentHash(session.prevHash, recentRange)) return false;
    return !(await hasContentHash(session.prevHash, {}));
  }

  return { verifyLocalCopy, verifyServerCopy, isPredecessorMissing };
}
