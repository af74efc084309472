import { getFix } from '@/domain/locationFix';
import { getFixQuality } from '@/domain/proofScore';
import { getDurationMs, getLocalDate } from '@/domain/time';
import { formatNoShowKind } from '@/locales/claimText';
import {
  formatCount,
  formatDate,
  formatDuration,
  formatRange,
  formatTime,
  formatTimeRange,
} from '@/locales/format';

/** "Personal care, from 9:02 am", or "Personal care, 9:02 – 11:05 am" once it has ended. */
export function describeService(t, session) {
  const { serviceType, startAt, startUtcOffsetMin, endAt } = session;
  if (session.noShow || session.noShowKind) {
    return t('claims.noShow.serviceAndTimes', { serviceType, times: formatTimeRange(session) });
  }
  return endAt
    ? t('sessions.serviceAndTimes', { serviceType, times: formatTimeRange(session) })
    : t('sessions.serviceFrom', { serviceType, time: formatTime(startAt, startUtcOffsetMin) });
}

/** "No-show", "Late cancellation" or "Entered later", for a summary shown without its badges. */
export function describeEntryMode(t, { noShowKind, isEnteredLater }) {
  if (noShowKind) return formatNoShowKind(noShowKind);
  return isEnteredLater ? t('claims.pastVisit.label') : undefined;
}

/** Adds the line "Entered later" below a visit's `description`, if `isEnteredLater`. */
export function appendEnteredLater(t, description, isEnteredLater) {
  return isEnteredLater ? `${description}\n${t('claims.pastVisit.label')}` : description;
}

/** "2 h 3 min", or "2 h booked" for a no-show. */
export function describeDuration(t, session) {
  const time = formatSessionDuration(session);
  return session.noShow ? t('claims.noShow.booked', { time }) : time;
}

/** "Mon 11 Jan 2027" */
export function formatSessionDate({ startAt, startUtcOffsetMin }) {
  return formatDate(getLocalDate(startAt, startUtcOffsetMin), 'weekday');
}

/** "Mon 11 Jan 2027", or both dates for a session that crosses midnight. */
export function formatSessionDates(session) {
  const startText = formatSessionDate(session);
  const endText = formatDate(getLocalDate(session.endAt, session.endUtcOffsetMin), 'weekday');
  return isOvernight(session) ? formatRange(startText, endText) : startText;
}

export function isOvernight({ startAt, startUtcOffsetMin, endAt, endUtcOffsetMin }) {
  return getLocalDate(startAt, startUtcOffsetMin) !== getLocalDate(endAt, endUtcOffsetMin);
}

/** "2 h 3 min" */
export function formatSessionDuration({ startAt, endAt }) {
  return formatDuration(getDurationMs(startAt, endAt));
}

/** "Within 8 m", or why the fix at `edge` is missing or earns fewer points. */
export function describeFix(t, session, edge) {
  const fix = getFix(session, edge);
  if (!fix) return t('sessions.fix.missing', { context: session[`${edge}LocationError`] });
  const metres = formatCount(fix.accuracyM ?? 0);
  return t(`sessions.fix.${getFixQuality(session, edge)}`, { metres });
}

/** "Personal care, Fri 8 Jan", for a client of `useClientsByRecency`. */
export function describeLastSession(t, { lastSession }) {
  if (!lastSession) return t('sessions.noLastSession');
  const date = formatDate(lastSession.localDate, 'weekdayShort');
  const { noShowKind, isEnteredLater } = lastSession;
  const serviceType = noShowKind ? formatNoShowKind(noShowKind) : lastSession.serviceType;
  return appendEnteredLater(t, t('sessions.lastSession', { serviceType, date }), isEnteredLater);
}
