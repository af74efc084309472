// An instant is a UTC ISO string and a local date is `YYYY-MM-DD`. Local values come from the
// stored UTC offset, never from Intl, whose time zones are unreliable on Hermes.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MAX_SESSION_DURATION_MS = DAY_MS;

const OFFSET_SUFFIX = /([+-])(\d{2}):(\d{2})$/;

/** Accepts a Date, epoch milliseconds or an ISO string. */
export function toInstant(time) {
  return new Date(time).toISOString();
}

function shiftToLocal(instant, utcOffsetMin) {
  return new Date(Date.parse(instant) + utcOffsetMin * MINUTE_MS);
}

/** `month` runs from 1 to 12, and `weekday` from 0 (Sunday) to 6. */
export function getLocalParts(instant, utcOffsetMin) {
  const shifted = shiftToLocal(instant, utcOffsetMin);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

export function getLocalDate(instant, utcOffsetMin) {
  return shiftToLocal(instant, utcOffsetMin).toISOString().slice(0, 10);
}

/** Minutes east of UTC in the device's zone at `time`. */
export function getDeviceUtcOffsetMin(time) {
  // Subtraction, because negating 0 gives -0.
  return 0 - new Date(time).getTimezoneOffset();
}

export function getDeviceLocalDate(time) {
  return getLocalDate(toInstant(time), getDeviceUtcOffsetMin(time));
}

export function getDeviceTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns a local time with its offset, such as `2027-01-12T11:05:00.000+11:00`. */
export function formatOffsetTime(instant, utcOffsetMin) {
  const localTime = shiftToLocal(instant, utcOffsetMin).toISOString().slice(0, -1);
  const offset = toInstant(Math.abs(utcOffsetMin) * MINUTE_MS).slice(11, 16);
  return `${localTime}${utcOffsetMin < 0 ? '-' : '+'}${offset}`;
}

/** The inverse of `formatOffsetTime`. */
export function parseOffsetTime(offsetTime) {
  const [, sign, hours, minutes] = OFFSET_SUFFIX.exec(offsetTime);
  const magnitude = Number(hours) * 60 + Number(minutes);
  return { instant: toInstant(offsetTime), utcOffsetMin: sign === '-' ? 0 - magnitude : magnitude };
}

/** Never negative. */
export function getDurationMs(startAt, endAt) {
  return Math.max(0, Date.parse(endAt) - Date.parse(startAt));
}

/** Rounds to the nearest minute, half up. Sum durations first and split the total. */
export function splitDuration(durationMs) {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** Time since `startAt`, kept between 0 and 24 hours. */
export function getElapsedMs(startAt, nowMs) {
  return Math.min(MAX_SESSION_DURATION_MS, Math.max(0, nowMs - Date.parse(startAt)));
}

export function hasReachedDurationCap(startAt, nowMs) {
  return getElapsedMs(startAt, nowMs) === MAX_SESSION_DURATION_MS;
}
