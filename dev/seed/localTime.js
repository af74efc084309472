import { addDays } from '@/domain/dateRanges';
import { getLocalDate, MINUTE_MS, parseOffsetTime, toInstant } from '@/domain/time';

export const TIME_ZONE = 'Australia/Sydney';

const offsetFormat = new Intl.DateTimeFormat('en', {
  timeZone: TIME_ZONE,
  timeZoneName: 'longOffset',
});

export function getUtcOffsetMin(time) {
  const [, offset] = offsetFormat.format(new Date(time)).split('GMT');
  return parseOffsetTime(`2000-01-01T00:00${offset}`).utcOffsetMin;
}

export function getDateDaysAgo(dayCount) {
  return addDays(getLocalDate(toInstant(Date.now()), getUtcOffsetMin(Date.now())), -dayCount);
}

export function addMinutes(instant, minutes) {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

/** The instant of `HH:mm` on a local date in TIME_ZONE. */
export function getInstant(localDate, localTime) {
  const wallClock = `${localDate}T${localTime}Z`;
  // The offset at the wall-clock time read as UTC is wrong on the day that daylight saving changes.
  const estimate = addMinutes(wallClock, -getUtcOffsetMin(wallClock));
  return addMinutes(wallClock, -getUtcOffsetMin(estimate));
}
