import { requireValidDuration } from './amendmentRules';
import { addDays } from './dateRanges';
import { DomainError } from './errors';
import { MAX_LENGTH } from './limits';
import { buildActiveSession, parseNotes, reviseSession } from './openSession';
import { parseRequiredText } from './textFields';
import { DAY_MS, formatOffsetTime, getDeviceUtcOffsetMin, HOUR_MS, toInstant } from './time';

export const NO_SHOW_KINDS = Object.freeze(['no_show', 'late_cancellation']);
export const NO_SHOW_REASONS = Object.freeze(['health', 'family', 'transport', 'other']);

// The longest notice period within which an NDIS cancellation can be claimed.
const MAX_NOTICE_MS = 7 * DAY_MS;

function parseLocalTime(date, time) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  const instant = toInstant(new Date(year, month - 1, day, hour, minute));
  const utcOffsetMin = getDeviceUtcOffsetMin(instant);
  // Date moves a time that daylight saving skips, and reads one that it repeats as the first.
  if (!formatOffsetTime(instant, utcOffsetMin).startsWith(`${date}T${time}`)) {
    throw new DomainError('time_skipped');
  }
  return [instant, utcOffsetMin];
}

/**
 * Turns a `YYYY-MM-DD` date and two `HH:mm` times in the device's zone into session fields.
 * An `endTime` before `startTime` is on the next day.
 */
export function parseTypedTimes({ date, startTime, endTime }) {
  if (endTime === startTime) throw new DomainError('duration_zero');
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  const [startAt, startUtcOffsetMin] = parseLocalTime(date, startTime);
  const [endAt, endUtcOffsetMin] = parseLocalTime(endDate, endTime);
  requireValidDuration(startAt, endAt);
  return { startAt, startUtcOffsetMin, endAt, endUtcOffsetMin };
}

/** As `parseTypedTimes`, for a visit that has ended by `nowMs`. */
export function parsePastVisitTimes(details, nowMs) {
  const times = parseTypedTimes(details);
  if (Date.parse(times.endAt) > nowMs) throw new DomainError('visit_not_finished');
  return times;
}

/** As `parseTypedTimes`, for a booking that can be recorded as `details.kind` at `nowMs`. */
export function parseBookedTimes(details, nowMs) {
  const times = parseTypedTimes(details);
  const noticeMs = Date.parse(times.startAt) - nowMs;
  if (details.kind === 'no_show' && noticeMs > 0) throw new DomainError('booking_not_started');
  if (noticeMs > MAX_NOTICE_MS) throw new DomainError('notice_too_long');
  return times;
}

/** Far from the booked times, a fix would show only where the worker lives or went next. */
export function canBeAtDoor({ startAt, endAt }, nowMs) {
  return nowMs >= Date.parse(startAt) - HOUR_MS && nowMs <= Date.parse(endAt) + HOUR_MS;
}

function buildEndedSession(context, fields) {
  return reviseSession(buildActiveSession(context), { status: 'ended', ...fields }, context.nowMs);
}

/** As `buildActiveSession`; `details` also holds the typed times and a `reason`. */
export function buildPastVisit(context) {
  const { details, nowMs } = context;
  const times = parsePastVisitTimes(details, nowMs);
  const reason = parseRequiredText(details.reason, MAX_LENGTH.reason, 'reason_required');
  return buildEndedSession(context, {
    ...times,
    enteredLater: { reason, recordedAt: toInstant(nowMs) },
  });
}

/** As `buildActiveSession`; `details` also holds the booked times, `kind`, `reason`, `isAtDoor` and `notes`. */
export function buildNoShow(context) {
  const { details, nowMs } = context;
  const { kind, reason, notes } = details;
  const times = parseBookedTimes(details, nowMs);
  const isAtDoor = details.isAtDoor && canBeAtDoor(times, nowMs);
  return buildEndedSession(context, {
    ...times,
    notes: parseNotes(notes),
    noShow: { kind, reason, isAtDoor, recordedAt: toInstant(nowMs) },
  });
}
