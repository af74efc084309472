import { format, parseISO } from 'date-fns';

import { i18n } from '.';

import { getDeviceLocalDate, getLocalDate, getLocalParts, splitDuration } from '@/domain/time';

const DATE_PATTERNS = {
  standard: 'd MMM yyyy',
  weekday: 'EEE d MMM yyyy',
  weekdayShort: 'EEE d MMM',
  heading: 'EEEE d MMMM',
  headingWithYear: 'EEEE d MMMM yyyy',
  dayAndMonth: 'd MMMM',
  dayAndShortMonth: 'd MMM',
};

const SIZE_UNITS = [
  { key: 'gigabytes', byteCount: 1024 ** 3 },
  { key: 'megabytes', byteCount: 1024 ** 2 },
];

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

function getClockParts(instant, utcOffsetMin) {
  const { hour, minute } = getLocalParts(instant, utcOffsetMin);
  return {
    clock: `${hour % 12 || 12}:${padTwoDigits(minute)}`,
    period: i18n.t(hour < 12 ? 'common.am' : 'common.pm'),
  };
}

/** Formats a `YYYY-MM-DD` date: "11 Jan 2027". `style` is a key of DATE_PATTERNS. */
export function formatDate(localDate, style = 'standard') {
  return format(parseISO(localDate), DATE_PATTERNS[style]);
}

/** "18 Jan 2027", in the device's time zone. */
export function formatDeviceDate(instant) {
  return formatDate(getDeviceLocalDate(Date.parse(instant)));
}

/** "9:02 am", with a no-break space so that a line never wraps inside it. */
export function formatTime(instant, utcOffsetMin) {
  const { clock, period } = getClockParts(instant, utcOffsetMin);
  return `${clock}\u00a0${period}`;
}

/** "11 Jan 2027, 9:02 am" */
export function formatDateTime(instant, utcOffsetMin) {
  return `${formatDate(getLocalDate(instant, utcOffsetMin))}, ${formatTime(instant, utcOffsetMin)}`;
}

/** "9:02 – 11:05 am". A range that crosses midnight names both dates. */
export function formatTimeRange({ startAt, startUtcOffsetMin, endAt, endUtcOffsetMin }) {
  const startDate = getLocalDate(startAt, startUtcOffsetMin);
  const endDate = getLocalDate(endAt, endUtcOffsetMin);
  const startTime = formatTime(startAt, startUtcOffsetMin);
  const endTime = formatTime(endAt, endUtcOffsetMin);
  if (startDate !== endDate) {
    return `${formatDate(startDate, 'weekdayShort')}, ${startTime} – ${formatDate(endDate, 'weekdayShort')}, ${endTime}`;
  }

  const start = getClockParts(startAt, startUtcOffsetMin);
  const isSamePeriod = start.period === getClockParts(endAt, endUtcOffsetMin).period;
  return `${isSamePeriod ? start.clock : startTime} – ${endTime}`;
}

/** "2 h 3 min" */
export function formatDuration(durationMs) {
  const { hours, minutes } = splitDuration(durationMs);
  if (hours === 0) return i18n.t('common.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.duration.hours', { hours });
  return i18n.t('common.duration.hoursAndMinutes', { hours, minutes });
}

/** "0:39:12" */
export function formatTimer(elapsedMs) {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % 60)}`;
}

/** "10,000" */
export function formatCount(count) {
  return count.toLocaleString('en-AU');
}

/** "3.2 MB" */
export function formatFileSize(sizeBytes) {
  const unit = SIZE_UNITS.find(({ byteCount }) => sizeBytes >= byteCount);
  if (!unit) return i18n.t('common.size.kilobytes', { size: Math.ceil(sizeBytes / 1024) });
  return i18n.t(`common.size.${unit.key}`, { size: (sizeBytes / unit.byteCount).toFixed(1) });
}
