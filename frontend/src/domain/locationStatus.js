import { getRecordedAt, listLocationEdges } from './entryMode';
import { getFix, roundCoordinate } from './locationFix';
import { getFixQuality } from './proofScore';
import { MINUTE_MS, toInstant } from './time';

const CAPTURE_WINDOW_MS = 5 * MINUTE_MS;
const FINAL_QUALITIES = ['accurate', 'mocked'];
const RETRYABLE_STATUS = { start: 'active', end: 'ended' };

/** A fix taken more than 5 minutes after its edge says nothing about where that edge happened. */
export function isWithinCaptureWindow(session, edge, nowMs) {
  const edgeAt = edge === 'start' ? getRecordedAt(session) : session.endAt;
  return nowMs - Date.parse(edgeAt) <= CAPTURE_WINDOW_MS;
}

// A mocked fix is final too, so that a retry cannot remove its flag.
function hasFinalFix(session, edge) {
  return FINAL_QUALITIES.includes(getFixQuality(session, edge));
}

/** Whether to offer Try again. */
export function canRetryLocation(session, edge, nowMs) {
  return (
    listLocationEdges(session).includes(edge) &&
    session.status === (session.noShow ? 'ended' : RETRYABLE_STATUS[edge]) &&
    !hasFinalFix(session, edge) &&
    isWithinCaptureWindow(session, edge, nowMs)
  );
}

/**
 * Returns `locating`, `approximate`, a fix quality other than `missing`, or the reason for no fix.
 * `attempt` is the recorder's in-memory state: `locating`, `approximate` or `idle`.
 */
export function getLocationStatus(session, edge, attempt = 'idle') {
  if (hasFinalFix(session, edge)) return getFixQuality(session, edge);
  if (attempt === 'locating') return attempt;
  if (!getFix(session, edge)) return session[`${edge}LocationError`] ?? 'unavailable';
  return attempt === 'approximate' ? attempt : getFixQuality(session, edge);
}

/** The changes that store a device fix, or `null` when the stored one is at least as good. */
export function buildFixChanges(session, edge, fix) {
  const accuracyM = fix.accuracyM === null ? null : Math.ceil(fix.accuracyM);
  const storedFix = getFix(session, edge);
  const isImprovement = !storedFix || (accuracyM ?? Infinity) < (storedFix.accuracyM ?? Infinity);
  if (hasFinalFix(session, edge) || !isImprovement) return null;
  return {
    [`${edge}Lat`]: roundCoordinate(fix.lat),
    [`${edge}Lng`]: roundCoordinate(fix.lng),
    [`${edge}AccuracyM`]: accuracyM,
    [`${edge}FixAt`]: toInstant(fix.timestampMs),
    [`${edge}Mocked`]: fix.isMocked || undefined,
    [`${edge}LocationError`]: undefined,
  };
}

/** The changes that store why there is no fix, or `null` when an earlier attempt got one. */
export function buildLocationErrorChanges(session, edge, errorCode) {
  return getFix(session, edge) ? null : { [`${edge}LocationError`]: errorCode };
}
