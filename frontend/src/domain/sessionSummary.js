import { applyAmendments, listAmendments } from './amendments';
import { getClaimLine } from './claimLine';
import { listFlags } from './flags';
import { getFix, SESSION_EDGES } from './locationFix';
import { omitAbsentFields } from './objects';
import { foldForSearch } from './text';
import { getDurationMs, getLocalDate } from './time';

/** The small row, with amended values, that every list and total uses. */
export function summariseSession(session) {
  const amended = applyAmendments(session);
  return omitAbsentFields({
    id: session.id,
    status: session.status,
    clientId: session.clientId,
    clientName: session.client.name,
    fundingType: session.client.fundingType,
    workerId: session.workerId,
    workerName: session.worker.name,
    visitingWorkerName: session.visitingWorkerName,
    serviceType: amended.serviceType,
    localDate: getLocalDate(amended.startAt, amended.startUtcOffsetMin),
    startAt: amended.startAt,
    startUtcOffsetMin: amended.startUtcOffsetMin,
    endAt: amended.endAt,
    endUtcOffsetMin: amended.endUtcOffsetMin,
    durationMs: amended.endAt ? getDurationMs(amended.startAt, amended.endAt) : 0,
    proofScore: session.proofScore,
    contentHash: session.contentHash,
    hasInvoice: Boolean(amended.invoice),
    claimLine: getClaimLine(amended),
    noShowKind: session.noShow?.kind,
    isEnteredLater: Boolean(session.enteredLater),
    isLocationMissing: SESSION_EDGES.every((edge) => !getFix(session, edge)),
    isAmended: listAmendments(session).length > 0,
    isVoided: amended.isVoided,
    isFlagged: listFlags(session).length > 0,
    syncState: session.syncState,
    syncErrorCode: session.syncErrorCode,
  });
}

/** The folded text that history search matches: the client's name and the amended notes. */
export function buildSearchText(session) {
  return foldForSearch(`${session.client.name}\n${applyAmendments(session).notes}`);
}

function sumField(items, field) {
  return items.reduce((total, item) => total + item[field], 0);
}

/** The unrounded sums of `summaries`, without no-shows and voided, discarded or active sessions. */
export function calculateSubtotal(summaries) {
  const counted = summaries.filter(
    ({ status, isVoided, noShowKind }) =>
      !isVoided && !noShowKind && (status === 'ended' || status === 'finalised'),
  );
  return {
    sessionCount: counted.length,
    durationMs: sumField(counted, 'durationMs'),
    scoreSum: sumField(counted, 'proofScore'),
  };
}

/** Returns `{sessionCount, durationMs, averageScore}`. `averageScore` is null for no sessions. */
export function combineSubtotals(subtotals) {
  const sessionCount = sumField(subtotals, 'sessionCount');
  const scoreSum = sumField(subtotals, 'scoreSum');
  return {
    sessionCount,
    durationMs: sumField(subtotals, 'durationMs'),
    averageScore: sessionCount > 0 ? Math.round(scoreSum / sessionCount) : null,
  };
}

export function calculateTotals(summaries) {
  return combineSubtotals([calculateSubtotal(summaries)]);
}
