import { format, parseISO } from 'date-fns';

import { i18n } from '.';

import { getDeviceLocalDate, getLocalDate, getLocalParts, splitDuration } from '@/domain/time';

const NO_BREAK_SPACE = '\u00a0';
// Unlike the word joiner U+2060, it matches `\s`, so code that collapses whitespace removes it.
export const ZERO_WIDTH_NO_BREAK_SPACE = '\ufeff';

const DATE_PATTERNS = {
  standard: preventWrapping('d MMM yyyy'),
  weekday: preventWrapping('EEE d MMM yyyy'),
  weekdayShort: preventWrapping('EEE d MMM'),
  dayAndMonth: preventWrapping('d MMMM'),
  dayAndShortMonth: preventWrapping('d MMM'),
  // With large text, a whole heading is wider than the screen.
  heading: `EEEE ${preventWrapping('d MMMM')}`,
};

const SIZE_UNITS = [
  { key: 'gigabytes', byteCount: 1024 ** 3 },
  { key: 'megabytes', byteCount: 1024 ** 2 },
];

/** Keeps `text` on one line. A line can break after an en dash, even before a no-break space. */
export function preventWrapping(text) {
  return text.replace(/ /g, NO_BREAK_SPACE).replace(/–/g, `–${ZERO_WIDTH_NO_BREAK_SPACE}`);
}

/** "4 Jan 2027 – 8 Jan 2027". It can be wider than a line, so it may wrap after the dash. */
export function formatRange(startText, endText) {
  return `${startText}${NO_BREAK_SPACE}– ${endText}`;
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

function formatQuantity(textKey, values) {
  return preventWrapping(i18n.t(textKey, values));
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

/** "9:02 am" */
export function formatTime(instant, utcOffsetMin) {
  const { clock, period } = getClockParts(instant, utcOffsetMin);
  return preventWrapping(`${clock} ${period}`);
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
    return formatRange(
      `${formatDate(startDate, 'weekdayShort')}, ${startTime}`,
      `${formatDate(endDate, 'weekdayShort')}, ${endTime}`,
    );
  }

  const start = getClockParts(startAt, startUtcOffsetMin);
  const isSamePeriod = start.period === getClockParts(endAt, endUtcOffsetMin).period;
  return preventWrapping(formatRange(isSamePeriod ? start.clock : startTime, endTime));
}

/** "2 h 3 min" */
export function formatDuration(durationMs) {
  const { hours, minutes } = splitDuration(durationMs);
  if (hours === 0) return formatQuantity('common.duration.minutes', { minutes });
  if (minutes === 0) return formatQuantity('common.duration.hours', { hours });
  return formatQuantity('common.duration.hoursAndMinutes', { hours, minutes });
}

/** "0:39:12" */
export function formatTimer(elapsedMs) {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % 60)}`;
}

/** "9f86d081 884c7d65 …": groups of eight, which are easier to compare and which wrap. */
export function formatHash(hash) {
  return hash.replace(/(.{8})(?!$)/g, '$1 ');
}

/** "10,000" */
export function formatCount(count) {
  return count.toLocaleString('en-AU');
}

/** "3.2 MB" */
export function formatFileSize(sizeBytes) {
  const unit = SIZE_UNITS.find(({ byteCount }) => sizeBytes >= byteCount);
  if (!unit) return formatQuantity('common.size.kilobytes', { size: Math.ceil(sizeBytes / 1024) });
  return formatQuantity(`common.size.${unit.key}`, {
    size: (sizeBytes / unit.byteCount).toFixed(1),
  });
}
