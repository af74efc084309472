import { applyAmendments, getAmendedValue, listAmendments, parseAmendment } from './amendments';
import { DomainError } from './errors';
import { MAX_AMENDMENT_COUNT, MAX_LENGTH } from './limits';
import { parseNotes, parseServiceType } from './openSession';
import { parseRequiredText } from './textFields';
import { formatOffsetTime, MAX_SESSION_DURATION_MS, parseOffsetTime } from './time';

const TIME_FIELDS = ['startAt', 'endAt'];

function normaliseOffsetTime(offsetTime) {
  const { instant, utcOffsetMin } = parseOffsetTime(offsetTime);
  return formatOffsetTime(instant, utcOffsetMin);
}

const VALUE_PARSERS = {
  startAt: normaliseOffsetTime,
  endAt: normaliseOffsetTime,
  serviceType: parseServiceType,
  notes: parseNotes,
  invoice: String,
  billing: String,
  void: String,
};

export function requireValidDuration(startAt, endAt) {
  const durationMs = Date.parse(endAt) - Date.parse(startAt);
  if (durationMs < 0) throw new DomainError('end_before_start');
  if (durationMs > MAX_SESSION_DURATION_MS) throw new DomainError('duration_too_long');
}

/** `corrections` are `{field, newValue}`; those of other fields than the times are ignored. */
export function requireValidTimes(session, corrections, nowMs) {
  const timeCorrections = corrections.filter(({ field }) => TIME_FIELDS.includes(field));
  if (timeCorrections.length === 0) return;
  const isInFuture = timeCorrections.some(({ newValue }) => Date.parse(newValue) > nowMs);
  // The times of a no-show are those of its booking, which may not have passed yet.
  if (isInFuture && !session.noShow) throw new DomainError('time_in_future');
  const { startAt, endAt } = Object.assign(
    applyAmendments(session),
    ...timeCorrections.map(parseAmendment),
  );
  requireValidDuration(startAt, endAt);
}

function requireCapacity(session, corrections) {
  // The last amendment is reserved, so that any session can still be voided.
  const isVoiding = corrections.some(({ field }) => field === 'void');
  const maxCount = isVoiding ? MAX_AMENDMENT_COUNT : MAX_AMENDMENT_COUNT - 1;
  if (listAmendments(session).length + corrections.length > maxCount) {
    throw new DomainError('too_many_amendments');
  }
}

/**
 * Validates `changes` (amendment values by field) together, and returns one
 * `{field, oldValue, newValue, reason}` for each value that differs from the current one.
 */
export function planAmendments(session, { changes, reason }, nowMs) {
  if (session.status !== 'finalised') throw new DomainError('session_not_finalised');
  if (applyAmendments(session).isVoided) throw new DomainError('session_voided');

  const cleanReason = parseRequiredText(reason, MAX_LENGTH.reason, 'reason_required');
  const corrections = Object.entries(changes)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => ({
      field,
      oldValue: getAmendedValue(session, field),
      newValue: VALUE_PARSERS[field](value),
      reason: cleanReason,
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);

  if (corrections.length === 0) throw new DomainError('amendment_unchanged');
  requireValidTimes(session, corrections, nowMs);
  requireCapacity(session, corrections);
  return corrections;
}
